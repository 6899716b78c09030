import { DiscardChangesDialog } from '@/components/modals/DiscardChangesDialog';
import { Button } from '@/components/shared/Button';
import { FormScrollView } from '@/components/shared/FormScrollView';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Page } from '@/components/shared/Page';
import { TextField } from '@/components/shared/TextField';
import { LAYOUT_OPTIONS } from '@/components/template/templateOptions';
import { useTemplateDraft } from '@/hooks/template/useTemplateDraft';
import { getTemplateNameError } from '@/services/template/templateValues';
import type { TemplateRecord } from '@/types/template.types';

import { AppearanceSection } from './AppearanceSection';
import { CustomTextSection } from './CustomTextSection';
import { FieldsSection } from './FieldsSection';
import { FormatsSection } from './FormatsSection';
import { LogoSection } from './LogoSection';
import { PinnedPreview } from './PinnedPreview';

export function TemplateEditor({
  title,
  initialTemplate,
}: {
  title: string;
  initialTemplate: TemplateRecord;
}) {
  const { name, setName, controlProps, isSaving, leaveGuard, handleSave } =
    useTemplateDraft(initialTemplate);
  const { stampStyle, onChange } = controlProps;
  return (
    <Page
      title={title}
      headerActions={
        <Button variant="primary" label="Save" isBusy={isSaving} onPress={handleSave} />
      }
    >
      <PinnedPreview stampStyle={stampStyle} />
      <FormScrollView>
        <TextField
          label="Name"
          value={name}
          error={getTemplateNameError(name)}
          onChangeText={setName}
        />
        <OptionTiles
          label="Layout"
          options={LAYOUT_OPTIONS}
          selectedValue={stampStyle.layout}
          onSelect={(layout) => onChange({ layout })}
        />
        <LogoSection {...controlProps} />
        <FieldsSection stampFields={stampStyle.fields} onChange={onChange} />
        <CustomTextSection {...controlProps} />
        <AppearanceSection {...controlProps} />
        <FormatsSection {...controlProps} />
      </FormScrollView>
      <DiscardChangesDialog guard={leaveGuard} />
    </Page>
  );
}
