import type { Unsubscribe } from '@/types/event.types';
import type { MotionAdapter } from '@/types/sensor.types';

import { simulateSensors } from '../../standIns/poseSimulation';
import { type DevState, getPose, useDevState } from '../devState';

const SAMPLE_INTERVAL_MS = 1000 / 60;

function startSampling(emitSample: (state: DevState) => void): Unsubscribe {
  const emitCurrentSample = () => emitSample(useDevState.getState());
  const timer = setInterval(emitCurrentSample, SAMPLE_INTERVAL_MS);
  emitCurrentSample();
  return () => clearInterval(timer);
}

export const simulatedMotion: MotionAdapter = {
  getRotationThreshold: () => 0.5,

  watchUpVector: (onSample) =>
    startSampling((state) => onSample(simulateSensors(getPose(state)).up)),

  watchMagneticField: (onSample) =>
    startSampling(({ pose }) => {
      if (pose !== 'no-compass') {
        onSample(simulateSensors(pose).magneticField);
      }
    }),
};
