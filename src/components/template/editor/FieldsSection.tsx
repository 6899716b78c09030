import { memo } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import type { StyleControlProps } from '@/hooks/template/useTemplateDraft';
import { sortFields } from '@/services/stamp/stampLines';
import { moveField } from '@/services/template/templateValues';
import type { StampField, StampFieldKey } from '@/types/template.types';

import { type FieldDrag, FieldRow } from './FieldRow';

interface FieldsSectionProps extends Pick<StyleControlProps, 'onChange'> {
  stampFields: StampField[];
}

/** Memoized, because each row rebuilds a gesture and a slider renders the editor on every step. */
export const FieldsSection = memo(function FieldsSection({
  stampFields,
  onChange,
}: FieldsSectionProps) {
  const fields = sortFields(stampFields);
  const drag = useSharedValue<FieldDrag | null>(null);

  function setFieldVisible(key: StampFieldKey, visible: boolean) {
    onChange({
      fields: fields.map((field) => (field.key === key ? { ...field, visible } : field)),
    });
  }

  function handleMove(fromIndex: number, toIndex: number) {
    onChange({ fields: moveField(fields, fromIndex, toIndex) });
    drag.set(null);
  }

  return (
    <Section title="Fields">
      <AppText variant="secondary">
        Drag to reorder. A field with no value takes no line, and the nearest place gives way to an
        address.
      </AppText>
      <View>
        {fields.map((field, index) => (
          <FieldRow
            key={field.key}
            field={field}
            index={index}
            rowCount={fields.length}
            drag={drag}
            onToggle={(visible) => setFieldVisible(field.key, visible)}
            onMove={handleMove}
          />
        ))}
      </View>
    </Section>
  );
});
