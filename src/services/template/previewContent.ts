import { createInitialAnnotations } from '@/services/capture/pendingPhoto';
import type { CaptureTime } from '@/types/photo.types';
import type { StampContent } from '@/types/stamp.types';
import type { StampStyle } from '@/types/template.types';

import { normalizeStampStyle } from './templateValues';

/** The day and the hour are above 12, so that each date format looks different. */
export const PREVIEW_TIME: CaptureTime = {
  capturedAt: '2027-03-24T18:32:05.000Z',
  tzOffsetMin: -240,
};

/** Example values for a template preview. Every field has one, so that each switch shows its effect. */
export function createPreviewContent(style: StampStyle): StampContent {
  return {
    ...PREVIEW_TIME,
    ...createInitialAnnotations('Your note', normalizeStampStyle(style)),
    locationStatus: 'ok',
    lat: 40.446195,
    lon: -79.948862,
    accuracyM: 4,
    altitudeM: 281,
    isExternalSource: false,
    headingDeg: 47,
    isHeadingMagnetic: false,
    tiltDeg: 0,
    address: '4400 Forbes Avenue, Pittsburgh',
    weatherText: 'Clear',
    tempC: 18,
    nearestPlace: { name: 'Bloomfield', distanceM: 1600, bearingDeg: 175 },
    photoNumber: 7,
    projectName: 'Project name',
    siteRef: 'A-104',
  };
}
