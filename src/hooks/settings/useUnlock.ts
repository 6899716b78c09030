import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { buyUnlock, restoreUnlock } from '@/services/purchase/unlock';
import { showToast } from '@/stores/toastStore';

export function useUnlock() {
  const services = useServices();
  const { runAction, isRunning: isWaitingForStore } = useAction();

  async function buyAndReport() {
    if ((await buyUnlock(services)) === 'purchased') {
      showToast({ severity: 'success', message: 'Thank you. Ads are removed.' });
    }
  }

  async function restoreAndReport() {
    showToast(
      (await restoreUnlock(services))
        ? { severity: 'success', message: 'Your purchase is restored.' }
        : { severity: 'info', message: 'The store has no purchase for this account.' },
    );
  }

  return {
    isWaitingForStore,
    handleBuy: () => runAction(buyAndReport),
    handleRestore: () => runAction(restoreAndReport),
  };
}
