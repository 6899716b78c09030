import { chooseScaleBar, layOutSitePlan } from '@/services/export/pdf/sitePlanLayout';

const BOUNDS = { width: 400, height: 400 };

test('north is up and east is right', () => {
  const [southWest, northEast] = layOutSitePlan(
    [
      { lat: 0, lon: 0 },
      { lat: 0.001, lon: 0.001 },
    ],
    BOUNDS,
  ).markers;

  expect([southWest.x, southWest.y, northEast.x, northEast.y].map(Math.round)).toEqual([
    -200, 200, 200, -200,
  ]);
});

test('the scale accounts for the latitude', () => {
  const { markers, unitsPerMeter } = layOutSitePlan(
    [
      { lat: 60, lon: 0 },
      { lat: 60, lon: 0.01 },
    ],
    BOUNDS,
  );

  expect((markers[1].x - markers[0].x) / unitsPerMeter).toBeCloseTo(556, 0);
});

test('a site across the date line stays together', () => {
  const { markers, unitsPerMeter } = layOutSitePlan(
    [
      { lat: 0, lon: 179.999 },
      { lat: 0, lon: -179.999 },
    ],
    BOUNDS,
  );

  expect((markers[1].x - markers[0].x) / unitsPerMeter).toBeCloseTo(222, 0);
});

test('photos from one spot share a marker at the center', () => {
  const photo = { lat: 10, lon: 10 };

  expect(layOutSitePlan([photo, photo], BOUNDS).markers).toEqual([
    { x: 0, y: 0, photos: [photo, photo] },
  ]);
});

test.each([
  [87, 'metric', { lengthM: 50, label: '50 m' }],
  [2600, 'metric', { lengthM: 2000, label: '2 km' }],
  [40, 'imperial', { lengthM: 30.48, label: '100 ft' }],
])('the scale bar for up to %i m in %s units is round', (maxLengthM, units, expectedBar) => {
  expect(chooseScaleBar(maxLengthM, units)).toEqual(expectedBar);
});
