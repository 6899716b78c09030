import { buildStampLines } from '@/services/stamp/stampLines';

import { createStampContent, createStyle, NO_FIX, TOKYO_MORNING } from '../../support/fixtures';

const FAYETTEVILLE = { name: 'Fayetteville', distanceM: 2600, bearingDeg: 45 };

function getFieldText(key, content, styleOverrides = {}, visibility = {}) {
  const lines = buildStampLines(
    createStampContent(content),
    createStyle(styleOverrides, { [key]: true, ...visibility }),
  );
  return lines.find((line) => line.key === key)?.text;
}

test('the starter template lists the fields that have a value, in its order', () => {
  const lines = buildStampLines(
    createStampContent({ note: 'Crack', nearestPlace: FAYETTEVILLE }),
    createStyle(),
  );

  expect(lines.map((line) => line.text)).toEqual([
    '40.446195, -79.948862',
    '±4 m',
    '2027-01-07 14:32 -05:00',
    '47° NE',
    'Alt 281 m',
    'Bridge 12',
    'Crack',
  ]);
});

test('an unknown heading or altitude takes no line', () => {
  const lines = buildStampLines(
    createStampContent({ headingDeg: null, altitudeM: null }),
    createStyle(),
  );

  expect(lines.map((line) => line.key)).toEqual(['coords', 'accuracy', 'datetime', 'project']);
});

test.each([
  ['dms', {}, `40°26'46.3"N 79°56'55.9"W`],
  ['dms', { lat: 59.999999, lon: 0 }, `60°00'00.0"N 0°00'00.0"E`],
  ['dec', { lat: -38.0253, lon: 145.2891 }, '-38.025300, 145.289100'],
  ['dec', { lat: -0.0000001, lon: 0 }, '0.000000, 0.000000'],
  ['utm', {}, '17T 589139 E 4477813 N'],
  ['utm', { lat: 0, lon: 180 }, '1N 166021 E 0 N'],
  ['mgrs', {}, '17T NE 89138 77812'],
  ['utm', { lat: 85, lon: 10 }, '85.000000, 10.000000'],
  ['mgrs', { lat: -81, lon: 10 }, '-81.000000, 10.000000'],
  ['dec', NO_FIX, 'No GPS'],
  ['dec', { ...NO_FIX, locationStatus: 'off' }, 'Location off'],
  ['dec', { accuracyM: 100 }, '40.446195, -79.948862'],
  ['dec', { accuracyM: 101 }, '40.446195, -79.948862 (low accuracy)'],
  ['dec', { isExternalSource: true }, '40.446195, -79.948862 (external source)'],
])('%s coordinates of %j read %s', (coordFormat, content, expectedText) => {
  expect(getFieldText('coords', content, { coordFormat })).toBe(expectedText);
});

test.each([
  ['heading', { headingDeg: 359.6 }, '0° N'],
  ['heading', { headingDeg: 90, isHeadingMagnetic: true }, '90° E (magnetic)'],
  ['accuracy', { accuracyM: 0.02 }, '±0.02 m'],
  ['altitude', { altitudeM: -0.3 }, 'Alt 0 m'],
  ['datetime', TOKYO_MORNING, '2027-01-08 08:30 +09:00'],
  [
    'datetime',
    { capturedAt: '2027-03-14T06:00:00.000Z', tzOffsetMin: -210 },
    '2027-03-14 02:30 -03:30',
  ],
  ['address', { address: 'Pier 3', isAddressEntered: true }, 'Pier 3 (entered)'],
  ['weather', { weatherText: 'Hail', isWeatherEntered: true }, 'Hail (entered)'],
  ['nearestPlace', { nearestPlace: FAYETTEVILLE }, '2.6 km NE of Fayetteville'],
  ['photoNumber', {}, 'Photo 7'],
  ['siteRef', {}, 'Ref B-0412'],
])('the %s of %j reads %s', (key, content, expectedText) => {
  expect(getFieldText(key, content)).toBe(expectedText);
});

test.each([
  ['accuracy', { accuracyM: 4 }, '±13 ft'],
  ['altitude', { altitudeM: 100 }, 'Alt 327 ft'],
  ['weather', { weatherText: 'Clear', tempC: 0 }, 'Clear, 32°F'],
  ['nearestPlace', { nearestPlace: FAYETTEVILLE }, '1.6 mi NE of Fayetteville'],
])('in imperial units the %s of %j reads %s', (key, content, expectedText) => {
  expect(getFieldText(key, content, { units: 'imperial' })).toBe(expectedText);
});

test.each([
  ['2027-01-07T00:05:09.000Z', 'Jan 7, 2027 12:05:09 AM +00:00'],
  ['2027-01-07T12:05:09.000Z', 'Jan 7, 2027 12:05:09 PM +00:00'],
  ['2027-01-07T13:05:09.000Z', 'Jan 7, 2027 1:05:09 PM +00:00'],
])('in a 12-hour format %s reads %s', (capturedAt, expectedText) => {
  expect(
    getFieldText(
      'datetime',
      { capturedAt, tzOffsetMin: 0 },
      { dateFormat: 'MMM d, yyyy h:mm:ss a' },
    ),
  ).toBe(expectedText);
});

test('the nearest place is not drawn beside an address', () => {
  expect(
    getFieldText('nearestPlace', { nearestPlace: FAYETTEVILLE, address: 'Pier 3' }),
  ).toBeUndefined();
});

test('hiding the coordinates does not hide an external source', () => {
  expect(getFieldText('accuracy', { isExternalSource: true }, {}, { coords: false })).toBe(
    '±4 m (external source)',
  );
});
