import { STARTER_STAMP_STYLE } from '@/constants/template';
import { createInitialAnnotations } from '@/services/capture/pendingPhoto';
import type { Readings } from '@/types/photo.types';
import type { StampContent } from '@/types/stamp.types';
import type { StampFieldKey, StampStyle } from '@/types/template.types';

export const PITTSBURGH_READINGS: Readings = {
  capturedAt: '2027-01-07T19:32:05.000Z',
  tzOffsetMin: -300,
  locationStatus: 'ok',
  lat: 40.446195,
  lon: -79.948862,
  accuracyM: 4,
  altitudeM: 281,
  isExternalSource: false,
  headingDeg: 47,
  isHeadingMagnetic: false,
  tiltDeg: 0.4,
};

export const NO_FIX: Partial<Readings> = {
  locationStatus: 'no-gps',
  lat: null,
  lon: null,
  accuracyM: null,
  altitudeM: null,
};

export const TOKYO_MORNING = { capturedAt: '2027-01-07T23:30:00.000Z', tzOffsetMin: 540 };

export function createStampContent(overrides: Partial<StampContent> = {}): StampContent {
  return {
    ...PITTSBURGH_READINGS,
    ...createInitialAnnotations('', STARTER_STAMP_STYLE),
    photoNumber: 7,
    projectName: 'Bridge 12',
    siteRef: 'B-0412',
    ...overrides,
  };
}

export function createStyle(
  overrides: Partial<StampStyle> = {},
  visibility: Partial<Record<StampFieldKey, boolean>> = {},
): StampStyle {
  const fields = STARTER_STAMP_STYLE.fields.map((field) => ({
    ...field,
    visible: visibility[field.key] ?? field.visible,
  }));
  return { ...STARTER_STAMP_STYLE, fields, ...overrides };
}

export function createTaskControl() {
  return { signal: new AbortController().signal, onProgress() {} };
}
