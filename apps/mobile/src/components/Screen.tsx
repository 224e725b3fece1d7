import { useNavigation, useNavigationState } from '@react-navigation/native';
import { sizes, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentPadding } from '../hooks/useClearance';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { Bulletins } from './bulletins/Bulletins';
import { RecordingBar } from './bulletins/RecordingBar';
import { IconButton } from './Button';
import { layout } from './layout';
import { Page } from './Page';
import { FIXED_CONTROL_SCALE, Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A button at the end of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** A titled screen. Its content scrolls by itself, as a list does. */
export function Screen({ title, subtitle, action, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pushed = useNavigationState((state) => state.type === 'stack');
  return (
    <Page>
      <View style={[styles.header, pushed && styles.pushedHeader]}>
        {pushed && (
          <IconButton label={t('common.back')} icon="back" onPress={() => navigation.goBack()} />
        )}
        <View style={layout.fill}>
          <Text
            role="heading"
            variant={pushed ? 'header' : 'title'}
            maxFontSizeMultiplier={FIXED_CONTROL_SCALE}
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" muted numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      <ScrollView
        style={styles.bulletins}
        contentContainerStyle={styles.gutters}
        alwaysBounceVertical={false}
      >
        <RecordingBar />
        <Bulletins />
      </ScrollView>
      <View style={layout.fill}>{children}</View>
    </Page>
  );
}

/** A titled screen of cards. */
export function ScrollScreen({ children, ...header }: Props): ReactNode {
  const padding = useContentPadding();
  return (
    <Screen {...header}>
      <ScrollView {...useScrollEdge()} contentContainerStyle={[styles.cards, padding]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    minHeight: sizes.row,
    paddingHorizontal: spacing.gutter,
  },
  pushedHeader: { paddingLeft: spacing.tight },
  bulletins: { flexGrow: 0, flexShrink: 0, maxHeight: '46%' },
  gutters: { paddingHorizontal: spacing.gutter },
  cards: { gap: spacing.section, paddingTop: spacing.tight },
});
