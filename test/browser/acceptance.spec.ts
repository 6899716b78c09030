import { expect } from '@playwright/test';

import { STAND_IN_ADDRESS } from '../standIns/lookupStandIn';
import { measureStampDifference, readExif, readPixel } from '../support/images';
import { parseCsv, parsePlacemarks } from '../support/parsers';
import {
  compareShotWithViewfinder,
  FIX,
  FIXED_TIME,
  getLiveStamp,
  MAX_STAMP_DIFFERENCE,
  test,
} from './support/fixtures';

test.use({ deviceScaleFactor: 3 });

test('1. a fresh install shows only "Unsorted", with the empty-state hint', async ({ app }) => {
  await expect(app.getButton(/\d photos/)).toHaveAccessibleName('Unsorted, 0 photos');
  await expect(app.getText('No projects yet. Create one or open the camera.')).toBeVisible();
});

test('2. "bridge 12" is rejected as a duplicate of "Bridge 12"', async ({ app, page }) => {
  await app.createProject('Bridge 12');
  await app.tapButton('Back');

  await app.tapButton('New project');
  await app.fillField('Name', 'bridge 12');
  await app.tapButton('Save');

  await expect(page.getByRole('alert')).toContainText('“Bridge 12” already exists');
});

test('3. a photo shows coordinates, accuracy, time, heading and altitude in order', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(FIXED_TIME);
  await app.setDevState({ lookups: 'fail' });
  await app.tapButton('Open camera');
  await expect(getLiveStamp(app)).toHaveAccessibleName(
    'Live stamp: 40.446195, -79.948862; ±4 m; 2027-01-07 14:32 -05:00; 47° NE; Alt 281 m',
  );

  const { difference } = await compareShotWithViewfinder(app);

  expect(difference).toBeLessThan(MAX_STAMP_DIFFERENCE);
});

test('3. the real expo-camera gives a stamped photo with the same readings', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await app.setDevState({ camera: 'webcam' });
  await app.tapButton('Open camera');

  await app.takePhoto();

  await app.tapButton('Last photo');
  const { bytes } = await app.receiveSharedFile('Share image');
  // Chromium's fake device shows a green frame, to which the stamp's navy background adds blue.
  const [, frameGreen, frameBlue] = await readPixel(bytes, 0.995, 0.3);
  const [, , stampBlue] = await readPixel(bytes, 0.995, 0.995);
  expect(frameGreen).toBeGreaterThan(100);
  expect(stampBlue - frameBlue).toBeGreaterThan(30);
  expect(await readExif(bytes)).toMatchObject({
    latitude: expect.closeTo(FIX.lat, 6),
    GPSHPositioningError: 4,
    GPSImgDirection: 47,
    GPSAltitude: 281,
  });
});

test('4. with location denied the photo is saved and reads "Location off"', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(FIXED_TIME);
  await app.setDevState({ location: 'denied' });
  await app.tapButton('Open camera');
  await expect(getLiveStamp(app)).toHaveAccessibleName(/^Live stamp: Location off; 2027/);

  const { difference, bytes } = await compareShotWithViewfinder(app);

  expect(difference).toBeLessThan(MAX_STAMP_DIFFERENCE);
  expect(await readExif(bytes)).not.toHaveProperty('GPSLatitude');
});

test('5. an offline photo gets its address and a new stamp on reconnection', async ({
  app,
  page,
}) => {
  await app.setDevState({ online: false });
  await app.tapButton('Open camera');
  await app.takePhoto();
  await app.tapButton('Last photo');
  await expect(app.getText(/^AddressUnavailable$/)).toBeVisible();
  const offlineFile = await app.receiveSharedFile('Share image');
  const offlineImageUrl = await page.getByAltText('Stamped picture').getAttribute('src');

  await app.setDevState({ online: true });

  await expect(app.getText(STAND_IN_ADDRESS)).toBeVisible();
  await expect(page.getByAltText('Stamped picture').last()).not.toHaveAttribute(
    'src',
    offlineImageUrl,
  );
  const onlineFile = await app.receiveSharedFile('Share image');
  expect(await measureStampDifference(offlineFile.bytes, onlineFile.bytes)).toBeGreaterThan(
    2 * MAX_STAMP_DIFFERENCE,
  );
});

