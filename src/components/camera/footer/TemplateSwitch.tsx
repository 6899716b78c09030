import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TemplatePickerDialog } from '@/components/modals/TemplatePickerDialog';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { selectCameraTemplate } from '@/stores/cameraStore';
import { COMPACT_FONT_SCALE, palette } from '@/theme/theme';
import type { TemplateRecord } from '@/types/template.types';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

export function TemplateSwitch({ template }: { template: TemplateRecord }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Template: ${template.name}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <View style={styles.caption}>
          <AppText
            {...TEXT_PROPS}
            allowFontScaling={false}
            variant="chip"
            color={palette.secondaryOnLight}
          >
            Stamp
          </AppText>
          <Icon name="arrow-drop-down" color={palette.secondaryOnLight} size={18} />
        </View>
        <AppText {...TEXT_PROPS} variant="label" color={palette.teal}>
          {template.name}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <TemplatePickerDialog
          title="Stamp with"
          selectedId={template.id}
          onSelect={({ id }) => selectCameraTemplate(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center' },
});
