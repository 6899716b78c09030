import type { Photo } from '@/types/photo.types';
import { splitByWeight, splitIntoChunks } from '@/utils/arrays';
import { markup } from '@/utils/markup';

import type { ReportPage } from './reportPage';
import { BODY_WIDTH_EM } from './reportStyles';
import { estimateLines } from './textFitting';

const LINES_PER_PAGE = 56;
const HEADING_LINE_COUNT = 3;

/** Sets out the photos' notes in full, over as many pages as they need. */
export function createNotePages(photos: Photo[]): ReportPage[] {
  const sections = photos.flatMap(({ photoNumber, note }) =>
    splitIntoChunks(estimateLines(note, BODY_WIDTH_EM), LINES_PER_PAGE - HEADING_LINE_COUNT).map(
      (lines, index) => ({
        lineCount: lines.length + HEADING_LINE_COUNT,
        html: markup`<section>
          <h2>Note on photo ${photoNumber}${index > 0 && ', continued'}</h2>
          <p class="text" dir="auto">${lines.join('')}</p>
        </section>`,
      }),
    ),
  );

  return splitByWeight(sections, LINES_PER_PAGE, ({ lineCount }) => lineCount).map(
    (pageSections) => ({
      className: 'notes',
      imagePaths: [],
      photoCount: 0,
      renderBody: () => markup`${pageSections.map(({ html }) => html)}`,
    }),
  );
}
