import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/Row';
import { useApp } from '../../hooks/useApp';
import { joinSentences } from '../../i18n/format';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { account, core, dialogs } = useApp();
  const signOut = useMutation({ mutationFn: () => core.signOut() });

  function ask(): void {
    const { loaded, total, byState } = account.library.summary.getState();
    const undelivered = total - byState.delivered;
    const body = joinSentences(
      !loaded && t('settings.signOut.uncounted'),
      undelivered > 0 && t('settings.signOut.undelivered', { count: undelivered }),
      account.intake.getState().recording && t('settings.signOut.recording'),
      t('settings.signOut.effect'),
    );
    dialogs.confirm(
      {
        icon: 'signOut',
        title: t('settings.signOut.question'),
        body,
        action: t('settings.signOut.title'),
      },
      signOut.mutate,
    );
  }

  return (
    <ActionRow
      icon="signOut"
      tone="neutral"
      title={t('settings.signOut.title')}
      busy={signOut.isPending}
      onPress={ask}
    />
  );
}
