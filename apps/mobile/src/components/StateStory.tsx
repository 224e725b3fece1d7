import { type Capture, expiresSoon } from '@sitecairn/capture-core';
import { colors } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../hooks/useApp';
import { joinSentences } from '../i18n/format';
import { percentOf, ProgressBar } from './ProgressBar';

interface StateStory {
  /** What the state means. */
  meaning: string;
  /** What happens next, and when. */
  outlook: string | null;
  /** The colour of the outlook, which warns when a staged copy is about to expire. */
  color: string;
}

/** A held capture may have come back from a removed project with a backup, or without its file. */
export function isOnlyOnPhone({ state, localFile, backupState }: Capture): boolean {
  return state === 'held' && localFile === 'present' && backupState !== 'stored';
}

/** A capture's state in the user's words. */
export function useStateStory(capture: Capture): StateStory {
  const { t } = useTranslation();
  const { account, core, format } = useApp();
  const obstacle = useStore(account.transfers, (status) => status.obstacle);
  const onlineAt = useStore(
    account.projects,
    (projects) => projects?.find(({ id }) => id === capture.projectId)?.desktopOnlineAt,
  );
  const { uploadedBytes, sizeBytes, deliveredAt, expiresAt, nextAttemptAt } = capture;
  const tell = (meaning: string, outlook: string | null, urgent = false): StateStory => ({
    meaning,
    outlook,
    color: urgent ? colors.danger : colors.secondary,
  });
  const progress = (): string =>
    t('states.progress', {
      percent: percentOf(uploadedBytes, sizeBytes),
      sent: format.bytes(uploadedBytes),
      size: format.bytes(sizeBytes),
    });

  const computer = (): string =>
    onlineAt
      ? t('states.computerSeen', { when: format.when(onlineAt) })
      : t('states.computerUnseen');

  function afterFailure(): string | null {
    if (nextAttemptAt)
      return obstacle
        ? t(`states.queued.${obstacle}`)
        : t('states.nextTry', { when: format.when(nextAttemptAt, 'second') });
    return capture.lastError === 'expired' && capture.localFile === 'present'
      ? joinSentences(t('states.stillHere'), computer())
      : null;
  }

  switch (capture.state) {
    case 'held':
      if (capture.localFile !== 'present')
        return tell(t('states.unfiled'), t('states.heldWithoutFile'), true);
      return tell(
        t(isOnlyOnPhone(capture) ? 'states.held' : 'states.unfiled'),
        t('states.heldOutlook'),
      );
    case 'queued': {
      const cause = capture.awaitsProjectCheck ? 'project_check' : (obstacle ?? 'turn');
      return tell(t(`states.queued.${cause}`), uploadedBytes > 0 ? progress() : null);
    }
    case 'uploading':
      return tell(uploadedBytes < sizeBytes ? progress() : t('states.checking'), null);
    case 'staged': {
      const now = core.clock.now();
      const urgent = expiresSoon(capture, now);
      // A phone with no signal cannot know whether the computer collected it in time.
      if (expiresAt && Date.parse(expiresAt) <= now)
        return tell(
          t('states.overdue', { date: format.date(expiresAt) }),
          t('states.overdueOutlook'),
          urgent,
        );
      const expiry =
        expiresAt &&
        t(urgent ? 'states.expiresSoon' : 'states.expires', { date: format.date(expiresAt) });
      return tell(t('states.staged'), joinSentences(expiry, computer()), urgent);
    }
    case 'delivered':
      return tell(
        t('states.delivered'),
        deliveredAt && t('states.received', { when: format.when(deliveredAt) }),
      );
    case 'failed':
      return tell(t(`states.failure.${capture.lastError ?? 'server'}`), afterFailure());
  }
}

/** The bytes that the server has acknowledged, for a capture that is on its way. */
export function UploadProgress({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('states.progressOf', { type: t(`common.type.${capture.type}`) })}
      value={capture.uploadedBytes}
      total={capture.sizeBytes}
      color={capture.state === 'uploading' ? colors.primary : colors.outline}
    />
  );
}
