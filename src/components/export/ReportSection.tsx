import { View } from 'react-native';

import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { TextField } from '@/components/shared/TextField';
import { getReportTitleError } from '@/services/export/exportJobs';
import type { ExportOptions } from '@/types/export.types';

const PHOTOS_PER_PAGE_OPTIONS = ([1, 2, 4] as const).map((value) => ({
  value,
  label: String(value),
}));

interface ReportSectionProps {
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ReportSection({ options, onChange }: ReportSectionProps) {
  return (
    <Section title="Report">
      <TextField
        label="Title"
        value={options.title}
        error={getReportTitleError(options.title)}
        onChangeText={(title) => onChange({ title })}
      />
      <OptionTiles
        label="Photos per page"
        options={PHOTOS_PER_PAGE_OPTIONS}
        selectedValue={options.photosPerPage}
        onSelect={(photosPerPage) => onChange({ photosPerPage })}
      />
      <View>
        <SwitchRow
          label="Metadata tables"
          description="The readings beside each photo."
          isOn={options.includesMetadataTables}
          onToggle={(isOn) => onChange({ includesMetadataTables: isOn })}
        />
        <SwitchRow
          label="Site plan"
          description="Where each photo was taken, and which way."
          isOn={options.includesSitePlan}
          onToggle={(isOn) => onChange({ includesSitePlan: isOn })}
        />
        <SwitchRow
          label="Before and after"
          description="Each retake beside its earlier photo."
          isOn={options.includesRetakePairs}
          onToggle={(isOn) => onChange({ includesRetakePairs: isOn })}
        />
      </View>
    </Section>
  );
}
