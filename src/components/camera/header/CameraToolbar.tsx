import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { useLeaveGuard } from '@/hooks/shared/useLeaveGuard';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { waitUntilCameraIdle } from '@/services/capture/shutter';
import {
  cycleFlashMode,
  cycleGridMode,
  toggleTorch,
  useCameraStore,
  useIsExposing,
} from '@/stores/cameraStore';
import { palette, radii, spacing } from '@/theme/theme';
import type { GridMode } from '@/types/camera.types';

import { CameraNoteDialog } from './CameraNoteDialog';

const GRID_BUTTONS: Record<GridMode, { label: string; icon: IconName }> = {
  off: { label: 'Grid: off', icon: 'grid-off' },
  thirds: { label: 'Grid: 3×3', icon: 'grid-on' },
  crosshair: { label: 'Grid: crosshair', icon: 'border-inner' },
};

function getToggleProps(isOn: boolean) {
  return { color: palette.navy, style: isOn && styles.activeToggle };
}

export function CameraToolbar({ projectId }: { projectId: string }) {
  const navigation = useStackNavigation();
  const flashMode = useCameraStore((state) => state.flashMode);
  const gridMode = useCameraStore((state) => state.gridMode);
  const isTorchOn = useCameraStore((state) => state.isTorchOn);
  const hasNote = useCameraStore((state) => state.note !== '');
  const isExposing = useIsExposing();
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  // Unmounting the camera during an exposure would lose the picture, so leaving waits for it.
  useLeaveGuard(isExposing, () => waitUntilCameraIdle().then(() => true));

  return (
    <View style={styles.toolbar}>
      <IconButton
        label="Back"
        icon="arrow-back"
        color={palette.navy}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      <IconButton
        label={`Flash: ${flashMode}`}
        icon={`flash-${flashMode}`}
        onPress={cycleFlashMode}
        {...getToggleProps(flashMode !== 'off')}
      />
      <IconButton
        label={isTorchOn ? 'Torch: on' : 'Torch: off'}
        icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
        onPress={toggleTorch}
        {...getToggleProps(isTorchOn)}
      />
      <IconButton
        {...GRID_BUTTONS[gridMode]}
        onPress={cycleGridMode}
        {...getToggleProps(gridMode !== 'off')}
      />
      <IconButton
        label={hasNote ? 'Edit note' : 'Add note'}
        icon="edit-note"
        onPress={() => setIsNoteOpen(true)}
        {...getToggleProps(hasNote)}
      />
      {isNoteOpen && (
        <CameraNoteDialog projectId={projectId} onClose={() => setIsNoteOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    backgroundColor: palette.offWhite,
  },
  backButton: { marginRight: 'auto' },
  activeToggle: { borderRadius: radii.control, backgroundColor: palette.sky },
});
