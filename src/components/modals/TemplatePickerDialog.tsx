import { View } from 'react-native';

import { ChoiceRow } from '@/components/shared/ChoiceRow';
import { QueryContent } from '@/components/shared/QueryContent';
import { useTemplates } from '@/hooks/template/useTemplates';
import type { StampTemplate } from '@/types/template.types';

import { Dialog } from './Dialog';
import type { PickerDialogProps } from './pickerDialog.types';

export function TemplatePickerDialog({ title, selectedId, onSelect, onClose }: PickerDialogProps) {
  const query = useTemplates();

  function handleSelect(template: StampTemplate) {
    onClose();
    onSelect(template);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <QueryContent query={query}>
          {(templates) =>
            templates.map((template) => (
              <ChoiceRow
                key={template.id}
                label={template.name}
                isSelected={template.id === selectedId}
                onPress={() => handleSelect(template)}
              />
            ))
          }
        </QueryContent>
      </View>
    </Dialog>
  );
}
