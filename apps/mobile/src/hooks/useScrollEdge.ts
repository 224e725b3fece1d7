import { colors } from '@sitecairn/design-tokens';
import { useState } from 'react';
import { type ScrollViewProps, StyleSheet, type ViewStyle } from 'react-native';

interface ScrollEdge extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  style: ViewStyle;
}

/** Props that draw a line above a scroller once its content has moved under the header. */
export function useScrollEdge(): ScrollEdge {
  const [scrolled, setScrolled] = useState(false);
  return {
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
    style: scrolled ? styles.scrolled : styles.atTop,
  };
}

const styles = StyleSheet.create({
  atTop: { borderTopWidth: 1, borderColor: colors.clear },
  scrolled: { borderTopWidth: 1, borderColor: colors.border },
});
