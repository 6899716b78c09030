import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { palette, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, message, hint, children }: EmptyStateProps) {
  return (
    <View style={[sharedStyles.center, styles.state]}>
      <Icon name={icon} color={palette.sky} size={48} />
      <AppText style={styles.text}>{message}</AppText>
      {hint !== undefined && (
        <AppText variant="secondary" style={styles.text}>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: spacing.md, padding: spacing.xxl },
  text: { maxWidth: 300, textAlign: 'center' },
});
