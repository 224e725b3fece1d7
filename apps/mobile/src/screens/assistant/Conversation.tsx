import { colors, radii, sizes, spacing } from '@sitecairn/design-tokens';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const SUGGESTIONS = ['today', 'undelivered', 'expiring', 'storage'] as const;

export interface Exchange {
  question: string;
  answer: string;
}

export function Conversation({ exchanges }: { exchanges: Exchange[] }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(exchanges[exchanges.length - 1]?.answer);
  return (
    <View role="log" aria-label={t('assistant.answers')} style={layout.stack}>
      {exchanges.map(({ question, answer }, index) => (
        <Fragment key={index}>
          <View style={[styles.bubble, styles.question]}>
            <Text color={colors.onPrimary}>{question}</Text>
          </View>
          <View style={[styles.bubble, styles.outlined, styles.answer]}>
            <Text selectable>{answer}</Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

interface SuggestionsProps {
  inOneLine?: boolean;
  onAsk(question: string): void;
}

export function Suggestions({ inOneLine, onAsk }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const buttons = SUGGESTIONS.map((name) => t(`assistant.suggestion.${name}`)).map((question) => (
    <Touchable
      key={question}
      onPress={() => onAsk(question)}
      style={[styles.outlined, styles.suggestion]}
    >
      <Text color={colors.link}>{question}</Text>
    </Touchable>
  ));
  if (!inOneLine) return <View style={layout.tightStack}>{buttons}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={layout.strip}
      contentContainerStyle={styles.line}
    >
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '88%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  question: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: colors.primary },
  answer: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  suggestion: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.card,
    borderRadius: radii.control,
  },
  line: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
