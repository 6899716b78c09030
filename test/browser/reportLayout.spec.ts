import { expect } from '@playwright/test';

import { readPdfPages, test } from './support/fixtures';

const NOTES = [
  'W'.repeat(1990),
  'line\n'.repeat(398),
  'Spalling on the east face. '.repeat(73),
  'four\nshort\nlines\n',
].map((text) => `${text}END`);

/** Lists the elements that extend past their photo's cell or their page's body. */
function listOverflowingElements() {
  return [...document.querySelectorAll('main :is(p, table, h1, h2, .picture, svg)')]
    .filter((element) => {
      const bounds = element.closest('.photos section, main').getBoundingClientRect();
      const { right, bottom } = element.getBoundingClientRect();
      return right > bounds.right + 1 || bottom > bounds.bottom + 1;
    })
    .map((element) => element.outerHTML.slice(0, 80));
}

test('the longest text of every field stays whole and inside its page', async ({
  app,
  page,
  context,
}) => {
  await app.tapButton('New project');
  await app.fillField('Name', 'W'.repeat(80));
  await app.fillField('Client or site reference', 'W'.repeat(80));
  await app.fillField('Description', 'W'.repeat(500));
  await app.tapButton('Save');
  await app.tapButton('Open camera');
  for (const note of NOTES) {
    await app.setCameraNote(note);
    await app.tapButton('Take photo');
  }
  await app.waitUntilStamped();
  await app.tapButton('Back');
  await app.tapButton(/^Photo 4/);
  await app.fillField('Custom text', Array(3).fill('W'.repeat(60)).join('\n'));
  await app.fillField('Address', 'W'.repeat(200));
  await app.fillField('Weather', 'W'.repeat(80));
  await app.tapButton('Re-stamp');
  await expect(app.getText('The stamp is up to date.')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Export');
  await app.fillField('Title', 'W'.repeat(120));
  const htmlPage = await context.newPage();
  await htmlPage.setViewportSize({ width: 794, height: 1123 });

  for (const photosPerPage of ['1', '2', '4']) {
    await app.chooseOption(photosPerPage);
    const printRequest = page.waitForRequest('**/dev/print');
    const pdfPages = await readPdfPages((await app.exportFormat('PDF')).bytes);
    await htmlPage.setContent((await printRequest).postData());

    expect(await htmlPage.evaluate(listOverflowingElements)).toEqual([]);
    expect(pdfPages.join('').replaceAll('\n', '').match(/END/g)).toHaveLength(NOTES.length);
    expect(pdfPages.at(-1)).toContain(`Page ${pdfPages.length} of ${pdfPages.length}`);
  }
});
