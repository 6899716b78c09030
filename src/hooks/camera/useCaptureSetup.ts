import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { updateSettings } from '@/services/settings/settingsEditing';
import { findNewestPhoto } from '@/services/storage/photoQueries';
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
  const selectedTemplateId = useCameraStore((state) => state.templateId);
  const [projectId, selectProject] = useState(initialProjectId ?? lastProjectId);

  useEffect(() => startCameraSession(), []);

  useEffect(() => {
    // Only the next visit's default depends on this write, so a failure is not reported.
    updateSettings(services, { lastProjectId: projectId }).catch(() => undefined);
  }, [projectId, services]);

  const query = useLiveQuery<CaptureSetup>(
    useCallback(
      async (executor) => {
        const retakeOfPhoto = retakeOfPhotoId
          ? await photoTable.findRecord(executor, retakeOfPhotoId)
          : null;
        // A retake is stamped like the earlier photo, unless that template has been deleted.
        const templateId = selectedTemplateId ?? retakeOfPhoto?.templateId ?? defaultTemplateId;
        const template = await templateTable.findRecord(executor, templateId);
        return {
          retakeOfPhoto,
          project: await projectTable.getRecord(executor, projectId),
          template: template ?? (await templateTable.getRecord(executor, defaultTemplateId)),
          lastPhoto: await findNewestPhoto(executor, projectId),
          pendingPhotoCount: await countPendingPhotos(executor),
        };
      },
      [defaultTemplateId, projectId, retakeOfPhotoId, selectedTemplateId],
    ),
  );

  // The ids change at once, while the query still holds the previous project and template.
  const templateId = selectedTemplateId ?? query.data?.template.id ?? defaultTemplateId;
  const target = { projectId, templateId, retakeOfPhotoId: retakeOfPhotoId ?? null };
  return { query, target, selectProject };
}
