import { expiresSoon } from '@sitecairn/capture-core';
import { colors } from '@sitecairn/design-tokens';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../hooks/useApp';

interface Mark {
  text: string;
  color: string;
  /** The tab's name for a screen reader. */
  spoken: string;
}

/** What the Transfers tab shows: how much is unsent or, failing that, a warning of an expiry. */
export function useTransfersMark(wanted: boolean): Mark | null {
  const { t } = useTranslation();
  const { account, core } = useApp();
  const { list, summary } = account.library;
  const count = useStore(summary, ({ byState }) =>
    wanted ? byState.queued + byState.uploading + byState.failed : 0,
  );
  const failed = useStore(summary, ({ byState }) => wanted && byState.failed > 0);
  const expiring = useStore(summary, ({ byState }) => {
    if (!wanted || count > 0 || byState.staged === 0) return false;
    const now = core.clock.now();
    return list().some((capture) => expiresSoon(capture, now));
  });

  if (expiring) return { text: '!', color: colors.warning, spoken: t('tabs.expiring') };
  if (count === 0) return null;
  return {
    text: count < 1000 ? String(count) : t('tabs.thousands', { amount: Math.floor(count / 1000) }),
    color: failed ? colors.danger : colors.primary,
    spoken: t('tabs.unsent', { count }),
  };
}
