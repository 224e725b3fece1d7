import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq, type SQL, sql, type WithSubquery } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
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
  /** Publishes `count` changes that the caller has numbered on from `account.lastChange`. */
  announce(count: number): Promise<void>;
}

/** The full change: what was asked for, and what follows. It moves the account's counters too. */
function settle(
  account: Account,
  before: Capture,
  asked: Partial<Capture>,
  now: Date,
): Partial<Capture> {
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
  if (gained(({ delivery }) => delivery === 'staged') > 0) patch.stagedChange = account.lastChange;
  return gained(isClaimed) < 0 ? { ...patch, ...emptied(before), ...FORGOTTEN } : patch;
}

function openLedger(tx: Queries, account: Account, now: Date, dropped: string[]): Ledger {
  function accountWrite(): WithSubquery {
    const { id, lastChange, undeliveredBytes, storageUsedBytes } = account;
    return tx.$with('account_write').as(
      tx
        .update(users)
        .set({ lastChange, undeliveredBytes, storageUsedBytes })
        .where(eq(users.id, id))
        .returning({ announced: sql`pg_notify(${CHANGE_CHANNEL}, ${id})`.as('announced') }),
    );
  }

  return {
    tx,
    now,
    account,
    async find(where) {
      const [capture] = await tx
        .select()
        .from(captures)
        .where(and(eq(captures.ownerId, account.id), where))
        .for('update');
      return capture;
    },
    async change(before, asked) {
      const { uploadId, contentId } = before;
      const patch = settle(account, before, asked, now);
      const after = { ...before, ...patch };

      // One statement, because the account's next change waits for every round trip of this one.
      const writes = [accountWrite()];
      if (backupClaims(before) && !backupClaims(after)) {
        writes.push(
          tx
            .$with('thumbnail_drop')
            .as(tx.delete(thumbnails).where(eq(thumbnails.uploadId, uploadId))),
        );
      }
      if (after.contentId !== contentId) {
        writes.push(
          tx.$with('segment_drop').as(tx.delete(segments).where(eq(segments.contentId, contentId))),
        );
        dropped.push(contentId);
      }
      await tx
        .with(...writes)
        .update(captures)
        .set(patch)
        .where(eq(captures.uploadId, uploadId));
      return after;
    },
    async announce(count) {
      account.lastChange += count;
      const write = accountWrite();
      await tx.with(write).select().from(write);
    },
  };
}

/** A busy account queues here, so that it cannot fill the pool with connections that wait for its lock. */
const accountQueues = new LRUCache<string, LimitFunction>({
  max: 1000,
  memoMethod: () => pLimit(3),
});

export async function withLedger<T>(
  { transact, vault, clock }: Storage,
  accountId: string,
  work: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  const dropped: string[] = [];
  const result = await accountQueues.memo(accountId)(() =>
    transact(async (tx) =>
      work(openLedger(tx, await lockAccount(tx, accountId), clock.now(), dropped)),
    ),
  );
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
