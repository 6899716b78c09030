import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a render error shows a recovery screen that leads back to the library', async ({
  app,
  page,
}) => {
  await app.createProject('Bridge 12');
  await page.evaluate(() => {
    window.CanvasKit.PictureRecorder = function PictureRecorder() {
      throw new Error('Injected render error');
    };
  });

  await app.tapButton('Open camera');

  await expect(app.getText('Something went wrong')).toBeVisible();
  await app.tapButton('Try again');
  await expect(app.getButton(/^Bridge 12/)).toBeVisible();
});

test('a database that will not open shows a screen that says so, and is not reset', async ({
  app,
  context,
}) => {
  await app.createProject('Bridge 12');
  // The first tab holds the lock on the database file.
  const secondTab = await context.newPage();

  await secondTab.goto('/');

  await expect(secondTab.getByText('Your library could not be opened')).toBeVisible();
  await secondTab.close();
  await app.launchApp();
  await expect(app.getButton(/^Bridge 12/)).toBeVisible();
});
