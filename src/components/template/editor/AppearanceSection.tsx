import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { FONT_OPTIONS } from '@/components/template/templateOptions';
import type { StyleControlProps } from '@/hooks/template/useTemplateDraft';

import { NumberSlider } from './NumberSlider';
import { TextColorPicker } from './TextColorPicker';

export function AppearanceSection(controlProps: StyleControlProps) {
  const { stampStyle, onChange } = controlProps;
  return (
    <Section title="Appearance">
      <OptionTiles
        label="Font"
        options={FONT_OPTIONS}
        selectedValue={stampStyle.fontFamily}
        onSelect={(fontFamily) => onChange({ fontFamily })}
      />
      <NumberSlider label="Font size (pt)" styleKey="fontSizePt" {...controlProps} />
      <NumberSlider label="Line spacing" styleKey="lineSpacing" {...controlProps} />
      <NumberSlider label="Background opacity (%)" styleKey="bgOpacity" {...controlProps} />
      <TextColorPicker {...controlProps} />
    </Section>
  );
}
