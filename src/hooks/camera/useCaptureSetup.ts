import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { updateSettings } from '@/services/settings/settingsEditing';
import { listPhotoSummaries } from '@/services/storage/photoQueries';
import { countPendingPhotos, photoTable } from '@/services/storage/photoRepository';
import { projectTable } from '@/services/storage/projectRepository';
import { templateTable } from '@/services/storage/templateRepository';
import { startCameraSession, useCameraStore } from '@/stores/cameraStore';
import { useSetting } from '@/stores/settingsStore';
import type { StackParamList } from '@/types/navigation.types';
import type { Photo, PhotoSummary } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { TemplateRecord } from '@/types/template.types';

export interface CaptureSetup {
  project: Project;
  template: TemplateRecord;
  retakeOfPhoto: Photo | null;
  lastPhoto: PhotoSummary | undefined;
  pendingPhotoCount: number;
}

export function useCaptureSetup({
  projectId: initialProjectId,
  retakeOfPhotoId,
}: StackParamList['Camera']) {
  const services = useServices();
  const lastProjectId = useSetting('lastProjectId');
  const defaultTemplateId = useSetting('defaultTemplateId');
  const templateId = useCameraStore((state) => state.templateId) ?? defaultTemplateId;
  const [projectId, selectProject] = useState(initialProjectId ?? lastProjectId);

  useEffect(() => startCameraSession(), []);

  useEffect(() => {
    // Only the next visit's default depends on this write, so a failure is not reported.
    updateSettings(services, { lastProjectId: projectId }).catch(() => undefined);
  }, [projectId, services]);

  const query = useLiveQuery<CaptureSetup>(
    useCallback(
      async (executor) => ({
        project: await projectTable.getRecord(executor, projectId),
        template: await templateTable.getRecord(executor, templateId),
        retakeOfPhoto: retakeOfPhotoId
          ? await photoTable.findRecord(executor, retakeOfPhotoId)
          : null,
        lastPhoto: (await listPhotoSummaries(executor, { projectId }, 1))[0],
        pendingPhotoCount: await countPendingPhotos(executor),
      }),
      [projectId, retakeOfPhotoId, templateId],
    ),
  );

  // The ids change at once, while the query still holds the previous project and template.
  const target = { projectId, templateId, retakeOfPhotoId: retakeOfPhotoId ?? null };
  return { query, target, selectProject };
}
