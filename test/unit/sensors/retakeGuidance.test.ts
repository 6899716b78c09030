import { getDirectionGuidance, getPositionGuidance } from '@/services/sensors/retakeGuidance';

import { NO_FIX, PITTSBURGH_READINGS } from '../../support/fixtures';

const TARGET = { ...PITTSBURGH_READINGS, lat: 0, lon: 0, headingDeg: 355 };

test.each([
  [{ lat: -0.000076, lon: -0.000076, accuracyM: 4 }, '12 m NE', false],
  [{ lat: -0.000076, lon: -0.000076, accuracyM: 15 }, 'At the spot', true],
  [NO_FIX, 'Waiting for GPS', false],
])('the position guidance at %j is "%s"', (readings, text, isOnTarget) => {
  expect(getPositionGuidance({ ...TARGET, ...readings }, TARGET, 'metric')).toEqual({
    text,
    isOnTarget,
  });
});

test.each([
  [{ headingDeg: 10 }, 'turn 15° left', false],
  [{ headingDeg: 349 }, 'turn 6° right', false],
  [{ headingDeg: 0 }, 'Same direction', true],
  [{ headingDeg: null }, 'Line up by eye', false],
  [{ isHeadingMagnetic: true }, 'Line up by eye', false],
])('the direction guidance at %j is "%s"', (readings, text, isOnTarget) => {
  expect(getDirectionGuidance({ ...TARGET, ...readings }, TARGET)).toEqual({ text, isOnTarget });
});
