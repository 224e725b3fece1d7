import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { prepared, type Queries } from '../../db/database';
import { type Capture, captures } from '../../db/schema';

/** Finds one of an account's captures. */
export type Lookup = (db: Queries, ownerId: string, lock?: 'lock') => Promise<Capture | undefined>;

const id = sql.placeholder('id');
const owner = sql.placeholder('owner');
// No index serves this test, so no cached plan can come to walk all of the owner's captures.
const isOwn = sql`${captures.ownerId} is not distinct from ${owner}`;

function lookup(name: string, where: SQL | undefined): (id: string) => Lookup {
  const read = prepared(`read_${name}`, (db) => db.select().from(captures).where(where));
  const locked = prepared(`lock_${name}`, (db) =>
    db.select().from(captures).where(where).for('update'),
  );
  return (id) => async (db, owner, lock) =>
    (await (lock ? locked : read)(db).execute({ id, owner }))[0];
}

export const byCaptureId = lookup(
  'capture',
  and(eq(captures.ownerId, owner), eq(captures.captureId, id)),
);
export const byUploadId = lookup(
  'upload',
  and(or(eq(captures.uploadId, id), eq(captures.backupUploadId, id)), isOwn),
);
export const byRelayKey = lookup('relay_item', and(eq(captures.relayKey, id), isOwn));
const byContentId = lookup('content', and(eq(captures.contentId, id), isOwn));

/** Finds the capture only while it still has the very bytes that `seen` had. */
export function withSameContent(seen: Capture): Lookup {
  return async (...where) => {
    const capture = await byContentId(seen.contentId)(...where);
    return capture?.contentRevision === seen.contentRevision ? capture : undefined;
  };
}
