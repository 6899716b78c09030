import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ label, isSelected, onPress }: ChoiceRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={sharedStyles.ruledRow}
    >
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={palette.sky}
      />
      <AppText style={sharedStyles.fill}>{label}</AppText>
    </Touchable>
  );
}
