import { unreachableStore } from '@/phone/providers';
import { buyUnlock, refreshOwnership, restoreUnlock } from '@/services/purchase/unlock';
import { updateSettings } from '@/services/settings/settingsEditing';
import { readSettings } from '@/services/storage/settingsRepository';

import { launchApp } from '../../support/testApp';

async function launchWithStore(storeMethods, { adFree }) {
  const { services } = await launchApp({ unlockStore: { ...unreachableStore, ...storeMethods } });
  await updateSettings(services, { adFree });
  return services;
}

const isAdFree = async (services) => (await readSettings(services.database)).adFree;

test('a cancelled purchase changes nothing', async () => {
  const services = await launchWithStore(
    { purchaseUnlock: async () => 'cancelled' },
    { adFree: false },
  );

  await buyUnlock(services);

  expect(await isAdFree(services)).toBe(false);
});

test('an unreachable store leaves ads on and says so', async () => {
  const services = await launchWithStore({}, { adFree: false });

  await expect(buyUnlock(services)).rejects.toThrow('could not be reached');

  expect(await isAdFree(services)).toBe(false);
});

test.each([true, false])('restore follows the store’s answer %s', async (isOwned) => {
  const services = await launchWithStore({ restore: async () => isOwned }, { adFree: !isOwned });

  await restoreUnlock(services);

  expect(await isAdFree(services)).toBe(isOwned);
});

test('an owner who starts offline stays ad-free', async () => {
  const services = await launchWithStore({}, { adFree: true });

  await refreshOwnership(services);

  expect(await isAdFree(services)).toBe(true);
});

test('a slow ownership check does not undo a purchase made meanwhile', async () => {
  const services = await launchWithStore(
    {
      purchaseUnlock: async () => 'purchased',
      isOwned: () => buyUnlock(services).then(() => false),
    },
    { adFree: false },
  );

  await refreshOwnership(services);

  expect(await isAdFree(services)).toBe(true);
});
