import { connectionOptions } from '@sitecairn/api';
import pg from 'pg';

/** A capture as the server held it from the real time `at`. */
export interface Version {
  at: number;
  id: string;
  projectId: string;
  sizeBytes: number;
  receivedBytes: number;
  delivery: 'none' | 'uploading' | 'staged' | 'delivered' | 'failed';
  lastError: string | null;
  expiresAt: Date | null;
  backup: 'none' | 'pending' | 'stored' | 'deleted' | 'lost';
  contentId: string;
}

export type ServerHistory = Awaited<ReturnType<typeof recordServerHistory>>;
export type ServerView = Awaited<ReturnType<ServerHistory['read']>>;

const RECORD_EVERY_CHANGE = `
  create table history (position bigserial, at timestamptz, of_table text, content jsonb);
  create function record_history() returns trigger language plpgsql as $$ begin
    insert into history (at, of_table, content) values (clock_timestamp(), tg_table_name, to_jsonb(new));
    return null;
  end $$;
  create trigger history after insert or update on captures for each row execute function record_history();
  create trigger history after insert or update on users for each row execute function record_history();`;

const READ_CAPTURES = `
  select at, capture_id as id, project_id as "projectId", size_bytes::float8 as "sizeBytes",
    (select size_bytes - coalesce(sum(upper(gap) - lower(gap)), 0) from unnest(missing) gap)::float8
      as "receivedBytes",
    delivery, last_error as "lastError", expires_at as "expiresAt", backup, content_id as "contentId"
  from history, jsonb_populate_record(null::captures, content)
  where of_table = 'captures' order by position`;

const READ_COUNTERS = `
  select content->'storage_used_bytes' as "usedBytes", content->'undelivered_bytes' as "undeliveredBytes"
  from history where of_table = 'users' order by position`;

const READ_BACKUP_BLOBS = `
  select blob_name as name from segments join captures using (content_id) where backup = 'stored'`;

/** The truth, written down by PostgreSQL itself, so that no program under test is a witness. */
export async function recordServerHistory(databaseUrl: string) {
  const client = new pg.Client(connectionOptions(databaseUrl));
  await client.connect();
  await client.query(RECORD_EVERY_CHANGE);

  /** Zero, unless PostgreSQL runs in a virtual machine with a clock of its own. */
  async function clockLeadMs() {
    const askedAt = Date.now();
    const [{ now }] = (await client.query('select clock_timestamp() as now')).rows;
    return now >= askedAt && now <= Date.now() ? 0 : now - askedAt;
  }

  return {
    async read() {
      const leadMs = await clockLeadMs();
      const versions: Version[] = (await client.query(READ_CAPTURES)).rows.map((row) => ({
        ...row,
        at: row.at - leadMs,
      }));
      const counters = await client.query<{ usedBytes: number; undeliveredBytes: number }>(
        READ_COUNTERS,
      );
      const blobs = await client.query<{ name: string }>(READ_BACKUP_BLOBS);
      return {
        versions,
        backupBlobs: new Set(blobs.rows.map(({ name }) => name)),
        captures: new Map(versions.map((version) => [version.id, version])),
        ...counters.rows.at(-1)!,
        mostUsedBytes: Math.max(...counters.rows.map(({ usedBytes }) => usedBytes)),
      };
    },
    /** Ends the API's connections to this database, and says whether it had any. */
    async cutConnections() {
      const { rowCount } = await client.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
      return Boolean(rowCount);
    },
    forgetAccounts: () =>
      client.query('delete from users; delete from rate_limits; delete from history'),
    close: () => client.end(),
  };
}
