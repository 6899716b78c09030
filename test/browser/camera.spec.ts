import { expect } from '@playwright/test';
import sharp from 'sharp';

import { createJpeg, getMaxDifference, readExif, readPixel } from '../support/images';
import { parseCsv } from '../support/parsers';
import { FIX, FIXED_TIME, getLiveStamp, readPdfPages, test } from './support/fixtures';

test('a 12 MP photo survives a reload and is shared at full size with its EXIF', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(FIXED_TIME);
  await app.takePhotos({ camera: 'scene' });

  await app.launchApp();
  await app.tapButton(/^Unsorted, 1 photo/);
  await app.tapButton(/^Photo 1/);
  const { name, bytes } = await app.receiveSharedFile('Share image');

  expect(name).toBe('Unsorted_0001_2027-01-07_143205.jpg');
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 3024, height: 4032 });
  expect(await readExif(bytes)).toMatchObject({
    latitude: expect.closeTo(FIX.lat, 6),
    GPSImgDirection: 47,
    OffsetTimeOriginal: '-05:00',
  });
});

test('ten quick shots keep their own readings while lookups hang', async ({ app }) => {
  const latitudes = Array.from({ length: 10 }, (_, index) => index + 1);
  await app.setDevState({ lookups: 'slow' });
  await app.tapButton(/^Unsorted/);

  await app.takePhotos(...latitudes.map((lat) => ({ location: { ...FIX, lat } })));

  await app.tapButton('Export');
  expect(parseCsv((await app.exportFormat('CSV')).bytes).map((row) => Number(row.lat))).toEqual(
    latitudes,
  );
});

test('a photo that was still saving when the app stopped is finished at launch', async ({
  app,
}) => {
  await app.setDevState({ lookups: 'slow' });
  await app.tapButton(/^Unsorted/);
  await app.tapButton('Open camera');
  await app.tapButton('Take photo');
  await expect(app.getText('Photo 1 saved')).toBeVisible();

  await app.launchApp();

  await app.tapButton(/^Unsorted/);
  await expect(app.getPhotoCells()).toHaveAccessibleName(/^Photo 1, .*\d$/);
});

test('a phone held sideways turns the live stamp and takes a landscape photo', async ({ app }) => {
  await app.setDevState({ camera: 'scene', pose: { bearingDeg: 90, pitchDeg: 0, rollDeg: -90 } });
  await app.tapButton('Open camera');
  await expect
    .poll(() => getLiveStamp(app).evaluate((stamp) => stamp.clientWidth / stamp.clientHeight))
    .toBeCloseTo(4 / 3);

  await app.takePhoto();

  await app.tapButton('Last photo');
  await expect(app.getText('4032 × 3024')).toBeVisible();
  await expect(app.getText('90° E')).toBeVisible();
});

for (const [location, chipText, stampText] of [
  [{ ...FIX, accuracyM: 120 }, '±120 m', '(low accuracy)'],
  [{ ...FIX, accuracyM: 0.02, mocked: true }, '±0.02 m', '(external source)'],
  [{ ...FIX, ageS: 600 }, 'No fix', 'No GPS'],
  ['searching', 'Searching', 'No GPS'],
]) {
  test(`the GPS chip reads "${chipText}" while the stamp reads "${stampText}"`, async ({ app }) => {
    await app.tapButton('Open camera');

    await app.setDevState({ location });

    await expect(app.getControl('group', `GPS: ${chipText}`)).toBeVisible();
    await expect.poll(() => getLiveStamp(app).getAttribute('aria-label')).toContain(stampText);
  });
}

test('the GPS chip turns amber above 50 m', async ({ app }) => {
  await app.tapButton('Open camera');

  await app.setDevState({ location: { ...FIX, accuracyM: 50 } });
  await expect(app.getText('±50 m')).toHaveCSS('color', 'rgb(0, 255, 108)');
  await app.setDevState({ location: { ...FIX, accuracyM: 51 } });
  await expect(app.getText('±51 m')).toHaveCSS('color', 'rgb(255, 182, 3)');
});

test('the level shows the tilt and is level within 1°', async ({ app }) => {
  await app.tapButton('Open camera');

  await expect(app.getControl('img', 'Level: 0.4°')).toBeVisible();
  await app.setDevState({ pose: { bearingDeg: 0, pitchDeg: 0, rollDeg: 3 } });
  await expect(app.getControl('img', 'Tilted: 3.0°')).toBeVisible();
});

test('denied camera access shows an explainer that leads back to the camera', async ({ app }) => {
  await app.setDevState({ camera: 'denied' });
  await app.tapButton('Open camera');
  await expect(app.getText('needs camera access')).toBeVisible();

  await app.tapButton('Open settings');

  await expect(app.getButton('Take photo')).toBeEnabled();
});

