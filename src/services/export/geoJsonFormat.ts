import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';

import type { FormatDefinition } from './formatDefinition';
import { estimateTextByteCount, PHOTO_FIELDS } from './photoFields';
import { writeTextFile } from './textFileWriter';

function createFeature(photo: Photo, project: Project) {
  return {
    type: 'Feature',
    id: photo.id,
    // RFC 7946 defines a third coordinate as ellipsoid height, so the altitude is only a property.
    geometry: { type: 'Point', coordinates: [photo.lon, photo.lat] },
    properties: Object.fromEntries(
      Object.entries(PHOTO_FIELDS).map(([name, field]) => [name, field.getValue(photo, project)]),
    ),
  };
}

export const geoJsonFormat: FormatDefinition = {
  fileNameSuffix: '.geojson',
  mimeType: 'application/geo+json',
  requiresCoordinates: true,
  estimateByteCount: estimateTextByteCount,
  maxPartPhotoCount: Infinity,
  writePart: (context) =>
    writeTextFile(context, {
      header: '{"type":"FeatureCollection","features":[\n',
      formatPhoto: (photo) => JSON.stringify(createFeature(photo, context.project)),
      separator: ',\n',
      footer: '\n]}\n',
    }),
};
