import { useState } from 'react';

import { DayRangeDialog } from '@/components/modals/DayRangeDialog';
import { AppText } from '@/components/shared/AppText';
import { OptionTiles, type TileOption } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import type { ExportScope } from '@/hooks/export/useExportForm';
import { formatDayRange } from '@/utils/localTime';
import { formatCount } from '@/utils/quantities';

type ScopeKind = 'project' | 'selected' | 'dates';

const SCOPE_OPTIONS: TileOption<ScopeKind>[] = [
  { value: 'project', label: 'Whole project' },
  { value: 'dates', label: 'Date range' },
  { value: 'selected', label: 'Selected photos' },
];

function getScopeKind({ selectedPhotoIds, dayRange }: ExportScope): ScopeKind {
  if (selectedPhotoIds) {
    return 'selected';
  }
  return dayRange ? 'dates' : 'project';
}

interface ScopeSectionProps {
  scope: ExportScope;
  /** The selection that the screen was opened with, if any. */
  selectedPhotoIds: string[] | undefined;
  photoCount: number | undefined;
  onChange: (scope: ExportScope) => void;
}

export function ScopeSection({ scope, selectedPhotoIds, photoCount, onChange }: ScopeSectionProps) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const options = SCOPE_OPTIONS.filter(({ value }) => value !== 'selected' || selectedPhotoIds);

  function handleSelect(kind: ScopeKind) {
    if (kind === 'dates') {
      setIsCalendarOpen(true);
    } else {
      onChange(kind === 'selected' ? { selectedPhotoIds } : {});
    }
  }

  return (
    <Section title="Photos">
      <OptionTiles
        isLabelHidden
        label="Photos"
        options={options}
        selectedValue={getScopeKind(scope)}
        onSelect={handleSelect}
      />
      <AppText variant="secondary">
        {photoCount === undefined ? '…' : formatCount(photoCount, 'photo')}
        {scope.dayRange && ` · ${formatDayRange(scope.dayRange)}`}
      </AppText>
      {isCalendarOpen && (
        <DayRangeDialog
          initialRange={scope.dayRange}
          onApply={(dayRange) => onChange({ dayRange })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Section>
  );
}
