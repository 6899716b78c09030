import { STAMP_FIELD_LABELS } from '@/constants/template';
import type { StampContent, StampLine } from '@/types/stamp.types';
import type { StampField, StampFieldKey, StampStyle } from '@/types/template.types';
import { formatAddress, formatNearestPlace, formatWeather } from '@/utils/format/annotations';
import { formatAccuracy, formatAltitude } from '@/utils/format/measures';
import {
  EXTERNAL_SOURCE_MARK,
  formatCaptureTime,
  formatHeading,
  formatPosition,
} from '@/utils/format/readings';
import { normalizeLine } from '@/utils/text';

type FieldFormatter = (content: StampContent, style: StampStyle) => string | string[] | null;

const FIELD_FORMATTERS: Record<StampFieldKey, FieldFormatter> = {
  coords: (content, { coordFormat }) => formatPosition(content, coordFormat),
  accuracy: ({ accuracyM }, { units }) => formatAccuracy(accuracyM, units),
  datetime: (content, { dateFormat }) => formatCaptureTime(content, dateFormat),
  heading: (content) => formatHeading(content),
  altitude: ({ altitudeM }, { units }) => formatAltitude(altitudeM, units),
  address: (content) => formatAddress(content),
  weather: (content, { units }) => formatWeather(content, units),
  project: ({ projectName }) => projectName,
  custom: ({ customText }) => customText,
  note: ({ note }) => normalizeLine(note),
  nearestPlace: (content, { units }) => formatNearestPlace(content, units),
  photoNumber: ({ photoNumber }) => String(photoNumber),
  siteRef: ({ siteRef }) => siteRef,
};

/** Identifies the values that are ambiguous in a layout without labels. */
const UNLABELED_PREFIXES: Partial<Record<StampFieldKey, string>> = {
  altitude: 'Alt ',
  photoNumber: 'Photo ',
  siteRef: 'Ref ',
};

/** The fields computed from the fix, in order of preference for the external-source mark. */
const FIX_DERIVED_KEYS: StampFieldKey[] = [
  'coords',
  'address',
  'nearestPlace',
  'accuracy',
  'altitude',
];

export function sortFields(fields: StampField[]): StampField[] {
  return [...fields].sort((first, second) => first.order - second.order);
}

export function isFieldVisible(style: StampStyle, key: StampFieldKey): boolean {
  return style.fields.some((field) => field.key === key && field.visible);
}

/** Returns no value for an unknown or empty field, and one per line for the custom text. */
export function formatFieldValues(
  key: StampFieldKey,
  content: StampContent,
  style: StampStyle,
): string[] {
  return [FIELD_FORMATTERS[key](content, style) ?? ''].flat().filter((value) => value !== '');
}

function buildFieldLines(
  key: StampFieldKey,
  content: StampContent,
  style: StampStyle,
): StampLine[] {
  const prefix = style.layout === 'full-width-band' ? '' : (UNLABELED_PREFIXES[key] ?? '');
  return formatFieldValues(key, content, style).map((value) => ({
    key,
    label: key === 'custom' ? '' : STAMP_FIELD_LABELS[key],
    text: `${prefix}${value}`,
  }));
}

/** The coordinates carry the mark themselves; hiding them must not hide it. */
function markExternalSource(lines: StampLine[]): StampLine[] {
  const markedKey = FIX_DERIVED_KEYS.find((key) => lines.some((line) => line.key === key));
  return lines.map((line) =>
    line.key === markedKey && markedKey !== 'coords'
      ? { ...line, text: `${line.text} ${EXTERNAL_SOURCE_MARK}` }
      : line,
  );
}

/** Returns one line per visible field that has a value, in the template's order. */
export function buildStampLines(content: StampContent, style: StampStyle): StampLine[] {
  const isAddressDrawn = content.address !== null && isFieldVisible(style, 'address');
  const lines = sortFields(style.fields)
    .filter(({ key, visible }) => visible && !(key === 'nearestPlace' && isAddressDrawn))
    .flatMap(({ key }) => buildFieldLines(key, content, style));
  return content.isExternalSource ? markExternalSource(lines) : lines;
}
