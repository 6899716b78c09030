import type { FormatDefinition, PartContext } from '@/services/export/formatDefinition';
import { readSettings } from '@/services/storage/settingsRepository';
import { templateTable } from '@/services/storage/templateRepository';
import { sumValues } from '@/utils/arrays';

import { printInBatches } from './batchPrinting';
import { createCoverPage } from './coverPage';
import { createPhotoPages } from './photoPages';
import type { NumberedPage } from './reportHtml';
import { createRetakePages } from './retakePages';
import { createSitePlanPages } from './sitePlanPage';

const PAGE_BYTE_COUNT = 100_000;

/** The newest logo among the photos, or else that of the default template. */
async function findCoverLogoPath({ services, photos }: PartContext) {
  const { defaultTemplateId } = await readSettings(services.database);
  const { style } = await templateTable.getRecord(services.database, defaultTemplateId);
  return (
    photos
      .map((photo) => photo.templateSnapshot.logoUri)
      .filter(Boolean)
      .at(-1) ?? style.logoUri
  );
}

async function listReportPages(context: PartContext): Promise<NumberedPage[]> {
  const { services, photos, options } = context;
  const pages = [
    createCoverPage(context, await findCoverLogoPath(context)),
    ...(options.includesSitePlan ? createSitePlanPages(photos) : []),
    ...createPhotoPages(context),
    ...(options.includesRetakePairs ? await createRetakePages(services.database, photos) : []),
  ];
  return pages.map((page, index) => ({
    ...page,
    pageLabel: `Page ${index + 1} of ${pages.length}`,
  }));
}

async function writeReport(context: PartContext): Promise<void> {
  const { services, options, outputPath, advanceProgress } = context;
  // pdf-lib is large, so it is kept off the startup path.
  const { ParseSpeeds, PDFDocument } = await import('pdf-lib');
  const report = await PDFDocument.create({ updateMetadata: false });
  report.setTitle(options.title);
  report.setCreationDate(new Date());

  await printInBatches(context, await listReportPages(context), async (batch, pdfBytes) => {
    const batchDocument = await PDFDocument.load(pdfBytes, { parseSpeed: ParseSpeeds.Fastest });
    const pageIndices = batchDocument.getPageIndices();
    // The iOS printer is reported to append one blank page.
    if (pageIndices.length === batch.length + 1) {
      pageIndices.pop();
    }
    for (const page of await report.copyPages(batchDocument, pageIndices)) {
      report.addPage(page);
    }
    await advanceProgress(sumValues(batch, (page) => page.photoCount));
  });

  const reportBytes = await report.save({ useObjectStreams: false, objectsPerTick: 500 });
  await services.files.writeBytes(outputPath, reportBytes);
}

export const pdfFormat: FormatDefinition = {
  fileNameSuffix: '.pdf',
  mimeType: 'application/pdf',
  requiresCoordinates: false,
  getImagePath: (photo) => photo.previewUri,
  estimateByteCount: (photo) => photo.previewByteCount + PAGE_BYTE_COUNT,
  maxPartPhotoCount: 300,
  writePart: writeReport,
};
