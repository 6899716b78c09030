import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/shared/FloatingCameraButton';
import { PagedList } from '@/components/shared/PagedList';
import type { PhotoSelection } from '@/hooks/photo/usePhotoSelection';
import { usePhotoSummaries } from '@/hooks/photo/usePhotoSummaries';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { spacing } from '@/theme/theme';
import type { Size } from '@/types/geometry.types';
import type { PhotoFilter } from '@/types/photo.types';

import { PhotoCell } from './PhotoCell';

const MAX_CELL_SIZE = 150;
const CELL_GAP = spacing.xs;

interface PhotoGridProps {
  filter: PhotoFilter;
  selection: PhotoSelection;
  viewportSize: Size;
}

export function PhotoGrid({ filter, selection, viewportSize }: PhotoGridProps) {
  const navigation = useStackNavigation();
  const query = usePhotoSummaries(filter);
  const gridWidth = viewportSize.width - 2 * spacing.lg;
  const columnCount = Math.ceil(gridWidth / MAX_CELL_SIZE);
  const rowHeight = (gridWidth + CELL_GAP) / columnCount;

  const handleOpen = useCallback(
    (photoId: string) => navigation.navigate('PhotoDetail', { photoId, filter }),
    [navigation, filter],
  );

  return (
    <PagedList
      key={columnCount}
      query={query}
      numColumns={columnCount}
      initialNumToRender={Math.ceil(viewportSize.height / rowHeight)}
      getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
      contentContainerStyle={styles.grid}
      columnWrapperStyle={styles.row}
      renderItem={({ item: photo }) => (
        <PhotoCell
          {...photo}
          size={rowHeight - CELL_GAP}
          isSelecting={selection.isActive}
          isSelected={selection.photoIds.has(photo.id)}
          onOpen={handleOpen}
          onToggle={selection.togglePhoto}
        />
      )}
      ListEmptyComponent={
        filter.dayRange ? (
          <EmptyState
            icon="event-busy"
            message="No photos on these dates."
            hint="Tap Dates to choose others."
          />
        ) : (
          <EmptyState
            icon="add-a-photo"
            message="No photos in this project."
            hint="Tap the camera button to take the first."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { gap: CELL_GAP, paddingTop: CELL_GAP },
});
