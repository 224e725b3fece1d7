import { and, eq, lte, or, type SQL } from 'drizzle-orm';
import {
  assistantAnswers,
  type Capture,
  captures,
  rateLimits,
  sessions,
  signInCodes,
} from '../../db/schema';
import type { Storage } from '../../storage';
import { later } from '../../time';
import { unlessErased } from '../accounts/account';
import { RETENTION_MS } from '../captures/claims';
import { withLedger } from '../captures/ledger';
import { EXPIRED } from '../relay/expiry';
import { withdrawn } from '../uploads/uploads';
import { auditContents, sweepOrphans } from './store-audit';

const BATCH_SIZE = 200;

export interface PurgeReport {
  /** Staged captures that nobody collected. */
  expired: number;
  /** Uploads, reservations and kept bytes that nobody came back for. */
  abandoned: number;
  /** Staged or backed-up captures whose bytes have left the store. */
  vanished: number;
  /** Folders in the store that no capture owns. */
  orphans: number;
}

/** Each capture is tested again under its lock, so a receipt, a part or another node's purge can win. */
async function changeEach(
  storage: Storage,
  due: SQL | undefined,
  changeFor: (capture: Capture) => Partial<Capture>,
  signal?: AbortSignal,
): Promise<number> {
  let changed = 0;
  for (;;) {
    const batch = await storage.db
      .select({ ownerId: captures.ownerId, uploadId: captures.uploadId })
      .from(captures)
      .where(due)
      .limit(BATCH_SIZE);
    for (const { ownerId, uploadId } of batch) {
      signal?.throwIfAborted();
      const done = await withLedger(storage, ownerId, async ({ tx, change }) => {
        const isStillDue = and(eq(captures.uploadId, uploadId), due);
        const [capture] = await tx.select().from(captures).where(isStillDue).for('update');
        return capture && change(capture, changeFor(capture));
      }).catch(unlessErased);
      if (done) changed += 1;
    }
    if (batch.length < BATCH_SIZE) return changed;
  }
}

/** One pass. It is safe to stop at any point, and to run on several nodes at once. */
export async function runPurge(storage: Storage, signal?: AbortSignal): Promise<PurgeReport> {
  const now = storage.clock.now();
  for (const table of [sessions, signInCodes, rateLimits, assistantAnswers]) {
    await storage.db.delete(table).where(lte(table.expiresAt, now));
  }

  const uncollected = and(eq(captures.delivery, 'staged'), lte(captures.expiresAt, now));
  const untouched = and(
    or(eq(captures.delivery, 'uploading'), eq(captures.backup, 'pending')),
    lte(captures.touchedAt, later(now, -RETENTION_MS)),
  );
  const expired = await changeEach(storage, uncollected, () => EXPIRED, signal);
  const abandoned =
    (await changeEach(storage, untouched, withdrawn, signal)) +
    (await changeEach(storage, lte(captures.keepUntil, now), () => ({ keepUntil: null }), signal));

  await storage.vault.check();
  const vanished = await auditContents(storage, signal);
  return { expired, abandoned, vanished, orphans: await sweepOrphans(storage, signal) };
}
