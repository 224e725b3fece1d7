import { cameraColors, colors, radii, shadows, sizes, spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTabBarEdges } from '../hooks/useClearance';
import { layout } from './layout';

/** The tab bar's shape and place. */
export function FloatingBar({ dark, ...props }: ViewProps & { dark?: boolean }): ReactNode {
  const { bottom, top } = useTabBarEdges();
  return (
    <>
      {!dark && <Haze height={top + spacing.card} />}
      <View {...props} style={[styles.bar, dark ? styles.dark : styles.daylight, { bottom }]} />
    </>
  );
}

/** Fades out what scrolls behind the bar, so that no scrap of text shows under it. */
function Haze({ height }: { height: number }): ReactNode {
  const id = useId();
  return (
    <View aria-hidden style={[layout.untouchable, styles.haze]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.6} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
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
  haze: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  daylight: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  dark: { backgroundColor: cameraColors.panel },
});
