import fs from 'node:fs/promises';

import type { AssetReader, BundledAssetName } from '@/types/system.types';

/** Relative to the project root, which is the working directory of every npm script. */
function getAssetPath(name: BundledAssetName): string {
  if (name === 'places') {
    return 'src/assets/generated/places.bin';
  }
  const familyWords = name.split(' ').slice(0, -1);
  const weight = name.endsWith('Bold') ? '700Bold' : '400Regular';
  const packageName = familyWords.join('-').toLowerCase();
  return `node_modules/@expo-google-fonts/${packageName}/${weight}/${familyWords.join('')}_${weight}.ttf`;
}

export const nodeAssets: AssetReader = {
  readAsset: async (name) => new Uint8Array(await fs.readFile(getAssetPath(name))),
};
