import { type TextInputProps, View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';

import { AppText } from './AppText';
import { TextBox } from './TextBox';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  return (
    <View style={sharedStyles.stack}>
      <AppText aria-hidden>{label}</AppText>
      <TextBox aria-label={label} {...inputProps} />
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="secondary" color={palette.dangerOnNavy}>
          {error}
        </AppText>
      )}
    </View>
  );
}
