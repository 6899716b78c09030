import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/shared/StatusChip';
import { StoredImage } from '@/components/shared/StoredImage';
import { StampCanvas } from '@/components/stamp/StampCanvas';
import { useCameraWarnings } from '@/hooks/camera/useCameraWarnings';
import type { CaptureSetup } from '@/hooks/camera/useCaptureSetup';
import { useLiveStampLines } from '@/hooks/camera/useLiveStampLines';
import { useCameraStore } from '@/stores/cameraStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, spacing } from '@/theme/theme';
import type { Size } from '@/types/geometry.types';
import { swapDimensions } from '@/utils/geometry';

import { RetakeGuide } from './RetakeGuide';

/** The layers that turn with the phone, since the screen itself is locked to portrait. */
export function UprightOverlay({ setup, frameSize }: { setup: CaptureSetup; frameSize: Size }) {
  const { project, template, retakeOfPhoto } = setup;
  const rotation = useCameraStore(({ sensors }) => sensors?.rotation ?? 0);
  const lines = useLiveStampLines(project, template.style);
  const warnings = useCameraWarnings();
  const pictureSize = rotation % 180 === 0 ? frameSize : swapDimensions(frameSize);

  return (
    <View style={[sharedStyles.overlay, sharedStyles.center]}>
      <View style={[pictureSize, { transform: [{ rotate: `${rotation}deg` }] }]}>
        {retakeOfPhoto && (
          <View style={[sharedStyles.overlay, styles.earlierPhoto]}>
            <StoredImage
              accessibilityLabel="Earlier photo"
              path={retakeOfPhoto.originalUri}
              contentFit="contain"
              style={sharedStyles.fill}
            />
          </View>
        )}
        <StampCanvas
          label="Live stamp"
          lines={lines}
          stampStyle={template.style}
          {...pictureSize}
        />
        <View
          style={[
            sharedStyles.overlay,
            styles.chips,
            template.style.layout === 'top-left-block' && styles.chipsAtBottom,
          ]}
        >
          {retakeOfPhoto && <RetakeGuide target={retakeOfPhoto} units={template.style.units} />}
          {warnings.map((warning) => (
            <StatusChip key={warning} text={warning} icon="warning-amber" color={palette.amber} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  earlierPhoto: { opacity: 0.4 },
  chips: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  chipsAtBottom: { justifyContent: 'flex-end' },
});
