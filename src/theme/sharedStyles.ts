import { StyleSheet } from 'react-native';

import { palette, radii, spacing } from './theme';

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  /** A scroll view grows by default, which in Yoga also stretches a parent sized by its content. */
  contentSized: { flexGrow: 0 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  /** Wraps when large text leaves no room. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.sm },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  /** Covers its parent and lets touches through. */
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  card: {
    padding: spacing.lg,
    backgroundColor: palette.cardFill,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radii.control,
  },
  ruledRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.ruleOnNavy,
  },
  /** The controls between a page's header and its list. */
  topBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  bottomBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
  },
});
