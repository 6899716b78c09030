import { type SkCanvas, Skia, SkiaPictureView } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { useDisposeOnReplace } from '@/hooks/stamp/useDisposeOnReplace';
import { useStampResources } from '@/hooks/stamp/useStampResources';
import { drawStamp } from '@/services/stamp/stampDrawing';
import type { Size } from '@/types/geometry.types';
import type { StampLine } from '@/types/stamp.types';
import type { StampStyle } from '@/types/template.types';

interface StampCanvasProps extends Size {
  label: string;
  lines: StampLine[];
  stampStyle: StampStyle;
  drawBackdrop?: (canvas: SkCanvas, size: Size) => void;
}

/** Lays out the text again only when a prop changes, so `lines` must keep its identity. */
export const StampCanvas = memo(function StampCanvas({
  label,
  lines,
  stampStyle,
  width,
  height,
  drawBackdrop,
}: StampCanvasProps) {
  const { fonts, logo } = useStampResources(stampStyle.logoUri);

  const picture = useMemo(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, width, height));
    drawBackdrop?.(canvas, { width, height });
    if (fonts) {
      drawStamp(canvas, { width, height }, { lines, style: stampStyle, fonts, logo });
    }
    const recordedPicture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recordedPicture;
  }, [drawBackdrop, fonts, height, lines, logo, stampStyle, width]);

  useDisposeOnReplace(picture);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${lines.map(({ text }) => text).join('; ')}`}
    >
      <SkiaPictureView key={`${width}x${height}`} picture={picture} style={{ width, height }} />
    </View>
  );
});
