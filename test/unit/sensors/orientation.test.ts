import fc from 'fast-check';

import {
  computeLevel,
  computeMagneticBearing,
  computeRotation,
} from '@/services/sensors/orientation';
import { normalizeSignedAngle } from '@/utils/angles';
import { scaleVector } from '@/utils/vectors';

import { simulateSensors } from '../../../dev/standIns/poseSimulation';

const ROTATION_THRESHOLD = 0.5;

function getBearing(pose) {
  const { up, magneticField } = simulateSensors(pose);
  return computeMagneticBearing(up, magneticField, computeRotation(up, 0, ROTATION_THRESHOLD));
}

const getUpVector = (pitchDeg, rollDeg) => simulateSensors({ bearingDeg: 0, pitchDeg, rollDeg }).up;

describe('the heading', () => {
  test('is east for an upright phone with north on its left', () => {
    expect(computeMagneticBearing({ x: 0, y: 1, z: 0 }, { x: -20, y: -45, z: 0 }, 0)).toBeCloseTo(
      90,
    );
  });

  test('is the bearing of the lens in any grip', () => {
    const pose = fc.record({
      bearingDeg: fc.integer({ min: 0, max: 359 }),
      pitchDeg: fc.integer({ min: -79, max: 79 }),
      rollDeg: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(
        pose,
        (sample) => Math.abs(normalizeSignedAngle(getBearing(sample) - sample.bearingDeg)) < 1e-6,
      ),
      { numRuns: 1000 },
    );
  });

  test.each([79, -79, 89, -89, 90, -90])('stays east in portrait at a pitch of %i°', (pitchDeg) => {
    expect(getBearing({ bearingDeg: 90, pitchDeg, rollDeg: 0 })).toBeCloseTo(90);
  });

  test('follows the top of a landscape picture when the lens points down', () => {
    const { up, magneticField } = simulateSensors({ bearingDeg: 90, pitchDeg: -89, rollDeg: -90 });

    expect(computeMagneticBearing(up, magneticField, 90)).toBeCloseTo(90);
  });

  test.each([0, 0.2, 3])('is unknown in a field %d times the Earth’s', (factor) => {
    const { up, magneticField } = simulateSensors({ bearingDeg: 90, pitchDeg: 0, rollDeg: 0 });

    expect(computeMagneticBearing(up, scaleVector(magneticField, factor), 0)).toBeNull();
  });
});

describe('the rotation', () => {
  test.each([
    [0, 0],
    [-90, 90],
    [180, 180],
    [90, 270],
  ])('at a roll of %i° is %i°', (rollDeg, expectedRotation) => {
    expect(computeRotation(getUpVector(0, rollDeg), 180, ROTATION_THRESHOLD)).toBe(
      expectedRotation,
    );
  });

  test.each([
    ['diagonal', 0, -45],
    ['flat', -88, 0],
  ])('is kept while the phone is %s', (_, pitchDeg, rollDeg) => {
    expect(computeRotation(getUpVector(pitchDeg, rollDeg), 90, ROTATION_THRESHOLD)).toBe(90);
  });
});

test.each([
  ['portrait', 0, 1, { tiltDeg: 1, isLevel: true }],
  ['portrait', 0, 1.1, { tiltDeg: 1.1, isLevel: false }],
  ['portrait', 3, 4, { tiltDeg: 5, isLevel: false }],
  ['landscape', 0, -89.5, { tiltDeg: 0.5, isLevel: true }],
  ['flat', -88, 0, { tiltDeg: 2, isLevel: false }],
])('the level near %s at pitch %d° and roll %d° is %j', (_, pitchDeg, rollDeg, expectedLevel) => {
  expect(computeLevel(getUpVector(pitchDeg, rollDeg))).toMatchObject(expectedLevel);
});
