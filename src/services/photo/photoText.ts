import {
  MAX_ADDRESS_LENGTH,
  MAX_CUSTOM_LINE_COUNT,
  MAX_CUSTOM_LINE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WEATHER_LENGTH,
} from '@/constants/limits';
import type { Photo, PhotoTextErrors, PhotoTextFields } from '@/types/photo.types';
import type { StorageServices } from '@/types/services.types';
import { UserFacingError } from '@/utils/errors';
import { formatWeatherConditions } from '@/utils/format/annotations';
import { countCharacters, normalizeLine, normalizeMultilineText } from '@/utils/text';
import { getLengthError, hasFieldErrors } from '@/utils/validation';

import { updatePhoto } from './photoUpdate';

type TextEdits = Partial<PhotoTextFields>;

export function getPhotoTextFields(photo: Photo): PhotoTextFields {
  return {
    note: photo.note,
    customText: photo.customText.join('\n'),
    address: photo.address ?? '',
    weather: formatWeatherConditions(photo, photo.templateSnapshot.units) ?? '',
  };
}

function splitCustomLines(customText: string): string[] {
  return customText.split('\n').map(normalizeLine).filter(Boolean);
}

function getCustomTextError(customText: string): string | undefined {
  const lines = splitCustomLines(customText);
  const isWithinLimits =
    lines.length <= MAX_CUSTOM_LINE_COUNT &&
    lines.every((line) => countCharacters(line) <= MAX_CUSTOM_LINE_LENGTH);
  return isWithinLimits
    ? undefined
    : `Too long: use up to ${MAX_CUSTOM_LINE_COUNT} lines of ${MAX_CUSTOM_LINE_LENGTH} characters.`;
}

export function validatePhotoText(edits: TextEdits): PhotoTextErrors {
  return {
    note: getLengthError(normalizeMultilineText(edits.note ?? ''), MAX_NOTE_LENGTH),
    customText: getCustomTextError(edits.customText ?? ''),
    address: getLengthError(normalizeLine(edits.address ?? ''), MAX_ADDRESS_LENGTH),
    weather: getLengthError(normalizeLine(edits.weather ?? ''), MAX_WEATHER_LENGTH),
  };
}

/** An entered value gets the status `ok`, which no lookup overwrites. Clearing it queues a lookup. */
function convertEditsToChanges(edits: TextEdits): Partial<Photo> {
  const changes: Partial<Photo> = {};
  if (edits.note !== undefined) {
    changes.note = normalizeMultilineText(edits.note);
  }
  if (edits.customText !== undefined) {
    changes.customText = splitCustomLines(edits.customText);
  }
  if (edits.address !== undefined) {
    changes.address = normalizeLine(edits.address) || null;
    changes.isAddressEntered = changes.address !== null;
    changes.addressStatus = changes.isAddressEntered ? 'ok' : 'unavailable';
  }
  if (edits.weather !== undefined) {
    changes.weatherText = normalizeLine(edits.weather) || null;
    changes.tempC = null;
    changes.isWeatherEntered = changes.weatherText !== null;
    changes.weatherStatus = changes.isWeatherEntered ? 'ok' : 'unavailable';
  }
  return changes;
}

/** Saves the fields present in `edits`. The stamp is not rendered again. */
export async function savePhotoText(
  services: StorageServices,
  photoId: string,
  edits: TextEdits,
): Promise<void> {
  if (hasFieldErrors(validatePhotoText(edits))) {
    throw new UserFacingError('Some text is too long to save. Shorten the marked field.');
  }
  await updatePhoto(services, photoId, () => convertEditsToChanges(edits));
}
