import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { inBatches } from '../batches';
import { Problem, problemOf } from '../problems';
import { checksumsFormat } from './checksums';
import { createDayList, type DayList } from './day-list';
import { flushFolder, ifPresent } from './disk';
import { indexFormat } from './index-sheet';
import {
  DAY_NAME,
  INDEX_FILE,
  MEDIA_FOLDER,
  type ProjectFolder,
  RECORDS_FOLDER,
  workFolderOf,
} from './layout';
import type { Entry } from './records';

/** The lists of every day of one project. Whoever writes through it holds the folder's lock. */
export interface Ledger {
  /** Resolves once the entries are listed, and they and their files would survive a power cut. */
  commit(day: string, ...entries: Entry[]): Promise<void>;
  /** The days whose lists are not as this process left them. */
  changedDays(): Promise<string[]>;
}

interface Day {
  index: DayList;
  checksums: DayList;
  wasIndexLocked: boolean;
  /** Entries that arrive during one write share the next, and its flushes. */
  commit(...entries: Entry[]): Promise<void>;
}

function indexLocked(path: string): Problem {
  return new Problem(
    'index_locked',
    `${path} cannot be written. Close it if it is open in a spreadsheet. ` +
      'Delivery goes on, and its rows are added afterwards.',
  );
}

export function createLedger(project: ProjectFolder, warn: (problem: Problem) => void): Ledger {
  const mediaFolder = join(project.folder, MEDIA_FOLDER);
  const draftPath = join(workFolderOf(project), 'list.draft');
  const days = new Map<string, Day>();
  const inTurn = pLimit(1);

  function dayNamed(name: string): Day {
    const day = days.get(name) ?? {
      index: createDayList(join(mediaFolder, name), indexFormat, draftPath),
      checksums: createDayList(join(mediaFolder, name), checksumsFormat, draftPath),
      wasIndexLocked: false,
      commit: inBatches<Entry>(inTurn, (entries) => write(name, entries)),
    };
    days.set(name, day);
    return day;
  }

  /** Excel locks the file while it is open. Its rows come from the records, so they can wait. */
  async function updateIndex(day: Day, path: string, entries: Entry[]): Promise<void> {
    try {
      // Finding it still locked is cheap; gathering its missing rows for every capture is not.
      if (day.wasIndexLocked) await (await ifPresent(open(path, 'r+')))?.close();
      await day.index.update(entries);
      day.wasIndexLocked = false;
    } catch (error) {
      if (problemOf(error).code === 'disk_full') throw error;
      if (!day.wasIndexLocked) warn(indexLocked(path));
      day.wasIndexLocked = true;
    }
  }

  async function write(name: string, entries: Entry[]): Promise<void> {
    const day = dayNamed(name);
    const dayFolder = join(mediaFolder, name);
    await updateIndex(day, join(dayFolder, INDEX_FILE), entries);
    await day.checksums.update(entries);
    if (entries.length === 0) return;
    const folders = [join(dayFolder, RECORDS_FOLDER), dayFolder, mediaFolder, project.folder];
    await Promise.all(folders.map(flushFolder));
  }

  return {
    commit: (name, ...entries) => dayNamed(name).commit(...entries),
    async changedDays() {
      const changed: string[] = [];
      for (const name of (await ifPresent(readdir(mediaFolder))) ?? []) {
        if (!DAY_NAME.test(name)) continue;
        const { index, checksums } = dayNamed(name);
        if ((await index.hasChanged()) || (await checksums.hasChanged())) changed.push(name);
      }
      return changed;
    },
  };
}
