import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { sharedStyles } from '@/theme/sharedStyles';
import { UserFacingError } from '@/utils/errors';

interface RecoveryScreenProps {
  error: unknown;
  /** Shown, with the technical error below it, unless the error has a user-facing message. */
  fallbackMessage: string;
  onRetry: () => void;
}

export function RecoveryScreen({ error, fallbackMessage, onRetry }: RecoveryScreenProps) {
  const isUserFacing = error instanceof UserFacingError;
  return (
    <SafeAreaView role="alert" style={sharedStyles.fill}>
      <ScrollView contentContainerStyle={sharedStyles.list}>
        <EmptyState
          icon="error-outline"
          message={isUserFacing ? error.message : fallbackMessage}
          hint="Your photos have not been changed. Do not uninstall Plumbshot or clear its storage: that would delete them."
        >
          <Button variant="primary" label="Try again" onPress={onRetry} />
        </EmptyState>
        {!isUserFacing && (
          <AppText selectable variant="figure" numberOfLines={6}>
            {String(error)}
          </AppText>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}
