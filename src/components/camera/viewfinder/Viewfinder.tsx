import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { CaptureSetup } from '@/hooks/camera/useCaptureSetup';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { changeZoom, useIsExposing } from '@/stores/cameraStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { CameraHandle } from '@/types/camera.types';
import type { Level } from '@/types/sensor.types';
import { fitSize, PORTRAIT_PHOTO_SIZE } from '@/utils/geometry';

import { CameraFeed } from './CameraFeed';
import { GridOverlay } from './GridOverlay';
import { LevelBubble } from './LevelBubble';
import { UprightOverlay } from './UprightOverlay';
import { ZoomButtons } from './ZoomButtons';

/** Spreading the fingers to twice their distance covers this much of the zoom range. */
const ZOOM_PER_DOUBLING = 0.2;

interface ViewfinderProps {
  setup: CaptureSetup;
  isActive: boolean;
  cameraRef: Ref<CameraHandle>;
  level: SharedValue<Level | null>;
}

export function Viewfinder({ setup, isActive, cameraRef, level }: ViewfinderProps) {
  const { size: regionSize, handleLayout } = useMeasuredSize();
  // Unmounting cancels a picture that is still being written, such as when the phone is locked.
  const isExposing = useIsExposing();
  // iOS crops the photo to the preview's shape, so the frame is exactly 3:4 on any screen.
  const frameSize = regionSize && fitSize(PORTRAIT_PHOTO_SIZE, regionSize);
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange) * ZOOM_PER_DOUBLING));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        collapsable={false}
        onLayout={handleLayout}
        style={[sharedStyles.center, styles.region]}
      >
        {frameSize && (isActive || isExposing) && (
          <View style={[styles.frame, frameSize]}>
            <CameraFeed cameraRef={cameraRef} />
            <UprightOverlay setup={setup} frameSize={frameSize} />
            <GridOverlay />
            <LevelBubble level={level} />
            <ZoomButtons />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  region: { flexGrow: 12, backgroundColor: palette.deepNavy },
  frame: { position: 'absolute', overflow: 'hidden', backgroundColor: palette.black },
});
