import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable, type TouchableProps } from '@/components/shared/Touchable';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, spacing } from '@/theme/theme';

interface ActionTileProps extends TouchableProps {
  caption: string;
  icon: IconName;
  color?: string;
}

export function ActionTile({
  caption,
  icon,
  color = palette.sky,
  ...touchableProps
}: ActionTileProps) {
  return (
    <Touchable {...touchableProps} style={[sharedStyles.center, styles.tile]}>
      <Icon name={icon} color={color} />
      <AppText variant="chip">{caption}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs },
});
