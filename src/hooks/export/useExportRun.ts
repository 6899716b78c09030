import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { useCancellableTask } from '@/hooks/shared/useCancellableTask';
import { shareExportPart } from '@/services/export/exportFiles';
import { hasPictures } from '@/services/export/exportFormats';
import { listOutdatedPhotoIds, updateStamps } from '@/services/stamping/restamp';
import type { ExportJob, ExportPart, ExportRequest } from '@/types/export.types';
import type { TaskControl } from '@/types/task.types';
import { rejectOnAbort } from '@/utils/cancellation';

interface StampQuestion {
  photoCount: number;
  submitAnswer: (shouldUpdate: boolean) => void;
}

export type ExportRun = ReturnType<typeof useExportRun>;

export function useExportRun() {
  const services = useServices();
  const { runAction } = useAction();
  const { state, startTask, cancelTask, clearOutcome } = useCancellableTask<ExportJob>(
    'The export was cancelled.',
  );
  const [stampQuestion, setStampQuestion] = useState<StampQuestion | null>(null);

  function askToUpdateStamps(photoCount: number, signal: AbortSignal): Promise<boolean> {
    const answer = new Promise<boolean>((submitAnswer) =>
      setStampQuestion({ photoCount, submitAnswer }),
    );
    return rejectOnAbort(answer, signal).finally(() => setStampQuestion(null));
  }

  async function resolveOutdatedStamps(
    { format, photoIds }: ExportRequest,
    { signal }: TaskControl,
  ) {
    if (!hasPictures(format)) {
      return;
    }
    const outdatedIds = await rejectOnAbort(listOutdatedPhotoIds(services, photoIds), signal);
    if (outdatedIds.length > 0 && (await askToUpdateStamps(outdatedIds.length, signal))) {
      await rejectOnAbort(updateStamps(services, outdatedIds), signal);
    }
  }

  function sharePart(job: ExportJob, part: ExportPart) {
    return runAction(() => shareExportPart(services, job, part));
  }

  /** Shares a single file at once. Several parts each get a button instead. */
  async function buildAndShare(buildJob: (control: TaskControl) => Promise<ExportJob>) {
    const job = await startTask(buildJob);
    const [firstPart, secondPart] = job?.parts ?? [];
    if (job && firstPart && !secondPart) {
      await sharePart(job, firstPart);
    }
  }

  return {
    state,
    stampQuestion,
    buildAndShare,
    resolveOutdatedStamps,
    sharePart,
    cancelTask,
    clearOutcome,
  };
}
