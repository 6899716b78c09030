import type { LocationStatus, Readings } from '@/types/photo.types';
import type { DeviceRotation, GpsStatus, Level } from '@/types/sensor.types';
import type { PlatformServices } from '@/types/services.types';
import { normalizeBearing } from '@/utils/angles';
import { roundToDecimals } from '@/utils/quantities';

import { startMotionTracker } from './motionTracker';
import { startPositionTracker } from './positionTracker';
import { getSeaLevelAltitude } from './seaLevelAltitude';

const LOCATION_STATUSES: Record<GpsStatus, LocationStatus> = {
  fix: 'ok',
  searching: 'no-gps',
  'no-fix': 'no-gps',
  off: 'off',
};

export interface SensorSnapshot {
  readings: Readings;
  gpsStatus: GpsStatus;
  rotation: DeviceRotation;
  isLevel: boolean;
  isLocationApproximate: boolean;
  isCompassUnreliable: boolean;
}

interface SessionOptions {
  mayPromptForLocation: boolean;
  /** Called for every accelerometer sample. */
  onLevel: (level: Level) => void;
}

export interface SensorSession {
  getSnapshot(): SensorSnapshot;
  stopSession(): void;
}

/** Readings are rounded once, here, so that the stamp, EXIF and exports hold the same values. */
function roundReading(value: number | null | undefined, decimalCount: number): number | null {
  return typeof value === 'number' ? roundToDecimals(value, decimalCount) : null;
}

/** A session starts with no readings, so nothing from an earlier site can reach a photo. */
export function startSensorSession(
  { location, motion, getUtcOffsetMin }: PlatformServices,
  { mayPromptForLocation, onLevel }: SessionOptions,
): SensorSession {
  const positionTracker = startPositionTracker(location, { mayPrompt: mayPromptForLocation });
  const motionTracker = startMotionTracker(motion, onLevel);

  return {
    getSnapshot() {
      const position = positionTracker.getState();
      const { rotation, level, magneticBearingDeg, hasMagnetometer } = motionTracker.getState();
      const { freshFix, gpsStatus, declinationDeg } = position;
      const headingDeg =
        magneticBearingDeg === null
          ? null
          : roundToDecimals(normalizeBearing(magneticBearingDeg + (declinationDeg ?? 0)), 1) % 360;

      return {
        readings: {
          capturedAt: new Date().toISOString(),
          tzOffsetMin: getUtcOffsetMin(),
          locationStatus: LOCATION_STATUSES[gpsStatus],
          lat: roundReading(freshFix?.lat, 8),
          lon: roundReading(freshFix?.lon, 8),
          accuracyM: roundReading(freshFix?.accuracyM, 3),
          altitudeM: roundReading(freshFix && getSeaLevelAltitude(freshFix), 2),
          isExternalSource: freshFix?.isMocked ?? false,
          headingDeg,
          isHeadingMagnetic: headingDeg !== null && declinationDeg === null,
          tiltDeg: level?.tiltDeg ?? null,
        },
        gpsStatus,
        rotation,
        isLevel: level?.isLevel ?? false,
        isLocationApproximate: position.isApproximate,
        isCompassUnreliable:
          hasMagnetometer && (headingDeg === null || !position.isCompassCalibrated),
      };
    },

    stopSession() {
      positionTracker.stopTracking();
      motionTracker.stopTracking();
    },
  };
}
