import { Callout } from '@/components/shared/Callout';
import { useOriginalIntegrity } from '@/hooks/photo/useOriginalIntegrity';
import { isStampOutdated } from '@/services/stamping/photoStampText';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';

export function PhotoNotices({ photo, project }: { photo: Photo; project: Project }) {
  const integrity = useOriginalIntegrity(photo);
  const failedStep = photo.status === 'failed' ? 'Saving this photo' : 'The last re-stamp';
  return (
    <>
      {photo.failureMessage !== null && (
        <Callout severity="error" message={`${failedStep} failed. ${photo.failureMessage}`} />
      )}
      {integrity === 'altered' && (
        <Callout
          severity="error"
          message="The original no longer matches its hash from capture. It has been changed or damaged."
        />
      )}
      {integrity === 'missing' && (
        <Callout severity="error" message="The original is missing from the phone’s storage." />
      )}
      {isStampOutdated(photo, project) && (
        <Callout
          severity="warning"
          message="The stamp is out of date. Re-stamp to put your changes on the picture."
        />
      )}
    </>
  );
}
