import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoStatusChip } from '@/components/photo/PhotoStatusChip';
import { StatusChip } from '@/components/shared/StatusChip';
import { StoredImage } from '@/components/shared/StoredImage';
import { Touchable } from '@/components/shared/Touchable';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, radii } from '@/theme/theme';
import type { Photo } from '@/types/photo.types';
import { getDisplaySize } from '@/utils/geometry';

/** Leaves the actions below the picture in view. */
const MAX_HEIGHT_FRACTION = 0.57;

export function PhotoPreview({ photo }: { photo: Photo }) {
  const navigation = useStackNavigation();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { width, height } = getDisplaySize(photo);
  const size = { aspectRatio: width / height, maxHeight, maxWidth: (maxHeight * width) / height };

  return (
    <Touchable
      aria-label="View full size"
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
      style={[styles.frame, size]}
    >
      <StoredImage
        accessibilityLabel={photo.previewUri ? 'Stamped picture' : 'Original picture'}
        path={photo.previewUri ?? photo.originalUri}
        contentFit="contain"
        style={sharedStyles.fill}
      />
      <View style={[sharedStyles.overlay, sharedStyles.center]}>
        <PhotoStatusChip status={photo.status} />
        {photo.status === 'complete' && photo.isRestampQueued && (
          <StatusChip text="Updating the stamp" icon="hourglass-top" color={palette.sky} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: palette.deepNavy,
  },
});
