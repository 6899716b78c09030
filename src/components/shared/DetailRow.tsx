import { StyleSheet, View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { COMPACT_FONT_SCALE } from '@/theme/theme';

import { AppText } from './AppText';

export function DetailRow({ label, text }: { label: string; text: string }) {
  return (
    <View accessible style={[sharedStyles.ruledRow, styles.row]}>
      <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
      <AppText selectable style={sharedStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  label: { width: '34%' },
});
