import { inflateSync, strFromU8 } from 'fflate';

import type { RandomAccessReader } from '@/types/file.types';
import { createDataView } from '@/utils/bytes';

/*
 * Entries are located through the central directory. A streaming reader finds the end of an entry
 * that macOS zipped by scanning for a signature, which gigabytes of JPEG data contain by chance.
 * Field offsets follow sections 4.3.7, 4.3.12 and 4.3.16 of PKWARE's APPNOTE.TXT.
 */
const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER_LENGTH = 30;
const MAX_DIRECTORY_BYTE_COUNT = 32_000_000;

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
const ENCRYPTED_FLAG = 0x0001;

export interface ZipEntry {
  /** Decoded as Latin-1, because archivers disagree on the encoding of non-ASCII names. */
  name: string;
  byteCount: number;
  compressedByteCount: number;
  compressionMethod: number;
  isEncrypted: boolean;
  headerOffset: number;
}

async function readExactly(reader: RandomAccessReader, offset: number, length: number) {
  if (offset + length > reader.byteCount) {
    throw new RangeError(`Cannot read ${length} bytes at offset ${offset} of ${reader.byteCount}`);
  }
  return reader.readChunk(offset, length);
}

async function readCentralDirectory(reader: RandomAccessReader): Promise<Uint8Array> {
  const tailLength = Math.min(reader.byteCount, END_RECORD.length + END_RECORD.maxCommentLength);
  const tail = createDataView(await readExactly(reader, reader.byteCount - tailLength, tailLength));

  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      const directoryByteCount = tail.getUint32(offset + 12, true);
      if (directoryByteCount > MAX_DIRECTORY_BYTE_COUNT) {
        throw new RangeError(`The central directory has ${directoryByteCount} bytes`);
      }
      return readExactly(reader, tail.getUint32(offset + 16, true), directoryByteCount);
    }
  }
  throw new Error('The file has no end of central directory record');
}

export async function listZipEntries(reader: RandomAccessReader): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(reader);
  const entries: ZipEntry[] = [];

  let offset = 0;
  while (offset < directory.length) {
    const record = createDataView(directory.subarray(offset));
    if (record.getUint32(0, true) !== DIRECTORY_RECORD.signature) {
      throw new Error(`Invalid central directory record at offset ${offset}`);
    }
    const nameStart = offset + DIRECTORY_RECORD.length;
    const nameEnd = nameStart + record.getUint16(28, true);
    const extraFieldLength = record.getUint16(30, true);
    const commentLength = record.getUint16(32, true);
    entries.push({
      // Windows PowerShell writes backslashes.
      name: strFromU8(directory.subarray(nameStart, nameEnd), true).replaceAll('\\', '/'),
      isEncrypted: (record.getUint16(8, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: record.getUint16(10, true),
      compressedByteCount: record.getUint32(20, true),
      byteCount: record.getUint32(24, true),
      headerOffset: record.getUint32(42, true),
    });
    offset = nameEnd + extraFieldLength + commentLength;
  }
  return entries;
}

export function isCompressionSupported({ compressionMethod }: ZipEntry): boolean {
  return compressionMethod === STORE_METHOD || compressionMethod === DEFLATE_METHOD;
}

/** Inflates to at most `entry.byteCount` bytes. The caller verifies the content. */
export async function readZipEntry(
  reader: RandomAccessReader,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const header = createDataView(await readExactly(reader, entry.headerOffset, LOCAL_HEADER_LENGTH));
  const nameLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER_LENGTH + nameLength + extraFieldLength;

  const data = await readExactly(reader, dataOffset, entry.compressedByteCount);
  return entry.compressionMethod === STORE_METHOD
    ? data
    : inflateSync(data, { out: new Uint8Array(entry.byteCount) });
}
