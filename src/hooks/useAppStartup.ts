import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/assets/bundledAssets';
import { createAppServices, startOnlineTasks } from '@/services/startup/appStartup';
import { connectSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';
import type { AppServices, PlatformServices } from '@/types/services.types';

type StartupState =
  | { phase: 'loading' }
  | { phase: 'ready'; services: AppServices }
  | { phase: 'failed'; error: unknown };

async function startApp(platform: PlatformServices): Promise<StartupState> {
  // A font that fails to load is replaced by the system's, which is no reason to stop.
  const fontLoading = Promise.allSettled([loadFonts({ ...FONT_ASSETS, ...MaterialIcons.font })]);
  try {
    const services = await createAppServices(platform);
    services.events.on('notice', showToast);
    await connectSettingsStore(services);
    return { phase: 'ready', services };
  } catch (error) {
    return { phase: 'failed', error };
  } finally {
    await fontLoading;
  }
}

export function useAppStartup(platform: PlatformServices) {
  const [state, setState] = useState<StartupState>({ phase: 'loading' });

  useEffect(() => {
    if (state.phase === 'loading') {
      void startApp(platform).then(setState);
    }
    return state.phase === 'ready' ? startOnlineTasks(state.services) : undefined;
  }, [platform, state]);

  return { state, retryStartup: () => setState({ phase: 'loading' }) };
}
