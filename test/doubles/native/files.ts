// react-native-fs and NativeLibraryFiles on a real folder, with each platform's own habits.

import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createEvent, freshEachTest, isIos, rejection } from './support';

// The name breaks any code that confuses a path with an address.
const container = fs.mkdtempSync(join(tmpdir(), 'sitecairn phone 100% #'));

export const folders = {
  library: join(container, 'Captures'),
  caches: join(container, 'Caches'),
  temporary: join(container, isIos ? 'tmp' : 'Caches'),
};

export const removeContainer = () => fs.rmSync(container, { recursive: true, force: true });

export function emptyContainer() {
  removeContainer();
  for (const folder of Object.values(folders)) fs.mkdirSync(folder, { recursive: true });
}

export const disk = freshEachTest(() => ({
  /** Paths that exist, and cannot be opened, listed or removed. */
  locked: new Set<string>(),
  /** Paths of which not even the size can be read. */
  damaged: new Set<string>(),
  flushed: [] as string[],
  hashedOnSharedThread: [] as string[],
  downloads: new Map<string, { status: number; body: string } | 'cut'>(),
}));

const exists = fs.existsSync;
const sha256 = (path: string) => createHash('sha256').update(fs.readFileSync(path)).digest('hex');
const downloadResumable = createEvent<{ jobId: number }>();

function mustExist(path: string, androidCode = 'ENOENT') {
  if (!exists(path)) throw rejection(isIos ? 'NSCocoaErrorDomain:260' : androidCode);
}

function mustBeNewOnIos(path: string) {
  if (isIos && exists(path)) throw rejection('NSCocoaErrorDomain:516');
}

export const ReactNativeFs = {
  getConstants: () => ({
    CachesDirectoryPath: folders.caches,
    TemporaryDirectoryPath: isIos ? `${folders.temporary}/` : folders.temporary,
  }),
  mkdir: async (path: string) => void fs.mkdirSync(path, { recursive: true }),
  async readDir(folder: string) {
    mustExist(folder, 'RNFS');
    if (disk.locked.has(folder)) throw rejection(isIos ? 'NSCocoaErrorDomain:257' : 'RNFS');
    return fs.readdirSync(folder).map((name) => ({ name, path: join(folder, name) }));
  },
  async stat(path: string) {
    mustExist(path);
    if (disk.damaged.has(path)) throw rejection(isIos ? 'NSCocoaErrorDomain:256' : 'RNFS');
    const { size, mtimeMs } = fs.statSync(path);
    return { size, mtime: isIos ? mtimeMs / 1000 : Math.floor(mtimeMs / 1000) };
  },
  async readFile(path: string) {
    if (!exists(path)) throw rejection('ENOENT');
    return fs.readFileSync(path, 'base64');
  },
  async appendFile(path: string, base64: string) {
    if (!disk.locked.has(path)) return fs.appendFileSync(path, base64, 'base64');
    if (!isIos) throw rejection('ENOENT');
  },
  async moveFile(from: string, to: string) {
    mustExist(from);
    mustBeNewOnIos(to);
    fs.renameSync(from, to);
  },
  async copyFile(from: string, to: string) {
    mustExist(from);
    mustBeNewOnIos(to);
    fs.copyFileSync(from, to);
  },
  async unlink(path: string) {
    if (!exists(path)) throw rejection(isIos ? 'ENOENT' : 'RNFS');
    if (!disk.locked.has(path)) return fs.rmSync(path, { recursive: true });
    if (isIos) throw rejection('NSCocoaErrorDomain:513');
  },
  async hash(path: string, algorithm: string) {
    mustExist(path);
    if (algorithm !== 'sha256') throw rejection('RNFS', 'Invalid hash algorithm');
    disk.hashedOnSharedThread.push(path);
    return sha256(path);
  },
  onDownloadResumable: downloadResumable.subscribe,
  async downloadFile({
    jobId,
    fromUrl,
    toFile,
  }: {
    jobId: number;
    fromUrl: string;
    toFile: string;
  }) {
    const answer = disk.downloads.get(fromUrl);
    if (answer === 'cut' && isIos) return new Promise(() => downloadResumable.emit({ jobId }));
    if (answer === 'cut') fs.writeFileSync(toFile, 'the first half');
    if (!answer || answer === 'cut') throw rejection('RNFS');
    if (answer.status === 200) fs.writeFileSync(toFile, answer.body);
    return { jobId, statusCode: answer.status };
  },
};

export const NativeLibraryFiles = {
  getConstants: () => ({ libraryRoot: folders.library }),
  async readBase64(path: string, start: number, end: number) {
    const file = fs.openSync(path, 'r');
    const bytes = Buffer.alloc(end - start);
    const count = fs.readSync(file, bytes, 0, bytes.length, start);
    fs.closeSync(file);
    return bytes.toString('base64', 0, count);
  },
  truncate: async (path: string, size: number) =>
    fs.truncateSync(path, Math.min(size, fs.statSync(path).size)),
  async flush(path: string) {
    fs.accessSync(path);
    disk.flushed.push(path);
  },
  sha256: async (path: string) => sha256(path),
  getFreeBytes: async () => 64 * 1024 ** 3,
};
