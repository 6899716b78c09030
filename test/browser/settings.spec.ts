import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openTab('Settings');
});

test('a failing store shows a toast and leaves ads on', async ({ app, page }) => {
  await app.setDevState({ store: 'fail' });

  await app.tapButton('Buy unlock');

  await expect(page.getByRole('alert')).toContainText('The store could not be reached');
  await app.openTab('Projects');
  await expect(app.getText('Advertisement')).toBeVisible();
});

test('a slow store shows progress until it answers', async ({ app }) => {
  await app.setDevState({ store: 'slow' });

  await app.tapButton('Buy unlock');

  await expect(app.getControl('progressbar', 'Waiting for the store')).toBeVisible();
  await expect(app.getText('ad-free on this phone')).toBeVisible();
});

test('settings survive a relaunch', async ({ app }) => {
  await app.chooseOption('Max');
  await expect(app.getControl('radio', 'Max')).toBeChecked();
  await app.toggleSwitch('Weather');
  await expect(app.getControl('switch', 'Weather')).not.toBeChecked();

  await app.launchApp();
  await app.openTab('Settings');

  await expect(app.getControl('radio', 'Max')).toBeChecked();
  await expect(app.getControl('switch', 'Weather')).not.toBeChecked();
});

test('a file that is no archive is refused with its cause', async ({ app, page }) => {
  await app.pickFiles('Restore project', {
    name: 'notes.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('notes'),
  });

  await expect(page.getByRole('alert')).toContainText('not a Plumbshot project archive');
});
