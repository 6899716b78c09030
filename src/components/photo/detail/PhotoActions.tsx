import { useState } from 'react';
import { View } from 'react-native';

import { TemplatePickerDialog } from '@/components/modals/TemplatePickerDialog';
import { DeletePhotosDialog } from '@/components/photo/DeletePhotosDialog';
import { MovePhotosDialog } from '@/components/photo/MovePhotosDialog';
import { useServices } from '@/contexts/ServicesContext';
import type { PhotoTextForm } from '@/hooks/photo/usePhotoTextForm';
import { useAction } from '@/hooks/shared/useAction';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { setProjectCover } from '@/services/project/projectEditing';
import { queueRestampWithTemplate } from '@/services/stamping/restamp';
import { showToast } from '@/stores/toastStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { Photo } from '@/types/photo.types';

import { ActionTile } from './ActionTile';

interface PhotoActionsProps {
  photo: Photo;
  form: PhotoTextForm;
  onBeforeLeave: () => void;
}

export function PhotoActions({ photo, form, onBeforeLeave }: PhotoActionsProps) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { runAction } = useAction();
  const [openDialog, setOpenDialog] = useState<'move' | 'template' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const hasFailed = photo.status === 'failed';

  function openRetakeCamera() {
    navigation.navigate('Camera', { projectId: photo.projectId, retakeOfPhotoId: photo.id });
  }

  async function setAsCover() {
    await setProjectCover(services, photo.projectId, photo.id);
    showToast({ severity: 'success', message: 'This photo is now the project’s cover.' });
  }

  function applyTemplate(templateId: string) {
    return form.runAfterSaving(() => queueRestampWithTemplate(services, photo.id, templateId));
  }

  function handleDeleted() {
    onBeforeLeave();
    navigation.goBack();
  }

  return (
    <View style={sharedStyles.wrappingRow}>
      <ActionTile
        aria-label="Retake from the same spot"
        caption="Retake"
        icon="compare"
        disabled={hasFailed}
        onPress={() => form.runAfterSaving(openRetakeCamera)}
      />
      <ActionTile
        aria-label="Move to project"
        caption="Move"
        icon="drive-file-move-outline"
        onPress={() => setOpenDialog('move')}
      />
      <ActionTile
        aria-label="Change template"
        caption="Template"
        icon="style"
        onPress={() => setOpenDialog('template')}
      />
      <ActionTile
        aria-label="Use as project cover"
        caption="Cover"
        icon="star-outline"
        disabled={hasFailed}
        onPress={() => runAction(setAsCover)}
      />
      <ActionTile
        aria-label="Delete photo"
        caption="Delete"
        icon="delete-outline"
        color={palette.dangerOnNavy}
        onPress={() => setOpenDialog('delete')}
      />

      {openDialog === 'move' && (
        <MovePhotosDialog
          photoIds={[photo.id]}
          currentProjectId={photo.projectId}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'template' && (
        <TemplatePickerDialog
          title="Re-stamp with a template"
          selectedId={null}
          onSelect={({ id }) => runAction(() => applyTemplate(id))}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DeletePhotosDialog photoIds={[photo.id]} onDeleted={handleDeleted} onClose={closeDialog} />
      )}
    </View>
  );
}
