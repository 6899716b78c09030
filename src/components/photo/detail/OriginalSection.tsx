import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import type { Photo } from '@/types/photo.types';
import { formatByteCount } from '@/utils/quantities';

export function OriginalSection({ photo }: { photo: Photo }) {
  if (photo.originalSha256 === null) {
    return null;
  }
  return (
    <Section title="Original">
      <View>
        {photo.width > 0 && <DetailRow label="Pixels" text={`${photo.width} × ${photo.height}`} />}
        <DetailRow label="File size" text={formatByteCount(photo.originalByteCount)} />
        <DetailRow label="SHA-256" text={photo.originalSha256} />
      </View>
      <AppText variant="secondary">
        The hash was taken at capture. A file that matches it is undamaged and is the one that your
        reports name. It is not a signature, and no proof that the clock or position were true.
      </AppText>
    </Section>
  );
}
