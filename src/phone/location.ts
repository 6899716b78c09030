import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/types/event.types';
import type { LocationAccess, LocationAdapter, PositionFix } from '@/types/sensor.types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android's default distance filter would withhold fixes from a user who stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining Google's network location dialog would reject the watch.
  mayShowUserSettingsDialog: false,
};

async function convertPermission(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  if (!permission.granted) {
    return permission.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'services-off';
  }
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

/** Android reports an absent value as 0, and iOS an invalid one as negative. */
function isReported(value: number | null): value is number {
  return value !== null && value > 0;
}

function convertFix({ coords, timestamp, mocked }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: isReported(coords.accuracy) ? coords.accuracy : null,
    altitudeM: isReported(coords.altitudeAccuracy) ? coords.altitude : null,
    altitudeDatum: Platform.OS === 'android' ? 'ellipsoid' : 'sea-level',
    speedMps: isReported(coords.speed) ? coords.speed : null,
    timestampMs: timestamp,
    isMocked: mocked === true,
  };
}

/** Lets a watch be stopped before its subscription has resolved. */
function createUnsubscribe(
  subscription: Promise<Location.LocationSubscription>,
  onError: () => void,
): Unsubscribe {
  const settledSubscription = subscription.catch(onError);
  return () => void settledSubscription.then((startedWatch) => startedWatch?.remove());
}

/** Without a compass watch the heading is labeled magnetic, so its errors need no handling. */
function ignoreCompassError(): void {}

export const locationAdapter: LocationAdapter = {
  getAccess: () => Location.getForegroundPermissionsAsync().then(convertPermission),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(convertPermission),

  watchPosition(onFix, onError) {
    function handleLocation(location: Location.LocationObject) {
      // On iOS a negative accuracy marks the coordinates themselves as invalid.
      if ((location.coords.accuracy ?? 0) >= 0) {
        onFix(convertFix(location));
      }
    }
    return createUnsubscribe(
      Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, onError),
      onError,
    );
  },

  watchCompass(onSample) {
    function handleHeading({ magHeading, trueHeading, accuracy }: Location.LocationHeadingObject) {
      // Android's sentinel is exactly -1; its other negative values are valid.
      const isTrueHeadingValid = Platform.OS === 'android' ? trueHeading !== -1 : trueHeading >= 0;
      onSample({
        magneticHeadingDeg: magHeading,
        trueHeadingDeg: isTrueHeadingValid ? trueHeading : null,
        accuracyGrade: accuracy,
      });
    }
    return createUnsubscribe(
      Location.watchHeadingAsync(handleHeading, ignoreCompassError),
      ignoreCompassError,
    );
  },
};
