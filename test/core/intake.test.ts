import { readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_CAPTURE_BYTES } from '@sitecairn/contracts';
import { describe, expect } from 'vitest';
import { sample } from '../harness/node-ports';
import { addProject, libraryFiles, MIB, sha256Of, test } from './fixtures';

const tone = sample('tone.aac');
const fix = { lat: -33.86, lon: 151.21, accuracyM: 4 };

describe('a photo', () => {
  test('is hashed, described and queued with no connection', async ({ phone, projectId }) => {
    phone.setOnline(false);
    phone.clock.set(Date.parse('2027-06-30T15:23:00Z'));
    phone.clock.setUtcOffset(600);
    phone.core.location.follow();
    phone.fix.set({ ...fix, measuredAt: phone.clock.now() });

    const capture = await phone.shoot();

    expect(capture).toMatchObject({
      ...fix,
      projectId,
      state: 'queued',
      uploadAttempts: 0,
      deviceModel: 'Headless phone',
      interrupted: false,
      sha256: sha256Of(await readFile(phone.fileOf(capture))),
      capturedAt: expect.stringMatching(/^2027-07-01T01:2\d:\d\d\.\d{3}\+10:00$/),
    });
    expect(phone.account.library.groups()[0].days).toEqual([
      { day: '2027-07-01', captureIds: [capture.id] },
    ]);
  });

  test('twenty quick presses give twenty captures', async ({ phone }) => {
    await Promise.all(Array.from({ length: 20 }, () => phone.shoot()));
    await phone.launch();
    expect(new Set(phone.account.library.list().map(({ sha256 }) => sha256)).size).toBe(20);
  });

  test('does not wait for an earlier hash', async ({ phone }) => {
    const { sha256 } = phone.ports.files;
    let finishHash = () => {};
    const slowHash = new Promise<void>((resolve) => (finishHash = resolve));
    phone.ports.files.sha256 = async (path) =>
      path.endsWith('.aac') ? slowHash.then(() => sha256(path)) : sha256(path);
    await phone.launch();

    const recording = phone.record('audio', tone);
    await expect
      .poll(() => phone.account.intake.getState())
      .toMatchObject({ recording: null, savingCount: 1 });
    const photo = await phone.shoot();

    expect(phone.account.library.list().map(({ id }) => id)).toEqual([photo.id]);
    finishHash();
    await recording;
  });

  test('does not take a 40-minute-old fix as its place', async ({ phone }) => {
    phone.core.location.follow();
    phone.fix.set({ ...fix, measuredAt: phone.clock.now() - 40 * 60_000 });
    expect(await phone.shoot()).toMatchObject({ lat: null, lon: null, accuracyM: null });

    phone.fix.set({ ...fix, measuredAt: phone.clock.now() });
    phone.clock.set(phone.clock.now() + 40 * 60_000);
    expect(await phone.shoot()).toMatchObject({ lat: null, lon: null, accuracyM: null });
  });

  test('that the camera fails to take leaves nothing behind', async ({ phone }) => {
    phone.ports.camera.takePhoto = () => Promise.reject(new Error('The camera is busy.'));
    await expect(phone.shoot()).rejects.toMatchObject({ code: 'capture_failed' });
    expect(await libraryFiles(phone)).toEqual([]);
  });

  test('is kept when the camera reports an error after writing it', async ({ phone }) => {
    phone.ports.camera.takePhoto = async (path) => {
      await writeFile(join(phone.root, path), sample('photo.jpg'));
      throw new Error('The session was interrupted.');
    };
    expect((await phone.shoot()).sha256).toBe(sha256Of(sample('photo.jpg')));
  });
});

