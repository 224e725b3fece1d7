import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { RelayItem } from '@sitecairn/contracts';
import pLimit from 'p-limit';
import { isMarked, lockFolderOf, type ProjectFolder, workFolderOf } from '../folder/layout';
import { createLedger } from '../folder/ledger';
import { type FolderLock, lockFolder } from '../folder/lock';
import { Problem, problemOf } from '../problems';
import { deliver } from './deliver';
import type { Run } from './options';

const DOWNLOADS_AT_ONCE = 16;
const FILINGS_AT_ONCE = 16;
const WORK_FILE = /^([0-9a-f-]{36})\.(?:part|draft)$/;

/** All work on one project's folder. Each has its own slots, so a broken one holds up no other. */
export interface Lane {
  project: ProjectFolder;
  deliver(item: RelayItem, onProgress: (receivedBytes: number) => void): Promise<string>;
  /** Clears unfinished files of captures that no longer wait, and completes edited or locked lists. */
  tidy(isWaiting: (captureId: string) => boolean): Promise<void>;
}

export function createLane(run: Run, project: ProjectFolder): Lane {
  const warn = (problem: Problem): void => run.emit({ type: 'problem', problem, project });
  const ledger = createLedger(project, warn);
  const inDownloadSlot = pLimit(DOWNLOADS_AT_ONCE);
  const inFilingSlot = pLimit(FILINGS_AT_ONCE);
  const namesakes = new Map<string, Promise<unknown>>();
  let shared: { lock: Promise<FolderLock>; users: number } | null = null;

  const takeDownloadSlot = (): Promise<() => void> =>
    new Promise((enter) => void inDownloadSlot(() => new Promise<void>(enter)));

  async function assertPresent(): Promise<void> {
    if (await isMarked(project)) return;
    throw new Problem(
      'folder_missing',
      `The project's folder is not at ${project.folder}. Connect its drive, or point the project ` +
        `at its folder with: npm run desktop -- link ${project.id} FOLDER`,
    );
  }

  async function takeLock(): Promise<FolderLock> {
    await assertPresent();
    return lockFolder(lockFolderOf(project), {
      signal: run.signal,
      onWait: () => warn(new Problem('folder_busy', 'Waiting for another collector to finish.')),
    });
  }

  /** The lock is held only while there is work, so that collectors take turns. */
  async function withLock<T>(work: (lock: FolderLock) => Promise<T>): Promise<T> {
    run.signal.throwIfAborted();
    const hold = (shared ??= { lock: takeLock(), users: 0 });
    hold.users++;
    let lock: FolderLock | undefined;
    try {
      lock = await hold.lock;
      await lock.assertHeld().catch((error: unknown) => {
        if (shared === hold) shared = null;
        throw error;
      });
      return await work(lock);
    } catch (error) {
      // A drive pulled out midway shows as any of a dozen file errors.
      await assertPresent();
      throw error;
    } finally {
      if (--hold.users === 0) {
        if (shared === hold) shared = null;
        await lock?.release();
      }
    }
  }

  /** Captures whose ids start alike may want one file name, so they go one after the other. */
  async function afterNamesakes<T>(item: RelayItem, work: () => Promise<T>): Promise<T> {
    const idStart = item.capture.captureId.slice(0, 8);
    const turn = Promise.allSettled([namesakes.get(idStart)]).then(work);
    namesakes.set(idStart, turn);
    try {
      return await turn;
    } finally {
      if (namesakes.get(idStart) === turn) namesakes.delete(idStart);
    }
  }

  return {
    project,
    deliver: (item, onProgress) =>
      afterNamesakes(item, async () => {
        const leaveDownloadSlot = await takeDownloadSlot();
        return withLock((lock) =>
          deliver(
            run,
            { project, ledger, lock, inFilingSlot, leaveDownloadSlot },
            item,
            onProgress,
          ),
        ).finally(leaveDownloadSlot);
      }),
    async tidy(isWaiting) {
      await assertPresent();
      const workFolder = workFolderOf(project);
      const isLeftOver = (name: string): boolean => {
        const captureId = WORK_FILE.exec(name)?.[1];
        return captureId !== undefined && !isWaiting(captureId);
      };
      const leftOver = (await readdir(workFolder)).filter(isLeftOver);
      const days = await ledger.changedDays();
      if (leftOver.length + days.length === 0) return;
      await withLock(async () => {
        for (const name of leftOver) {
          if (isLeftOver(name)) await rm(join(workFolder, name), { force: true });
        }
        for (const day of days) {
          run.signal.throwIfAborted();
          await ledger.commit(day).catch((error: unknown) => warn(problemOf(error)));
        }
      });
    },
  };
}
