import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Callout } from '@/components/shared/Callout';
import { Section } from '@/components/shared/Section';
import { useServices } from '@/contexts/ServicesContext';
import { useUnlock } from '@/hooks/settings/useUnlock';
import { useSetting } from '@/stores/settingsStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';

export function UpgradeSection() {
  const isAdFree = useSetting('adFree');
  const { isWaitingForStore, handleBuy, handleRestore } = useUnlock();
  const { AdBanner } = useServices();

  if (!AdBanner) {
    return (
      <Section title="Upgrade">
        <AppText variant="secondary">
          This version has every feature and no ads, so there is nothing to buy.
        </AppText>
      </Section>
    );
  }
  return (
    <Section title="Upgrade">
      {isAdFree ? (
        <Callout severity="success" message="Plumbshot is ad-free on this phone." />
      ) : (
        <AppText variant="secondary">
          Every feature is free. One purchase removes ads for good.
        </AppText>
      )}
      <View style={sharedStyles.wrappingRow}>
        {!isAdFree && (
          <Button
            variant="primary"
            label="Buy unlock"
            disabled={isWaitingForStore}
            onPress={handleBuy}
            style={sharedStyles.grow}
          />
        )}
        <Button
          label="Restore purchase"
          disabled={isWaitingForStore}
          onPress={handleRestore}
          style={sharedStyles.grow}
        />
      </View>
      {isWaitingForStore && (
        <View style={sharedStyles.row}>
          <ActivityIndicator aria-label="Waiting for the store" color={palette.sky} />
          <AppText variant="secondary">Waiting for the store…</AppText>
        </View>
      )}
    </Section>
  );
}
