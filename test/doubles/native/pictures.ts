// Expo's picture modules and the share sheet. A picture here is a file that states its own size.

import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { folders } from './files';
import { freshEachTest } from './support';

interface Size {
  width: number;
  height: number;
}

export const pictures = freshEachTest(() => ({
  unreleased: 0,
  bytesAtFullQuality: 30_000,
  libraryAccess: false,
  userAllows: true,
  accessRequests: [] as unknown[][],
  inPhotoLibrary: [] as string[],
  userShares: true,
  shared: [] as { name: string; type: string; contents: string; path: string }[],
}));

const contentsAt = (uri: string) => readFileSync(fileURLToPath(uri), 'latin1');

function saveToCache(folder: string, contents: string) {
  mkdirSync(join(folders.caches, folder), { recursive: true });
  const path = join(folders.caches, folder, `${randomUUID()}.jpg`);
  writeFileSync(path, contents);
  return { uri: pathToFileURL(path).href };
}

function decode(uri: string): Size {
  const contents = contentsAt(uri);
  return contents.startsWith('\xff\xd8') ? { width: 3024, height: 4032 } : JSON.parse(contents);
}

function sharedObject<Members extends object>(members: Members) {
  pictures.unreleased += 1;
  return { ...members, release: () => void (pictures.unreleased -= 1) };
}

function imageOf(size: Size) {
  return sharedObject({
    ...size,
    saveAsync: async ({ compress }: { compress: number }) =>
      saveToCache(
        'ImageManipulator',
        JSON.stringify(size).padEnd(pictures.bytesAtFullQuality * compress),
      ),
  });
}

export const ExpoImageManipulator = {
  manipulate(uri: string) {
    let wanted: Partial<Size> = {};
    const context = sharedObject({
      resize(size: Partial<Size>) {
        wanted = size;
        return context;
      },
      async renderAsync() {
        const { width, height } = decode(uri);
        const scale = wanted.width ? wanted.width / width : (wanted.height ?? height) / height;
        return imageOf({ width: Math.round(width * scale), height: Math.round(height * scale) });
      },
    });
    return context;
  },
};

export const ExpoVideoThumbnails = {
  getThumbnail: async (uri: string) => saveToCache('VideoThumbnails', contentsAt(uri)),
};

export const ExpoMediaLibrary = {
  getPermissionsAsync: async (writeOnly: boolean) => ({
    granted: writeOnly && pictures.libraryAccess,
  }),
  async requestPermissionsAsync(...request: unknown[]) {
    pictures.accessRequests.push(request);
    pictures.libraryAccess = pictures.userAllows;
    return { granted: pictures.userAllows };
  },
  saveToLibraryAsync: async (uri: string) => void pictures.inPhotoLibrary.push(contentsAt(uri)),
};

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  async open({ url, urls = [url], type }: { url: string; urls?: [string]; type: string }) {
    const path = fileURLToPath(urls[0]);
    pictures.shared.push({ name: basename(path), type, contents: contentsAt(urls[0]), path });
    return { success: pictures.userShares, message: '' };
  },
};
