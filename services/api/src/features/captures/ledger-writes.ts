import { eq, getTableColumns, type SQL, sql, type WithSubquery } from 'drizzle-orm';
import { CHANGE_CHANNEL } from '../../db/change-listener';
import { prepared, type Queries } from '../../db/database';
import { type Account, type Capture, captures, segments, users } from '../../db/schema';

// Each write is one statement, because the account's next change waits for its every round trip.

const WRITTEN_ONCE: string[] = [
  'uploadId',
  'ownerId',
  'captureId',
  'sizeBytes',
  'sha256',
  'type',
  'mimeType',
  'capturedAt',
  'capturedInstant',
  'day',
  'source',
  'durationMs',
  'interrupted',
  'interruptReason',
] satisfies (keyof Capture)[];

const slot = (name: string): SQL => sql`${sql.placeholder(name)}`;

/** Each column, from the capture's field of that name. Drizzle's own encoders do not take null. */
const everyColumn = Object.fromEntries(
  Object.entries(getTableColumns(captures)).map(([name, column]) => {
    const mapToDriverValue = (value: unknown): unknown =>
      value === null ? null : column.mapToDriverValue(value);
    return [name, sql`${sql.param(sql.placeholder(name), { mapToDriverValue })}`];
  }),
) as Record<keyof Capture, SQL>;
const changingColumns = Object.fromEntries(
  Object.entries(everyColumn).filter(([name]) => !WRITTEN_ONCE.includes(name)),
);
const isThisCapture = eq(captures.uploadId, slot('uploadId'));

function accountWrite(tx: Queries): WithSubquery {
  return tx.$with('account_write').as(
    tx
      .update(users)
      .set({
        lastChange: slot('accountChange'),
        undeliveredBytes: slot('undeliveredBytes'),
        storageUsedBytes: slot('storageUsedBytes'),
      })
      .where(eq(users.id, slot('ownerId')))
      .returning({ told: sql`pg_notify(${CHANGE_CHANNEL}, ${users.id}::text)`.as('told') }),
  );
}

function segmentDrop(tx: Queries): WithSubquery {
  const isDropped = eq(segments.contentId, slot('droppedContentId'));
  return tx.$with('segment_drop').as(tx.delete(segments).where(isDropped));
}

const accountOnly = prepared('save_counters', (tx) => {
  const write = accountWrite(tx);
  return tx.with(write).select().from(write);
});
const insert = prepared('add_capture', (tx) =>
  tx.with(accountWrite(tx)).insert(captures).values(everyColumn),
);
const update = prepared('change_capture', (tx) =>
  tx.with(accountWrite(tx)).update(captures).set(changingColumns).where(isThisCapture),
);
const updateAndEmpty = prepared('empty_capture', (tx) =>
  tx
    .with(accountWrite(tx), segmentDrop(tx))
    .update(captures)
    .set(changingColumns)
    .where(isThisCapture),
);

function countersOf(account: Account): Record<string, unknown> {
  const { id, lastChange, undeliveredBytes, storageUsedBytes } = account;
  return { ownerId: id, accountChange: lastChange, undeliveredBytes, storageUsedBytes };
}

/** Also wakes whoever waits for the account's changes, on any node, once it commits. */
export async function saveCounters(tx: Queries, account: Account): Promise<void> {
  await accountOnly(tx).execute(countersOf(account));
}

/** Saves the counters too. `stored` is the row as this transaction has locked it, if there is one. */
export async function saveCapture(
  tx: Queries,
  account: Account,
  capture: Capture,
  stored: Capture | null,
): Promise<void> {
  const keepsBytes = stored?.contentId === capture.contentId;
  const statement = !stored ? insert : keepsBytes ? update : updateAndEmpty;
  const droppedContentId = stored?.contentId;
  await statement(tx).execute({ ...capture, ...countersOf(account), droppedContentId });
}
