import { updateSettings } from '@/services/settings/settingsEditing';
import type { CoreServices } from '@/types/services.types';
import { UserFacingError } from '@/utils/errors';

/** Counts completed purchases and restores, so that an older ownership check cannot undo one. */
let userActionCount = 0;

function throwStoreError(cause: unknown): never {
  throw new UserFacingError('The store could not be reached. Try again later.', { cause });
}

async function recordUserAction(services: CoreServices, adFree: boolean): Promise<void> {
  userActionCount += 1;
  await updateSettings(services, { adFree });
}

export async function buyUnlock(services: CoreServices): Promise<'purchased' | 'cancelled'> {
  const result = await services.unlockStore.purchaseUnlock().catch(throwStoreError);
  if (result === 'purchased') {
    await recordUserAction(services, true);
  }
  return result;
}

/** Resolves to whether the user owns the unlock. */
export async function restoreUnlock(services: CoreServices): Promise<boolean> {
  const isOwned = await services.unlockStore.restore().catch(throwStoreError);
  await recordUserAction(services, isOwned);
  return isOwned;
}

/** Follows the store's answer, such as a refund. It never rejects. */
export async function refreshOwnership(services: CoreServices): Promise<void> {
  const userActionCountAtStart = userActionCount;
  try {
    const adFree = await services.unlockStore.isOwned();
    if (userActionCount === userActionCountAtStart) {
      await updateSettings(services, { adFree });
    }
  } catch {
    // Without an answer the stored value stands, so an owner who is offline stays ad-free.
  }
}
