import { BUNDLED_ASSETS } from '@/assets/bundledAssets';
import { openDatabase } from '@/phone/database';
import { filePicker } from '@/phone/filePicker';
import { hasher } from '@/phone/hasher';
import { unavailableLookups, unreachableStore } from '@/phone/providers';
import type { PlatformServices } from '@/types/services.types';
import { Asset } from 'expo-asset';

import { createLookupStandIn } from '../../test/standIns/lookupStandIn';
import { PRINT_ENDPOINT_PATH } from '../server/printEndpointPath';
import { AdBanner } from '../standIns/AdBanner';
import { createStoreStandIn } from '../standIns/storeStandIn';
import { browserFileStorage } from './adapters/browserFileStorage';
import { browserLifecycle } from './adapters/browserLifecycle';
import { downloadFile, fetchBlob } from './adapters/httpFiles';
import { simulatedLocation } from './adapters/simulatedLocation';
import { simulatedMotion } from './adapters/simulatedMotion';
import { browserCamera } from './camera/browserCamera';
import { useDevState } from './devState';

const getState = useDevState.getState;

const standInProviders = {
  lookups: createLookupStandIn(() => (getState().online ? getState().lookups : 'fail')),
  unlockStore: createStoreStandIn(
    () => (getState().online ? getState().store : 'fail'),
    localStorage,
  ),
  AdBanner,
};

const shippedProviders = {
  lookups: unavailableLookups,
  unlockStore: unreachableStore,
  AdBanner: null,
};

const usesShippedProviders = new URLSearchParams(window.location.search).has('shipped');

export const browserServices: PlatformServices = {
  ...(usesShippedProviders ? shippedProviders : standInProviders),
  openDatabase,
  getUtcOffsetMin: () => -new Date().getTimezoneOffset(),
  hasher,
  filePicker,
  files: browserFileStorage,
  camera: browserCamera,
  location: simulatedLocation,
  motion: simulatedMotion,
  lifecycle: browserLifecycle,
  haptics: { playShutterFeedback() {}, playLevelFeedback() {} },
  shareSheet: { shareFile: downloadFile },
  gallery: { requestPermission: async () => true, saveImage: downloadFile },

  assets: {
    async readAsset(name) {
      const blob = await fetchBlob(Asset.fromModule(BUNDLED_ASSETS[name]).uri);
      return new Uint8Array(await blob.arrayBuffer());
    },
  },

  printer: {
    printToFile: async (html) =>
      URL.createObjectURL(await fetchBlob(PRINT_ENDPOINT_PATH, { method: 'POST', body: html })),
  },

  network: {
    watchConnection: (onChange) =>
      useDevState.subscribe(({ online }, previousState) => {
        if (online !== previousState.online) {
          onChange(online);
        }
      }),
  },
};
