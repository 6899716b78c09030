import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { palette, radii, sizes, spacing } from '@/theme/theme';
import type { Notice } from '@/types/event.types';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SEVERITY_STYLES } from './severityStyles';
import { Thumbnail } from './Thumbnail';

export function Callout({
  severity,
  message,
  imagePath,
  children,
}: Notice & { children?: ReactNode }) {
  const { color, icon } = SEVERITY_STYLES[severity];
  return (
    <View style={[styles.callout, { borderColor: color }]}>
      <View role={severity === 'error' ? 'alert' : 'status'} style={sharedStyles.row}>
        {imagePath ? (
          <Thumbnail path={imagePath} size={sizes.touchTarget} />
        ) : (
          <Icon name={icon} color={color} />
        )}
        <AppText variant="secondary" color={palette.white} style={sharedStyles.shrink}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    gap: spacing.md,
    maxWidth: '100%',
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: palette.deepNavy,
  },
});
