import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { DEFAULT_EXPORT_OPTIONS } from '@/constants/export';
import { restoreArchives } from '@/services/archive/archiveRestore';
import { saveCapture } from '@/services/capture/captureSaving';
import { createExport } from '@/services/export/exportJobs';
import { saveProject } from '@/services/project/projectEditing';
import { createAppServices } from '@/services/startup/appStartup';
import { listPhotoIds } from '@/services/storage/photoQueries';
import { listStampedPaths, photoTable } from '@/services/storage/photoRepository';
import { readSettings } from '@/services/storage/settingsRepository';
import { importLogo } from '@/services/template/logoImport';
import { saveTemplate } from '@/services/template/templateEditing';

import { createTaskControl, PITTSBURGH_READINGS } from './fixtures';
import { createJpeg, createSolidImage } from './images';
import { createNodeFileStorage } from './nodeFileStorage';
import { createNativeTemporaryFile, createNodePlatform, DATABASE_FILE_NAME } from './nodePlatform';
import { createLookupStandIn } from '../standIns/lookupStandIn';

const runningApps = [];
const rootDirectories = [];

afterEach(async () => {
  jest.useRealTimers();
  await Promise.all(runningApps.splice(0).map((app) => app.stopApp()));
  rootDirectories
    .splice(0)
    .forEach((directory) => fs.rmSync(directory, { recursive: true, force: true }));
});

export function createRootDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'plumbshot-test-'));
  rootDirectories.push(directory);
  return directory;
}

export function listPhotoPaths(photo) {
  return [photo.originalUri, ...listStampedPaths(photo)].sort();
}

/** The browser tests print with Chromium; these need only the page count. */
async function printBlankPages(html) {
  const { PDFDocument } = await import('pdf-lib');
  const document = await PDFDocument.create();
  html.match(/class="page"/g).forEach(() => document.addPage());
  return document.save();
}

/** Starts the app's services on real files, SQLite and Skia. They are stopped after the test. */
export async function launchApp({
  rootDirectory = createRootDirectory(),
  ...platformOverrides
} = {}) {
  const standIns = { lookupMode: 'ok' };
  const platform = createNodePlatform(rootDirectory, {
    lookups: createLookupStandIn(() => standIns.lookupMode),
    printer: {
      printToFile: jest.fn(async (html) => createTemporaryFile(await printBlankPages(html))),
    },
    shareSheet: { shareFile: jest.fn(async () => undefined) },
    gallery: {
      requestPermission: jest.fn(async () => true),
      saveImage: jest.fn(async () => undefined),
    },
    ...platformOverrides,
  });
  const connection = await platform.openDatabase();
  const services = await createAppServices({ ...platform, openDatabase: async () => connection });
  const { database, files, stampQueue, lookupQueue } = services;
  const { lastProjectId: unsortedId, defaultTemplateId } = await readSettings(database);
  const createTemporaryFile = (bytes) =>
    createNativeTemporaryFile(createNodeFileStorage(rootDirectory), bytes);

  const app = {
    services,
    standIns,
    rootDirectory,
    unsortedId,
    defaultTemplateId,
    createTemporaryFile,
    getPhoto: (photoId) => photoTable.findRecord(database, photoId),
    listPhotos: () => photoTable.selectRecords(database, 'ORDER BY capturedAt, id'),
    createProject: async (name, fields = {}) =>
      (await saveProject(services, { name, description: '', siteRef: '', ...fields })).project,
    saveDefaultStyle: (style) =>
      saveTemplate(services, { id: defaultTemplateId, name: 'Standard', style }),

    createTarget: (overrides = {}) => ({
      projectId: unsortedId,
      templateId: defaultTemplateId,
      note: '',
      retakeOfPhotoId: null,
      ...overrides,
    }),

    /** Resolves when the original is stored. */
    async startCapture({ readings = {}, jpegBytes = undefined, ...target } = {}) {
      const pictureUri = await createTemporaryFile(jpegBytes ?? (await createJpeg()));
      return saveCapture(services, {
        target: app.createTarget(target),
        readings: { ...PITTSBURGH_READINGS, ...readings },
        pictureUri: Promise.resolve(pictureUri),
      });
    },

    /** Resolves when the photo is stamped. */
    async takePhoto(options = {}) {
      const { id } = await app.startCapture(options);
      await stampQueue.waitUntilIdle();
      return app.getPhoto(id);
    },

    async importLogoFile(bytes = undefined, name = 'logo.png') {
      const logoBytes = bytes ?? (await createSolidImage(40, 20, 'red').png().toBuffer());
      return importLogo(services, { name, temporaryUri: await createTemporaryFile(logoBytes) });
    },

    async exportProject(
      format,
      { projectId = unsortedId, control = createTaskControl(), ...options } = {},
    ) {
      const photoIds = await listPhotoIds(database, { projectId });
      const job = await createExport(
        services,
        { projectId, format, photoIds, options: { ...DEFAULT_EXPORT_OPTIONS, ...options } },
        control,
      );
      return { job, bytes: await files.readBytes(job.fileUri) };
    },

    async restoreFromBytes(...archives) {
      const pickedFiles = await Promise.all(
        archives.map(async (bytes) => ({
          name: 'archive.zip',
          temporaryUri: await createTemporaryFile(bytes),
        })),
      );
      return restoreArchives(services, pickedFiles, createTaskControl());
    },

    /** Every file in app storage except the database, as sorted storage paths. */
    listFiles: () =>
      fs
        .readdirSync(rootDirectory, { recursive: true })
        .filter(
          (name) =>
            !name.startsWith(DATABASE_FILE_NAME) &&
            fs.statSync(path.join(rootDirectory, name)).isFile(),
        )
        .map((name) => name.split(path.sep).join('/'))
        .sort(),

    async stopApp() {
      await stampQueue.waitUntilIdle();
      lookupQueue.cancelRetry();
      await connection.closeAsync();
    },

    async relaunchApp() {
      await app.stopApp();
      const relaunchedApp = await launchApp({ rootDirectory });
      await relaunchedApp.services.stampQueue.waitUntilIdle();
      return relaunchedApp;
    },
  };
  runningApps.push(app);
  return app;
}

/** Runs `action` once, just before the next call of `target[methodName]`. */
export function runBeforeNextCall(target, methodName, action) {
  const originalMethod = target[methodName];
  target[methodName] = async (...parameters) => {
    target[methodName] = originalMethod;
    await action();
    return originalMethod(...parameters);
  };
}
