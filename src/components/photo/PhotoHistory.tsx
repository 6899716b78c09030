import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedList } from '@/components/shared/PagedList';
import { SearchField } from '@/components/shared/SearchField';
import { usePhotoSummaries } from '@/hooks/photo/usePhotoSummaries';
import { useSearchText } from '@/hooks/shared/useSearchText';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, spacing } from '@/theme/theme';
import { formatDay } from '@/utils/localTime';

import { HistoryRow } from './HistoryRow';

export function PhotoHistory() {
  const navigation = useStackNavigation();
  const { typedText, setTypedText, searchText } = useSearchText();
  const filter = useMemo(() => ({ searchText }), [searchText]);
  const query = usePhotoSummaries(filter);

  return (
    <>
      <View style={sharedStyles.topBar}>
        <SearchField label="Search photos" value={typedText} onChangeText={setTypedText} />
      </View>
      <PagedList
        query={query}
        renderItem={({ item: photo, index }) => (
          <>
            {photo.localDay !== query.data?.[index - 1]?.localDay && (
              <AppText role="heading" variant="cardTitle" style={styles.dayHeading}>
                {formatDay(photo.localDay, 'EEEE d MMMM yyyy')}
              </AppText>
            )}
            <HistoryRow
              photo={photo}
              onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id, filter })}
            />
          </>
        )}
        ListEmptyComponent={
          searchText ? (
            <EmptyState
              icon="search-off"
              message="No photo matches."
              hint="Search looks in notes, custom text, addresses, nearby places and projects."
            />
          ) : (
            <EmptyState
              icon="history"
              message="No photos yet."
              hint="Every photo that you take is listed here by day."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  dayHeading: {
    marginBottom: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.ruleOnNavy,
  },
});
