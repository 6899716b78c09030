import { Thumbnail } from '@/components/shared/Thumbnail';
import { Touchable } from '@/components/shared/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import type { CaptureSetup } from '@/hooks/camera/useCaptureSetup';
import { useAction } from '@/hooks/shared/useAction';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { findNewestPhoto } from '@/services/storage/photoQueries';
import { useIsExposing } from '@/stores/cameraStore';
import { sizes } from '@/theme/theme';

const STATUS_ICONS = {
  pending: 'hourglass-top',
  failed: 'error-outline',
  complete: 'image',
} as const;

export function LastPhotoButton({ setup: { project, lastPhoto } }: { setup: CaptureSetup }) {
  const { database } = useServices();
  const navigation = useStackNavigation();
  const { runAction } = useAction();
  // Leaving the screen unmounts the camera, which would lose the picture being taken.
  const isExposing = useIsExposing();

  async function openNewestPhoto() {
    // Just after a shot, `lastPhoto` is still the previous photo.
    const photo = await findNewestPhoto(database, project.id);
    if (photo) {
      navigation.navigate('PhotoDetail', { photoId: photo.id });
    }
  }

  return (
    <Touchable
      aria-label="Last photo"
      disabled={!lastPhoto || isExposing}
      onPress={() => runAction(openNewestPhoto)}
    >
      <Thumbnail
        path={lastPhoto?.thumbnailUri ?? null}
        size={sizes.touchTarget}
        fallbackIcon={lastPhoto && STATUS_ICONS[lastPhoto.status]}
      />
    </Touchable>
  );
}
