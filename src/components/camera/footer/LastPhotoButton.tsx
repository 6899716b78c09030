import { Thumbnail } from '@/components/shared/Thumbnail';
import { Touchable } from '@/components/shared/Touchable';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { useIsExposing } from '@/stores/cameraStore';
import { sizes } from '@/theme/theme';
import type { PhotoSummary } from '@/types/photo.types';

const STATUS_ICONS = {
  pending: 'hourglass-top',
  failed: 'error-outline',
  complete: 'image',
} as const;

export function LastPhotoButton({ photo }: { photo: PhotoSummary | undefined }) {
  const navigation = useStackNavigation();
  // Leaving the screen unmounts the camera, which would lose the picture being taken.
  const isExposing = useIsExposing();
  return (
    <Touchable
      aria-label="Last photo"
      disabled={!photo || isExposing}
      onPress={() => photo && navigation.navigate('PhotoDetail', { photoId: photo.id })}
    >
      <Thumbnail
        path={photo?.thumbnailUri ?? null}
        size={sizes.touchTarget}
        fallbackIcon={photo && STATUS_ICONS[photo.status]}
      />
    </Touchable>
  );
}
