import { STARTER_STAMP_STYLE, STARTER_TEMPLATE_NAME } from '@/constants/template';
import type { Database, SqlConnection, SqlExecutor } from '@/types/database.types';
import { UserFacingError } from '@/utils/errors';
import { createId } from '@/utils/ids';

import { createDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { buildProject, projectTable } from './projectRepository';
import { insertSettings } from './settingsRepository';
import { selectValue } from './sql';
import { templateTable } from './templateRepository';

/** Configures and migrates the database. It rejects, and changes nothing, if it cannot. */
export async function openLibrary(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);

  // The app has one connection. Exclusive locking lets the write-ahead log work without shared memory.
  await connection.execAsync('PRAGMA busy_timeout = 5000; PRAGMA locking_mode = EXCLUSIVE;');
  const schemaVersion = await selectValue<number>(database, 'PRAGMA user_version');
  if (schemaVersion > migrations.length) {
    throw new UserFacingError(
      'Your library was saved by a newer version of Plumbshot. Update the app to open it.',
    );
  }

  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);

  if (schemaVersion < migrations.length) {
    await database.runTransaction(async (transaction) => {
      for (const script of migrations.slice(schemaVersion)) {
        await connection.execAsync(script);
      }
      if (schemaVersion === 0) {
        await insertInitialRows(transaction);
      }
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return database;
}

async function insertInitialRows(transaction: SqlExecutor): Promise<void> {
  const project = buildProject({ name: 'Unsorted', description: '', siteRef: '' });
  const template = { id: createId(), name: STARTER_TEMPLATE_NAME, style: STARTER_STAMP_STYLE };

  await projectTable.insertRecord(transaction, { ...project, isDefault: true });
  await templateTable.insertRecord(transaction, template);
  await insertSettings(transaction, {
    defaultTemplateId: template.id,
    quality: 'high',
    saveToGallery: false,
    weatherEnabled: true,
    lastProjectId: project.id,
    adFree: false,
  });
}
