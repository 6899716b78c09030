import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAsyncValue } from '@/hooks/shared/useAsyncValue';
import { decodeImage } from '@/services/image/raster';
import { loadStampFonts } from '@/services/stamp/stampFonts';
import type { StoragePath } from '@/types/file.types';

import { useDisposeOnReplace } from './useDisposeOnReplace';

export function useStampResources(logoPath: StoragePath | null) {
  const { assets, files } = useServices();
  const fonts = useAsyncValue(useCallback(() => loadStampFonts(assets), [assets]));
  const logo = useAsyncValue(
    useCallback(
      async () => (logoPath ? decodeImage(await files.readBytes(logoPath)) : null),
      [files, logoPath],
    ),
  );

  useDisposeOnReplace(logo);

  return { fonts, logo: logo ?? null };
}
