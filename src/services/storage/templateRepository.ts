import type { SqlExecutor } from '@/types/database.types';
import type { StoragePath } from '@/types/file.types';
import type { StampTemplate, TemplateRecord } from '@/types/template.types';

import { readSettings } from './settingsRepository';
import { selectColumn } from './sql';
import { defineTable } from './table';

export const templateTable = defineTable<TemplateRecord>({
  name: 'templates',
  columns: { id: 'plain', name: 'plain', style: 'json' },
  deriveColumns: ({ style }) => ({ logoUri: style.logoUri }),
});

export async function listTemplates(executor: SqlExecutor): Promise<StampTemplate[]> {
  const { defaultTemplateId } = await readSettings(executor);
  const records = await templateTable.selectRecords(executor, 'ORDER BY rowid');
  return records.map(({ id, name, style }) => ({
    ...style,
    id,
    name,
    isDefault: id === defaultTemplateId,
  }));
}

/** Returns those of `logoPaths` that no template and no photo's snapshot refers to. */
export function filterUnusedLogos(
  executor: SqlExecutor,
  logoPaths: (StoragePath | null)[],
): Promise<StoragePath[]> {
  return selectColumn(
    executor,
    `SELECT DISTINCT value FROM json_each(?)
     WHERE value IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM templates WHERE logoUri = value)
       AND NOT EXISTS (SELECT 1 FROM photos WHERE logoUri = value)`,
    [JSON.stringify(logoPaths)],
  );
}
