import fs from 'node:fs';
import path from 'node:path';

import { updatePhoto } from '@/services/photo/photoUpdate';
import { updateStamps } from '@/services/stamping/restamp';
import { MIGRATIONS } from '@/services/storage/migrations';
import { openLibrary } from '@/services/storage/openLibrary';
import { photoTable } from '@/services/storage/photoRepository';
import { listProjectSummaries } from '@/services/storage/projectRepository';
import { listTemplates } from '@/services/storage/templateRepository';

import { createStyle } from '../../support/fixtures';
import { createNodeFileStorage } from '../../support/nodeFileStorage';
import { DATABASE_FILE_NAME, openNodeDatabase } from '../../support/nodePlatform';
import { createRootDirectory, launchApp } from '../../support/testApp';

async function createStoppedLibrary() {
  const app = await launchApp();
  const photo = await app.takePhoto();
  await app.stopApp();
  return { app, photo, connection: openNodeDatabase(app.rootDirectory) };
}

test('a first launch has "Unsorted" and one default template, and no files', async () => {
  const { services, listFiles } = await launchApp();

  expect(await listProjectSummaries(services.database, '', 10)).toMatchObject([
    { name: 'Unsorted', photoCount: 0 },
  ]);
  expect(await listTemplates(services.database)).toMatchObject([
    { name: 'Standard', isDefault: true },
  ]);
  expect(listFiles()).toEqual([]);
});

test('photos and logos still open after the storage directory has moved', async () => {
  const app = await launchApp();
  await app.saveDefaultStyle(createStyle({ logoUri: await app.importLogoFile() }));
  const photo = await app.takePhoto();
  await app.stopApp();
  const rootDirectory = path.join(createRootDirectory(), 'moved');
  fs.renameSync(app.rootDirectory, rootDirectory);

  const movedApp = await launchApp({ rootDirectory });
  await updateStamps(movedApp.services, [photo.id]);

  expect(await movedApp.getPhoto(photo.id)).toMatchObject({
    status: 'complete',
    failureMessage: null,
  });
});

test('a photo whose render crashed three times is not rendered at later launches', async () => {
  const app = await launchApp();
  const photo = await app.takePhoto();
  await updatePhoto(app.services, photo.id, () => ({
    status: 'pending',
    stampedUri: null,
    renderAttemptCount: 3,
  }));

  const secondLaunch = await app.relaunchApp();
  const thirdLaunch = await secondLaunch.relaunchApp();

  expect(await thirdLaunch.getPhoto(photo.id)).toMatchObject({
    status: 'failed',
    stampedUri: null,
  });
  expect(thirdLaunch.listFiles()).toContain(photo.originalUri);
});

test('a camera file that cannot be moved at one launch is kept for the next', async () => {
  const rootDirectory = createRootDirectory();
  const files = {
    ...createNodeFileStorage(rootDirectory),
    importFile: () => Promise.reject(new Error('ENOSPC')),
  };
  const firstLaunch = await launchApp({ rootDirectory, files });
  await expect(firstLaunch.startCapture()).rejects.toThrow('ENOSPC');
  await firstLaunch.stopApp();

  const secondLaunch = await launchApp({ rootDirectory, files });
  const thirdLaunch = await secondLaunch.relaunchApp();

  expect(await thirdLaunch.listPhotos()).toMatchObject([{ status: 'complete' }]);
});

test('a later migration upgrades the schema and keeps the photos', async () => {
  const { photo, connection } = await createStoppedLibrary();

  const database = await openLibrary(connection, [
    ...MIGRATIONS,
    'ALTER TABLE photos ADD rating INTEGER',
  ]);

  expect(await database.selectRows('SELECT rating FROM photos')).toEqual([{ rating: null }]);
  expect(await photoTable.getRecord(database, photo.id)).toEqual(photo);
  await connection.closeAsync();
});

test('a failing migration leaves the library as it was', async () => {
  const { app, photo, connection } = await createStoppedLibrary();

  await expect(
    openLibrary(connection, [...MIGRATIONS, 'DELETE FROM photos; INVALID']),
  ).rejects.toThrow('syntax error');
  await connection.closeAsync();

  expect(await (await app.relaunchApp()).listPhotos()).toEqual([photo]);
});

test('a database from a newer version is refused and not modified', async () => {
  const { app, connection } = await createStoppedLibrary();
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA user_version = 99');
  await connection.closeAsync();
  const databasePath = path.join(app.rootDirectory, DATABASE_FILE_NAME);
  const expectedBytes = fs.readFileSync(databasePath);

  await expect(app.relaunchApp()).rejects.toThrow('newer version');

  expect(fs.readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

test('a corrupt database is refused and not reset', async () => {
  const rootDirectory = createRootDirectory();
  const databasePath = path.join(rootDirectory, DATABASE_FILE_NAME);
  const corruptContent = 'corrupt '.repeat(1000);
  fs.writeFileSync(databasePath, corruptContent);

  await expect(launchApp({ rootDirectory })).rejects.toThrow('not a database');

  expect(fs.readFileSync(databasePath, 'utf8')).toBe(corruptContent);
});
