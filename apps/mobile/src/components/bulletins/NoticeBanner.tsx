import { useNavigation } from '@react-navigation/native';
import type { Notice } from '@sitecairn/capture-core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../hooks/useApp';
import { useAttempt } from '../../hooks/useAttempt';
import { joinSentences } from '../../i18n/format';
import { Banner } from '../Banner';
import { Button } from '../Button';

function bodyOf(t: TFunction, notice: Notice): string {
  switch (notice.kind) {
    case 'interrupted':
      return joinSentences(
        t(`states.interruption.${notice.reason}`),
        notice.reason === 'call' && t('notices.notResumed'),
      );
    case 'project_removed':
      return t('notices.project_removed.body', { project: notice.projectName });
    default:
      return t(`notices.${notice.kind}.body`);
  }
}

interface Props {
  notice: Notice;
  /** Leaves out the button, to hide less of what is behind. */
  brief: boolean;
}

export function NoticeBanner({ notice, brief }: Props): ReactNode {
  const { t } = useTranslation();
  const { library, notices } = useApp().account;
  const title =
    notice.kind === 'interrupted'
      ? t(`states.interrupted.${library.get(notice.captureId)?.type ?? 'audio'}`)
      : t(`notices.${notice.kind}.title`);
  return (
    <Banner
      role="alert"
      tone={notice.kind === 'recording_lost' ? 'danger' : 'warning'}
      title={title}
      body={bodyOf(t, notice)}
      onDismiss={() => notices.dismiss(notice.kind)}
    >
      {!brief && <NextStep kind={notice.kind} />}
    </Banner>
  );
}

/** The way to where a notice can be acted on, if there is such a place. */
function NextStep({ kind }: { kind: Notice['kind'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { account, services } = useApp();
  if (kind !== 'photos_denied' && kind !== 'project_removed' && kind !== 'storage_full')
    return null;

  const steps = {
    photos_denied: () => attempt(services.permissions.openSettings),
    project_removed: () =>
      navigation.navigate('Tabs', { screen: 'Library', params: { filter: 'held' } }, { pop: true }),
    storage_full: () => navigation.navigate('CloudFiles', undefined, { pop: true }),
  } satisfies Record<string, () => void>;
  return (
    <Button
      kind="raised"
      label={t(`notices.${kind}.action`)}
      onPress={() => {
        account.notices.dismiss(kind);
        steps[kind]();
      }}
    />
  );
}
