import type { Coordinates } from '@/types/photo.types';
import { concatenateBytes, createDataView } from '@/utils/bytes';

/*
 * The index divides the world into one-degree cells. It starts with CELL_COUNT + 1 big-endian
 * 32-bit byte offsets, followed by each cell's places as a UTF-8 JSON array of `PackedPlace`.
 */
const ROW_COUNT = 180;
const COLUMN_COUNT = 360;
const CELL_COUNT = ROW_COUNT * COLUMN_COUNT;
const OFFSET_BYTE_COUNT = 4;

/** One step is about 11 m. */
const STEPS_PER_DEGREE = 10_000;

/** Latitude and longitude are steps from the cell's south-west corner. */
type PackedPlace = [name: string, latSteps: number, lonSteps: number];

export interface Place extends Coordinates {
  name: string;
}

function getCellIndex(southLat: number, westLon: number): number {
  return (southLat + 90) * COLUMN_COUNT + ((westLon + 180) % COLUMN_COUNT);
}

export function packPlaceIndex(places: Place[]): Uint8Array {
  const cells = Array.from({ length: CELL_COUNT }, (): PackedPlace[] => []);
  for (const { name, lat, lon } of places) {
    const southLat = Math.floor(lat);
    const westLon = Math.floor(lon);
    cells[getCellIndex(southLat, westLon)]?.push([
      name,
      Math.round((lat - southLat) * STEPS_PER_DEGREE),
      Math.round((lon - westLon) * STEPS_PER_DEGREE),
    ]);
  }

  const encodedCells = cells.map((cell) => new TextEncoder().encode(JSON.stringify(cell)));
  const offsetTable = new Uint8Array((CELL_COUNT + 1) * OFFSET_BYTE_COUNT);
  const offsets = createDataView(offsetTable);
  let offset = offsetTable.length;
  offsets.setUint32(0, offset);
  encodedCells.forEach((encodedCell, cellIndex) => {
    offset += encodedCell.length;
    offsets.setUint32((cellIndex + 1) * OFFSET_BYTE_COUNT, offset);
  });
  return concatenateBytes([offsetTable, ...encodedCells]);
}

/** `southLat` is an integer in [-90, 89] and `westLon` an integer in [-180, 179]. */
export function readCellPlaces(index: Uint8Array, southLat: number, westLon: number): Place[] {
  const offsets = createDataView(index);
  const entryOffset = getCellIndex(southLat, westLon) * OFFSET_BYTE_COUNT;
  const encodedCell = index.subarray(
    offsets.getUint32(entryOffset),
    offsets.getUint32(entryOffset + OFFSET_BYTE_COUNT),
  );
  const packedPlaces = JSON.parse(new TextDecoder().decode(encodedCell)) as PackedPlace[];
  return packedPlaces.map(([name, latSteps, lonSteps]) => ({
    name,
    lat: southLat + latSteps / STEPS_PER_DEGREE,
    lon: westLon + lonSteps / STEPS_PER_DEGREE,
  }));
}
