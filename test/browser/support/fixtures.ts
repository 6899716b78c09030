import { test as baseTest, expect } from '@playwright/test';
import { extractText } from 'unpdf';

import { AppDriver } from './appDriver';
import { createJpeg, measureStampDifference } from '../../support/images';

export const FIX = { lat: 40.446195, lon: -79.948862, accuracyM: 4, altitudeM: 281 };
export const FIXED_TIME = new Date('2027-01-07T19:32:05Z');

/** Antialiasing alone stays below this difference; a changed or moved word exceeds it. */
export const MAX_STAMP_DIFFERENCE = 2.5;

/** Gives each test a fresh install, with a small gray picture in the camera to keep it quick. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    const app = new AppDriver(page);
    await app.launchApp();
    await app.setCameraPicture(await createJpeg(780, 1040));

    await runTest(app);

    expect(pageErrors).toEqual([]);
  },
});

export const getLiveStamp = (app) => app.getControl('img', /^Live stamp/);

/** In Camera: takes a photo, and compares its shared file with the viewfinder at the shutter. */
export async function compareShotWithViewfinder(app) {
  const viewfinderImage = await getLiveStamp(app).screenshot();
  await app.takePhoto();
  await app.tapButton('Last photo');
  const { bytes } = await app.receiveSharedFile('Share image');
  return { bytes, difference: await measureStampDifference(viewfinderImage, bytes) };
}

export async function readPdfPages(pdfBytes) {
  return (await extractText(new Uint8Array(pdfBytes))).text;
}
