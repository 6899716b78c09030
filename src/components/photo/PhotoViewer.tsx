import { useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { OptionTiles, type TileOption } from '@/components/shared/OptionTiles';
import { StoredImage } from '@/components/shared/StoredImage';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { Photo } from '@/types/photo.types';
import { fitSize, getDisplaySize } from '@/utils/geometry';

type Version = 'stamped' | 'original';

const VERSION_OPTIONS: TileOption<Version>[] = [
  { value: 'stamped', label: 'Stamped' },
  { value: 'original', label: 'Original' },
];

/** At the maximum zoom one picture pixel covers this many screen pixels. */
const MAX_PIXEL_MAGNIFICATION = 2;

/**
 * On Android, `fill` decodes at full size up to the largest bitmap that the system can draw.
 * `allowDownscaling={false}` would skip that limit and crash above about 26 MP.
 */
const FULL_RESOLUTION_PROPS = {
  contentFit: 'fill',
  allowDownscaling: Platform.OS === 'android',
} as const;

export function PhotoViewer({ photo }: { photo: Photo }) {
  const [version, setVersion] = useState<Version>('stamped');
  const { size: viewportSize, handleLayout } = useMeasuredSize();
  const stampedPath = version === 'stamped' ? photo.stampedUri : null;
  const imageSize = viewportSize && fitSize(getDisplaySize(photo), viewportSize);
  const fullResolutionScale = imageSize
    ? getDisplaySize(photo).width / (imageSize.width * PixelRatio.get())
    : 1;

  return (
    <>
      <View onLayout={handleLayout} style={styles.viewport}>
        {imageSize && (
          <ResumableZoom
            extendGestures
            maxScale={Math.max(1, fullResolutionScale) * MAX_PIXEL_MAGNIFICATION}
          >
            <StoredImage
              accessibilityLabel={stampedPath ? 'Stamped picture' : 'Original picture'}
              path={stampedPath ?? photo.originalUri}
              cachePolicy="none"
              {...(photo.width > 0 ? FULL_RESOLUTION_PROPS : { contentFit: 'contain' })}
              style={imageSize}
            />
          </ResumableZoom>
        )}
      </View>
      {photo.stampedUri !== null && (
        <View style={sharedStyles.bottomBar}>
          <OptionTiles
            isLabelHidden
            label="Version"
            options={VERSION_OPTIONS}
            selectedValue={version}
            onSelect={setVersion}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: palette.black },
});
