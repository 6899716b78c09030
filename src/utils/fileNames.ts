import type { CaptureTime } from '@/types/photo.types';

import { formatLocalTime } from './localTime';

/** At four bytes a character, this keeps a whole file name under the 255-byte limit. */
const MAX_STEM_LENGTH = 48;

/** Reduces text to letters, digits and hyphens, which every file system accepts. */
export function createFileStem(text: string): string {
  const hyphenatedText = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  const truncatedText = Array.from(hyphenatedText).slice(0, MAX_STEM_LENGTH).join('');
  return truncatedText.replace(/^-|-$/g, '') || 'Project';
}

/** For example `Bridge-12_0007_2027-01-07_143205.jpg`. */
export function createPhotoFileName(
  projectName: string,
  photo: CaptureTime & { photoNumber: number },
): string {
  const paddedNumber = String(photo.photoNumber).padStart(4, '0');
  const localTime = formatLocalTime(photo, 'yyyy-MM-dd_HHmmss');
  return `${createFileStem(projectName)}_${paddedNumber}_${localTime}.jpg`;
}
