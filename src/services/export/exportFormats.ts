import { archiveFormat } from '@/services/archive/archiveFormat';
import type { ExportFormat } from '@/types/export.types';

import { csvFormat } from './csvFormat';
import type { FormatDefinition } from './formatDefinition';
import { geoJsonFormat } from './geoJsonFormat';
import { imagesZipFormat } from './imagesZipFormat';
import { kmlFormat } from './kml/kmlFormat';
import { kmzFormat } from './kml/kmzFormat';
import { pdfFormat } from './pdf/pdfFormat';

export const EXPORT_FORMATS: Record<ExportFormat, FormatDefinition> = {
  pdf: pdfFormat,
  zip: imagesZipFormat,
  csv: csvFormat,
  kml: kmlFormat,
  kmz: kmzFormat,
  geojson: geoJsonFormat,
  archive: archiveFormat,
};

export function hasPictures(format: ExportFormat): boolean {
  return EXPORT_FORMATS[format].getImagePath !== undefined;
}
