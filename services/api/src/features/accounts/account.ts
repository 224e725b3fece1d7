import { STORAGE_QUOTA_BYTES, type User } from '@sitecairn/contracts';
import { eq, sql } from 'drizzle-orm';
import { onlyRow, prepared, type Queries } from '../../db/database';
import { type Account, users } from '../../db/schema';
import { Refusal } from '../../refusal';

export function signInEnded(): Refusal {
  return new Refusal('unauthorized', 'Sign in to continue.');
}

function isAhead(instant: Date | null, now: Date): boolean {
  return instant !== null && instant > now;
}

export function isSubscribed(account: Account, now: Date): boolean {
  return isAhead(account.subscriptionExpiresAt, now);
}

export function subscriptionRequired(): Refusal {
  return new Refusal('subscription_required', 'This needs an active subscription.');
}

export function requireSubscription(account: Account, now: Date): void {
  if (!isSubscribed(account, now)) throw subscriptionRequired();
}

export function userView(account: Account, now: Date): User {
  const subscriptionActive = isSubscribed(account, now);
  return {
    id: account.id,
    email: account.email,
    subscriptionActive,
    subscriptionExpiresAt: account.subscriptionExpiresAt?.toISOString() ?? null,
    creditsMonth: isAhead(account.creditsMonthEndsAt, now) ? account.creditsMonth : 0,
    creditsWeekUsed: isAhead(account.creditsWeekEndsAt, now) ? account.creditsWeekUsed : 0,
    storageUsedBytes: account.storageUsedBytes,
    storageQuotaBytes: subscriptionActive ? STORAGE_QUOTA_BYTES : 0,
    assistantConsent: account.assistantConsent,
    calendarConsent: account.calendarFeedId !== null,
  };
}

const accountLock = prepared('lock_account', (tx) =>
  tx
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .for('no key update'),
);

/** Makes the rest of the transaction the only change to this account, on any node. */
export async function lockAccount(tx: Queries, id: string): Promise<Account> {
  const [account] = await accountLock(tx).execute({ id });
  if (!account) throw signInEnded();
  return account;
}

export function updateAccount(tx: Queries, id: string, change: Partial<Account>): Promise<Account> {
  return tx.update(users).set(change).where(eq(users.id, id)).returning().then(onlyRow);
}

/** For background work, which has nothing left to do when its account is erased under it. */
export function unlessErased(error: unknown): undefined {
  if (!(error instanceof Refusal && error.code === 'unauthorized')) throw error;
}
