import { deletePhotos } from '@/services/photo/photoDeletion';
import { savePhotoText } from '@/services/photo/photoText';
import { updateSettings } from '@/services/settings/settingsEditing';

import { STAND_IN_ADDRESS } from '../../standIns/lookupStandIn';
import { NO_FIX, PITTSBURGH_READINGS } from '../../support/fixtures';
import { launchApp, runBeforeNextCall } from '../../support/testApp';

let app;

beforeEach(async () => {
  app = await launchApp();
});

/** Takes photos at latitudes 1, 2 and so on while every lookup fails. */
async function takeOfflinePhotos(photoCount) {
  app.standIns.lookupMode = 'fail';
  for (let lat = 1; lat <= photoCount; lat += 1) {
    await app.takePhoto({ readings: { lat } });
  }
  app.services.lookupQueue.cancelRetry();
  return app.listPhotos();
}

async function runQueueOnline() {
  app.standIns.lookupMode = 'ok';
  await app.services.lookupQueue.runQueuedLookups();
  await app.services.stampQueue.waitUntilIdle();
}

describe('at capture', () => {
  test('the address and the weather go on the first stamp', async () => {
    const photo = await app.takePhoto();

    expect(photo.stampedText).toContain(`${STAND_IN_ADDRESS}\nLight rain, 12°C`);
  });

  test('a lookup times out after 4 s', async () => {
    app.standIns.lookupMode = 'slow';
    jest.useFakeTimers();
    const { id } = await app.startCapture();

    await jest.advanceTimersByTimeAsync(3999);
    expect((await app.getPhoto(id)).addressStatus).toBe('pending');
    jest.advanceTimersByTime(1);
    jest.useRealTimers();
    await app.services.stampQueue.waitUntilIdle();
    expect(await app.getPhoto(id)).toMatchObject({
      status: 'complete',
      addressStatus: 'unavailable',
    });
  });

  test('a failed lookup costs only its own line', async () => {
    jest.spyOn(app.services.lookups, 'lookupAddress').mockRejectedValue(new Error('refused'));

    const photo = await app.takePhoto();

    expect(photo).toMatchObject({
      address: null,
      addressStatus: 'unavailable',
      weatherStatus: 'ok',
    });
    expect(photo.stampedText).toContain('Alt 281 m\nLight rain');
  });

  test('an empty answer counts as unavailable', async () => {
    jest.spyOn(app.services.lookups, 'lookupAddress').mockResolvedValue('  ');

    expect(await app.takePhoto()).toMatchObject({ address: null, addressStatus: 'unavailable' });
  });
});

describe('the queue', () => {
  test('survives a restart, and a success re-stamps the photo', async () => {
    const [offlinePhoto] = await takeOfflinePhotos(1);
    app = await app.relaunchApp();

    await runQueueOnline();

    const photo = await app.getPhoto(offlinePhoto.id);
    expect(photo.stampedText).toContain(STAND_IN_ADDRESS);
    expect(photo.stampedUri).not.toBe(offlinePhoto.stampedUri);
  });

  test('asks for the weather at the capture time', async () => {
    await takeOfflinePhotos(1);
    const lookupWeather = jest.spyOn(app.services.lookups, 'lookupWeather');

    await runQueueOnline();

    expect(lookupWeather).toHaveBeenCalledWith(
      1,
      PITTSBURGH_READINGS.lon,
      new Date(PITTSBURGH_READINGS.capturedAt),
    );
  });

  test('never holds a photo without a position', async () => {
    const lookupAddress = jest.spyOn(app.services.lookups, 'lookupAddress');
    await app.takePhoto({ readings: NO_FIX });

    await runQueueOnline();

    expect(lookupAddress).not.toHaveBeenCalled();
  });

  test('never holds the weather of a photo taken while weather was off', async () => {
    const lookupWeather = jest.spyOn(app.services.lookups, 'lookupWeather');
    await updateSettings(app.services, { weatherEnabled: false });
    await takeOfflinePhotos(1);
    await updateSettings(app.services, { weatherEnabled: true });

    await runQueueOnline();

    expect(lookupWeather).not.toHaveBeenCalled();
  });

  test('stops after three failures in a row, and tries other photos first next time', async () => {
    await takeOfflinePhotos(6);
    const lookupAddress = jest.spyOn(app.services.lookups, 'lookupAddress');

    await app.services.lookupQueue.runQueuedLookups();
    expect(lookupAddress).toHaveBeenCalledTimes(3);
    await app.services.lookupQueue.runQueuedLookups();
    expect(lookupAddress.mock.calls.map(([lat]) => lat).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('fills every address even though the weather always fails', async () => {
    await takeOfflinePhotos(5);
    jest.spyOn(app.services.lookups, 'lookupWeather').mockRejectedValue(new Error('unavailable'));

    await runQueueOnline();

    expect((await app.listPhotos()).map((photo) => photo.addressStatus)).toEqual(
      Array(5).fill('ok'),
    );
  });

  test('doubles the delay between failing runs', async () => {
    await takeOfflinePhotos(1);
    jest.useFakeTimers({ now: 0 });
    const attemptTimesMs = [];
    jest.spyOn(app.services.lookups, 'lookupAddress').mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw new Error('offline');
    });

    await app.services.lookupQueue.runQueuedLookups();
    await jest.advanceTimersByTimeAsync(110_000);

    expect(attemptTimesMs).toEqual([0, 15_000, 45_000, 105_000]);
  });
});

describe('during a lookup', () => {
  test('a typed address wins', async () => {
    const [{ id }] = await takeOfflinePhotos(1);
    runBeforeNextCall(app.services.lookups, 'lookupAddress', () =>
      savePhotoText(app.services, id, { address: 'Pier 3' }),
    );

    await runQueueOnline();

    expect((await app.getPhoto(id)).stampedText).toContain('Pier 3 (entered)');
  });

  test('a deletion wins and leaves no file', async () => {
    const [{ id }] = await takeOfflinePhotos(1);
    runBeforeNextCall(app.services.lookups, 'lookupAddress', () =>
      deletePhotos(app.services, [id]),
    );

    await runQueueOnline();

    expect(await app.listPhotos()).toEqual([]);
    expect(app.listFiles()).toEqual([]);
  });
});
