import type { PartContext } from '@/services/export/formatDefinition';
import type { StoragePath } from '@/types/file.types';
import type { Photo } from '@/types/photo.types';
import { summarizeRemarks } from '@/utils/format/remarks';
import { formatDay, formatDayRange, getLocalDay, getToday } from '@/utils/localTime';
import { markup } from '@/utils/markup';
import { formatCount } from '@/utils/quantities';
import { normalizeLine } from '@/utils/text';

import { renderDetailTable, renderImageFrame, type ReportPage } from './reportPage';

const MAX_DESCRIPTION_PARAGRAPH_COUNT = 8;
const LONG_TITLE_LENGTH = 50;
const MAX_SKIPPED_TEXT_LENGTH = 160;

function formatDateSpan(photos: Photo[]): string {
  const days = photos.map(getLocalDay).sort();
  return formatDayRange({ startDay: days[0] ?? '', endDay: days.at(-1) ?? '' });
}

function formatSkippedPhotos({ skippedPhotos }: PartContext): string {
  const summary = summarizeRemarks(skippedPhotos).join('\n');
  return summary.length <= MAX_SKIPPED_TEXT_LENGTH
    ? summary
    : formatCount(skippedPhotos.length, 'photo');
}

export function createCoverPage(context: PartContext, logoPath: StoragePath | null): ReportPage {
  const { project, photos, options, partNumber, partCount } = context;
  const rows = [
    { label: 'Site reference', text: project.siteRef },
    { label: 'Contents', text: formatCount(photos.length, 'photo') },
    { label: 'Part', text: partCount > 1 ? `${partNumber} of ${partCount}` : '' },
    { label: 'Left out', text: formatSkippedPhotos(context) },
    { label: 'Taken', text: formatDateSpan(photos) },
    { label: 'Report date', text: formatDay(getToday(context.services.getUtcOffsetMin())) },
  ];
  const description =
    project.description.split('\n').length > MAX_DESCRIPTION_PARAGRAPH_COUNT
      ? normalizeLine(project.description)
      : project.description;

  return {
    className: options.title.length > LONG_TITLE_LENGTH ? 'cover long-title' : 'cover',
    imagePaths: logoPath ? [logoPath] : [],
    photoCount: 0,
    renderBody: (images) => markup`
      <div class="logo">${logoPath && renderImageFrame(images, logoPath)}</div>
      <div class="band"><h1 dir="auto">${options.title}</h1><p dir="auto">${project.name}</p></div>
      ${renderDetailTable(rows.filter(({ text }) => text !== ''))}
      <p class="text" dir="auto">${description}</p>`,
  };
}
