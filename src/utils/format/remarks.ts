import type { ExportRemark } from '@/types/export.types';
import { formatCount } from '@/utils/quantities';

/** For example `1–3, 7`. */
export function formatNumberRanges(numbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of [...numbers].sort((a, b) => a - b)) {
    const currentRange = ranges.at(-1);
    if (currentRange?.last === number - 1) {
      currentRange.last = number;
    } else {
      ranges.push({ first: number, last: number });
    }
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

/** One line per reason, for example `Photos 1–3, 7: no coordinates`. */
export function summarizeRemarks(remarks: ExportRemark[]): string[] {
  const reasons = new Set(remarks.map((remark) => remark.reason));
  return Array.from(reasons, (reason) => {
    const numbers = remarks
      .filter((remark) => remark.reason === reason)
      .map((remark) => remark.photoNumber);
    const knownNumbers = numbers.filter((number) => number !== null);
    if (knownNumbers.length < numbers.length) {
      return `${formatCount(numbers.length, 'photo')}: ${reason}`;
    }
    return `${numbers.length === 1 ? 'Photo' : 'Photos'} ${formatNumberRanges(knownNumbers)}: ${reason}`;
  });
}
