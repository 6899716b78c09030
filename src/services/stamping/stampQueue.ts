import { Mutex } from 'async-mutex';

import type { StampQueue } from '@/types/services.types';
import { waitForDuration } from '@/utils/scheduling';

const SHUTTER_DEFERRAL_MS = 1500;

/** A new photo or an export must not wait behind a backlog of re-stamps. */
const PRIORITIES = { background: 0, userWaiting: 1 };

/** A job calls `yieldToUi` between its blocking stages. It must not reject. */
type StampJob = (photoId: string, yieldToUi: () => Promise<void>) => Promise<void>;

export function createStampQueue(runJob: StampJob): StampQueue {
  // One render at a time bounds memory: each needs 8 bytes per pixel.
  const renderMutex = new Mutex();
  const unstartedPhotoIds = new Set<string>();
  const latestJobs = new Map<string, Promise<void>>();
  let deferredUntilMs = 0;

  async function yieldToUi() {
    do {
      await waitForDuration(Math.max(0, deferredUntilMs - performance.now()));
    } while (performance.now() < deferredUntilMs);
  }

  async function startJob(photoId: string) {
    await yieldToUi();
    unstartedPhotoIds.delete(photoId);
    await runJob(photoId, yieldToUi);
    if (!unstartedPhotoIds.has(photoId)) {
      latestJobs.delete(photoId);
    }
  }

  function enqueueJob(photoId: string, priority: number, prerequisite?: Promise<unknown>) {
    // A job reads its row when it starts, so an unstarted job covers later requests too.
    if (!unstartedPhotoIds.has(photoId)) {
      unstartedPhotoIds.add(photoId);
      const job = Promise.allSettled([prerequisite]).then(() =>
        renderMutex.runExclusive(() => startJob(photoId), priority),
      );
      latestJobs.set(photoId, job);
    }
  }

  return {
    enqueuePhoto: (photoId) => enqueueJob(photoId, PRIORITIES.background),
    enqueueCapture: (photoId, lookups) => enqueueJob(photoId, PRIORITIES.userWaiting, lookups),
    runWhilePaused: (work) => renderMutex.runExclusive(work, PRIORITIES.userWaiting),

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
