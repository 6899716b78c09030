import { palette } from '@/theme/theme';
import type { Photo } from '@/types/photo.types';
import type { UnitSystem } from '@/types/template.types';
import { hasLowAccuracy } from '@/utils/format/readings';
import { formatNumberRanges, summarizeRemarks } from '@/utils/format/remarks';
import { hasCoordinates } from '@/utils/geo';
import { type Markup, markup } from '@/utils/markup';

import type { ReportPage } from './reportPage';
import { chooseScaleBar, layOutSitePlan, type PlanMarker } from './sitePlanLayout';

/** The part of the 520 × 620 drawing that stays clear of the scale bar and the north arrow. */
const MARKER_BOUNDS = { width: 430, height: 460 };
const MAX_SCALE_BAR_WIDTH = 160;
const MAX_LABEL_LENGTH = 7;

function formatPhotoNumbers(photos: Photo[]): string {
  return formatNumberRanges(photos.map((photo) => photo.photoNumber));
}

function getMarkerLabel({ photos }: PlanMarker): string {
  const numbers = formatPhotoNumbers(photos);
  return numbers.length <= MAX_LABEL_LENGTH ? numbers : `${photos[0]?.photoNumber}+`;
}

function renderArrows({ x, y, photos }: PlanMarker): Markup[] {
  return photos
    .filter((photo) => photo.headingDeg !== null)
    .map(
      ({ headingDeg }) =>
        markup`<path d="M-1 0V-22H-4.5L0 -32L4.5 -22H1V0Z" fill="${palette.orange}" transform="translate(${x} ${y}) rotate(${headingDeg})"/>`,
    );
}

function renderMarker(marker: PlanMarker): Markup {
  const label = getMarkerLabel(marker);
  const width = Math.max(17, 5 + 4.4 * label.length);
  return markup`<g transform="translate(${marker.x} ${marker.y})">
    <rect x="${-width / 2}" y="-8.5" width="${width}" height="17" rx="8.5" stroke="${palette.white}"/>
    <text y="2.8" font-size="8" fill="${palette.white}">${label}</text>
  </g>`;
}

function renderScaleBar(unitsPerMeter: number, units: UnitSystem): Markup {
  const { lengthM, label } = chooseScaleBar(MAX_SCALE_BAR_WIDTH / unitsPerMeter, units);
  const width = lengthM * unitsPerMeter;
  return markup`<g transform="translate(-238 292)">
    <path d="M0 -6V0H${width}V-6" fill="none" stroke="${palette.navy}" stroke-width="1.5"/>
    <text x="${width / 2}" y="-5" font-size="10">${label}</text>
  </g>`;
}

function listLegendEntries(markers: PlanMarker[], omittedPhotos: Photo[]): string[] {
  const abbreviatedEntries = markers
    .filter((marker) => getMarkerLabel(marker).endsWith('+'))
    .map((marker) => `${getMarkerLabel(marker)} marks photos ${formatPhotoNumbers(marker.photos)}`);
  const remarks = omittedPhotos.map((photo) => ({
    photoNumber: photo.photoNumber,
    reason: hasCoordinates(photo) ? 'not shown, low accuracy' : 'not shown, no position',
  }));
  return [
    'Numbers mark where photos were taken',
    'Arrows show where the camera pointed',
    ...abbreviatedEntries,
    ...summarizeRemarks(remarks),
  ];
}

/** One position that is kilometers out would shrink the rest of the site to a point. */
function selectPlottedPhotos(photos: Photo[]) {
  const locatedPhotos = photos.filter(hasCoordinates);
  const accuratePhotos = locatedPhotos.filter((photo) => !hasLowAccuracy(photo));
  return accuratePhotos.length > 0 ? accuratePhotos : locatedPhotos;
}

/** Returns no page when no photo has coordinates. */
export function createSitePlanPages(photos: Photo[]): ReportPage[] {
  const plottedPhotos = selectPlottedPhotos(photos);
  const omittedPhotos = photos.filter(({ id }) => !plottedPhotos.some((photo) => photo.id === id));
  const newestPhoto = plottedPhotos.at(-1);
  if (!newestPhoto) {
    return [];
  }
  const { markers, unitsPerMeter } = layOutSitePlan(plottedPhotos, MARKER_BOUNDS);
  const body = markup`<h2>Site plan</h2>
    <svg viewBox="-260 -310 520 620" fill="${palette.navy}" text-anchor="middle" font-weight="700">
      <rect x="-259.5" y="-309.5" width="519" height="619" fill="${palette.offWhite}" stroke="${palette.ruleOnLight}"/>
      <path d="M232 -284L240 -260L232 -265L224 -260Z"/>
      <text x="232" y="-289" font-size="12">N</text>
      ${renderScaleBar(unitsPerMeter, newestPhoto.templateSnapshot.units)}
      ${markers.map(renderArrows)}
      ${markers.map(renderMarker)}
    </svg>
    <p class="hint">${listLegendEntries(markers, omittedPhotos).join('. ')}.</p>`;
  return [{ className: 'plan', imagePaths: [], photoCount: 0, renderBody: () => body }];
}
