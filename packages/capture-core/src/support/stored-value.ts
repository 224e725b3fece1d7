import type { z } from 'zod';
import type { RecordStore } from '../ports';
import { createLive, type Live } from './live';
import { decodeStored, encodeStored } from './stored-format';
import { createTurns } from './turns';

/** A place for one text. */
interface Slot {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

export interface StoredValue<T> extends Live<T> {
  /** The change shows only once it is stored. */
  update(change: (current: T) => T): Promise<void>;
}

const UNUSED_KEY = 'unused';

/** A row that cannot be read counts as missing. This rejects only when the whole store is down. */
export async function readRow(records: RecordStore, key: string): Promise<string | null> {
  const read = async (name: string): Promise<string | null> =>
    (await records.getMany([name]))[0] ?? null;
  try {
    return await read(key);
  } catch {
    await read(UNUSED_KEY);
    return read(key).catch(() => null);
  }
}

export function recordSlot(records: RecordStore, key: string): Slot {
  return {
    read: () => readRow(records, key),
    write: (text) => records.set(key, text),
  };
}

export async function openStoredValue<T>(
  slot: Slot,
  schema: z.ZodType<T>,
  initial: T,
): Promise<StoredValue<T>> {
  const { set, ...value } = createLive(decodeStored(schema, await slot.read()) ?? initial);
  const inTurn = createTurns();
  return {
    ...value,
    update: (change) =>
      inTurn(async () => {
        const next = change(value.getState());
        const text = encodeStored(next);
        if (text === encodeStored(value.getState())) return;
        await slot.write(text);
        set(next);
      }),
  };
}
