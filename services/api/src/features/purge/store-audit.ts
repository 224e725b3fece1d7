import { idSchema } from '@sitecairn/contracts';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { type Capture, captures } from '../../db/schema';
import type { Storage } from '../../storage';
import { DAY_MS, later } from '../../time';
import { unlessErased } from '../accounts/account';
import { isPromised } from '../captures/claims';
import { reportDamage, takeStock } from '../content/damage';

const AUDITS_PER_PASS = 1000;
const BACKUP_AUDIT_INTERVAL_MS = 7 * DAY_MS;
const FOLDERS_PER_QUERY = 500;

function nextAudit(capture: Capture, now: Date): Date | null {
  if (capture.delivery === 'staged') return now;
  return isPromised(capture) ? later(now, BACKUP_AUDIT_INTERVAL_MS) : null;
}

/**
 * Compares whole captures with the store, longest unchecked first. It reports those that lack a
 * blob, and deletes blobs that a crash left beside them. Returns how many have vanished.
 */
export async function auditContents(storage: Storage, signal?: AbortSignal): Promise<number> {
  const { db, vault, clock } = storage;
  const due = await db
    .select()
    .from(captures)
    .where(lte(captures.auditDueAt, clock.now()))
    .orderBy(captures.auditDueAt)
    .limit(AUDITS_PER_PASS);

  let vanished = 0;
  for (const capture of due) {
    signal?.throwIfAborted();
    const { absent, unrecorded } = await takeStock(storage, capture);
    if (
      absent.length > 0 &&
      (await reportDamage(storage, capture, 'vanished').catch(unlessErased))
    ) {
      vanished += 1;
      continue;
    }
    const { rowCount: unchanged } = await db
      .update(captures)
      .set({ auditDueAt: nextAudit(capture, clock.now()) })
      .where(
        and(
          eq(captures.contentId, capture.contentId),
          eq(captures.contentRevision, capture.contentRevision),
          eq(captures.lastChange, capture.lastChange),
        ),
      );
    // A whole capture takes no more parts, so none of these blobs can still get a row.
    if (unchanged && isPromised(capture)) {
      for (const name of unrecorded) await vault.discard(capture.contentId, name);
    }
  }
  return vanished;
}

/**
 * Deletes the folders that no capture names, such as those of a deletion cut short. A content id is
 * committed before its folder exists and is never used twice, so no waiting period is needed.
 */
export async function sweepOrphans({ db, vault }: Storage, signal?: AbortSignal): Promise<number> {
  let swept = 0;
  async function sweep(folders: string[]): Promise<void> {
    const rows = await db
      .select({ id: captures.contentId })
      .from(captures)
      .where(inArray(captures.contentId, folders));
    const owned = new Set(rows.map(({ id }) => id));
    for (const folder of folders.filter((id) => !owned.has(id))) {
      await vault.discard(folder);
      swept += 1;
    }
  }

  const batch: string[] = [];
  for await (const name of vault.contentIds()) {
    signal?.throwIfAborted();
    if (idSchema.safeParse(name).data === name) batch.push(name);
    if (batch.length === FOLDERS_PER_QUERY) await sweep(batch.splice(0));
  }
  await sweep(batch);
  return swept;
}
