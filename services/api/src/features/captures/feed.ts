import type { StatusPage } from '@sitecairn/contracts';
import { and, eq, gt } from 'drizzle-orm';
import { type Account, captures } from '../../db/schema';
import type { Services } from '../../services';
import { isOnRecord } from './records';
import { statusView } from './views';

const PAGE_SIZE = 500;

/** A cursor from the future, as after the database was restored, starts over so nothing is skipped. */
export function resumeFrom(cursor: number, account: Account): number {
  return cursor > account.lastChange ? 0 : cursor;
}

export async function readFeed(
  { db, changes }: Services,
  account: Account,
  query: { since: number; wait: number },
  signal: AbortSignal,
): Promise<StatusPage> {
  const since = resumeFrom(query.since, account);
  const rows = await changes.waitForRows({
    accountId: account.id,
    seconds: query.wait,
    signal,
    look: () =>
      db
        .select()
        .from(captures)
        .where(and(eq(captures.ownerId, account.id), gt(captures.lastChange, since), isOnRecord))
        .orderBy(captures.lastChange)
        .limit(PAGE_SIZE + 1),
  });
  const page = rows.slice(0, PAGE_SIZE);
  return {
    captures: page.map(statusView),
    cursor: String(page.at(-1)?.lastChange ?? since),
    more: rows.length > PAGE_SIZE,
  };
}
