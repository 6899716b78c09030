import { useState } from 'react';

import { DEFAULT_EXPORT_OPTIONS } from '@/constants/export';
import { useServices } from '@/contexts/ServicesContext';
import { usePhotoCount } from '@/hooks/photo/usePhotoCount';
import { createExport } from '@/services/export/exportJobs';
import { listPhotoIds } from '@/services/storage/photoQueries';
import type { ExportFormat, ExportOptions } from '@/types/export.types';
import type { StackParamList } from '@/types/navigation.types';
import type { DayRange } from '@/types/photo.types';
import type { TaskControl } from '@/types/task.types';

import { useExportRun } from './useExportRun';

/** With neither field set, the scope is the whole project. */
export interface ExportScope {
  selectedPhotoIds?: string[];
  dayRange?: DayRange;
}

export interface ExportChoices extends ExportOptions {
  scope: ExportScope;
  format: ExportFormat;
}

export function useExportForm({ projectId, ...initialScope }: StackParamList['Export']) {
  const services = useServices();
  const run = useExportRun();
  const [choices, setChoices] = useState<ExportChoices>({
    ...DEFAULT_EXPORT_OPTIONS,
    scope: initialScope,
    format: 'pdf',
  });
  const { scope, format, ...options } = choices;
  const filteredPhotoCount = usePhotoCount(projectId, scope.dayRange);

  function changeChoices(changes: Partial<ExportChoices>) {
    setChoices((currentChoices) => ({ ...currentChoices, ...changes }));
    run.clearOutcome();
  }

  async function buildJob(control: TaskControl) {
    const photoIds =
      scope.selectedPhotoIds ??
      (await listPhotoIds(services.database, { projectId, dayRange: scope.dayRange }));
    const request = { projectId, format, photoIds, options };
    await run.resolveOutdatedStamps(request, control);
    return createExport(services, request, control);
  }

  return {
    choices,
    changeChoices,
    photoCount: scope.selectedPhotoIds?.length ?? filteredPhotoCount,
    run,
    handleCreate: () => run.buildAndShare(buildJob),
  };
}