test('6. hiding Weather and dragging Address to the top changes preview and photo alike', async ({
  app,
  page,
}) => {
  await app.openTab('Templates');
  await app.tapButton(/^Standard/);
  // An opaque background hides the difference between the preview's scene and the camera's picture.
  await app.fillField(/opacity/, '100');

  await app.toggleSwitch('Weather');
  await app.getButton(/^Reorder Coordinates/).scrollIntoViewIfNeeded();
  await app
    .getButton(/^Reorder Address/)
    .dragTo(app.getButton(/^Reorder Coordinates/), { steps: 20, force: true });

  const preview = app.getControl('img', /^Stamp preview/);
  await expect(preview).toHaveAccessibleName(
    `Stamp preview: ${STAND_IN_ADDRESS}; 40.446195, -79.948862; ±4 m; 2027-03-24 14:32 -04:00; 47° NE; Alt 281 m; Project name; Your note`,
  );
  const previewImage = await preview.screenshot();
  await app.tapButton('Save');
  await page.clock.setFixedTime(new Date('2027-03-24T18:32:05Z'));
  await app.openTab('Projects');
  await app.createProject('Project name');
  await app.tapButton('Open camera');
  await app.setCameraNote('Your note');
  await app.takePhoto();
  await app.tapButton('Last photo');
  const { bytes } = await app.receiveSharedFile('Share image');
  expect(await measureStampDifference(previewImage, bytes)).toBeLessThan(MAX_STAMP_DIFFERENCE);
});

test('7. an opacity of 150 is clamped to 100', async ({ app }) => {
  await app.openTab('Templates');
  await app.tapButton(/^Standard/);
  const opacityField = app.getControl('textbox', /opacity/);

  await opacityField.fill('150');
  await opacityField.press('Enter');

  await expect(opacityField).toHaveValue('100');
});

test('8. KML of three photos, one without coordinates, has 2 placemarks and 1 skipped', async ({
  app,
}) => {
  await app.createProject('Bridge 12');
  await app.takePhotos({ location: FIX }, { location: FIX }, { location: 'searching' });
  await app.tapButton('Export');

  const { bytes } = await app.exportFormat('KML');

  expect(parsePlacemarks(bytes)).toHaveLength(2);
  await expect(app.getText('1 skipped')).toBeVisible();
  await expect(app.getText('Photo 3: no coordinates')).toBeVisible();
});

test('9. CSV of two selected photos has 2 rows and keeps a comma inside its field', async ({
  app,
}) => {
  await app.createProject('Bridge 12');
  await app.takePhotos({}, {}, {});
  await app.tapButton(/^Photo 1/);
  await app.fillField('Note', 'Crack, 2 mm');
  await app.tapButton('Save');
  await app.tapButton('Back');

  await app.tapButton('Select');
  await app.tapButton(/^Photo 1/);
  await app.tapButton(/^Photo 3/);
  await app.tapButton('Export');
  const { bytes } = await app.exportFormat('CSV');

  expect(parseCsv(bytes).map((row) => row.note)).toEqual(['Crack, 2 mm', '']);
});

test('10. deleting a project with photos needs its name and removes its files', async ({ app }) => {
  await app.createProject('Bridge 12');
  await app.takePhotos({}, {});
  await app.tapButton('Export');
  await app.exportFormat('Images ZIP');
  await app.tapButton('Back');
  expect(await app.listStoredFiles()).toHaveLength(9);

  await app.tapButton('Edit project');
  await app.tapButton('Delete project');
  await expect(app.getButton('Delete')).toBeDisabled();
  await app.fillField(/^Type the project/, 'Bridge 12');
  await app.tapButton('Delete');

  await expect(app.getText('No projects yet.')).toBeVisible();
  expect(await app.listStoredFiles()).toEqual([]);
});

test('11. the unlock removes the banners, also after a reinstall and restore', async ({ app }) => {
  await expect(app.getText('Advertisement')).toBeVisible();
  await app.openTab('Settings');
  await app.tapButton('Buy unlock');
  await app.openTab('Projects');
  await expect(app.getText('Advertisement')).toBeHidden();

  // The store is unreachable at launch, so that only Restore can bring the unlock back.
  await app.setDevState({ store: 'fail' });
  await app.runStartupTask({ name: 'reinstall' });
  await expect(app.getText('Advertisement')).toBeVisible();
  await app.setDevState({ store: 'ok' });
  await app.openTab('Settings');
  await app.tapButton('Restore purchase');

  await app.openTab('Projects');
  await expect(app.getText('Advertisement')).toBeHidden();
});
