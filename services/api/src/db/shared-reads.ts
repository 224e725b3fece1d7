import DataLoader from 'dataloader';
import { type SQL, sql, type Subquery } from 'drizzle-orm';
import { oncePer, type Queries } from './database';

const MOST_A_STATEMENT = 100;

interface Select<Row> extends PromiseLike<Row[]> {
  limit(rows: number): { as(alias: 'found'): Subquery<'found'> };
}

/**
 * A read of one row by a unique key, whose fields `select` gets as SQL text. Reads asked for in one
 * turn of the event loop share a statement, since sending one costs more than finding its row. The
 * planner never sees the keys, so a key that can match many rows would get a bad plan.
 */
export function sharedRead<Field extends string, Row>(
  name: string,
  select: (db: Queries, field: (name: Field) => SQL) => Select<Row>,
): (db: Queries, key: Record<Field, string>) => Promise<Row | undefined> {
  const loaderOn = oncePer((db: Queries) => {
    const asked = db
      .select({ key: sql`key`.as('key'), place: sql<number>`place::int - 1`.as('place') })
      .from(sql`jsonb_array_elements(${sql.placeholder('keys')}) with ordinality keys(key, place)`)
      .as('asked');
    // The limit also makes PostgreSQL look each key up by its index, as it would alone.
    const found = select(db, (field) => sql.raw(`(key ->> '${field}')`))
      .limit(1)
      .as('found');
    const statement = db.select().from(asked).crossJoinLateral(found).prepare(name);

    return new DataLoader(
      async (keys: readonly Record<Field, string>[]) => {
        const rows = Array<Row | undefined>(keys.length).fill(undefined);
        for (const each of await statement.execute({ keys: JSON.stringify(keys) })) {
          rows[each.asked.place] = each.found as Row;
        }
        return rows;
      },
      { cache: false, maxBatchSize: MOST_A_STATEMENT, batchScheduleFn: setImmediate },
    );
  });
  return (db, key) => loaderOn(db).load(key);
}
