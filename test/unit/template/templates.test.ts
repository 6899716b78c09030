import { listTemplates } from '@/services/storage/templateRepository';
import {
  copyDefaultTemplate,
  deleteTemplate,
  saveTemplate,
} from '@/services/template/templateEditing';
import { moveField, parseHexColor } from '@/services/template/templateValues';
import { parseTypedNumber } from '@/utils/numberParsing';

import { createStyle } from '../../support/fixtures';
import { launchApp } from '../../support/testApp';

test('a new template copies the default under another name', async () => {
  const app = await launchApp();
  const style = createStyle({ layout: 'top-left-block' });
  await app.saveDefaultStyle(style);

  expect(await copyDefaultTemplate(app.services.database)).toMatchObject({
    name: 'Standard (2)',
    style,
  });
});

test('numbers are clamped on save', async () => {
  const app = await launchApp();

  await app.saveDefaultStyle(
    createStyle({ fontSizePt: 2, lineSpacing: 9, bgOpacity: 150, logoScalePct: -1 }),
  );

  expect(await listTemplates(app.services.database)).toMatchObject([
    { fontSizePt: 10, lineSpacing: 2, bgOpacity: 100, logoScalePct: 5 },
  ]);
});

test('a custom line past 60 characters is refused', async () => {
  const app = await launchApp();

  await expect(
    app.saveDefaultStyle(createStyle({ customLines: ['x'.repeat(61)] })),
  ).rejects.toThrow('up to 60');
});

test('the last template cannot be deleted', async () => {
  const { services, defaultTemplateId } = await launchApp();

  await expect(deleteTemplate(services, defaultTemplateId)).rejects.toThrow('last template');
});

test('deleting the default makes another template the default', async () => {
  const { services, defaultTemplateId } = await launchApp();
  await saveTemplate(services, await copyDefaultTemplate(services.database));

  await deleteTemplate(services, defaultTemplateId);

  expect(await listTemplates(services.database)).toMatchObject([
    { name: 'Standard (2)', isDefault: true },
  ]);
});

test.each([
  [2, 0, ['datetime', 'coords', 'accuracy']],
  [0, 1, ['accuracy', 'coords', 'datetime']],
  [0, -1, ['coords', 'accuracy', 'datetime']],
])('moving the field at index %i to index %i', (fromIndex, toIndex, expectedKeys) => {
  const fields = moveField(createStyle().fields, fromIndex, toIndex);

  expect(fields.slice(0, 3)).toMatchObject(expectedKeys.map((key, order) => ({ key, order })));
});

test.each([
  ['1,5', 1.5],
  [' 70 % ', 70],
  ['１２', 12],
  ['١٫٥', 1.5],
  ['-3', -3],
  ['', null],
  ['abc', null],
  ['1.2.3', null],
])('the typed number "%s" is %s', (text, expectedNumber) => {
  expect(parseTypedNumber(text)).toBe(expectedNumber);
});

test.each([
  [' ffb603', '#FFB603'],
  ['#fc0', '#FFCC00'],
  ['red', null],
])('the typed color "%s" is %s', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});
