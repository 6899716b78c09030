import { PhotoViewer } from '@/components/photo/PhotoViewer';
import { Page } from '@/components/shared/Page';
import { QueryContent } from '@/components/shared/QueryContent';
import { usePhotoDetail } from '@/hooks/photo/usePhotoDetail';
import type { ScreenProps } from '@/types/navigation.types';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const query = usePhotoDetail(route.params.photoId);
  return (
    <Page title="Full size">
      <QueryContent query={query}>
        {(detail) => detail && <PhotoViewer photo={detail.photo} />}
      </QueryContent>
    </Page>
  );
}
