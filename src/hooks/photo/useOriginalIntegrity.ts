import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAsyncValue } from '@/hooks/shared/useAsyncValue';
import { verifyOriginal } from '@/services/photo/originalIntegrity';
import type { OriginalIntegrity, Photo } from '@/types/photo.types';

export function useOriginalIntegrity({ originalUri, originalSha256 }: Photo): OriginalIntegrity {
  const services = useServices();
  const verify = useCallback(
    () => verifyOriginal(services, { originalUri, originalSha256 }),
    [services, originalUri, originalSha256],
  );
  return useAsyncValue(verify) ?? 'unknown';
}
