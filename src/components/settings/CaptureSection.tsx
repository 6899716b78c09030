import { useState } from 'react';
import { View } from 'react-native';

import { TemplatePickerDialog } from '@/components/modals/TemplatePickerDialog';
import { AppText } from '@/components/shared/AppText';
import { LinkRow } from '@/components/shared/LinkRow';
import { OptionTiles, type TileOption } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useServices } from '@/contexts/ServicesContext';
import { useUpdateSettings } from '@/hooks/settings/useUpdateSettings';
import { useAction } from '@/hooks/shared/useAction';
import { useTemplates } from '@/hooks/template/useTemplates';
import { setGalleryCopyEnabled } from '@/services/settings/settingsEditing';
import { useSetting } from '@/stores/settingsStore';
import type { PhotoQuality } from '@/types/settings.types';

const QUALITY_OPTIONS: TileOption<PhotoQuality>[] = [
  { value: 'high', label: 'High' },
  { value: 'max', label: 'Max' },
];

export function CaptureSection() {
  const services = useServices();
  const changeSettings = useUpdateSettings();
  const { runAction } = useAction();
  const defaultTemplate = useTemplates().data?.find((template) => template.isDefault);
  const quality = useSetting('quality');
  const saveToGallery = useSetting('saveToGallery');
  const weatherEnabled = useSetting('weatherEnabled');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title="Photos">
      <View>
        <LinkRow
          label="Default template"
          value={defaultTemplate?.name ?? ''}
          onPress={() => setIsPickerOpen(true)}
        />
        <SwitchRow
          label="Save a copy to the gallery"
          description="Your gallery may sync its copies to a cloud."
          isOn={saveToGallery}
          onToggle={(isOn) => runAction(() => setGalleryCopyEnabled(services, isOn))}
        />
        <SwitchRow
          label="Weather"
          description="Adds it to new photos when it is available."
          isOn={weatherEnabled}
          onToggle={(isOn) => changeSettings({ weatherEnabled: isOn })}
        />
      </View>
      <OptionTiles
        label="Photo quality"
        options={QUALITY_OPTIONS}
        selectedValue={quality}
        onSelect={(value) => changeSettings({ quality: value })}
      />
      <AppText variant="secondary">
        Both keep the full resolution. Max compresses less and makes larger files.
      </AppText>
      {isPickerOpen && (
        <TemplatePickerDialog
          title="Default template"
          selectedId={defaultTemplate?.id ?? null}
          onSelect={({ id }) => changeSettings({ defaultTemplateId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
