import * as z from 'zod';
import { type Filing, TEMPORARY_FILING } from '../captures/capture';
import type { Clock, RecordStore } from '../ports';
import { openStoredValue, recordSlot, type StoredValue } from '../support/stored-value';
import { createTurns } from '../support/turns';

const ENTRIES_KEPT = 500;

const entrySchema = z.object({
  since: z.number(),
  /** `null` once the account is deleted. */
  userId: z.string().nullable(),
  filing: z.object({ projectId: z.string(), projectName: z.string() }),
});
type Entry = z.infer<typeof entrySchema>;

/** Which account and project were active when, for recordings that reach the phone much later. */
export interface FilingLog {
  note(userId: string, filing: Filing): Promise<void>;
  /**
   * Where this account files a recording that started at that time; `null` if it is another
   * account's. One that is nobody's goes to Temporary, from where it cannot leave by itself.
   */
  filingAt(at: number, userId: string): Promise<Filing | null>;
  forget(userId: string): Promise<void>;
}

export function createFilingLog(records: RecordStore, clock: Clock): FilingLog {
  const inTurn = createTurns();
  const open = (): Promise<StoredValue<Entry[]>> =>
    openStoredValue(recordSlot(records, 'filing-log'), z.array(entrySchema), []);
  const update = (change: (entries: Entry[]) => Entry[]): Promise<void> =>
    inTurn(async () => (await open()).update(change));

  return {
    note(userId, filing) {
      const since = clock.now();
      return update((entries) => {
        const last = entries[entries.length - 1];
        const same = last?.userId === userId && last.filing.projectId === filing.projectId;
        // An entry from a clock that ran ahead would leave the present to the one before it.
        if (same && last.since <= since) return entries;
        return [...entries, { since, userId, filing }].slice(-ENTRIES_KEPT);
      });
    },
    async filingAt(at, userId) {
      const entry = (await inTurn(open))
        .getState()
        .filter(({ since }) => since <= at)
        .pop();
      if (!entry?.userId) return TEMPORARY_FILING;
      return entry.userId === userId ? entry.filing : null;
    },
    forget: (userId) =>
      update((entries) =>
        entries.map((entry) =>
          entry.userId === userId ? { ...entry, userId: null, filing: TEMPORARY_FILING } : entry,
        ),
      ),
  };
}
