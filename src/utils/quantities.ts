const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** For example `20,000`. Avoids Intl, whose output differs between phones. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** For example `1 photo` and `2,000 photos`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Uses decimal units, as the storage settings of both systems do. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Never returns -0, which `toFixed` would print with a sign. */
export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount)) + 0;
}
