import { useState } from 'react';
import { View } from 'react-native';

import { DayRangeDialog } from '@/components/modals/DayRangeDialog';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { usePhotoCount } from '@/hooks/photo/usePhotoCount';
import type { PhotoSelection } from '@/hooks/photo/usePhotoSelection';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { sharedStyles } from '@/theme/sharedStyles';
import type { DayRange } from '@/types/photo.types';
import { formatDayRange } from '@/utils/localTime';
import { formatCount, formatInteger } from '@/utils/quantities';

interface ProjectToolbarProps {
  projectId: string;
  siteRef: string;
  dayRange: DayRange | undefined;
  onDayRangeChange: (dayRange: DayRange | undefined) => void;
  selection: PhotoSelection;
}

export function ProjectToolbar({
  projectId,
  siteRef,
  dayRange,
  onDayRangeChange,
  selection,
}: ProjectToolbarProps) {
  const navigation = useStackNavigation();
  const photoCount = usePhotoCount(projectId, dayRange) ?? 0;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const summaryParts = [
    selection.isActive
      ? `${formatInteger(selection.photoIds.size)} selected`
      : formatCount(photoCount, 'photo'),
    dayRange ? formatDayRange(dayRange) : siteRef,
  ];

  return (
    <View style={sharedStyles.topBar}>
      {selection.isActive ? (
        <View style={sharedStyles.wrappingRow}>
          <Button
            icon="done-all"
            label="Select all"
            onPress={selection.selectAll}
            style={sharedStyles.grow}
          />
          <Button
            icon="close"
            label="Done"
            onPress={selection.stopSelecting}
            style={sharedStyles.grow}
          />
        </View>
      ) : (
        <View style={sharedStyles.wrappingRow}>
          <Button
            variant={dayRange ? 'primary' : 'secondary'}
            icon="date-range"
            label="Dates"
            onPress={() => setIsCalendarOpen(true)}
            style={sharedStyles.grow}
          />
          <Button
            label="Select"
            disabled={photoCount === 0}
            onPress={selection.startSelecting}
            style={sharedStyles.grow}
          />
          <Button
            icon="ios-share"
            label="Export"
            onPress={() => navigation.navigate('Export', { projectId, dayRange })}
            style={sharedStyles.grow}
          />
        </View>
      )}
      <AppText variant="secondary" numberOfLines={2}>
        {summaryParts.filter(Boolean).join(' · ')}
      </AppText>
      {isCalendarOpen && (
        <DayRangeDialog
          initialRange={dayRange}
          onApply={onDayRangeChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}
