import type { LiveQuery } from '@/hooks/shared/useLiveQuery';

import { Page } from './Page';
import { QueryContent } from './QueryContent';

/** Shown in place of a screen whose query has no data yet. */
export function LoadingPage({ title, query }: { title: string; query: LiveQuery<unknown> }) {
  return (
    <Page title={title}>
      <QueryContent query={query} />
    </Page>
  );
}
