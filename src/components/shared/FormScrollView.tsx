import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sharedStyles } from '@/theme/sharedStyles';
import { sizes, spacing } from '@/theme/theme';

/** Scrolls the focused input, and the error below it, clear of the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={sizes.touchTarget}
      keyboardShouldPersistTaps="handled"
      style={sharedStyles.fill}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg },
});
