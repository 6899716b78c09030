import type { ComponentType } from 'react';

import type { CameraAdapter } from './camera.types';
import type { Database, SqlConnection } from './database.types';
import type { AppEvents } from './event.types';
import type { FilePicker, FileStorage } from './file.types';
import type { LookupProvider, UnlockStore } from './provider.types';
import type { LocationAdapter, MotionAdapter } from './sensor.types';
import type {
  AppLifecycle,
  AssetReader,
  Gallery,
  Haptics,
  Hasher,
  NetworkMonitor,
  Printer,
  ShareSheet,
} from './system.types';

/** Everything that an entry point hands to the app. */
export interface PlatformServices {
  openDatabase(): Promise<SqlConnection>;
  /** The current offset of the phone's time zone, positive east of Greenwich. */
  getUtcOffsetMin(): number;
  files: FileStorage;
  assets: AssetReader;
  hasher: Hasher;
  camera: CameraAdapter;
  location: LocationAdapter;
  motion: MotionAdapter;
  haptics: Haptics;
  filePicker: FilePicker;
  printer: Printer;
  shareSheet: ShareSheet;
  gallery: Gallery;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  lookups: LookupProvider;
  unlockStore: UnlockStore;
  /** Null when no ad provider is configured. */
  AdBanner: ComponentType | null;
}

/** The platform with an open database, but without the background queues. */
export interface CoreServices extends PlatformServices {
  database: Database;
  events: AppEvents;
}

export type StorageServices = Pick<CoreServices, 'database' | 'files' | 'events'>;

/** Renders stamps one photo at a time. */
export interface StampQueue {
  enqueuePhoto(photoId: string): void;
  /** Queues a new photo, ahead of other renders, once `lookups` has settled. */
  enqueueCapture(photoId: string, lookups: Promise<unknown>): void;
  /** Runs `work` while no render runs. */
  runWhilePaused<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Delays rendering briefly, because encoding blocks the thread that the shutter needs. */
  deferRendering(): void;
  /** Resolves once none of `photoIds` is queued or rendering. */
  waitForPhotos(photoIds: readonly string[]): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** Retries failed address and weather lookups. */
export interface LookupQueue {
  /** Resolves when the run has ended. It never rejects. */
  runQueuedLookups(): Promise<void>;
  /** Starts the backoff timer for the next run, unless it is running already. */
  scheduleRetry(): void;
  cancelRetry(): void;
}

export interface AppServices extends CoreServices {
  stampQueue: StampQueue;
  lookupQueue: LookupQueue;
}
