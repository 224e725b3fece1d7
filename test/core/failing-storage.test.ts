import { readFile, rm } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { sample } from '../harness/node-ports';
import { launchCopyOf, test } from './fixtures';

const ioError = () => Promise.reject(new Error('I/O error'));

describe('the index', () => {
  test.for(['settings', 'user', 'projects', 'recovery', 'status-cursor', 'filing-log'])(
    'with an unreadable %s row still captures and learns of delivery',
    async (name, { phone, projectId, desktop, shows }) => {
      const { records } = phone.ports;
      const { getMany } = records;
      records.getMany = (keys) =>
        keys.some((key) => key.endsWith(name)) ? ioError() : getMany(keys);

      await phone.launch();
      await phone.account.projects.refresh();
      await phone.account.settings.setActiveProject(projectId);

      const capture = await phone.shoot();
      await shows(capture, { state: 'staged' });
      await desktop.receiveAll();
      await shows(capture, { state: 'delivered' });
    },
  );

  test('that is locked for a moment is waited for, and no history is lost', async ({
    phone,
    shows,
  }) => {
    const capture = await phone.shoot();
    await shows(capture, { state: 'staged' });
    const { history } = phone.now(capture);
    phone.setOnline(false);
    const { records } = phone.ports;
    const { keys, getMany } = records;
    let listings = 0;
    records.keys = () => keys().finally(() => (listings += 1));
    records.getMany = (names) => (listings === 1 ? ioError() : getMany(names));

    const hurry = setInterval(() => phone.clock.advance(5000), 20);
    await phone.launch().finally(() => clearInterval(hurry));

    expect(phone.now(capture)).toMatchObject({ state: 'staged', history });
    expect(phone.errors.splice(0)).not.toEqual([]);
  });

  test('that refuses writes grows no record file, and its notice stays until all are saved', async ({
    phone,
  }) => {
    const { records } = phone.ports;
    const { set } = records;
    const refused = new Set(['photo', 'audio']);
    const refusals: string[] = [];
    phone.setOnline(false);
    records.set = (key, text) => {
      const { type } = JSON.parse(text).value;
      if (!refused.has(type)) return set(key, text);
      refusals.push(type);
      return ioError();
    };
    const afterAWhile = <T>(read: () => T) =>
      expect.poll(() => {
        phone.clock.advance(5000);
        return read();
      });
    const [photo, audio] = [phone.shoot(), phone.record('audio', sample('tone.aac'))];
    await afterAWhile(() => new Set(refusals).size).toBe(2);

    refused.delete('photo');
    await afterAWhile(() => phone.account.library.list()).toHaveLength(1);
    await photo;
    expect.soft(phone.account.notices.getState()).toEqual([{ kind: 'save_delayed' }]);

    refused.clear();
    await afterAWhile(() => phone.account.library.list()).toHaveLength(2);
    const record = await readFile(phone.fileOf(await audio).replace(/aac$/, 'record'), 'utf8');
    expect(record.match(/"sha256"/g)).toHaveLength(1);
    expect(phone.account.notices.getState()).toEqual([]);
    expect(phone.errors.splice(0)).toHaveLength(2);
  });
});

test('an unreadable folder keeps no other from being recovered', async ({ phone }) => {
  phone.setOnline(false);
  await phone.account.intake.startRecording('audio');
  await phone.microphone.feed(sample('tone.aac'));
  phone.clock.set(Date.parse('2999-01-01T12:00:00Z'));
  const photo = await phone.shoot();
  await expect.poll(() => phone.now(photo).hasThumbnail).toBe(true);

  const { account } = await launchCopyOf(phone, ({ files }) => {
    const { list, stat } = files;
    files.list = (path) => (path.includes('/2999-01-01') ? ioError() : list(path));
    files.stat = (path) => (path.includes('/2999-01-01') ? ioError() : stat(path));
  });

  expect(account.recovery.getState()).toMatchObject([{ outcome: 'partial', type: 'audio' }]);
  expect(account.notices.getState()).toEqual([{ kind: 'recovery_incomplete' }]);
  expect(account.library.get(photo.id)).toMatchObject({ state: 'queued', localFile: 'present' });
});

test.for([[['makeFolder', 'stat', 'remove']], [['remove']]] as const)(
  'a photo that was never taken fails at once, and is not called saved, when %s fail',
  async ([calls], { phone }) => {
    for (const call of calls) phone.ports.files[call] = ioError;
    phone.ports.camera.takePhoto = ioError;
    await phone.launch();

    await expect(phone.shoot()).rejects.toMatchObject({ code: 'capture_failed' });

    expect(phone.account.notices.getState()).toEqual([]);
    expect(phone.errors.splice(0)).toHaveLength(1);
  },
);

test('a phone that cannot tell its free space still records', async ({ phone }) => {
  phone.ports.files.freeBytes = ioError;
  expect(await phone.record('audio', sample('tone.aac'))).toMatchObject({ interrupted: false });
});

test('a thumbnail that never comes holds up neither the next one nor a sign-out', async ({
  phone,
  shows,
}) => {
  const { thumbnailer } = phone.ports;
  const { make } = thumbnailer;
  phone.setOnline(false);
  thumbnailer.make = (type, ...paths) =>
    type === 'video' ? new Promise(() => {}) : make(type, ...paths);
  await phone.record('video', sample('fragmented.mp4'));
  const photo = await phone.shoot();

  phone.clock.advance(60_000);

  await shows(photo, { hasThumbnail: true });
  await phone.core.signOut();
});

test('a disk too full to trim a cut recording gives up the reserve', async ({ phone }) => {
  const { files } = phone.ports;
  const { truncate } = files;
  files.truncate = async (...args) =>
    (await files.stat('reserve')) ? ioError() : truncate(...args);
  await phone.launch();

  await phone.account.intake.startRecording('audio');
  await phone.microphone.feed(sample('tone.aac').subarray(0, 9000));
  files.freeBytes = async () => 0;
  phone.microphone.interrupt('disk_full');

  await expect.poll(() => phone.account.notices.getState()).not.toEqual([]);
  expect(phone.account.library.list()).toMatchObject([{ interruptReason: 'disk_full' }]);
});

test('a file that an upload or Verify finds gone no longer counts as a copy', async ({
  phone,
  shows,
}) => {
  phone.setOnline(false);
  const [verified, sent] = [await phone.shoot(), await phone.shoot()];
  await Promise.all([verified, sent].map((capture) => rm(phone.fileOf(capture))));

  expect(await phone.account.actions.verify(verified)).toBe('missing');
  await shows(verified, { state: 'failed', localFile: 'missing' });

  phone.setOnline(true);
  await shows(sent, { lastError: 'file_missing' });
  expect(phone.account.library.summary.getState().localBytes).toBe(0);
});
