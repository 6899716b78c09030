import { expect } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { parseCsv } from '../support/parsers';
import { readPdfPages, test } from './support/fixtures';

test('an empty project has nothing to export', async ({ app }) => {
  await app.tapButton(/^Unsorted/);
  await app.tapButton('Export');

  await expect(app.getText('Nothing to export')).toBeVisible();
  await expect(app.getButton('Create and share')).toBeDisabled();
});

test('the site plan lists a position of low accuracy instead of drawing it', async ({ app }) => {
  await app.createProject('Bridge 12');
  await app.takePhotos({}, { location: { lat: 40.46, lon: -79.95, accuracyM: 1800 } });
  await app.tapButton('Export');
  await app.toggleSwitch('Site plan');

  const [, planPage] = await readPdfPages((await app.exportFormat('PDF')).bytes);

  expect(planPage).toMatch(/\b10 m.*Photo 2: not shown,\s+low\s+accuracy/s);
});

test.describe('a project with three photos', () => {
  test.beforeEach(async ({ app }) => {
    await app.createProject('Bridge 12');
    await app.takePhotos({}, {}, {});
    await app.tapButton('Export');
  });

  test('gives an A4 PDF with a cover, real text and numbered pages', async ({ app }) => {
    await app.fillField('Title', 'A&B <img src=x>');
    await app.toggleSwitch('Site plan');

    const { bytes } = await app.exportFormat('PDF');

    expect((await PDFDocument.load(bytes)).getPage(0).getSize()).toEqual({
      width: expect.closeTo(595, -0.5),
      height: expect.closeTo(842, -0.5),
    });
    expect(await readPdfPages(bytes)).toEqual([
      expect.stringMatching(/A&B <img src=x>.*Bridge 12.*3 photos.*Page 1 of 4/s),
      expect.stringMatching(/Site plan.*1–3.*Page 2 of 4/s),
      expect.stringMatching(
        /Photo 1.*40\.446195, -79\.948862.*[0-9a-f]{64}.*Photo 2.*Page 3 of 4/s,
      ),
      expect.stringMatching(/Photo 3.*S of Bloomfield.*Page 4 of 4/s),
    ]);
  });

  test('gives one photo page at four per page, without tables when they are off', async ({
    app,
  }) => {
    await app.chooseOption('4');
    await app.toggleSwitch('Metadata tables');

    const pages = await readPdfPages((await app.exportFormat('PDF')).bytes);

    expect(pages).toHaveLength(2);
    expect(pages[1]).not.toContain('Coordinates');
  });

  test('leaves no file after Cancel', async ({ app, context }) => {
    await context.route('**/dev/print', () => undefined);
    const expectedFiles = await app.listStoredFiles();
    await app.tapButton('Create and share');
    await expect(app.getText('Exporting: 0 of 3 photos')).toBeVisible();

    await app.tapButton('Cancel');

    await expect(app.getButton('Create and share')).toBeVisible();
    expect(await app.listStoredFiles()).toEqual(expectedFiles);
  });

  test('asks about outdated stamps after a rename', async ({ app, page }) => {
    const zipBefore = await app.exportFormat('Images ZIP');
    await app.tapButton('Back');
    await app.tapButton('Edit project');
    await app.fillField('Name', 'Viaduct 7');
    await app.tapButton('Save');
    await app.tapButton('Export');
    await app.chooseOption('Images ZIP');

    await app.tapButton('Create and share');

    await expect(page.getByRole('dialog')).toContainText('on 3 photos');
    expect((await app.receiveSharedFile('Update stamps')).bytes.length).not.toBe(
      zipBefore.bytes.length,
    );
  });

  test('is shared again from History after the system cleared the cache', async ({ app, page }) => {
    await app.exportFormat('CSV');
    await page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('cache', { recursive: true }),
    );
    await app.launchApp();
    await app.openTab('History');
    await app.chooseOption('Exports');

    const { bytes } = await app.receiveSharedFile('Share CSV of Bridge 12');

    expect(parseCsv(bytes)).toHaveLength(3);
  });

  test('is restored from its archive after a reinstall', async ({ app }) => {
    const expectedCsv = await app.exportFormat('CSV');
    const archive = await app.exportFormat('Project archive');
    await app.runStartupTask({ name: 'reinstall' });
    await app.openTab('Settings');

    await app.pickFiles('Restore project', {
      name: archive.name,
      mimeType: 'application/zip',
      buffer: archive.bytes,
    });

    await expect(app.getText('Restored 3 photos to “Bridge 12”.')).toBeVisible();
    await app.openTab('Projects');
    await app.tapButton(/^Bridge 12/);
    await app.tapButton('Export');
    expect((await app.exportFormat('CSV')).bytes).toEqual(expectedCsv.bytes);
  });
});
