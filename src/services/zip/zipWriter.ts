import JSZip from 'jszip';

import type { FileStorage, StoragePath } from '@/types/file.types';
import type { CaptureTime } from '@/types/photo.types';
import { mergeAdjacentViews } from '@/utils/bytes';
import { shiftToLocalTime } from '@/utils/localTime';
import { processWithPrefetch } from '@/utils/scheduling';

/** jszip does not write ZIP64, so it is limited to the 16-bit entry count. */
export const MAX_ZIP_ENTRY_COUNT = 65_534;

export interface ZipInput {
  name: string;
  /** The default is the current time in UTC. */
  modifiedAt?: CaptureTime;
  /** Called in entry order, after the previous entry's read has finished. */
  readBytes: () => Promise<Uint8Array>;
  onWritten?: () => Promise<void>;
}

/**
 * Adapts jszip, which takes all its input up front, to encode one entry at a time. Each entry
 * is added as an unresolved promise, and `encodeNextEntry` resolves them in order.
 */
function createEntryEncoder(entries: ZipInput[]) {
  const zip = new JSZip();
  const inputResolvers: ((bytes: Uint8Array) => void)[] = [];
  for (const { name, modifiedAt } of entries) {
    const input = new Promise<Uint8Array>((resolve) => inputResolvers.push(resolve));
    // jszip writes a date's UTC fields, which readers interpret as local time.
    zip.file(name, input, {
      date: modifiedAt && shiftToLocalTime(modifiedAt),
      createFolders: false,
    });
  }
  if (Object.keys(zip.files).length !== entries.length) {
    throw new Error('ZIP entry names must be unique');
  }

  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  // Otherwise `zip` retains the bytes of every entry until the end.
  entries.forEach(({ name }) => zip.remove(name));

  const outputChunks: Uint8Array[] = [];
  let pendingOutput: { resolve: () => void; reject: (error: Error) => void } | undefined;
  stream.on('error', (error) => pendingOutput?.reject(error));
  stream.on('data', (chunk) => {
    outputChunks.push(chunk);
    pendingOutput?.resolve();
  });
  stream.resume();

  /** jszip emits a whole entry synchronously, and the central directory with the last one. */
  return async function encodeNextEntry(bytes: Uint8Array): Promise<Uint8Array[]> {
    await new Promise<void>((resolve, reject) => {
      pendingOutput = { resolve, reject };
      inputResolvers.shift()?.(bytes);
    });
    return mergeAdjacentViews(outputChunks.splice(0));
  };
}

/** Streams uncompressed entries to disk, with at most two of them in memory. */
export async function writeZipFile(
  files: FileStorage,
  outputPath: StoragePath,
  entries: ZipInput[],
): Promise<void> {
  const encodeNextEntry = createEntryEncoder(entries);
  const writer = await files.openWriter(outputPath);
  try {
    await processWithPrefetch(
      entries,
      (entry) => entry.readBytes(),
      async (entry, bytes) => {
        for (const chunk of await encodeNextEntry(bytes)) {
          await writer.writeChunk(chunk);
        }
        await entry.onWritten?.();
      },
    );
  } finally {
    await writer.close();
  }
}
