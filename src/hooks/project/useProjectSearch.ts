import { useCallback } from 'react';

import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import { useSearchText } from '@/hooks/shared/useSearchText';
import { listProjectSummaries } from '@/services/storage/projectRepository';

export function useProjectSearch() {
  const search = useSearchText();
  const { searchText } = search;
  const query = usePagedQuery(
    useCallback(
      (executor, limit) => listProjectSummaries(executor, searchText, limit),
      [searchText],
    ),
  );
  return { ...search, query };
}
