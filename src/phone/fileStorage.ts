import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage, SequentialWriter, StoragePath } from '@/types/file.types';
import { getBaseName } from '@/utils/fileNames';

/** Where expo-camera, expo-print and the two pickers put their output, under the cache. */
const NATIVE_TEMPORARY_DIRECTORIES = ['Camera', 'Print', 'DocumentPicker', 'ImagePicker'];

/** Resolved on each call, because the container's location changes when iOS updates the app. */
function resolvePath(path: StoragePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...segments];
}

function getFile(path: StoragePath): File {
  return new File(...resolvePath(path));
}

function prepareDestination(path: StoragePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Uses a handle, because `File.write` ignores a short write on Android. */
async function openWriter(path: StoragePath): Promise<SequentialWriter> {
  const file = prepareDestination(path);
  // iOS cannot open a handle to a missing file.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  let expectedByteCount = 0;
  return {
    async writeChunk(bytes) {
      handle.writeBytes(bytes);
      expectedByteCount += bytes.length;
    },
    async close() {
      handle.close();
      if (file.size !== expectedByteCount) {
        throw new Error(`Expected ${expectedByteCount} bytes in ${path}, found ${file.size}`);
      }
    },
  };
}

async function deletePath(path: StoragePath): Promise<void> {
  // `exists` is false for an entry of the other kind, and `delete` throws for a missing one.
  const entry = [getFile(path), new Directory(...resolvePath(path))].find(({ exists }) => exists);
  entry?.delete();
}

export const fileStorage: FileStorage = {
  openWriter,
  deletePath,
  getUri: (path) => getFile(path).uri,
  readBytes: async (path) => getFile(path).bytes(),
  readBase64: async (path) => getFile(path).base64(),
  // iOS may return null, although the type does not say so.
  getFreeByteCount: async () => (Paths.availableDiskSpace as number | null) ?? null,

  async getByteCount(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async writeBytes(path, bytes) {
    const writer = await openWriter(path);
    await writer.writeChunk(bytes).finally(writer.close);
  },

  async openReader(path) {
    const file = getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      async readChunk(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  copyFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(prepareDestination(destinationPath)),

  // The cache and the documents share a volume, so this is an atomic rename.
  importFile: async (temporaryUri, destinationPath) =>
    new File(temporaryUri).move(prepareDestination(destinationPath)),

  getCameraFilePath: (temporaryUri) => `cache/Camera/${getBaseName(temporaryUri)}`,

  async deleteUnimportedFiles() {
    await Promise.all(NATIVE_TEMPORARY_DIRECTORIES.map((name) => deletePath(`cache/${name}`)));
  },
};
