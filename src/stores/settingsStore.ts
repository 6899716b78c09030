import { create } from 'zustand';

import { readSettings } from '@/services/storage/settingsRepository';
import type { StorageServices } from '@/types/services.types';
import type { Settings } from '@/types/settings.types';

const useSettingsStore = create<{ settings: Settings | null }>(() => ({ settings: null }));

/** Loads the stored settings and keeps the store in sync with them. */
export async function connectSettingsStore({ database, events }: StorageServices): Promise<void> {
  async function loadSettings() {
    useSettingsStore.setState({ settings: await readSettings(database) });
  }
  await loadSettings();
  events.on('libraryChanged', loadSettings);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettingsStore(({ settings }) => {
    if (!settings) {
      throw new Error(`useSetting("${key}") was called before connectSettingsStore`);
    }
    return settings[key];
  });
}
