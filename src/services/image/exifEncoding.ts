import { concatenateBytes, createDataView } from '@/utils/bytes';

/*
 * Encodes big-endian TIFF directories (EXIF 2.31, section 4.6). The pure JavaScript EXIF writers
 * lack the time offset tags and emit directories that fail validation.
 */

const EXIF_HEADER = new TextEncoder().encode('Exif\0\0');
const TIFF_HEADER = Uint8Array.of(0x4d, 0x4d, 0, 42, 0, 0, 0, 8);
const ENTRY_LENGTH = 12;
const MAX_INLINE_VALUE_LENGTH = 4;
const EXIF_POINTER_TAG = 0x8769;
const GPS_POINTER_TAG = 0x8825;

/** A rational is two 4-byte integers: numerator, then denominator. */
const VALUE_TYPES = {
  byte: { code: 1, integerSize: 1, valueSize: 1 },
  ascii: { code: 2, integerSize: 1, valueSize: 1 },
  short: { code: 3, integerSize: 2, valueSize: 2 },
  long: { code: 4, integerSize: 4, valueSize: 4 },
  rational: { code: 5, integerSize: 4, valueSize: 8 },
  undefined: { code: 7, integerSize: 1, valueSize: 1 },
};

export type ExifEntry = [tag: number, type: keyof typeof VALUE_TYPES, value: string | number[]];

function encodeValue([, type, value]: ExifEntry): Uint8Array {
  if (typeof value === 'string') {
    return new TextEncoder().encode(type === 'ascii' ? `${value}\0` : value);
  }
  const encodedIntegers = value.map((integer) => {
    const bytes = new Uint8Array(4);
    createDataView(bytes).setUint32(0, integer);
    return bytes.subarray(-VALUE_TYPES[type].integerSize);
  });
  return concatenateBytes(encodedIntegers);
}

/** `directoryOffset` is the directory's position after the start of the TIFF header. */
function encodeDirectory(entries: ExifEntry[], directoryOffset: number): Uint8Array {
  // The entry count, the entries, and a zero offset for "no next directory".
  const table = new Uint8Array(2 + entries.length * ENTRY_LENGTH + 4);
  const view = createDataView(table);
  const longValues: Uint8Array[] = [];
  let valueOffset = directoryOffset + table.length;

  view.setUint16(0, entries.length);
  const sortedEntries = [...entries].sort(([firstTag], [secondTag]) => firstTag - secondTag);
  sortedEntries.forEach((entry, index) => {
    const [tag, type] = entry;
    const value = encodeValue(entry);
    const entryOffset = 2 + index * ENTRY_LENGTH;
    view.setUint16(entryOffset, tag);
    view.setUint16(entryOffset + 2, VALUE_TYPES[type].code);
    view.setUint32(entryOffset + 4, value.length / VALUE_TYPES[type].valueSize);
    if (value.length <= MAX_INLINE_VALUE_LENGTH) {
      table.set(value, entryOffset + 8);
    } else {
      view.setUint32(entryOffset + 8, valueOffset);
      const wordPadding = new Uint8Array(value.length % 2);
      longValues.push(value, wordPadding);
      valueOffset += value.length + wordPadding.length;
    }
  });
  return concatenateBytes([table, ...longValues]);
}

/** Returns the payload of an APP1 segment. An empty `gps` directory is left out. */
export function encodeExif({
  image,
  exif,
  gps,
}: Record<'image' | 'exif' | 'gps', ExifEntry[]>): Uint8Array {
  function encodeImageDirectory(exifOffset: number, gpsOffset: number) {
    const entries: ExifEntry[] = [...image, [EXIF_POINTER_TAG, 'long', [exifOffset]]];
    if (gps.length > 0) {
      entries.push([GPS_POINTER_TAG, 'long', [gpsOffset]]);
    }
    return encodeDirectory(entries, TIFF_HEADER.length);
  }

  // The image directory's length does not depend on the values of its pointers.
  const exifOffset = TIFF_HEADER.length + encodeImageDirectory(0, 0).length;
  const exifDirectory = encodeDirectory(exif, exifOffset);
  const gpsOffset = exifOffset + exifDirectory.length;
  const gpsDirectories = gps.length > 0 ? [encodeDirectory(gps, gpsOffset)] : [];
  return concatenateBytes([
    EXIF_HEADER,
    TIFF_HEADER,
    encodeImageDirectory(exifOffset, gpsOffset),
    exifDirectory,
    ...gpsDirectories,
  ]);
}
