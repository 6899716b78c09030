import { StyleSheet, View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { TaskProgress } from '@/types/task.types';
import { formatCount, formatInteger } from '@/utils/quantities';

import { AppText } from './AppText';
import { Button } from './Button';

interface TaskProgressBarProps {
  label: string;
  /** Null while the task is still preparing. */
  progress: TaskProgress | null;
  onCancel: () => void;
}

export function TaskProgressBar({ label, progress, onCancel }: TaskProgressBarProps) {
  const percent = progress ? Math.round((100 * progress.completedCount) / progress.totalCount) : 0;
  const statusText = progress
    ? `${label}: ${formatInteger(progress.completedCount)} of ${formatCount(progress.totalCount, 'photo')}`
    : 'Getting the photos ready…';
  return (
    <View style={sharedStyles.row}>
      <View style={[sharedStyles.fill, sharedStyles.stack]}>
        <AppText variant="secondary">{statusText}</AppText>
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: palette.cardBorder },
  fill: { height: '100%', backgroundColor: palette.aqua },
});
