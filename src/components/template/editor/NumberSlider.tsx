import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { TextBox } from '@/components/shared/TextBox';
import { TEMPLATE_NUMBER_RANGES } from '@/constants/template';
import type { StyleControlProps } from '@/hooks/template/useTemplateDraft';
import { clampTemplateNumber } from '@/services/template/templateValues';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, sizes } from '@/theme/theme';
import type { TemplateNumberKey } from '@/types/template.types';
import { parseTypedNumber } from '@/utils/numberParsing';

interface NumberSliderProps extends StyleControlProps {
  label: string;
  styleKey: TemplateNumberKey;
}

export function NumberSlider({ label, styleKey, stampStyle, onChange }: NumberSliderProps) {
  const { min, max, step } = TEMPLATE_NUMBER_RANGES[styleKey];
  const value = stampStyle[styleKey];
  // While the user types, the box shows their text; the clamped value replaces it afterwards.
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextInvalid = Boolean(typedText) && parseTypedNumber(typedText ?? '') === null;

  function applyValue(newValue: number | null, text: string | null) {
    setTypedText(text);
    if (newValue !== null) {
      onChange({ [styleKey]: clampTemplateNumber(styleKey, newValue) });
    }
  }

  return (
    <View>
      <AppText aria-hidden>{label}</AppText>
      <View style={sharedStyles.row}>
        <Slider
          aria-label={label}
          aria-valuenow={Math.round(value)}
          aria-valuetext={String(value)}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          minimumTrackTintColor={palette.aqua}
          maximumTrackTintColor={palette.controlBorder}
          thumbTintColor={palette.aqua}
          onSlidingStart={() => setTypedText(null)}
          onValueChange={(newValue) => applyValue(newValue, typedText)}
          style={styles.slider}
        />
        <TextBox
          aria-label={label}
          inputMode="decimal"
          selectTextOnFocus
          value={typedText ?? String(value)}
          onChangeText={(text) => applyValue(parseTypedNumber(text), text)}
          onBlur={() => setTypedText(null)}
          style={styles.input}
        />
      </View>
      {isTypedTextInvalid && (
        <AppText role="alert" variant="secondary" color={palette.dangerOnNavy}>
          Enter a number from {min} to {max}.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
  input: { width: 88, textAlign: 'center' },
});
