import { freshEachTest, rejection } from './support';

export const stores = freshEachTest(() => ({
  rows: new Map<string, string>(),
  secrets: new Map<string, { password: string; accessible?: string }>(),
  keychainErrorCode: null as string | null,
}));

/** The library's legacy store is left out, so using it fails. */
export const RNAsyncStorage = {
  getKeys: async () => [...stores.rows.keys()],
  // SQLite answers in its own order.
  getValues: async (_database: string, keys: string[]) =>
    [...keys].sort().map((key) => ({ key, value: stores.rows.get(key) ?? null })),
  async setValues(_database: string, entries: { key: string; value: string }[]) {
    for (const { key, value } of entries) stores.rows.set(key, value);
    return entries;
  },
  removeValues: async (_database: string, keys: string[]) =>
    keys.forEach((key) => stores.rows.delete(key)),
};

type Options = { service: string; accessible?: string };

export const RNKeychainManager = {
  async getGenericPasswordForOptions({ service }: Options) {
    if (stores.keychainErrorCode) throw rejection(stores.keychainErrorCode);
    return stores.secrets.get(service) ?? false;
  },
  async setGenericPasswordForOptions(
    { service, accessible }: Options,
    _user: string,
    password: string,
  ) {
    stores.secrets.set(service, { password, accessible });
    return { service };
  },
};
