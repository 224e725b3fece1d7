import { colors, pageGradient, spacing } from '@sitecairn/design-tokens';
import { memo, type ReactNode, useId } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { layout } from './layout';

const Gradient = memo(function Gradient() {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            {pageGradient.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

/** The daylight ground, clear of the status bar and the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Gradient />
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A page outside the navigator, whose content sits in the middle. */
export function CenteredPage({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  return (
    <Page>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.centered, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.section,
    padding: spacing.gutter,
  },
});
