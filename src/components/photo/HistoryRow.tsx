import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Thumbnail } from '@/components/shared/Thumbnail';
import { Touchable } from '@/components/shared/Touchable';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, sizes } from '@/theme/theme';
import type { PhotoSummary } from '@/types/photo.types';
import { formatLocalTime, formatUtcOffset } from '@/utils/localTime';
import { normalizeLine } from '@/utils/text';

import { getPhotoLabel } from './photoLabel';
import { PhotoStatusChip } from './PhotoStatusChip';

export function HistoryRow({ photo, onPress }: { photo: PhotoSummary; onPress: () => void }) {
  const note = normalizeLine(photo.note);
  return (
    <Touchable
      aria-label={getPhotoLabel(photo, [photo.projectName])}
      accessibilityHint={note}
      onPress={onPress}
      style={sharedStyles.row}
    >
      <Thumbnail path={photo.thumbnailUri} size={sizes.listThumbnail} />
      <View style={sharedStyles.fill}>
        <AppText variant="label" numberOfLines={1}>
          {photo.projectName}
        </AppText>
        <AppText variant="secondary" color={palette.sky}>
          Photo {photo.photoNumber} · {formatLocalTime(photo, 'HH:mm')}{' '}
          {formatUtcOffset(photo.tzOffsetMin)}
        </AppText>
        {note !== '' && (
          <AppText variant="secondary" numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
      <PhotoStatusChip status={photo.status} />
    </Touchable>
  );
}
