import { ScrollView, StyleSheet } from 'react-native';

import { CaptureSection } from '@/components/settings/CaptureSection';
import { StorageSection } from '@/components/settings/StorageSection';
import { UpgradeSection } from '@/components/settings/UpgradeSection';
import { LinkRow } from '@/components/shared/LinkRow';
import { Page } from '@/components/shared/Page';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { spacing } from '@/theme/theme';

export function SettingsScreen() {
  const navigation = useStackNavigation();
  return (
    <Page isTab title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <CaptureSection />
        <StorageSection />
        <UpgradeSection />
        <LinkRow
          label="About"
          value="Version, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, padding: spacing.lg },
});
