import type { PhotoStatus, PhotoSummary } from '@/types/photo.types';
import { formatLocalTime } from '@/utils/localTime';

const STATUS_WORDS: Record<PhotoStatus, string> = {
  pending: 'saving',
  failed: 'failed',
  complete: '',
};

/** The accessible name of a photo in a list. */
export function getPhotoLabel(photo: PhotoSummary, details: string[] = []): string {
  const localTime = formatLocalTime(photo, 'd MMM yyyy HH:mm');
  return [`Photo ${photo.photoNumber}`, localTime, ...details, STATUS_WORDS[photo.status]]
    .filter(Boolean)
    .join(', ');
}
