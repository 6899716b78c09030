import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { sharedStyles } from '@/theme/sharedStyles';
import { COMPACT_FONT_SCALE, palette } from '@/theme/theme';
import type { DayRange } from '@/types/photo.types';
import { listMonthCells, shiftDay } from '@/utils/calendar';
import { formatDay } from '@/utils/localTime';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface MonthCalendarProps {
  today: string;
  selectedRange: DayRange | undefined;
  onDayPress: (day: string) => void;
}

/** The system date pickers cannot select a range. */
export function MonthCalendar({ today, selectedRange, onDayPress }: MonthCalendarProps) {
  const [shownDay, setShownDay] = useState(selectedRange?.endDay ?? today);

  function renderCell(day: string | null, index: number) {
    if (day === null) {
      return <View key={index} style={styles.cell} />;
    }
    const isSelected =
      selectedRange !== undefined && day >= selectedRange.startDay && day <= selectedRange.endDay;
    return (
      <Touchable
        key={day}
        aria-label={formatDay(day, 'd MMMM yyyy') + (isSelected ? ', selected' : '')}
        onPress={() => onDayPress(day)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <AppText
          color={isSelected ? palette.navy : palette.white}
          style={day === today && styles.today}
        >
          {formatDay(day, 'd')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={sharedStyles.row}>
        <IconButton
          label="Previous month"
          icon="chevron-left"
          onPress={() => setShownDay(shiftDay(shownDay, { months: -1 }))}
        />
        <AppText variant="label" style={styles.monthName}>
          {formatDay(shownDay, 'MMMM yyyy')}
        </AppText>
        <IconButton
          label="Next month"
          icon="chevron-right"
          onPress={() => setShownDay(shiftDay(shownDay, { months: 1 }))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <View key={name} aria-hidden style={styles.cell}>
            <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {name}
            </AppText>
          </View>
        ))}
        {listMonthCells(shownDay).map(renderCell)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  monthName: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center', minWidth: 0 },
  selectedCell: { backgroundColor: palette.sky },
  today: { textDecorationLine: 'underline' },
});
