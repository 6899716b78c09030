import type { Size } from '@/types/geometry.types';
import type { Coordinates, Photo } from '@/types/photo.types';
import type { UnitSystem } from '@/types/template.types';
import { convertToRadians, normalizeSignedAngle } from '@/utils/angles';
import { LENGTH_UNITS } from '@/utils/format/measures';
import { METERS_PER_LATITUDE_DEGREE } from '@/utils/geo';
import { formatInteger } from '@/utils/quantities';

/** Without a minimum, GPS noise on a single spot would fill the page. */
const MIN_EXTENT_M = 30;

/** Closer markers would overlap, so their photos share one. */
const MIN_MARKER_SPACING = { x: 34, y: 20 };

/** `x` runs east and `y` south from the center of the plan, in drawing units. */
export interface PlanMarker {
  x: number;
  y: number;
  photos: Photo[];
}

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, extent: max - min };
}

/** Fits the photos into `bounds`, north up, in an equirectangular projection. */
export function layOutSitePlan(photos: (Photo & Coordinates)[], bounds: Size) {
  // Relative longitudes keep a site that spans the date line together.
  const referenceLon = photos[0]?.lon ?? 0;
  const getRelativeLon = (photo: Coordinates) => normalizeSignedAngle(photo.lon - referenceLon);
  const latRange = getRange(photos.map((photo) => photo.lat));
  const lonRange = getRange(photos.map(getRelativeLon));
  const metersPerLonDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos(convertToRadians(latRange.center));
  const unitsPerMeter = Math.min(
    bounds.width / Math.max(MIN_EXTENT_M, lonRange.extent * metersPerLonDegree),
    bounds.height / Math.max(MIN_EXTENT_M, latRange.extent * METERS_PER_LATITUDE_DEGREE),
  );

  const markers: PlanMarker[] = [];
  for (const photo of photos) {
    const x = (getRelativeLon(photo) - lonRange.center) * metersPerLonDegree * unitsPerMeter;
    const y = (latRange.center - photo.lat) * METERS_PER_LATITUDE_DEGREE * unitsPerMeter;
    const nearbyMarker = markers.find(
      (marker) =>
        Math.abs(marker.x - x) < MIN_MARKER_SPACING.x &&
        Math.abs(marker.y - y) < MIN_MARKER_SPACING.y,
    );
    if (nearbyMarker) {
      nearbyMarker.photos.push(photo);
    } else {
      markers.push({ x, y, photos: [photo] });
    }
  }
  return { markers, unitsPerMeter };
}

/** Returns the longest round length (1, 2 or 5 times a power of ten) up to `maxLengthM`. */
export function chooseScaleBar(maxLengthM: number, units: UnitSystem) {
  const { short, long } = LENGTH_UNITS[units];
  const unit = maxLengthM >= long.meters ? long : short;
  const maxValue = maxLengthM / unit.meters;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxValue));
  const value = powerOfTen * ([5, 2].find((factor) => factor * powerOfTen <= maxValue) ?? 1);
  return { lengthM: value * unit.meters, label: `${formatInteger(value)} ${unit.symbol}` };
}
