import { deletePhotos } from '@/services/photo/photoDeletion';
import { movePhotos } from '@/services/photo/photoMove';
import { savePhotoText, validatePhotoText } from '@/services/photo/photoText';
import {
  findAdjacentPhotoId,
  listPhotoIds,
  listPhotoSummaries,
  listRecentNotes,
} from '@/services/storage/photoQueries';

import { NO_FIX, TOKYO_MORNING } from '../../support/fixtures';
import { launchApp, listPhotoPaths } from '../../support/testApp';

let app;
let database;

beforeEach(async () => {
  app = await launchApp();
  database = app.services.database;
});

test('the number of a deleted photo is not reused', async () => {
  await deletePhotos(app.services, [(await app.takePhoto()).id]);

  expect((await app.takePhoto()).photoNumber).toBe(2);
});

test('moved photos take the target project’s next numbers in capture order', async () => {
  const { id: projectId } = await app.createProject('Bridge 12');
  await app.takePhoto({ projectId });
  const olderPhoto = await app.takePhoto();
  const newerPhoto = await app.takePhoto();

  await movePhotos(app.services, [newerPhoto.id, olderPhoto.id], projectId);

  expect((await app.listPhotos()).map((photo) => photo.photoNumber)).toEqual([1, 2, 3]);
});

test('deleting a photo removes its files and no others', async () => {
  const keptPhoto = await app.takePhoto();

  await deletePhotos(app.services, [(await app.takePhoto()).id]);

  expect(app.listFiles()).toEqual(listPhotoPaths(keptPhoto));
});

test.each([
  ['note', 'BETON fissure'],
  ['custom text', 'acme'],
  ['address', 'forbes'],
  ['nearest place', 'bloomfield'],
  ['project', 'ecluse'],
  ['project and note together', 'ecluse beton'],
])('search finds a photo by its %s', async (_, searchText) => {
  const { id: projectId } = await app.createProject('Écluse 3');
  const { id } = await app.takePhoto({ projectId, note: 'Fissure du béton' });
  await savePhotoText(app.services, id, { customText: 'ACME Surveys' });
  await app.takePhoto({ readings: NO_FIX });

  expect(await listPhotoIds(database, { searchText })).toEqual([id]);
});

test.each(['%', '_', "' OR 1=1 --"])('search treats "%s" as text', async (searchText) => {
  await app.takePhoto({ note: 'Crack' });

  expect(await listPhotoIds(database, { searchText })).toEqual([]);
});

test('the date filter uses the photo’s own local day', async () => {
  const { id } = await app.takePhoto({ readings: TOKYO_MORNING });
  const listIdsOnDay = (day) =>
    listPhotoIds(database, { dayRange: { startDay: day, endDay: day } });

  expect(await listIdsOnDay('2027-01-08')).toEqual([id]);
  expect(await listIdsOnDay('2027-01-07')).toEqual([]);
});

test('history keeps each local day together after a flight across the date line', async () => {
  await app.takePhoto({ readings: TOKYO_MORNING });
  await app.takePhoto({ readings: { capturedAt: '2027-01-08T07:00:00.000Z', tzOffsetMin: -600 } });
  await app.takePhoto({ readings: { capturedAt: '2027-01-08T20:00:00.000Z', tzOffsetMin: -600 } });

  const summaries = await listPhotoSummaries(database, {}, 10);

  expect(summaries.map((summary) => summary.localDay)).toEqual([
    '2027-01-08',
    '2027-01-08',
    '2027-01-07',
  ]);
});

test('previous and next stay inside the filter', async () => {
  const olderMatch = await app.takePhoto({ note: 'crack' });
  await app.takePhoto();
  const newerMatch = await app.takePhoto({ note: 'crack' });
  const filter = { searchText: 'crack' };

  expect(await findAdjacentPhotoId(database, filter, newerMatch.id, 'older')).toBe(olderMatch.id);
  expect(await findAdjacentPhotoId(database, filter, newerMatch.id, 'newer')).toBeNull();
});

test('recent notes are distinct and most recent first', async () => {
  for (const [hour, note] of ['Pier', 'Deck', '', 'Pier'].entries()) {
    await app.takePhoto({ note, readings: { capturedAt: `2027-01-07T1${hour}:00:00.000Z` } });
  }

  expect(await listRecentNotes(database, app.unsortedId, 5)).toEqual(['Pier', 'Deck']);
});

test('typed weather replaces the looked-up temperature too', async () => {
  const { id } = await app.takePhoto();

  await savePhotoText(app.services, id, { weather: ' Hail,  2°C ' });

  expect(await app.getPhoto(id)).toMatchObject({
    weatherText: 'Hail, 2°C',
    tempC: null,
    isWeatherEntered: true,
  });
});

test('a note past its limit is refused and the stored note is kept', async () => {
  const { id } = await app.takePhoto({ note: 'Crack' });

  await expect(savePhotoText(app.services, id, { note: 'x'.repeat(2001) })).rejects.toThrow(
    'too long',
  );

  expect((await app.getPhoto(id)).note).toBe('Crack');
});

test.each(['a\nb\nc\nd', 'x'.repeat(61)])(
  'custom text %j is refused with its limit',
  (customText) => {
    expect(validatePhotoText({ customText }).customText).toContain('3 lines of 60 characters');
  },
);
