import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  StrokeJoin,
} from '@shopify/react-native-skia';

import { drawImageInRect, getImageSize } from '@/services/image/raster';
import { palette } from '@/theme/theme';
import type { Size } from '@/types/geometry.types';
import type { StampLine } from '@/types/stamp.types';
import type { StampStyle } from '@/types/template.types';

import type { StampFonts } from './stampFonts';
import { computeStampGeometry, type StampGeometry } from './stampGeometry';
import { drawTextBox } from './stampText';

/** Below this background opacity, in percent, the text is outlined. */
const OUTLINE_OPACITY_THRESHOLD = 60;
const OUTLINE_WIDTH_EM = 0.2;
const RULE_OPACITY = 0.4;

export interface Stamp {
  lines: StampLine[];
  style: StampStyle;
  fonts: StampFonts;
  logo: SkImage | null;
}

/** Navy, unless the text is too dark to be read on it. */
function getBackgroundColor(textColor: string): string {
  const [red = 0, green = 0, blue = 0] = Skia.Color(textColor);
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return luma < 0.45 ? palette.offWhite : palette.navy;
}

function createPaint(color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

function drawBackground(canvas: SkCanvas, geometry: StampGeometry, style: StampStyle) {
  const { background, cornerRadius, rules } = geometry;
  const backgroundPaint = createPaint(getBackgroundColor(style.textColor), style.bgOpacity / 100);
  const rulePaint = createPaint(style.textColor, RULE_OPACITY);
  if (background) {
    canvas.drawRRect(Skia.RRectXY(background, cornerRadius, cornerRadius), backgroundPaint);
  }
  rules.forEach((rule) => canvas.drawRect(rule, rulePaint));
  backgroundPaint.dispose();
  rulePaint.dispose();
}

function drawText(canvas: SkCanvas, { textBoxes }: StampGeometry, { style, fonts }: Stamp) {
  const fillPaint = createPaint(style.textColor);
  const transparentPaint = createPaint(style.textColor, 0);
  const outlinePaint = createPaint(getBackgroundColor(style.textColor));
  outlinePaint.setStyle(PaintStyle.Stroke);
  outlinePaint.setStrokeJoin(StrokeJoin.Round);

  if (style.bgOpacity < OUTLINE_OPACITY_THRESHOLD) {
    for (const box of textBoxes) {
      outlinePaint.setStrokeWidth(box.text.fontSize * OUTLINE_WIDTH_EM);
      drawTextBox(canvas, fonts, box, [outlinePaint, transparentPaint]);
    }
  }
  for (const box of textBoxes) {
    drawTextBox(canvas, fonts, box, [fillPaint, transparentPaint]);
  }
  [fillPaint, transparentPaint, outlinePaint].forEach((paint) => paint.dispose());
}

/** The one renderer of the viewfinder, the template preview and the saved photo. */
export function drawStamp(canvas: SkCanvas, pictureSize: Size, stamp: Stamp): void {
  const logoSize = stamp.logo && getImageSize(stamp.logo);
  const geometry = computeStampGeometry({ ...stamp, pictureSize, logoSize });
  const { bounds } = geometry;

  canvas.save();
  canvas.scale(pictureSize.width / bounds.width, pictureSize.height / bounds.height);
  drawBackground(canvas, geometry, stamp.style);
  drawText(canvas, geometry, stamp);
  if (stamp.logo && geometry.logo) {
    drawImageInRect(canvas, stamp.logo, geometry.logo);
  }
  canvas.restore();
}
