import fc from 'fast-check';

import { findNearestPlace } from '@/services/places/nearestPlace';
import { packPlaceIndex } from '@/services/places/placeIndex';
import { computeDistanceM } from '@/utils/geo';

import { nodeAssets } from '../../support/nodeAssets';

const createAssets = (places) => ({ readAsset: async () => packPlaceIndex(places) });

test('the bundled index places the New River Gorge Bridge north-east of Fayetteville', async () => {
  expect(await findNearestPlace(nodeAssets, { lat: 38.0689, lon: -81.0828 })).toEqual({
    name: 'Fayetteville',
    distanceM: expect.closeTo(2600, -2),
    bearingDeg: expect.closeTo(45, -1),
  });
});

test.each([
  ['mid-Pacific', { lat: -40, lon: -130 }],
  ['North Pole', { lat: 90, lon: 0 }],
  ['South Pole', { lat: -90, lon: 180 }],
])('the %s has no nearest place', async (_, position) => {
  expect(await findNearestPlace(nodeAssets, position)).toBeNull();
});

test('a place counts up to 50 km and no further', async () => {
  const assets = createAssets([{ name: 'Origin', lat: 0, lon: 0 }]);

  expect(await findNearestPlace(assets, { lat: 0.449, lon: 0 })).toMatchObject({ name: 'Origin' });
  expect(await findNearestPlace(assets, { lat: 0.451, lon: 0 })).toBeNull();
});

test('a place is found across the date line', async () => {
  const assets = createAssets([{ name: 'West', lat: -16.8, lon: 179.99 }]);

  expect(await findNearestPlace(assets, { lat: -16.8, lon: -179.99 })).toEqual({
    name: 'West',
    distanceM: 2130,
    bearingDeg: 90,
  });
});

test('a place is found across the pole', async () => {
  const assets = createAssets([{ name: 'Station', lat: 89.9, lon: -170 }]);

  expect(await findNearestPlace(assets, { lat: 89.9, lon: 10 })).toMatchObject({
    name: 'Station',
    distanceM: 22_240,
  });
});

test('the cell search agrees with an exhaustive search at high latitude', async () => {
  const position = fc
    .record({
      lat: fc.integer({ min: 7700, max: 8100 }),
      lon: fc.integer({ min: -1000, max: 1000 }),
    })
    .map(({ lat, lon }) => ({ lat: lat / 100, lon: lon / 100 }));
  const places = fc
    .sample(position, 30)
    .map((place, index) => ({ ...place, name: `Place ${index}` }));
  const assets = createAssets(places);

  await fc.assert(
    fc.asyncProperty(position, async (origin) => {
      const minDistanceM = Math.min(...places.map((place) => computeDistanceM(place, origin)));
      const expectedDistanceM =
        minDistanceM <= 50_000 ? Math.round(minDistanceM / 10) * 10 : undefined;
      expect((await findNearestPlace(assets, origin))?.distanceM).toBe(expectedDistanceM);
    }),
  );
});
