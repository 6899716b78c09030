import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import type { PhotoSelection } from '@/hooks/photo/usePhotoSelection';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { sharedStyles } from '@/theme/sharedStyles';

import { DeletePhotosDialog } from './DeletePhotosDialog';
import { MovePhotosDialog } from './MovePhotosDialog';

export function SelectionActions({
  projectId,
  selection,
}: {
  projectId: string;
  selection: PhotoSelection;
}) {
  const navigation = useStackNavigation();
  const [openDialog, setOpenDialog] = useState<'move' | 'delete' | null>(null);
  const photoIds = [...selection.photoIds];
  const buttonProps = { disabled: photoIds.length === 0, style: sharedStyles.grow };
  const closeDialog = () => setOpenDialog(null);

  return (
    <View style={[sharedStyles.bottomBar, sharedStyles.wrappingRow]}>
      <Button
        {...buttonProps}
        variant="danger"
        label="Delete"
        onPress={() => setOpenDialog('delete')}
      />
      <Button {...buttonProps} label="Move" onPress={() => setOpenDialog('move')} />
      <Button
        {...buttonProps}
        variant="primary"
        label="Export"
        onPress={() => navigation.navigate('Export', { projectId, selectedPhotoIds: photoIds })}
      />
      {openDialog === 'move' && (
        <MovePhotosDialog
          photoIds={photoIds}
          currentProjectId={projectId}
          onMoved={selection.stopSelecting}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DeletePhotosDialog
          photoIds={photoIds}
          onDeleted={selection.stopSelecting}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}
