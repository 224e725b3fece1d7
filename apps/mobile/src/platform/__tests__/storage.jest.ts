import { describe, expect, it, jest } from '@jest/globals';
import { fileStoreCases } from '@sitecairn/test/conformance/file-store';
import { recordStoreCases } from '@sitecairn/test/conformance/record-store';
import { disk, folders } from '@sitecairn/test/doubles/native/files';
import { stores } from '@sitecairn/test/doubles/native/stores';
import { isIos } from '@sitecairn/test/doubles/native/support';
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createFileStore } from '../storage/file-store';
import { createRecordStore } from '../storage/record-store';
import { sweepScratch } from '../storage/scratch';
import { createSecureStore } from '../storage/secure-store';

const onDisk = (path: string) => join(folders.library, path);

describe('the file store', () => {
  const files = createFileStore();
  const bytesOf = (body: object) => Buffer.from((body as { base64: string }).base64, 'base64');

  for (const { name, run } of fileStoreCases(bytesOf)) it(name, () => run(files));

  it('has the right size and bytes past 4 GiB', async () => {
    const gap = 5 * 1024 ** 3;
    fs.writeFileSync(onDisk('long'), '');
    fs.truncateSync(onDisk('long'), gap);
    fs.appendFileSync(onDisk('long'), Buffer.from([0, 128, 255]));
    expect(await files.stat('long')).toMatchObject({ sizeBytes: gap + 3 });
    expect([...(await files.read('long', gap, gap + 10))]).toEqual([0, 128, 255]);
  });

  it('never calls an unreadable file missing, nor an unreadable folder empty', async () => {
    await files.makeFolder('day');
    await files.appendText('day/photo', 'x');
    disk.locked.add(onDisk('day'));
    disk.damaged.add(onDisk('day/photo'));
    await expect(files.list('day')).rejects.toThrow();
    await expect(files.stat('day/photo')).rejects.toThrow();
  });

  it('rejects a write or a removal that changed nothing', async () => {
    await files.appendText('record', 'one');
    disk.locked.add(onDisk('record'));
    await expect(files.appendText('record', 'two')).rejects.toThrow();
    await expect(files.remove('record')).rejects.toThrow('could not be removed');
  });

  it('never moves a file over another', async () => {
    await files.appendText('one', 'first');
    await files.appendText('other', 'second');
    await expect(files.move('one', 'other')).rejects.toThrow('already exists');
    expect([await files.readText('one'), await files.readText('other')]).toEqual([
      'first',
      'second',
    ]);
  });

  it('flushes what it appends or moves', async () => {
    await files.appendText('one', 'x');
    await files.move('one', 'other');
    expect(disk.flushed).toEqual([onDisk('one'), onDisk('other')]);
  });

  it('hashes a long video away from the thread that the shutter needs', async () => {
    const video = Buffer.alloc(33 * 1024 * 1024, 'frame');
    fs.writeFileSync(onDisk('video'), video);
    expect(await files.sha256('video')).toBe(createHash('sha256').update(video).digest('hex'));
    expect(disk.hashedOnSharedThread).toEqual([]);
  });

  it('gives addresses that survive spaces and signs in the path', () => {
    expect(fileURLToPath(files.uriOf('day/photo.jpg'))).toBe(onDisk('day/photo.jpg'));
  });
});

describe('the record store', () => {
  for (const { name, run } of recordStoreCases) it(name, () => run(createRecordStore()));
});

describe('the secure store', () => {
  it('keeps one secret, on this phone only, readable while it is locked', async () => {
    expect(await createSecureStore().read()).toBeNull();
    await createSecureStore().write('first');
    await createSecureStore().write('second');
    expect(await createSecureStore().read()).toBe('second');
    expect([...stores.secrets.values()]).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ]);
  });

  it('never takes a keychain that cannot be opened for a sign-out', async () => {
    const secrets = createSecureStore();
    stores.keychainErrorCode = isIos ? 'E_INTERNAL_ERROR' : 'E_STORAGE_ACCESS_ERROR';
    for (let tries = 0; tries < 3; tries++) await expect(secrets.read()).rejects.toThrow();
  });

  if (!isIos) {
    it('lets the user sign in again when the keystore has lost its key', async () => {
      const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
      const secrets = createSecureStore();
      stores.keychainErrorCode = 'E_INTERNAL_ERROR';
      await expect(secrets.read()).rejects.toThrow();
      expect(await secrets.read()).toBeNull();
      expect(logged).toHaveBeenCalledTimes(1);
    });
  }
});

it('sweeps away the temporary files of a killed launch, and nothing else', async () => {
  for (const folder of ['Shared', 'ImageManipulator', 'VideoThumbnails', 'http-cache']) {
    fs.mkdirSync(join(folders.caches, folder));
    fs.writeFileSync(join(folders.caches, folder, 'left.jpg'), 'x');
  }
  fs.writeFileSync(join(folders.temporary, isIos ? 'CFNetworkDownload_a1.tmp' : 'temp81tmp'), 'x');
  await sweepScratch();
  const left = new Set([...fs.readdirSync(folders.caches), ...fs.readdirSync(folders.temporary)]);
  expect([...left]).toEqual(['http-cache']);
});
