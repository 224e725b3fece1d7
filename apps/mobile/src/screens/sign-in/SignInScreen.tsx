import type { Core, Notice, Session } from '@sitecairn/capture-core';
import { spacing } from '@sitecairn/design-tokens';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Mark } from '../../components/Mark';
import { CenteredPage } from '../../components/Page';
import { Text } from '../../components/Text';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { joinSentences } from '../../i18n/format';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Promises } from './Promises';

interface Props {
  core: Core;
  session: Extract<Session, { status: 'signed_out' }>;
  /** The notices of the account that was just closed. */
  unread: Notice[];
}

export function SignInScreen({ core, session, unread }: Props): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState(session.email ?? '');
  const [codeSent, setCodeSent] = useState(false);
  const typing = useKeyboardShown();
  const { cause } = session;
  const recordingCut = unread.some(
    (notice) => notice.kind === 'interrupted' && notice.reason === 'signed_out',
  );

  return (
    <CenteredPage>
      {/* On a small phone the form needs all the room that the keyboard leaves. */}
      {!typing && (
        <View style={styles.brand}>
          <Mark size={72} />
          <Text role="heading" variant="title">
            {t('common.appName')}
          </Text>
          {!codeSent && !cause && (
            <Text muted centered style={styles.pitch}>
              {t('signIn.pitch')}
            </Text>
          )}
        </View>
      )}
      {cause && !codeSent && !typing && (
        <Banner
          role="status"
          tone={cause === 'ended' ? 'warning' : 'primary'}
          title={t(`signIn.${cause}.title`)}
          body={joinSentences(recordingCut && t('signIn.recordingCut'), t(`signIn.${cause}.body`))}
        />
      )}
      {codeSent ? (
        <CodeStep core={core} email={email} onChangeAddress={() => setCodeSent(false)} />
      ) : (
        <EmailStep
          core={core}
          initialEmail={email}
          onSent={(sentTo) => {
            setEmail(sentTo);
            setCodeSent(true);
          }}
        />
      )}
      {!codeSent && !cause && !typing && <Promises />}
    </CenteredPage>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.gap },
  pitch: { maxWidth: 230 },
});
