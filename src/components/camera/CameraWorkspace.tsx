import { View } from 'react-native';

import type { CaptureSetup } from '@/hooks/camera/useCaptureSetup';
import { useSensors } from '@/hooks/camera/useSensors';
import { useShutter } from '@/hooks/camera/useShutter';
import { sharedStyles } from '@/theme/sharedStyles';
import type { CaptureTarget } from '@/types/photo.types';

import { CameraFooter } from './footer/CameraFooter';
import { CameraToolbar } from './header/CameraToolbar';
import { ProjectStrip } from './header/ProjectStrip';
import { Viewfinder } from './viewfinder/Viewfinder';

interface CameraWorkspaceProps {
  setup: CaptureSetup;
  target: Omit<CaptureTarget, 'note'>;
  /** The camera and the sensors run only while this is true. */
  isActive: boolean;
  onSelectProject: (projectId: string) => void;
}

export function CameraWorkspace({
  setup,
  target,
  isActive,
  onSelectProject,
}: CameraWorkspaceProps) {
  const { level, sessionRef } = useSensors(isActive);
  const { cameraRef, handleShutterPress } = useShutter(target, sessionRef);
  return (
    <View style={sharedStyles.fill}>
      <ProjectStrip setup={setup} onSelectProject={onSelectProject} />
      <CameraToolbar projectId={target.projectId} />
      <Viewfinder setup={setup} isActive={isActive} cameraRef={cameraRef} level={level} />
      <CameraFooter setup={setup} onShutterPress={handleShutterPress} />
    </View>
  );
}
