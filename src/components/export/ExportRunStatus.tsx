import { OutdatedStampsDialog } from '@/components/modals/OutdatedStampsDialog';
import { Callout } from '@/components/shared/Callout';
import { TaskProgressBar } from '@/components/shared/TaskProgressBar';
import type { ExportRun } from '@/hooks/export/useExportRun';

import { ExportResult } from './ExportResult';

export function ExportRunStatus({ run }: { run: ExportRun }) {
  const { state, stampQuestion, cancelTask, sharePart } = run;
  return (
    <>
      {state.phase === 'running' && (
        <TaskProgressBar label="Exporting" progress={state.progress} onCancel={cancelTask} />
      )}
      {state.phase === 'failed' && <Callout severity="error" message={state.message} />}
      {state.phase === 'done' && <ExportResult job={state.result} onSharePart={sharePart} />}
      {stampQuestion && (
        <OutdatedStampsDialog
          photoCount={stampQuestion.photoCount}
          onUpdate={() => stampQuestion.submitAnswer(true)}
          onSendUnchanged={() => stampQuestion.submitAnswer(false)}
          onClose={cancelTask}
        />
      )}
    </>
  );
}
