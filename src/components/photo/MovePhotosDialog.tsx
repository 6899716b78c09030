import { ProjectPickerDialog } from '@/components/modals/ProjectPickerDialog';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { movePhotos } from '@/services/photo/photoMove';
import { showToast } from '@/stores/toastStore';
import { formatCount } from '@/utils/quantities';

interface MovePhotosDialogProps {
  photoIds: string[];
  currentProjectId: string;
  onMoved?: () => void;
  onClose: () => void;
}

export function MovePhotosDialog({
  photoIds,
  currentProjectId,
  onMoved,
  onClose,
}: MovePhotosDialogProps) {
  const services = useServices();
  const { runAction } = useAction();
  const countText = formatCount(photoIds.length, 'photo');

  async function moveToProject({ id, name }: { id: string; name: string }) {
    if (id !== currentProjectId) {
      await movePhotos(services, photoIds, id);
      showToast({ severity: 'success', message: `Moved ${countText} to “${name}”.` });
      onMoved?.();
    }
  }

  return (
    <ProjectPickerDialog
      title={`Move ${countText} to`}
      selectedId={currentProjectId}
      onSelect={(project) => runAction(() => moveToProject(project))}
      onClose={onClose}
    />
  );
}
