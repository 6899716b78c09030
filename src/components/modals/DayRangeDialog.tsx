import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useServices } from '@/contexts/ServicesContext';
import { sharedStyles } from '@/theme/sharedStyles';
import type { DayRange } from '@/types/photo.types';
import { listDayRangePresets } from '@/utils/calendar';
import { formatDayRange, getToday } from '@/utils/localTime';

import { Dialog } from './Dialog';
import { MonthCalendar } from './MonthCalendar';

interface DayRangeDialogProps {
  initialRange: DayRange | undefined;
  /** Undefined means all dates. */
  onApply: (range: DayRange | undefined) => void;
  onClose: () => void;
}

export function DayRangeDialog({ initialRange, onApply, onClose }: DayRangeDialogProps) {
  const [range, setRange] = useState(initialRange);
  const [anchorDay, setAnchorDay] = useState<string | null>(null);
  const today = getToday(useServices().getUtcOffsetMin());
  const presets = [{ label: 'Any date', range: undefined }, ...listDayRangePresets(today)];

  function handleDayPress(day: string) {
    const otherDay = anchorDay ?? day;
    setRange(
      day < otherDay ? { startDay: day, endDay: otherDay } : { startDay: otherDay, endDay: day },
    );
    setAnchorDay(anchorDay === null ? day : null);
  }

  function applyRange(appliedRange: DayRange | undefined) {
    onClose();
    onApply(appliedRange);
  }

  return (
    <Dialog
      title="Choose dates"
      contentType="wide"
      onClose={onClose}
      confirmButton={{ label: 'Apply', disabled: !range, onPress: () => applyRange(range) }}
    >
      <View style={sharedStyles.wrappingRow}>
        {presets.map((preset) => (
          <Button
            key={preset.label}
            label={preset.label}
            onPress={() => applyRange(preset.range)}
            style={sharedStyles.grow}
          />
        ))}
      </View>
      <MonthCalendar today={today} selectedRange={range} onDayPress={handleDayPress} />
      <AppText variant="secondary">
        {range ? formatDayRange(range) : 'Tap the first day, then the last.'}
      </AppText>
    </Dialog>
  );
}
