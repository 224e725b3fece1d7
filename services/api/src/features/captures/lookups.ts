import { and, type Column, eq, inArray, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { belongsTo, prepared, type Queries } from '../../db/database';
import { type Capture, captures } from '../../db/schema';
import { sharedRead } from '../../db/shared-reads';

/** Finds one of an account's captures. */
export type Lookup = (db: Queries, ownerId: string, lock?: 'lock') => Promise<Capture | undefined>;

const KEY_TYPES = { id: 'uuid', owner: 'uuid' } as const;
type Where = (key: Record<keyof typeof KEY_TYPES, SQLWrapper>) => SQL | undefined;

function lookup(name: string, where: Where): (id: string) => Lookup {
  const read = sharedRead(`read_${name}`, KEY_TYPES, (db, key) =>
    db.select().from(captures).where(where(key)),
  );
  const key = { id: sql.placeholder('id'), owner: sql.placeholder('owner') };
  const locked = prepared(`lock_${name}`, (db) =>
    db.select().from(captures).where(where(key)).for('update'),
  );
  return (id) => async (db, owner, lock) =>
    lock ? (await locked(db).execute({ id, owner }))[0] : read(db, { id, owner });
}

function ownWithIdIn(...columns: Column[]): Where {
  return ({ id, owner }) =>
    and(or(...columns.map((column) => eq(column, id))), belongsTo(captures, owner));
}

export const byCaptureId = lookup('capture', ownWithIdIn(captures.captureId));
export const byUploadId = lookup('upload', ownWithIdIn(captures.uploadId, captures.backupUploadId));
export const byRelayKey = lookup('relay_item', ownWithIdIn(captures.relayKey));
const byContentId = lookup('content', ownWithIdIn(captures.contentId));

export function lockByRelayKeys(tx: Queries, ownerId: string, keys: string[]): Promise<Capture[]> {
  return tx
    .select()
    .from(captures)
    .where(and(inArray(captures.relayKey, keys), belongsTo(captures, ownerId)))
    .for('update');
}

/** Finds the capture only while it still has the very bytes that `seen` had. */
export function withSameContent(seen: Capture): Lookup {
  return async (...where) => {
    const capture = await byContentId(seen.contentId)(...where);
    return capture?.contentRevision === seen.contentRevision ? capture : undefined;
  };
}
