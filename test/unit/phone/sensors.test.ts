import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { locationAdapter } from '@/phone/location';
import { motionAdapter } from '@/phone/motion';
import { startSensorSession } from '@/services/sensors/sensorSession';
import { scaleVector } from '@/utils/vectors';

import { simulateSensors } from '../../../dev/standIns/poseSimulation';

/* These tests feed native-format events through the phone adapters into a sensor session. */

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  Magnetometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const GRANTED = { granted: true, status: 'granted' };
const removeSubscription = jest.fn();

let session;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  const subscription = { remove: removeSubscription };
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue(subscription);
  Location.watchHeadingAsync.mockResolvedValue(subscription);
  Accelerometer.addListener.mockReturnValue(subscription);
  Magnetometer.addListener.mockReturnValue(subscription);
});

afterEach(() => session.stopSession());

async function startSession(os = 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  session = startSensorSession(
    { location: locationAdapter, motion: motionAdapter, getUtcOffsetMin: () => 540 },
    { mayPromptForLocation: true, onLevel: () => undefined },
  );
  await jest.advanceTimersByTimeAsync(0);
}

async function emitFix({ ageMs = 0, mocked = undefined, ...coords } = {}) {
  const [, onLocation] = Location.watchPositionAsync.mock.lastCall;
  onLocation({
    timestamp: Date.now() - ageMs,
    mocked,
    coords: {
      latitude: 50,
      longitude: 20,
      accuracy: 4,
      altitude: 100,
      altitudeAccuracy: 3,
      speed: 0,
      ...coords,
    },
  });
  await jest.advanceTimersByTimeAsync(0);
}

function emitPose(pose) {
  const { up, magneticField } = simulateSensors({ pitchDeg: 0, rollDeg: 0, ...pose });
  Accelerometer.addListener.mock.lastCall[0](scaleVector(up, Platform.OS === 'ios' ? -1 : 1));
  Magnetometer.addListener.mock.lastCall[0](magneticField);
}

const emitCompass = (sample) =>
  Location.watchHeadingAsync.mock.lastCall[0]({ accuracy: 3, ...sample });
const getReadings = () => session.getSnapshot().readings;

describe.each(['ios', 'android'])('on %s', (os) => {
  test.each(
    [-30, 0, 45].flatMap((pitchDeg) => [-90, 0, 90].map((rollDeg) => ({ pitchDeg, rollDeg }))),
  )(
    'a lens facing east reads 90° at pitch $pitchDeg and roll $rollDeg while walking north',
    async (pose) => {
      await startSession(os);
      await emitFix({ heading: 0, speed: 1.4 });

      emitPose({ ...pose, bearingDeg: 90 });

      expect(getReadings().headingDeg).toBe(90);
    },
  );

  test('a true heading of -1 leaves the heading magnetic', async () => {
    await startSession(os);
    await emitFix();
    emitPose({ bearingDeg: 90 });

    emitCompass({ magHeading: 10, trueHeading: -1 });

    expect(getReadings()).toMatchObject({ headingDeg: 90, isHeadingMagnetic: true });
  });
});

