import type { SkCanvas, SkPaint, SkParagraph } from '@shopify/react-native-skia';

import type { Size } from '@/types/geometry.types';
import type { StampText, TextBox } from '@/types/stamp.types';

import type { StampFonts } from './stampFonts';

/** The foreground and the background paint of the glyphs. */
type TextPaints = [SkPaint, SkPaint];

function createParagraph(fonts: StampFonts, text: StampText, paints?: TextPaints): SkParagraph {
  const builder = text.isTruncated ? fonts.truncatingBuilder : fonts.wrappingBuilder;
  const textStyle = {
    // On a phone, Skia falls back to the system fonts after these.
    fontFamilies: [`${text.fontFamily} ${text.fontWeight}`, `Noto Sans ${text.fontWeight}`],
    fontSize: text.fontSize,
    heightMultiplier: text.lineHeight / text.fontSize,
    halfLeading: true,
  };
  builder.reset();
  builder.pushStyle(textStyle, ...(paints ?? []));
  builder.addText(text.content);

  const paragraph = builder.build();
  paragraph.layout(text.maxWidth);
  return paragraph;
}

export function measureText(fonts: StampFonts, text: StampText): Size {
  const paragraph = createParagraph(fonts, text);
  const size = { width: paragraph.getLongestLine(), height: paragraph.getHeight() };
  paragraph.dispose();
  return size;
}

export function drawTextBox(canvas: SkCanvas, fonts: StampFonts, box: TextBox, paints: TextPaints) {
  const paragraph = createParagraph(fonts, box.text, paints);
  paragraph.paint(canvas, box.x, box.y);
  paragraph.dispose();
}
