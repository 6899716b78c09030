import fc from 'fast-check';

import { savePhotoText } from '@/services/photo/photoText';

import { NO_FIX, TOKYO_MORNING } from '../../support/fixtures';
import { getElementText, parseCsv, parsePlacemarks, parseXml } from '../../support/parsers';
import { launchApp } from '../../support/testApp';

const AWKWARD_FRAGMENTS = [
  'Fissure é, 5° "N"',
  '\n',
  'A&B <5mm ]]>',
  '<img src=x>',
  '&amp;',
  "'",
  ';',
  '\\',
  '橋',
  '🌉',
  'جسر',
];

let app;

beforeEach(async () => {
  app = await launchApp();
});

const exportBytes = async (format) => (await app.exportProject(format)).bytes;
const exportText = async (format) => Buffer.from(await exportBytes(format)).toString();

describe('CSV', () => {
  test('has a byte-order mark, the exact header, quoted fields and CRLF', async () => {
    const { id } = await app.takePhoto({ note: 'Crack, 2 mm' });

    expect(await exportText('csv')).toBe(
      '\uFEFFid,project,captured_at,lat,lon,accuracy_m,altitude_m,heading_deg,address,weather,note\r\n' +
        `"${id}","Unsorted","2027-01-07T14:32:05-05:00","40.446195","-79.948862","4","281","47",` +
        '"4400 Forbes Avenue, Pittsburgh","Light rain, 12°C","Crack, 2 mm"\r\n',
    );
  });

  test('leaves unknown readings empty', async () => {
    await app.takePhoto({ readings: { ...NO_FIX, headingDeg: null } });

    expect(parseCsv(await exportBytes('csv'))).toMatchObject([
      { lat: '', lon: '', accuracy_m: '', altitude_m: '', heading_deg: '' },
    ]);
  });

  test.each(['=1+1', '+1', '-5 mm', '@SUM(A1)'])(
    'keeps the note %s from running as a formula',
    async (note) => {
      await app.takePhoto({ note, readings: { altitudeM: -28 } });

      expect(parseCsv(await exportBytes('csv'))).toMatchObject([
        { note: `'${note}`, altitude_m: '-28' },
      ]);
    },
  );

  test('lists the oldest photo first', async () => {
    await app.takePhoto({ note: 'later', readings: TOKYO_MORNING });
    await app.takePhoto({ note: 'earlier' });

    expect(parseCsv(await exportBytes('csv')).map((row) => row.note)).toEqual(['earlier', 'later']);
  });
});

describe('KML', () => {
  test('names a placemark by capture time and describes it by address and note', async () => {
    await app.takePhoto({ note: 'Crack' });

    expect(parsePlacemarks(await exportBytes('kml'))).toMatchObject([
      {
        name: '2027-01-07 14:32:05 -05:00',
        descriptionHtml: '4400 Forbes Avenue, Pittsburgh<br/>Crack',
        coordinates: '-79.948862,40.446195',
        data: { accuracy_m: '4', altitude_m: '281', heading_deg: '47' },
      },
    ]);
  });

  test('lists a photo without coordinates as skipped', async () => {
    await app.takePhoto();
    await app.takePhoto({ readings: NO_FIX });

    expect(getElementText(parseXml(await exportText('kml')), 'description')).toBe(
      'Skipped: Photo 2: no coordinates',
    );
  });

  test('drops the control characters that XML forbids', async () => {
    await app.takePhoto({ note: 'a\u0001\u000bb' });

    expect(parsePlacemarks(await exportBytes('kml'))[0].data.note).toBe('ab');
  });
});

test('GeoJSON has points in longitude, latitude order with typed properties', async () => {
  await app.takePhoto({ readings: { altitudeM: null } });

  expect(JSON.parse(await exportText('geojson'))).toMatchObject({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [-79.948862, 40.446195] },
        properties: {
          photo_number: 1,
          heading_deg: 47,
          altitude_m: null,
          nearest_place: '1.6 km S of Bloomfield',
          file_name: 'Unsorted_0001_2027-01-07_143205.jpg',
        },
      },
    ],
  });
});

test.each(['kml', 'kmz', 'geojson'])('%s marks an external source', async (format) => {
  await app.takePhoto({ readings: { isExternalSource: true } });

  expect(await exportText(format)).toContain('(external source)');
});

test.each(['csv', 'kml', 'kmz', 'geojson'])('%s marks an entered address', async (format) => {
  await savePhotoText(app.services, (await app.takePhoto()).id, { address: 'Pier 3' });

  expect(await exportText(format)).toContain('Pier 3 (entered)');
});

test.each([
  ['a CSV field', async () => parseCsv(await exportBytes('csv'))[0].note],
  ['KML data', async () => parsePlacemarks(await exportBytes('kml'))[0].data.note],
  [
    'a GeoJSON property',
    async () => JSON.parse(await exportText('geojson')).features[0].properties.note,
  ],
  [
    'a KML balloon',
    async () => {
      const [{ descriptionHtml }] = parsePlacemarks(await exportBytes('kml'));
      return parseXml(`<p>${descriptionHtml.replaceAll('<br/>', '\n')}</p>`).documentElement
        .textContent;
    },
  ],
])('awkward text reads back unchanged from %s', async (_, readExportedNote) => {
  app.standIns.lookupMode = 'fail';
  const { id } = await app.takePhoto();
  const fragments = fc.array(
    fc.oneof(fc.constantFrom(...AWKWARD_FRAGMENTS), fc.string({ unit: 'grapheme' })),
  );

  await fc.assert(
    fc.asyncProperty(fragments, async (noteFragments) => {
      await savePhotoText(app.services, id, { note: `Note ${noteFragments.join('')}` });
      expect(await readExportedNote()).toBe((await app.getPhoto(id)).note);
    }),
    { examples: [[AWKWARD_FRAGMENTS]] },
  );
});
