import { exportJobTable } from '@/services/storage/exportJobRepository';
import { runFileTransaction } from '@/services/storage/fileTransaction';
import { getExportDirectory } from '@/services/storage/paths';
import type { ExportJob, ExportPart } from '@/types/export.types';
import type { CoreServices, StorageServices } from '@/types/services.types';
import { UserFacingError } from '@/utils/errors';

import { EXPORT_FORMATS } from './exportFormats';

export function deleteExportJob(services: StorageServices, jobId: string): Promise<void> {
  return runFileTransaction(services, {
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

export async function shareExportPart(
  { files, shareSheet }: CoreServices,
  job: ExportJob,
  part: ExportPart,
): Promise<void> {
  if ((await files.getByteCount(part.path)) === null) {
    throw new UserFacingError('This file is no longer on the phone. Make the export again.');
  }
  await shareSheet.shareFile(files.getUri(part.path), EXPORT_FORMATS[job.format].mimeType);
}
