import { getStampedPath } from '@/services/storage/photoRepository';
import { MAX_ZIP_ENTRY_COUNT, writeZipFile, type ZipInput } from '@/services/zip/zipWriter';
import type { Photo } from '@/types/photo.types';
import { createPhotoFileName } from '@/utils/fileNames';

import type { FormatDefinition, PartContext } from './formatDefinition';

const ENTRY_HEADER_BYTE_COUNT = 1000;

const IMAGE_FIELDS = {
  full: { path: 'stampedUri', byteCount: 'stampedByteCount' },
  email: { path: 'previewUri', byteCount: 'previewByteCount' },
} as const;

export function createImageEntry(
  { services, advanceProgress }: PartContext,
  photo: Photo,
  entryName: string,
  pathField: 'stampedUri' | 'previewUri',
): ZipInput {
  return {
    name: entryName,
    modifiedAt: photo,
    readBytes: () => services.files.readBytes(getStampedPath(photo, pathField)),
    onWritten: () => advanceProgress(1),
  };
}

export const imagesZipFormat: FormatDefinition = {
  fileNameSuffix: '.zip',
  mimeType: 'application/zip',
  requiresCoordinates: false,
  getImagePath: (photo, { imageSize }) => photo[IMAGE_FIELDS[imageSize].path],
  estimateByteCount: (photo, { imageSize }) =>
    photo[IMAGE_FIELDS[imageSize].byteCount] + ENTRY_HEADER_BYTE_COUNT,
  maxPartPhotoCount: MAX_ZIP_ENTRY_COUNT,
  writePart(context) {
    const { services, project, photos, options, outputPath } = context;
    const pathField = IMAGE_FIELDS[options.imageSize].path;
    const entries = photos.map((photo) =>
      createImageEntry(context, photo, createPhotoFileName(project.name, photo), pathField),
    );
    return writeZipFile(services.files, outputPath, entries);
  },
};
