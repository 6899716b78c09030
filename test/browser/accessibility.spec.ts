import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const LONGEST_NAME =
  'Wasserstraßen- und Schifffahrtsamt Mittellandkanal, Brückenhauptprüfung Nummer 12';

/** Each step continues from the previous one, and `expectedText` is a text that shows its result. */
const SCREEN_STEPS = [
  { expectedText: 'No projects yet.', openScreen: async () => undefined },
  { expectedText: 'Enter a name', openScreen: (app) => tapButtons(app, 'New project', 'Save') },
  {
    expectedText: 'No photos in this project.',
    openScreen: (app) =>
      app.fillField('Name', LONGEST_NAME.slice(0, 80)).then(() => app.tapButton('Save')),
  },
  { expectedText: /^2 photos$/, openScreen: (app) => app.takePhotos({}, {}) },
  { expectedText: '±4 m', openScreen: (app) => tapButtons(app, 'Open camera') },
  { expectedText: 'Label the next photos', openScreen: (app) => tapButtons(app, 'Add note') },
  { expectedText: 'Unsorted', openScreen: (app) => tapButtons(app, 'Cancel', /^Project:/) },
  { expectedText: 'Choose dates', openScreen: (app) => tapButtons(app, 'Cancel', 'Back', 'Dates') },
  {
    expectedText: '1 selected',
    openScreen: (app) => tapButtons(app, 'Cancel', 'Select', /^Photo 1/),
  },
  { expectedText: 'SHA-256', openScreen: (app) => tapButtons(app, 'Done', /^Photo 1/) },
  { expectedText: 'Full size', openScreen: (app) => tapButtons(app, 'View full size') },
  {
    expectedText: 'Ready: 2 photos',
    openScreen: (app) => tapButtons(app, 'Back', 'Back', 'Export', 'Create and share'),
  },
  {
    expectedText: 'Delete this project?',
    openScreen: (app) => tapButtons(app, 'Back', 'Edit project', 'Delete project'),
  },
  {
    expectedText: '2 photos · Last',
    openScreen: (app) => tapButtons(app, 'Cancel', 'Back', 'Back'),
  },
  { expectedText: 'Photo 2 ·', openScreen: (app) => app.openTab('History') },
  { expectedText: 'PDF · 2 photos', openScreen: (app) => app.chooseOption('Exports') },
  { expectedText: 'Bottom bar', openScreen: (app) => app.openTab('Templates') },
  { expectedText: 'Edit template', openScreen: (app) => tapButtons(app, /^Standard/) },
  {
    expectedText: 'Storage and backup',
    openScreen: (app) => app.tapButton('Back').then(() => app.openTab('Settings')),
  },
  { expectedText: 'GeoNames', openScreen: (app) => tapButtons(app, /^About/) },
];

async function tapButtons(app, ...names) {
  for (const name of names) {
    await app.tapButton(name);
  }
}

/** Lists the visible controls that are smaller than 48 points or extend past the screen's side. */
function listInvalidTouchTargets() {
  const selector =
    'button, input, textarea, [role=radio], [role=switch], [role=tab], [role=slider]';
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility())
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      return width < 47.5 || height < 47.5 || left < 0 || right > window.innerWidth + 0.5;
    })
    .map((control) => control.getAttribute('aria-label'));
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 820, height: 1180 },
]) {
  test(`every screen at ${viewport.width}×${viewport.height} passes axe and has 48-point targets`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);

    for (const { expectedText, openScreen } of SCREEN_STEPS) {
      await openScreen(app);
      await expect(app.getText(expectedText)).toBeVisible();

      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(seriousViolations, `axe at "${expectedText}"`).toEqual([]);
      expect
        .soft(await page.evaluate(listInvalidTouchTargets), `targets at "${expectedText}"`)
        .toEqual([]);
    }
  });
}
