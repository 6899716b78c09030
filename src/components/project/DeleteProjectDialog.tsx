import { useState } from 'react';

import { DeleteDialog } from '@/components/modals/DeleteDialog';
import { TextField } from '@/components/shared/TextField';
import { usePhotoCount } from '@/hooks/photo/usePhotoCount';
import type { Project } from '@/types/project.types';
import { formatCount } from '@/utils/quantities';
import { foldCase } from '@/utils/text';

interface DeleteProjectDialogProps {
  project: Project;
  onDelete: (project: Project) => Promise<void>;
  onClose: () => void;
}

export function DeleteProjectDialog({ project, onDelete, onClose }: DeleteProjectDialogProps) {
  const photoCount = usePhotoCount(project.id);
  const [typedName, setTypedName] = useState('');
  if (photoCount === undefined) {
    return null;
  }

  const hasPhotos = photoCount > 0;
  const contents = hasPhotos ? `, its ${formatCount(photoCount, 'photo')} and its exports` : '';
  return (
    <DeleteDialog
      title="Delete this project?"
      message={`“${project.name}”${contents} will be deleted from this phone. This cannot be undone.`}
      isDisabled={hasPhotos && foldCase(typedName) !== foldCase(project.name)}
      onDelete={() => onDelete(project)}
      onClose={onClose}
    >
      {hasPhotos && (
        <TextField
          label="Type the project’s name to confirm"
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
        />
      )}
    </DeleteDialog>
  );
}
