import type { ExportOptions } from '@/types/export.types';

export const NOTHING_TO_EXPORT_MESSAGE = 'Nothing to export';

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  title: 'Photo report',
  photosPerPage: 2,
  includesMetadataTables: true,
  includesSitePlan: false,
  includesRetakePairs: true,
  imageSize: 'full',
};
