import type { UnlockStore } from '@/types/provider.types';
import { waitForDuration } from '@/utils/scheduling';

export type StoreMode = 'ok' | 'cancel' | 'fail' | 'slow';

const OWNERSHIP_KEY = 'store-stand-in/owned';
const SLOW_REPLY_DELAY_MS = 3000;

/** `storage` stands for the user's store account, so it lies outside the app's own data. */
export function createStoreStandIn(
  getMode: () => StoreMode,
  storage: Pick<Storage, 'getItem' | 'setItem'>,
): UnlockStore {
  async function connectToStore() {
    if (getMode() === 'fail') {
      throw new Error('The store stand-in is in mode "fail"');
    }
    if (getMode() === 'slow') {
      await waitForDuration(SLOW_REPLY_DELAY_MS);
    }
  }

  async function isOwned() {
    await connectToStore();
    return storage.getItem(OWNERSHIP_KEY) !== null;
  }

  return {
    isOwned,
    restore: isOwned,
    async purchaseUnlock() {
      await connectToStore();
      if (getMode() === 'cancel') {
        return 'cancelled';
      }
      storage.setItem(OWNERSHIP_KEY, 'true');
      return 'purchased';
    },
  };
}
