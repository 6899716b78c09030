import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/shared/TextField';
import { Touchable } from '@/components/shared/Touchable';
import type { StyleControlProps } from '@/hooks/template/useTemplateDraft';
import { parseHexColor } from '@/services/template/templateValues';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, radii, spacing } from '@/theme/theme';

const SWATCHES = {
  White: palette.white,
  Yellow: palette.amber,
  Orange: palette.orange,
  Green: palette.green,
  Blue: palette.sky,
  Black: palette.black,
};

export function TextColorPicker({ stampStyle: { textColor }, onChange }: StyleControlProps) {
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChangeText(text: string) {
    setTypedText(text);
    onChange({ textColor: parseHexColor(text) ?? textColor });
  }

  return (
    <View style={sharedStyles.stack}>
      <TextField
        label="Text colour"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText ?? textColor}
        error={
          typedText && !parseHexColor(typedText)
            ? 'Enter a colour code such as #FFB603.'
            : undefined
        }
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
      />
      <View role="radiogroup" aria-label="Colour swatches" style={sharedStyles.wrappingRow}>
        {Object.entries(SWATCHES).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === textColor}
            onPress={() => handleChangeText(color)}
            style={[styles.swatch, color === textColor && styles.selectedSwatch]}
          >
            <View style={[styles.color, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: palette.cardBorder,
    borderRadius: radii.control,
  },
  selectedSwatch: { borderColor: palette.sky },
  color: { height: 36, borderRadius: radii.chip },
});
