import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import type { Account } from '../../db/schema';
import { formerAccounts } from './tables';

// A store goes on billing for an erased account, and its receipts go on naming that account's id.

/** The id is random and is erased, so only the holder of a receipt can tell whose digest this is. */
function digestOf(id: string, email: string): string {
  return createHash('sha256')
    .update(JSON.stringify([id, email]))
    .digest('hex');
}

export async function noteFormerAccount(tx: Queries, account: Account): Promise<void> {
  if (!account.subscriptionExpiresAt) return;
  await tx.insert(formerAccounts).values({ digest: digestOf(account.id, account.email) });
}

/** True for the account's own id, and for that of an erased account with the same address. */
export async function isOwnId(db: Queries, account: Account, id: string): Promise<boolean> {
  if (id === account.id) return true;
  return (
    (await db.$count(formerAccounts, eq(formerAccounts.digest, digestOf(id, account.email)))) > 0
  );
}
