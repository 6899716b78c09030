import type { StoragePath } from './file.types';

export type ExportFormat = 'zip' | 'pdf' | 'csv' | 'kml' | 'kmz' | 'geojson' | 'archive';
type ExportState = 'building' | 'done' | 'failed';

export interface ExportOptions {
  title: string;
  photosPerPage: 1 | 2 | 4;
  includesMetadataTables: boolean;
  includesSitePlan: boolean;
  includesRetakePairs: boolean;
  imageSize: 'full' | 'email';
}

/** One file of an export. A large export has several, each complete by itself. */
export interface ExportPart {
  path: StoragePath;
  byteCount: number;
  photoCount: number;
}

/** A photo that an export left out or has a warning about. */
export interface ExportRemark {
  /** Null for a photo that is no longer in the project. */
  photoNumber: number | null;
  /** User-facing text. */
  reason: string;
}

export interface ExportJob {
  id: string;
  projectId: string;
  format: ExportFormat;
  photoIds: string[];
  options: ExportOptions;
  state: ExportState;
  /** Path of the first part. Null while building, after a failure, and once the files are deleted. */
  fileUri: StoragePath | null;
  /** Empty exactly when `fileUri` is null. */
  parts: ExportPart[];
  skippedPhotos: ExportRemark[];
  warnings: ExportRemark[];
  createdAt: string;
}

export interface ExportJobSummary extends Pick<ExportJob, 'id' | 'format' | 'state' | 'createdAt'> {
  projectName: string;
  photoCount: number;
}

export type ExportRequest = Pick<ExportJob, 'projectId' | 'format' | 'photoIds' | 'options'>;

export interface RestoreResult {
  /** The projects that received photos, under their names on this phone. */
  projectNames: string[];
  restoredPhotoCount: number;
  existingPhotoCount: number;
  /** The archive has parts that were not picked. */
  hasOtherParts: boolean;
}
