import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { RobotoCondensed_400Regular } from '@expo-google-fonts/roboto-condensed/400Regular';
import { RobotoCondensed_700Bold } from '@expo-google-fonts/roboto-condensed/700Bold';
import { RobotoSlab_400Regular } from '@expo-google-fonts/roboto-slab/400Regular';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';

import type { BundledAssetName, FontAssetName } from '@/types/system.types';

import places from './generated/places.bin';

/** The keys are also the `fontFamily` names of React Native text. */
export const FONT_ASSETS: Record<FontAssetName, number> = {
  'Roboto Slab Regular': RobotoSlab_400Regular,
  'Roboto Slab Bold': RobotoSlab_700Bold,
  'Space Mono Regular': SpaceMono_400Regular,
  'Space Mono Bold': SpaceMono_700Bold,
  'Noto Sans Regular': NotoSans_400Regular,
  'Noto Sans Bold': NotoSans_700Bold,
  'Roboto Condensed Regular': RobotoCondensed_400Regular,
  'Roboto Condensed Bold': RobotoCondensed_700Bold,
};

export const BUNDLED_ASSETS: Record<BundledAssetName, number> = { ...FONT_ASSETS, places };
