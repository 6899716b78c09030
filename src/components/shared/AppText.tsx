import { Text, type TextProps } from 'react-native';

import { palette, typography } from '@/theme/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const defaultColor = variant === 'secondary' ? palette.secondaryOnNavy : palette.white;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color: color ?? defaultColor }, style]}
    />
  );
}
