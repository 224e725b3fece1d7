import { useNavigationState } from '@react-navigation/native';
import { sizes, spacing } from '@sitecairn/design-tokens';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How far the tab bar's two edges are from the bottom of the screen. */
export function useTabBarEdges(): { bottom: number; top: number } {
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.gap) + spacing.tight;
  return { bottom, top: bottom + sizes.tabBar };
}

/** Padding that lets scrolling content end above the tab bar, or above the home bar. */
export function useContentPadding(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingBottom'> {
  const { bottom, top } = useTabBarEdges();
  const underTabBar = useNavigationState((state) => state.type === 'tab');
  return {
    paddingHorizontal: spacing.gutter,
    paddingBottom: (underTabBar ? top : bottom) + spacing.section,
  };
}
