import * as v from 'valibot';

import {
  MAX_ADDRESS_LENGTH,
  MAX_CUSTOM_LINE_COUNT,
  MAX_CUSTOM_LINE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PROJECT_DESCRIPTION_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_SITE_REFERENCE_LENGTH,
  MAX_WEATHER_LENGTH,
} from '@/constants/limits';
import {
  COORDINATE_FORMATS,
  DATE_FORMATS,
  LOGO_POSITIONS,
  STAMP_FIELD_KEYS,
  STAMP_FONT_FAMILIES,
  STAMP_LAYOUTS,
  TEMPLATE_NUMBER_RANGES,
  UNIT_SYSTEMS,
} from '@/constants/template';
import { countCharacters } from '@/utils/text';

export const ARCHIVE_FORMAT_NAME = 'plumbshot-project-archive';
export const ARCHIVE_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';

function defineNumber({ min, max }: { min: number; max: number }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function defineText(maxLength: number) {
  return v.pipe(
    v.string(),
    v.check((text) => countCharacters(text) <= maxLength),
  );
}

const idSchema = v.pipe(v.string(), v.uuid());
const finiteSchema = v.pipe(v.number(), v.finite());
const positiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => new Date(text).toJSON() === text),
);
const customLinesSchema = v.pipe(
  v.array(defineText(MAX_CUSTOM_LINE_LENGTH)),
  v.maxLength(MAX_CUSTOM_LINE_COUNT),
);

const styleSchema = v.object({
  layout: v.picklist(STAMP_LAYOUTS),
  fields: v.pipe(
    v.array(
      v.object({ key: v.picklist(STAMP_FIELD_KEYS), visible: v.boolean(), order: finiteSchema }),
    ),
    v.maxLength(STAMP_FIELD_KEYS.length),
  ),
  fontFamily: v.picklist(STAMP_FONT_FAMILIES),
  fontSizePt: defineNumber(TEMPLATE_NUMBER_RANGES.fontSizePt),
  lineSpacing: defineNumber(TEMPLATE_NUMBER_RANGES.lineSpacing),
  bgOpacity: defineNumber(TEMPLATE_NUMBER_RANGES.bgOpacity),
  textColor: v.pipe(v.string(), v.hexColor(), v.length('#RRGGBB'.length)),
  coordFormat: v.picklist(COORDINATE_FORMATS),
  dateFormat: v.picklist(DATE_FORMATS),
  units: v.picklist(UNIT_SYSTEMS),
  customLines: customLinesSchema,
  /** The name of an entry in the archive. */
  logoUri: v.nullable(v.string()),
  logoPos: v.picklist(LOGO_POSITIONS),
  logoScalePct: defineNumber(TEMPLATE_NUMBER_RANGES.logoScalePct),
});

const photoSchema = v.object({
  id: idSchema,
  photoNumber: positiveIntegerSchema,
  capturedAt: timestampSchema,
  tzOffsetMin: v.pipe(defineNumber({ min: -1440, max: 1440 }), v.integer()),
  locationStatus: v.picklist(['ok', 'no-gps', 'off']),
  lat: v.nullable(defineNumber({ min: -90, max: 90 })),
  lon: v.nullable(defineNumber({ min: -180, max: 180 })),
  accuracyM: v.nullable(finiteSchema),
  altitudeM: v.nullable(finiteSchema),
  isExternalSource: v.boolean(),
  headingDeg: v.nullable(defineNumber({ min: 0, max: 360 })),
  isHeadingMagnetic: v.boolean(),
  tiltDeg: v.nullable(finiteSchema),
  note: defineText(MAX_NOTE_LENGTH),
  customText: customLinesSchema,
  address: v.nullable(defineText(MAX_ADDRESS_LENGTH)),
  isAddressEntered: v.boolean(),
  weatherText: v.nullable(defineText(MAX_WEATHER_LENGTH)),
  tempC: v.nullable(finiteSchema),
  isWeatherEntered: v.boolean(),
  isWeatherRequested: v.boolean(),
  nearestPlace: v.nullable(
    v.object({
      name: defineText(MAX_ADDRESS_LENGTH),
      distanceM: finiteSchema,
      bearingDeg: finiteSchema,
    }),
  ),
  retakeOfPhotoId: v.nullable(idSchema),
  quality: v.picklist(['high', 'max']),
  templateId: idSchema,
  templateSnapshot: styleSchema,
  originalSha256: v.nullable(v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/))),
  originalFile: v.string(),
  /** The original already differed from `originalSha256` when the archive was made. */
  wasOriginalAltered: v.boolean(),
  /** Null for a photo that had no stamped files. */
  stamp: v.nullable(
    v.object({
      stampedFile: v.string(),
      previewFile: v.string(),
      thumbnailFile: v.string(),
      width: positiveIntegerSchema,
      height: positiveIntegerSchema,
      text: v.nullable(v.string()),
    }),
  ),
});

function hasConsistentPosition({ locationStatus, lat, lon }: ManifestPhoto): boolean {
  return [lat, lon].every((coordinate) => (coordinate !== null) === (locationStatus === 'ok'));
}

/** The part of the manifest that every version keeps. */
export const manifestHeaderSchema = v.object({
  format: v.literal(ARCHIVE_FORMAT_NAME),
  version: positiveIntegerSchema,
});

export const manifestSchema = v.object({
  ...manifestHeaderSchema.entries,
  createdAt: timestampSchema,
  partNumber: positiveIntegerSchema,
  partCount: positiveIntegerSchema,
  project: v.object({
    id: idSchema,
    name: v.pipe(defineText(MAX_PROJECT_NAME_LENGTH), v.nonEmpty()),
    description: defineText(MAX_PROJECT_DESCRIPTION_LENGTH),
    siteRef: defineText(MAX_SITE_REFERENCE_LENGTH),
    isDefault: v.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    coverPhotoId: v.nullable(idSchema),
    nextPhotoNumber: positiveIntegerSchema,
  }),
  photos: v.array(v.pipe(photoSchema, v.check(hasConsistentPosition))),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type ManifestPhoto = v.InferOutput<typeof photoSchema>;

/** Lists, without duplicates, the archive entries that `photos` refer to. */
export function listEntryNames(photos: ManifestPhoto[]): string[] {
  const entryNames = photos.flatMap(({ originalFile, stamp, templateSnapshot }) => [
    originalFile,
    ...(stamp ? [stamp.stampedFile, stamp.previewFile, stamp.thumbnailFile] : []),
    ...(templateSnapshot.logoUri === null ? [] : [templateSnapshot.logoUri]),
  ]);
  return [...new Set(entryNames)];
}
