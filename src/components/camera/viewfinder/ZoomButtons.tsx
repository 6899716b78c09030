import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { changeZoom, useCameraStore } from '@/stores/cameraStore';
import { palette, radii, spacing } from '@/theme/theme';

const ZOOM_STEP = 0.1;

export function ZoomButtons() {
  const canZoomIn = useCameraStore(({ zoom }) => zoom < 1);
  const canZoomOut = useCameraStore(({ zoom }) => zoom > 0);
  // In this grip the screen's right edge is the bottom of the picture, where the stamp is.
  const isStampOnRight = useCameraStore(({ sensors }) => sensors?.rotation === 270);
  return (
    <View style={[styles.column, isStampOnRight ? styles.left : styles.right]}>
      <IconButton
        label="Zoom in"
        icon="add"
        color={palette.navy}
        disabled={!canZoomIn}
        onPress={() => changeZoom(ZOOM_STEP)}
        style={styles.button}
      />
      <IconButton
        label="Zoom out"
        icon="remove"
        color={palette.navy}
        disabled={!canZoomOut}
        onPress={() => changeZoom(-ZOOM_STEP)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: '36%', gap: spacing.sm },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
  button: {
    borderRadius: radii.control,
    backgroundColor: palette.offWhite,
    boxShadow: `0 1px 4px ${palette.scrim}`,
  },
});
