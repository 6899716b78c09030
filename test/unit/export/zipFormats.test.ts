import JSZip from 'jszip';

import { createFileStem } from '@/utils/fileNames';

import { insertLargeLibrary } from '../../../dev/standIns/largeLibrary';
import { parsePlacemarks, parseXml, parseZip } from '../../support/parsers';
import { launchApp } from '../../support/testApp';

let app;

beforeEach(async () => {
  app = await launchApp();
});

const exportEntries = async (format, options = {}) =>
  parseZip((await app.exportProject(format, options)).bytes);

describe('the images ZIP', () => {
  test.each([
    ['full', 'stampedUri'],
    ['email', 'previewUri'],
  ])('at size "%s" holds the file at %s', async (imageSize, pathField) => {
    const photo = await app.takePhoto();

    expect(Object.values(await exportEntries('zip', { imageSize }))).toEqual([
      await app.services.files.readBytes(photo[pathField]),
    ]);
  });

  test('has two entries for two photos in one second', async () => {
    const { id: projectId } = await app.createProject('Lot 4/5: "east"?');
    await app.takePhoto({ projectId });
    await app.takePhoto({ projectId });

    expect(Object.keys(await exportEntries('zip', { projectId }))).toEqual([
      'Lot-4-5-east_0001_2027-01-07_143205.jpg',
      'Lot-4-5-east_0002_2027-01-07_143205.jpg',
    ]);
  });

  test('dates an entry with the photo’s local time', async () => {
    await app.takePhoto();

    const zip = await JSZip.loadAsync((await app.exportProject('zip')).bytes, { checkCRC32: true });

    expect(Object.values(zip.files)[0].date.toISOString()).toMatch(/^2027-01-07T14:32/);
  });

  test('of 2,000 photos has 2,000 entries', async () => {
    const [projectId] = await insertLargeLibrary(app.services.database, [await app.takePhoto()], {
      projectCount: 1,
      photoCount: 2000,
    });

    expect(Object.keys(await exportEntries('zip', { projectId }))).toHaveLength(2000);
  });
});

describe('the KMZ', () => {
  test('shows the picture, and no markup from the note, in its balloon', async () => {
    const photo = await app.takePhoto({ note: '<img src=x>' });

    const entries = await exportEntries('kmz');

    const [{ descriptionHtml }] = parsePlacemarks(entries['doc.kml']);
    const images = Array.from(
      parseXml(`<div>${descriptionHtml}</div>`).getElementsByTagName('img'),
    );
    expect(images.map((image) => entries[image.getAttribute('src')])).toEqual([
      await app.services.files.readBytes(photo.previewUri),
    ]);
  });

  test.each([
    [47, { iconHeading: '47', iconHref: 'markers/arrow.png' }],
    [null, { iconHeading: undefined, iconHref: 'markers/dot.png' }],
  ])('gives heading %s a bundled marker', async (headingDeg, expectedMarker) => {
    await app.takePhoto({ readings: { headingDeg } });

    const entries = await exportEntries('kmz');

    expect(parsePlacemarks(entries['doc.kml'])).toMatchObject([expectedMarker]);
    expect(Object.keys(entries)).toContain(expectedMarker.iconHref);
  });
});

test.each([
  ['../../etc', 'etc'],
  ['Écluse 3', 'Écluse-3'],
  ['東京 橋', '東京-橋'],
  ['???', 'Project'],
  ['橋'.repeat(80), '橋'.repeat(48)],
])('the file name stem of "%s" is "%s"', (projectName, expectedStem) => {
  expect(createFileStem(projectName)).toBe(expectedStem);
});
