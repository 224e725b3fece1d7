import type { StoreReceipt } from '@sitecairn/contracts';
import { onlyRow } from '../../db/database';
import { type Account, purchases } from '../../db/schema';
import type { Services } from '../../services';
import { DAY_MS, later } from '../../time';
import { isSubscribed, lockAccount, updateAccount } from '../accounts/account';
import { isOwnId } from './former-accounts';
import { invalidReceipt } from './receipts';
import { watchedPurchases } from './tables';

export type SubscriptionParts = Pick<Services, 'db' | 'transact' | 'clock' | 'receiptVerifiers'>;

const OTHER_ACCOUNT = 'the purchase belongs to another account';

export async function subscribe(
  { db, transact, clock, receiptVerifiers }: SubscriptionParts,
  owner: Account,
  { store, receipt }: StoreReceipt,
): Promise<Account> {
  const verify = receiptVerifiers[store];
  if (!verify) throw invalidReceipt('this server is not set up for that store');
  const now = clock.now();
  const ownerId = owner.id;
  const { purchaseId, accountId, expiresAt, watchable, acknowledge } = await verify(receipt, now);
  if (!(await isOwnId(db, owner, accountId.toLowerCase()))) throw invalidReceipt(OTHER_ACCOUNT);
  if (expiresAt <= now) throw invalidReceipt('the subscription has expired');

  const subscriber = await transact(async (tx) => {
    const account = await lockAccount(tx, ownerId);
    const purchase = await tx
      .insert(purchases)
      .values({ store, purchaseId, ownerId })
      .onConflictDoUpdate({ target: [purchases.store, purchases.purchaseId], set: { store } })
      .returning()
      .then(onlyRow);
    if (purchase.ownerId !== ownerId) throw invalidReceipt(OTHER_ACCOUNT);
    if (watchable) {
      const tomorrow = later(now, DAY_MS);
      const watch = { paidUntil: expiresAt, dueAt: expiresAt < tomorrow ? expiresAt : tomorrow };
      await tx
        .insert(watchedPurchases)
        .values({ store, purchaseId, ownerId, receipt, ...watch })
        .onConflictDoUpdate({
          target: [watchedPurchases.store, watchedPurchases.purchaseId],
          set: watch,
        });
    }
    // An older receipt, sent again by Restore, never shortens the subscription.
    if (isSubscribed(account, expiresAt)) return account;
    return updateAccount(tx, ownerId, { subscriptionExpiresAt: expiresAt });
  });
  await acknowledge?.();
  return subscriber;
}
