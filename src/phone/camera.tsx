import {
  Camera,
  type CameraCapturedPicture,
  type CameraPictureOptions,
  CameraView,
  type PermissionResponse,
} from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraAdapter, CameraPermission, CameraPreviewProps } from '@/types/camera.types';

import { chooseLimitedPictureSize } from './pictureSize';

/** Android's processing can silently save a sideways picture when memory is short. */
const PHONE_PICTURE_OPTIONS: CameraPictureOptions = { skipProcessing: true };

function convertPermission({ granted }: PermissionResponse): CameraPermission {
  return granted ? 'granted' : 'denied';
}

export function createCameraAdapter(pictureOptions = PHONE_PICTURE_OPTIONS): CameraAdapter {
  function Preview({ ref, flashMode, isTorchOn, zoom, onReady, onError }: CameraPreviewProps) {
    const viewRef = useRef<CameraView>(null);
    const [pictureSize, setPictureSize] = useState<string>();

    useImperativeHandle(ref, () => ({
      async takePicture() {
        // iOS resolves without `uri` when it cannot write the file.
        const picture: Partial<CameraCapturedPicture> | undefined =
          await viewRef.current?.takePictureAsync({ ...pictureOptions });
        return picture?.uri;
      },
    }));

    async function handleCameraReady() {
      if (Platform.OS === 'android' && pictureSize === undefined) {
        const sizeNames = await viewRef.current?.getAvailablePictureSizesAsync();
        const limitedSize = chooseLimitedPictureSize(sizeNames ?? []);
        if (limitedSize) {
          // The camera restarts with the new size and reports readiness again.
          setPictureSize(limitedSize);
          return;
        }
      }
      onReady();
    }

    return (
      <CameraView
        ref={viewRef}
        facing="back"
        ratio="4:3"
        flash={flashMode}
        enableTorch={isTorchOn}
        zoom={zoom}
        pictureSize={pictureSize}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => handleCameraReady().catch(onError)}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermission),
    requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermission),
    Preview,
  };
}
