import { createHash } from 'node:crypto';
import { type FileHandle, mkdir, open, rename, stat } from 'node:fs/promises';
import pMemoize from 'p-memoize';
import { hasCode } from '../problems';

export const CHUNK_BYTES = 1024 * 1024;

/** The result of a file operation, or null if the path leads nowhere. */
export async function ifPresent<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasCode(error, 'ENOENT', 'ENOTDIR')) return null;
    throw error;
  }
}

/** Captures under way together ask about the same few paths, and share one answer. */
export const exists = pMemoize(
  async (path: string): Promise<boolean> => (await ifPresent(stat(path))) !== null,
  { cache: false },
);

export async function withFile<T>(
  path: string,
  flags: string,
  use: (file: FileHandle) => Promise<T>,
): Promise<T> {
  const file = await open(path, flags);
  try {
    return await use(file);
  } finally {
    await file.close();
  }
}

export async function hashFile(
  path: string,
  sizeBytes: number,
  signal?: AbortSignal,
): Promise<string> {
  const hash = createHash('sha256');
  // One buffer for all reads: a stream's fresh ones keep the garbage collector busy.
  const buffer = Buffer.allocUnsafe(Math.min(sizeBytes + 1, CHUNK_BYTES));
  return withFile(path, 'r', async (file) => {
    for (let left = sizeBytes; ;) {
      signal?.throwIfAborted();
      const { bytesRead } = await file.read(buffer);
      hash.update(buffer.subarray(0, bytesRead));
      left -= bytesRead;
      const endsWhereExpected = left === 0 && bytesRead < buffer.length;
      if (bytesRead === 0 || endsWhereExpected) return hash.digest('hex');
    }
  });
}

/** All or nothing. The draft lies outside Site Media, so a kill leaves no stray file there. */
export async function writeWhole(path: string, bytes: Buffer, draftPath: string): Promise<void> {
  await withFile(draftPath, 'w', async (draft) => {
    await draft.writeFile(bytes);
    await draft.sync();
  });
  await rename(draftPath, path);
}

/** Never makes the parents: they would take the place of a drive that is unplugged. */
export async function makeFolder(path: string): Promise<void> {
  try {
    await mkdir(path);
  } catch (error) {
    if (!hasCode(error, 'EEXIST')) throw error;
  }
}

/** Makes new names in a folder survive a power cut. */
export async function flushFolder(path: string): Promise<void> {
  try {
    await withFile(path, 'r', (folder) => folder.sync());
  } catch (error) {
    // Windows and some network drives have no such operation.
    if (!hasCode(error, 'EPERM', 'EISDIR', 'EINVAL', 'ENOTSUP', 'EBADF')) throw error;
  }
}
