import { concatenateBytes, createDataView, hasAsciiAt } from '@/utils/bytes';

const MARKER_PREFIX = 0xff;
const APP0_MARKER = 0xe0;
const APP1_MARKER = 0xe1;
const APP2_MARKER = 0xe2;
const START_OF_SCAN_MARKER = 0xda;
const END_OF_IMAGE_MARKER = 0xd9;

const START_OF_IMAGE = Uint8Array.of(MARKER_PREFIX, 0xd8);

/** A segment starts with a 2-byte marker and a 2-byte length that includes itself. */
const SEGMENT_HEADER_LENGTH = 4;

function splitJpeg(bytes: Uint8Array) {
  const view = createDataView(bytes);
  const headerSegments: Uint8Array[] = [];
  let offset = START_OF_IMAGE.length;

  while (offset + SEGMENT_HEADER_LENGTH <= bytes.length && bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === START_OF_SCAN_MARKER) {
      break;
    }
    // A repeated prefix is a fill byte.
    const length = marker === MARKER_PREFIX ? 1 : 2 + view.getUint16(offset + 2);
    headerSegments.push(bytes.subarray(offset, offset + length));
    offset += length;
  }
  return { headerSegments, scanBytes: bytes.subarray(offset) };
}

function isColorProfile(segment: Uint8Array): boolean {
  return segment[1] === APP2_MARKER && hasAsciiAt(segment, SEGMENT_HEADER_LENGTH, 'ICC_PROFILE');
}

export function separateColorProfile(jpegBytes: Uint8Array) {
  const { headerSegments, scanBytes } = splitJpeg(jpegBytes);
  const profileSegments = headerSegments.filter(isColorProfile);
  const otherSegments = headerSegments.filter((segment) => !isColorProfile(segment));
  const untaggedBytes =
    profileSegments.length === 0
      ? jpegBytes
      : concatenateBytes([START_OF_IMAGE, ...otherSegments, scanBytes]);
  return { untaggedBytes, profileSegments };
}

/** Replaces the encoder's JFIF header and color profile with `metadataSegments`. */
export function replaceMetadata(jpegBytes: Uint8Array, metadataSegments: Uint8Array[]): Uint8Array {
  const { headerSegments, scanBytes } = splitJpeg(jpegBytes);
  const codingSegments = headerSegments.filter(
    (segment) => segment[1] !== APP0_MARKER && !isColorProfile(segment),
  );
  return concatenateBytes([START_OF_IMAGE, ...metadataSegments, ...codingSegments, scanBytes]);
}

export function createApp1Segment(payload: Uint8Array): Uint8Array {
  const header = Uint8Array.of(MARKER_PREFIX, APP1_MARKER, 0, 0);
  createDataView(header).setUint16(2, payload.length + 2);
  return concatenateBytes([header, payload]);
}

/** A truncated JPEG lacks the end marker, and Skia decodes it without an error. */
export function hasJpegEndMarker(jpegBytes: Uint8Array): boolean {
  const { scanBytes } = splitJpeg(jpegBytes);
  for (let index = scanBytes.length - 1; index > 0; index -= 1) {
    if (scanBytes[index] === END_OF_IMAGE_MARKER && scanBytes[index - 1] === MARKER_PREFIX) {
      return true;
    }
  }
  return false;
}
