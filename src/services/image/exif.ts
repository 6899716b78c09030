import { strToU8 } from 'fflate';
import piexif from 'piexifjs';

import type { Size } from '@/types/geometry.types';
import type { Readings } from '@/types/photo.types';
import { hasCoordinates } from '@/utils/geo';
import { formatLocalTime, formatUtcOffset } from '@/utils/localTime';

import { createApp1Segment } from './jpegSegments';

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

/** piexifjs predates EXIF 2.31, so its public tag table is extended with the offset tags. */
const OFFSET_TIME_TAGS = {
  OffsetTime: 0x9010,
  OffsetTimeOriginal: 0x9011,
  OffsetTimeDigitized: 0x9012,
};
for (const [name, tag] of Object.entries(OFFSET_TIME_TAGS)) {
  piexif.TAGS.Exif[tag] = { name, type: 'Ascii' };
}

const UPRIGHT_ORIENTATION = 1;

/** 0.0001 arc seconds is about 3 mm. */
const STEPS_PER_ARC_SECOND = 10_000;
const STEPS_PER_ARC_MINUTE = 60 * STEPS_PER_ARC_SECOND;
const STEPS_PER_DEGREE = 60 * STEPS_PER_ARC_MINUTE;

type Rational = [numerator: number, denominator: number];
type Tags = Record<number, string | number | number[] | Rational[]>;

interface ExifContent {
  photoId: string;
  readings: Readings;
  size: Size;
  includesPosition: boolean;
}

function encodeRational(value: number): Rational {
  return [Math.round(Math.abs(value) * 1000), 1000];
}

function encodeAngle(degrees: number): Rational[] {
  const steps = Math.round(Math.abs(degrees) * STEPS_PER_DEGREE);
  return [
    [Math.floor(steps / STEPS_PER_DEGREE), 1],
    [Math.floor(steps / STEPS_PER_ARC_MINUTE) % 60, 1],
    [steps % STEPS_PER_ARC_MINUTE, STEPS_PER_ARC_SECOND],
  ];
}

function createGpsTags({ readings, includesPosition }: ExifContent): Tags {
  const tags: Tags = {};
  if (includesPosition && hasCoordinates(readings)) {
    tags[GPSIFD.GPSMapDatum] = 'WGS-84';
    tags[GPSIFD.GPSLatitudeRef] = readings.lat < 0 ? 'S' : 'N';
    tags[GPSIFD.GPSLatitude] = encodeAngle(readings.lat);
    tags[GPSIFD.GPSLongitudeRef] = readings.lon < 0 ? 'W' : 'E';
    tags[GPSIFD.GPSLongitude] = encodeAngle(readings.lon);
  }
  if (includesPosition && readings.altitudeM !== null) {
    tags[GPSIFD.GPSAltitudeRef] = readings.altitudeM < 0 ? 1 : 0;
    tags[GPSIFD.GPSAltitude] = encodeRational(readings.altitudeM);
  }
  if (includesPosition && readings.accuracyM !== null) {
    tags[GPSIFD.GPSHPositioningError] = encodeRational(readings.accuracyM);
  }
  if (readings.headingDeg !== null) {
    tags[GPSIFD.GPSImgDirectionRef] = readings.isHeadingMagnetic ? 'M' : 'T';
    tags[GPSIFD.GPSImgDirection] = encodeRational(readings.headingDeg);
  }
  if (Object.keys(tags).length > 0) {
    tags[GPSIFD.GPSVersionID] = [2, 3, 0, 0];
  }
  return tags;
}

/** Unknown values get no tag. */
export function createExifSegment(content: ExifContent): Uint8Array {
  const { photoId, readings, size } = content;
  const localTime = formatLocalTime(readings, 'yyyy:MM:dd HH:mm:ss');
  const utcOffset = formatUtcOffset(readings.tzOffsetMin);

  const latin1Payload = piexif.dump({
    '0th': { [ImageIFD.Orientation]: UPRIGHT_ORIENTATION, [ImageIFD.DateTime]: localTime },
    Exif: {
      [ExifIFD.ExifVersion]: '0231',
      [ExifIFD.DateTimeOriginal]: localTime,
      [ExifIFD.DateTimeDigitized]: localTime,
      [ExifIFD.SubSecTimeOriginal]: formatLocalTime(readings, 'SSS'),
      [OFFSET_TIME_TAGS.OffsetTime]: utcOffset,
      [OFFSET_TIME_TAGS.OffsetTimeOriginal]: utcOffset,
      [OFFSET_TIME_TAGS.OffsetTimeDigitized]: utcOffset,
      [ExifIFD.PixelXDimension]: size.width,
      [ExifIFD.PixelYDimension]: size.height,
      // EXIF defines this tag as 32 hexadecimal digits.
      [ExifIFD.ImageUniqueID]: photoId.replaceAll('-', ''),
    },
    GPS: createGpsTags(content),
  });
  return createApp1Segment(strToU8(latin1Payload, true));
}
