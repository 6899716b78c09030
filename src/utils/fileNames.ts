import type { CaptureTime } from '@/types/photo.types';

import { formatLocalTime } from './localTime';
import { truncateText } from './text';

/** At four bytes a character, this keeps a whole file name under the 255-byte limit. */
const MAX_STEM_LENGTH = 48;

/** Reduces text to letters, digits and hyphens, which every file system accepts. */
export function createFileStem(text: string): string {
  const hyphenatedText = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return truncateText(hyphenatedText, MAX_STEM_LENGTH).replace(/^-|-$/g, '') || 'Project';
}

export function formatFileTimestamp(time: CaptureTime): string {
  return formatLocalTime(time, 'yyyy-MM-dd_HHmmss');
}

type NumberedPhoto = CaptureTime & { photoNumber: number };

/** For example `0007_2027-01-07_143205.jpg`. */
export function createAsciiPhotoFileName(photo: NumberedPhoto): string {
  return `${String(photo.photoNumber).padStart(4, '0')}_${formatFileTimestamp(photo)}.jpg`;
}

/** For example `Bridge-12_0007_2027-01-07_143205.jpg`. */
export function createPhotoFileName(projectName: string, photo: NumberedPhoto): string {
  return `${createFileStem(projectName)}_${createAsciiPhotoFileName(photo)}`;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
