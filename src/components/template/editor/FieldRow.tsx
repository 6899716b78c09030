import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/shared/Icon';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { STAMP_FIELD_LABELS } from '@/constants/template';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, sizes } from '@/theme/theme';
import type { StampField } from '@/types/template.types';
import { clampNumber } from '@/utils/quantities';

const ROW_HEIGHT = 52;

const REORDER_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export interface FieldDrag {
  fromIndex: number;
  toIndex: number;
  offsetY: number;
}

interface FieldRowProps {
  field: StampField;
  index: number;
  rowCount: number;
  drag: SharedValue<FieldDrag | null>;
  onToggle: (isVisible: boolean) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The dragged row follows the finger, and each row that it has passed shifts by one. */
function getRowOffset(index: number, drag: FieldDrag | null): number {
  'worklet';
  if (!drag) {
    return 0;
  }
  if (index === drag.fromIndex) {
    return drag.offsetY;
  }
  if (index > drag.fromIndex) {
    return index <= drag.toIndex ? -ROW_HEIGHT : 0;
  }
  return index >= drag.toIndex ? ROW_HEIGHT : 0;
}

export function FieldRow({ field, index, rowCount, drag, onToggle, onMove }: FieldRowProps) {
  const label = STAMP_FIELD_LABELS[field.key];

  const panGesture = Gesture.Pan()
    // Activates before the surrounding scroll view can.
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      const offsetY = clampNumber(
        translationY,
        -index * ROW_HEIGHT,
        (rowCount - 1 - index) * ROW_HEIGHT,
      );
      drag.set({ fromIndex: index, toIndex: index + Math.round(offsetY / ROW_HEIGHT), offsetY });
    })
    .onEnd(() => scheduleOnRN(onMove, index, drag.get()?.toIndex ?? index));

  const rowStyle = useAnimatedStyle(() => {
    const isDragged = drag.get()?.fromIndex === index;
    return {
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? palette.teal : palette.navy,
      transform: [{ translateY: getRowOffset(index, drag.get()) }],
    };
  });

  return (
    <Animated.View style={[styles.row, rowStyle]}>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${label}, ${index + 1} of ${rowCount}`}
          accessibilityActions={REORDER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
          style={[sharedStyles.center, styles.handle]}
        >
          <Icon name="drag-indicator" color={palette.sky} />
        </View>
      </GestureDetector>
      <SwitchRow
        isSingleLine
        label={label}
        isOn={field.visible}
        onToggle={onToggle}
        style={sharedStyles.fill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: ROW_HEIGHT },
  handle: { width: sizes.touchTarget },
});
