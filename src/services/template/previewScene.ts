import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { sceneColors } from '@/theme/theme';
import type { Size } from '@/types/geometry.types';

/** Fractions of the picture's width and height. */
type RelativeRect = [x: number, y: number, width: number, height: number];

/** A road bridge over a river, back to front, with both light and dark areas for the stamp. */
const SHAPES: [shape: 'rect' | 'oval', color: string, bounds: RelativeRect][] = [
  ['rect', sceneColors.sky, [0, 0, 1, 1]],
  ['oval', sceneColors.cloud, [0.08, 0.12, 0.3, 0.06]],
  ['oval', sceneColors.cloud, [0.18, 0.09, 0.16, 0.07]],
  ['oval', sceneColors.cloud, [0.6, 0.2, 0.28, 0.05]],
  ['oval', sceneColors.farHill, [0.3, 0.36, 1.1, 0.7]],
  ['oval', sceneColors.nearHill, [-0.45, 0.42, 1.1, 0.7]],
  ['rect', sceneColors.water, [0, 0.72, 1, 0.28]],
  ['rect', sceneColors.concreteShade, [0.16, 0.53, 0.06, 0.26]],
  ['rect', sceneColors.concreteShade, [0.47, 0.53, 0.06, 0.26]],
  ['rect', sceneColors.concreteShade, [0.78, 0.53, 0.06, 0.26]],
  ['rect', sceneColors.concrete, [0, 0.5, 1, 0.045]],
  ['rect', sceneColors.steel, [0, 0.488, 1, 0.012]],
];

export function drawPreviewScene(canvas: SkCanvas, size: Size): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  canvas.save();
  canvas.scale(size.width, size.height);
  for (const [shape, color, bounds] of SHAPES) {
    paint.setColor(Skia.Color(color));
    if (shape === 'oval') {
      canvas.drawOval(Skia.XYWHRect(...bounds), paint);
    } else {
      canvas.drawRect(Skia.XYWHRect(...bounds), paint);
    }
  }
  canvas.restore();
  paint.dispose();
}
