import { getExportDirectory } from '@/services/storage/paths';
import { projectTable } from '@/services/storage/projectRepository';
import type { ExportJob, ExportPart, ExportRemark } from '@/types/export.types';
import type { CoreServices } from '@/types/services.types';
import type { TaskControl } from '@/types/task.types';
import { throwIfAborted } from '@/utils/cancellation';
import { createFileStem, formatFileTimestamp } from '@/utils/fileNames';
import { yieldToEventLoop } from '@/utils/scheduling';

import { EXPORT_FORMATS } from './exportFormats';
import type { ExportPlan } from './exportPlan';

/** Writes each part of the plan into the job's directory. */
export async function writeExportParts(
  services: CoreServices,
  job: ExportJob,
  plan: ExportPlan,
  { signal, onProgress }: TaskControl,
): Promise<Pick<ExportJob, 'parts' | 'warnings'>> {
  const { writePart, fileNameSuffix } = EXPORT_FORMATS[job.format];
  const project = await projectTable.getRecord(services.database, job.projectId);
  const timestamp = formatFileTimestamp({
    capturedAt: job.createdAt,
    tzOffsetMin: services.getUtcOffsetMin(),
  });
  const basePath = `${getExportDirectory(job.id)}/${createFileStem(project.name)}_${timestamp}`;
  const partCount = plan.photosByPart.length;

  const parts: ExportPart[] = [];
  const warnings: ExportRemark[] = [];
  let completedCount = 0;

  async function advanceProgress(photoCount: number) {
    completedCount += photoCount;
    onProgress({ completedCount, totalCount: plan.photoCount });
    await yieldToEventLoop();
    throwIfAborted(signal);
  }

  await advanceProgress(0);
  for (const [index, photos] of plan.photosByPart.entries()) {
    const partNumber = index + 1;
    const partSuffix = partCount > 1 ? `_part-${partNumber}-of-${partCount}` : '';
    const outputPath = basePath + partSuffix + fileNameSuffix;
    await writePart({
      services,
      project,
      photos,
      skippedPhotos: plan.skippedPhotos,
      options: job.options,
      outputPath,
      partNumber,
      partCount,
      signal,
      advanceProgress,
      addWarning: (warning) => warnings.push(warning),
    });
    const byteCount = (await services.files.getByteCount(outputPath)) ?? 0;
    parts.push({ path: outputPath, byteCount, photoCount: photos.length });
  }
  throwIfAborted(signal);
  return { parts, warnings };
}