describe('a recording', () => {
  test('keeps the project that was active when it started', async ({ phone, owner, projectId }) => {
    const { intake, projects, settings } = phone.account;
    const otherId = await addProject(owner, 'Depot');
    await projects.refresh();
    await intake.startRecording('audio');
    await settings.setActiveProject(otherId);
    await phone.microphone.feed(tone);

    await expect(intake.startRecording('video')).rejects.toMatchObject({
      code: 'already_recording',
    });
    expect(await intake.stopRecording()).toMatchObject({
      projectId,
      interrupted: false,
      sha256: sha256Of(tone),
    });
  });

  test.for([
    ['call', 'call'],
    [null, 'system'],
  ] as const)(
    'that ends unasked (%s) is saved as interrupted, with a notice',
    async ([stoppedBy, reason], { phone }) => {
      await phone.account.intake.startRecording('audio');
      await phone.microphone.feed(tone);
      phone.microphone.interrupt(stoppedBy);

      await expect
        .poll(() => phone.account.notices.getState())
        .toMatchObject([{ kind: 'interrupted', reason }]);
      expect(phone.account.library.list()).toMatchObject([
        { interrupted: true, interruptReason: reason, durationMs: 3042, sha256: sha256Of(tone) },
      ]);
    },
  );

  test('is flushed while it runs', async ({ phone }) => {
    const { flush } = phone.ports.files;
    const flushed: string[] = [];
    phone.ports.files.flush = (path) =>
      flush(path).then(() => void flushed.push(join(phone.root, path)));
    await phone.launch();
    await phone.account.intake.startRecording('video');
    await phone.video.feed(sample('fragmented.mp4'));

    phone.clock.advance(1000);

    await expect.poll(() => flushed).toContain(phone.video.file());
    expect(phone.account.intake.getState().recording).not.toBeNull();
  });

  test('stops and is saved before it fills the phone', async ({ phone }) => {
    await phone.account.intake.startRecording('audio');
    await phone.microphone.feed(tone);
    phone.ports.files.freeBytes = async () => 10 * MIB;
    phone.clock.advance(1000);

    await expect
      .poll(() => phone.account.library.list())
      .toMatchObject([{ interruptReason: 'disk_full', sizeBytes: tone.length }]);
    await expect(phone.account.intake.startRecording('audio')).rejects.toMatchObject({
      code: 'phone_full',
    });
  });

  test('is saved, with a notice, when something else fills the disk to its last byte', async ({
    phone,
  }) => {
    const { files, records } = phone.ports;
    let filled = false;
    const needingRoom =
      (write: (name: string, text: string) => Promise<void>) =>
      async (name: string, text: string) => {
        if (filled && (await files.stat('reserve'))) throw new Error('No space left on device');
        return write(name, text);
      };
    files.appendText = needingRoom(files.appendText);
    records.set = needingRoom(records.set);
    await phone.launch();

    await phone.account.intake.startRecording('audio');
    await phone.microphone.feed(tone.subarray(0, 9000));
    filled = true;
    files.freeBytes = async () => 0;
    phone.microphone.interrupt('disk_full');

    await expect
      .poll(() => phone.account.notices.getState())
      .toMatchObject([{ kind: 'interrupted', reason: 'disk_full' }]);
    const [capture] = phone.account.library.list();
    expect(capture.durationMs).toBeGreaterThan(1900);
    expect(await phone.account.actions.verify(capture)).toBe('match');
  });

  test('is entered later when the index refuses writes for a while', async ({ phone }) => {
    const { set } = phone.ports.records;
    phone.setOnline(false);
    phone.ports.records.set = () => Promise.reject(new Error('The database is locked.'));

    const saving = phone.record('audio', tone);
    await expect.poll(() => phone.account.notices.getState()).toEqual([{ kind: 'save_delayed' }]);
    expect(phone.account.library.list()).toEqual([]);
    phone.ports.records.set = set;
    phone.clock.advance(5000);

    expect(await saving).toMatchObject({ state: 'queued' });
    expect(phone.account.notices.getState()).toEqual([]);
    expect(phone.errors.splice(0)).not.toEqual([]);
  });

  test('stops and is saved just under the size limit', async ({ phone }) => {
    phone.setOnline(false);
    // Hashing 16 GiB would take this test minutes.
    phone.ports.files.sha256 = async () => sha256Of(tone);
    await phone.launch();
    await phone.account.intake.startRecording('video');
    await phone.video.feed(Buffer.from('the start of a very long video'));
    await truncate(phone.video.file(), MAX_CAPTURE_BYTES - 200 * MIB);
    phone.clock.advance(1000);

    await expect
      .poll(() => phone.account.library.list())
      .toMatchObject([{ interruptReason: 'size_limit', state: 'queued' }]);
  });

  test('that left no bytes is reported as lost', async ({ phone }) => {
    await phone.account.intake.startRecording('audio');
    expect(await phone.account.intake.stopRecording()).toBeNull();
    expect(phone.account.notices.getState()).toEqual([{ kind: 'recording_lost' }]);
    expect(await libraryFiles(phone)).toEqual([]);
  });
});

describe('the photo library', () => {
  test('gets a copy only with the switch on', async ({ phone }) => {
    await phone.shoot();
    await phone.account.settings.setCopyToPhotos(true);
    await phone.record('audio', tone);
    const copied = await phone.shoot();
    await phone.quit();
    expect(phone.photoLibrary.paths).toEqual([copied.localPath]);
  });

  test('turns the switch back off, with a notice, when access is denied or withdrawn', async ({
    phone,
  }) => {
    const { settings, notices } = phone.account;
    const outcome = () => [settings.getState().copyToPhotos, notices.getState()];
    phone.photoLibrary.allowed = false;
    await settings.setCopyToPhotos(true);
    expect(outcome()).toEqual([false, [{ kind: 'photos_denied' }]]);

    phone.photoLibrary.allowed = true;
    await settings.setCopyToPhotos(true);
    expect(outcome()).toEqual([true, []]);

    phone.photoLibrary.allowed = false;
    await phone.shoot();
    await expect.poll(outcome).toEqual([false, [{ kind: 'photos_denied' }]]);
  });

  test('takes no for an answer', async ({ phone }) => {
    const { settings } = phone.account;
    const answers = [true, false, true];
    phone.ports.photoLibrary.requestAccess = async () => answers.shift()!;
    await settings.setCopyToPhotos(true);
    await phone.shoot();
    await phone.quit();
    expect([settings.getState().copyToPhotos, answers]).toEqual([false, [true]]);
  });

  test('cannot fail a capture', async ({ phone, shows }) => {
    phone.ports.photoLibrary.add = () => Promise.reject(new Error('The library is full.'));
    await phone.account.settings.setCopyToPhotos(true);
    await shows(await phone.shoot(), { state: 'staged' });
    expect(phone.account.notices.getState()).toEqual([{ kind: 'photo_copy_failed' }]);
  });
});
