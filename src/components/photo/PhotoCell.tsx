import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Thumbnail } from '@/components/shared/Thumbnail';
import { Touchable } from '@/components/shared/Touchable';
import { sharedStyles } from '@/theme/sharedStyles';
import { COMPACT_FONT_SCALE, palette, radii, spacing } from '@/theme/theme';
import type { PhotoSummary } from '@/types/photo.types';

import { getPhotoLabel } from './photoLabel';
import { PhotoStatusChip } from './PhotoStatusChip';

/** The photo's fields are separate props, so that a reloaded but unchanged row skips rendering. */
interface PhotoCellProps extends PhotoSummary {
  size: number;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (photoId: string) => void;
  onToggle: (photoId: string) => void;
}

export const PhotoCell = memo(function PhotoCell({
  size,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
  ...photo
}: PhotoCellProps) {
  return (
    <Touchable
      aria-label={getPhotoLabel(photo, isSelected ? ['selected'] : [])}
      onPress={() => (isSelecting ? onToggle(photo.id) : onOpen(photo.id))}
      onLongPress={() => onToggle(photo.id)}
    >
      <Thumbnail path={photo.thumbnailUri} size={size} />
      <View style={[sharedStyles.overlay, sharedStyles.center, isSelected && styles.selectedFrame]}>
        <PhotoStatusChip status={photo.status} />
      </View>
      <AppText variant="chip" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.number}>
        {photo.photoNumber}
      </AppText>
      {isSelecting && (
        <View style={styles.checkMark}>
          <Icon name={isSelected ? 'check-circle' : 'radio-button-unchecked'} color={palette.sky} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  selectedFrame: { borderWidth: 3, borderColor: palette.sky, borderRadius: radii.chip },
  number: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: radii.chip,
    backgroundColor: palette.navy,
  },
  checkMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: 12,
    backgroundColor: palette.navy,
  },
});
