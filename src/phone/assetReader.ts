import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { BUNDLED_ASSETS } from '@/assets/bundledAssets';
import type { AssetReader } from '@/types/system.types';

export const assetReader: AssetReader = {
  async readAsset(name) {
    // In a release build this copies the asset out of the app package; it uses no network.
    const { localUri } = await Asset.fromModule(BUNDLED_ASSETS[name]).downloadAsync();
    if (!localUri) {
      throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
    }
    return new File(localUri).bytes();
  },
};
