import type { ComponentType, Ref } from 'react';

export type FlashMode = 'off' | 'auto' | 'on';
export type GridMode = 'off' | 'thirds' | 'crosshair';
export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** Resolves to a temporary JPEG's URI. It may also resolve to undefined or never settle. */
  takePicture(): Promise<string | undefined>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  flashMode: FlashMode;
  isTorchOn: boolean;
  /** 0 to 1. The magnification of a value differs between phones. */
  zoom: number;
  /** May be called more than once. */
  onReady: () => void;
  onError: () => void;
}

export interface CameraAdapter {
  /** Never prompts. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, which must be exactly 3:4. Only one may be mounted at a time. */
  Preview: ComponentType<CameraPreviewProps>;
}
