import type { SqlExecutor } from '@/types/database.types';
import type { LookupKind } from '@/types/provider.types';

import { IN_JSON_LIST, selectColumn } from './sql';

const QUEUED_CONDITIONS: Record<LookupKind, string> = {
  address: "addressStatus = 'unavailable'",
  weather: "(weatherStatus = 'unavailable' AND isWeatherRequested)",
};

/** Finds the photo with the fewest attempts that still lacks one of `kinds`. */
export async function findNextQueuedPhotoId(
  executor: SqlExecutor,
  kinds: LookupKind[],
  excludedPhotoIds: string[],
): Promise<string | null> {
  // The first two conditions repeat those of the partial index `photos_with_queued_lookup`.
  const [photoId] = await selectColumn<string>(
    executor,
    `SELECT id FROM photos
     WHERE lat IS NOT NULL
       AND (${QUEUED_CONDITIONS.address} OR ${QUEUED_CONDITIONS.weather})
       AND (${kinds.map((kind) => QUEUED_CONDITIONS[kind]).join(' OR ')})
       AND status <> 'failed'
       AND id NOT ${IN_JSON_LIST}
     ORDER BY lookupAttemptCount, capturedAt DESC LIMIT 1`,
    [JSON.stringify(excludedPhotoIds)],
  );
  return photoId ?? null;
}

/** Returns the lookups that were running when the app stopped to the queue. */
export function requeueInterruptedLookups(executor: SqlExecutor): Promise<void> {
  return executor.runStatement(
    `UPDATE photos SET
       addressStatus = iif(addressStatus = 'pending', 'unavailable', addressStatus),
       weatherStatus = iif(weatherStatus = 'pending', 'unavailable', weatherStatus)
     WHERE addressStatus = 'pending' OR weatherStatus = 'pending'`,
  );
}
