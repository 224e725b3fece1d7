import type { FileStore } from '@sitecairn/capture-core';
import { wrap } from 'comlink';
import DiskWorker from '../workers/disk-worker?worker';
import serviceWorkerUrl from '../workers/service-worker?worker&url';
import { type Disk, FILES_URL } from './opfs';

/** The file port, with what cameras and recorders need in order to write into it. */
export interface BrowserFiles extends FileStore, Pick<Disk, 'open' | 'append'> {
  /** Replaces any file at `path`. The new one appears whole or not at all. */
  write(path: string, bytes: Blob): Promise<void>;
}

const disk = wrap<Disk>(new DiskWorker());

/** A store in one folder of the origin's private file system. */
export async function openFileStore(root: string): Promise<BrowserFiles> {
  // A browser takes a while to open a store of many files. As on a phone, the launch does not wait.
  const opened = disk.makeFolder(root);
  const at = (path: string): Promise<string> => opened.then(() => `${root}/${path}`);
  const readBody = async (path: string, start: number, end: number): Promise<Blob> =>
    (await disk.open(await at(path))).slice(start, end);
  await serveFiles();

  return {
    readBody,
    read: async (path, start, end) =>
      new Uint8Array(await (await readBody(path, start, end)).arrayBuffer()),
    open: async (path) => disk.open(await at(path)),
    makeFolder: async (path) => disk.makeFolder(await at(path)),
    list: async (folder) => disk.list(await at(folder)),
    stat: async (path) => disk.stat(await at(path)),
    readText: async (path) => disk.readText(await at(path)),
    append: async (path, bytes) => disk.append(await at(path), bytes),
    appendText: async (path, text) => disk.appendText(await at(path), text),
    flush: async (path) => disk.flush(await at(path)),
    truncate: async (path, sizeBytes) => disk.truncate(await at(path), sizeBytes),
    move: async (from, to) => disk.move(await at(from), await at(to)),
    remove: async (path) => disk.remove(await at(path)),
    sha256: async (path) => disk.sha256(await at(path)),
    uriOf: (path) =>
      location.origin + FILES_URL + `${root}/${path}`.split('/').map(encodeURIComponent).join('/'),
    async write(path, bytes) {
      // Outside the store, under a name that the next try uses again.
      const draft = encodeURIComponent(await at(path));
      await navigator.locks.request(draft, async () => {
        await disk.remove(draft);
        await disk.append(draft, bytes);
        await disk.remove(await at(path));
        await disk.move(draft, await at(path));
      });
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

async function serveFiles(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controlled = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve, { once: true }),
  );
  await serviceWorker.register(serviceWorkerUrl, { type: 'module', scope: '/' });
  // After a first visit or a hard reload, the worker takes the page over only when asked.
  (await serviceWorker.ready).active?.postMessage('claim');
  await controlled;
}
