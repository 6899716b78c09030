import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import { createPhotoFileName } from '@/utils/fileNames';
import { formatAddress, formatNearestPlace, formatWeather } from '@/utils/format/annotations';
import { formatPosition } from '@/utils/format/readings';
import { formatIsoWithOffset } from '@/utils/localTime';

interface FieldDefinition {
  /** The names are those of KML's `SimpleField`. */
  type: 'string' | 'double' | 'int';
  getValue: (photo: Photo, project: Project) => string | number | null;
}

function getHeadingReference({ headingDeg, isHeadingMagnetic }: Photo): string | null {
  if (headingDeg === null) {
    return null;
  }
  return isHeadingMagnetic ? 'magnetic' : 'true';
}

/** The machine-readable fields of CSV, KML, KMZ and GeoJSON. Units are always metric. */
export const PHOTO_FIELDS = {
  id: { type: 'string', getValue: (photo) => photo.id },
  project: { type: 'string', getValue: (_, project) => project.name },
  site_ref: { type: 'string', getValue: (_, project) => project.siteRef || null },
  photo_number: { type: 'int', getValue: (photo) => photo.photoNumber },
  file_name: { type: 'string', getValue: (photo, { name }) => createPhotoFileName(name, photo) },
  captured_at: { type: 'string', getValue: (photo) => formatIsoWithOffset(photo) },
  lat: { type: 'double', getValue: (photo) => photo.lat },
  lon: { type: 'double', getValue: (photo) => photo.lon },
  position: {
    type: 'string',
    getValue: (photo) => formatPosition(photo, photo.templateSnapshot.coordFormat),
  },
  accuracy_m: { type: 'double', getValue: (photo) => photo.accuracyM },
  altitude_m: { type: 'double', getValue: (photo) => photo.altitudeM },
  heading_deg: { type: 'double', getValue: (photo) => photo.headingDeg },
  heading_ref: { type: 'string', getValue: getHeadingReference },
  tilt_deg: { type: 'double', getValue: (photo) => photo.tiltDeg },
  address: { type: 'string', getValue: (photo) => formatAddress(photo) },
  nearest_place: { type: 'string', getValue: (photo) => formatNearestPlace(photo, 'metric') },
  weather: { type: 'string', getValue: (photo) => formatWeather(photo, 'metric') },
  temp_c: { type: 'double', getValue: (photo) => photo.tempC },
  note: { type: 'string', getValue: (photo) => photo.note || null },
  custom_text: { type: 'string', getValue: (photo) => photo.customText.join('\n') || null },
  retake_of: { type: 'string', getValue: (photo) => photo.retakeOfPhotoId },
  original_sha256: { type: 'string', getValue: (photo) => photo.originalSha256 },
} satisfies Record<string, FieldDefinition>;

export type PhotoFieldName = keyof typeof PHOTO_FIELDS;

/** Allows for the longest escaped form of the note, which KML holds twice. */
export function estimateTextByteCount(photo: Photo): number {
  return 2500 + 16 * photo.note.length;
}
