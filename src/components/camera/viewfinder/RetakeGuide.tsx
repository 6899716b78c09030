import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { IconName } from '@/components/shared/Icon';
import { StatusChip } from '@/components/shared/StatusChip';
import {
  getDirectionGuidance,
  getPositionGuidance,
  type Guidance,
} from '@/services/sensors/retakeGuidance';
import { useCameraStore } from '@/stores/cameraStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { Readings } from '@/types/photo.types';
import type { UnitSystem } from '@/types/template.types';

function renderChip({ text, isOnTarget }: Guidance, icon: IconName) {
  return (
    <StatusChip
      text={text}
      icon={isOnTarget ? 'check' : icon}
      color={isOnTarget ? palette.green : palette.amber}
    />
  );
}

export function RetakeGuide({ target, units }: { target: Readings; units: UnitSystem }) {
  const position = useCameraStore(
    useShallow(({ sensors }) => sensors && getPositionGuidance(sensors.readings, target, units)),
  );
  const direction = useCameraStore(
    useShallow(({ sensors }) => sensors && getDirectionGuidance(sensors.readings, target)),
  );
  return (
    <View style={sharedStyles.wrappingRow}>
      {position && renderChip(position, 'directions-walk')}
      {direction && renderChip(direction, 'explore')}
    </View>
  );
}
