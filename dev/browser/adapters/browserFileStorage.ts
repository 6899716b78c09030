import type { FileStorage, StoragePath } from '@/types/file.types';
import { getBaseName } from '@/utils/fileNames';

import { useDevState } from '../devState';
import { fetchBlob } from './httpFiles';

/* App storage is the origin private file system. public/storageWorker.js serves it at this prefix. */
const STORAGE_URL_PREFIX = '/app-storage/';

/** The blob URLs of pictures that could not be stored. */
const cameraFileUrls = new Map<StoragePath, string>();

export async function startStorageWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/storageWorker.js');
  const registration = await serviceWorker.ready;
  if (!serviceWorker.controller) {
    const takeover = new Promise((resolve) =>
      serviceWorker.addEventListener('controllerchange', resolve),
    );
    registration.active?.postMessage('claim');
    await takeover;
  }
}

/** Also deletes the database, so it must run before SQLite is opened. */
export async function deleteAllAppData(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) {
    await root.removeEntry(name, { recursive: true });
  }
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

async function getParentDirectory(path: StoragePath, options?: { create: boolean }) {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').slice(0, -1)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

async function getFileHandle(path: StoragePath, options?: { create: boolean }) {
  return (await getParentDirectory(path, options)).getFileHandle(getBaseName(path), options);
}

async function getFile(path: StoragePath): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

function consumeFreeBytes(byteCount: number): void {
  const { freeBytes } = useDevState.getState();
  if (freeBytes === null) {
    return;
  }
  if (byteCount > freeBytes) {
    throw new Error(`Cannot write ${byteCount} bytes with freeBytes at ${freeBytes}`);
  }
  useDevState.setState({ freeBytes: freeBytes - byteCount });
}

async function createWritable(path: StoragePath) {
  return (await getFileHandle(path, { create: true })).createWritable();
}

async function writeBlob(path: StoragePath, blob: Blob): Promise<void> {
  consumeFreeBytes(blob.size);
  const writable = await createWritable(path);
  await writable.write(blob);
  await writable.close();
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export const browserFileStorage: FileStorage = {
  getUri: (path) => cameraFileUrls.get(path) ?? STORAGE_URL_PREFIX + encodeURI(path),
  readBytes: async (path) => readBlobBytes(await getFile(path)),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  copyFile: async (sourcePath, destinationPath) =>
    writeBlob(destinationPath, await getFile(sourcePath)),

  // A file is empty until its writer closes, so an interrupted write counts as no file.
  getByteCount: (path) => getFile(path).then((file) => file.size || null, ignoreNotFound),

  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return useDevState.getState().freeBytes ?? quota - usage;
  },

  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await getFile(path));
    await new Promise((resolve, reject) => {
      reader.onload = resolve;
      reader.onerror = reject;
    });
    const dataUrl = String(reader.result);
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },

  async openReader(path) {
    const file = await getFile(path);
    return {
      byteCount: file.size,
      readChunk: (offset, length) => readBlobBytes(file.slice(offset, offset + length)),
      async close() {},
    };
  },

  async openWriter(path) {
    const writable = await createWritable(path);
    return {
      async writeChunk(bytes) {
        consumeFreeBytes(bytes.length);
        await writable.write(bytes as Uint8Array<ArrayBuffer>);
      },
      close: () => writable.close(),
    };
  },

  async importFile(temporaryUri, destinationPath) {
    await writeBlob(destinationPath, await fetchBlob(temporaryUri));
    URL.revokeObjectURL(temporaryUri);
  },

  async deletePath(path) {
    const directory = await getParentDirectory(path).catch(ignoreNotFound);
    await directory?.removeEntry(getBaseName(path), { recursive: true }).catch(ignoreNotFound);
  },

  getCameraFilePath(temporaryUri) {
    const path = `cache/camera/${crypto.randomUUID()}`;
    cameraFileUrls.set(path, temporaryUri);
    return path;
  },

  // Temporary files are blob URLs, which do not outlive the page.
  async deleteUnimportedFiles() {},
};
