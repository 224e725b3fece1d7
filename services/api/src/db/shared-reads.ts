import DataLoader from 'dataloader';
import { type SQL, sql, type Subquery } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { oncePer, type Queries } from './database';

const MOST_A_STATEMENT = 100;

interface Select<Row> extends PromiseLike<Row[]> {
  limit(rows: number): { as(alias: 'found'): Subquery<'found'> };
}

/** A subquery's columns, as the query around it names them. */
function fieldsOf(subquery: Subquery): Record<string, PgColumn> {
  const names = Object.keys(subquery._.selectedFields);
  return Object.fromEntries(names.map((name) => [name, Reflect.get(subquery, name)]));
}

/**
 * A read of one row by a unique key. Reads asked for in one turn of the event loop share a statement,
 * since sending one costs more than finding its row. The planner never sees the keys, so a key that
 * can match many rows would get a bad plan.
 */
export function sharedRead<Field extends string, Row>(
  name: string,
  keyTypes: Record<Field, 'text' | 'uuid'>,
  select: (db: Queries, key: Record<Field, SQL>) => Select<Row>,
): (db: Queries, key: Record<Field, string>) => Promise<Row | undefined> {
  const fields = Object.entries<string>(keyTypes);
  const columns = sql.raw(fields.map(([field, type]) => `"${field}" ${type}`).join());
  const keys = sql`rows from (jsonb_to_recordset(${sql.placeholder('keys')}) as (${columns}))`;
  const key = Object.fromEntries(fields.map(([field]) => [field, sql.raw(`asked."${field}"`)]));

  const loaderOn = oncePer((db: Queries) => {
    // The limit also makes PostgreSQL look each key up by its index, as it would alone.
    const found = select(db, key as Record<Field, SQL>)
      .limit(1)
      .as('found');
    const statement = db
      .select({ place: sql<number>`ordinality::int - 1`, row: fieldsOf(found) })
      .from(sql`${keys} with ordinality asked`)
      .crossJoinLateral(found)
      .prepare(name);

    return new DataLoader(
      async (keys: readonly Record<Field, string>[]) => {
        const rows = Array<Row | undefined>(keys.length).fill(undefined);
        for (const each of await statement.execute({ keys: JSON.stringify(keys) })) {
          rows[each.place] = each.row as Row;
        }
        return rows;
      },
      { cache: false, maxBatchSize: MOST_A_STATEMENT, batchScheduleFn: setImmediate },
    );
  });
  return (db, key) => loaderOn(db).load(key);
}
