import { SMOOTHING_WINDOW_MS } from '@/services/sensors/movingAverage';
import { waitForDuration } from '@/utils/scheduling';

import { simulateResume } from './adapters/browserLifecycle';
import { loadCameraPicture } from './camera/cameraPicture';
import { type DevState, useDevState } from './devState';
import { reloadWithTask } from './startupTask';

const SENSOR_SETTLE_MS = SMOOTHING_WINDOW_MS + 100;

function getCameraKind({ camera }: DevState): string {
  return camera === 'webcam' || camera === 'denied' ? camera : 'picture';
}

function isLiveFix({ location }: DevState): boolean {
  return typeof location === 'object' && !location.ageS;
}

/** Resolves once the app's sensors and camera reflect `changes`. */
async function applyChanges(changes: Partial<DevState>): Promise<void> {
  const previousState = useDevState.getState();
  useDevState.setState(changes);
  const state = useDevState.getState();

  // On a phone, a permission changes and a fix goes stale while the app is in the background.
  const needsResume =
    getCameraKind(state) !== getCameraKind(previousState) ||
    (state.location !== previousState.location && !(isLiveFix(state) && isLiveFix(previousState)));
  if (needsResume) {
    await simulateResume();
  }
  if (typeof changes.camera === 'object') {
    await loadCameraPicture(state);
  }
  if (needsResume || changes.pose) {
    await waitForDuration(SENSOR_SETTLE_MS);
  }
}

export const devControls = {
  set: applyChanges,
  /** Reloads the page and runs `task` before the app starts. */
  runStartupTask: reloadWithTask,
};

declare global {
  interface Window {
    devControls: typeof devControls;
  }
}
