import { and, eq, lte, max, type SQL } from 'drizzle-orm';
import { users } from '../../db/schema';
import { Refusal } from '../../refusal';
import { DAY_MS, HOUR_MS, later } from '../../time';
import { isSubscribed, lockAccount, unlessErased, updateAccount } from '../accounts/account';
import { NotPaidFor } from './receipts';
import { subscribe, type SubscriptionParts } from './subscribe';
import { type WatchedPurchase, watchedPurchases } from './tables';

/** A purchase whose payment failed can still recover for this long. */
const WATCH_AFTER_END_MS = 60 * DAY_MS;

function samePurchase({ store, purchaseId }: WatchedPurchase): SQL | undefined {
  return and(eq(watchedPurchases.store, store), eq(watchedPurchases.purchaseId, purchaseId));
}

/** Takes back the time that this purchase gave, and none that a longer one gave. */
function endEarly({ transact, clock }: SubscriptionParts, ended: WatchedPurchase): Promise<void> {
  return transact(async (tx) => {
    const account = await lockAccount(tx, ended.ownerId);
    const now = clock.now();
    if (ended.paidUntil <= now) return;
    await tx.update(watchedPurchases).set({ paidUntil: now }).where(samePurchase(ended));
    if (isSubscribed(account, ended.paidUntil)) return;
    const [longest] = await tx
      .select({ paidUntil: max(watchedPurchases.paidUntil) })
      .from(watchedPurchases)
      .where(eq(watchedPurchases.ownerId, account.id));
    await updateAccount(tx, account.id, { subscriptionExpiresAt: longest?.paidUntil ?? now });
  });
}

/**
 * Asks the store about each purchase that is due. Only the store's own word that it is no longer
 * paid for shortens a subscription. Rejects, and leaves the rest for later, if the store is away.
 */
export async function recheckPurchases(
  parts: SubscriptionParts,
  signal?: AbortSignal,
): Promise<void> {
  const { db, clock } = parts;
  const now = clock.now();
  const isDue = lte(watchedPurchases.dueAt, now);
  await db
    .delete(watchedPurchases)
    .where(lte(watchedPurchases.paidUntil, later(now, -WATCH_AFTER_END_MS)));

  while (!signal?.aborted) {
    const [next] = await db
      .select({ purchase: watchedPurchases, account: users })
      .from(watchedPurchases)
      .innerJoin(users, eq(users.id, watchedPurchases.ownerId))
      .where(isDue)
      .orderBy(watchedPurchases.dueAt)
      .limit(1);
    if (!next) return;
    const { purchase, account } = next;
    const postpone = (ms: number): Promise<unknown> =>
      db
        .update(watchedPurchases)
        .set({ dueAt: later(now, ms) })
        .where(samePurchase(purchase));
    // First, so that one purchase which always fails cannot hold up the others.
    await postpone(HOUR_MS);
    try {
      await subscribe(parts, account, purchase).catch(unlessErased);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'invalid_receipt')) throw error;
      if (!(error instanceof NotPaidFor)) continue;
      await endEarly(parts, purchase).catch(unlessErased);
      await postpone(DAY_MS);
    }
  }
}
