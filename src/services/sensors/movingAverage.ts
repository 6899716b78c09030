import type { Vector3 } from '@/types/sensor.types';
import { averageVectors } from '@/utils/vectors';

export const SMOOTHING_WINDOW_MS = 250;
const MAX_SAMPLE_AGE_MS = 2000;

/** Averages vectors, not angles, so that bearings on both sides of north do not cancel out. */
export function createMovingAverage() {
  let samples: { vector: Vector3; arrivalMs: number }[] = [];

  function addSample(vector: Vector3): void {
    const arrivalMs = performance.now();
    samples = samples.filter((sample) => arrivalMs - sample.arrivalMs < SMOOTHING_WINDOW_MS);
    samples.push({ vector, arrivalMs });
  }

  /** Returns null when the sensor is absent or has stopped. */
  function getAverage(): Vector3 | null {
    const newestSample = samples.at(-1);
    if (!newestSample || performance.now() - newestSample.arrivalMs > MAX_SAMPLE_AGE_MS) {
      return null;
    }
    return averageVectors(samples.map((sample) => sample.vector));
  }

  return { addSample, getAverage };
}
