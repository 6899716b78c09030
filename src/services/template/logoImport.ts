import { ImageFormat } from '@shopify/react-native-skia';
import { imageDimensionsFromData } from 'image-dimensions';

import { MAX_LOGO_BYTE_COUNT, MAX_LOGO_PIXEL_COUNT } from '@/constants/limits';
import { hasJpegEndMarker } from '@/services/image/jpegSegments';
import { decodeImage, downscaleImage, encodeImage } from '@/services/image/raster';
import { scheduleDeletion } from '@/services/storage/deletionSchedule';
import { createLogoPath, createTemporaryPath } from '@/services/storage/paths';
import type { FileStorage, PickedFile, StoragePath } from '@/types/file.types';
import type { StorageServices } from '@/types/services.types';
import { hasAsciiAt } from '@/utils/bytes';
import { UserFacingError } from '@/utils/errors';
import { formatByteCount } from '@/utils/quantities';

/** Wider than the largest logo on a 24 MP photo, and cheap to decode for each photo. */
const MAX_STORED_LONG_SIDE = 1800;

function hasPngEndChunk(bytes: Uint8Array): boolean {
  let offset = bytes.length;
  while (offset > 0) {
    offset = bytes.lastIndexOf('I'.charCodeAt(0), offset - 1);
    if (offset >= 0 && hasAsciiAt(bytes, offset, 'IEND')) {
      return true;
    }
  }
  return false;
}

/** Returns the user-facing reason why `bytes` cannot be a logo, judged by content alone. */
function findContentProblem(bytes: Uint8Array): string | null {
  const header = imageDimensionsFromData(bytes);
  if (!header) {
    return hasAsciiAt(bytes, 0, '%PDF') ? 'is a PDF, not a picture' : 'is not a readable picture';
  }
  if (header.type !== 'png' && header.type !== 'jpeg') {
    return `is in ${header.type.toUpperCase()} format`;
  }
  if (header.width * header.height > MAX_LOGO_PIXEL_COUNT) {
    return `has more than ${MAX_LOGO_PIXEL_COUNT / 1e6} megapixels`;
  }
  const isComplete = header.type === 'png' ? hasPngEndChunk(bytes) : hasJpegEndMarker(bytes);
  return isComplete ? null : 'is cut off';
}

function createValidationError(pickedFile: PickedFile, problem: string): UserFacingError {
  const sizeLimit = formatByteCount(MAX_LOGO_BYTE_COUNT);
  return new UserFacingError(
    `“${pickedFile.name}” ${problem}. Choose a PNG or JPEG under ${sizeLimit}.`,
  );
}

async function readPickedFile(files: FileStorage, pickedFile: PickedFile): Promise<Uint8Array> {
  const temporaryPath = createTemporaryPath();
  await files.importFile(pickedFile.temporaryUri, temporaryPath);
  try {
    const byteCount = (await files.getByteCount(temporaryPath)) ?? 0;
    if (byteCount >= MAX_LOGO_BYTE_COUNT) {
      throw createValidationError(pickedFile, `is ${formatByteCount(byteCount)}`);
    }
    return await files.readBytes(temporaryPath);
  } finally {
    await files.deletePath(temporaryPath);
  }
}

/** Converts CMYK and 16-bit input to 8-bit sRGB, and drops metadata such as a GPS position. */
function convertToPng(bytes: Uint8Array): Uint8Array {
  const image = decodeImage(bytes);
  let convertedImage;
  try {
    convertedImage = downscaleImage(image, MAX_STORED_LONG_SIDE);
    return encodeImage(convertedImage, ImageFormat.PNG, 100);
  } finally {
    convertedImage?.dispose();
    image.dispose();
  }
}

/** Stores the picked file as a logo, which stays scheduled for deletion until a template saves it. */
export async function importLogo(
  { database, files }: StorageServices,
  pickedFile: PickedFile,
): Promise<StoragePath> {
  const bytes = await readPickedFile(files, pickedFile);
  const problem = findContentProblem(bytes);
  if (problem) {
    throw createValidationError(pickedFile, problem);
  }
  const pngBytes = convertToPng(bytes);
  const logoPath = createLogoPath();
  await scheduleDeletion(database, [logoPath]);
  await files.writeBytes(logoPath, pngBytes);
  return logoPath;
}
