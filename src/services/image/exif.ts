import type { Size } from '@/types/geometry.types';
import type { Readings } from '@/types/photo.types';
import { hasCoordinates } from '@/utils/geo';
import { formatLocalTime, formatUtcOffset } from '@/utils/localTime';

import { encodeExif, type ExifEntry } from './exifEncoding';
import { createApp1Segment } from './jpegSegments';

const TAGS = {
  Orientation: 0x0112,
  XResolution: 0x011a,
  YResolution: 0x011b,
  ResolutionUnit: 0x0128,
  YCbCrPositioning: 0x0213,
  ExifVersion: 0x9000,
  DateTimeOriginal: 0x9003,
  DateTimeDigitized: 0x9004,
  OffsetTimeOriginal: 0x9011,
  OffsetTimeDigitized: 0x9012,
  ComponentsConfiguration: 0x9101,
  FlashpixVersion: 0xa000,
  ColorSpace: 0xa001,
  PixelXDimension: 0xa002,
  PixelYDimension: 0xa003,
  ImageUniqueID: 0xa420,
  GPSVersionID: 0,
  GPSLatitudeRef: 1,
  GPSLatitude: 2,
  GPSLongitudeRef: 3,
  GPSLongitude: 4,
  GPSAltitudeRef: 5,
  GPSAltitude: 6,
  GPSImgDirectionRef: 16,
  GPSImgDirection: 17,
  GPSMapDatum: 18,
  GPSHPositioningError: 31,
};

const COLOR_SPACES = { srgb: 1, uncalibrated: 0xffff };

/** Upright pixels, and the standard's default for each tag that it requires. */
const IMAGE_ENTRIES: ExifEntry[] = [
  [TAGS.Orientation, 'short', [1]],
  [TAGS.XResolution, 'rational', [72, 1]],
  [TAGS.YResolution, 'rational', [72, 1]],
  [TAGS.ResolutionUnit, 'short', [2]],
  [TAGS.YCbCrPositioning, 'short', [1]],
];

/** 0.0001 arc seconds is about 3 mm. */
const STEPS_PER_ARC_SECOND = 10_000;
const STEPS_PER_ARC_MINUTE = 60 * STEPS_PER_ARC_SECOND;
const STEPS_PER_DEGREE = 60 * STEPS_PER_ARC_MINUTE;

interface ExifContent {
  photoId: string;
  readings: Readings;
  size: Size;
  includesPosition: boolean;
  hasColorProfile: boolean;
}

function convertToRational(value: number): number[] {
  return [Math.round(Math.abs(value) * 1000), 1000];
}

function convertToDmsRationals(degrees: number): number[] {
  const steps = Math.round(Math.abs(degrees) * STEPS_PER_DEGREE);
  return [
    [Math.floor(steps / STEPS_PER_DEGREE), 1],
    [Math.floor(steps / STEPS_PER_ARC_MINUTE) % 60, 1],
    [steps % STEPS_PER_ARC_MINUTE, STEPS_PER_ARC_SECOND],
  ].flat();
}

function listGpsEntries({ readings, includesPosition }: ExifContent): ExifEntry[] {
  const entries: ExifEntry[] = [];
  if (includesPosition && hasCoordinates(readings)) {
    entries.push(
      [TAGS.GPSMapDatum, 'ascii', 'WGS-84'],
      [TAGS.GPSLatitudeRef, 'ascii', readings.lat < 0 ? 'S' : 'N'],
      [TAGS.GPSLatitude, 'rational', convertToDmsRationals(readings.lat)],
      [TAGS.GPSLongitudeRef, 'ascii', readings.lon < 0 ? 'W' : 'E'],
      [TAGS.GPSLongitude, 'rational', convertToDmsRationals(readings.lon)],
    );
  }
  if (includesPosition && readings.altitudeM !== null) {
    entries.push(
      [TAGS.GPSAltitudeRef, 'byte', [readings.altitudeM < 0 ? 1 : 0]],
      [TAGS.GPSAltitude, 'rational', convertToRational(readings.altitudeM)],
    );
  }
  if (includesPosition && readings.accuracyM !== null) {
    entries.push([TAGS.GPSHPositioningError, 'rational', convertToRational(readings.accuracyM)]);
  }
  if (readings.headingDeg !== null) {
    entries.push(
      [TAGS.GPSImgDirectionRef, 'ascii', readings.isHeadingMagnetic ? 'M' : 'T'],
      [TAGS.GPSImgDirection, 'rational', convertToRational(readings.headingDeg)],
    );
  }
  return entries.length > 0 ? [[TAGS.GPSVersionID, 'byte', [2, 3, 0, 0]], ...entries] : [];
}

function listExifEntries({ photoId, readings, size, hasColorProfile }: ExifContent): ExifEntry[] {
  const localTime = formatLocalTime(readings, 'yyyy:MM:dd HH:mm:ss');
  const utcOffset = formatUtcOffset(readings.tzOffsetMin);
  return [
    [TAGS.ExifVersion, 'undefined', '0231'],
    [TAGS.FlashpixVersion, 'undefined', '0100'],
    [TAGS.ComponentsConfiguration, 'undefined', [1, 2, 3, 0]],
    [TAGS.ColorSpace, 'short', [hasColorProfile ? COLOR_SPACES.uncalibrated : COLOR_SPACES.srgb]],
    [TAGS.DateTimeOriginal, 'ascii', localTime],
    [TAGS.DateTimeDigitized, 'ascii', localTime],
    [TAGS.OffsetTimeOriginal, 'ascii', utcOffset],
    [TAGS.OffsetTimeDigitized, 'ascii', utcOffset],
    [TAGS.PixelXDimension, 'long', [size.width]],
    [TAGS.PixelYDimension, 'long', [size.height]],
    // EXIF defines this tag as 32 hexadecimal digits.
    [TAGS.ImageUniqueID, 'ascii', photoId.replaceAll('-', '')],
  ];
}

/** Unknown values get no tag. */
export function createExifSegment(content: ExifContent): Uint8Array {
  return createApp1Segment(
    encodeExif({
      image: IMAGE_ENTRIES,
      exif: listExifEntries(content),
      gps: listGpsEntries(content),
    }),
  );
}
