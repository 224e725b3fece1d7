import { lstat } from 'node:fs/promises';
import { join } from 'node:path';
import { type CaptureRecord, fileNameOf } from '@sitecairn/contracts';
import { Problem } from '../problems';
import { hashFile, ifPresent } from './disk';
import { type Entry, readEntry } from './records';

/** Where a name is taken, more of the capture's id goes into it, a group at a time. */
const ID_LENGTHS = [8, 13, 18, 23, 36];

export interface Placement {
  fileName: string;
  /** An earlier attempt saved the file, and it has just been hashed again. */
  isSaved: boolean;
  /** The record that an earlier attempt wrote. */
  entry: Entry | null;
}

/** The first name that is free or already this capture's, so that nothing else is overwritten. */
export async function findPlacement(
  dayFolder: string,
  capture: CaptureRecord,
  signal: AbortSignal,
): Promise<Placement> {
  for (const idLength of ID_LENGTHS) {
    const fileName = fileNameOf(capture, idLength);
    const path = join(dayFolder, fileName);
    const [found, file] = await Promise.all([
      readEntry(dayFolder, fileName),
      ifPresent(lstat(path)),
    ]);
    if (found === 'unreadable') continue;

    const entry = found === 'absent' ? null : found;
    const recorded = entry?.record.capture ?? capture;
    if (recorded.captureId !== capture.captureId || recorded.sha256 !== capture.sha256) continue;
    if (!file) return { fileName, isSaved: false, entry };

    const isSameSize = file.isFile() && file.size === capture.sizeBytes;
    if (isSameSize && (await hashFile(path, file.size, signal)) === capture.sha256) {
      return { fileName, isSaved: true, entry };
    }
  }
  throw new Problem('disk', `Other files in ${dayFolder} hold every name that it could take.`);
}

/** A quick look for a file that an earlier attempt saved. Missing one only costs a download. */
export async function findSaved(
  dayFolder: string,
  capture: CaptureRecord,
  signal: AbortSignal,
): Promise<Placement | null> {
  if (!(await ifPresent(lstat(join(dayFolder, fileNameOf(capture)))))) return null;
  const placement = await findPlacement(dayFolder, capture, signal);
  return placement.isSaved ? placement : null;
}
