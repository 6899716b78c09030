import { ImageFormat, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import { imageDimensionsFromData } from 'image-dimensions';

import { MAX_PHOTO_PIXEL_COUNT } from '@/constants/limits';
import { createExifSegment } from '@/services/image/exif';
import { replaceMetadata, separateColorProfile } from '@/services/image/jpegSegments';
import {
  createSurface,
  decodeImage,
  downscaleImage,
  encodeImage,
  getImageSize,
} from '@/services/image/raster';
import type { Readings } from '@/types/photo.types';
import type { RenderedPhoto } from '@/types/stamp.types';
import { UserFacingError } from '@/utils/errors';

import { drawStamp, type Stamp } from './stampDrawing';
import { isFieldVisible } from './stampLines';

const PREVIEW_LONG_SIDE = 1600;
const THUMBNAIL_LONG_SIDE = 400;
const DOWNSCALED_JPEG_QUALITY = 75;

interface RenderRequest extends Omit<Stamp, 'logo'> {
  originalBytes: Uint8Array;
  logoBytes: Uint8Array | null;
  photoId: string;
  readings: Readings;
  jpegQuality: number;
  /** Awaited between stages, each of which blocks the JavaScript thread. */
  yieldToUi: () => Promise<void>;
}

function assertSupportedOriginal(originalBytes: Uint8Array): void {
  const header = imageDimensionsFromData(originalBytes);
  if (header?.type !== 'jpeg') {
    throw new UserFacingError('The camera’s file is damaged or is not a JPEG picture.');
  }
  if (header.width * header.height > MAX_PHOTO_PIXEL_COUNT) {
    throw new UserFacingError(
      `It has more than ${MAX_PHOTO_PIXEL_COUNT / 1e6} megapixels. The original is kept.`,
    );
  }
}

/** Disposes the original before the snapshot, so that at most two full-size bitmaps exist. */
async function drawStampedImage(jpegBytes: Uint8Array, request: RenderRequest): Promise<SkImage> {
  const original = decodeImage(jpegBytes);
  let surface: SkSurface | undefined;
  let logo: SkImage | null = null;
  try {
    try {
      const size = getImageSize(original);
      surface = createSurface(size);
      surface.getCanvas().drawImage(original, 0, 0);
      await request.yieldToUi();
      logo = request.logoBytes && decodeImage(request.logoBytes);
      drawStamp(surface.getCanvas(), size, { ...request, logo });
    } finally {
      logo?.dispose();
      original.dispose();
    }
    return surface.makeImageSnapshot();
  } finally {
    surface?.dispose();
  }
}

/** Decodes the original once and returns the stamped picture in three sizes, each with EXIF. */
export async function renderStampedPhoto(request: RenderRequest): Promise<RenderedPhoto> {
  const { originalBytes, photoId, readings, style, jpegQuality, yieldToUi } = request;
  assertSupportedOriginal(originalBytes);
  // Without its profile no Skia build converts the pixels, so the profile also fits the output.
  const { untaggedBytes, profileSegments } = separateColorProfile(originalBytes);
  const exifContent = {
    photoId,
    readings,
    includesPosition: isFieldVisible(style, 'coords'),
    hasColorProfile: profileSegments.length > 0,
  };

  function encodeWithMetadata(image: SkImage, quality: number) {
    const exifSegment = createExifSegment({ ...exifContent, size: getImageSize(image) });
    const jpegBytes = encodeImage(image, ImageFormat.JPEG, quality);
    return replaceMetadata(jpegBytes, [exifSegment, ...profileSegments]);
  }

  function encodeDownscaled(image: SkImage, longSide: number) {
    const downscaledImage = downscaleImage(image, longSide);
    try {
      return encodeWithMetadata(downscaledImage, DOWNSCALED_JPEG_QUALITY);
    } finally {
      downscaledImage.dispose();
    }
  }

  const stampedImage = await drawStampedImage(untaggedBytes, request);
  try {
    await yieldToUi();
    const stampedBytes = encodeWithMetadata(stampedImage, jpegQuality);
    await yieldToUi();
    const previewBytes = encodeDownscaled(stampedImage, PREVIEW_LONG_SIDE);
    const thumbnailBytes = encodeDownscaled(stampedImage, THUMBNAIL_LONG_SIDE);
    return { stampedBytes, previewBytes, thumbnailBytes, ...getImageSize(stampedImage) };
  } finally {
    stampedImage.dispose();
  }
}
