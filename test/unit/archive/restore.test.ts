import { zipSync } from 'fflate';

import { verifyOriginal } from '@/services/photo/originalIntegrity';
import { savePhotoText } from '@/services/photo/photoText';
import { updatePhoto } from '@/services/photo/photoUpdate';
import { listOutdatedPhotoIds, updateStamps } from '@/services/stamping/restamp';
import { projectTable } from '@/services/storage/projectRepository';

import { insertLargeLibrary } from '../../../dev/standIns/largeLibrary';
import { createStyle } from '../../support/fixtures';
import { createJpeg } from '../../support/images';
import { computeSha256 } from '../../support/nodePlatform';
import { parseZip } from '../../support/parsers';
import { launchApp, listPhotoPaths } from '../../support/testApp';

let sourceApp;
let targetApp;
let projectId;
let photos;

beforeEach(async () => {
  sourceApp = await launchApp();
  targetApp = await launchApp();
  await sourceApp.saveDefaultStyle(
    createStyle(
      { logoUri: await sourceApp.importLogoFile(), coordFormat: 'mgrs' },
      { nearestPlace: true, photoNumber: true },
    ),
  );
  projectId = (
    await sourceApp.createProject('Écluse 3', { siteRef: 'B-0412', description: 'Gates' })
  ).id;
  const earlierPhoto = await sourceApp.takePhoto({
    projectId,
    note: 'Fissure é, 5° "N"\nsecond line',
  });
  const retake = await sourceApp.takePhoto({
    projectId,
    retakeOfPhotoId: earlierPhoto.id,
    jpegBytes: await createJpeg(48, 64, 'blue'),
  });
  await savePhotoText(sourceApp.services, retake.id, { address: 'Pier 3', weather: 'Hail' });
  await updateStamps(sourceApp.services, [retake.id]);
  photos = await sourceApp.listPhotos();
});

const exportArchive = async () => (await sourceApp.exportProject('archive', { projectId })).bytes;

/** Lists the photos with each storage path replaced by the hash of its file. */
async function listPhotosByContent(app) {
  const hashFile = async (path) => computeSha256(await app.services.files.readBytes(path));
  const storedPhotos = (await app.listPhotos()).filter((photo) => photo.projectId === projectId);
  return Promise.all(
    storedPhotos.map(async (photo) => ({
      ...photo,
      originalUri: await hashFile(photo.originalUri),
      stampedUri: await hashFile(photo.stampedUri),
      previewUri: await hashFile(photo.previewUri),
      thumbnailUri: await hashFile(photo.thumbnailUri),
      templateSnapshot: {
        ...photo.templateSnapshot,
        logoUri: await hashFile(photo.templateSnapshot.logoUri),
      },
    })),
  );
}

test('SHA256SUMS lists the hash of every other entry', async () => {
  const { SHA256SUMS: checksumBytes, ...otherEntries } = parseZip(await exportArchive());

  const expectedLines = Object.entries(otherEntries).map(
    ([name, bytes]) => `${computeSha256(bytes)}  ${name}\n`,
  );
  expect(Buffer.from(checksumBytes).toString()).toBe(expectedLines.join(''));
});

test('every field and file of a photo survives', async () => {
  await targetApp.restoreFromBytes(await exportArchive());

  expect(await listPhotosByContent(targetApp)).toEqual(await listPhotosByContent(sourceApp));
});

test('the project’s fields and numbering survive', async () => {
  await targetApp.restoreFromBytes(await exportArchive());

  expect(await projectTable.getRecord(targetApp.services.database, projectId)).toMatchObject({
    name: 'Écluse 3',
    siteRef: 'B-0412',
    description: 'Gates',
    nextPhotoNumber: 3,
  });
});

test('restored stamps are not outdated', async () => {
  await targetApp.restoreFromBytes(await exportArchive());

  expect(
    await listOutdatedPhotoIds(
      targetApp.services,
      photos.map((photo) => photo.id),
    ),
  ).toEqual([]);
});

test('300 photos restore into a fresh install with identical files and an equal CSV', async () => {
  [projectId] = await insertLargeLibrary(sourceApp.services.database, photos, {
    projectCount: 1,
    photoCount: 300,
  });

  const { restoredPhotoCount } = await targetApp.restoreFromBytes(await exportArchive());

  const hashCsv = async (app) =>
    computeSha256((await app.exportProject('csv', { projectId })).bytes);
  expect(restoredPhotoCount).toBe(300);
  expect(await listPhotosByContent(targetApp)).toEqual(await listPhotosByContent(sourceApp));
  expect(await hashCsv(targetApp)).toBe(await hashCsv(sourceApp));
});

