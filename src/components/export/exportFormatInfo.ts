import type { IconName } from '@/components/shared/Icon';
import type { ExportFormat } from '@/types/export.types';

export const EXPORT_FORMAT_INFO: Record<
  ExportFormat,
  { label: string; icon: IconName; description: string }
> = {
  pdf: {
    label: 'PDF',
    icon: 'picture-as-pdf',
    description: 'An A4 report with a cover page, for a client.',
  },
  zip: {
    label: 'Images ZIP',
    icon: 'folder-zip',
    description: 'The stamped photos as JPEG files.',
  },
  csv: {
    label: 'CSV',
    icon: 'table-chart',
    description: 'One row of readings for each photo, for Excel.',
  },
  kml: {
    label: 'KML',
    icon: 'place',
    description: 'A point for each photo, for Google Earth or GIS. No pictures.',
  },
  kmz: {
    label: 'KMZ',
    icon: 'public',
    description: 'Points with their pictures and directions, for Google Earth.',
  },
  geojson: {
    label: 'GeoJSON',
    icon: 'data-object',
    description: 'Points with all their readings, for QGIS or ArcGIS.',
  },
  archive: {
    label: 'Project archive',
    icon: 'inventory-2',
    description:
      'Originals, stamped photos and every reading. Restore it from Settings on any phone.',
  },
};
