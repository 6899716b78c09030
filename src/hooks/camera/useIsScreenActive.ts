import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useServices();
  const isForeground = useSyncExternalStore(lifecycle.watchForeground, lifecycle.isForeground);
  return useIsFocused() && isForeground;
}
