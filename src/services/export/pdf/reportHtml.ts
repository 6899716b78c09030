import { strFromU8 } from 'fflate';

import type { PartContext } from '@/services/export/formatDefinition';
import type { FileStorage, StoragePath } from '@/types/file.types';
import type { AssetReader, FontAssetName } from '@/types/system.types';
import { type Markup, markup } from '@/utils/markup';
import { memoizeLoader } from '@/utils/memoization';

import type { InlineImages, ReportPage } from './reportPage';
import { REPORT_CSS } from './reportStyles';

export interface NumberedPage extends ReportPage {
  pageLabel: string;
}

async function createFontFace(assets: AssetReader, assetName: FontAssetName, weight: number) {
  const base64 = btoa(strFromU8(await assets.readAsset(assetName), true));
  return `@font-face { font-family: 'Roboto Slab'; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

const loadStyleSheet = memoizeLoader(async (assets: AssetReader): Promise<Markup> => {
  const regularFace = await createFontFace(assets, 'Roboto Slab Regular', 400);
  const boldFace = await createFontFace(assets, 'Roboto Slab Bold', 700);
  return { source: regularFace + boldFace + REPORT_CSS };
});

async function loadInlineImages(files: FileStorage, paths: StoragePath[]): Promise<InlineImages> {
  const entries = paths.map(async (path): Promise<[StoragePath, Markup]> => {
    const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
    return [path, { source: `data:${mimeType};base64,${await files.readBase64(path)}` }];
  });
  return new Map(await Promise.all(entries));
}

/** Returns a self-contained HTML document for one batch of pages. */
export async function buildReportHtml(
  { services, project, options }: PartContext,
  pages: NumberedPage[],
): Promise<string> {
  const styleSheet = await loadStyleSheet(services.assets);
  const images = await loadInlineImages(
    services.files,
    pages.flatMap((page) => page.imagePaths),
  );
  const sheets = pages.map(
    (page) => markup`<div class="page"><div class="sheet">
      <main class="${page.className}">${page.renderBody(images)}</main>
      <footer><span>${project.name} · ${options.title}</span><span>${page.pageLabel}</span></footer>
    </div></div>`,
  );
  return markup`<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${options.title}</title><style>${styleSheet}</style></head>
<body>${sheets}</body>
</html>`.source;
}
