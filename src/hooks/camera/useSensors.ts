import { useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '@/contexts/ServicesContext';
import { type SensorSession, startSensorSession } from '@/services/sensors/sensorSession';
import { publishSensors } from '@/stores/cameraStore';
import type { Level } from '@/types/sensor.types';

/** Text cannot be read faster. The shutter reads the sensors directly, and so does the bubble. */
const PUBLISH_INTERVAL_MS = 200;

/** The haptic plays again only after this much tilt, so that a trembling hand cannot repeat it. */
const HAPTIC_RESET_TILT_DEG = 2;

/** Runs position and motion sensors while `isActive`, without rendering the calling component. */
export function useSensors(isActive: boolean) {
  const services = useServices();
  const level = useSharedValue<Level | null>(null);
  const sessionRef = useRef<SensorSession>(null);
  // Android's permission prompt restarts the session, so only a visit's first session may prompt.
  const hasStartedRef = useRef(false);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let hasPlayedHaptic = false;
    function handleLevel(currentLevel: Level) {
      level.set(currentLevel);
      if (currentLevel.isLevel && !hasPlayedHaptic) {
        services.haptics.playLevelFeedback();
        hasPlayedHaptic = true;
      } else if (currentLevel.tiltDeg > HAPTIC_RESET_TILT_DEG) {
        hasPlayedHaptic = false;
      }
    }

    const session = startSensorSession(services, {
      mayPromptForLocation: !hasStartedRef.current,
      onLevel: handleLevel,
    });
    sessionRef.current = session;
    hasStartedRef.current = true;

    const publishSnapshot = () => publishSensors(session.getSnapshot());
    const publishTimer = setInterval(publishSnapshot, PUBLISH_INTERVAL_MS);
    publishSnapshot();
    return () => {
      clearInterval(publishTimer);
      session.stopSession();
      sessionRef.current = null;
      publishSensors(null);
    };
  }, [isActive, level, services]);

  return { level, sessionRef };
}
