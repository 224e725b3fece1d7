import { randomUUID } from 'node:crypto';
import type { ConsentChange } from '@sitecairn/contracts';
import { eq } from 'drizzle-orm';
import { type Account, captures, segments, signInCodes, users } from '../../db/schema';
import type { Storage } from '../../storage';
import { discardContents } from '../content/discard';
import { noteFormerAccount } from '../subscription/former-accounts';
import { lockAccount, requireSubscription, updateAccount } from './account';

export function changeConsent(
  { transact, clock }: Storage,
  accountId: string,
  change: ConsentChange,
): Promise<Account> {
  return transact(async (tx) => {
    const account = await lockAccount(tx, accountId);
    const assistantConsent = change.assistantConsent ?? account.assistantConsent;
    const calendarConsent = change.calendarConsent ?? account.calendarFeedId !== null;
    const grantsMore =
      (assistantConsent && !account.assistantConsent) ||
      (calendarConsent && !account.calendarFeedId);
    if (grantsMore) requireSubscription(account, clock.now());
    return updateAccount(tx, accountId, {
      assistantConsent,
      calendarFeedId: calendarConsent ? (account.calendarFeedId ?? randomUUID()) : null,
    });
  });
}

export async function eraseAccount(
  { transact, vault }: Storage,
  { id, email }: Account,
): Promise<void> {
  const contents = await transact(async (tx) => {
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await noteFormerAccount(tx, await lockAccount(tx, id));
    const withBytes = await tx
      .selectDistinct({ contentId: captures.contentId })
      .from(captures)
      .innerJoin(segments, eq(segments.contentId, captures.contentId))
      .where(eq(captures.ownerId, id));
    await tx.delete(users).where(eq(users.id, id));
    return withBytes;
  });
  await discardContents(
    vault,
    contents.map(({ contentId }) => contentId),
  );
}
