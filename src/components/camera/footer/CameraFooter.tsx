import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { CaptureSetup } from '@/hooks/camera/useCaptureSetup';
import { palette, spacing } from '@/theme/theme';

import { GpsChip } from './GpsChip';
import { LastPhotoButton } from './LastPhotoButton';
import { ShutterButton } from './ShutterButton';
import { TemplateSwitch } from './TemplateSwitch';

export function CameraFooter({
  setup,
  onShutterPress,
}: {
  setup: CaptureSetup;
  onShutterPress: () => void;
}) {
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.footer}>
      <View style={styles.side}>
        <LastPhotoButton setup={setup} />
        <TemplateSwitch template={setup.template} />
      </View>
      <ShutterButton onPress={onShutterPress} />
      <View style={[styles.side, styles.rightSide]}>
        <GpsChip units={setup.template.style.units} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderTopWidth: 2,
    borderTopColor: palette.navy,
    backgroundColor: palette.offWhite,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rightSide: { justifyContent: 'center' },
});
