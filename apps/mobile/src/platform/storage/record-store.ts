import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { RecordStore } from '@sitecairn/capture-core';

export function createRecordStore(): RecordStore {
  // The library's default store holds 6 MB on Android, and empties itself when it is damaged.
  const storage = createAsyncStorage('sitecairn');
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
