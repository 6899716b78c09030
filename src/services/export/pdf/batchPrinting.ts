import type { PartContext } from '@/services/export/formatDefinition';
import { createTemporaryPath } from '@/services/storage/paths';
import type { CoreServices } from '@/types/services.types';
import { splitByWeight } from '@/utils/arrays';
import { rejectOnAbort } from '@/utils/cancellation';
import { UserFacingError } from '@/utils/errors';
import { processWithPrefetch } from '@/utils/scheduling';

import { buildReportHtml, type NumberedPage } from './reportHtml';

/** Bounds the memory of the printer's web view, and sets the granularity of the progress bar. */
const IMAGES_PER_BATCH = 20;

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

/** Prints one batch at a time, and builds the HTML of the next meanwhile. */
export function printInBatches(
  context: PartContext,
  pages: NumberedPage[],
  onPrinted: (batch: NumberedPage[], pdfBytes: Uint8Array) => Promise<void>,
): Promise<void> {
  return processWithPrefetch(
    splitByWeight(pages, IMAGES_PER_BATCH, (page) => page.imagePaths.length),
    (batch) => buildReportHtml(context, batch),
    async (batch, html) =>
      onPrinted(batch, await rejectOnAbort(printToBytes(context.services, html), context.signal)),
  );
}
