import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, radii, sizes, spacing, typography } from '@/theme/theme';

export function TextBox({ style, ...inputProps }: TextInputProps) {
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.secondaryOnLight}
      cursorColor={palette.teal}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: sizes.inputHeight,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palette.white,
    color: palette.navy,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
