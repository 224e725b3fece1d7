import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from './useApp';

/** Whether the account is subscribed, and until or since when. */
export function usePlanSentence(): string {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const { subscriptionActive: active, subscriptionExpiresAt: endsAt } = useStore(account.profile);
  if (!endsAt) return t(active ? 'subscription.plan.active' : 'subscription.plan.none');
  return t(active ? 'subscription.plan.activeUntil' : 'subscription.plan.ended', {
    date: format.date(endsAt),
  });
}
