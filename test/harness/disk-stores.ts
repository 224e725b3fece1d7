import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import type { FileStore, RecordStore, SecureStore } from '@sitecairn/capture-core';

// The headless phone's storage: real files, which outlive a killed process.

const orMissing = <T, M>(work: Promise<T>, missing: M) =>
  work.catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return missing;
    throw error;
  });

export function createDiskFiles(root: string): FileStore {
  mkdirSync(root, { recursive: true });
  const at = (path: string) => join(root, path);

  async function withFile<T>(
    path: string,
    flags: string,
    use: (file: fs.FileHandle) => Promise<T>,
  ) {
    const file = await fs.open(at(path), flags);
    return use(file).finally(() => file.close());
  }

  const read = (path: string, start: number, end: number) =>
    withFile(path, 'r', async (file) => {
      const { buffer, bytesRead } = await file.read(
        Buffer.allocUnsafe(end - start),
        0,
        end - start,
        start,
      );
      return buffer.subarray(0, bytesRead);
    });

  return {
    makeFolder: async (path) => void (await fs.mkdir(at(path), { recursive: true })),
    list: (folder) => orMissing(fs.readdir(at(folder)), []),
    stat: (path) =>
      orMissing(
        fs.stat(at(path)).then(({ size, mtimeMs }) => ({ sizeBytes: size, modifiedAt: mtimeMs })),
        null,
      ),
    read,
    readBody: read,
    readText: (path) => fs.readFile(at(path), 'utf8'),
    appendText: (path, text) => fs.appendFile(at(path), text, { flush: true }),
    flush: (path) => withFile(path, 'r', (file) => file.sync()),
    truncate: (path, sizeBytes) =>
      withFile(path, 'r+', (file) => file.truncate(sizeBytes).then(() => file.sync())),
    move: (from, to) => fs.rename(at(from), at(to)),
    remove: (path) => fs.rm(at(path), { recursive: true, force: true }),
    async sha256(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(at(path), { highWaterMark: 1024 * 1024 }), hash);
      return hash.digest('hex');
    },
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
    uriOf: (path) => pathToFileURL(at(path)).href,
  };
}

/** One file a key, replaced by a rename so that a write is whole or absent. */
export function createDiskRecords(root: string): RecordStore {
  const [rows, drafts] = [join(root, 'rows'), join(root, 'drafts')];
  for (const folder of [rows, drafts]) mkdirSync(folder, { recursive: true });
  const at = (key: string) => join(rows, encodeURIComponent(key));

  return {
    keys: async () => (await fs.readdir(rows)).map(decodeURIComponent),
    getMany: (keys) =>
      Promise.all(keys.map((key) => orMissing(fs.readFile(at(key), 'utf8'), null))),
    async set(key, value) {
      const draft = join(drafts, randomUUID());
      await fs.writeFile(draft, value);
      await fs.rename(draft, at(key));
    },
    removeMany: async (keys) =>
      void (await Promise.all(keys.map((key) => fs.rm(at(key), { force: true })))),
  };
}

export function createDiskSecrets(root: string): SecureStore {
  const records = createDiskRecords(root);
  return {
    read: async () => (await records.getMany(['secret']))[0] ?? null,
    write: (secret) => records.set('secret', secret),
  };
}
