import { stat, unlink } from '@dr.pogodin/react-native-fs';
import type { FileFacts } from '@sitecairn/capture-core';
import { codeOf } from '../errors';

/** Android's, and Cocoa's NSFileReadNoSuchFileError. */
const MISSING_FILE_CODES: unknown[] = ['ENOENT', 'NSCocoaErrorDomain:260'];

/** `null` for a missing file alone. The library's `exists` answers false to any error. */
export async function factsAt(path: string): Promise<FileFacts | null> {
  try {
    const { size, mtime } = await stat(path);
    return { sizeBytes: size, modifiedAt: mtime.getTime() };
  } catch (error) {
    if (MISSING_FILE_CODES.includes(codeOf(error))) return null;
    throw error;
  }
}

export async function removeAt(path: string): Promise<void> {
  // `unlink` rejects for a missing file, and on Android resolves even when it removed nothing.
  const cause = await unlink(path).catch((error: unknown) => error);
  if (await factsAt(path)) throw new Error(`${path} could not be removed.`, { cause });
}
