import { StyleSheet, View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { COMPACT_FONT_SCALE, palette, radii, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusChipProps {
  text: string;
  color: string;
  icon?: IconName;
  variant?: 'chip' | 'figure';
}

export function StatusChip({ text, color, icon, variant = 'chip' }: StatusChipProps) {
  return (
    <View style={[styles.chip, { borderColor: color }]}>
      {icon && <Icon name={icon} color={color} size={16} />}
      <AppText
        variant={variant}
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={sharedStyles.shrink}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.chip,
    backgroundColor: palette.navy,
  },
});
