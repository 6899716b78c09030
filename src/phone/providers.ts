import type { LookupProvider, UnlockStore } from '@/types/provider.types';

/* The app ships without providers. docs/providers.md explains how to add one. */

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('unavailable: no provider is configured');
}

export const unavailableLookups: LookupProvider = {
  isAlwaysUnavailable: true,
  lookupAddress: rejectAsUnavailable,
  lookupWeather: rejectAsUnavailable,
};

export const unreachableStore: UnlockStore = {
  purchaseUnlock: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  isOwned: rejectAsUnavailable,
};
