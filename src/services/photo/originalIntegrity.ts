import type { OriginalIntegrity, Photo } from '@/types/photo.types';
import type { CoreServices } from '@/types/services.types';

/** Compares the stored original with the SHA-256 recorded at capture. */
export async function verifyOriginal(
  { files, hasher }: CoreServices,
  { originalUri, originalSha256 }: Pick<Photo, 'originalUri' | 'originalSha256'>,
): Promise<OriginalIntegrity> {
  if (originalSha256 === null) {
    return 'unknown';
  }
  if ((await files.getByteCount(originalUri)) === null) {
    return 'missing';
  }
  const currentSha256 = await hasher.computeSha256(await files.readBytes(originalUri));
  return currentSha256 === originalSha256 ? 'intact' : 'altered';
}
