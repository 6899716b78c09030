import { Mutex } from 'async-mutex';

import { findNextQueuedPhotoId } from '@/services/storage/lookupQueries';
import { readSettings } from '@/services/storage/settingsRepository';
import type { AppServices, LookupQueue } from '@/types/services.types';

import { listEnabledLookups, retryLookups } from './photoLookups';

const MAX_CONSECUTIVE_FAILURES = 3;
const INITIAL_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

type QueueServices = Omit<AppServices, 'lookupQueue'>;

/**
 * Resolves to whether every queued lookup succeeded. Failures are counted per kind, so that a
 * missing weather provider cannot stop the addresses.
 */
async function drainQueue(services: QueueServices): Promise<boolean> {
  const consecutiveFailures = { address: 0, weather: 0 };
  const failedPhotoIds: string[] = [];

  while (true) {
    const { weatherEnabled } = await readSettings(services.database);
    const kinds = listEnabledLookups(weatherEnabled).filter(
      (kind) => consecutiveFailures[kind] < MAX_CONSECUTIVE_FAILURES,
    );
    if (kinds.length === 0) {
      return false;
    }
    const photoId = await findNextQueuedPhotoId(services.database, kinds, failedPhotoIds);
    if (photoId === null) {
      return failedPhotoIds.length === 0;
    }

    const { succeededKinds, failedKinds } = await retryLookups(services, photoId, kinds);
    for (const kind of succeededKinds) {
      consecutiveFailures[kind] = 0;
    }
    for (const kind of failedKinds) {
      consecutiveFailures[kind] += 1;
      failedPhotoIds.push(photoId);
    }
  }
}

export function createLookupQueue(services: QueueServices): LookupQueue {
  const runMutex = new Mutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry() {
    retryTimer ??= setTimeout(() => {
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      void runQueuedLookups();
    }, retryDelayMs);
  }

  function runQueuedLookups() {
    return runMutex.runExclusive(async () => {
      cancelRetry();
      const isDrained = await drainQueue(services).catch(() => false);
      if (isDrained) {
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      } else {
        scheduleRetry();
      }
    });
  }

  return { runQueuedLookups, scheduleRetry, cancelRetry };
}
