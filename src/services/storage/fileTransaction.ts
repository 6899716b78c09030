import type { SqlExecutor } from '@/types/database.types';
import type { StoragePath } from '@/types/file.types';
import type { StorageServices } from '@/types/services.types';

import { cancelDeletion, deleteScheduledPaths, scheduleDeletion } from './deletionSchedule';

interface FileTransaction {
  /** The files or directories that `writeFiles` creates. */
  createdPaths?: StoragePath[];
  writeFiles?: () => Promise<void>;
  /** Updates the rows and returns the paths that no row refers to afterwards. */
  commitRows: (transaction: SqlExecutor) => Promise<StoragePath[]>;
}

/**
 * Changes files and rows together. At every moment each file is either referred to by a row or
 * scheduled for deletion, so a crash or failed write leaves no missing and no orphaned file.
 */
export async function runFileTransaction(
  services: StorageServices,
  { createdPaths = [], writeFiles, commitRows }: FileTransaction,
): Promise<void> {
  await scheduleDeletion(services.database, createdPaths);

  let pathsToDelete = createdPaths;
  try {
    await writeFiles?.();
    pathsToDelete = await services.database.runTransaction(async (transaction) => {
      await cancelDeletion(transaction, createdPaths);
      const obsoletePaths = await commitRows(transaction);
      await scheduleDeletion(transaction, obsoletePaths);
      return obsoletePaths;
    });
    services.events.emit('libraryChanged');
  } finally {
    await deleteScheduledPaths(services, pathsToDelete);
  }
}
