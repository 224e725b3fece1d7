import type { FileStore } from '@sitecairn/capture-core';

/** Where the service worker serves the origin's private file system. */
export const FILES_URL = '/private-files/';

/** What the worker does. Paths start at the root of the origin's private file system. */
export interface Disk extends Omit<FileStore, 'read' | 'readBody' | 'freeBytes' | 'uriOf'> {
  /** A snapshot, which can be read only until the file next changes. */
  open(path: string): Promise<File>;
  append(path: string, bytes: Blob): Promise<void>;
}

const namesIn = (path: string): string[] => path.split('/').filter(Boolean);

export const nameOf = (path: string): string => namesIn(path).at(-1) ?? '';

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of namesIn(path)) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export function parentOf(path: string): Promise<FileSystemDirectoryHandle> {
  return folderAt(namesIn(path).slice(0, -1).join('/'));
}

export async function fileAt(path: string, create = false): Promise<FileSystemFileHandle> {
  return (await parentOf(path)).getFileHandle(nameOf(path), { create });
}

export async function openFile(path: string): Promise<File> {
  return (await fileAt(path)).getFile();
}

export function whenMissing<T>(fallback: T): (error: unknown) => T {
  return (error) => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return fallback;
    throw error;
  };
}
