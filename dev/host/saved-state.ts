import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

interface Values {
  version: 1;
  signingSecret: string;
  clockOffsetMs: number;
  desktopToken?: string;
}

/** What one start hands on to the next. */
export interface SavedState {
  readonly values: Readonly<Values>;
  save(changes: Partial<Values>): Promise<void>;
}

const statePath = (dataFolder: string): string => join(dataFolder, 'state.json');

export const hasSavedState = (dataFolder: string): boolean => existsSync(statePath(dataFolder));

/** A database goes with one data folder, so two clones never share one. */
export function databaseNameFor(dataFolder: string): string {
  return `sitecairn_dev_${createHash('sha256').update(dataFolder).digest('hex').slice(0, 8)}`;
}

export async function openSavedState(dataFolder: string): Promise<SavedState> {
  const path = statePath(dataFolder);
  const values: Values = hasSavedState(dataFolder)
    ? JSON.parse(await readFile(path, 'utf8'))
    : { version: 1, signingSecret: randomBytes(32).toString('hex'), clockOffsetMs: 0 };
  const save = (changes: Partial<Values>): Promise<void> =>
    writeFileAtomic(path, JSON.stringify(Object.assign(values, changes)), { mode: 0o600 });

  await mkdir(dataFolder, { recursive: true });
  await save({});
  return { values, save };
}
