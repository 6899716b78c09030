import { Image, type ImageProps } from 'expo-image';

import { useServices } from '@/contexts/ServicesContext';
import type { StoragePath } from '@/types/file.types';

/** A disk cache is not used, because it would keep a copy of a photo after its deletion. */
export function StoredImage({ path, ...imageProps }: ImageProps & { path: StoragePath }) {
  const { files } = useServices();
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory"
      source={{ uri: files.getUri(path) }}
      {...imageProps}
    />
  );
}
