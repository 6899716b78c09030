import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { LiveQuery } from '@/hooks/shared/useLiveQuery';
import { palette, spacing } from '@/theme/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryContentProps<Data> {
  query: LiveQuery<Data>;
  children?: (data: Data) => ReactNode;
}

/** Shows the query's loading or error state, and otherwise renders its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.hasFailed) {
    return (
      <EmptyState
        icon="error-outline"
        message="This could not be loaded."
        hint="Nothing was changed or lost."
      >
        <Button label="Try again" onPress={query.reload} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={palette.sky}
        style={styles.spinner}
      />
    );
  }
  return children?.(query.data);
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxl },
});
