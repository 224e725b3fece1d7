import { accountFolder } from '../captures/paths';
import type { FileStore, RecordStore } from '../ports';
import { batchesOf } from '../support/batches';

export interface AccountStorage {
  files: FileStore;
  records: RecordStore;
}

/** The record store as one account sees it, so that no other account's rows can be reached. */
export function recordsOf(userId: string, records: RecordStore): RecordStore {
  const prefix = `${accountFolder(userId)}/`;
  const own = (key: string): string => prefix + key;
  return {
    keys: async () =>
      (await records.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getMany: (keys) => records.getMany(keys.map(own)),
    set: (key, value) => records.set(own(key), value),
    removeMany: (keys) => records.removeMany(keys.map(own)),
  };
}

/** Below SQLite's limit on the values in one statement. */
const KEYS_A_REMOVAL = 500;

export async function eraseAccountStorage(
  userId: string,
  { files, records }: AccountStorage,
): Promise<void> {
  await files.remove(accountFolder(userId));
  const own = recordsOf(userId, records);
  for (const keys of batchesOf(await own.keys(), KEYS_A_REMOVAL)) await own.removeMany(keys);
}
