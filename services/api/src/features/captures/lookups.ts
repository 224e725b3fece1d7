import { and, eq, inArray, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { prepared, type Queries } from '../../db/database';
import { type Capture, captures } from '../../db/schema';
import { sharedRead } from '../../db/shared-reads';

/** Finds one of an account's captures. */
export type Lookup = (db: Queries, ownerId: string, lock?: 'lock') => Promise<Capture | undefined>;

type Where = (id: SQL, owner: SQL) => SQL | undefined;

// No index serves this test, so no cached plan can come to walk all of the owner's captures.
const isOwn = (owner: SQL): SQL => sql`${captures.ownerId} is not distinct from ${owner}`;

function lookup(name: string, where: Where): (id: string) => Lookup {
  const matching = (field: (name: 'id' | 'owner') => SQLWrapper): SQL | undefined =>
    where(sql`${field('id')}::uuid`, sql`${field('owner')}::uuid`);
  const read = sharedRead<'id' | 'owner', Capture>(`read_${name}`, (db, field) =>
    db.select().from(captures).where(matching(field)),
  );
  const locked = prepared(`lock_${name}`, (db) =>
    db.select().from(captures).where(matching(sql.placeholder)).for('update'),
  );
  return (id) => async (db, owner, lock) =>
    lock ? (await locked(db).execute({ id, owner }))[0] : read(db, { id, owner });
}

export const byCaptureId = lookup('capture', (id, owner) =>
  and(eq(captures.ownerId, owner), eq(captures.captureId, id)),
);
export const byUploadId = lookup('upload', (id, owner) =>
  and(or(eq(captures.uploadId, id), eq(captures.backupUploadId, id)), isOwn(owner)),
);
export const byRelayKey = lookup('relay_item', (id, owner) =>
  and(eq(captures.relayKey, id), isOwn(owner)),
);
const byContentId = lookup('content', (id, owner) => and(eq(captures.contentId, id), isOwn(owner)));

export function lockByRelayKeys(tx: Queries, ownerId: string, keys: string[]): Promise<Capture[]> {
  return tx
    .select()
    .from(captures)
    .where(and(inArray(captures.relayKey, keys), isOwn(sql`${ownerId}`)))
    .for('update');
}

/** Finds the capture only while it still has the very bytes that `seen` had. */
export function withSameContent(seen: Capture): Lookup {
  return async (...where) => {
    const capture = await byContentId(seen.contentId)(...where);
    return capture?.contentRevision === seen.contentRevision ? capture : undefined;
  };
}
