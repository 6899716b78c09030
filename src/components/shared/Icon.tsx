import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { palette, sizes } from '@/theme/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = palette.white, size = sizes.icon }: IconProps) {
  return <MaterialIcons aria-hidden name={name} color={color} size={size} />;
}
