import { AppText } from '@/components/shared/AppText';
import { OptionTiles, type TileOption } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import type { ExportChoices } from '@/hooks/export/useExportForm';
import type { ExportFormat, ExportOptions } from '@/types/export.types';

import { EXPORT_FORMAT_INFO } from './exportFormatInfo';

const FORMAT_OPTIONS = Object.entries(EXPORT_FORMAT_INFO).map(([format, { label, icon }]) => ({
  value: format as ExportFormat,
  label,
  icon,
}));

const IMAGE_SIZE_OPTIONS: TileOption<ExportOptions['imageSize']>[] = [
  { value: 'full', label: 'Full size' },
  { value: 'email', label: 'Small, for e-mail' },
];

interface FormatSectionProps {
  choices: ExportChoices;
  onChange: (changes: Partial<ExportChoices>) => void;
}

export function FormatSection({ choices, onChange }: FormatSectionProps) {
  return (
    <Section title="Format">
      <OptionTiles
        isLabelHidden
        label="Format"
        options={FORMAT_OPTIONS}
        selectedValue={choices.format}
        onSelect={(format) => onChange({ format })}
      />
      <AppText variant="secondary">{EXPORT_FORMAT_INFO[choices.format].description}</AppText>
      {choices.format === 'zip' && (
        <OptionTiles
          label="Picture size"
          options={IMAGE_SIZE_OPTIONS}
          selectedValue={choices.imageSize}
          onSelect={(imageSize) => onChange({ imageSize })}
        />
      )}
    </Section>
  );
}
