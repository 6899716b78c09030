import { useCallback, useState } from 'react';

import type { SqlExecutor } from '@/types/database.types';

import { type LiveQuery, useLiveQuery } from './useLiveQuery';

const INITIAL_ROW_LIMIT = 24;

export interface PagedQuery<Item> extends LiveQuery<Item[]> {
  loadMore: () => void;
}

/**
 * Loads the first rows of a list, and twice as many on each `loadMore`. Reading the whole window
 * again keeps it consistent while rows change, and doubling keeps the total work linear.
 */
export function usePagedQuery<Item>(
  loadRows: (executor: SqlExecutor, limit: number) => Promise<Item[]>,
): PagedQuery<Item> {
  // The limit applies only to the query that it was raised for.
  const [paging, setPaging] = useState({ loadRows, limit: INITIAL_ROW_LIMIT });
  const limit = paging.loadRows === loadRows ? paging.limit : INITIAL_ROW_LIMIT;
  const query = useLiveQuery(
    useCallback((executor: SqlExecutor) => loadRows(executor, limit), [loadRows, limit]),
  );

  function loadMore() {
    if (query.data?.length === limit) {
      setPaging({ loadRows, limit: limit * 2 });
    }
  }

  return { ...query, loadMore };
}
