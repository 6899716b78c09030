import { expect } from '@playwright/test';

import { createSolidImage, getMaxDifference, readPixel } from '../support/images';
import { getLiveStamp, test } from './support/fixtures';

async function pickLogo(app, buffer = undefined) {
  const logoBytes = buffer ?? (await createSolidImage(100, 100, 'red').png().toBuffer());
  await app.pickFiles('From files', { name: 'LOGO.PNG', mimeType: 'image/png', buffer: logoBytes });
}

async function openCameraWithTemplate(app, templateName) {
  await app.openTab('Projects');
  await app.tapButton('Open camera');
  await app.tapButton('Template: Standard');
  await app.chooseOption(templateName);
}

test.beforeEach(async ({ app }) => {
  await app.openTab('Templates');
  await app.tapButton('New');
  await app.fillField('Name', 'ACME');
});

test('a picked logo is burnt into the next photo', async ({ app }) => {
  await pickLogo(app);
  await app.chooseOption('Top left');
  await app.tapButton('Save');
  await openCameraWithTemplate(app, 'ACME');

  await app.takePhoto();

  await app.tapButton('Last photo');
  const { bytes } = await app.receiveSharedFile('Share image');
  expect(getMaxDifference(await readPixel(bytes, 0.1, 0.08), [255, 0, 0])).toBeLessThan(10);
});

test('a retake starts with the template of the earlier photo', async ({ app }) => {
  await app.tapButton('Save');
  await openCameraWithTemplate(app, 'ACME');
  await app.takePhoto();
  await app.tapButton('Last photo');

  await app.tapButton('Retake from the same spot');

  await expect(app.getButton('Template: ACME')).toBeVisible();
});

test('a refused logo names the cause and leaves the old logo', async ({ app, page }) => {
  await pickLogo(app);
  await expect(app.getButton('Remove logo')).toBeVisible();
  const expectedFiles = await app.listStoredFiles();

  await pickLogo(app, Buffer.from('%PDF-1.7'));

  await expect(page.getByRole('alert')).toContainText('“LOGO.PNG” is a PDF');
  await app.tapButton('Save');
  await app.getButton(/^ACME/).waitFor();
  expect(await app.listStoredFiles()).toEqual(expectedFiles);
});

test('discarding a template deletes its logo', async ({ app }) => {
  await pickLogo(app);
  await expect(app.getButton('Remove logo')).toBeVisible();

  await app.tapButton('Back');
  await app.tapButton('Discard');

  await expect.poll(() => app.listStoredFiles()).toEqual([]);
});

test('a decimal comma is accepted', async ({ app }) => {
  await app.fillField('Line spacing', '1,5');
  await app.tapButton('Save');

  await app.tapButton(/^ACME/);

  await expect(app.getControl('textbox', 'Line spacing')).toHaveValue('1.5');
});

test('a slider sets its typed value', async ({ app }) => {
  await app.getControl('slider', 'Font size (pt)').click();

  await expect(app.getControl('textbox', 'Font size (pt)')).toHaveValue('21');
});

for (const [formatName, expectedText] of [
  ['UTM', /17T 589139 E 4477813 N/],
  ['MGRS', /17T NE 89138 77812/],
]) {
  test(`${formatName} coordinates reach the live stamp`, async ({ app }) => {
    await app.chooseOption(formatName);
    await app.tapButton('Save');

    await openCameraWithTemplate(app, 'ACME');

    await expect(getLiveStamp(app)).toHaveAccessibleName(expectedText);
  });
}

test('custom text, the nearest place and the photo number reach the live stamp offline', async ({
  app,
}) => {
  await app.setDevState({ online: false });
  await app.fillField('Line 2', 'ACME Surveys');
  await app.toggleSwitch('Nearest place');
  await app.toggleSwitch('Photo number');
  await app.chooseOption('Imperial');
  await app.tapButton('Save');

  await openCameraWithTemplate(app, 'ACME');

  await expect(getLiveStamp(app)).toHaveAccessibleName(
    /ACME Surveys; 1 mi S of Bloomfield; Photo 1$/,
  );
});

test('the default template is the same in Templates and in Settings', async ({ app }) => {
  await app.tapButton('Save');

  await app.tapButton('Make default: ACME');

  await app.openTab('Settings');
  await expect(app.getButton('Default template: ACME')).toBeVisible();
});

test('the last template has no delete button', async ({ app }) => {
  await app.tapButton('Save');

  await app.tapButton('Delete Standard');
  await app.tapDialogButton('Delete');

  await expect(app.getButton(/edit template$/)).toHaveCount(1);
  await expect(app.getButton(/^Delete/)).toHaveCount(0);
});
