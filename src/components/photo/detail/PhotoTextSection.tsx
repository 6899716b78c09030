import { Keyboard } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import type { PhotoTextForm } from '@/hooks/photo/usePhotoTextForm';
import { showToast } from '@/stores/toastStore';

function confirmSaved() {
  Keyboard.dismiss();
  showToast({ severity: 'success', message: 'Your changes are saved.' });
}

export function PhotoTextSection({ form }: { form: PhotoTextForm }) {
  return (
    <Section title="Text">
      <TextField label="Note" multiline {...form.getFieldProps('note')} />
      <TextField label="Address" {...form.getFieldProps('address')} />
      <TextField label="Weather" {...form.getFieldProps('weather')} />
      <TextField
        label="Custom text"
        placeholder="Up to three lines"
        multiline
        {...form.getFieldProps('customText')}
      />
      <AppText variant="secondary">
        An address or weather that you type is marked as entered.
      </AppText>
      <Button
        variant="primary"
        label="Save"
        disabled={!form.hasChanges}
        onPress={() => form.runAfterSaving(confirmSaved)}
      />
    </Section>
  );
}
