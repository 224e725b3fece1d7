import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { RecordStore, SecureStore } from '@sitecairn/capture-core';

/** A named store is IndexedDB in a browser. The default one is localStorage, which a kill can empty. */
export function createRecordStore(name: string): RecordStore {
  const storage = createAsyncStorage(name);
  return {
    keys: () => storage.getAllKeys(),
    async getMany(keys) {
      const values = await storage.getMany(keys);
      return keys.map((key) => values[key] ?? null);
    },
    set: (key, value) => storage.setItem(key, value),
    removeMany: (keys) => storage.removeMany(keys),
  };
}

export function createSecureStore(): SecureStore {
  const storage = createAsyncStorage('keychain');
  return {
    read: () => storage.getItem('secret'),
    write: (secret) => storage.setItem('secret', secret),
  };
}
