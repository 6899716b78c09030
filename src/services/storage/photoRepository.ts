import type { SqlExecutor } from '@/types/database.types';
import type { StoragePath } from '@/types/file.types';
import type { Photo } from '@/types/photo.types';
import { getLocalDay } from '@/utils/localTime';
import { foldForSearch } from '@/utils/text';

import { IN_JSON_LIST, selectValue } from './sql';
import { defineTable } from './table';
import { filterUnusedLogos } from './templateRepository';

export const photoTable = defineTable<Photo>({
  name: 'photos',
  columns: {
    id: 'plain',
    projectId: 'plain',
    photoNumber: 'plain',
    capturedAt: 'plain',
    tzOffsetMin: 'plain',
    locationStatus: 'plain',
    lat: 'plain',
    lon: 'plain',
    accuracyM: 'plain',
    altitudeM: 'plain',
    isExternalSource: 'boolean',
    headingDeg: 'plain',
    isHeadingMagnetic: 'boolean',
    tiltDeg: 'plain',
    note: 'plain',
    customText: 'json',
    address: 'plain',
    isAddressEntered: 'boolean',
    weatherText: 'plain',
    tempC: 'plain',
    isWeatherEntered: 'boolean',
    nearestPlace: 'json',
    retakeOfPhotoId: 'plain',
    originalUri: 'plain',
    originalByteCount: 'plain',
    originalSha256: 'plain',
    stampedUri: 'plain',
    previewUri: 'plain',
    thumbnailUri: 'plain',
    stampedByteCount: 'plain',
    previewByteCount: 'plain',
    width: 'plain',
    height: 'plain',
    stampedText: 'plain',
    status: 'plain',
    failureMessage: 'plain',
    cameraFilePath: 'plain',
    isRestampQueued: 'boolean',
    renderAttemptCount: 'plain',
    addressStatus: 'plain',
    weatherStatus: 'plain',
    isWeatherRequested: 'boolean',
    lookupAttemptCount: 'plain',
    quality: 'plain',
    templateId: 'plain',
    templateSnapshot: 'json',
  },
  deriveColumns: (photo) => ({
    localDay: getLocalDay(photo),
    logoUri: photo.templateSnapshot.logoUri,
    searchText: foldForSearch(
      [photo.note, ...photo.customText, photo.address, photo.nearestPlace?.name].join(' '),
    ),
  }),
});

/** Returns the photos oldest first. An id with no row is ignored. */
export function listPhotosById(
  executor: SqlExecutor,
  photoIds: readonly string[],
): Promise<Photo[]> {
  return photoTable.selectRecords(executor, `WHERE id ${IN_JSON_LIST} ORDER BY capturedAt, id`, [
    JSON.stringify(photoIds),
  ]);
}

export function listRetakes(executor: SqlExecutor, photoId: string): Promise<Photo[]> {
  return photoTable.selectRecords(executor, 'WHERE retakeOfPhotoId = ? ORDER BY capturedAt', [
    photoId,
  ]);
}

/** Repeats the condition of the partial index `photos_unfinished`, so that SQLite uses it. */
const IS_UNFINISHED = "(status <> 'complete' OR isRestampQueued)";

export function listUnfinishedPhotos(executor: SqlExecutor): Promise<Photo[]> {
  return photoTable.selectRecords(executor, `WHERE ${IS_UNFINISHED} ORDER BY id`);
}

export function countPendingPhotos(executor: SqlExecutor): Promise<number> {
  return selectValue(
    executor,
    `SELECT count(*) FROM photos WHERE ${IS_UNFINISHED} AND status = 'pending'`,
  );
}

type StampedPaths = Pick<Photo, 'stampedUri' | 'previewUri' | 'thumbnailUri'>;

/** For a photo that is known to be stamped. */
export function getStampedPath(photo: Photo, pathField: keyof StampedPaths): StoragePath {
  const path = photo[pathField];
  if (path === null) {
    throw new Error(`Photo ${photo.id} has no ${pathField}; its status is "${photo.status}"`);
  }
  return path;
}

export function listStampedPaths(photo: StampedPaths): StoragePath[] {
  return [photo.stampedUri, photo.previewUri, photo.thumbnailUri].filter((path) => path !== null);
}

/** Deletes the rows and returns the paths of the files that only those rows referred to. */
export async function deletePhotoRows(
  transaction: SqlExecutor,
  photoIds: readonly string[],
): Promise<StoragePath[]> {
  type DeletedRow = StampedPaths &
    Pick<Photo, 'originalUri' | 'cameraFilePath'> & { logoUri: StoragePath | null };
  const deletedRows = await transaction.selectRows<DeletedRow>(
    `DELETE FROM photos WHERE id ${IN_JSON_LIST}
     RETURNING originalUri, cameraFilePath, stampedUri, previewUri, thumbnailUri, logoUri`,
    [JSON.stringify(photoIds)],
  );
  const logoPaths = deletedRows.map((row) => row.logoUri);
  return [
    ...deletedRows.flatMap((row) => [row.originalUri, ...listStampedPaths(row)]),
    ...deletedRows.flatMap((row) => row.cameraFilePath ?? []),
    ...(await filterUnusedLogos(transaction, logoPaths)),
  ];
}
