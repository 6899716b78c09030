import { MAX_PHOTO_PIXEL_COUNT } from '@/constants/limits';

/**
 * Returns the largest 4:3 size within the pixel limit, from sizes such as `4032x3024`. Returns
 * undefined, which selects the camera's largest size, when none exceeds the limit.
 */
export function chooseLimitedPictureSize(sizeNames: string[]): string | undefined {
  const sizes = sizeNames.map((name) => {
    const [width = 0, height = 0] = name.split('x').map(Number);
    return {
      name,
      pixelCount: width * height,
      isFourByThree: Math.abs(width / height - 4 / 3) < 0.02,
    };
  });
  if (sizes.every(({ pixelCount }) => pixelCount <= MAX_PHOTO_PIXEL_COUNT)) {
    return undefined;
  }
  const allowedSizes = sizes.filter(
    (size) => size.isFourByThree && size.pixelCount <= MAX_PHOTO_PIXEL_COUNT,
  );
  return allowedSizes.sort((a, b) => b.pixelCount - a.pixelCount)[0]?.name;
}
