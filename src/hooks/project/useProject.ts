import { useCallback } from 'react';

import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { projectTable } from '@/services/storage/projectRepository';

/** The data is null when `projectId` is omitted. After a deletion it keeps its last value. */
export function useProject(projectId: string | undefined) {
  return useLiveQuery(
    useCallback(
      async (executor) => (projectId ? projectTable.getRecord(executor, projectId) : null),
      [projectId],
    ),
  );
}
