import { useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/shared/IconButton';
import { TemplatePreview } from '@/components/template/TemplatePreview';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, sizes, spacing } from '@/theme/theme';
import type { StampStyle } from '@/types/template.types';
import { fitSize, PORTRAIT_PHOTO_SIZE, swapDimensions } from '@/utils/geometry';

const HEIGHT_FRACTION = 0.36;

/** On a small phone the full preview and the keyboard would leave no room for the input. */
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.15;

export function PinnedPreview({ stampStyle }: { stampStyle: StampStyle }) {
  const [isLandscape, setIsLandscape] = useState(false);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { size: regionSize, handleLayout } = useMeasuredSize();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const heightFraction = isKeyboardVisible ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION;
  const height = Math.round(useWindowDimensions().height * heightFraction);
  // A slider stays responsive when the preview cannot keep up with every step.
  const deferredStyle = useDeferredValue(stampStyle);

  const previewSize =
    regionSize &&
    fitSize(isLandscape ? swapDimensions(PORTRAIT_PHOTO_SIZE) : PORTRAIT_PHOTO_SIZE, {
      width: regionSize.width - 2 * sizes.touchTarget,
      height: isEnlarged ? Infinity : regionSize.height - 2 * spacing.sm,
    });
  // An enlarged preview is cropped to the edge that has the stamp.
  const stampEdge = stampStyle.layout === 'top-left-block' ? 'flex-start' : 'flex-end';

  return (
    <View
      onLayout={handleLayout}
      style={[
        sharedStyles.center,
        styles.region,
        { height, justifyContent: isEnlarged ? stampEdge : 'center' },
      ]}
    >
      {previewSize && <TemplatePreview stampStyle={deferredStyle} size={previewSize} />}
      <IconButton
        label={isEnlarged ? 'Show the whole preview' : 'Enlarge the preview'}
        icon={isEnlarged ? 'zoom-out' : 'zoom-in'}
        onPress={() => setIsEnlarged(!isEnlarged)}
        style={styles.zoomButton}
      />
      <IconButton
        label={isLandscape ? 'Preview in portrait' : 'Preview in landscape'}
        icon="screen-rotation"
        onPress={() => setIsLandscape(!isLandscape)}
        style={styles.flipButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  region: { overflow: 'hidden', backgroundColor: palette.deepNavy },
  zoomButton: { position: 'absolute', left: 0, bottom: 0 },
  flipButton: { position: 'absolute', right: 0, bottom: 0 },
});
