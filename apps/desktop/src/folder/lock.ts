import { createHash, randomUUID } from 'node:crypto';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasCode, Problem } from '../problems';
import { exists, ifPresent } from './disk';

// Each contender writes a claim of its own, then looks for others. That needs no hard link and no
// exact file time, so it holds on exFAT and network drives, and a dead claim is removed without a race.
const CLAIM_NAME = /^(?<host>[0-9a-f]{12})-(?<pid>\d+)-[0-9a-f-]{36}\.lock$/;
const THIS_HOST = createHash('sha256').update(hostname()).digest('hex').slice(0, 12);
const RENEW_EVERY_MS = 5_000;
const ABANDONED_AFTER_MS = 30_000;
const LONGEST_PAUSE_MS = 1_000;

export interface FolderLock {
  /** Rejects if the lock was taken over, as it is when this computer sleeps. */
  assertHeld(): Promise<void>;
  release(): Promise<void>;
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return hasCode(error, 'EPERM');
  }
}

async function hasRival(folder: string, ownClaim: string): Promise<boolean> {
  // Both times come from the drive, whose clock may differ from this computer's.
  const now = (await stat(ownClaim)).mtimeMs;
  for (const name of await readdir(folder)) {
    const claim = join(folder, name);
    const owner = CLAIM_NAME.exec(name)?.groups;
    if (!owner || claim === ownClaim) continue;
    const renewed = await ifPresent(stat(claim));
    if (!renewed) continue;
    const isDead = owner.host === THIS_HOST && !isRunning(Number(owner.pid));
    if (!isDead && Math.abs(now - renewed.mtimeMs) < ABANDONED_AFTER_MS) return true;
    await rm(claim, { force: true });
  }
  return false;
}

async function tryLock(folder: string): Promise<FolderLock | null> {
  const claim = join(folder, `${THIS_HOST}-${process.pid}-${randomUUID()}.lock`);
  // A claim that cannot be renewed or removed lapses by itself.
  const renewal = setInterval(
    () => writeFile(claim, '\n', { flag: 'r+' }).catch(() => {}),
    RENEW_EVERY_MS,
  ).unref();
  const lock: FolderLock = {
    async assertHeld() {
      if (await exists(claim)) return;
      throw new Problem('folder_busy', 'Another collector has taken over this folder.');
    },
    async release() {
      clearInterval(renewal);
      await rm(claim, { force: true }).catch(() => {});
    },
  };

  let isWon = false;
  try {
    // Empty, so that it fits on a full drive and unfinished files can still be cleared from it.
    await writeFile(claim, '');
    isWon = !(await hasRival(folder, claim));
    return isWon ? lock : null;
  } finally {
    if (!isWon) await lock.release();
  }
}

/** Waits until no other process, on this computer or another, holds the folder. */
export async function lockFolder(
  folder: string,
  { signal, onWait }: { signal?: AbortSignal; onWait?: () => void } = {},
): Promise<FolderLock> {
  for (let pause = 20; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
    const lock = await tryLock(folder);
    if (lock) return lock;
    if (pause === LONGEST_PAUSE_MS) onWait?.();
    await sleep(pause * (0.5 + Math.random()), undefined, { signal });
  }
}
