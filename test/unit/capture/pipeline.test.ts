import { capturePhoto } from '@/services/capture/shutter';
import { setGalleryCopyEnabled, updateSettings } from '@/services/settings/settingsEditing';
import { updateStamps } from '@/services/stamping/restamp';
import { readSettings } from '@/services/storage/settingsRepository';

import { PITTSBURGH_READINGS } from '../../support/fixtures';
import { createJpeg } from '../../support/images';
import { computeSha256 } from '../../support/nodePlatform';
import { launchApp, listPhotoPaths } from '../../support/testApp';

let app;

beforeEach(async () => {
  app = await launchApp();
});

function pressShutter(takePicture, getReadings = () => PITTSBURGH_READINGS) {
  return capturePhoto(app.services, { takePicture }, getReadings, app.createTarget());
}

function failNextCall(methodName) {
  jest.spyOn(app.services.files, methodName).mockRejectedValueOnce(new Error('ENOSPC'));
  jest.spyOn(app.services.files, 'getFreeByteCount').mockResolvedValue(0);
}

describe('a capture', () => {
  test('frees the shutter once the original is stored, before stamping', async () => {
    const { id, originalUri } = await app.startCapture();

    expect(app.listFiles()).toEqual([originalUri]);
    expect(await app.getPhoto(id)).toMatchObject({ ...PITTSBURGH_READINGS, status: 'pending' });
  });

  test('ends with the original, the stamped file, a preview and a thumbnail', async () => {
    const photo = await app.takePhoto();

    expect(photo.status).toBe('complete');
    expect(app.listFiles()).toEqual([
      photo.originalUri,
      photo.previewUri,
      photo.stampedUri,
      photo.thumbnailUri,
    ]);
  });

  test('keeps the camera’s bytes unchanged and records their SHA-256', async () => {
    const jpegBytes = await createJpeg();

    const photo = await app.takePhoto({ jpegBytes });

    expect(await app.services.files.readBytes(photo.originalUri)).toEqual(jpegBytes);
    expect(photo.originalSha256).toBe(computeSha256(jpegBytes));
  });

  test('at max quality has a larger stamped file of the same dimensions', async () => {
    const jpegBytes = await createJpeg(400, 300);
    const highPhoto = await app.takePhoto({ jpegBytes });
    await updateSettings(app.services, { quality: 'max' });

    const maxPhoto = await app.takePhoto({ jpegBytes });

    expect(maxPhoto.stampedByteCount).toBeGreaterThan(highPhoto.stampedByteCount);
    expect([highPhoto.width, maxPhoto.width]).toEqual([400, 400]);
  });
});

describe('the shutter', () => {
  test('gives each of ten overlapping presses the readings of its own exposure', async () => {
    let exposureCount = 0;
    async function takePicture() {
      const uri = await app.createTemporaryFile(await createJpeg());
      exposureCount += 1;
      return uri;
    }
    const getReadings = () => ({ ...PITTSBURGH_READINGS, headingDeg: exposureCount });

    await Promise.all(Array.from({ length: 10 }, () => pressShutter(takePicture, getReadings)));

    expect((await app.listPhotos()).map((photo) => photo.headingDeg)).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7, 8, 9,
    ]);
  });

  test.each([
    ['returns nothing', async () => undefined],
    ['throws', () => Promise.reject(new Error('ERR_IMAGE_CAPTURE_FAILED'))],
  ])('reports a camera that %s, and keeps no row', async (_, takePicture) => {
    await expect(pressShutter(takePicture)).rejects.toThrow('The camera returned no picture');

    expect(await app.listPhotos()).toEqual([]);
  });

  test('works again after the camera has timed out', async () => {
    const pictureUri = await app.createTemporaryFile(await createJpeg());
    jest.useFakeTimers({ doNotFake: ['performance'] });
    const hangingPress = expect(pressShutter(() => new Promise(() => undefined))).rejects.toThrow(
      'did not respond',
    );
    await jest.advanceTimersByTimeAsync(10_000);
    await hangingPress;
    jest.useRealTimers();

    await pressShutter(async () => pictureUri);

    expect(await app.listPhotos()).toHaveLength(1);
  });
});

describe('on a full disk', () => {
  test('a failed write of the stamp marks the photo failed and emits a notice', async () => {
    const notices = [];
    app.services.events.on('notice', (notice) => notices.push(notice));
    failNextCall('writeBytes');

    const photo = await app.takePhoto();

    expect(photo.status).toBe('failed');
    expect(notices).toEqual([
      { severity: 'error', message: expect.stringContaining('storage is full') },
    ]);
  });

  test('a retry recovers a picture that could not be moved into storage', async () => {
    failNextCall('importFile');
    await expect(app.startCapture()).rejects.toThrow('ENOSPC');
    const [failedPhoto] = await app.listPhotos();

    await updateStamps(app.services, [failedPhoto.id]);

    expect(failedPhoto.status).toBe('failed');
    expect((await app.getPhoto(failedPhoto.id)).status).toBe('complete');
  });
});

test('a camera file that is not a JPEG fails with its cause and is kept', async () => {
  const photo = await app.takePhoto({ jpegBytes: new TextEncoder().encode('not an image') });

  expect(photo).toMatchObject({
    status: 'failed',
    failureMessage: expect.stringContaining('not a JPEG'),
  });
  expect(app.listFiles()).toEqual([photo.originalUri]);
});

describe('the gallery copy', () => {
  test('is off by default', async () => {
    await app.takePhoto();

    expect(app.services.gallery.saveImage).not.toHaveBeenCalled();
  });

  test('is made once per photo, not again on a re-stamp', async () => {
    await setGalleryCopyEnabled(app.services, true);

    await updateStamps(app.services, [(await app.takePhoto()).id]);

    expect(app.services.gallery.saveImage.mock.calls).toEqual([
      [expect.stringMatching(/Unsorted_0001_2027-01-07_143205\.jpg$/)],
    ]);
  });

  test('cannot fail the capture', async () => {
    await setGalleryCopyEnabled(app.services, true);
    app.services.gallery.saveImage.mockRejectedValue(new Error('permission revoked'));

    const photo = await app.takePhoto();

    expect(photo.status).toBe('complete');
    expect(app.listFiles()).toEqual(listPhotoPaths(photo));
  });

  test('stays off when access is refused', async () => {
    app.services.gallery.requestPermission.mockResolvedValue(false);

    await expect(setGalleryCopyEnabled(app.services, true)).rejects.toThrow('Allow Plumbshot');

    expect((await readSettings(app.services.database)).saveToGallery).toBe(false);
  });
});
