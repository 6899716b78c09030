import {
  BlendMode,
  FilterMode,
  type ImageFormat,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Rect, Size } from '@/types/geometry.types';
import { UserFacingError } from '@/utils/errors';

const OUT_OF_MEMORY_MESSAGE = 'The phone ran out of memory. Close other apps and try again.';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Skia applies the EXIF orientation, so the image is upright. The caller disposes it. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new UserFacingError('The picture is damaged and cannot be read.');
  }
  return image;
}

export function encodeImage(image: SkImage, format: ImageFormat, quality: number): Uint8Array {
  // The native method returns null on failure, although its type does not say so.
  const bytes = image.encodeToBytes(format, quality) as Uint8Array | null;
  if (!bytes) {
    throw new UserFacingError(OUT_OF_MEMORY_MESSAGE);
  }
  return bytes;
}

/** A CPU surface: a GPU texture may be limited to 4096 px. The caller disposes it. */
export function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new UserFacingError(OUT_OF_MEMORY_MESSAGE);
  }
  return surface;
}

/**
 * Mipmaps halve the image before it is sampled, which prevents aliasing. `drawImageRectOptions`
 * is unsuitable, because its strict source constraint disables them.
 */
export function drawImageInRect(
  canvas: SkCanvas,
  image: SkImage,
  rect: Rect,
  paint: SkPaint | null = null,
): void {
  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.width / image.width(), rect.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
  canvas.restore();
}

/** Returns a copy whose long side is at most `maxLongSide`. The caller disposes it. */
export function downscaleImage(image: SkImage, maxLongSide: number): SkImage {
  const scale = Math.min(1, maxLongSide / Math.max(image.width(), image.height()));
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));

  const surface = createSurface({ width, height });
  const paint = Skia.Paint();
  // The surface is empty, so blending with it would only cost time.
  paint.setBlendMode(BlendMode.Src);
  try {
    drawImageInRect(surface.getCanvas(), image, { x: 0, y: 0, width, height }, paint);
    return surface.makeImageSnapshot();
  } finally {
    paint.dispose();
    surface.dispose();
  }
}
