import { daySchema, mimeTypeFor } from '@sitecairn/contracts';
import { RECORD_ENDING, THUMBNAIL_ENDING } from '../captures/paths';
import type { FileStore } from '../ports';

/** The files in a folder that share one name, which is normally a capture's id. */
export interface Find {
  name: string;
  folder: string;
  media?: { path: string; mimeType: string };
  recordPath?: string;
  hasThumbnail: boolean;
}

/** Newest first, as that is where a cut recording is. */
export async function dayFolders(files: FileStore, accountFolder: string): Promise<string[]> {
  const days = (await files.list(accountFolder)).filter(
    (name) => daySchema.safeParse(name).success,
  );
  return days
    .sort()
    .reverse()
    .map((day) => `${accountFolder}/${day}`);
}

export async function surveyFolder(files: FileStore, folder: string): Promise<Find[]> {
  const finds = new Map<string, Find>();
  for (const fileName of await files.list(folder)) {
    const dot = fileName.indexOf('.');
    if (dot < 1) continue;
    const name = fileName.slice(0, dot);
    const ending = fileName.slice(dot + 1);
    const path = `${folder}/${fileName}`;
    const find = finds.get(name) ?? { name, folder, hasThumbnail: false };
    finds.set(name, find);
    if (ending === RECORD_ENDING) find.recordPath = path;
    else if (ending === THUMBNAIL_ENDING) find.hasThumbnail = true;
    else if (!ending.includes('.'))
      find.media = { path, mimeType: mimeTypeFor(ending) ?? 'application/octet-stream' };
  }
  return [...finds.values()];
}
