import { create } from 'zustand';

import type { SensorSnapshot } from '@/services/sensors/sensorSession';
import type { FlashMode, GridMode } from '@/types/camera.types';
import { clampNumber, roundToDecimals } from '@/utils/quantities';

interface CameraState {
  flashMode: FlashMode;
  gridMode: GridMode;
  isCameraReady: boolean;
  /** Shutter presses whose original is not in storage yet. */
  exposureCount: number;
  isTorchOn: boolean;
  zoom: number;
  note: string;
  /** Null selects the default template. */
  templateId: string | null;
  /** Null while the sensors are stopped. Select primitives from it: it changes several times a second. */
  sensors: SensorSnapshot | null;
}

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };
const NEXT_GRID_MODES: Record<GridMode, GridMode> = {
  off: 'thirds',
  thirds: 'crosshair',
  crosshair: 'off',
};

/** The state that lasts only until Camera is closed. */
const INITIAL_SESSION_STATE = { isTorchOn: false, zoom: 0, note: '', templateId: null };

export const useCameraStore = create<CameraState>(() => ({
  ...INITIAL_SESSION_STATE,
  flashMode: 'off',
  gridMode: 'off',
  isCameraReady: false,
  exposureCount: 0,
  sensors: null,
}));

export function useIsExposing(): boolean {
  return useCameraStore(({ exposureCount }) => exposureCount > 0);
}

export function setCameraReady(isCameraReady: boolean): void {
  useCameraStore.setState({ isCameraReady });
}

export function changeExposureCount(delta: number): void {
  useCameraStore.setState(({ exposureCount }) => ({ exposureCount: exposureCount + delta }));
}

export function cycleFlashMode(): void {
  useCameraStore.setState(({ flashMode }) => ({ flashMode: NEXT_FLASH_MODES[flashMode] }));
}

export function cycleGridMode(): void {
  useCameraStore.setState(({ gridMode }) => ({ gridMode: NEXT_GRID_MODES[gridMode] }));
}

export function toggleTorch(): void {
  useCameraStore.setState(({ isTorchOn }) => ({ isTorchOn: !isTorchOn }));
}

export function changeZoom(delta: number): void {
  useCameraStore.setState(({ zoom }) => ({
    zoom: roundToDecimals(clampNumber(zoom + delta, 0, 1), 4),
  }));
}

export function setCameraNote(note: string): void {
  useCameraStore.setState({ note });
}

export function selectCameraTemplate(templateId: string): void {
  useCameraStore.setState({ templateId });
}

export function publishSensors(sensors: SensorSnapshot | null): void {
  useCameraStore.setState({ sensors });
}

/** Returns a function that restores the previous state, since a retake opens a second Camera. */
export function startCameraSession(): () => void {
  const { isTorchOn, zoom, note, templateId } = useCameraStore.getState();
  useCameraStore.setState(INITIAL_SESSION_STATE);
  return () => useCameraStore.setState({ isTorchOn, zoom, note, templateId });
}
