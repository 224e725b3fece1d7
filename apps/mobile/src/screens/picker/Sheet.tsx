import { useCardAnimation } from '@react-navigation/stack';
import { colors, radii, sizes, spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';

/** Fixed, so that the search field stays under the thumb while the results change. */
const HEIGHT = 600;
const CLOSING_DRAG = 80;

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { progress } = useCardAnimation().current;
  const [dragged] = useState(() => new Animated.Value(0));
  const translateY = useMemo(
    () =>
      Animated.add(
        dragged,
        progress.interpolate({
          inputRange: [0, 1],
          outputRange: [HEIGHT, 0],
          extrapolate: 'clamp',
        }),
      ),
    [dragged, progress],
  );
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => dragged.setValue(Math.max(0, translationY)))
        .onEnd(({ translationY }) =>
          translationY > CLOSING_DRAG ? onClose() : dragged.setValue(0),
        ),
    [dragged, onClose],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: top + spacing.section }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { transform: [{ translateY }] }]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Text role="heading" variant="header" style={styles.title}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <IconButton label={t('common.close')} icon="close" onPress={onClose} style={styles.close} />
        <View style={layout.fill}>{children}</View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    height: HEIGHT,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.page,
  },
  header: {
    gap: 10,
    paddingTop: spacing.gap,
    paddingBottom: spacing.card,
    paddingHorizontal: spacing.gutter,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  title: { marginRight: sizes.touch },
  close: { position: 'absolute', top: 9, right: spacing.gap },
});
