import { STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import { query } from './database';

/** Ends the subscription just before `now`, which is the API's time. */
export async function lapseSubscription(
  databaseUrl: string,
  email: string,
  now: Date,
): Promise<void> {
  await query(
    databaseUrl,
    `update users set subscription_expires_at = $2, credits_month_ends_at = $2
     where email = $1 and subscription_expires_at > $2`,
    [email, new Date(now.getTime() - 1000)],
  );
}

/** Raises the account's counter until only `freeBytes` are left. No files stand behind the rise. */
export async function nearlyFillStorage(
  databaseUrl: string,
  email: string,
  freeBytes = 1024,
): Promise<void> {
  await query(
    databaseUrl,
    'update users set storage_used_bytes = greatest(storage_used_bytes, $2) where email = $1',
    [email, STORAGE_QUOTA_BYTES - freeBytes],
  );
}
