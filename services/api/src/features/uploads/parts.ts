import { randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { type ByteRange, MAX_BODY_BYTES, PART_SIZE_BYTES } from '@sitecairn/contracts';
import { sql } from 'drizzle-orm';
import type { Queries } from '../../db/database';
import { type Capture, captures } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { sameContent } from '../captures/ledger';
import { findCapture } from '../captures/records';
import { readPartBody } from './part-body';
import { hasUploadId, loadUpload, requireOpen, uploadView } from './uploads';

function checkExtent({ sizeBytes }: Capture, start: number, length: number): void {
  if (length > MAX_BODY_BYTES) {
    throw new Refusal(
      'body_too_large',
      `One request may carry at most ${MAX_BODY_BYTES} bytes (1 MiB).`,
    );
  }
  if (start + length > sizeBytes) {
    throw new Refusal('invalid_request', `n: these parts run past the file's ${sizeBytes} bytes.`);
  }
  if (length === 0 || (length % PART_SIZE_BYTES !== 0 && start + length !== sizeBytes)) {
    throw new Refusal(
      'invalid_request',
      `body: must be whole parts of ${PART_SIZE_BYTES} bytes; only the file's last may be short.`,
    );
  }
}

/**
 * Puts on record those bytes of a blob that were still missing, in one statement that reads no
 * earlier segment. The first writer of a byte wins. Null if the blob added nothing.
 */
async function recordBlob(
  db: Queries,
  capture: Capture,
  blob: { name: string; range: ByteRange },
  now: Date,
): Promise<{ missing: ByteRange[]; usedWhole: boolean } | null> {
  const [start, end] = blob.range;
  const offered = sql`int8multirange(int8range(${start}, ${end}))`;
  const { rows } = await db.execute<{ missing: string; used_whole: boolean }>(sql`
    with target as (
      select content_id, missing * ${offered} as fresh from captures
      where ${sameContent(capture)} and missing && ${offered} for no key update
    ), added as (
      insert into segments (content_id, start_byte, end_byte, blob_name, blob_start_byte)
      select content_id, lower(piece), upper(piece), ${blob.name}, ${start}
      from target, unnest(fresh) as piece
    )
    update captures set missing = missing - fresh, touched_at = ${now}
    from target where captures.content_id = target.content_id
    returning missing, fresh = ${offered} as used_whole`);
  const [row] = rows;
  if (!row) return null;
  return {
    missing: captures.missing.mapFromDriverValue(row.missing) as ByteRange[],
    usedWhole: row.used_whole,
  };
}

interface PartsRequest {
  ownerId: string;
  uploadId: string;
  firstPart: number;
  incoming: IncomingMessage;
}

/** While the body arrives, this holds no lock and no database connection. */
export async function receiveParts(
  { db, vault, hashes, clock, bodyIdleMs }: Services,
  { ownerId, uploadId, firstPart, incoming }: PartsRequest,
): Promise<Capture> {
  const capture = await loadUpload(db, ownerId, uploadId);
  const { contentId } = capture;
  const start = firstPart * PART_SIZE_BYTES;
  const declared = incoming.headers['content-length'];
  if (declared) checkExtent(capture, start, Number(declared));

  const furthest = start + Number(declared ?? MAX_BODY_BYTES);
  const { missing } = uploadView(capture, uploadId);
  if (!missing.some(([from, to]) => from < furthest && to > start)) {
    const repeated = readPartBody(incoming, bodyIdleMs, null);
    await finished(Readable.from(repeated).resume());
    checkExtent(capture, start, repeated.receivedBytes);
    return loadUpload(db, ownerId, uploadId);
  }

  const name = `${firstPart}-${randomBytes(8).toString('hex')}`;
  const hash = hashes.fork(capture, start);
  const body = readPartBody(incoming, bodyIdleMs, hash);

  /** Drops the blob and reads the upload afresh, since it may have moved on without this request. */
  async function giveUp(): Promise<Capture> {
    await vault.discard(contentId, name);
    const current = await findCapture(db, ownerId, hasUploadId(uploadId));
    if (current?.contentId !== contentId) await vault.discard(contentId);
    return requireOpen(current, uploadId);
  }

  try {
    await vault.put(contentId, name, body);
    if (incoming.complete || !incoming.destroyed) checkExtent(capture, start, body.receivedBytes);
  } catch (error) {
    const current = await giveUp();
    // The folder was deleted under the write, because the capture no longer needs these bytes.
    if (current.contentId !== contentId) return current;
    throw error;
  }

  const { receivedBytes } = body;
  const reached = start + receivedBytes;
  const end = reached === capture.sizeBytes ? reached : reached - (receivedBytes % PART_SIZE_BYTES);
  if (end === start || end > capture.sizeBytes || receivedBytes > MAX_BODY_BYTES) return giveUp();

  // If this throws the blob must stay, because the commit may have happened all the same.
  const recorded = await recordBlob(db, capture, { name, range: [start, end] }, clock.now());
  if (!recorded) return giveUp();

  const updated = { ...capture, missing: recorded.missing };
  if (hash && recorded.usedWhole && end === reached) hashes.adopt(capture, hash, [start, end]);
  hashes.advance(updated);
  return updated;
}
