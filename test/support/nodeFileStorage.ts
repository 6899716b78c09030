import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStorage } from '@/types/file.types';

/** Stands for the cache directories of the camera, the printer and the pickers. */
export const NATIVE_TEMPORARY_DIRECTORY = 'cache/native';

function convertToPlainBytes(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (storagePath: string) => path.join(rootDirectory, storagePath);

  async function prepareDestination(storagePath: string) {
    await fs.mkdir(path.dirname(resolvePath(storagePath)), { recursive: true });
    return resolvePath(storagePath);
  }

  const deletePath = (storagePath: string) =>
    fs.rm(resolvePath(storagePath), { recursive: true, force: true });

  return {
    deletePath,
    deleteUnimportedFiles: () => deletePath(NATIVE_TEMPORARY_DIRECTORY),
    getCameraFilePath: (temporaryUri) =>
      `${NATIVE_TEMPORARY_DIRECTORY}/${path.basename(temporaryUri)}`,
    getUri: (storagePath) => pathToFileURL(resolvePath(storagePath)).href,
    getByteCount: (storagePath) =>
      fs.stat(resolvePath(storagePath)).then(
        ({ size }) => size,
        () => null,
      ),
    getFreeByteCount: async () => null,
    readBytes: async (storagePath) =>
      convertToPlainBytes(await fs.readFile(resolvePath(storagePath))),
    readBase64: (storagePath) => fs.readFile(resolvePath(storagePath), 'base64'),
    writeBytes: async (storagePath, bytes) =>
      fs.writeFile(await prepareDestination(storagePath), bytes),
    copyFile: async (sourcePath, destinationPath) =>
      fs.copyFile(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    importFile: async (temporaryUri, destinationPath) =>
      fs.rename(fileURLToPath(temporaryUri), await prepareDestination(destinationPath)),

    async openWriter(storagePath) {
      const handle = await fs.open(await prepareDestination(storagePath), 'w');
      return {
        async writeChunk(bytes) {
          await handle.write(bytes);
        },
        close: () => handle.close(),
      };
    },

    async openReader(storagePath) {
      const handle = await fs.open(resolvePath(storagePath));
      return {
        byteCount: (await handle.stat()).size,
        async readChunk(offset, length) {
          const { buffer, bytesRead } = await handle.read(
            new Uint8Array(length),
            0,
            length,
            offset,
          );
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
  };
}
