import type { SqlExecutor } from '@/types/database.types';
import type { StoragePath } from '@/types/file.types';
import type { StorageServices } from '@/types/services.types';
import { splitIntoChunks } from '@/utils/arrays';
import { yieldToEventLoop } from '@/utils/scheduling';

import { IN_JSON_LIST, selectColumn } from './sql';

const DELETION_BATCH_SIZE = 200;

/** Records that no row refers to `paths`, so that they are deleted at the next launch at latest. */
export async function scheduleDeletion(executor: SqlExecutor, paths: StoragePath[]): Promise<void> {
  if (paths.length > 0) {
    await executor.runStatement(
      'INSERT OR IGNORE INTO scheduled_deletions SELECT value FROM json_each(?)',
      [JSON.stringify(paths)],
    );
  }
}

export async function cancelDeletion(executor: SqlExecutor, paths: StoragePath[]): Promise<void> {
  if (paths.length > 0) {
    await executor.runStatement(`DELETE FROM scheduled_deletions WHERE path ${IN_JSON_LIST}`, [
      JSON.stringify(paths),
    ]);
  }
}

export function listScheduledPaths(executor: SqlExecutor): Promise<StoragePath[]> {
  return selectColumn(executor, 'SELECT path FROM scheduled_deletions');
}

/** Deletes those of `paths` that are still scheduled for deletion. It never rejects. */
export async function deleteScheduledPaths(
  { database, files }: StorageServices,
  paths: StoragePath[],
): Promise<void> {
  for (const batch of splitIntoChunks(paths, DELETION_BATCH_SIZE)) {
    try {
      const scheduledPaths = await selectColumn<string>(
        database,
        `SELECT path FROM scheduled_deletions WHERE path ${IN_JSON_LIST}`,
        [JSON.stringify(batch)],
      );
      await Promise.all(scheduledPaths.map((path) => files.deletePath(path)));
      await cancelDeletion(database, scheduledPaths);
    } catch {
      // The batch remains scheduled, and the next launch retries it.
    }
    await yieldToEventLoop();
  }
}
