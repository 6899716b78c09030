import type { PlatformServices } from '@/types/services.types';

import { assetReader } from './assetReader';
import { createCameraAdapter } from './camera';
import { openDatabase } from './database';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { hasher } from './hasher';
import { lifecycle } from './lifecycle';
import { locationAdapter } from './location';
import { motionAdapter } from './motion';
import { networkMonitor } from './network';
import { printer } from './printer';
import { unavailableLookups, unreachableStore } from './providers';
import { shareSheet } from './shareSheet';
import { getUtcOffsetMin } from './timeZone';

export const phoneServices: PlatformServices = {
  openDatabase,
  getUtcOffsetMin,
  files: fileStorage,
  assets: assetReader,
  hasher,
  camera: createCameraAdapter(),
  location: locationAdapter,
  motion: motionAdapter,
  haptics,
  filePicker,
  printer,
  shareSheet,
  gallery,
  network: networkMonitor,
  lifecycle,
  lookups: unavailableLookups,
  unlockStore: unreachableStore,
  AdBanner: null,
};