describe('the heading', () => {
  test.each([
    ['android', -7],
    ['ios', 353],
  ])('on %s is corrected by a declination that crosses north', async (os, trueHeading) => {
    await startSession(os);
    await emitFix();
    emitPose({ bearingDeg: 90 });

    emitCompass({ magHeading: 2, trueHeading });

    expect(getReadings()).toMatchObject({ headingDeg: 81, isHeadingMagnetic: false });
  });

  test('averages a flicker between 17° and 359° to 8°', async () => {
    await startSession();

    [17, 359, 17, 359].forEach((bearingDeg) => emitPose({ bearingDeg }));

    expect(getReadings().headingDeg).toBe(8);
  });

  test('is unknown once the sensors have stopped reporting', async () => {
    await startSession();
    emitPose({ bearingDeg: 90 });

    await jest.advanceTimersByTimeAsync(2500);

    expect(getReadings()).toMatchObject({ headingDeg: null, tiltDeg: null });
  });

  test('watch starts once, and only after a fresh fix', async () => {
    await startSession();

    await emitFix({ ageMs: 600_000 });
    expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
    await emitFix();
    await emitFix();
    expect(Location.watchHeadingAsync).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['android', { altitude: 100 }, expect.closeTo(60, 0)],
  ['ios', { altitude: 60 }, 60],
  ['android', { altitude: 0, altitudeAccuracy: 0 }, null],
  ['android', { altitude: 0, altitudeAccuracy: null }, null],
  ['ios', { altitude: 0, altitudeAccuracy: -1 }, null],
])(
  'the altitude on %s from %j is above sea level or unknown',
  async (os, coords, expectedAltitudeM) => {
    await startSession(os);

    await emitFix(coords);

    expect(getReadings().altitudeM).toEqual(expectedAltitudeM);
  },
);

describe('a fix', () => {
  test.each([
    { speed: 0, maxAgeMs: 30_000 },
    { speed: 2.5, maxAgeMs: 5000 },
  ])('at $speed m/s is valid for $maxAgeMs ms', async ({ speed, maxAgeMs }) => {
    await startSession();
    await emitFix({ speed });

    await jest.advanceTimersByTimeAsync(maxAgeMs);
    expect(getReadings().lat).toBe(50);
    await jest.advanceTimersByTimeAsync(1);
    expect(getReadings()).toMatchObject({ locationStatus: 'no-gps', lat: null, altitudeM: null });
  });

  test('that was cached ten minutes ago is not used, even when repeated', async () => {
    await startSession();

    await emitFix({ ageMs: 600_000 });
    await emitFix({ ageMs: 600_000 });

    expect(session.getSnapshot()).toMatchObject({ gpsStatus: 'no-fix', readings: { lat: null } });
  });

  test('is used from the second one on when the phone’s clock is an hour ahead', async () => {
    await startSession();

    await emitFix({ ageMs: 3_600_000 });
    await jest.advanceTimersByTimeAsync(1000);
    await emitFix({ ageMs: 3_600_000 });

    expect(getReadings().locationStatus).toBe('ok');
  });

  test('with a negative accuracy is ignored', async () => {
    await startSession('ios');

    await emitFix({ accuracy: -1 });

    expect(getReadings().lat).toBeNull();
  });

  test('from a mock provider is kept and flagged', async () => {
    await startSession();

    await emitFix({ mocked: true, accuracy: 0.02 });

    expect(getReadings()).toMatchObject({ accuracyM: 0.02, isExternalSource: true });
  });
});

describe('the position watch', () => {
  test('asks for every fix and shows no settings dialog', async () => {
    await startSession();

    expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
      accuracy: 6,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  test('times out from searching to no fix', async () => {
    await startSession();

    expect(session.getSnapshot().gpsStatus).toBe('searching');
    await jest.advanceTimersByTimeAsync(30_000);
    expect(session.getSnapshot().gpsStatus).toBe('no-fix');
  });

  test('is not started after the permission prompt is declined', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      status: 'undetermined',
    });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      status: 'denied',
    });

    await startSession();

    expect(getReadings().locationStatus).toBe('off');
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test('starts after an expired one-time permission is granted again', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      status: 'denied',
      canAskAgain: true,
    });
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);

    await startSession();

    expect(Location.watchPositionAsync).toHaveBeenCalled();
  });

  test('drops its fix when location services are switched off', async () => {
    await startSession();
    await emitFix();

    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getReadings()).toMatchObject({ locationStatus: 'off', lat: null });
  });

  test('restarts after iOS ends it with an error', async () => {
    await startSession('ios');

    Location.watchPositionAsync.mock.lastCall[2]('kCLErrorDomain');
    await jest.advanceTimersByTimeAsync(3000);

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
    'reports the permission %j as approximate',
    async (details) => {
      Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

      await startSession();

      expect(session.getSnapshot().isLocationApproximate).toBe(true);
    },
  );
});

test.each([
  ['android', 90],
  ['ios', 0],
])(
  'turning sideways while aiming 50° down rotates as the %s camera does',
  async (os, expectedRotation) => {
    await startSession(os);

    emitPose({ bearingDeg: 0, pitchDeg: -50, rollDeg: -90 });

    expect(session.getSnapshot().rotation).toBe(expectedRotation);
  },
);

test('the UTC offset comes from the platform, not from Date', async () => {
  await startSession();

  expect(getReadings().tzOffsetMin).toBe(540);
});

test('stopping the session removes all four subscriptions', async () => {
  await startSession();
  await emitFix();

  session.stopSession();
  await jest.advanceTimersByTimeAsync(0);

  expect(removeSubscription).toHaveBeenCalledTimes(4);
});
