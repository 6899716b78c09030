import type { StoragePath } from '@/types/file.types';
import { createId } from '@/utils/ids';

/** Holds intermediate files that no row refers to. It is deleted at each launch. */
export const TEMPORARY_DIRECTORY = 'cache/temporary';

/** Holds the copies that give a shared photo its descriptive file name. */
export const SHARED_PHOTO_DIRECTORY = `${TEMPORARY_DIRECTORY}/shared`;

export function createTemporaryPath(): StoragePath {
  return `${TEMPORARY_DIRECTORY}/${createId()}`;
}

/** Paths are never reused, so a scheduled deletion cannot remove a later file. */
export function createOriginalPath(): StoragePath {
  return `documents/originals/${createId()}.jpg`;
}

/** Each render gets new paths, which also invalidates the image cache. */
export function createStampedPaths() {
  const fileName = `${createId()}.jpg`;
  return {
    stampedUri: `documents/stamped/${fileName}`,
    previewUri: `documents/previews/${fileName}`,
    thumbnailUri: `documents/thumbnails/${fileName}`,
  };
}

export function createLogoPath(): StoragePath {
  return `documents/logos/${createId()}.png`;
}

export function getExportDirectory(jobId: string): StoragePath {
  return `cache/exports/${jobId}`;
}
