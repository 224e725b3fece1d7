import { type Core, failureCodeOf } from '@sitecairn/capture-core';
import { SIGN_IN_CODE_LENGTH, tidySignInCode } from '@sitecairn/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { failureSentence } from '../../i18n/failure';
import { SHOWS_OWN_FAILURE } from '../../stores/query-client';
import { CodeInput } from './CodeInput';

interface Props {
  core: Core;
  email: string;
  onChangeAddress(): void;
}

const isWrongCode = (error: unknown): boolean => failureCodeOf(error) === 'invalid_code';

export function CodeStep({ core, email, onChangeAddress }: Props): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    mutationFn: (digits: string) => core.signIn(email, digits),
    onError(error) {
      if (isWrongCode(error)) setCode('');
    },
    meta: SHOWS_OWN_FAILURE,
  });
  const resend = useMutation({
    mutationFn: () => core.requestCode(email),
    onMutate: () => signIn.reset(),
    onSuccess: () => setCode(''),
    meta: SHOWS_OWN_FAILURE,
  });
  useBackButton(true, onChangeAddress);
  const failure = signIn.error ?? resend.error;
  const complete = code.length === SIGN_IN_CODE_LENGTH;

  function edit(typed: string): void {
    const digits = tidySignInCode(typed).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (signIn.isPending || digits === code) return;
    setCode(digits);
    resend.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) signIn.mutate(digits);
    else signIn.reset();
  }

  return (
    <Card>
      <View>
        <Text role="heading" variant="cardTitle">
          {t('signIn.checkMail')}
        </Text>
        <Text muted>{t('signIn.codeSent', { email })}</Text>
      </View>
      <CodeInput code={code} invalid={isWrongCode(failure)} onChange={edit} />
      {failure && <Banner role="alert" tone="danger" body={failureSentence(t, failure)} />}
      {resend.isSuccess && <Banner role="status" tone="success" body={t('signIn.resent')} />}
      <Button
        label={t(signIn.isError && complete ? 'common.retry' : 'signIn.continue')}
        disabled={!complete}
        busy={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
      <ButtonRow>
        <Button kind="plain" label={t('signIn.changeAddress')} onPress={onChangeAddress} />
        <Button
          kind="plain"
          label={t('signIn.resend')}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
      </ButtonRow>
    </Card>
  );
}
