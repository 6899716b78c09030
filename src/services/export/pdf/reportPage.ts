import type { StoragePath } from '@/types/file.types';
import type { PhotoDetailRow } from '@/types/photo.types';
import { type Markup, markup } from '@/utils/markup';

/** Data URLs by storage path. The printer's web view cannot read files. */
export type InlineImages = ReadonlyMap<StoragePath, Markup>;

/** One A4 page. Its body is rendered late, so that only one batch of images is in memory. */
export interface ReportPage {
  className: string;
  imagePaths: StoragePath[];
  /** The photos that count toward the progress once this page is printed. */
  photoCount: number;
  renderBody: (images: InlineImages) => Markup;
}

/** A box that takes the remaining space and shows the whole image inside it. */
export function renderImageFrame(images: InlineImages, path: StoragePath): Markup {
  return markup`<div class="frame"><img alt="" src="${images.get(path)}"></div>`;
}

export function renderDetailTable(rows: PhotoDetailRow[]): Markup {
  const tableRows = rows.map(
    ({ label, text }) => markup`<tr><th>${label}</th><td dir="auto">${text}</td></tr>`,
  );
  return markup`<table>${tableRows}</table>`;
}
