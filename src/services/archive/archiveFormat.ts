import { parse } from 'valibot';

import type { FormatDefinition, PartContext } from '@/services/export/formatDefinition';
import { listStampedPaths, getStampedPath } from '@/services/storage/photoRepository';
import { writeZipFile, type ZipInput } from '@/services/zip/zipWriter';
import type { FileStorage, StoragePath } from '@/types/file.types';
import type { Photo } from '@/types/photo.types';
import { createAsciiPhotoFileName, getBaseName } from '@/utils/fileNames';

import { CHECKSUM_ENTRY_NAME, type Checksums, formatChecksumFile } from './checksumFile';
import {
  ARCHIVE_FORMAT_NAME,
  ARCHIVE_VERSION,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  type ManifestPhoto,
  manifestSchema,
} from './manifest';

/** The thumbnail, the manifest record and the ZIP headers of one photo. */
const PHOTO_OVERHEAD_BYTE_COUNT = 80_000;

/** Maps a photo to its manifest record and to the storage path behind each of its entries. */
async function describePhoto(files: FileStorage, photo: Photo) {
  const sourcePaths = new Map<string, StoragePath>();
  function addEntry(
    directory: string,
    sourcePath: StoragePath,
    fileName = createAsciiPhotoFileName(photo),
  ) {
    sourcePaths.set(`${directory}/${fileName}`, sourcePath);
    return `${directory}/${fileName}`;
  }

  // A missing logo or stamped file must not prevent the backup of the original.
  const { logoUri } = photo.templateSnapshot;
  const hasLogoFile = logoUri !== null && (await files.getByteCount(logoUri)) !== null;
  const stampedSizes = await Promise.all(
    listStampedPaths(photo).map((path) => files.getByteCount(path)),
  );
  const hasStampedFiles = stampedSizes.length > 0 && !stampedSizes.includes(null);

  const record: ManifestPhoto = {
    ...photo,
    templateSnapshot: {
      ...photo.templateSnapshot,
      logoUri: hasLogoFile ? addEntry('logos', logoUri, getBaseName(logoUri)) : null,
    },
    originalFile: addEntry('originals', photo.originalUri),
    wasOriginalAltered: false,
    stamp: hasStampedFiles
      ? {
          stampedFile: addEntry('stamped', getStampedPath(photo, 'stampedUri')),
          previewFile: addEntry('previews', getStampedPath(photo, 'previewUri')),
          thumbnailFile: addEntry('thumbnails', getStampedPath(photo, 'thumbnailUri')),
          width: photo.width,
          height: photo.height,
          text: photo.stampedText,
        }
      : null,
  };
  return { record, sourcePaths };
}

function createManifest(
  context: PartContext,
  records: ManifestPhoto[],
  checksums: Checksums,
): Manifest {
  const { project, partNumber, partCount, addWarning } = context;
  const photos = records.map((record) => {
    const { originalSha256, originalFile, photoNumber } = record;
    const wasOriginalAltered =
      originalSha256 !== null && originalSha256 !== checksums.get(originalFile);
    if (wasOriginalAltered) {
      addWarning({ photoNumber, reason: 'the original no longer matches its hash from capture' });
    }
    return { ...record, wasOriginalAltered };
  });
  // Parsing drops the storage paths and queue state, and proves that the manifest can be restored.
  return parse(manifestSchema, {
    format: ARCHIVE_FORMAT_NAME,
    version: ARCHIVE_VERSION,
    createdAt: new Date().toISOString(),
    partNumber,
    partCount,
    project,
    photos,
  } satisfies Manifest);
}

async function writeArchive(context: PartContext): Promise<void> {
  const { services, photos, outputPath, advanceProgress } = context;
  const { files, hasher } = services;
  const encoder = new TextEncoder();
  const checksums: Checksums = new Map();

  async function recordChecksum(entryName: string, bytes: Uint8Array) {
    checksums.set(entryName, await hasher.computeSha256(bytes));
    return bytes;
  }

  const records: ManifestPhoto[] = [];
  // Keyed by name, because photos share their logo.
  const fileEntries = new Map<string, ZipInput>();
  for (const photo of photos) {
    const { record, sourcePaths } = await describePhoto(files, photo);
    records.push(record);
    for (const [name, sourcePath] of sourcePaths) {
      fileEntries.set(name, {
        name,
        modifiedAt: photo,
        readBytes: async () => recordChecksum(name, await files.readBytes(sourcePath)),
        onWritten: name === record.originalFile ? () => advanceProgress(1) : undefined,
      });
    }
  }

  // The last two entries depend on the checksums of all earlier ones.
  await writeZipFile(files, outputPath, [
    ...fileEntries.values(),
    {
      name: MANIFEST_ENTRY_NAME,
      async readBytes() {
        const manifestJson = JSON.stringify(createManifest(context, records, checksums), null, 2);
        return recordChecksum(MANIFEST_ENTRY_NAME, encoder.encode(manifestJson));
      },
    },
    {
      name: CHECKSUM_ENTRY_NAME,
      readBytes: async () => encoder.encode(formatChecksumFile(checksums)),
    },
  ]);
}

export const archiveFormat: FormatDefinition = {
  fileNameSuffix: '_archive.zip',
  mimeType: 'application/zip',
  requiresCoordinates: false,
  getImagePath: (photo) => photo.originalUri,
  estimateByteCount: (photo) =>
    photo.originalByteCount +
    photo.stampedByteCount +
    photo.previewByteCount +
    PHOTO_OVERHEAD_BYTE_COUNT,
  // Keeps the manifest small enough to parse on a phone.
  maxPartPhotoCount: 5000,
  writePart: writeArchive,
};
