import { Mutex } from 'async-mutex';

import type { StampQueue } from '@/types/services.types';
import { waitForDuration } from '@/utils/scheduling';

const SHUTTER_DEFERRAL_MS = 1500;

/** A job calls `waitForTurn` between its blocking stages. It must not reject. */
type StampJob = (photoId: string, waitForTurn: () => Promise<void>) => Promise<void>;

export function createStampQueue(runJob: StampJob): StampQueue {
  // One render at a time bounds memory: each needs 8 bytes per pixel.
  const renderMutex = new Mutex();
  const unstartedPhotoIds = new Set<string>();
  const latestJobs = new Map<string, Promise<void>>();
  let deferredUntilMs = 0;

  async function waitForTurn() {
    do {
      await waitForDuration(Math.max(0, deferredUntilMs - performance.now()));
    } while (performance.now() < deferredUntilMs);
  }

  async function runWhenReady(photoId: string, prerequisite?: Promise<unknown>) {
    await Promise.allSettled([prerequisite]);
    await renderMutex.runExclusive(async () => {
      await waitForTurn();
      unstartedPhotoIds.delete(photoId);
      await runJob(photoId, waitForTurn);
      if (!unstartedPhotoIds.has(photoId)) {
        latestJobs.delete(photoId);
      }
    });
  }

  return {
    enqueuePhoto(photoId, prerequisite) {
      // A job reads its row when it starts, so an unstarted job covers later requests too.
      if (!unstartedPhotoIds.has(photoId)) {
        unstartedPhotoIds.add(photoId);
        latestJobs.set(photoId, runWhenReady(photoId, prerequisite));
      }
    },

    deferRendering() {
      deferredUntilMs = performance.now() + SHUTTER_DEFERRAL_MS;
    },

    async waitForPhotos(photoIds) {
      while (photoIds.some((photoId) => latestJobs.has(photoId))) {
        await Promise.all(photoIds.map((photoId) => latestJobs.get(photoId)));
      }
    },

    async waitUntilIdle() {
      while (latestJobs.size > 0) {
        await Promise.all(latestJobs.values());
      }
    },
  };
}
