import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ShareSheet } from '@/types/system.types';

export const shareSheet: ShareSheet = {
  // iOS infers the type from the file's extension.
  shareFile: (uri, mimeType) => shareAsync(uri, Platform.OS === 'android' ? { mimeType } : {}),
};
