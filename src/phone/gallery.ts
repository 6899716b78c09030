import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { Gallery } from '@/types/system.types';

const WRITE_ONLY = true;

export const gallery: Gallery = {
  requestPermission: async () => (await requestPermissionsAsync(WRITE_ONLY)).granted,

  async saveImage(uri) {
    // No album is given, because albums need read access on iOS.
    await Asset.create(uri);
  },
};
