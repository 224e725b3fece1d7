import type { Core } from '@sitecairn/capture-core';
import { emailSchema } from '@sitecairn/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { failureSentence } from '../../i18n/failure';
import { SHOWS_OWN_FAILURE } from '../../stores/query-client';

interface Props {
  core: Core;
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailStep({ core, initialEmail, onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialEmail);
  const [invalid, setInvalid] = useState(false);
  const send = useMutation({
    mutationFn: (email: string) => core.requestCode(email),
    onSuccess: (_, email) => onSent(email),
    meta: SHOWS_OWN_FAILURE,
  });

  function submit(): void {
    const { success, data } = emailSchema.safeParse(typed);
    setInvalid(!success);
    if (success && !send.isPending) send.mutate(data);
  }

  function edit(text: string): void {
    setTyped(text);
    setInvalid(false);
    if (send.isError) send.reset();
  }

  return (
    <Card>
      <Text aria-hidden variant="row">
        {t('signIn.email')}
      </Text>
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        value={typed}
        invalid={invalid}
        onChangeText={edit}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {(invalid || send.isError) && (
        <Banner
          role="alert"
          tone="danger"
          body={invalid ? t('signIn.emailInvalid') : failureSentence(t, send.error)}
        />
      )}
      <Button
        label={t(send.isError ? 'common.retry' : 'signIn.submit')}
        busy={send.isPending}
        onPress={submit}
      />
      <Text variant="caption" muted centered>
        {t('signIn.how')}
      </Text>
    </Card>
  );
}
