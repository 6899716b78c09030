import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { StatusChip } from '@/components/shared/StatusChip';
import { Touchable } from '@/components/shared/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import type { SensorSnapshot } from '@/services/sensors/sensorSession';
import { useCameraStore } from '@/stores/cameraStore';
import { COMPACT_FONT_SCALE, palette } from '@/theme/theme';
import type { UnitSystem } from '@/types/template.types';
import { formatAccuracy } from '@/utils/format/measures';

const WEAK_ACCURACY_THRESHOLD_M = 50;

function describeGps(
  sensors: SensorSnapshot | null,
  units: UnitSystem,
): { text: string; color: string; icon: IconName } {
  if (!sensors || sensors.gpsStatus === 'searching') {
    return { text: 'Searching', color: palette.sky, icon: 'gps-not-fixed' };
  }
  if (sensors.gpsStatus !== 'fix') {
    return {
      text: sensors.gpsStatus === 'off' ? 'Location off' : 'No fix',
      color: palette.dangerOnNavy,
      icon: 'gps-off',
    };
  }
  const { accuracyM } = sensors.readings;
  const text = formatAccuracy(accuracyM, units) ?? 'Fix';
  return accuracyM !== null && accuracyM <= WEAK_ACCURACY_THRESHOLD_M
    ? { text, color: palette.green, icon: 'gps-fixed' }
    : { text, color: palette.amber, icon: 'warning-amber' };
}

export function GpsChip({ units }: { units: UnitSystem }) {
  const chip = useCameraStore(useShallow(({ sensors }) => describeGps(sensors, units)));
  const isLocationOff = useCameraStore(({ sensors }) => sensors?.gpsStatus === 'off');
  const { lifecycle } = useServices();

  const content = (
    <>
      <AppText
        variant="chip"
        color={palette.secondaryOnLight}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        GPS
      </AppText>
      <StatusChip variant={isLocationOff ? 'chip' : 'figure'} {...chip} />
    </>
  );
  return isLocationOff ? (
    <Touchable
      aria-label="Location off: open settings"
      onPress={() => lifecycle.openSystemSettings()}
      style={styles.container}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`GPS: ${chip.text}`} style={styles.container}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, alignItems: 'center', gap: 2 },
});
