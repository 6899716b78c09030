import { StyleSheet } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useCameraStore } from '@/stores/cameraStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';

const DIAMETER = 76;

export function ShutterButton({ onPress }: { onPress: () => void }) {
  // On Android a capture that starts before the camera is ready never settles.
  const isCameraReady = useCameraStore((state) => state.isCameraReady);
  return (
    <Touchable
      aria-label="Take photo"
      disabled={!isCameraReady}
      onPress={onPress}
      style={[sharedStyles.center, styles.shutter]}
    >
      <Icon name="camera" color={palette.navy} size={40} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: DIAMETER,
    height: DIAMETER,
    borderWidth: 3,
    borderColor: palette.navy,
    borderRadius: DIAMETER / 2,
    backgroundColor: palette.orange,
  },
});
