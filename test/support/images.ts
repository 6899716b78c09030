import exifr from 'exifr';
import sharp from 'sharp';

export function createSolidImage(width, height, background = '#808080') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createJpeg(width = 64, height = 48, background = '#808080') {
  return new Uint8Array(await createSolidImage(width, height, background).jpeg().toBuffer());
}

/** Returns the stored RGBA values at a position given as fractions of the width and height. */
export async function readPixel(imageBytes, xFraction, yFraction) {
  const { data, info } = await sharp(imageBytes, { ignoreIcc: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset =
    4 * (Math.floor(yFraction * info.height) * info.width + Math.floor(xFraction * info.width));
  return [...data.subarray(offset, offset + 4)];
}

export function getMaxDifference(actualValues, expectedValues) {
  return Math.max(
    ...expectedValues.map((expected, index) => Math.abs(actualValues[index] - expected)),
  );
}

export function readExif(jpegBytes) {
  return exifr.parse(Buffer.from(jpegBytes), { reviveValues: false, translateValues: false });
}

/** The mean gray-level difference, 0 to 255, over the bottom 8% of two portrait 3:4 images. */
export async function measureStampDifference(firstImage, secondImage) {
  const readStampArea = (image) =>
    sharp(image)
      .resize(390, 520)
      .extract({ left: 0, top: 478, width: 390, height: 42 })
      .removeAlpha()
      .greyscale()
      .blur(1)
      .raw()
      .toBuffer();
  const [first, second] = await Promise.all([
    readStampArea(firstImage),
    readStampArea(secondImage),
  ]);
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}
