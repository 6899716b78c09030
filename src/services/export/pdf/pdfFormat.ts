import type { FormatDefinition, PartContext } from '@/services/export/formatDefinition';
import { createTemporaryPath } from '@/services/storage/paths';
import { readSettings } from '@/services/storage/settingsRepository';
import { templateTable } from '@/services/storage/templateRepository';
import type { CoreServices } from '@/types/services.types';
import { splitByWeight, sumValues } from '@/utils/arrays';
import { rejectOnAbort } from '@/utils/cancellation';
import { UserFacingError } from '@/utils/errors';

import { createCoverPage } from './coverPage';
import { createPhotoPages } from './photoPages';
import { buildReportHtml, type NumberedPage } from './reportHtml';
import { createRetakePages } from './retakePages';
import { createSitePlanPages } from './sitePlanPage';

/** Bounds the memory of the printer's web view, and sets the granularity of the progress bar. */
const IMAGES_PER_BATCH = 20;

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

async function printToBytes({ printer, files }: CoreServices, html: string): Promise<Uint8Array> {
  const printedUri = await printer.printToFile(html).catch((cause: unknown) => {
    throw new UserFacingError('The phone could not make the PDF. Close other apps and try again.', {
      cause,
    });
  });
  const temporaryPath = createTemporaryPath();
  try {
    await files.importFile(printedUri, temporaryPath);
    return await files.readBytes(temporaryPath);
  } finally {
    await files.deletePath(temporaryPath);
  }
}

async function writeReport(context: PartContext): Promise<void> {
  const { services, options, outputPath, signal, advanceProgress } = context;
  // pdf-lib is large, so it is kept off the startup path.
  const { ParseSpeeds, PDFDocument } = await import('pdf-lib');
  const report = await PDFDocument.create({ updateMetadata: false });
  report.setTitle(options.title);
  report.setCreationDate(new Date());

  const pages = await listReportPages(context);
  for (const batch of splitByWeight(pages, IMAGES_PER_BATCH, (page) => page.imagePaths.length)) {
    const html = await buildReportHtml(context, batch);
    const batchBytes = await rejectOnAbort(printToBytes(services, html), signal);
    const batchDocument = await PDFDocument.load(batchBytes, { parseSpeed: ParseSpeeds.Fastest });
    const pageIndices = batchDocument.getPageIndices();
    // The iOS printer is reported to append one blank page.
    if (pageIndices.length === batch.length + 1) {
      pageIndices.pop();
    }
    for (const page of await report.copyPages(batchDocument, pageIndices)) {
      report.addPage(page);
    }
    await advanceProgress(sumValues(batch, (page) => page.photoCount));
  }
  await services.files.writeBytes(
    outputPath,
    await report.save({ useObjectStreams: false, objectsPerTick: 500 }),
  );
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
