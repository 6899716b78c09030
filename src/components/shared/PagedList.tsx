import { FlatList, type FlatListProps } from 'react-native';

import type { PagedQuery } from '@/hooks/shared/usePagedQuery';
import { sharedStyles } from '@/theme/sharedStyles';

import { QueryContent } from './QueryContent';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
}

export function PagedList<Item extends { id: string }>({
  query,
  ...listProps
}: PagedListProps<Item>) {
  return (
    <QueryContent query={query}>
      {(items) => (
        <FlatList
          data={items}
          keyExtractor={(item) => item.id}
          onEndReached={query.loadMore}
          initialNumToRender={7}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={sharedStyles.list}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}
