import { locationAdapter } from '@/phone/location';
import type { Unsubscribe } from '@/types/event.types';
import type { LocationAccess, LocationAdapter, PositionFix } from '@/types/sensor.types';

import { useDevState } from '../devState';

const FIX_INTERVAL_MS = 1000;

const getLocation = () => useDevState.getState().location;

async function resolveAccess(
  getBrowserAccess: () => Promise<LocationAccess>,
): Promise<LocationAccess> {
  if (getLocation() === 'browser') {
    return getBrowserAccess();
  }
  return getLocation() === 'denied' ? 'denied' : 'precise';
}

function watchSimulatedPosition(onFix: (fix: PositionFix) => void): Unsubscribe {
  const startTimeMs = Date.now();

  function emitFix() {
    const location = getLocation();
    if (typeof location === 'object') {
      const { lat, lon, accuracyM, altitudeM = null, ageS, mocked = false } = location;
      const timestampMs = ageS ? startTimeMs - ageS * 1000 : Date.now();
      onFix({
        lat,
        lon,
        accuracyM,
        altitudeM,
        altitudeDatum: 'sea-level',
        speedMps: null,
        timestampMs,
        isMocked: mocked,
      });
    }
  }

  const timer = setInterval(emitFix, FIX_INTERVAL_MS);
  const unsubscribe = useDevState.subscribe(emitFix);
  emitFix();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export const simulatedLocation: LocationAdapter = {
  getAccess: () => resolveAccess(locationAdapter.getAccess),
  requestAccess: () => resolveAccess(locationAdapter.requestAccess),

  watchPosition: (onFix, onError) =>
    getLocation() === 'browser'
      ? locationAdapter.watchPosition(onFix, onError)
      : watchSimulatedPosition(onFix),

  // The simulated magnetic field has no declination.
  watchCompass(onSample) {
    onSample({ magneticHeadingDeg: 0, trueHeadingDeg: 0, accuracyGrade: 3 });
    return () => undefined;
  },
};
