import { type Ref, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { setCameraReady, useCameraStore } from '@/stores/cameraStore';
import { palette } from '@/theme/theme';
import type { CameraHandle } from '@/types/camera.types';

export function CameraFeed({ cameraRef }: { cameraRef: Ref<CameraHandle> }) {
  const { camera } = useServices();
  const flashMode = useCameraStore((state) => state.flashMode);
  const isTorchOn = useCameraStore((state) => state.isTorchOn);
  const zoom = useCameraStore((state) => state.zoom);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => () => setCameraReady(false), [hasFailed]);

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <EmptyState
          icon="no-photography"
          message="The camera could not start."
          hint="Close other apps that use it."
        >
          <Button variant="primary" label="Try again" onPress={() => setHasFailed(false)} />
        </EmptyState>
      </View>
    );
  }
  return (
    <camera.Preview
      ref={cameraRef}
      flashMode={flashMode}
      isTorchOn={isTorchOn}
      zoom={zoom}
      onReady={() => setCameraReady(true)}
      onError={() => setHasFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, zIndex: 1, backgroundColor: palette.deepNavy },
});
