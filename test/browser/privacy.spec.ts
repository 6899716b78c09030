import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const FORMAT_NAMES = ['PDF', 'Images ZIP', 'CSV', 'KML', 'KMZ', 'GeoJSON', 'Project archive'];

test('a working day with the shipped providers sends no request to another origin', async ({
  app,
  context,
  baseURL,
}) => {
  const requestOrigins = new Set();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await app.launchApp('/?shipped');

  await app.createProject('Bridge 12');
  await app.takePhotos({}, { location: 'searching' });
  await app.tapButton(/^Photo 1/);
  await app.fillField('Note', '<img src="/tracker.png">');
  await app.tapButton('Re-stamp');
  await app.receiveSharedFile('Share image');
  await app.tapButton('Back');
  await app.tapButton('Export');
  for (const formatName of FORMAT_NAMES) {
    await app.exportFormat(formatName);
  }
  await app.launchApp('/?shipped');
  for (const tabName of ['History', 'Templates', 'Settings']) {
    await app.openTab(tabName);
  }
  await expect(app.getText('nothing to buy')).toBeVisible();
  await app.tapButton(/^About/);

  expect([...requestOrigins]).toEqual([baseURL]);
});

test('the dev print endpoint refuses a request from another origin', async ({ request }) => {
  const response = await request.post('/dev/print', {
    headers: { origin: 'http://localhost:1' },
    data: '<p>',
  });

  expect(response.status()).toBe(403);
});
