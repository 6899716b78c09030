import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { LOGO_POSITION_OPTIONS } from '@/components/template/templateOptions';
import { useLogoPicker } from '@/hooks/template/useLogoPicker';
import type { StyleControlProps } from '@/hooks/template/useTemplateDraft';
import { sharedStyles } from '@/theme/sharedStyles';

import { NumberSlider } from './NumberSlider';

export function LogoSection(controlProps: StyleControlProps) {
  const { stampStyle, onChange } = controlProps;
  const { pickFromGallery, pickFromFiles } = useLogoPicker((logoUri) => onChange({ logoUri }));
  return (
    <Section title="Logo">
      <View style={sharedStyles.wrappingRow}>
        <Button
          icon="photo-library"
          label="From photos"
          onPress={pickFromGallery}
          style={sharedStyles.grow}
        />
        <Button
          icon="folder-open"
          label="From files"
          onPress={pickFromFiles}
          style={sharedStyles.grow}
        />
      </View>
      {stampStyle.logoUri !== null && (
        <>
          <OptionTiles
            label="Logo position"
            options={LOGO_POSITION_OPTIONS}
            selectedValue={stampStyle.logoPos}
            onSelect={(logoPos) => onChange({ logoPos })}
          />
          <NumberSlider label="Logo size (% of width)" styleKey="logoScalePct" {...controlProps} />
          <Button icon="close" label="Remove logo" onPress={() => onChange({ logoUri: null })} />
        </>
      )}
    </Section>
  );
}
