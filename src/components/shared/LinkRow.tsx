import { View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  value: string;
  onPress: () => void;
}

export function LinkRow({ label, value, onPress }: LinkRowProps) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={sharedStyles.ruledRow}>
      <View style={sharedStyles.fill}>
        <AppText>{label}</AppText>
        <AppText variant="secondary">{value}</AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
