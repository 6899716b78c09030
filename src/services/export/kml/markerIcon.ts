import { ImageFormat, PaintStyle, Skia, StrokeJoin } from '@shopify/react-native-skia';

import { createSurface, encodeImage } from '@/services/image/raster';
import { palette } from '@/theme/theme';

const ICON_SIZE = { width: 64, height: 64 };

const MARKER_SVG_PATHS = {
  /** Points north; the placemark's style rotates it. */
  arrow: 'M32 5 L52 57 L32 45 L12 57 Z',
  dot: 'M16 32 A16 16 0 1 0 48 32 A16 16 0 1 0 16 32 Z',
};

export type MarkerShape = keyof typeof MARKER_SVG_PATHS;

/** Returns a PNG. A KMZ carries its own markers, so that opening it requests no remote icon. */
export function renderMarkerIcon(shape: MarkerShape): Uint8Array {
  const path = Skia.Path.MakeFromSVGString(MARKER_SVG_PATHS[shape]);
  if (!path) {
    throw new Error(`Skia could not parse the SVG path of marker shape "${shape}"`);
  }
  const surface = createSurface(ICON_SIZE);
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(palette.orange));
  surface.getCanvas().drawPath(path, paint);

  paint.setColor(Skia.Color(palette.navy));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(4);
  paint.setStrokeJoin(StrokeJoin.Round);
  surface.getCanvas().drawPath(path, paint);

  const image = surface.makeImageSnapshot();
  const pngBytes = encodeImage(image, ImageFormat.PNG, 100);
  [image, paint, surface, path].forEach((resource) => resource.dispose());
  return pngBytes;
}
