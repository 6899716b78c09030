import { sharePhoto } from '@/services/photo/photoSharing';
import { deleteProject } from '@/services/project/projectDeletion';
import { saveProject, setProjectCover } from '@/services/project/projectEditing';
import { updateSettings } from '@/services/settings/settingsEditing';
import { listProjectSummaries } from '@/services/storage/projectRepository';
import { readSettings } from '@/services/storage/settingsRepository';

import { TOKYO_MORNING } from '../../support/fixtures';
import { launchApp } from '../../support/testApp';

let app;

beforeEach(async () => {
  app = await launchApp();
});

const saveFields = (fields, projectId = undefined) =>
  saveProject(app.services, { name: 'Site', description: '', siteRef: '', ...fields }, projectId);
const searchProjects = (searchText) => listProjectSummaries(app.services.database, searchText, 10);

test.each([
  ['Bridge 12', 'bridge  12'],
  ['Écluse 3', ' écluse 3 '],
  ['Écluse 3', 'E\u0301cluse 3'],
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣ', 'οδος'],
  ['Мост', 'мост'],
  ['A1', 'Ａ１'],
])('"%s" makes "%s" a duplicate name', async (firstName, secondName) => {
  await saveFields({ name: firstName });

  expect((await saveFields({ name: secondName })).fieldErrors.name).toContain('already exists');
});

test('a project may change the case of its own name', async () => {
  const { project } = await saveFields({ name: 'bridge' });

  expect((await saveFields({ name: 'Bridge' }, project.id)).project.name).toBe('Bridge');
});

test('a blank name is refused', async () => {
  expect((await saveFields({ name: ' \u200b ' })).fieldErrors.name).toContain('Enter a name');
});

test.each([
  ['name', 80],
  ['siteRef', 80],
  ['description', 500],
])('%s is limited to %i characters', async (fieldName, maxLength) => {
  expect(
    (await saveFields({ [fieldName]: '🌉'.repeat(maxLength + 1) })).fieldErrors[fieldName],
  ).toContain(`up to ${maxLength}`);
  expect(await saveFields({ [fieldName]: '🌉'.repeat(maxLength) })).toHaveProperty('project');
});

test('"Unsorted" cannot be renamed', async () => {
  expect((await saveFields({ name: 'Other' }, app.unsortedId)).fieldErrors.name).toContain(
    'cannot be renamed',
  );
});

test('"Unsorted" cannot be deleted', async () => {
  await expect(deleteProject(app.services, app.unsortedId)).rejects.toThrow('cannot be deleted');
});

test.each(['lodz', 'ŁÓDŹ', 'b-04', "50%'"])(
  'searching "%s" finds only the matching project',
  async (searchText) => {
    await app.createProject("Łódź 50%' done", { siteRef: 'B-0412' });

    expect(await searchProjects(searchText)).toMatchObject([{ siteRef: 'B-0412' }]);
  },
);

test('a summary has the count, the newest local day and the newest thumbnail', async () => {
  const newestPhoto = await app.takePhoto({ readings: TOKYO_MORNING });
  await app.takePhoto();

  expect(await searchProjects('')).toMatchObject([
    { photoCount: 2, lastCaptureDay: '2027-01-08', coverThumbnailUri: newestPhoto.thumbnailUri },
  ]);
});

test('a chosen cover replaces the newest photo', async () => {
  const coverPhoto = await app.takePhoto();
  await app.takePhoto();

  await setProjectCover(app.services, app.unsortedId, coverPhoto.id);

  expect(await searchProjects('')).toMatchObject([{ coverThumbnailUri: coverPhoto.thumbnailUri }]);
});

test('deleting a project leaves no original, copy, shared file or export', async () => {
  const { id: projectId } = await app.createProject('Bridge 12');
  const photos = await Promise.all(Array.from({ length: 10 }, () => app.takePhoto({ projectId })));
  await sharePhoto(app.services, photos[0].id);
  await app.exportProject('zip', { projectId });

  await deleteProject(app.services, projectId);

  expect(app.listFiles()).toEqual([]);
});

test('deleting the last used project makes "Unsorted" the last used', async () => {
  const { id } = await app.createProject('Bridge 12');
  await updateSettings(app.services, { lastProjectId: id });

  await deleteProject(app.services, id);

  expect((await readSettings(app.services.database)).lastProjectId).toBe(app.unsortedId);
});
