import { ApiError } from '@sitecairn/api-client';
import { creditsLeft, MAX_QUESTION_LENGTH } from '@sitecairn/contracts';
import { spacing } from '@sitecairn/design-tokens';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Message } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useApp } from '../../hooks/useApp';
import { useFreshProfile } from '../../hooks/useFreshProfile';
import { failureSentence } from '../../i18n/failure';
import { SHOWS_OWN_FAILURE } from '../../stores/query-client';
import { Conversation, type Exchange, Suggestions } from './Conversation';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const credits = creditsLeft(useFreshProfile());
  const scroller = useRef<ScrollView>(null);
  const [typed, setTyped] = useState('');
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const { error, isPending, mutate } = useMutation({
    mutationFn: (question: string) => account.assistant.ask(question),
    onSuccess(answer, question) {
      setExchanges((earlier) => [...earlier, { question, answer }]);
      setTyped((draft) => (draft.trim() === question ? '' : draft));
    },
    meta: SHOWS_OWN_FAILURE,
  });
  const creditsReturnAt =
    error instanceof ApiError && error.code === 'credits_exhausted' && error.retryAt;
  const started = exchanges.length > 0;

  function ask(question: string): void {
    if (question.trim() && !isPending) mutate(question.trim());
  }

  return (
    <Screen
      title={t('assistant.title')}
      subtitle={t('assistant.creditsLeft', { count: credits.week })}
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => started && scroller.current?.scrollToEnd()}
        contentContainerStyle={styles.conversation}
      >
        {!started && (
          <>
            <Message
              icon="assistant"
              title={t('assistant.intro.title')}
              body={t('assistant.intro.body')}
            />
            <Suggestions onAsk={ask} />
          </>
        )}
        <Conversation exchanges={exchanges} />
      </ScrollView>
      {started && <Suggestions inOneLine onAsk={ask} />}
      <Footer>
        {error && (
          <Banner
            role="alert"
            tone="warning"
            body={
              creditsReturnAt
                ? t('assistant.creditsReturn', { when: format.when(creditsReturnAt) })
                : failureSentence(t, error)
            }
          />
        )}
        <View style={layout.tightRow}>
          <View style={layout.fill}>
            <TextField
              label={t('assistant.question')}
              placeholder={t('assistant.question')}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={() => ask(typed)}
              maxLength={MAX_QUESTION_LENGTH}
              enterKeyHint="send"
            />
          </View>
          <Button
            label={t('assistant.ask')}
            disabled={!isPending && !typed.trim()}
            busy={isPending}
            onPress={() => ask(typed)}
            style={styles.ask}
          />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  conversation: {
    gap: spacing.card,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  ask: { paddingHorizontal: spacing.gutter },
});
