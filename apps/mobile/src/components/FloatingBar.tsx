import { cameraColors, colors, radii, shadows, sizes } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTabBarEdges } from '../hooks/useClearance';

/** The tab bar's shape and place. */
export function FloatingBar({ dark, ...props }: ViewProps & { dark?: boolean }): ReactNode {
  const { bottom } = useTabBarEdges();
  return <View {...props} style={[styles.bar, dark ? styles.dark : styles.daylight, { bottom }]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.tabBar,
  },
  daylight: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  dark: { backgroundColor: cameraColors.panel },
});
