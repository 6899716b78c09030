import type { SqlExecutor } from '@/types/database.types';
import type { ExportJob, ExportJobSummary } from '@/types/export.types';
import type { StoragePath } from '@/types/file.types';

import { getExportDirectory } from './paths';
import { IN_JSON_LIST, selectColumn } from './sql';
import { defineTable } from './table';

export const exportJobTable = defineTable<ExportJob>({
  name: 'export_jobs',
  columns: {
    id: 'plain',
    projectId: 'plain',
    format: 'plain',
    state: 'plain',
    fileUri: 'plain',
    createdAt: 'plain',
    options: 'json',
    parts: 'json',
    skippedPhotos: 'json',
    warnings: 'json',
    photoIds: 'json',
  },
});

/** Lists the newest job first. */
export function listExportJobSummaries(
  executor: SqlExecutor,
  limit: number,
): Promise<ExportJobSummary[]> {
  return executor.selectRows(
    `SELECT id, format, state, createdAt,
       json_array_length(photoIds) - json_array_length(skippedPhotos) AS photoCount,
       (SELECT name FROM projects WHERE projects.id = projectId) AS projectName
     FROM export_jobs ORDER BY rowid DESC LIMIT ?`,
    [limit],
  );
}

/** Unlinks the files of each finished job with one of `photoIds`, and returns their directories. */
export async function unlinkExportFiles(
  transaction: SqlExecutor,
  photoIds: readonly string[],
): Promise<StoragePath[]> {
  // A PDF also shows the earlier photo of each retake that it includes.
  const retakeIds = await selectColumn<string>(
    transaction,
    `SELECT id FROM photos WHERE retakeOfPhotoId ${IN_JSON_LIST}`,
    [JSON.stringify(photoIds)],
  );
  const jobIds = await selectColumn<string>(
    transaction,
    `UPDATE export_jobs SET fileUri = NULL, parts = '[]'
     WHERE state = 'done' AND EXISTS (SELECT 1 FROM json_each(photoIds) WHERE value ${IN_JSON_LIST})
     RETURNING id`,
    [JSON.stringify([...photoIds, ...retakeIds])],
  );
  return jobIds.map(getExportDirectory);
}

/** Deletes the project's jobs and returns their directories. */
export async function deleteProjectExportJobs(
  transaction: SqlExecutor,
  projectId: string,
): Promise<StoragePath[]> {
  const jobIds = await selectColumn<string>(
    transaction,
    'DELETE FROM export_jobs WHERE projectId = ? RETURNING id',
    [projectId],
  );
  return jobIds.map(getExportDirectory);
}

export function failInterruptedExportJobs(executor: SqlExecutor): Promise<void> {
  return executor.runStatement("UPDATE export_jobs SET state = 'failed' WHERE state = 'building'");
}
