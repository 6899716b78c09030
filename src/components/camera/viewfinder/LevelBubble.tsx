import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { StatusChip } from '@/components/shared/StatusChip';
import { useCameraStore } from '@/stores/cameraStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, spacing } from '@/theme/theme';
import type { Level } from '@/types/sensor.types';

const RING_DIAMETER = 60;
const BUBBLE_DIAMETER = 16;
const MAX_TRAVEL = (RING_DIAMETER - BUBBLE_DIAMETER) / 2 - 2;
const FULL_TRAVEL_DEG = 6;

export function LevelBubble({ level }: { level: SharedValue<Level | null> }) {
  const tiltDeg = useCameraStore(({ sensors }) => sensors?.readings.tiltDeg ?? null);
  const isLevel = useCameraStore(({ sensors }) => sensors?.isLevel);
  const rotation = useCameraStore(({ sensors }) => sensors?.rotation ?? 0);

  const bubbleStyle = useAnimatedStyle(() => {
    const { bubbleRightDeg = 0, bubbleTopDeg = 0 } = level.get() ?? {};
    const pointsPerDegree =
      MAX_TRAVEL / Math.max(FULL_TRAVEL_DEG, Math.hypot(bubbleRightDeg, bubbleTopDeg));
    return {
      transform: [
        { translateX: bubbleRightDeg * pointsPerDegree },
        { translateY: -bubbleTopDeg * pointsPerDegree },
      ],
    };
  });

  if (tiltDeg === null) {
    return null;
  }
  const color = isLevel ? palette.green : palette.white;
  const tiltText = `${tiltDeg.toFixed(1)}°`;
  return (
    <View style={[sharedStyles.overlay, sharedStyles.center]}>
      <View
        accessible
        role="img"
        aria-label={`${isLevel ? 'Level' : 'Tilted'}: ${tiltText}`}
        style={[sharedStyles.center, styles.ring, { borderColor: color }]}
      >
        <Animated.View style={[styles.bubble, { backgroundColor: color }, bubbleStyle]} />
      </View>
      <View
        aria-hidden
        style={[
          styles.reading,
          {
            transform: [
              { rotate: `${rotation}deg` },
              { translateY: RING_DIAMETER / 2 + spacing.xl },
            ],
          },
        ]}
      >
        <StatusChip
          variant="figure"
          text={tiltText}
          color={color}
          icon={isLevel ? 'check' : undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderWidth: 2,
    borderRadius: RING_DIAMETER / 2,
    backgroundColor: palette.translucentNavy,
  },
  bubble: { width: BUBBLE_DIAMETER, height: BUBBLE_DIAMETER, borderRadius: BUBBLE_DIAMETER / 2 },
  reading: { position: 'absolute' },
});
