import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraStore } from '@/stores/cameraStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { GridMode } from '@/types/camera.types';

const LINE_OFFSETS: Record<GridMode, `${number}%`[]> = {
  off: [],
  thirds: ['33.33%', '66.67%'],
  crosshair: ['50%'],
};

export function GridOverlay() {
  const gridMode = useCameraStore((state) => state.gridMode);
  return (
    <View style={sharedStyles.overlay}>
      {LINE_OFFSETS[gridMode].map((offset) => (
        <Fragment key={offset}>
          <View style={[styles.line, { left: offset, width: 1, height: '100%' }]} />
          <View style={[styles.line, { top: offset, width: '100%', height: 1 }]} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    backgroundColor: palette.secondaryOnNavy,
    boxShadow: `0 0 2px ${palette.scrim}`,
  },
});
