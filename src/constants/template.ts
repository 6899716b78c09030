import type { StampFieldKey, StampStyle } from '@/types/template.types';

export const STAMP_LAYOUTS = [
  'bottom-bar',
  'top-left-block',
  'bottom-right-card',
  'full-width-band',
] as const;

/** In the order of the starter template. */
export const STAMP_FIELD_KEYS = [
  'coords',
  'accuracy',
  'datetime',
  'heading',
  'altitude',
  'address',
  'weather',
  'project',
  'custom',
  'note',
  'nearestPlace',
  'photoNumber',
  'siteRef',
] as const;

export const STAMP_FIELD_LABELS: Record<StampFieldKey, string> = {
  coords: 'Coordinates',
  accuracy: 'Accuracy',
  datetime: 'Date and time',
  heading: 'Heading',
  altitude: 'Altitude',
  address: 'Address',
  weather: 'Weather',
  project: 'Project',
  custom: 'Custom text',
  note: 'Note',
  nearestPlace: 'Nearest place',
  photoNumber: 'Photo number',
  siteRef: 'Site reference',
};

export const STAMP_FONT_FAMILIES = [
  'Roboto Slab',
  'Space Mono',
  'Noto Sans',
  'Roboto Condensed',
] as const;

export const COORDINATE_FORMATS = ['dec', 'dms', 'utm', 'mgrs'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const LOGO_POSITIONS = ['top-left', 'top-right', 'bottom-left', 'bottom-right'] as const;

/** date-fns patterns. Only presets are offered, because an invalid pattern throws. */
export const DATE_FORMATS = [
  'yyyy-MM-dd HH:mm',
  'yyyy-MM-dd HH:mm:ss',
  'd MMM yyyy HH:mm',
  'dd/MM/yyyy HH:mm',
  'dd.MM.yyyy HH:mm',
  'MM/dd/yyyy h:mm a',
  'MMM d, yyyy h:mm:ss a',
] as const;

export const TEMPLATE_NUMBER_RANGES = {
  fontSizePt: { min: 10, max: 32, step: 1 },
  lineSpacing: { min: 1, max: 2, step: 0.05 },
  bgOpacity: { min: 0, max: 100, step: 1 },
  logoScalePct: { min: 5, max: 30, step: 1 },
} as const;

const INITIALLY_HIDDEN_FIELD_KEYS: string[] = ['nearestPlace', 'photoNumber', 'siteRef'];

export const STARTER_TEMPLATE_NAME = 'Standard';

export const STARTER_STAMP_STYLE: StampStyle = {
  layout: 'bottom-bar',
  fields: STAMP_FIELD_KEYS.map((key, order) => ({
    key,
    visible: !INITIALLY_HIDDEN_FIELD_KEYS.includes(key),
    order,
  })),
  fontFamily: 'Roboto Slab',
  fontSizePt: 12,
  lineSpacing: 1.25,
  bgOpacity: 70,
  textColor: '#FFFFFF',
  coordFormat: 'dec',
  dateFormat: 'yyyy-MM-dd HH:mm',
  units: 'metric',
  customLines: [],
  logoUri: null,
  logoPos: 'top-right',
  logoScalePct: 15,
};
