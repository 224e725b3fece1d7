import { spacing } from '@sitecairn/design-tokens';
import { StyleSheet } from 'react-native';

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.wideGap },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  /** Two ends of a line, which stack when large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
  /** A title over its caption, taking the rest of a row. */
  lines: { flex: 1, minWidth: 0, gap: 2 },
  stack: { gap: spacing.wideGap },
  tightStack: { gap: spacing.gap },
  listHeader: { gap: spacing.wideGap, paddingTop: spacing.tight },
  /** A sideways scroller that is only as tall as its content. */
  strip: { flexGrow: 0, flexShrink: 0 },
  untouchable: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
