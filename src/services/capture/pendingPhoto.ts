import { createOriginalPath } from '@/services/storage/paths';
import { photoTable } from '@/services/storage/photoRepository';
import { reservePhotoNumbers } from '@/services/storage/projectRepository';
import { readSettings } from '@/services/storage/settingsRepository';
import { templateTable } from '@/services/storage/templateRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { CaptureTarget, Photo, PhotoAnnotations, Readings } from '@/types/photo.types';
import type { StampStyle } from '@/types/template.types';
import { createId } from '@/utils/ids';

export const UNSTAMPED_PHOTO_FIELDS = {
  stampedUri: null,
  previewUri: null,
  thumbnailUri: null,
  stampedByteCount: 0,
  previewByteCount: 0,
  width: 0,
  height: 0,
  stampedText: null,
  status: 'pending',
  failureMessage: null,
  cameraFilePath: null,
  isRestampQueued: false,
  renderAttemptCount: 0,
  lookupAttemptCount: 0,
} satisfies Partial<Photo>;

/** The annotations that a photo has at the shutter, before any lookup. */
export function createInitialAnnotations(note: string, style: StampStyle): PhotoAnnotations {
  return {
    note,
    customText: style.customLines,
    address: null,
    isAddressEntered: false,
    weatherText: null,
    tempC: null,
    isWeatherEntered: false,
    nearestPlace: null,
  };
}

export async function insertPendingPhoto(
  transaction: SqlExecutor,
  { projectId, templateId, note, retakeOfPhotoId }: CaptureTarget,
  readings: Readings,
): Promise<Photo> {
  const { style } = await templateTable.getRecord(transaction, templateId);
  const { weatherEnabled, quality } = await readSettings(transaction);
  const hasPosition = readings.locationStatus === 'ok';

  const photo: Photo = {
    ...readings,
    ...UNSTAMPED_PHOTO_FIELDS,
    ...createInitialAnnotations(note, style),
    id: createId(),
    projectId,
    photoNumber: await reservePhotoNumbers(transaction, projectId, 1),
    templateId,
    templateSnapshot: style,
    quality,
    retakeOfPhotoId,
    originalUri: createOriginalPath(),
    originalByteCount: 0,
    originalSha256: null,
    addressStatus: hasPosition ? 'pending' : 'unavailable',
    weatherStatus: hasPosition && weatherEnabled ? 'pending' : 'unavailable',
    isWeatherRequested: weatherEnabled,
  };
  await photoTable.insertRecord(transaction, photo);
  return photo;
}
