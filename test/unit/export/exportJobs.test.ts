import { PDFDocument } from 'pdf-lib';

import { deleteExportJob, hasExportFiles } from '@/services/export/exportFiles';
import { rebuildExport } from '@/services/export/exportJobs';
import { deletePhotos } from '@/services/photo/photoDeletion';
import { updateStamps } from '@/services/stamping/restamp';
import { exportJobTable } from '@/services/storage/exportJobRepository';
import { waitForDuration } from '@/utils/scheduling';

import { insertLargeLibrary } from '../../../dev/standIns/largeLibrary';
import { createTaskControl, NO_FIX } from '../../support/fixtures';
import { parseCsv, parseZip } from '../../support/parsers';
import { launchApp, runBeforeNextCall } from '../../support/testApp';

let app;

beforeEach(async () => {
  app = await launchApp();
});

const listJobs = () => exportJobTable.selectRecords(app.services.database, '');
const listCacheFiles = () => app.listFiles().filter((path) => path.startsWith('cache/'));

describe('an export is refused', () => {
  test('with no photos', async () => {
    await expect(app.exportProject('csv')).rejects.toThrow(/^Nothing to export$/);
  });

  test('when every photo would be skipped', async () => {
    await app.takePhoto({ readings: NO_FIX });

    await expect(app.exportProject('kml')).rejects.toThrow(
      'Nothing to export. Photo 1: no coordinates',
    );
  });

  test('before writing when the space is short', async () => {
    await app.takePhoto();
    jest.spyOn(app.services.files, 'getFreeByteCount').mockResolvedValue(1000);

    await expect(app.exportProject('zip')).rejects.toThrow('Not enough storage');
    expect(await listJobs()).toEqual([]);
  });

  test('with a title past 120 characters', async () => {
    await app.takePhoto();

    await expect(app.exportProject('pdf', { title: 'x'.repeat(121) })).rejects.toThrow('up to 120');
  });
});

test('an export waits for a photo that is still saving', async () => {
  await app.startCapture();

  expect(Object.keys(parseZip((await app.exportProject('zip')).bytes))).toHaveLength(1);
});

test('an export names the photos that it left out', async () => {
  await app.takePhoto();
  await app.takePhoto({ jpegBytes: Uint8Array.of(1, 2, 3) });
  await app.services.files.deletePath((await app.takePhoto()).stampedUri);

  expect((await app.exportProject('zip')).job.skippedPhotos).toEqual([
    { photoNumber: 2, reason: 'failed to save' },
    { photoNumber: 3, reason: 'the picture file is missing' },
  ]);
});

test('a re-stamp requested during an export waits for it', async () => {
  const { id } = await app.takePhoto();
  let restamp;
  runBeforeNextCall(app.services.files, 'openWriter', () => {
    restamp = updateStamps(app.services, [id]);
    return Promise.race([restamp, waitForDuration(500)]);
  });

  const { bytes } = await app.exportProject('zip');

  expect(Object.keys(parseZip(bytes))).toHaveLength(1);
  await restamp;
});

test('a photo deleted during an export does not survive in its file', async () => {
  const { id } = await app.takePhoto();
  runBeforeNextCall(app.services.printer, 'printToFile', () => deletePhotos(app.services, [id]));

  await expect(app.exportProject('pdf')).rejects.toThrow('deleted during the export');

  expect(app.listFiles()).toEqual([]);
});

test('progress counts each written photo', async () => {
  await Promise.all([app.takePhoto(), app.takePhoto()]);
  const onProgress = jest.fn();

  await app.exportProject('zip', { control: { ...createTaskControl(), onProgress } });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2].map((completedCount) => ({ completedCount, totalCount: 2 })),
  );
});

test('a cancelled export leaves no file and no job', async () => {
  await Promise.all([app.takePhoto(), app.takePhoto()]);
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

  await expect(
    app.exportProject('zip', { control: { signal: controller.signal, onProgress } }),
  ).rejects.toThrow('aborted');

  expect(listCacheFiles()).toEqual([]);
  expect(await listJobs()).toEqual([]);
});

test('a failed print leaves a failed job and no file', async () => {
  await app.takePhoto();
  app.services.printer.printToFile.mockRejectedValue(new Error('web view terminated'));

  await expect(app.exportProject('pdf')).rejects.toThrow('could not make the PDF');

  expect(listCacheFiles()).toEqual([]);
  expect(await listJobs()).toMatchObject([{ state: 'failed', fileUri: null }]);
});

describe('a large export', () => {
  async function createLargeProject(photoCount, photoOverrides = {}) {
    const sourcePhoto = { ...(await app.takePhoto()), ...photoOverrides };
    return (
      await insertLargeLibrary(app.services.database, [sourcePhoto], {
        projectCount: 1,
        photoCount,
      })
    )[0];
  }

  test('of more than 300 photos gives numbered PDF parts, each with its own cover', async () => {
    const { job } = await app.exportProject('pdf', {
      projectId: await createLargeProject(301),
      photosPerPage: 4,
    });

    const documents = await Promise.all(
      job.parts.map(async (part) =>
        PDFDocument.load(await app.services.files.readBytes(part.path)),
      ),
    );
    expect(documents.map((document) => document.getPageCount())).toEqual([76, 2]);
    expect(job.parts[1].path).toMatch(/_part-2-of-2\.pdf$/);
  });

  test('is printed in batches of 20 photos', async () => {
    await app.exportProject('pdf', { projectId: await createLargeProject(45) });

    const imageCounts = app.services.printer.printToFile.mock.calls.map(
      ([html]) => html.match(/<img /g).length,
    );
    expect(imageCounts).toEqual([20, 20, 5]);
  });

  test('of more than 2 GB gives several ZIP parts', async () => {
    const projectId = await createLargeProject(3, { stampedByteCount: 900_000_000 });

    const { job } = await app.exportProject('zip', { projectId });

    expect(job.parts.map((part) => part.photoCount)).toEqual([2, 1]);
  });
});

describe('a past job', () => {
  let photos;
  let job;

  beforeEach(async () => {
    photos = [await app.takePhoto(), await app.takePhoto()];
    ({ job } = await app.exportProject('csv'));
  });

  test('loses its file when one of its photos is deleted', async () => {
    await deletePhotos(app.services, [photos[0].id]);

    expect(listCacheFiles()).toEqual([]);
    expect(await hasExportFiles(app.services, job)).toBe(false);
  });

  test('is rebuilt from the photos that remain', async () => {
    await deletePhotos(app.services, [photos[0].id]);

    const rebuiltJob = await rebuildExport(app.services, job, createTaskControl());

    expect(parseCsv(await app.services.files.readBytes(rebuiltJob.fileUri))).toMatchObject([
      { id: photos[1].id },
    ]);
    expect(rebuiltJob.skippedPhotos).toHaveLength(1);
  });

  test('is deleted with its file but not its photos', async () => {
    await deleteExportJob(app.services, job.id);

    expect(listCacheFiles()).toEqual([]);
    expect(await app.listPhotos()).toEqual(photos);
  });
});
