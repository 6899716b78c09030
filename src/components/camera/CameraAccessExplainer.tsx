import { ScrollView } from 'react-native';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { sharedStyles } from '@/theme/sharedStyles';

export function CameraAccessExplainer() {
  const { lifecycle } = useServices();
  return (
    <ScrollView contentContainerStyle={sharedStyles.list}>
      <EmptyState
        icon="no-photography"
        message="Plumbshot needs camera access to take photos."
        hint="Allow it in the phone’s settings, then come back here. Your photos stay on this phone until you share them."
      >
        <Button
          variant="primary"
          label="Open settings"
          onPress={() => lifecycle.openSystemSettings()}
        />
      </EmptyState>
    </ScrollView>
  );
}
