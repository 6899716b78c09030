import type { FormatDefinition } from '@/services/export/formatDefinition';
import { estimateTextByteCount } from '@/services/export/photoFields';
import { writeTextFile } from '@/services/export/textFileWriter';
import type { Photo } from '@/types/photo.types';
import { formatAddress } from '@/utils/format/annotations';
import { EXTERNAL_SOURCE_MARK } from '@/utils/format/readings';
import { convertTextToHtml, type Markup } from '@/utils/markup';

import { createKmlHeader, createPlacemark, KML_FOOTER } from './kmlDocument';

function createDescription(photo: Photo): Markup {
  const lines = [formatAddress(photo), photo.note, photo.isExternalSource && EXTERNAL_SOURCE_MARK];
  return convertTextToHtml(lines.filter(Boolean).join('\n'));
}

export const kmlFormat: FormatDefinition = {
  fileNameSuffix: '.kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  requiresCoordinates: true,
  estimateByteCount: estimateTextByteCount,
  maxPartPhotoCount: Infinity,
  writePart: (context) =>
    writeTextFile(context, {
      header: createKmlHeader(context),
      formatPhoto: (photo) => createPlacemark(photo, context.project, createDescription(photo)),
      separator: '',
      footer: KML_FOOTER,
    }),
};