test('a full disk gives a warning, a toast and a failed photo that Retry recovers', async ({
  app,
}) => {
  await app.setDevState({ freeBytes: 100 });
  await app.tapButton(/^Unsorted/);
  await app.tapButton('Open camera');
  await expect(app.getText('Storage is low')).toBeVisible();
  await app.tapButton('Take photo');
  await expect(app.getText('The photo failed to save')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton(/^Photo 1.*failed$/);

  await app.setDevState({ freeBytes: null });
  await app.tapButton('Retry');

  await expect(app.getButton('Share image')).toBeEnabled();
});

test('the floating button opens the project that was last picked', async ({ app }) => {
  await app.createProject('Bridge 12');
  await app.tapButton('Back');
  await app.tapButton('Open camera');
  await app.tapButton('Project: Unsorted');
  await app.chooseOption('Bridge 12');
  await app.tapButton('Back');

  await app.tapButton('Open camera');

  await expect(app.getButton('Project: Bridge 12')).toBeVisible();
});

test('the banner of Project Detail does not follow into Camera', async ({ app }) => {
  await app.tapButton(/^Unsorted/);
  await expect(app.getText('No photos in this project.')).toBeVisible();
  await expect(app.getText('Advertisement')).toBeVisible();
  await app.tapButton('Open camera');

  await expect(getLiveStamp(app)).toBeVisible();
  await expect(app.getText('Advertisement')).toBeHidden();
});

test('zoom and torch reach the camera', async ({ app, page }) => {
  await app.tapButton('Open camera');

  await app.tapButton('Zoom in');
  await app.tapButton('Torch: off');

  await expect(page.locator('img[src^="blob:"]')).toHaveAttribute(
    'style',
    /^(?=.*brightness)(?=.*scale\(1\.1)/,
  );
});

test('a note labels each photo until Camera is closed', async ({ app }) => {
  await app.tapButton(/^Unsorted/);
  await app.tapButton('Open camera');
  await app.setCameraNote('Pier 3');
  await app.tapButton('Take photo');
  await app.takePhoto();
  await app.tapButton('Back');
  await app.takePhotos({});

  await app.tapButton('Export');
  const { bytes } = await app.exportFormat('CSV');

  expect(parseCsv(bytes).map((row) => row.note)).toEqual(['Pier 3', 'Pier 3', '']);
});

test('the note is kept across a retake that is opened from Camera', async ({ app }) => {
  await app.tapButton('Open camera');
  await app.setCameraNote('Pier 3');
  await app.takePhoto();
  await app.tapButton('Last photo');
  await app.tapButton('Retake from the same spot');
  await app.getText('At the spot').waitFor();

  await app.tapButton('Back');
  await app.tapButton('Back');

  await expect(getLiveStamp(app)).toHaveAccessibleName(/Pier 3$/);
});

test('a recent note is one tap away and shows in the live stamp', async ({ app }) => {
  await app.tapButton('Open camera');
  await app.setCameraNote('Pier 3');
  await app.takePhoto();
  await app.setCameraNote('Deck');

  await app.tapButton('Edit note');
  await app.tapButton('Pier 3');

  await expect(getLiveStamp(app)).toHaveAccessibleName(/Pier 3$/);
});

test.describe('a retake', () => {
  test.beforeEach(async ({ app }) => {
    await app.setCameraPicture(await createJpeg(780, 1040, 'red'));
    await app.tapButton(/^Unsorted/);
    await app.takePhotos({});
    await app.setCameraPicture(await createJpeg(780, 1040, 'blue'));
    await app.tapButton(/^Photo 1/);
    await app.tapButton('Retake from the same spot');
  });

  test('guides the user back to the spot and direction', async ({ app }) => {
    await expect(app.getText('At the spot')).toBeVisible();
    await expect(app.getText('Same direction')).toBeVisible();

    await app.setDevState({
      location: { ...FIX, lat: FIX.lat - 0.000076, lon: FIX.lon - 0.0001 },
      pose: { bearingDeg: 62, pitchDeg: 0, rollDeg: 0 },
    });

    await expect(app.getText('12 m NE')).toBeVisible();
    await expect(app.getText('turn 15° left')).toBeVisible();
  });

  test('shows the earlier photo as an overlay that is not saved', async ({ app }) => {
    await expect(app.getControl('img', 'Earlier photo')).toBeVisible();

    await app.takePhoto();

    await app.tapButton('Last photo');
    const { bytes } = await app.receiveSharedFile('Share image');
    expect(getMaxDifference(await readPixel(bytes, 0.5, 0.3), [0, 0, 255])).toBeLessThan(5);
  });

  test('is paired with the earlier photo on Photo Detail and in the PDF', async ({ app }) => {
    await app.takePhoto();
    await app.tapButton('Back');
    await expect(app.getButton('After: photo 2')).toBeVisible();
    await app.tapButton('Back');

    await app.tapButton('Export');
    const pages = await readPdfPages((await app.exportFormat('PDF')).bytes);

    expect(pages.at(-1)).toMatch(/Before: Photo 1.*After: Photo 2/s);
  });
});
