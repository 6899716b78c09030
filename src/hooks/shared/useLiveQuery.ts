import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { SqlExecutor } from '@/types/database.types';

export interface LiveQuery<Data> {
  /** Undefined until the first load. During a reload the previous data remains. */
  data: Data | undefined;
  hasFailed: boolean;
  reload: () => void;
}

/**
 * Runs `load` while the screen is focused, and again after each change to the library.
 * `load` must be memoized.
 */
export function useLiveQuery<Data>(
  load: (executor: SqlExecutor) => Promise<Data>,
): LiveQuery<Data> {
  const { database, events } = useServices();
  const [data, setData] = useState<Data>();
  const [hasFailed, setHasFailed] = useState(false);
  const requestLoadRef = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      let isActive = true;
      let isLoading = false;
      let isStale = false;

      // The changes that arrive during a load cause one further load, not one each.
      async function requestLoad() {
        isStale = true;
        while (isActive && isStale && !isLoading) {
          isLoading = true;
          isStale = false;
          const [result] = await Promise.allSettled([load(database)]);
          isLoading = false;
          if (isActive) {
            setHasFailed(result.status === 'rejected');
            setData((previousData) =>
              result.status === 'fulfilled' ? result.value : previousData,
            );
          }
        }
      }

      requestLoadRef.current = requestLoad;
      events.on('libraryChanged', requestLoad);
      void requestLoad();
      return () => {
        isActive = false;
        events.off('libraryChanged', requestLoad);
      };
    }, [database, events, load]),
  );

  return { data, hasFailed, reload: () => requestLoadRef.current?.() };
}
