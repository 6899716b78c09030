import type { Photo } from '@/types/photo.types';
import { splitIntoChunks } from '@/utils/arrays';

import type { PartContext } from './formatDefinition';

const PHOTOS_PER_WRITE = 250;

interface TextDocument {
  header: string;
  formatPhoto: (photo: Photo) => string;
  separator: string;
  footer: string;
}

/** Streams a UTF-8 document that has one record per photo. */
export async function writeTextFile(
  { services, photos, outputPath, advanceProgress }: PartContext,
  { header, formatPhoto, separator, footer }: TextDocument,
): Promise<void> {
  const encoder = new TextEncoder();
  const writer = await services.files.openWriter(outputPath);
  try {
    let prefix = header;
    for (const batch of splitIntoChunks(photos, PHOTOS_PER_WRITE)) {
      await writer.writeChunk(encoder.encode(prefix + batch.map(formatPhoto).join(separator)));
      await advanceProgress(batch.length);
      prefix = separator;
    }
    await writer.writeChunk(encoder.encode(footer));
  } finally {
    await writer.close();
  }
}
