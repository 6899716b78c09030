import type { DeviceRotation, Level, MotionAdapter } from '@/types/sensor.types';
import { getMagnitude, normalizeVector } from '@/utils/vectors';

import { createMovingAverage } from './movingAverage';
import { computeLevel, computeMagneticBearing, computeRotation } from './orientation';

interface MotionState {
  rotation: DeviceRotation;
  level: Level | null;
  magneticBearingDeg: number | null;
  hasMagnetometer: boolean;
}

export function startMotionTracker(motion: MotionAdapter, onLevel: (level: Level) => void) {
  const upAverage = createMovingAverage();
  const fieldAverage = createMovingAverage();
  let rotation: DeviceRotation = 0;

  function getUnitUpVector() {
    const up = upAverage.getAverage();
    return up && getMagnitude(up) > 0 ? normalizeVector(up) : null;
  }

  const stopFieldWatch = motion.watchMagneticField(fieldAverage.addSample);
  const stopUpWatch = motion.watchUpVector((sample) => {
    upAverage.addSample(sample);
    const up = getUnitUpVector();
    if (up) {
      rotation = computeRotation(up, rotation, motion.getRotationThreshold());
      onLevel(computeLevel(up));
    }
  });

  return {
    getState(): MotionState {
      const up = getUnitUpVector();
      const field = fieldAverage.getAverage();
      return {
        rotation,
        level: up && computeLevel(up),
        magneticBearingDeg: up && field && computeMagneticBearing(up, field, rotation),
        hasMagnetometer: field !== null,
      };
    },

    stopTracking(): void {
      stopUpWatch();
      stopFieldWatch();
    },
  };
}
