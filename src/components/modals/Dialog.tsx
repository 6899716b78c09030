import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Button, type ButtonProps } from '@/components/shared/Button';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, radii, sizes, spacing } from '@/theme/theme';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Called for Android's back button. The default is `onClose`. */
  onSystemBack?: () => void;
  closeLabel?: string;
  confirmButton?: ButtonProps;
  /** `list` content scrolls by itself, and `wide` content needs the full width of a small phone. */
  contentType?: 'default' | 'list' | 'wide';
  children: ReactNode;
}

/** Visible for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  onSystemBack = onClose,
  closeLabel = 'Cancel',
  confirmButton,
  contentType = 'default',
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + spacing.sm, marginBottom: insets.bottom + spacing.sm };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onSystemBack}
    >
      <KeyboardAvoidingView behavior="padding" style={[sharedStyles.center, styles.scrim]}>
        <View style={[styles.dialog, contentType === 'wide' && styles.wideDialog, margins]}>
          <AppText role="heading" variant="dialogTitle" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {contentType === 'list' ? (
            children
          ) : (
            <ScrollView
              style={sharedStyles.contentSized}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          <View style={styles.buttons}>
            <Button label={closeLabel} onPress={onClose} style={sharedStyles.fill} />
            {confirmButton && (
              <Button variant="primary" {...confirmButton} style={sharedStyles.fill} />
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  dialog: {
    flexShrink: 1,
    gap: spacing.lg,
    width: '90%',
    maxWidth: sizes.maxDialogWidth,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radii.dialog,
    backgroundColor: palette.navy,
  },
  wideDialog: { width: '100%', maxWidth: 372, paddingHorizontal: 10 },
  title: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: palette.cardBorder },
  content: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.md },
});
