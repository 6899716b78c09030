import type { PositionFix } from '@/types/sensor.types';

const MAX_STATIONARY_AGE_MS = 30_000;
const MAX_MOVING_AGE_MS = 5000;
const MOVING_SPEED_MPS = 2;

export interface TimedFix extends PositionFix {
  /** When the fix was measured, on the monotonic clock of `performance.now()`. */
  measuredAtMs: number;
}

/**
 * A fix that is newer than its predecessor is live, and its age counts from its arrival, so that a
 * wrong phone clock cannot invalidate it. Any other fix may be cached, so its timestamp decides.
 */
export function assignMeasurementTime(fix: PositionFix, previousFix: PositionFix | null): TimedFix {
  const isLive = previousFix !== null && fix.timestampMs > previousFix.timestampMs;
  const ageOnArrivalMs = isLive ? 0 : Math.abs(Date.now() - fix.timestampMs);
  return { ...fix, measuredAtMs: performance.now() - ageOnArrivalMs };
}

export function isFixFresh({ measuredAtMs, speedMps }: TimedFix): boolean {
  const isMoving = speedMps !== null && speedMps > MOVING_SPEED_MPS;
  const maxAgeMs = isMoving ? MAX_MOVING_AGE_MS : MAX_STATIONARY_AGE_MS;
  return performance.now() - measuredAtMs <= maxAgeMs;
}
