import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { type Capture, segments } from '../../db/schema';
import type { Storage } from '../../storage';
import { later } from '../../time';
import { isPromised, RETENTION_MS } from '../captures/claims';
import { emptied, withLedger } from '../captures/ledger';
import { byCaptureId, withSameContent } from '../captures/lookups';
import type { Damage } from './reader';

interface Stocktake {
  /** On record, and not in the store. */
  absent: string[];
  /** In the store, and not on record. */
  unrecorded: string[];
}

const blobNames = prepared('blob_names', (db) =>
  db
    .select({ name: segments.blobName })
    .from(segments)
    .where(eq(segments.contentId, sql.placeholder('contentId'))),
);

export async function takeStock(
  { db, vault }: Storage,
  { contentId }: Capture,
): Promise<Stocktake> {
  // Rows first: a blob is written before its row, so every row read here has had its blob.
  const rows = await blobNames(db).execute({ contentId });
  const recorded = new Set(rows.map(({ name }) => name));
  const stored = await vault.names(contentId);
  return {
    absent: [...recorded].filter((name) => !stored.has(name)),
    unrecorded: [...stored].filter((name) => !recorded.has(name)),
  };
}

/**
 * Takes back what the phone was told about bytes that turn out to be bad or gone. Bad bytes are
 * dropped only while a phone is sending the file. Otherwise what is left may be the last copy, or a
 * restore under way, and it is kept.
 */
export async function reportDamage(
  storage: Storage,
  seen: Capture,
  damage: Damage,
): Promise<boolean> {
  const reported = await withLedger(storage, seen.ownerId, async ({ find, change, now }) => {
    const capture = await find(withSameContent(seen));
    if (!capture) return false;
    const startsOver =
      damage === 'integrity' && (capture.delivery === 'uploading' || capture.backup === 'pending');
    if (!startsOver && !isPromised(capture)) return false;
    await change(capture, {
      ...(capture.delivery === 'staged' && { delivery: 'failed', lastError: damage }),
      ...(capture.backup === 'stored' && { backup: 'lost' }),
      ...(startsOver ? emptied(capture) : { keepUntil: later(now, RETENTION_MS) }),
    });
    return true;
  });
  if (reported) storage.logger.warn({ contentId: seen.contentId, damage }, 'bytes are damaged');
  return reported;
}

/** Marks as missing the ranges whose blobs have left the store. True if there were any. */
export async function strikeOffAbsentBytes(storage: Storage, seen: Capture): Promise<boolean> {
  const { absent } = await takeStock(storage, seen);
  if (absent.length === 0) return false;
  await reportDamage(storage, seen, 'vanished');
  await withLedger(storage, seen.ownerId, async ({ tx, find, change }) => {
    const capture = await find(withSameContent(seen));
    if (!capture || isPromised(capture)) return;
    const lost = await tx
      .delete(segments)
      .where(
        and(
          eq(segments.contentId, capture.contentId),
          sql`${segments.blobName} = any(${sql.param(absent)})`,
        ),
      )
      .returning();
    await change(capture, {
      // PostgreSQL sorts and merges the ranges.
      missing: capture.missing.concat(lost.map(({ startByte, endByte }) => [startByte, endByte])),
      contentRevision: capture.contentRevision + 1,
    });
  });
  return true;
}

/** Before kept bytes are taken up again, lets go of those that are bad or no longer there. */
export async function recountKeptBytes(
  storage: Storage,
  ownerId: string,
  captureId: string,
): Promise<void> {
  const kept = await byCaptureId(captureId)(storage.db, ownerId);
  if (!kept?.keepUntil) return;
  if (kept.lastError !== 'integrity') {
    await strikeOffAbsentBytes(storage, kept);
    return;
  }
  await withLedger(storage, ownerId, async ({ find, change }) => {
    const capture = await find(withSameContent(kept));
    if (capture) await change(capture, { keepUntil: null });
  });
}
