/**
 * A path relative to app storage, starting with `documents/` or `cache/`. Rows never hold
 * absolute paths, because iOS moves the app's container on update.
 */
export type StoragePath = string;

export interface SequentialWriter {
  writeChunk(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface RandomAccessReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readChunk(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/**
 * Every method that creates a file also creates its parent directories. Returned byte arrays
 * span their whole buffer, because Skia ignores a view's offset.
 */
export interface FileStorage {
  /** An absolute URI for image views and native modules. It must not be stored. */
  getUri(path: StoragePath): string;
  /** Resolves to null when no file exists at `path`. */
  getByteCount(path: StoragePath): Promise<number | null>;
  /** Resolves to null when the system does not report free space. */
  getFreeByteCount(): Promise<number | null>;
  readBytes(path: StoragePath): Promise<Uint8Array>;
  /** Only for the printer, which needs data URLs. */
  readBase64(path: StoragePath): Promise<string>;
  writeBytes(path: StoragePath, bytes: Uint8Array): Promise<void>;
  openReader(path: StoragePath): Promise<RandomAccessReader>;
  openWriter(path: StoragePath): Promise<SequentialWriter>;
  copyFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  /**
   * Moves a temporary file from the camera, printer or a picker into app storage. The file at
   * `destinationPath` is complete or absent, never partial.
   */
  importFile(temporaryUri: string, destinationPath: StoragePath): Promise<void>;
  /** The inverse of `getUri` for a file that the camera wrote. */
  getCameraFilePath(temporaryUri: string): StoragePath;
  /** Deletes a file, or a directory recursively. A missing path is not an error. */
  deletePath(path: StoragePath): Promise<void>;
  /** Deletes the temporary files of the camera, printer and pickers that were never imported. */
  deleteUnimportedFiles(): Promise<void>;
}

export interface PickedFile {
  temporaryUri: string;
  name: string;
}

/** Cancelling resolves to null or an empty array. */
export interface FilePicker {
  pickImageFromGallery(): Promise<PickedFile | null>;
  pickImageFromFiles(): Promise<PickedFile | null>;
  pickArchives(): Promise<PickedFile[]>;
}
