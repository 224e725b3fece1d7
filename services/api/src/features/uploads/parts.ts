import { randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { MAX_BODY_BYTES, PART_SIZE_BYTES } from '@sitecairn/contracts';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { type Capture, captures, segments } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { byUploadId } from '../captures/lookups';
import { readPartBody } from './part-body';
import { loadUpload, requireOpen, uploadView } from './uploads';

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
 * earlier segment. The first writer of a byte wins. It gives no row if the blob added nothing.
 */
const recordBlob = prepared('record_blob', (db) => {
  const { placeholder } = sql;
  const offered = sql`int8multirange(int8range(${placeholder('start')}, ${placeholder('end')}))`;
  const isSameContent = and(
    eq(captures.contentId, placeholder('contentId')),
    eq(captures.contentRevision, placeholder('contentRevision')),
  );
  const target = db.$with('target').as(
    db
      .select({ contentId: captures.contentId, fresh: sql`missing * ${offered}`.as('fresh') })
      .from(captures)
      .where(and(isSameContent, sql`missing && ${offered}`))
      .for('no key update'),
  );
  const added = db.$with('added').as(
    db.insert(segments).select(sql`
      select content_id, lower(piece), upper(piece), ${placeholder('name')}, ${placeholder('start')}
      from target, unnest(fresh) as piece`),
  );
  return db
    .with(target, added)
    .update(captures)
    .set({ missing: sql`missing - fresh`, touchedAt: sql`${placeholder('now')}` })
    .from(target)
    .where(eq(captures.contentId, placeholder('contentId')))
    .returning({ missing: captures.missing, usedWhole: sql<boolean>`fresh = ${offered}` });
});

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
  const { contentId, contentRevision } = capture;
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
    const current = await byUploadId(uploadId)(db, ownerId);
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
  const blob = { contentId, contentRevision, name, start, end, now: clock.now() };
  const [recorded] = await recordBlob(db).execute(blob);
  if (!recorded) return giveUp();

  const updated = { ...capture, missing: recorded.missing };
  if (hash && recorded.usedWhole && end === reached) hashes.adopt(capture, hash, [start, end]);
  hashes.advance(updated);
  return updated;
}
