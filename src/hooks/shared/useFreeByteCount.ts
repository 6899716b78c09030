import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { useLiveQuery } from './useLiveQuery';

/** Null while unknown. It is read again after each change to the library. */
export function useFreeByteCount(): number | null {
  const { files } = useServices();
  const loadFreeByteCount = useCallback(() => files.getFreeByteCount(), [files]);
  const { data = null } = useLiveQuery(loadFreeByteCount);
  return data;
}
