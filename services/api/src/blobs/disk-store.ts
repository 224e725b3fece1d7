import { createWriteStream } from 'node:fs';
import { mkdir, open, opendir, readdir, readFile, rm, rmdir, stat, unlink } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import pMap from 'p-map';
import type { BlobStore } from './blob-store';

const PRIVATE_FOLDER = 0o700;
const PRIVATE_FILE = 0o600;
/** Chunks that arrive during one write share the next, up to this size. */
const WRITE_BYTES = 256 * 1024;

function nullOn(code: string): (error: NodeJS.ErrnoException) => null {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}

/** A new name is durable only once the folder that holds it is flushed. */
async function flushFolder(path: string): Promise<void> {
  const folder = await open(path, 'r');
  try {
    await folder.sync();
  } finally {
    await folder.close();
  }
}

export function createDiskStore(directory: string): BlobStore {
  const base = resolve(directory);
  const foldersBeingMade = new Map<string, Promise<unknown>>();

  // Not recursive: with the volume unmounted, a write must fail, not land on the disk beneath.
  function ensureFolder(path: string): Promise<unknown> {
    const made =
      foldersBeingMade.get(path) ??
      mkdir(path, PRIVATE_FOLDER)
        .then(() => flushFolder(dirname(path)), nullOn('EEXIST'))
        .finally(() => foldersBeingMade.delete(path));
    foldersBeingMade.set(path, made);
    return made;
  }

  async function* list(path: string): AsyncIterable<string> {
    const folder = join(base, path);
    if (path.includes('/')) return yield* (await readdir(folder).catch(nullOn('ENOENT'))) ?? [];
    // A root may hold millions of names.
    const root = await opendir(folder, { bufferSize: 1024 }).catch(nullOn('ENOENT'));
    for await (const entry of root ?? []) yield entry.name;
  }

  async function remove(key: string): Promise<void> {
    await unlink(join(base, key)).catch(nullOn('ENOENT'));
  }

  return {
    list,
    remove,
    async createRoot(root) {
      await mkdir(join(base, root), { recursive: true, mode: PRIVATE_FOLDER });
      await flushFolder(base);
    },
    hasRoot: async (root) => (await stat(join(base, root)).catch(nullOn('ENOENT'))) !== null,
    async put(key, source) {
      const path = join(base, key);
      await ensureFolder(dirname(path));
      await pipeline(
        source,
        createWriteStream(path, {
          flags: 'wx',
          mode: PRIVATE_FILE,
          flush: true,
          highWaterMark: WRITE_BYTES,
        }),
      );
      await flushFolder(dirname(path));
    },
    get: (key) => readFile(join(base, key)).catch(nullOn('ENOENT')),
    async removeFolder(path) {
      // A recursive rm queues every file at once, and all other disk work would wait behind it.
      await pMap(list(path), (name) => remove(`${path}/${name}`), { concurrency: 4 });
      const folder = join(base, path);
      await rmdir(folder).catch(() => rm(folder, { recursive: true, force: true, maxRetries: 2 }));
    },
  };
}
