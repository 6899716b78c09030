import { buildStampLines } from '@/services/stamp/stampLines';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { StampContent, StampLine } from '@/types/stamp.types';

/** "Unsorted" means that the photo has no project, so that name is not stamped. */
export function getProjectContent({ name, siteRef, isDefault }: Project) {
  return { projectName: isDefault ? '' : name, siteRef };
}

export function getStampContent(photo: Photo, project: Project): StampContent {
  return { ...photo, ...getProjectContent(project) };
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
