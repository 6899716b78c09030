import type { Size } from '@/types/geometry.types';

/** Returns the largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export const PORTRAIT_PHOTO_SIZE: Size = { width: 3024, height: 4032 };

/** A photo's size is unknown until it is stamped; a typical one stands in until then. */
export function getDisplaySize(photo: Size): Size {
  return photo.width > 0 ? photo : PORTRAIT_PHOTO_SIZE;
}

export function swapDimensions({ width, height }: Size): Size {
  return { width: height, height: width };
}
