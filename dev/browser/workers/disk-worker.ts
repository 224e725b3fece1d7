import { expose } from 'comlink';
import { createSHA256 } from 'hash-wasm';
import {
  type Disk,
  fileAt,
  folderAt,
  nameOf,
  openFile,
  parentOf,
  whenMissing,
} from '../files/opfs';

// Only a worker may open the synchronous handles that can be flushed.

declare global {
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

/** A file takes one writer at a time, across tabs, and a write spoils a read that is under way. */
async function inTurn<T>(path: string, work: () => Promise<T>): Promise<T> {
  return navigator.locks.request(`file:${path}`, work);
}

function edit(
  path: string,
  change: (file: FileSystemSyncAccessHandle) => void,
  create = false,
): Promise<void> {
  return inTurn(path, async () => {
    const file = await (await fileAt(path, create)).createSyncAccessHandle();
    try {
      change(file);
      file.flush();
    } finally {
      file.close();
    }
  });
}

function append(path: string, blob: Blob): Promise<void> {
  const write = (file: FileSystemSyncAccessHandle): void => {
    const written = file.write(new FileReaderSync().readAsArrayBuffer(blob), {
      at: file.getSize(),
    });
    if (written !== blob.size) throw new Error(`There is no room to add to ${path}.`);
  };
  return edit(path, write, true);
}

async function list(path: string): Promise<string[]> {
  const names = [];
  for await (const name of (await folderAt(path)).keys()) names.push(name);
  return names;
}

const disk: Disk = {
  open: openFile,
  append,
  appendText: (path, text) => append(path, new Blob([text])),
  flush: (path) => edit(path, () => {}),
  truncate: (path, sizeBytes) => edit(path, (file) => file.truncate(sizeBytes)),
  makeFolder: async (path) => void (await folderAt(path, true)),
  list: (path) => list(path).catch(whenMissing([])),
  readText: (path) => inTurn(path, async () => (await openFile(path)).text()),
  stat: (path) =>
    openFile(path).then(
      ({ size, lastModified }) => ({ sizeBytes: size, modifiedAt: lastModified }),
      whenMissing(null),
    ),
  move: (from, to) =>
    inTurn(from, async () => {
      if (await disk.stat(to)) throw new Error(`${to} exists already.`);
      await (await fileAt(from)).move(await parentOf(to), nameOf(to));
    }),
  remove: (path) =>
    inTurn(path, async () =>
      (await parentOf(path)).removeEntry(nameOf(path), { recursive: true }),
    ).catch(whenMissing(undefined)),
  sha256: (path) =>
    inTurn(path, async () => {
      const hash = await createSHA256();
      for await (const chunk of (await openFile(path)).stream()) hash.update(chunk);
      return hash.digest();
    }),
};

expose(disk);
