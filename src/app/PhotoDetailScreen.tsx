import { PhotoDetailPage } from '@/components/photo/detail/PhotoDetailPage';
import { EmptyState } from '@/components/shared/EmptyState';
import { LoadingPage } from '@/components/shared/LoadingPage';
import { Page } from '@/components/shared/Page';
import { usePhotoDetail } from '@/hooks/photo/usePhotoDetail';
import type { ScreenProps } from '@/types/navigation.types';

export function PhotoDetailScreen({ route, navigation }: ScreenProps<'PhotoDetail'>) {
  const query = usePhotoDetail(route.params.photoId, route.params.filter);
  if (query.data === null) {
    return (
      <Page title="Photo">
        <EmptyState icon="delete-outline" message="This photo was deleted." />
      </Page>
    );
  }
  if (!query.data) {
    return <LoadingPage title="Photo" query={query} />;
  }
  return (
    <PhotoDetailPage
      key={query.data.photo.id}
      detail={query.data}
      onShowPhoto={(photoId) => navigation.setParams({ photoId })}
    />
  );
}
