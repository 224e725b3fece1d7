import { stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { flushFolder, ifPresent, makeFolder } from './disk';

export const MEDIA_FOLDER = 'Site Media';
export const RECORDS_FOLDER = 'records';
export const INDEX_FILE = 'index.csv';
export const SUMS_FILE = 'SHA256SUMS';
export const DAY_NAME = /^\d{4}-\d\d-\d\d$/;
const OWN_FOLDER = '.sitecairn';

export interface ProjectFolder {
  id: string;
  name: string;
  /** An absolute path. */
  folder: string;
}

type Place = Pick<ProjectFolder, 'id' | 'folder'>;

/** Holds unfinished files on the project's own drive, so that finishing one is a rename. */
export function workFolderOf({ id, folder }: Place): string {
  return join(folder, OWN_FOLDER, id);
}

/** Shared by every account that delivers into this folder. */
export function lockFolderOf({ folder }: Place): string {
  return join(folder, OWN_FOLDER);
}

/** Relative to the day folder, as SHA256SUMS spells it on every system. */
export function recordPathOf(fileName: string): string {
  return `${RECORDS_FOLDER}/${fileName}.json`;
}

export function editedCopyName(listName: string, number: number): string {
  return `edited-${number}-${listName}`;
}

export function isListOrEditedCopy(name: string): boolean {
  return [INDEX_FILE, SUMS_FILE].includes(name.replace(/^edited-\d+-/, ''));
}

function markerOf(place: Place): string {
  return join(workFolderOf(place), 'project.json');
}

/** The marker tells the project's folder from an empty mount point or another drive at its path. */
export async function markProjectFolder(place: Place): Promise<void> {
  for (const folder of [lockFolderOf(place), workFolderOf(place)]) {
    await makeFolder(folder);
    await flushFolder(dirname(folder));
  }
  await writeFileAtomic(markerOf(place), `${JSON.stringify({ version: 1, id: place.id })}\n`);
  await flushFolder(workFolderOf(place));
}

export async function isMarked(place: Place): Promise<boolean> {
  return (await ifPresent(stat(markerOf(place)))) !== null;
}
