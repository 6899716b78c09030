import { sumValues } from './arrays';

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumValues(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function hasAsciiAt(bytes: Uint8Array, offset: number, text: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
}

/** Joins consecutive views of the same buffer without copying their bytes. */
export function mergeAdjacentViews(views: Uint8Array[]): Uint8Array[] {
  const mergedViews: Uint8Array[] = [];
  for (const view of views) {
    const previous = mergedViews.at(-1);
    if (
      previous?.buffer === view.buffer &&
      previous.byteOffset + previous.length === view.byteOffset
    ) {
      const mergedLength = previous.length + view.length;
      mergedViews[mergedViews.length - 1] = new Uint8Array(
        view.buffer,
        previous.byteOffset,
        mergedLength,
      );
    } else {
      mergedViews.push(view);
    }
  }
  return mergedViews;
}
