import { EmptyState } from '@/components/shared/EmptyState';
import { PagedList } from '@/components/shared/PagedList';
import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import { listExportJobSummaries } from '@/services/storage/exportJobRepository';

import { ExportJobCard } from './ExportJobCard';

export function ExportHistory() {
  const query = usePagedQuery(listExportJobSummaries);
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ExportJobCard summary={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="ios-share"
          message="No exports yet."
          hint="Open a project and tap Export to make a report."
        />
      }
    />
  );
}
