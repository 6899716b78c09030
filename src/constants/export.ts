import type { ExportFormat, ExportOptions } from '@/types/export.types';

export const NOTHING_TO_EXPORT_MESSAGE = 'Nothing to export';

export const EXPORT_FORMAT_LABELS: Record<ExportFormat, string> = {
  pdf: 'PDF',
  zip: 'Images ZIP',
  csv: 'CSV',
  kml: 'KML',
  kmz: 'KMZ',
  geojson: 'GeoJSON',
  archive: 'Project archive',
};

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  title: 'Photo report',
  photosPerPage: 2,
  includesMetadataTables: true,
  includesSitePlan: false,
  includesRetakePairs: true,
  imageSize: 'full',
};
