import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import {
  listEnabledLookups,
  listRetryableLookups,
  retryLookups,
} from '@/services/lookup/photoLookups';
import { useSetting } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';
import type { Photo } from '@/types/photo.types';

export function useLookupRetry(photo: Photo) {
  const services = useServices();
  const enabledKinds = listEnabledLookups(useSetting('weatherEnabled'));
  const { runAction, isRunning: isRetrying } = useAction();
  const kinds = listRetryableLookups(photo).filter((kind) => enabledKinds.includes(kind));

  async function retryAndReport() {
    const { failedKinds } = await retryLookups(services, photo.id, kinds);
    if (failedKinds.length > 0) {
      const message = `The ${failedKinds.join(' and ')} could not be looked up. Try again later, or type in the fields above.`;
      showToast({ severity: 'info', message });
    }
  }

  return {
    canRetry: !services.lookups.isAlwaysUnavailable && (kinds.length > 0 || isRetrying),
    isRetrying,
    handleRetry: () => runAction(retryAndReport),
  };
}
