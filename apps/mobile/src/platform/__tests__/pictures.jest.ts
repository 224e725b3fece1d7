import { beforeEach, describe, expect, it } from '@jest/globals';
import { disk, folders } from '@sitecairn/test/doubles/native/files';
import { pictures } from '@sitecairn/test/doubles/native/pictures';
import { isIos } from '@sitecairn/test/doubles/native/support';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPlatform } from '..';

let platform: ReturnType<typeof createPlatform>;
beforeEach(() => void (platform = createPlatform()));

const write = (name: string, contents: string) =>
  writeFileSync(join(folders.library, name), contents);
const read = (name: string) => readFileSync(join(folders.library, name), 'utf8');
const cachedFiles = () =>
  readdirSync(folders.caches, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );

describe('a thumbnail', () => {
  it.each([
    ['photo', { width: 3024, height: 4032 }, { width: 240, height: 320 }],
    ['video', { width: 1920, height: 1080 }, { width: 320, height: 180 }],
  ] as const)(
    'of a %s keeps its shape, replaces an older one and leaves nothing behind',
    async (type, full, small) => {
      write('original', JSON.stringify(full));
      write('thumb.jpg', 'cut short');
      await platform.ports.thumbnailer.make(type, 'original', 'thumb.jpg');
      expect([JSON.parse(read('original')), JSON.parse(read('thumb.jpg'))]).toEqual([full, small]);
      expect([cachedFiles().length, pictures.unreleased]).toEqual([0, 0]);
    },
  );

  it('stays under 64 KiB for a picture that compresses badly', async () => {
    write('gravel', JSON.stringify({ width: 4032, height: 3024 }));
    pictures.bytesAtFullQuality = 150_000;
    await platform.ports.thumbnailer.make('photo', 'gravel', 'thumb.jpg');
    expect(read('thumb.jpg').length).toBeLessThan(65_536);
    expect(cachedFiles()).toHaveLength(0);
  });

  it('is refused for a file with no picture, and leaves nothing behind', async () => {
    write('cut', 'no picture');
    await expect(platform.ports.thumbnailer.make('video', 'cut', 'thumb.jpg')).rejects.toThrow();
    expect([cachedFiles().length, pictures.unreleased]).toEqual([0, 0]);
  });
});

describe('the photo library', () => {
  it('asks only to add, and not again once allowed', async () => {
    const { requestAccess, add } = platform.ports.photoLibrary;
    expect([await requestAccess(), await requestAccess()]).toEqual([true, true]);
    expect(pictures.accessRequests).toEqual([isIos ? [true] : [true, []]]);
    write('1.jpg', 'photo');
    await add('photo', '1.jpg');
    expect([pictures.inPhotoLibrary, read('1.jpg')]).toEqual([['photo'], 'photo']);
  });

  it('reports a refusal', async () => {
    pictures.userAllows = false;
    expect(await platform.ports.photoLibrary.requestAccess()).toBe(false);
  });
});

describe('sharing', () => {
  const SIGNED = 'https://sitecairn.invalid/media/1';
  const share = (uri: string, name = 'Café 100%.jpg') =>
    platform.services.share({ uri, name, mimeType: 'image/jpeg' });

  it('hands over a named copy, which lasts for as long as the recipient may need it', async () => {
    for (const name of ['first', 'second']) {
      write(name, name);
      expect(await share(platform.ports.files.uriOf(name))).toBe(true);
    }
    const named = { name: 'Café 100%.jpg', type: 'image/jpeg' };
    expect(pictures.shared).toMatchObject([
      { ...named, contents: 'first' },
      { ...named, contents: 'second' },
    ]);
    expect(cachedFiles()).toHaveLength(isIos ? 0 : 2);
    expect(existsSync(join(folders.library, 'first'))).toBe(true);
  });

  it('downloads a cloud file first, and says when the sheet was closed', async () => {
    disk.downloads.set(SIGNED, { status: 200, body: 'photo' });
    pictures.userShares = false;
    expect(await share(SIGNED, 'north/south.jpg')).toBe(false);
    expect(pictures.shared).toMatchObject([{ name: 'north_south.jpg', contents: 'photo' }]);
  });

  it.each([{ status: 403, body: 'Expired.' }, 'cut'] as const)(
    'shares nothing of a failed download (%j)',
    async (answer) => {
      disk.downloads.set(SIGNED, answer);
      await expect(share(SIGNED)).rejects.toThrow();
      expect([pictures.shared.length, cachedFiles().length]).toEqual([0, 0]);
    },
  );
});
