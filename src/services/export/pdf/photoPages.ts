import type { PartContext } from '@/services/export/formatDefinition';
import { listPhotoDetails } from '@/services/photo/photoDetails';
import { getStampedPath } from '@/services/storage/photoRepository';
import type { ExportOptions } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import { splitIntoChunks, sumValues } from '@/utils/arrays';
import { EXTERNAL_SOURCE_MARK, formatCaptureTime } from '@/utils/format/readings';
import { type Markup, markup } from '@/utils/markup';

import { createNotePages } from './notePages';
import {
  type InlineImages,
  renderDetailTable,
  renderImageFrame,
  type ReportPage,
} from './reportPage';
import { BODY_WIDTH_EM } from './reportStyles';
import { estimateLines } from './textFitting';

/** The space for a note beside its photo. A longer note moves to a page of its own. */
const INLINE_NOTE_LIMITS = {
  1: { lineWidthEm: BODY_WIDTH_EM, lineCount: 14 },
  2: { lineWidthEm: BODY_WIDTH_EM, lineCount: 4 },
  4: { lineWidthEm: BODY_WIDTH_EM / 2, lineCount: 4 },
};

/** A table with more text than this is set smaller, so that it fits beside its photo. */
const DENSE_TABLE_CHARACTER_COUNT = 300;

function hasLongNote({ note }: Photo, { photosPerPage }: ExportOptions): boolean {
  const { lineWidthEm, lineCount } = INLINE_NOTE_LIMITS[photosPerPage];
  return estimateLines(note, lineWidthEm).length > lineCount;
}

export function renderPhotoCaption(photo: Photo, prefix = ''): Markup {
  const sourceMark = photo.isExternalSource && ` · GPS ${EXTERNAL_SOURCE_MARK}`;
  return markup`<h2>${prefix}Photo ${photo.photoNumber} <small>${formatCaptureTime(photo)}${sourceMark}</small></h2>`;
}

export function renderPhotoFrame(images: InlineImages, photo: Photo): Markup {
  return markup`<div class="picture" style="aspect-ratio: ${photo.width} / ${photo.height}">
    ${renderImageFrame(images, getStampedPath(photo, 'previewUri'))}
  </div>`;
}

function renderPhotoCell(images: InlineImages, photo: Photo, { project, options }: PartContext) {
  const details = listPhotoDetails(photo, project);
  const isDense = sumValues(details, ({ text }) => text.length) > DENSE_TABLE_CHARACTER_COUNT;
  // The hash has a line of its own, so that it is not broken and can be searched for.
  const hash = markup`<p class="hint hash">Original SHA-256 <span>${photo.originalSha256}</span></p>`;
  const note = hasLongNote(photo, options)
    ? markup`<p class="hint">The note on this photo follows this page.</p>`
    : photo.note && markup`<p class="text" dir="auto">${photo.note}</p>`;

  return markup`<section class="${isDense && 'dense'}">
    ${renderPhotoCaption(photo)}
    <div class="evidence">
      ${renderPhotoFrame(images, photo)}
      ${options.includesMetadataTables && renderDetailTable(details)}
    </div>
    ${note}
    ${options.includesMetadataTables && hash}
  </section>`;
}

export function createPhotoPages(context: PartContext): ReportPage[] {
  const { photos, options } = context;
  const tableClassName = options.includesMetadataTables ? 'with-tables' : '';
  return splitIntoChunks(photos, options.photosPerPage).flatMap((pagePhotos): ReportPage[] => [
    {
      className: `photos per-page-${options.photosPerPage} ${tableClassName}`,
      imagePaths: pagePhotos.map((photo) => getStampedPath(photo, 'previewUri')),
      photoCount: pagePhotos.length,
      renderBody: (images) =>
        markup`${pagePhotos.map((photo) => renderPhotoCell(images, photo, context))}`,
    },
    ...createNotePages(pagePhotos.filter((photo) => hasLongNote(photo, options))),
  ]);
}
