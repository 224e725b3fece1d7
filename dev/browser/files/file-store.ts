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
  const at = (path: string): string => `${root}/${path}`;
  const readBody = async (path: string, start: number, end: number): Promise<Blob> =>
    (await disk.open(at(path))).slice(start, end);
  await Promise.all([disk.makeFolder(root), serveFiles()]);

  return {
    readBody,
    read: async (path, start, end) =>
      new Uint8Array(await (await readBody(path, start, end)).arrayBuffer()),
    open: (path) => disk.open(at(path)),
    makeFolder: (path) => disk.makeFolder(at(path)),
    list: (folder) => disk.list(at(folder)),
    stat: (path) => disk.stat(at(path)),
    readText: (path) => disk.readText(at(path)),
    append: (path, bytes) => disk.append(at(path), bytes),
    appendText: (path, text) => disk.appendText(at(path), text),
    flush: (path) => disk.flush(at(path)),
    truncate: (path, sizeBytes) => disk.truncate(at(path), sizeBytes),
    move: (from, to) => disk.move(at(from), at(to)),
    remove: (path) => disk.remove(at(path)),
    sha256: (path) => disk.sha256(at(path)),
    uriOf: (path) =>
      location.origin + FILES_URL + at(path).split('/').map(encodeURIComponent).join('/'),
    async write(path, bytes) {
      // Outside the store, under a name that the next try uses again.
      const draft = encodeURIComponent(at(path));
      await navigator.locks.request(draft, async () => {
        await disk.remove(draft);
        await disk.append(draft, bytes);
        await disk.remove(at(path));
        await disk.move(draft, at(path));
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
