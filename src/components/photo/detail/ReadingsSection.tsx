import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import { STAMP_FIELD_LABELS } from '@/constants/template';
import { useLookupRetry } from '@/hooks/photo/useLookupRetry';
import { listPhotoDetails } from '@/services/photo/photoDetails';
import type { Photo, PhotoDetailRow } from '@/types/photo.types';
import type { Project } from '@/types/project.types';

const LOOKUP_STATUS_TEXTS = { pending: 'Looking up…', unavailable: 'Unavailable' };

function listRows(photo: Photo, project: Project): PhotoDetailRow[] {
  const rows = [
    { label: STAMP_FIELD_LABELS.project, text: project.name },
    ...listPhotoDetails(photo, project, ['siteRef']),
    ...listPhotoDetails(photo, project),
  ];
  if (photo.addressStatus !== 'ok') {
    rows.push({
      label: STAMP_FIELD_LABELS.address,
      text: LOOKUP_STATUS_TEXTS[photo.addressStatus],
    });
  }
  if (photo.weatherStatus !== 'ok' && photo.isWeatherRequested) {
    rows.push({
      label: STAMP_FIELD_LABELS.weather,
      text: LOOKUP_STATUS_TEXTS[photo.weatherStatus],
    });
  }
  if (photo.tiltDeg !== null) {
    rows.push({ label: 'Tilt', text: `${photo.tiltDeg.toFixed(1)}°` });
  }
  return rows;
}

export function ReadingsSection({ photo, project }: { photo: Photo; project: Project }) {
  const { canRetry, isRetrying, handleRetry } = useLookupRetry(photo);
  return (
    <Section title="Details">
      <View>
        {listRows(photo, project).map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </View>
      {canRetry && (
        <Button icon="cloud-sync" label="Retry lookup" isBusy={isRetrying} onPress={handleRetry} />
      )}
    </Section>
  );
}
