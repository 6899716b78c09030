import { useCallback, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAsyncValue } from '@/hooks/shared/useAsyncValue';
import { createInitialAnnotations } from '@/services/capture/pendingPhoto';
import { findNearestPlace } from '@/services/places/nearestPlace';
import { buildStampLines, isFieldVisible } from '@/services/stamp/stampLines';
import { getProjectContent } from '@/services/stamping/photoStampText';
import { useCameraStore } from '@/stores/cameraStore';
import type { NearestPlace } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { StampLine } from '@/types/stamp.types';
import type { StampStyle } from '@/types/template.types';

function useNearestPlace(isEnabled: boolean): NearestPlace | null {
  const { assets } = useServices();
  const lat = useCameraStore(({ sensors }) => (isEnabled ? (sensors?.readings.lat ?? null) : null));
  const lon = useCameraStore(({ sensors }) => (isEnabled ? (sensors?.readings.lon ?? null) : null));
  const findPlace = useCallback(
    async () => (lat === null || lon === null ? null : findNearestPlace(assets, { lat, lon })),
    [assets, lat, lon],
  );
  return useAsyncValue(findPlace) ?? null;
}

/** Returns the lines of the next photo's stamp. Their identity changes only with their text. */
export function useLiveStampLines(project: Project, style: StampStyle): StampLine[] {
  const nearestPlace = useNearestPlace(isFieldVisible(style, 'nearestPlace'));

  // The store compares a string by value, so a sensor update that changes no text renders nothing.
  const serializedLines = useCameraStore(({ sensors, note }) => {
    const content = sensors && {
      ...sensors.readings,
      ...createInitialAnnotations(note, style),
      nearestPlace,
      photoNumber: project.nextPhotoNumber,
      ...getProjectContent(project),
    };
    return JSON.stringify(content ? buildStampLines(content, style) : []);
  });
  return useMemo(() => JSON.parse(serializedLines) as StampLine[], [serializedLines]);
}
