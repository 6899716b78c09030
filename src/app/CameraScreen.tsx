import { CameraAccessExplainer } from '@/components/camera/CameraAccessExplainer';
import { CameraWorkspace } from '@/components/camera/CameraWorkspace';
import { Page } from '@/components/shared/Page';
import { QueryContent } from '@/components/shared/QueryContent';
import { useCameraPermission } from '@/hooks/camera/useCameraPermission';
import { useCaptureSetup } from '@/hooks/camera/useCaptureSetup';
import { useIsInFront } from '@/hooks/camera/useIsInFront';
import type { ScreenProps } from '@/types/navigation.types';

export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const isInFront = useIsInFront();
  const permission = useCameraPermission(isInFront);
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
      isActive={isInFront && permission === 'granted'}
      onSelectProject={selectProject}
    />
  );
}
