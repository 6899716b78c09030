import { Button } from '@/components/shared/Button';
import { Callout } from '@/components/shared/Callout';
import { TaskProgressBar } from '@/components/shared/TaskProgressBar';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { useCancellableTask } from '@/hooks/shared/useCancellableTask';
import { restoreArchives } from '@/services/archive/archiveRestore';
import type { RestoreResult } from '@/types/export.types';
import { formatCount } from '@/utils/quantities';

function describeResult({
  projectNames,
  restoredPhotoCount,
  existingPhotoCount,
  hasOtherParts,
}: RestoreResult): string {
  const quotedNames = projectNames.map((name) => `“${name}”`).join(', ');
  const sentences = [
    restoredPhotoCount > 0
      ? `Restored ${formatCount(restoredPhotoCount, 'photo')} to ${quotedNames}.`
      : 'Nothing was added.',
    existingPhotoCount > 0 && `Already on this phone: ${formatCount(existingPhotoCount, 'photo')}.`,
    hasOtherParts && 'This archive has several parts. Restore each of them, in any order.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function RestoreControl() {
  const services = useServices();
  const { runAction } = useAction();
  const { state, startTask, cancelTask } = useCancellableTask<RestoreResult>(
    'The restore was cancelled.',
  );

  async function pickAndRestore() {
    const pickedFiles = await services.filePicker.pickArchives();
    if (pickedFiles.length > 0) {
      await startTask((control) => restoreArchives(services, pickedFiles, control));
    }
  }

  if (state.phase === 'running') {
    return <TaskProgressBar label="Restoring" progress={state.progress} onCancel={cancelTask} />;
  }
  return (
    <>
      {state.phase === 'done' && (
        <Callout severity="success" message={describeResult(state.result)} />
      )}
      {state.phase === 'failed' && (
        <Callout severity="error" message={`${state.message} Your library is unchanged.`} />
      )}
      <Button
        icon="settings-backup-restore"
        label="Restore project"
        onPress={() => runAction(pickAndRestore)}
      />
    </>
  );
}
