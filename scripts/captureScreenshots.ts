import { mkdirSync } from 'node:fs';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { startBuildServer } from '../dev/server/buildServer';
import { getLaunchOptions } from '../dev/server/chromium';
import { AppDriver } from '../test/browser/support/appDriver';

const OUTPUT_DIRECTORY = 'docs/images';
const IMAGE_LOAD_DELAY_MS = 1500;

async function saveScreenshot({ page }: AppDriver, name: string): Promise<void> {
  await page.waitForTimeout(IMAGE_LOAD_DELAY_MS);
  await sharp(await page.screenshot())
    .webp({ quality: 88 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
}

async function captureScreens(app: AppDriver): Promise<void> {
  await app.launchApp('/?shipped');
  await app.runStartupTask({ name: 'add-sample-project' });

  await app.openTab('Templates');
  await app.tapButton('New');
  await app.fillField('Name', 'Inspection');
  await app.chooseOption('Bottom-right card');
  await saveScreenshot(app, 'template');
  await app.tapButton('Save');

  await app.openTab('Projects');
  await app.tapButton(/^Mill Creek/);
  await saveScreenshot(app, 'project');

  await app.tapButton('Open camera');
  await app.setCameraNote('Pier 1: vertical crack');
  await saveScreenshot(app, 'camera');
  await app.tapButton('Back');

  await app.tapButton('Export');
  await saveScreenshot(app, 'export');
}

async function captureScreenshots(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const { server, url } = await startBuildServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({
      baseURL: url,
      viewport: { width: 390, height: 740 },
      deviceScaleFactor: 2,
    });
    await captureScreens(new AppDriver(page));
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
