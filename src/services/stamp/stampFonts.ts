import { Skia, type SkParagraphBuilder } from '@shopify/react-native-skia';

import { STAMP_FONT_FAMILIES } from '@/constants/template';
import type { AssetReader, FontAssetName } from '@/types/system.types';
import { memoizeLoader } from '@/utils/memoization';

const MAX_TRUNCATED_LINE_COUNT = 3;

/** The builders are reused, because a native `ParagraphBuilder` cannot be disposed. */
export interface StampFonts {
  wrappingBuilder: SkParagraphBuilder;
  truncatingBuilder: SkParagraphBuilder;
}

export const loadStampFonts = memoizeLoader(async (assets: AssetReader): Promise<StampFonts> => {
  const provider = Skia.TypefaceFontProvider.Make();
  const fontNames = STAMP_FONT_FAMILIES.flatMap((family): FontAssetName[] => [
    `${family} Regular`,
    `${family} Bold`,
  ]);

  await Promise.all(
    fontNames.map(async (fontName) => {
      const fontData = Skia.Data.fromBytes(await assets.readAsset(fontName));
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(fontData);
      if (!typeface) {
        throw new Error(`Skia could not parse the font asset "${fontName}"`);
      }
      provider.registerFont(typeface, fontName);
    }),
  );

  return {
    wrappingBuilder: Skia.ParagraphBuilder.Make({ disableHinting: true }, provider),
    truncatingBuilder: Skia.ParagraphBuilder.Make(
      { disableHinting: true, maxLines: MAX_TRUNCATED_LINE_COUNT, ellipsis: '…' },
      provider,
    ),
  };
});
