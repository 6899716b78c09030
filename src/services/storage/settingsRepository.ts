import type { SqlExecutor } from '@/types/database.types';
import type { Settings } from '@/types/settings.types';

import { defineTable } from './table';

const SETTINGS_ROW_ID = 'settings';

const settingsTable = defineTable<Settings & { id: string }>({
  name: 'settings',
  columns: {
    id: 'plain',
    defaultTemplateId: 'plain',
    quality: 'plain',
    saveToGallery: 'boolean',
    weatherEnabled: 'boolean',
    lastProjectId: 'plain',
    adFree: 'boolean',
  },
});

export function insertSettings(executor: SqlExecutor, settings: Settings): Promise<void> {
  return settingsTable.insertRecord(executor, { ...settings, id: SETTINGS_ROW_ID });
}

export function readSettings(executor: SqlExecutor): Promise<Settings> {
  return settingsTable.getRecord(executor, SETTINGS_ROW_ID);
}

export async function writeSettings(
  transaction: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const currentSettings = await settingsTable.getRecord(transaction, SETTINGS_ROW_ID);
  await settingsTable.updateRecord(transaction, currentSettings, changes);
}
