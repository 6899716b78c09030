import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import appMark from '@/assets/images/splash.png';
import { AppText } from '@/components/shared/AppText';
import { FormScrollView } from '@/components/shared/FormScrollView';
import { Page } from '@/components/shared/Page';
import { Section } from '@/components/shared/Section';
import { sharedStyles } from '@/theme/sharedStyles';

export function AboutScreen() {
  return (
    <Page title="About">
      <FormScrollView>
        <View style={sharedStyles.center}>
          <Image
            accessibilityLabel="A plumb bob in a viewfinder"
            source={appMark}
            style={styles.mark}
          />
          <AppText variant="screenTitle">Plumbshot</AppText>
          <AppText variant="secondary">Version {Constants.expoConfig?.version}</AppText>
        </View>
        <Section title="Privacy">
          <AppText>
            Your photos, positions and notes stay on this phone. Plumbshot has no account and no
            server, and it collects nothing.
          </AppText>
          <AppText>
            A file leaves the app only when you share it or switch on the gallery copy. Camera and
            location are used only while the camera screen is open.
          </AppText>
        </Section>
        <Section title="Credits">
          <AppText>
            Place names come from GeoNames (geonames.org) under CC BY 4.0, reduced to names and
            rounded positions. Heights use the EGM96 model by NASA and the NGA.
          </AppText>
          <AppText>
            Roboto Slab and Material Icons are used under the Apache License 2.0. Space Mono, Noto
            Sans and Roboto Condensed are used under the SIL Open Font License 1.1.
          </AppText>
        </Section>
      </FormScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  mark: { width: 120, height: 120 },
});
