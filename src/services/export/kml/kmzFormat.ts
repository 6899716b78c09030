import type { FormatDefinition, PartContext } from '@/services/export/formatDefinition';
import { createImageEntry } from '@/services/export/imagesZipFormat';
import { estimateTextByteCount } from '@/services/export/photoFields';
import { listPhotoDetails } from '@/services/photo/photoDetails';
import { MAX_ZIP_ENTRY_COUNT, writeZipFile, type ZipInput } from '@/services/zip/zipWriter';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import { createAsciiPhotoFileName } from '@/utils/fileNames';
import { fitSize } from '@/utils/geometry';
import { convertTextToHtml, type Markup, markup } from '@/utils/markup';

import { createKmlHeader, createPlacemark, KML_FOOTER } from './kmlDocument';
import { type MarkerShape, renderMarkerIcon } from './markerIcon';

const BALLOON_IMAGE_BOUNDS = { width: 480, height: 480 };

/** ASCII only, because viewers disagree on the encoding of other names inside a KMZ. */
const getImageEntryName = (photo: Photo) => `photos/${createAsciiPhotoFileName(photo)}`;
const getMarkerEntryName = (shape: MarkerShape) => `markers/${shape}.png`;

function createBalloon(photo: Photo, project: Project): Markup {
  const { width, height } = fitSize(photo, BALLOON_IMAGE_BOUNDS);
  const rows = listPhotoDetails(photo, project).map(
    ({ label, text }) =>
      markup`<tr><td><b>${label}</b></td><td>${convertTextToHtml(text)}</td></tr>`,
  );
  return markup`<img src="${getImageEntryName(photo)}" width="${Math.round(width)}" height="${Math.round(height)}"/>
<p><b>Photo ${photo.photoNumber}</b> ${convertTextToHtml(photo.note)}</p>
<table>${rows}</table>`;
}

function createMarkerStyle({ headingDeg }: Photo): Markup {
  const heading = headingDeg !== null && markup`<heading>${headingDeg}</heading>`;
  const iconName = getMarkerEntryName(headingDeg === null ? 'dot' : 'arrow');
  return markup`<Style><IconStyle>${heading}<Icon><href>${iconName}</href></Icon></IconStyle></Style>`;
}

function encodeDocument(context: PartContext): Uint8Array {
  const { project, photos } = context;
  const placemarks = photos.map((photo) =>
    createPlacemark(photo, project, createBalloon(photo, project), createMarkerStyle(photo)),
  );
  return new TextEncoder().encode(createKmlHeader(context) + placemarks.join('') + KML_FOOTER);
}

function createMarkerEntry(shape: MarkerShape): ZipInput {
  return { name: getMarkerEntryName(shape), readBytes: async () => renderMarkerIcon(shape) };
}

export const kmzFormat: FormatDefinition = {
  fileNameSuffix: '.kmz',
  mimeType: 'application/vnd.google-earth.kmz',
  requiresCoordinates: true,
  getImagePath: (photo) => photo.previewUri,
  estimateByteCount: (photo) => photo.previewByteCount + 2 * estimateTextByteCount(photo),
  maxPartPhotoCount: MAX_ZIP_ENTRY_COUNT - 3,
  writePart: (context) =>
    writeZipFile(context.services.files, context.outputPath, [
      // Viewers open the first KML entry.
      { name: 'doc.kml', readBytes: async () => encodeDocument(context) },
      createMarkerEntry('arrow'),
      createMarkerEntry('dot'),
      ...context.photos.map((photo) =>
        createImageEntry(context, photo, getImageEntryName(photo), 'previewUri'),
      ),
    ]),
};
