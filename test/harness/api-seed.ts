import type { ApiSite } from './api-site';

/**
 * Adds `count` capture rows to each of these projects (one an account), with no bytes behind them: 200 a day from
 * 1 January 2020, all delivered, every tenth backed up.
 */
export async function seedCaptures(
  site: Pick<ApiSite, 'query'>,
  projectIds: string[],
  count: number,
) {
  await site.query(
    `with owners as (
       update users set last_change = last_change + $2 from projects
       where projects.id = any($1) and projects.owner_id = users.id
       returning users.id as owner_id, projects.id as project_id, last_change - $2 as first_change
     )
     insert into captures (owner_id, project_id, capture_id, relay_key, size_bytes, sha256, type, mime_type,
       captured_at, captured_instant, day, source, interrupted, delivery, delivered_at, backup,
       last_change, missing, touched_at)
     select owner_id, project_id, gen_random_uuid(), gen_random_uuid(), 1, repeat('0', 64), 'photo', 'image/jpeg',
       to_char(taken, 'YYYY-MM-DD"T"HH24:MI:SS"Z"'), taken at time zone 'UTC', taken, 'phone', false, 'delivered', taken,
       case when n % 10 = 0 then 'stored' else 'none' end, first_change + n, '{}', taken
     from owners, generate_series(1, $2) as n,
       lateral (select timestamp '2020-01-01 09:00' + (n - 1) / 200 * interval '1 day' as taken) as times`,
    [projectIds, count],
  );
}

/** Adds other accounts, each with one project of `capturesEach` captures. */
export async function seedStrangers(
  site: Pick<ApiSite, 'query'>,
  accounts: number,
  capturesEach: number,
) {
  const projects = await site.query(
    `with added as (insert into users (email) select gen_random_uuid() || '@example.com' from generate_series(1, $1) returning id)
     insert into projects (id, owner_id, name, updated_at) select gen_random_uuid(), id, 'Site', now() from added returning id`,
    [accounts],
  );
  await seedCaptures(
    site,
    projects.map(({ id }) => id),
    capturesEach,
  );
  await site.query('analyze');
}
