import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/stores/toastStore';
import { sizes, spacing } from '@/theme/theme';

import { Callout } from './Callout';

/** Below Camera's two bars, and far from the shutter and the keyboard. */
const TOP_OFFSET = 2 * sizes.touchTarget + spacing.md;

export function ToastHost() {
  const notice = useToastStore((state) => state.notice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

  return (
    <View style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      {notice && <Callout {...notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
