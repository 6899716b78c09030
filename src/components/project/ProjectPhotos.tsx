import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { SelectionActions } from '@/components/photo/SelectionActions';
import { FloatingCameraButton } from '@/components/shared/FloatingCameraButton';
import { usePhotoSelection } from '@/hooks/photo/usePhotoSelection';
import { useMeasuredSize } from '@/hooks/shared/useMeasuredSize';
import { sharedStyles } from '@/theme/sharedStyles';
import type { DayRange } from '@/types/photo.types';

import { ProjectToolbar } from './ProjectToolbar';

export function ProjectPhotos({ projectId, siteRef }: { projectId: string; siteRef: string }) {
  const [dayRange, setDayRange] = useState<DayRange>();
  const filter = useMemo(() => ({ projectId, dayRange }), [projectId, dayRange]);
  const selection = usePhotoSelection(filter);
  const { size, handleLayout } = useMeasuredSize();
  return (
    <View onLayout={handleLayout} style={sharedStyles.fill}>
      <ProjectToolbar
        projectId={projectId}
        siteRef={siteRef}
        dayRange={dayRange}
        onDayRangeChange={setDayRange}
        selection={selection}
      />
      {size && <PhotoGrid filter={filter} selection={selection} viewportSize={size} />}
      {selection.isActive ? (
        <SelectionActions projectId={projectId} selection={selection} />
      ) : (
        <FloatingCameraButton projectId={projectId} />
      )}
    </View>
  );
}
