import { DiscardChangesDialog } from '@/components/modals/DiscardChangesDialog';
import { FormScrollView } from '@/components/shared/FormScrollView';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import type { PhotoDetail } from '@/hooks/photo/usePhotoDetail';
import { usePhotoTextForm } from '@/hooks/photo/usePhotoTextForm';
import { useLeaveGuard } from '@/hooks/shared/useLeaveGuard';

import { OriginalSection } from './OriginalSection';
import { PhotoActions } from './PhotoActions';
import { PhotoNotices } from './PhotoNotices';
import { PhotoPreview } from './PhotoPreview';
import { PhotoTextSection } from './PhotoTextSection';
import { ReadingsSection } from './ReadingsSection';
import { RetakeSection } from './RetakeSection';
import { StampActions } from './StampActions';

interface PhotoDetailPageProps {
  detail: PhotoDetail;
  onShowPhoto: (photoId: string) => void;
}

export function PhotoDetailPage({ detail, onShowPhoto }: PhotoDetailPageProps) {
  const { photo, project, previousPhotoId, nextPhotoId, retakePairs } = detail;
  const form = usePhotoTextForm(photo);
  const leaveGuard = useLeaveGuard(form.hasChanges, form.saveEdits);
  const showPhoto = (photoId: string) => form.runAfterSaving(() => onShowPhoto(photoId));

  return (
    <Page
      title={`Photo ${photo.photoNumber}`}
      headerActions={
        <>
          <IconButton
            label="Previous photo"
            icon="chevron-left"
            disabled={!previousPhotoId}
            onPress={() => previousPhotoId && showPhoto(previousPhotoId)}
          />
          <IconButton
            label="Next photo"
            icon="chevron-right"
            disabled={!nextPhotoId}
            onPress={() => nextPhotoId && showPhoto(nextPhotoId)}
          />
        </>
      }
    >
      <FormScrollView>
        <PhotoNotices photo={photo} project={project} />
        <PhotoPreview photo={photo} />
        <PhotoActions photo={photo} form={form} onBeforeLeave={leaveGuard.allowLeaving} />
        {retakePairs.length > 0 && <RetakeSection pairs={retakePairs} onShowPhoto={showPhoto} />}
        <PhotoTextSection form={form} />
        <ReadingsSection photo={photo} project={project} />
        <OriginalSection photo={photo} />
      </FormScrollView>
      <StampActions photo={photo} form={form} />
      <DiscardChangesDialog guard={leaveGuard} />
    </Page>
  );
}
