import { View } from 'react-native';

import { OutdatedStampsDialog } from '@/components/modals/OutdatedStampsDialog';
import { Button } from '@/components/shared/Button';
import { useServices } from '@/contexts/ServicesContext';
import { usePhotoSharing } from '@/hooks/photo/usePhotoSharing';
import type { PhotoTextForm } from '@/hooks/photo/usePhotoTextForm';
import { useAction } from '@/hooks/shared/useAction';
import { updateStamps } from '@/services/stamping/restamp';
import { showToast } from '@/stores/toastStore';
import { sharedStyles } from '@/theme/sharedStyles';
import type { Photo } from '@/types/photo.types';

export function StampActions({ photo, form }: { photo: Photo; form: PhotoTextForm }) {
  const services = useServices();
  const sharing = usePhotoSharing(photo.id);
  const { runAction, isRunning: isRestamping } = useAction();
  const hasFailed = photo.status === 'failed';

  async function restampPhoto() {
    await updateStamps(services, [photo.id]);
    showToast({ severity: 'success', message: 'The stamp is up to date.' });
  }

  return (
    <View style={[sharedStyles.bottomBar, sharedStyles.wrappingRow]}>
      <Button
        icon="refresh"
        label={hasFailed ? 'Retry' : 'Re-stamp'}
        isBusy={isRestamping}
        onPress={() => runAction(() => form.runAfterSaving(restampPhoto))}
        style={sharedStyles.grow}
      />
      <Button
        variant="primary"
        icon="ios-share"
        label="Share image"
        disabled={hasFailed || isRestamping}
        isBusy={sharing.isSharing}
        onPress={() => form.runAfterSaving(sharing.startSharing)}
        style={sharedStyles.grow}
      />
      {sharing.isAskingToUpdate && (
        <OutdatedStampsDialog
          photoCount={1}
          isBusy={sharing.isSharing}
          onUpdate={sharing.updateAndShare}
          onSendUnchanged={sharing.shareUnchanged}
          onClose={sharing.cancelSharing}
        />
      )}
    </View>
  );
}
