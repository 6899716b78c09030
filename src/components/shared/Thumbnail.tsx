import { StyleSheet, View } from 'react-native';

import { sharedStyles } from '@/theme/sharedStyles';
import { palette, radii } from '@/theme/theme';
import type { StoragePath } from '@/types/file.types';

import { Icon, type IconName } from './Icon';
import { StoredImage } from './StoredImage';

interface ThumbnailProps {
  path: StoragePath | null;
  size: number;
  fallbackIcon?: IconName;
}

export function Thumbnail({ path, size, fallbackIcon = 'image' }: ThumbnailProps) {
  return (
    <View aria-hidden style={[sharedStyles.center, styles.frame, { width: size, height: size }]}>
      {path ? (
        <StoredImage enforceEarlyResizing path={path} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={fallbackIcon} color={palette.sky} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.chip, backgroundColor: palette.deepNavy },
});
