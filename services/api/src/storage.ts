import { fileURLToPath } from 'node:url';
import type { BlobStore } from './blobs/blob-store';
import { openVault, type Vault } from './blobs/vault';
import { type Database, openDatabase } from './db/database';
import type { Logger } from './logging';
import type { Clock } from './time';

// This file and the built entries are equally deep, so the path holds for both.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

export interface StorageParts {
  databaseUrl: string;
  blobStore: BlobStore;
  clock: Clock;
  logger: Logger;
}

/** What every rule about captures works with, in a request or in the purge. */
export interface Storage extends Pick<Database, 'db' | 'transact' | 'close'> {
  vault: Vault;
  clock: Clock;
  logger: Logger;
}

export async function openStorage({
  databaseUrl,
  blobStore,
  clock,
  logger,
}: StorageParts): Promise<Storage> {
  const { db, transact, close, applyMigrations } = openDatabase(databaseUrl, logger);
  try {
    await applyMigrations(MIGRATIONS);
    return { db, transact, close, clock, logger, vault: await openVault(db, blobStore, logger) };
  } catch (error) {
    await close();
    throw error;
  }
}
