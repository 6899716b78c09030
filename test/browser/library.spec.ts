import { expect } from '@playwright/test';

import { measureStampDifference, readExif } from '../support/images';
import { MAX_STAMP_DIFFERENCE, test } from './support/fixtures';

test('leaving the project form with edits asks first', async ({ app }) => {
  await app.tapButton('New project');
  await app.fillField('Name', 'Bridge 12');

  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getControl('textbox', 'Name')).toHaveValue('Bridge 12');
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await expect(app.getText('No projects yet.')).toBeVisible();
});

test('a double tap on Save creates one project', async ({ app }) => {
  await app.tapButton('New project');
  await app.fillField('Name', 'Bridge 12');

  await app.getButton('Save').evaluate((button) => [button.click(), button.click()]);

  await expect(app.getText('No photos in this project.')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton(/^Bridge 12/)).toHaveCount(1);
});

test('project search ignores accents', async ({ app }) => {
  await app.createProject('Écluse 3');
  await app.tapButton('Back');

  await app.fillField('Search projects', 'ecluse');

  await expect(app.getButton(/\d photos/)).toHaveText([/Écluse 3/]);
});

test('a long grid loads more photos as it scrolls', async ({ app, page }) => {
  await app.runStartupTask({ name: 'add-large-library', projectCount: 1, photoCount: 200 });
  await app.tapButton(/^Site 1/);
  await app.getButton(/^Photo 200,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getButton(/^Photo 1,/)).toBeVisible({ timeout: 200 });
  }).toPass();

  await expect.poll(() => app.getPhotoCells().count()).toBeLessThan(200);
});

test.describe('with photos on 7 and 9 January', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.createProject('Bridge 12');
    await app.tapButton('Open camera');
    await page.clock.setFixedTime(new Date('2027-01-07T15:00:00Z'));
    await app.tapButton('Take photo');
    await page.clock.setFixedTime(new Date('2027-01-09T15:00:00Z'));
    await app.takePhoto();
    await app.tapButton('Back');
    await page.clock.setSystemTime(new Date('2027-01-09T16:00:00Z'));
  });

  test('the calendar filters the grid', async ({ app }) => {
    await app.tapButton('Dates');
    await app.tapButton('8 January 2027');
    await app.tapButton('6 January 2027');
    await app.tapButton('Apply');

    await expect(app.getPhotoCells()).toHaveText(['1']);
  });

  test('a preset filters the grid', async ({ app }) => {
    await app.tapButton('Dates');
    await app.tapButton('Today');

    await expect(app.getPhotoCells()).toHaveText(['2']);
  });

  test('all photos can be selected and moved', async ({ app }) => {
    await app.tapButton('Select');
    await app.tapButton('Select all');
    await app.tapButton('Move');
    await app.chooseOption('Unsorted');

    await expect(app.getText('No photos in this project.')).toBeVisible();
    await app.tapButton('Back');
    await expect(app.getButton(/^Unsorted, 2 photos/)).toBeVisible();
  });

  test('a selected photo is deleted with its four files', async ({ app }) => {
    await app.tapButton('Select');
    await app.tapButton(/^Photo 2/);
    await app.tapButton('Delete');
    await app.tapDialogButton('Delete');

    await expect(app.getText('Deleted 1 photo.')).toBeVisible();
    await expect(app.getPhotoCells()).toHaveText(['1']);
    expect(await app.listStoredFiles()).toHaveLength(4);
  });

  test('deleting on Photo Detail returns to the grid', async ({ app }) => {
    await app.tapButton(/^Photo 1/);
    await app.tapButton('Delete photo');
    await app.tapDialogButton('Delete');

    await expect(app.getPhotoCells()).toHaveText(['2']);
  });

  test('a typed note is kept on moving to the next photo', async ({ app }) => {
    await app.tapButton(/^Photo 2/);
    await app.fillField('Note', 'Crack');

    await app.tapButton('Next photo');
    await expect(app.getControl('heading', 'Photo 1')).toBeVisible();
    await app.tapButton('Previous photo');

    await expect(app.getControl('textbox', 'Note')).toHaveValue('Crack');
  });

  test('History groups by day and finds a corrected note', async ({ app }) => {
    await app.tapButton(/^Photo 1/);
    await app.fillField('Note', 'Béton fissuré');
    await app.tapButton('Back');
    await app.getButton('Edit project').waitFor();
    await app.tapButton('Back');
    await app.openTab('History');
    await expect(app.getControl('heading', /2027$/)).toHaveText([
      'Saturday 9 January 2027',
      'Thursday 7 January 2027',
    ]);

    await app.fillField('Search photos', 'fissure');

    await expect(app.getPhotoCells()).toHaveText([/Photo 1/]);
  });
});

test.describe('on Photo Detail', () => {
  test.beforeEach(async ({ app }) => {
    await app.setDevState({ lookups: 'fail' });
    await app.tapButton('Open camera');
    await app.takePhoto();
    await app.tapButton('Last photo');
  });

  test('Re-stamp puts an edited note on the picture', async ({ app }) => {
    const fileBefore = await app.receiveSharedFile('Share image');
    await app.fillField('Note', 'Spalling on the east face of pier 3, with exposed reinforcement');

    await app.tapButton('Re-stamp');

    const fileAfter = await app.receiveSharedFile('Share image');
    expect(await measureStampDifference(fileBefore.bytes, fileAfter.bytes)).toBeGreaterThan(
      2 * MAX_STAMP_DIFFERENCE,
    );
  });

  test('sharing an outdated stamp asks whether to update it', async ({ app }) => {
    const fileBefore = await app.receiveSharedFile('Share image');
    await app.fillField('Note', 'Crack');
    await app.tapButton('Save');
    await expect(app.getText('The stamp is out of date')).toBeVisible();

    await app.tapButton('Share image');
    expect((await app.receiveSharedFile('Send as it is')).bytes.equals(fileBefore.bytes)).toBe(
      true,
    );
    await app.tapButton('Share image');
    expect((await app.receiveSharedFile('Update stamp')).bytes.equals(fileBefore.bytes)).toBe(
      false,
    );
  });

  test('a typed address is marked as entered and survives a retried lookup', async ({ app }) => {
    await app.fillField('Address', ' Pier 3 ');
    await app.tapButton('Save');

    await app.setDevState({ lookups: 'ok' });
    await app.tapButton('Retry lookup');

    await expect(app.getText('Light rain, 12°C')).toBeVisible();
    await expect(app.getText('Pier 3 (entered)')).toBeVisible();
  });

  test('the nearest place shows without any lookup', async ({ app }) => {
    await expect(app.getText('1.6 km S of Bloomfield')).toBeVisible();
  });

  test('the original can be viewed and zoomed', async ({ app }) => {
    await app.tapButton('View full size');
    await app.chooseOption('Original');
    const image = app.getControl('img', 'Original picture').last();
    await expect(image).toHaveAttribute('src', /originals/);

    await image.dblclick({ delay: 30 });

    await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(780);
  });
});

test.describe('a photo taken in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('has its local day in History and its offset in EXIF', async ({ app, page }) => {
    await page.clock.setFixedTime(new Date('2027-01-07T23:30:00Z'));
    await app.takePhotos({});

    await app.openTab('History');
    await expect(app.getText('Friday 8 January 2027')).toBeVisible();
    await app.tapButton(/^Photo 1/);
    const { bytes } = await app.receiveSharedFile('Share image');

    expect(await readExif(bytes)).toMatchObject({
      DateTimeOriginal: '2027:01:08 08:30:00',
      OffsetTimeOriginal: '+09:00',
    });
  });
});
