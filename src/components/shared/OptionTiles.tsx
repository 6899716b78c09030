import { StyleSheet, View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { fonts, palette, radii, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TileOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  fontFamily?: string;
}

interface OptionTilesProps<Value> {
  label: string;
  /** For a group that its section's title already names. */
  isLabelHidden?: boolean;
  options: TileOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionTiles<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  selectedValue,
  onSelect,
}: OptionTilesProps<Value>) {
  return (
    <View style={sharedStyles.stack}>
      {!isLabelHidden && <AppText>{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={sharedStyles.wrappingRow}>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          const color = isSelected ? palette.navy : palette.white;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[
                styles.tile,
                options.length !== 3 && styles.halfWidth,
                isSelected && styles.selected,
              ]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <AppText
                color={color}
                style={[styles.label, { fontFamily: option.fontFamily ?? fonts.regular }]}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: radii.control,
  },
  halfWidth: { flexBasis: '40%' },
  selected: { backgroundColor: palette.sky, borderColor: palette.sky },
  label: { flexShrink: 1, textAlign: 'center' },
});
