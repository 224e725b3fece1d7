import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { oncePer, type Queries } from '../../db/database';
import { type Account, type Capture, thumbnails } from '../../db/schema';
import { shareCommits } from '../../db/shared-commits';
import type { Storage } from '../../storage';
import { lockAccount } from '../accounts/account';
import { discardContents } from '../content/discard';
import { backupClaims, isClaimed, isPromised, relayClaims } from './claims';
import { saveCapture, saveCounters } from './ledger-writes';
import type { Lookup } from './lookups';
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
  find(lookup: Lookup): Promise<Capture | undefined>;
  /** Takes in a new capture, which its first change stores. */
  add(capture: Capture): Capture;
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
  const unstored = new Set<Capture>();
  return {
    tx,
    now,
    account,
    find: (lookup) => lookup(tx, account.id, 'lock'),
    add(capture) {
      unstored.add(capture);
      return capture;
    },
    async change(before, asked) {
      const after = { ...before, ...settle(account, before, asked, now) };
      await saveCapture(tx, account, after, unstored.delete(before) ? null : before);
      if (backupClaims(before) && !backupClaims(after)) {
        await tx.delete(thumbnails).where(eq(thumbnails.uploadId, before.uploadId));
      }
      if (after.contentId !== before.contentId) dropped.push(before.contentId);
      return after;
    },
    async announce(count) {
      account.lastChange += count;
      await saveCounters(tx, account);
    },
  };
}

type AccountWork = (tx: Queries, account: Account) => Promise<unknown>;

const underAccountLock = oncePer((transact: Storage['transact']) =>
  shareCommits<AccountWork>((accountId, works) =>
    transact(async (tx) => {
      const account = await lockAccount(tx, accountId);
      const results: unknown[] = [];
      for (const work of works) results.push(await work(tx, account));
      return results;
    }),
  ),
);

/** `work` may be undone and run again, so it must change nothing but the database. */
export async function withLedger<T>(
  { transact, vault, clock }: Storage,
  accountId: string,
  work: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  let dropped: string[] = [];
  const result = await underAccountLock(transact)(accountId, (tx, account) => {
    dropped = [];
    return work(openLedger(tx, account, clock.now(), dropped));
  });
  // Only after the commit: a crash here leaves bytes without a row, never a row without bytes.
  await discardContents(vault, dropped);
  return result as T;
}

/** The change that drops a capture's bytes. */
export function emptied(capture: Capture): Partial<Capture> {
  return { contentId: randomUUID(), missing: [[0, capture.sizeBytes]] };
}