test('restoring twice adds nothing', async () => {
  const archiveBytes = await exportArchive();
  await targetApp.restoreFromBytes(archiveBytes);
  const expectedFiles = targetApp.listFiles();

  expect(await targetApp.restoreFromBytes(archiveBytes)).toMatchObject({
    restoredPhotoCount: 0,
    existingPhotoCount: 2,
  });
  expect(targetApp.listFiles()).toEqual(expectedFiles);
});

test('a name clash gets a suffix and leaves the other project alone', async () => {
  const otherProject = await targetApp.createProject('écluse 3');

  expect((await targetApp.restoreFromBytes(await exportArchive())).projectNames).toEqual([
    'Écluse 3 (2)',
  ]);
  expect(await projectTable.getRecord(targetApp.services.database, otherProject.id)).toEqual(
    otherProject,
  );
});

test('an archive of "Unsorted" joins "Unsorted" without repeating a number', async () => {
  await sourceApp.takePhoto();
  await targetApp.takePhoto();

  await targetApp.restoreFromBytes((await sourceApp.exportProject('archive')).bytes);

  const restoredPhotos = (await targetApp.listPhotos()).filter(
    (photo) => photo.projectId === targetApp.unsortedId,
  );
  expect(restoredPhotos.map((photo) => photo.photoNumber).sort()).toEqual([1, 2]);
});

test('parts restore in any order', async () => {
  await updatePhoto(sourceApp.services, photos[0].id, () => ({ originalByteCount: 2_000_000_000 }));
  const { job } = await sourceApp.exportProject('archive', { projectId });
  await updatePhoto(sourceApp.services, photos[0].id, () => photos[0]);

  for (const part of job.parts.toReversed()) {
    await targetApp.restoreFromBytes(await sourceApp.services.files.readBytes(part.path));
  }

  expect(job.parts).toHaveLength(2);
  expect(await listPhotosByContent(targetApp)).toEqual(await listPhotosByContent(sourceApp));
});

test.each([
  [
    'macOS',
    (name) => `Écluse 3/${name}`,
    {
      '__MACOSX/Écluse 3/._manifest.json': Uint8Array.of(0),
      'Écluse 3/.DS_Store': Uint8Array.of(0),
    },
  ],
  [
    'Windows',
    (name) => `backup\\${name.replaceAll('/', '\\')}`,
    { 'backup\\Thumbs.db': Uint8Array.of(0) },
  ],
])('an archive that %s zipped again restores', async (_, renameEntry, extraEntries) => {
  const renamedEntries = Object.entries(parseZip(await exportArchive())).map(([name, bytes]) => [
    renameEntry(name),
    bytes,
  ]);

  await targetApp.restoreFromBytes(
    zipSync({ ...extraEntries, ...Object.fromEntries(renamedEntries.reverse()) }),
  );

  expect(await listPhotosByContent(targetApp)).toEqual(await listPhotosByContent(sourceApp));
});

test('a photo without stamped files is archived, and stamped on restore', async () => {
  await sourceApp.services.files.deletePath(photos[0].stampedUri);

  await targetApp.restoreFromBytes(await exportArchive());
  await targetApp.services.stampQueue.waitUntilIdle();

  const photo = await targetApp.getPhoto(photos[0].id);
  expect(photo.status).toBe('complete');
  expect(targetApp.listFiles()).toEqual(expect.arrayContaining(listPhotoPaths(photo)));
});

test('an original altered before archiving is reported on both phones', async () => {
  await sourceApp.services.files.writeBytes(photos[0].originalUri, await createJpeg(64, 48, 'red'));

  const { job, bytes } = await sourceApp.exportProject('archive', { projectId });
  await targetApp.restoreFromBytes(bytes);

  expect(job.warnings).toEqual([
    { photoNumber: 1, reason: expect.stringContaining('no longer matches') },
  ]);
  expect(await verifyOriginal(targetApp.services, await targetApp.getPhoto(photos[0].id))).toBe(
    'altered',
  );
});
