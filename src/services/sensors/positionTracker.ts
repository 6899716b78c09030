import type { Unsubscribe } from '@/types/event.types';
import type {
  CompassSample,
  GpsStatus,
  LocationAccess,
  LocationAdapter,
  PositionFix,
} from '@/types/sensor.types';
import { normalizeSignedAngle } from '@/utils/angles';

import { assignMeasurementTime, isFixFresh, type TimedFix } from './fixFreshness';
import { loadGeoidModel } from './seaLevelAltitude';

const SEARCH_TIMEOUT_MS = 30_000;

/** Neither system reports it when location is switched on or off from the quick settings. */
const ACCESS_POLL_INTERVAL_MS = 3000;
const MIN_CALIBRATED_GRADE = 2;

interface PositionState {
  gpsStatus: GpsStatus;
  /** Non-null exactly when `gpsStatus` is `fix`. */
  freshFix: PositionFix | null;
  isApproximate: boolean;
  declinationDeg: number | null;
  isCompassCalibrated: boolean;
}

export function startPositionTracker(location: LocationAdapter, options: { mayPrompt: boolean }) {
  let access: LocationAccess = 'undetermined';
  let searchStartMs = performance.now();
  let latestFix: TimedFix | null = null;
  let declinationDeg: number | null = null;
  let isCompassCalibrated = true;
  let stopPositionWatch: Unsubscribe | null = null;
  let stopCompassWatch: Unsubscribe | null = null;
  let isStopped = false;

  function stopWatches() {
    stopPositionWatch?.();
    stopCompassWatch?.();
    stopPositionWatch = null;
    stopCompassWatch = null;
  }

  function handleCompassSample(sample: CompassSample) {
    isCompassCalibrated = sample.accuracyGrade >= MIN_CALIBRATED_GRADE;
    if (sample.trueHeadingDeg !== null) {
      declinationDeg = normalizeSignedAngle(sample.trueHeadingDeg - sample.magneticHeadingDeg);
    }
  }

  function startPositionWatch() {
    // The first fix of each watch may come from the system's cache.
    let previousFix: PositionFix | null = null;
    stopPositionWatch = location.watchPosition((fix) => {
      latestFix = assignMeasurementTime(fix, previousFix);
      previousFix = fix;
      if (fix.altitudeDatum === 'ellipsoid') {
        void loadGeoidModel();
      }
      // The system derives the declination from its last position, which must be this site's.
      if (isFixFresh(latestFix)) {
        stopCompassWatch ??= location.watchCompass(handleCompassSample);
      }
    }, stopWatches);
  }

  function applyAccess(currentAccess: LocationAccess) {
    access = currentAccess;
    if (access !== 'precise' && access !== 'approximate') {
      stopWatches();
      latestFix = null;
      searchStartMs = performance.now();
    } else if (!stopPositionWatch && !isStopped) {
      startPositionWatch();
    }
  }

  async function checkAccess({ mayPrompt }: { mayPrompt: boolean }) {
    try {
      const currentAccess = await location.getAccess();
      // An expired "only this time" grant reads as denied. After a final refusal no prompt appears.
      const shouldPrompt =
        mayPrompt && (currentAccess === 'undetermined' || currentAccess === 'denied');
      applyAccess(shouldPrompt ? await location.requestAccess() : currentAccess);
    } catch {
      // The status times out to "no-fix", and the next poll retries.
    }
  }

  function getGpsStatus(): GpsStatus {
    if (access === 'denied' || access === 'services-off') {
      return 'off';
    }
    if (latestFix) {
      return isFixFresh(latestFix) ? 'fix' : 'no-fix';
    }
    return performance.now() - searchStartMs < SEARCH_TIMEOUT_MS ? 'searching' : 'no-fix';
  }

  void checkAccess(options);
  const pollTimer = setInterval(() => checkAccess({ mayPrompt: false }), ACCESS_POLL_INTERVAL_MS);

  return {
    getState(): PositionState {
      const gpsStatus = getGpsStatus();
      const freshFix = gpsStatus === 'fix' ? latestFix : null;
      const isApproximate = access === 'approximate';
      return { gpsStatus, freshFix, isApproximate, declinationDeg, isCompassCalibrated };
    },

    stopTracking(): void {
      isStopped = true;
      clearInterval(pollTimer);
      stopWatches();
    },
  };
}
