import { AppText } from '@/components/shared/AppText';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import { StyleSheet, View } from 'react-native';

/** An empty banner of the standard height. */
export function AdBanner() {
  return (
    <View style={[sharedStyles.center, styles.banner]}>
      <AppText variant="secondary">Advertisement</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 50, backgroundColor: palette.cardFill },
});
