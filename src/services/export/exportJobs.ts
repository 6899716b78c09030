import { DEFAULT_EXPORT_OPTIONS } from '@/constants/export';
import { MAX_REPORT_TITLE_LENGTH } from '@/constants/limits';
import { exportJobTable } from '@/services/storage/exportJobRepository';
import { runFileTransaction } from '@/services/storage/fileTransaction';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import { getExportDirectory } from '@/services/storage/paths';
import { countPhotosById } from '@/services/storage/photoQueries';
import { listUnfinishedPhotos } from '@/services/storage/photoRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { ExportJob, ExportRequest } from '@/types/export.types';
import type { AppServices } from '@/types/services.types';
import type { TaskControl } from '@/types/task.types';
import { rejectOnAbort } from '@/utils/cancellation';
import { UserFacingError } from '@/utils/errors';
import { createId } from '@/utils/ids';
import { normalizeLine } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

import { deleteExportJob } from './exportFiles';
import { hasPictures } from './exportFormats';
import { writeExportParts } from './exportParts';
import { type ExportPlan, planExport } from './exportPlan';

const BUILDING_JOB_FIELDS = {
  state: 'building',
  fileUri: null,
  parts: [],
  skippedPhotos: [],
  warnings: [],
} satisfies Partial<ExportJob>;

export function getReportTitleError(title: string): string | undefined {
  return getLengthError(normalizeLine(title), MAX_REPORT_TITLE_LENGTH);
}

/** A format without pictures waits only for photos that are still saving, not for re-stamps. */
async function listAwaitedPhotoIds(executor: SqlExecutor, { format, photoIds }: ExportRequest) {
  if (hasPictures(format)) {
    return photoIds;
  }
  const unfinishedPhotos = await listUnfinishedPhotos(executor);
  return unfinishedPhotos
    .filter(({ id, status }) => status === 'pending' && photoIds.includes(id))
    .map(({ id }) => id);
}

/** Pauses stamping during `build`, because a re-stamp would delete files that the plan refers to. */
async function planAndBuild(
  services: AppServices,
  request: ExportRequest,
  { signal }: TaskControl,
  build: (plan: ExportPlan) => Promise<ExportJob>,
): Promise<ExportJob> {
  const awaitedIds = await listAwaitedPhotoIds(services.database, request);
  await rejectOnAbort(services.stampQueue.waitForPhotos(awaitedIds), signal);
  return services.stampQueue.runWhilePaused(async () => {
    const plan = await planExport(services, request);
    await assertFreeSpace(services.files, plan.estimatedByteCount);
    return build(plan);
  });
}

async function assertNoPhotoDeleted(transaction: SqlExecutor, plan: ExportPlan): Promise<void> {
  const photoIds = plan.photosByPart.flat().map((photo) => photo.id);
  if ((await countPhotosById(transaction, photoIds)) < photoIds.length) {
    throw new UserFacingError('A photo was deleted during the export. Export again.');
  }
}

/** Writes the files of a stored job. After a failure or cancellation none of them remains. */
async function buildJobFiles(
  services: AppServices,
  job: ExportJob,
  plan: ExportPlan,
  control: TaskControl,
): Promise<ExportJob> {
  const { database, files, events } = services;
  const directory = getExportDirectory(job.id);
  let result: Partial<ExportJob> = {};
  try {
    await runFileTransaction(services, {
      createdPaths: [directory],
      async writeFiles() {
        // A job that is rebuilt may still have some of its earlier parts.
        await files.deletePath(directory);
        const { parts, warnings } = await writeExportParts(services, job, plan, control);
        const fileUri = parts[0]?.path ?? null;
        result = { state: 'done', fileUri, parts, warnings, skippedPhotos: plan.skippedPhotos };
      },
      async commitRows(transaction) {
        await assertNoPhotoDeleted(transaction, plan);
        await exportJobTable.updateRecord(transaction, job, result);
        return [];
      },
    });
  } catch (error) {
    await exportJobTable.updateRecord(database, job, { state: 'failed' });
    events.emit('libraryChanged');
    throw error;
  }
  return { ...job, ...result };
}

export async function createExport(
  services: AppServices,
  request: ExportRequest,
  control: TaskControl,
): Promise<ExportJob> {
  const { format, options } = request;
  const titleError = format === 'pdf' && getReportTitleError(options.title);
  if (titleError) {
    throw new UserFacingError(`Check the report title. ${titleError}`);
  }

  const job: ExportJob = {
    ...request,
    ...BUILDING_JOB_FIELDS,
    id: createId(),
    options: { ...options, title: normalizeLine(options.title) || DEFAULT_EXPORT_OPTIONS.title },
    createdAt: new Date().toISOString(),
  };
  return planAndBuild(services, request, control, async (plan) => {
    await exportJobTable.insertRecord(services.database, job);
    try {
      return await buildJobFiles(services, job, plan, control);
    } catch (error) {
      if (control.signal.aborted) {
        await deleteExportJob(services, job.id);
      }
      throw error;
    }
  });
}

/** Builds a past job again, from those of its photos that remain. */
export async function rebuildExport(
  services: AppServices,
  job: ExportJob,
  control: TaskControl,
): Promise<ExportJob> {
  return planAndBuild(services, job, control, async (plan) => {
    const buildingJob = await exportJobTable.updateRecord(
      services.database,
      job,
      BUILDING_JOB_FIELDS,
    );
    return buildJobFiles(services, buildingJob, plan, control);
  });
}
