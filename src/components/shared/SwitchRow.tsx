import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isSingleLine?: boolean;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, because the system's is too small a target for a gloved hand. */
export function SwitchRow({
  label,
  description,
  isSingleLine,
  isOn,
  onToggle,
  style,
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onToggle(!isOn)}
      style={[sharedStyles.ruledRow, style]}
    >
      <View style={sharedStyles.fill}>
        <AppText numberOfLines={isSingleLine ? 1 : undefined}>{label}</AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: palette.controlBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.aqua },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.white },
});
