import { buildStampLines } from '@/services/stamp/stampLines';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { StampContent, StampLine } from '@/types/stamp.types';

export function getStampContent(photo: Photo, project: Project): StampContent {
  return { ...photo, projectName: project.name, siteRef: project.siteRef };
}

export function buildPhotoStampLines(photo: Photo, project: Project): StampLine[] {
  return buildStampLines(getStampContent(photo, project), photo.templateSnapshot);
}

export function serializeStampLines(lines: StampLine[]): string {
  return lines.map((line) => line.text).join('\n');
}

/** Whether an edit, move or rename has changed the stamp's text, with no re-stamp under way. */
export function isStampOutdated(photo: Photo, project: Project): boolean {
  return (
    photo.status === 'complete' &&
    !photo.isRestampQueued &&
    photo.stampedText !== serializeStampLines(buildPhotoStampLines(photo, project))
  );
}
