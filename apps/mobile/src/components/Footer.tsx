import { colors, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../hooks/useKeyboardShown';

/** Controls that stay at the foot of a screen, above the home bar or the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = (useKeyboardShown() ? 0 : bottom) + spacing.wideGap;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.wideGap,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
