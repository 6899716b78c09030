import pTimeout from 'p-timeout';

import { MAX_ADDRESS_LENGTH, MAX_WEATHER_LENGTH } from '@/constants/limits';
import { updatePhoto } from '@/services/photo/photoUpdate';
import type { Coordinates, Photo } from '@/types/photo.types';
import type { LookupKind, LookupProvider } from '@/types/provider.types';
import type { CoreServices, StampQueue } from '@/types/services.types';
import { hasCoordinates } from '@/utils/geo';
import { normalizeLine, truncateText } from '@/utils/text';

const LOOKUP_TIMEOUT_MS = 4000;
const LOOKUP_KINDS: LookupKind[] = ['address', 'weather'];
const STATUS_FIELDS = { address: 'addressStatus', weather: 'weatherStatus' } as const;

interface LookupOutcome {
  succeededKinds: LookupKind[];
  failedKinds: LookupKind[];
}

/** Resolves to the photo's new fields, or to null when the provider's answer is empty. */
async function requestFields(
  provider: LookupProvider,
  { lat, lon, capturedAt }: Photo & Coordinates,
  kind: LookupKind,
): Promise<Partial<Photo> | null> {
  if (kind === 'address') {
    const address = normalizeLine(await provider.lookupAddress(lat, lon));
    return address ? { address: truncateText(address, MAX_ADDRESS_LENGTH) } : null;
  }
  const { text, tempC } = await provider.lookupWeather(lat, lon, new Date(capturedAt));
  const weatherText = truncateText(normalizeLine(text), MAX_WEATHER_LENGTH);
  return Number.isFinite(tempC) ? { weatherText, tempC } : null;
}

async function runLookup(services: CoreServices, photo: Photo & Coordinates, kind: LookupKind) {
  const fields = await pTimeout(requestFields(services.lookups, photo, kind), {
    milliseconds: LOOKUP_TIMEOUT_MS,
  }).catch(() => null);

  const statusField = STATUS_FIELDS[kind];
  await updatePhoto(services, photo.id, (currentPhoto) => {
    // The user entered a value while the request ran.
    if (currentPhoto[statusField] === 'ok') {
      return {};
    }
    return fields
      ? { ...fields, [statusField]: 'ok', isRestampQueued: true }
      : { [statusField]: 'unavailable', lookupAttemptCount: photo.lookupAttemptCount + 1 };
  });
  return fields !== null;
}

/** Runs, concurrently, the lookups whose status on `photo` is `pending`. */
export async function runPendingLookups(
  services: CoreServices,
  photo: Photo | null,
): Promise<LookupOutcome> {
  if (!photo || !hasCoordinates(photo)) {
    return { succeededKinds: [], failedKinds: [] };
  }
  const kinds = LOOKUP_KINDS.filter((kind) => photo[STATUS_FIELDS[kind]] === 'pending');
  const successes = await Promise.all(kinds.map((kind) => runLookup(services, photo, kind)));
  return {
    succeededKinds: kinds.filter((_, index) => successes[index]),
    failedKinds: kinds.filter((_, index) => !successes[index]),
  };
}

/** The lookups that have failed for `photo` and may run again. */
export function listRetryableLookups(photo: Photo): LookupKind[] {
  if (!hasCoordinates(photo) || photo.status === 'failed') {
    return [];
  }
  const requestedKinds = listEnabledLookups(photo.isWeatherRequested);
  return requestedKinds.filter((kind) => photo[STATUS_FIELDS[kind]] === 'unavailable');
}

export function listEnabledLookups(isWeatherEnabled: boolean): LookupKind[] {
  return isWeatherEnabled ? LOOKUP_KINDS : ['address'];
}

/** Retries those of `kinds` that have failed for the photo, and re-stamps it after a success. */
export async function retryLookups(
  services: CoreServices & { stampQueue: StampQueue },
  photoId: string,
  kinds: LookupKind[],
): Promise<LookupOutcome> {
  const photo = await updatePhoto(services, photoId, (currentPhoto) => {
    const retriedKinds = listRetryableLookups(currentPhoto).filter((kind) => kinds.includes(kind));
    return Object.fromEntries(retriedKinds.map((kind) => [STATUS_FIELDS[kind], 'pending']));
  });
  const outcome = await runPendingLookups(services, photo);
  if (outcome.succeededKinds.length > 0) {
    services.stampQueue.enqueuePhoto(photoId);
  }
  return outcome;
}
