import mitt from 'mitt';

import { createLookupQueue } from '@/services/lookup/lookupQueue';
import { refreshOwnership } from '@/services/purchase/unlock';
import { runStampJob } from '@/services/stamping/stampJob';
import { createStampQueue } from '@/services/stamping/stampQueue';
import { openLibrary } from '@/services/storage/openLibrary';
import type { Database } from '@/types/database.types';
import type { Unsubscribe } from '@/types/event.types';
import type { AppServices, CoreServices, PlatformServices } from '@/types/services.types';

import { recoverFromPreviousRun } from './crashRecovery';

async function connectToLibrary(platform: PlatformServices): Promise<Database> {
  const connection = await platform.openDatabase();
  try {
    return await openLibrary(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/** Opens the library and resumes unfinished work. It rejects only if the database will not open. */
export async function createAppServices(platform: PlatformServices): Promise<AppServices> {
  const database = await connectToLibrary(platform);
  const core: CoreServices = { ...platform, database, events: mitt() };
  const stampQueue = createStampQueue((photoId, yieldToUi) =>
    runStampJob(core, photoId, yieldToUi),
  );
  const services = { ...core, stampQueue, lookupQueue: createLookupQueue({ ...core, stampQueue }) };

  try {
    await recoverFromPreviousRun(services);
  } catch {
    // On a full disk the user needs the app to export and delete. The next launch retries.
  }
  return services;
}

/** Runs the work that needs a connection: now, on reconnection and on return to the foreground. */
export function startOnlineTasks(services: AppServices): Unsubscribe {
  function runTasksIf(shouldRun: boolean) {
    if (shouldRun) {
      void services.lookupQueue.runQueuedLookups();
      void refreshOwnership(services);
    }
  }

  const stopConnectionWatch = services.network.watchConnection(runTasksIf);
  const stopForegroundWatch = services.lifecycle.watchForeground(runTasksIf);
  runTasksIf(true);

  return () => {
    stopConnectionWatch();
    stopForegroundWatch();
    services.lookupQueue.cancelRetry();
  };
}
