import { verifyOriginal } from '@/services/photo/originalIntegrity';
import { deletePhotos } from '@/services/photo/photoDeletion';
import { movePhotos } from '@/services/photo/photoMove';
import { savePhotoText } from '@/services/photo/photoText';
import { saveProject } from '@/services/project/projectEditing';
import {
  listOutdatedPhotoIds,
  queueRestampWithTemplate,
  updateStamps,
} from '@/services/stamping/restamp';

import { createStyle } from '../../support/fixtures';
import { createJpeg, readExif } from '../../support/images';
import { launchApp, listPhotoPaths, runBeforeNextCall } from '../../support/testApp';

let app;
let project;
let photo;

beforeEach(async () => {
  app = await launchApp();
  project = await app.createProject('Bridge 12');
  photo = await app.takePhoto({ projectId: project.id });
});

async function restampPhoto() {
  await updateStamps(app.services, [photo.id]);
  return app.getPhoto(photo.id);
}

test('three re-stamps keep the EXIF and leave no old file', async () => {
  const expectedExif = await readExif(await app.services.files.readBytes(photo.stampedUri));

  for (const note of ['first', 'second', 'third']) {
    await savePhotoText(app.services, photo.id, { note });
    photo = await restampPhoto();
  }

  expect(await readExif(await app.services.files.readBytes(photo.stampedUri))).toEqual(
    expectedExif,
  );
  expect(app.listFiles()).toEqual(listPhotoPaths(photo));
});

test('a re-stamp keeps the photo’s own snapshot after its template was edited', async () => {
  await app.saveDefaultStyle(createStyle({ units: 'imperial' }));

  expect((await restampPhoto()).stampedText).toContain('Alt 281 m');
});

test('a re-stamp with a chosen template takes its style and custom lines', async () => {
  await app.saveDefaultStyle(createStyle({ units: 'imperial', customLines: ['ACME Surveys'] }));

  await queueRestampWithTemplate(app.services, photo.id, app.defaultTemplateId);
  await app.services.stampQueue.waitUntilIdle();

  expect((await app.getPhoto(photo.id)).stampedText).toMatch(/Alt 921 ft.*ACME Surveys/s);
});

describe.each([
  {
    name: 'an edit',
    expectedText: 'Crack',
    applyChange: () => savePhotoText(app.services, photo.id, { note: 'Crack' }),
  },
  {
    name: 'a move',
    expectedText: 'Culvert',
    applyChange: async () =>
      movePhotos(app.services, [photo.id], (await app.createProject('Culvert')).id),
  },
  {
    name: 'a rename',
    expectedText: 'Bridge 13',
    applyChange: () => saveProject(app.services, { ...project, name: 'Bridge 13' }, project.id),
  },
])('$name', ({ applyChange, expectedText }) => {
  test('makes the stamp outdated until the next re-stamp', async () => {
    await applyChange();
    expect(await listOutdatedPhotoIds(app.services, [photo.id])).toEqual([photo.id]);

    await restampPhoto();
    expect(await listOutdatedPhotoIds(app.services, [photo.id])).toEqual([]);
  });

  test('during a re-stamp ends up on the stamp', async () => {
    runBeforeNextCall(app.services.files, 'writeBytes', applyChange);

    const restampedPhoto = await restampPhoto();

    expect(restampedPhoto.stampedText).toContain(expectedText);
    expect(app.listFiles()).toEqual(listPhotoPaths(restampedPhoto));
  });
});

test('a deletion during a re-stamp leaves no file', async () => {
  runBeforeNextCall(app.services.files, 'writeBytes', () => deletePhotos(app.services, [photo.id]));

  expect(await restampPhoto()).toBeNull();
  expect(app.listFiles()).toEqual([]);
});

describe('an altered original', () => {
  beforeEach(async () => {
    await app.services.files.writeBytes(photo.originalUri, await createJpeg(64, 48, 'red'));
  });

  test('is reported', async () => {
    expect(await verifyOriginal(app.services, photo)).toBe('altered');
  });

  test('does not replace the stamped picture', async () => {
    await expect(restampPhoto()).rejects.toThrow('changed or been damaged');

    expect(await app.getPhoto(photo.id)).toMatchObject({
      status: 'complete',
      stampedUri: photo.stampedUri,
    });
  });
});
