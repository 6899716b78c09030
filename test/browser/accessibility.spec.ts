import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const LONGEST_NAME =
  'Wasserstraßen- und Schifffahrtsamt Mittellandkanal, Brückenhauptprüfung Nummer 12';

/** Each step continues from the previous one, and `landmark` is a text that shows its result. */
const TOUR = [
  { landmark: 'No projects yet.', openScreen: async () => undefined },
  { landmark: 'Enter a name', openScreen: (app) => tapButtons(app, 'New project', 'Save') },
  {
    landmark: 'No photos in this project.',
    openScreen: (app) =>
      app.fillField('Name', LONGEST_NAME.slice(0, 80)).then(() => app.tapButton('Save')),
  },
  { landmark: /^2 photos$/, openScreen: (app) => app.takePhotos({}, {}) },
  { landmark: '±4 m', openScreen: (app) => tapButtons(app, 'Open camera') },
  { landmark: 'Label the next photos', openScreen: (app) => tapButtons(app, 'Add note') },
  { landmark: 'Unsorted', openScreen: (app) => tapButtons(app, 'Cancel', /^Project:/) },
  { landmark: 'Choose dates', openScreen: (app) => tapButtons(app, 'Cancel', 'Back', 'Dates') },
  { landmark: '1 selected', openScreen: (app) => tapButtons(app, 'Cancel', 'Select', /^Photo 1/) },
  { landmark: 'SHA-256', openScreen: (app) => tapButtons(app, 'Done', /^Photo 1/) },
  { landmark: 'Full size', openScreen: (app) => tapButtons(app, 'View full size') },
  {
    landmark: 'Ready: 2 photos',
    openScreen: (app) => tapButtons(app, 'Back', 'Back', 'Export', 'Create and share'),
  },
  {
    landmark: 'Delete this project?',
    openScreen: (app) => tapButtons(app, 'Back', 'Edit project', 'Delete project'),
  },
  { landmark: '2 photos · Last', openScreen: (app) => tapButtons(app, 'Cancel', 'Back', 'Back') },
  { landmark: 'Photo 2 ·', openScreen: (app) => app.openTab('History') },
  { landmark: 'PDF · 2 photos', openScreen: (app) => app.chooseOption('Exports') },
  { landmark: 'Bottom bar', openScreen: (app) => app.openTab('Templates') },
  { landmark: 'Edit template', openScreen: (app) => tapButtons(app, /^Standard/) },
  {
    landmark: 'Storage and backup',
    openScreen: (app) => app.tapButton('Back').then(() => app.openTab('Settings')),
  },
  { landmark: 'GeoNames', openScreen: (app) => tapButtons(app, /^About/) },
];

async function tapButtons(app, ...names) {
  for (const name of names) {
    await app.tapButton(name);
  }
}

/** Lists the visible controls that are smaller than 48 points or extend past the screen's side. */
function listMisfitControls() {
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

    for (const { landmark, openScreen } of TOUR) {
      await openScreen(app);
      await expect(app.getText(landmark)).toBeVisible();

      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(seriousViolations, `axe at "${landmark}"`).toEqual([]);
      expect.soft(await page.evaluate(listMisfitControls), `targets at "${landmark}"`).toEqual([]);
    }
  });
}
