import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';

import type { AppLifecycle } from '@/types/system.types';
import { createId } from '@/utils/ids';

export const lifecycle: AppLifecycle = {
  // iOS is "inactive" behind a permission prompt, which must not stop the camera.
  isForeground: () => AppState.currentState !== 'background',

  watchForeground(onChange) {
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state !== 'background'),
    );
    return () => subscription.remove();
  },

  keepScreenOn() {
    // Both calls reject when Android has no activity, and the task must continue regardless.
    const tag = createId();
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },

  openSystemSettings: () => Linking.openSettings(),
};
