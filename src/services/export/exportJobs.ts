import { DEFAULT_EXPORT_OPTIONS } from '@/constants/export';
import { MAX_REPORT_TITLE_LENGTH } from '@/constants/limits';
import { exportJobTable } from '@/services/storage/exportJobRepository';
import { runFileTransaction } from '@/services/storage/fileTransaction';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import { getExportDirectory } from '@/services/storage/paths';
import type { ExportJob, ExportPart, ExportRequest } from '@/types/export.types';
import type { AppServices, CoreServices, StorageServices } from '@/types/services.types';
import type { TaskControl } from '@/types/task.types';
import { rejectOnAbort } from '@/utils/cancellation';
import { UserFacingError } from '@/utils/errors';
import { createId } from '@/utils/ids';
import { normalizeLine } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

import { EXPORT_FORMATS } from './exportFormats';
import { writeExportParts } from './exportParts';
import { type ExportPlan, planExport } from './exportPlan';

export function getReportTitleError(title: string): string | undefined {
  return getLengthError(normalizeLine(title), MAX_REPORT_TITLE_LENGTH);
}

function buildJob(
  { projectId, format, photoIds, options }: ExportRequest,
  plan: ExportPlan,
): ExportJob {
  return {
    id: createId(),
    projectId,
    format,
    photoIds,
    options: { ...options, title: normalizeLine(options.title) || DEFAULT_EXPORT_OPTIONS.title },
    state: 'building',
    fileUri: null,
    parts: [],
    skippedPhotos: plan.skippedPhotos,
    warnings: [],
    createdAt: new Date().toISOString(),
  };
}

/** Builds and stores an export. After a failure or cancellation no file of it remains. */
export async function createExport(
  services: AppServices,
  request: ExportRequest,
  control: TaskControl,
): Promise<ExportJob> {
  const { database, files, events, stampQueue } = services;
  const titleError = request.format === 'pdf' && getReportTitleError(request.options.title);
  if (titleError) {
    throw new UserFacingError(`Check the report title. ${titleError}`);
  }

  await rejectOnAbort(stampQueue.waitForPhotos(request.photoIds), control.signal);
  const plan = await planExport(services, request);
  await assertFreeSpace(files, plan.estimatedByteCount);

  const job = buildJob(request, plan);
  await exportJobTable.insertRecord(database, job);
  let result: Partial<ExportJob> = {};
  try {
    await runFileTransaction(services, {
      createdPaths: [getExportDirectory(job.id)],
      changeEvents: ['exportsChanged'],
      async writeFiles() {
        const { parts, warnings } = await writeExportParts(services, job, plan, control);
        result = { state: 'done', fileUri: parts[0]?.path ?? null, parts, warnings };
      },
      async commitRows(transaction) {
        await exportJobTable.updateRecord(transaction, job, result);
        return [];
      },
    });
  } catch (error) {
    if (control.signal.aborted) {
      await exportJobTable.deleteRecord(database, job.id);
    } else {
      await exportJobTable.updateRecord(database, job, { state: 'failed' });
    }
    events.emit('exportsChanged');
    throw error;
  }
  return { ...job, ...result };
}

export function deleteExportJob(services: StorageServices, jobId: string): Promise<void> {
  return runFileTransaction(services, {
    changeEvents: ['exportsChanged'],
    async commitRows(transaction) {
      await exportJobTable.deleteRecord(transaction, jobId);
      return [getExportDirectory(jobId)];
    },
  });
}

/** The system may clear the cache at any time, so the job's row is not proof. */
export async function hasExportFiles({ files }: StorageServices, job: ExportJob): Promise<boolean> {
  const byteCounts = await Promise.all(job.parts.map((part) => files.getByteCount(part.path)));
  return byteCounts.length > 0 && !byteCounts.includes(null);
}

/** Builds a past job again, from those of its photos that remain, and replaces it. */
export async function rebuildExport(
  services: AppServices,
  job: ExportJob,
  control: TaskControl,
): Promise<ExportJob> {
  const rebuiltJob = await createExport(services, job, control);
  await deleteExportJob(services, job.id);
  return rebuiltJob;
}

export function shareExportPart(
  { files, shareSheet }: CoreServices,
  job: ExportJob,
  part: ExportPart,
): Promise<void> {
  return shareSheet.shareFile(files.getUri(part.path), EXPORT_FORMATS[job.format].mimeType);
}
