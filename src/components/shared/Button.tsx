import { ActivityIndicator, StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, palette, radii, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: palette.sky, border: palette.sky, content: palette.navy },
  secondary: { fill: palette.cardFill, border: palette.cardBorder, content: palette.white },
  danger: { fill: palette.dangerFill, border: palette.dangerFill, content: palette.white },
};

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      disabled={touchableProps.disabled || isBusy}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <AppText
        variant="label"
        color={content}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
