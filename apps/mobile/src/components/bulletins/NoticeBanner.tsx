import type { Notice } from '@sitecairn/capture-core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../hooks/useApp';
import { Banner } from '../Banner';

function bodyOf(t: TFunction, notice: Notice): string {
  switch (notice.kind) {
    case 'interrupted':
      return t(`states.interruption.${notice.reason}`);
    case 'project_removed':
      return t('notices.project_removed.body', { project: notice.projectName });
    default:
      return t(`notices.${notice.kind}.body`);
  }
}

export function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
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
    />
  );
}
