import { connectionOptions } from '@sitecairn/api';
import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';

/** Its message is one line that says what to do. */
export class DatabaseSetupError extends Error {}

function serverUrl(): string {
  const url = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';
  if (!/^postgres(ql)?:/.test(url) || !URL.canParse(url)) {
    throw new DatabaseSetupError(
      'Set DATABASE_URL like postgres://user:password@localhost:5432/postgres.',
    );
  }
  return url;
}

/** Runs one statement on a connection of its own. */
export async function query<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(connectionOptions(databaseUrl));
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const url = new URL(serverUrl());
  try {
    await query(
      url.href,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code !== DUPLICATE_DATABASE) {
      throw new DatabaseSetupError(
        `Cannot use PostgreSQL at ${url.host} (${message || code}). Start it, or set DATABASE_URL to a server where you may create databases.`,
      );
    }
  }
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await query(serverUrl(), `drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
