import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { sharedStyles } from '@/theme/sharedStyles';
import { COMPACT_FONT_SCALE, palette, sizes, spacing } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The tab bar keeps clear of the bottom edge itself. */
const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

interface PageProps {
  title: string;
  isTab?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, isTab = false, headerActions, children }: PageProps) {
  const navigation = useStackNavigation();
  return (
    <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.page}>
      <View style={styles.column}>
        <View style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && (
            <IconButton label="Back" icon="arrow-back" onPress={() => navigation.goBack()} />
          )}
          <AppText
            role="heading"
            variant={isTab ? 'screenTitle' : 'dialogTitle'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={sharedStyles.fill}
          >
            {title}
          </AppText>
          {headerActions}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: palette.navy },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget + spacing.lg + 1,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.ruleOnNavy,
  },
  tabHeader: { paddingLeft: spacing.lg },
});
