import type { AccountStorage } from '../account/account-storage';
import type { FileStore } from '../ports';
import { createLive, type Live } from '../support/live';
import { createTurns } from '../support/turns';

const MIB = 1024 * 1024;
const LOW_BYTES = 1024 * MIB;
/** A recording stops here, while there is still room to close its file. */
const FULL_BYTES = 64 * MIB;

const RESERVE_PATH = 'reserve';
const RESERVE_BYTES = MIB / 2;

export interface SpaceStatus {
  level: 'ample' | 'low' | 'full';
  freeBytes: number | null;
}

export interface DiskSpace extends Live<SpaceStatus> {
  /** Never rejects: a phone that cannot tell its free space must still capture. */
  check(): Promise<SpaceStatus>;
  /**
   * Stores whose failed writes give up a reserve file and try again. So a phone that something else
   * has filled can still enter its last recording, and record the deletions that make room.
   */
  protect(storage: AccountStorage): AccountStorage;
}

function levelOf(freeBytes: number | null): SpaceStatus['level'] {
  if (freeBytes === null || freeBytes >= LOW_BYTES) return 'ample';
  return freeBytes < FULL_BYTES ? 'full' : 'low';
}

export function createDiskSpace(files: FileStore): DiskSpace {
  const { set, ...status } = createLive<SpaceStatus>({ level: 'ample', freeBytes: null });
  const inTurn = createTurns();
  let reserved = false;

  async function keepReserve(): Promise<void> {
    if (reserved) return;
    const lacking = RESERVE_BYTES - ((await files.stat(RESERVE_PATH))?.sizeBytes ?? 0);
    if (lacking > 0) await files.appendText(RESERVE_PATH, ' '.repeat(lacking));
    reserved = true;
  }

  async function withReserve(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      reserved = false;
      await inTurn(() => files.remove(RESERVE_PATH));
      await write();
    }
  }

  return {
    ...status,
    async check() {
      const freeBytes = await files.freeBytes().catch(() => null);
      const level = levelOf(freeBytes);
      set({ level, freeBytes });
      // The next check tries again, and a capture must not fail over its reserve.
      if (level !== 'full') await inTurn(keepReserve).catch(() => undefined);
      return { level, freeBytes };
    },
    protect: (storage) => ({
      files: {
        ...storage.files,
        appendText: (path, text) => withReserve(() => storage.files.appendText(path, text)),
        // On iOS even shortening a file takes room.
        truncate: (path, size) => withReserve(() => storage.files.truncate(path, size)),
      },
      records: {
        ...storage.records,
        set: (key, value) => withReserve(() => storage.records.set(key, value)),
      },
    }),
  };
}
