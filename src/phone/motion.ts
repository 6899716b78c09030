import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/types/event.types';
import type { MotionAdapter, Vector3 } from '@/types/sensor.types';
import { scaleVector } from '@/utils/vectors';

const SAMPLE_INTERVAL_MS = 33;

function watchSensor(
  sensor: typeof Accelerometer | typeof Magnetometer,
  sign: number,
  onSample: (vector: Vector3) => void,
): Unsubscribe {
  sensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscription = sensor.addListener((sample) => onSample(scaleVector(sample, sign)));
  return () => subscription.remove();
}

export const motionAdapter: MotionAdapter = {
  // iOS reports the direction of gravity, and Android its opposite.
  watchUpVector: (onSample) => watchSensor(Accelerometer, Platform.OS === 'ios' ? -1 : 1, onSample),
  getRotationThreshold: () => (Platform.OS === 'ios' ? 0.75 : 0.45),
  watchMagneticField: (onSample) => watchSensor(Magnetometer, 1, onSample),
};
