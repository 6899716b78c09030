import { DeleteDialog } from '@/components/modals/DeleteDialog';
import { useServices } from '@/contexts/ServicesContext';
import { deletePhotos } from '@/services/photo/photoDeletion';
import { showToast } from '@/stores/toastStore';
import { formatCount } from '@/utils/quantities';

interface DeletePhotosDialogProps {
  photoIds: string[];
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePhotosDialog({ photoIds, onDeleted, onClose }: DeletePhotosDialogProps) {
  const services = useServices();
  const countText = formatCount(photoIds.length, 'photo');

  async function handleDelete() {
    await deletePhotos(services, photoIds);
    showToast({ severity: 'success', message: `Deleted ${countText}.` });
    onDeleted();
  }

  return (
    <DeleteDialog
      title={`Delete ${countText}?`}
      message="Originals and stamped copies will be deleted from this phone. This cannot be undone."
      onDelete={handleDelete}
      onClose={onClose}
    />
  );
}
