import type { AppLifecycle } from '@/types/system.types';
import { waitForDuration } from '@/utils/scheduling';
import { createStore } from 'zustand';

import { useDevState } from '../devState';

const BACKGROUND_DURATION_MS = 50;

const foregroundStore = createStore(() => ({ isForeground: true }));

/** Sends the app to the background and brings it back. */
export async function simulateResume(): Promise<void> {
  foregroundStore.setState({ isForeground: false });
  await waitForDuration(BACKGROUND_DURATION_MS);
  foregroundStore.setState({ isForeground: true });
}

export const browserLifecycle: AppLifecycle = {
  isForeground: () => foregroundStore.getState().isForeground,
  watchForeground: (onChange) => foregroundStore.subscribe((state) => onChange(state.isForeground)),
  keepScreenOn: () => () => undefined,

  /** Simulates a user who grants camera access there. */
  async openSystemSettings() {
    useDevState.setState({ camera: 'scene' });
    await simulateResume();
  },
};
