import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import { StoredImage } from '@/components/shared/StoredImage';
import { Touchable } from '@/components/shared/Touchable';
import { sharedStyles } from '@/theme/sharedStyles';
import { radii, spacing } from '@/theme/theme';
import type { Photo } from '@/types/photo.types';
import { getDisplaySize } from '@/utils/geometry';
import { formatLocalTime } from '@/utils/localTime';

interface RetakeSectionProps {
  pairs: { before: Photo; after: Photo }[];
  onShowPhoto: (photoId: string) => void;
}

export function RetakeSection({ pairs, onShowPhoto }: RetakeSectionProps) {
  function renderSide(sideName: string, photo: Photo) {
    const label = `${sideName}: photo ${photo.photoNumber}`;
    const { width, height } = getDisplaySize(photo);
    return (
      <Touchable aria-label={label} onPress={() => onShowPhoto(photo.id)} style={sharedStyles.fill}>
        <StoredImage
          accessibilityLabel={label}
          path={photo.previewUri ?? photo.originalUri}
          contentFit="contain"
          style={[styles.image, { aspectRatio: width / height }]}
        />
        <AppText variant="label">{label}</AppText>
        <AppText variant="secondary">{formatLocalTime(photo, 'd MMM yyyy HH:mm')}</AppText>
      </Touchable>
    );
  }

  return (
    <Section title="Before and after">
      {pairs.map(({ before, after }) => (
        <View key={after.id} style={styles.pair}>
          {renderSide('Before', before)}
          {renderSide('After', after)}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  image: { marginBottom: spacing.xs, borderRadius: radii.chip },
});
