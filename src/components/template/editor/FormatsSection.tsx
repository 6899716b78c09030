import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ChoiceRow } from '@/components/shared/ChoiceRow';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import {
  COORDINATE_FORMAT_OPTIONS,
  DATE_FORMAT_OPTIONS,
  UNIT_OPTIONS,
} from '@/components/template/templateOptions';
import type { StyleControlProps } from '@/hooks/template/useTemplateDraft';

export function FormatsSection({ stampStyle, onChange }: StyleControlProps) {
  return (
    <Section title="Formats">
      <OptionTiles
        label="Coordinate format"
        options={COORDINATE_FORMAT_OPTIONS}
        selectedValue={stampStyle.coordFormat}
        onSelect={(coordFormat) => onChange({ coordFormat })}
      />
      <OptionTiles
        label="Units"
        options={UNIT_OPTIONS}
        selectedValue={stampStyle.units}
        onSelect={(units) => onChange({ units })}
      />
      <View role="radiogroup" aria-label="Date format">
        <AppText>Date format</AppText>
        {DATE_FORMAT_OPTIONS.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            label={label}
            isSelected={value === stampStyle.dateFormat}
            onPress={() => onChange({ dateFormat: value })}
          />
        ))}
      </View>
    </Section>
  );
}
