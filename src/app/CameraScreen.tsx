import { CameraAccessExplainer } from '@/components/camera/CameraAccessExplainer';
import { CameraWorkspace } from '@/components/camera/CameraWorkspace';
import { Page } from '@/components/shared/Page';
import { QueryContent } from '@/components/shared/QueryContent';
import { useCameraPermission } from '@/hooks/camera/useCameraPermission';
import { useCaptureSetup } from '@/hooks/camera/useCaptureSetup';
import { useIsScreenActive } from '@/hooks/camera/useIsScreenActive';
import type { ScreenProps } from '@/types/navigation.types';

export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const isScreenActive = useIsScreenActive();
  const permission = useCameraPermission(isScreenActive);
  const { query, target, selectProject } = useCaptureSetup(route.params);

  if (permission === 'denied' || !query.data) {
    return (
      <Page title="Camera">
        {permission === 'denied' ? <CameraAccessExplainer /> : <QueryContent query={query} />}
      </Page>
    );
  }
  return (
    <CameraWorkspace
      setup={query.data}
      target={target}
      isActive={isScreenActive && permission === 'granted'}
      onSelectProject={selectProject}
    />
  );
}
