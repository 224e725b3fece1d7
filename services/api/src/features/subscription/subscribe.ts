import type { StoreReceipt } from '@sitecairn/contracts';
import { onlyRow } from '../../db/database';
import { type Account, purchases } from '../../db/schema';
import type { Services } from '../../services';
import { isSubscribed, lockAccount, updateAccount } from '../accounts/account';
import { invalidReceipt } from './receipts';

const OTHER_ACCOUNT = 'the purchase belongs to another account';

export async function subscribe(
  { transact, clock, receiptVerifiers }: Services,
  ownerId: string,
  { store, receipt }: StoreReceipt,
): Promise<Account> {
  const verify = receiptVerifiers[store];
  if (!verify) throw invalidReceipt('this server is not set up for that store');
  const now = clock.now();
  const { purchaseId, accountId, expiresAt, acknowledge } = await verify(receipt, now);
  if (accountId.toLowerCase() !== ownerId) throw invalidReceipt(OTHER_ACCOUNT);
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
    // An older receipt, sent again by Restore, never shortens the subscription.
    if (isSubscribed(account, expiresAt)) return account;
    return updateAccount(tx, ownerId, { subscriptionExpiresAt: expiresAt });
  });
  await acknowledge?.();
  return subscriber;
}
