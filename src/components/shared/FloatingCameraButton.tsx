import { StyleSheet } from 'react-native';

import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, spacing } from '@/theme/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 64;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + 2 * spacing.lg;

export function FloatingCameraButton({ projectId }: { projectId?: string }) {
  const navigation = useStackNavigation();
  return (
    <Touchable
      aria-label="Open camera"
      onPress={() => navigation.navigate('Camera', { projectId })}
      style={[sharedStyles.center, styles.button]}
    >
      <Icon name="photo-camera" color={palette.navy} size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    backgroundColor: palette.orange,
    boxShadow: `0 2px 8px ${palette.scrim}`,
  },
});
