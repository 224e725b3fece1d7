import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { CHANGE_CHANNEL } from '../../db/change-listener';
import type { Queries } from '../../db/database';
import { type Account, type Capture, captures, segments, thumbnails, users } from '../../db/schema';
import type { Storage } from '../../storage';
import { lockAccount } from '../accounts/account';
import { discardContents } from '../content/discard';
import { backupClaims, isClaimed, isPromised, relayClaims } from './claims';
import { statusView } from './views';

const FORGOTTEN = { lat: null, lon: null, accuracyM: null, deviceModel: null, osVersion: null };

/**
 * One transaction that changes an account's captures. It holds the account's lock until it commits,
 * so changes are numbered in commit order, which is why a cursor never skips one, and the byte
 * counters are exact under any race.
 */
export interface Ledger {
  tx: Queries;
  now: Date;
  /** Its counters follow each change. */
  account: Account;
  /** Finds and locks one of this account's captures. */
  find(where: SQL | undefined): Promise<Capture | undefined>;
  /** Applies a change and all that follows from it: counters, the feed, and dropping unclaimed bytes. */
  change(capture: Capture, change: Partial<Capture>): Promise<Capture>;
}

export async function withLedger<T>(
  { transact, vault, clock }: Storage,
  accountId: string,
  work: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  const dropped: string[] = [];

  const result = await transact(async (tx) => {
    const opening = await lockAccount(tx, accountId);
    const account = { ...opening };
    const now = clock.now();

    async function find(where: SQL | undefined): Promise<Capture | undefined> {
      const [capture] = await tx
        .select()
        .from(captures)
        .where(and(eq(captures.ownerId, accountId), where))
        .for('update');
      return capture;
    }

    async function change(before: Capture, asked: Partial<Capture>): Promise<Capture> {
      const patch = { ...asked };
      const after = { ...before, ...asked };
      const gained = (test: (capture: Capture) => boolean): number =>
        Number(test(after)) - Number(test(before));

      account.undeliveredBytes += gained(relayClaims) * before.sizeBytes;
      account.storageUsedBytes += gained(backupClaims) * before.sizeBytes;
      if (
        before.delivery !== after.delivery ||
        !isDeepStrictEqual(statusView(before), statusView(after))
      ) {
        patch.lastChange = ++account.lastChange;
        patch.auditDueAt = isPromised(after) ? now : null;
      }
      if (gained(({ delivery }) => delivery === 'staged') > 0)
        patch.stagedChange = account.lastChange;
      if (gained(backupClaims) < 0)
        await tx.delete(thumbnails).where(eq(thumbnails.uploadId, before.uploadId));
      if (gained(isClaimed) < 0) Object.assign(patch, emptied(before), FORGOTTEN);
      if (patch.contentId) {
        await tx.delete(segments).where(eq(segments.contentId, before.contentId));
        dropped.push(before.contentId);
      }
      await tx.update(captures).set(patch).where(eq(captures.uploadId, before.uploadId));
      return { ...before, ...patch };
    }

    const outcome = await work({ tx, now, account, find, change });
    if (!isDeepStrictEqual(account, opening)) {
      const { lastChange, undeliveredBytes, storageUsedBytes } = account;
      await tx
        .update(users)
        .set({ lastChange, undeliveredBytes, storageUsedBytes })
        .where(eq(users.id, accountId))
        .returning({ announced: sql`pg_notify(${CHANGE_CHANNEL}, ${accountId})` });
    }
    return outcome;
  });

  // Only after the commit: a crash here leaves bytes without a row, never a row without bytes.
  await discardContents(vault, dropped);
  return result;
}

/** The change that drops a capture's bytes. */
export function emptied(capture: Capture): Partial<Capture> {
  return { contentId: randomUUID(), missing: [[0, capture.sizeBytes]] };
}

/** Matches the capture only while it still has the very bytes that `seen` had. */
export function sameContent(seen: Capture): SQL | undefined {
  return and(
    eq(captures.contentId, seen.contentId),
    eq(captures.contentRevision, seen.contentRevision),
  );
}
