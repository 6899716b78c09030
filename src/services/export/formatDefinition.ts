import type { ExportOptions, ExportRemark } from '@/types/export.types';
import type { StoragePath } from '@/types/file.types';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { CoreServices } from '@/types/services.types';

/** Everything needed to write one file of an export. */
export interface PartContext {
  services: CoreServices;
  project: Project;
  /** Oldest first, and never empty. */
  photos: Photo[];
  skippedPhotos: ExportRemark[];
  options: ExportOptions;
  outputPath: StoragePath;
  partNumber: number;
  partCount: number;
  signal: AbortSignal;
  /** Counts finished photos and yields to the event loop. It rejects once the job is cancelled. */
  advanceProgress: (photoCount: number) => Promise<void>;
  addWarning: (warning: ExportRemark) => void;
}

export interface FormatDefinition {
  fileNameSuffix: string;
  mimeType: string;
  requiresCoordinates: boolean;
  /** The picture that the format embeds. Omitted by formats that hold only data. */
  getImagePath?: (photo: Photo, options: ExportOptions) => StoragePath | null;
  /** An upper bound on the storage that exporting the photo needs. */
  estimateByteCount: (photo: Photo, options: ExportOptions) => number;
  maxPartPhotoCount: number;
  writePart: (context: PartContext) => Promise<void>;
}
