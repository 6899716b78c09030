import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/*
 * The part of expo-file-system that the phone adapter uses, over real files. As in the native
 * source, no parent directory is created implicitly, a handle needs an existing file, and deleting
 * a missing entry or moving onto an existing one throws.
 */

export const nativeState = { rootDirectory: '', maxWriteLength: Infinity };

class Entry {
  constructor(base, ...segments) {
    this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...segments);
    this.uri = pathToFileURL(this.path).href;
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates, idempotent }) {
    fs.mkdirSync(this.path, { recursive: intermediates && idempotent });
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  create({ overwrite }) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      close: () => fs.closeSync(descriptor),
      writeBytes: (bytes) =>
        fs.writeSync(descriptor, bytes.subarray(0, nativeState.maxWriteLength)),
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
    };
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  availableDiskSpace: null,
  get cache() {
    return new Directory({ path: nativeState.rootDirectory }, 'cache');
  },
  get document() {
    return new Directory({ path: nativeState.rootDirectory }, 'documents');
  },
};
