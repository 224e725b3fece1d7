import { CREDITS_PER_MONTH, CREDITS_PER_WEEK } from '@sitecairn/contracts';
import type { Account } from '../../db/schema';
import { Refusal } from '../../refusal';
import { DAY_MS, later, startOfWeek } from '../../time';
import { userView } from '../accounts/account';

/** The change that spends one credit. Refuses at either cap, saying when credits return. */
export function oneCreditSpent(account: Account, now: Date): Partial<Account> {
  const { creditsMonth, creditsWeekUsed } = userView(account, now);
  const creditsWeekEndsAt = later(startOfWeek(now), 7 * DAY_MS);
  // The period's first credit fixes its end, so a renewal that arrives early does not reset the count.
  const creditsMonthEndsAt =
    (creditsMonth > 0 ? account.creditsMonthEndsAt : account.subscriptionExpiresAt) ?? now;

  const [longest] = [
    { used: creditsWeekUsed, cap: CREDITS_PER_WEEK, span: 'week', retryAt: creditsWeekEndsAt },
    { used: creditsMonth, cap: CREDITS_PER_MONTH, span: 'month', retryAt: creditsMonthEndsAt },
  ]
    .filter(({ used, cap }) => used >= cap)
    .sort((a, b) => +b.retryAt - +a.retryAt);
  if (longest) {
    const { cap, span, retryAt } = longest;
    throw new Refusal('credits_exhausted', `All ${cap} credits for this ${span} are used.`, {
      retryAt,
    });
  }
  return {
    creditsMonth: creditsMonth + 1,
    creditsMonthEndsAt,
    creditsWeekUsed: creditsWeekUsed + 1,
    creditsWeekEndsAt,
  };
}
