import { deletePhotos } from '@/services/photo/photoDeletion';
import { movePhotos } from '@/services/photo/photoMove';
import { deleteProject } from '@/services/project/projectDeletion';
import { queueRestampWithTemplate, updateStamps } from '@/services/stamping/restamp';
import { exportJobTable } from '@/services/storage/exportJobRepository';

import { createFaultInjector } from '../../support/faultInjection';
import { createStyle, PITTSBURGH_READINGS } from '../../support/fixtures';
import { computeSha256 } from '../../support/nodePlatform';
import { createRootDirectory, launchApp, listPhotoPaths } from '../../support/testApp';

async function createForeignArchive() {
  const otherPhone = await launchApp();
  await otherPhone.saveDefaultStyle(createStyle({ logoUri: await otherPhone.importLogoFile() }));
  const { id: projectId } = await otherPhone.createProject('Culvert');
  await otherPhone.takePhoto({ projectId });
  await otherPhone.takePhoto({ projectId });
  return (await otherPhone.exportProject('archive', { projectId })).bytes;
}

/* The library starts with two photos. `photoCounts` lists the counts that may result. */
const OPERATIONS = [
  {
    name: 'capture',
    photoCounts: [2, 3],
    // Only a crash before the original is stored may lose the shot.
    photoCountsAfterError: [3],
    keepsOriginals: true,
    runOperation: ({ app }) => app.startCapture(),
  },
  {
    name: 're-stamp',
    photoCounts: [2],
    keepsOriginals: true,
    runOperation: ({ app, photoIds }) => updateStamps(app.services, [photoIds[0]]),
  },
  {
    name: 're-stamp with another template',
    photoCounts: [2],
    keepsOriginals: true,
    runOperation: ({ app, photoIds }) =>
      queueRestampWithTemplate(app.services, photoIds[0], app.defaultTemplateId),
  },
  {
    name: 'move',
    photoCounts: [2],
    keepsOriginals: true,
    runOperation: ({ app, photoIds }) => movePhotos(app.services, photoIds, app.unsortedId),
  },
  {
    name: 'photo deletion',
    photoCounts: [2, 1],
    keepsOriginals: false,
    runOperation: ({ app, photoIds }) => deletePhotos(app.services, [photoIds[0]]),
  },
  {
    name: 'project deletion',
    photoCounts: [2, 0],
    keepsOriginals: false,
    runOperation: ({ app, projectId }) => deleteProject(app.services, projectId),
  },
  ...['csv', 'zip', 'pdf', 'archive'].map((format) => ({
    name: `${format} export`,
    photoCounts: [2],
    keepsOriginals: true,
    runOperation: ({ app, projectId }) => app.exportProject(format, { projectId }),
  })),
  {
    name: 'restore',
    photoCounts: [2, 4],
    keepsOriginals: false,
    runOperation: ({ app, archiveBytes }) => app.restoreFromBytes(archiveBytes),
  },
];

/** Creates two photos, the first with a logo that only it uses, and an export of both. */
async function createLibrary(app) {
  const { id: projectId } = await app.createProject('Bridge 12');
  await app.saveDefaultStyle(createStyle({ logoUri: await app.importLogoFile() }));
  const firstPhoto = await app.takePhoto({ projectId });
  await app.saveDefaultStyle(createStyle());
  const secondPhoto = await app.takePhoto({ projectId });
  await app.exportProject('csv', { projectId });
  return { projectId, photoIds: [firstPhoto.id, secondPhoto.id] };
}

async function runWithFault({ runOperation }, archiveBytes, fault) {
  const rootDirectory = createRootDirectory();
  const injector = createFaultInjector(rootDirectory);
  const app = await launchApp({ rootDirectory, ...injector.platform });
  const library = await createLibrary(app);

  injector.setFault(fault);
  await Promise.allSettled([runOperation({ app, archiveBytes, ...library })]);
  await app.stopApp();
  const storedOriginals = app.listFiles().filter((path) => path.includes('/originals/'));
  return { writeNames: injector.writeNames, storedOriginals, app: await app.relaunchApp() };
}

async function listViolations({ app, storedOriginals }, operation, mode) {
  const { keepsOriginals, photoCountsAfterError = operation.photoCounts } = operation;
  const photoCounts = mode === 'error' ? photoCountsAfterError : operation.photoCounts;
  const photos = await app.listPhotos();
  const jobs = await exportJobTable.selectRecords(app.services.database, '');
  const storedPaths = app.listFiles();
  const referencedPaths = [
    ...photos.flatMap(listPhotoPaths),
    ...photos.map((photo) => photo.templateSnapshot.logoUri).filter(Boolean),
    ...jobs.flatMap((job) => job.parts.map((part) => part.path)),
  ];
  const originalHashes = await Promise.all(
    photos.map((photo) => app.services.files.readBytes(photo.originalUri).then(computeSha256)),
  );

  const invariants = {
    'the operation is all or nothing': photoCounts.includes(photos.length),
    'no stored original is lost':
      !keepsOriginals || storedOriginals.every((path) => referencedPaths.includes(path)),
    'every original matches its hash': photos.every(
      (photo, index) => photo.originalSha256 === originalHashes[index],
    ),
    'every photo is complete with its readings': photos.every(
      ({ status, isRestampQueued, lat }) =>
        status === 'complete' && !isRestampQueued && lat === PITTSBURGH_READINGS.lat,
    ),
    'no row refers to a missing file': referencedPaths.every((path) => storedPaths.includes(path)),
    'no file is orphaned': storedPaths.every((path) => referencedPaths.includes(path)),
    'no job is building': jobs.every((job) => job.state !== 'building'),
  };
  return Object.keys(invariants).filter((name) => !invariants[name]);
}

describe.each(['crash', 'error'])('the next launch after an injected %s at any write', (mode) => {
  test.each(OPERATIONS)(
    'of a $name finds the library whole',
    async (operation) => {
      const archiveBytes = await createForeignArchive();
      const { writeNames } = await runWithFault(operation, archiveBytes, null);
      expect(writeNames.length).toBeGreaterThanOrEqual(4);

      const failures = [];
      for (const [writeIndex, writeName] of writeNames.entries()) {
        const outcome = await runWithFault(operation, archiveBytes, { mode, writeIndex });
        const violations = await listViolations(outcome, operation, mode);
        failures.push(
          ...violations.map((violation) => `write ${writeIndex} (${writeName}): ${violation}`),
        );
      }

      expect(failures).toEqual([]);
    },
    300_000,
  );
});
