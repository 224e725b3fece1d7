import {
  appendFile,
  hash,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '@sitecairn/capture-core';
import { toByteArray } from 'base64-js';
import NativeLibraryFiles from '../../../specs/NativeLibraryFiles';
import { factsAt, removeAt } from './disk';
import { fileUriOf } from './file-uri';
import { inLibrary } from './library-path';

/**
 * While react-native-fs hashes, its other calls wait, and on Android so does every native call.
 * Above this size that would hold up the shutter.
 */
const QUICK_HASH_BYTES = 32 * 1024 * 1024;

async function list(folder: string): Promise<string[]> {
  try {
    return await readdir(folder);
  } catch (error) {
    // Android gives a missing folder the same code as an unreadable one.
    if (await factsAt(folder)) throw error;
    return [];
  }
}

async function appendText(file: string, text: string): Promise<void> {
  const sizeBefore = (await factsAt(file))?.sizeBytes ?? 0;
  await appendFile(file, text, 'ascii');
  // On iOS the call also resolves when it could not open the file.
  if ((await stat(file)).size < sizeBefore + text.length) {
    throw new Error(`${file} could not be written.`);
  }
  await NativeLibraryFiles.flush(file);
}

async function move(from: string, to: string): Promise<void> {
  // Android would replace it.
  if (await factsAt(to)) throw new Error(`${to} already exists.`);
  await moveFile(from, to);
  await NativeLibraryFiles.flush(to);
}

async function sha256(file: string): Promise<string> {
  const { size } = await stat(file);
  return size <= QUICK_HASH_BYTES ? hash(file, 'sha256') : NativeLibraryFiles.sha256(file);
}

export function createFileStore(): FileStore {
  const readBase64 = (path: string, start: number, end: number): Promise<string> =>
    NativeLibraryFiles.readBase64(inLibrary(path), start, end);

  return {
    makeFolder: (path) => mkdir(inLibrary(path)),
    list: (folder) => list(inLibrary(folder)),
    stat: (path) => factsAt(inLibrary(path)),
    read: async (path, start, end) => toByteArray(await readBase64(path, start, end)),
    // React Native hands this shape to its native HTTP layer as it is.
    readBody: async (path, start, end) => ({ base64: await readBase64(path, start, end) }),
    readText: (path) => readFile(inLibrary(path), 'utf8'),
    appendText: (path, text) => appendText(inLibrary(path), text),
    flush: (path) => NativeLibraryFiles.flush(inLibrary(path)),
    truncate: (path, sizeBytes) => NativeLibraryFiles.truncate(inLibrary(path), sizeBytes),
    move: (from, to) => move(inLibrary(from), inLibrary(to)),
    remove: (path) => removeAt(inLibrary(path)),
    sha256: (path) => sha256(inLibrary(path)),
    freeBytes: () => NativeLibraryFiles.getFreeBytes(),
    uriOf: (path) => fileUriOf(inLibrary(path)),
  };
}
