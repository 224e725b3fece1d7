import { randomBytes } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  type Capture,
  createCore,
  TEMPORARY_PROJECT_ID,
  whyNotRefile,
} from '@sitecairn/capture-core';
import { expect, vi } from 'vitest';
import { sample } from '../harness/node-ports';
import type { HeadlessPhone } from '../harness/phone';
import { isCreate, launchCopyOf, sha256Of, test } from './fixtures';

async function rowKeyOf(phone: HeadlessPhone, { id }: Capture) {
  return (await phone.ports.records.keys()).find((key) => key.endsWith(id))!;
}

test('a kill in each resting state leaves the first relaunch to carry on', async ({
  phone,
  link,
  desktop,
  shows,
}) => {
  const delivered = await phone.shoot();
  await shows(delivered, { state: 'staged' });
  await desktop.receiveAll();
  const staged = await phone.shoot();
  await Promise.all([shows(delivered, { state: 'delivered' }), shows(staged, { state: 'staged' })]);
  const lift = link.always((exchange) => isCreate(exchange) && { pageStatus: 502 });
  const failed = await phone.shoot();
  await shows(failed, { state: 'failed' });
  phone.setOnline(false);
  lift();
  const queued = await phone.shoot();
  await phone.account.settings.setActiveProject(TEMPORARY_PROJECT_ID);
  const held = await phone.shoot();
  await shows(held, { hasThumbnail: true });

  const relaunched = await launchCopyOf(phone);
  relaunched.setOnline(true);

  await expect
    .poll(() => [delivered, staged, failed, queued, held].map((one) => relaunched.now(one).state))
    .toEqual(['delivered', 'staged', 'staged', 'staged', 'held']);
  expect(await desktop.receiveAll()).toHaveLength(3);
});

test('a clean launch shows no report', async ({ phone }) => {
  await phone.shoot();
  await phone.record('audio', sample('tone.aac'));
  await phone.launch();
  expect(phone.account.recovery.getState()).toEqual([]);
});

test('power lost 90 minutes into a recording costs less than 5 seconds', async ({
  phone,
  projectId,
}) => {
  const loopMs = (131 * 1024) / 44.1;
  const loops = Math.ceil((90 * 60_000) / loopMs);
  const recorded = Buffer.concat(Array(loops).fill(sample('tone.aac')));
  await phone.account.intake.startRecording('audio');
  await phone.microphone.feed(Buffer.concat([recorded.subarray(0, -8192), Buffer.alloc(8192)]));

  const { recovery, library, actions } = (await launchCopyOf(phone)).account;

  const [capture] = library.list();
  expect(capture).toMatchObject({
    projectId,
    state: 'queued',
    interruptReason: 'finalised_after_exit',
  });
  expect(loops * loopMs - capture.durationMs!).toSatisfy(
    (missingMs: number) => missingMs > 0 && missingMs < 5000,
  );
  expect(recovery.getState()).toMatchObject([
    { outcome: 'partial', recoveredDurationMs: capture.durationMs, seen: false },
  ]);
  expect(await actions.verify(capture)).toBe('match');
});

test('a cut file of an unknown format is kept byte for byte', async ({ phone }) => {
  const bytes = randomBytes(5000);
  await phone.account.intake.startRecording('video');
  await phone.video.feed(bytes.fill(1, 0, 8));

  const { recovery, library } = (await launchCopyOf(phone)).account;

  expect(library.list()).toMatchObject([
    { sha256: sha256Of(bytes), interruptReason: 'unfinished_after_exit' },
  ]);
  expect(recovery.getState()).toMatchObject([{ outcome: 'partial', recoveredDurationMs: null }]);
});

test('a recording that left no bytes is reported as lost until the report is dismissed', async ({
  phone,
}) => {
  await phone.account.intake.startRecording('audio');
  const copy = await launchCopyOf(phone);

  await copy.launch();
  expect(copy.account.recovery.getState()).toMatchObject([
    { outcome: 'lost', projectName: 'Harbour survey' },
  ]);
  await copy.account.recovery.dismiss();
  await copy.launch();
  expect(copy.account.recovery.getState()).toEqual([]);
});

test('everything opens and verifies after the root folder moves', async ({ phone }) => {
  const captures = [await phone.shoot(), await phone.record('audio', sample('tone.aac'))];
  await phone.quit();
  const moved = await launchCopyOf(phone);
  await rm(phone.root, { recursive: true });

  for (const capture of captures) {
    expect(await moved.account.actions.verify(moved.now(capture))).toBe('match');
    expect(sha256Of(await readFile(new URL(moved.account.library.mediaUri(capture)!)))).toBe(
      capture.sha256,
    );
  }
});

test('a wiped index is rebuilt offline, with the original digests and states', async ({
  phone,
  desktop,
  shows,
  projectId,
}) => {
  const delivered = await phone.shoot();
  await shows(delivered, { state: 'staged' });
  await desktop.receiveAll();
  await shows(delivered, { state: 'delivered', hasThumbnail: true });
  await phone.account.actions.freeUpSpace();
  const staged = await phone.shoot();
  await shows(staged, { state: 'staged' });
  phone.setOnline(false);
  const tampered = await phone.shoot();
  await phone.account.actions.refile([tampered.id], TEMPORARY_PROJECT_ID);
  await phone.quit();

  await writeFile(phone.fileOf(tampered), 'other bytes');
  await phone.ports.records.removeMany(await phone.ports.records.keys());
  await phone.launch();

  expect(phone.now(delivered)).toMatchObject({
    state: 'delivered',
    localFile: 'deleted',
    hasThumbnail: true,
    projectId,
  });
  expect(phone.now(tampered)).toMatchObject({ state: 'held', sha256: tampered.sha256 });
  expect(await phone.account.actions.verify(tampered)).toBe('mismatch');
  expect(whyNotRefile(phone.now(staged))).toBe('upload_started');

  phone.setOnline(true);
  await shows(staged, { state: 'staged' });
  expect(await desktop.listRelay()).toHaveLength(1);
});

test('a row that is damaged, or that the store cannot read, is rebuilt', async ({ phone }) => {
  const { records } = phone.ports;
  phone.setOnline(false);
  const captures = [await phone.shoot(), await phone.shoot(), await phone.shoot()];
  await phone.quit();
  await records.set(await rowKeyOf(phone, captures[0]), '{"version":1,"val');
  const [{ getMany }, unreadable] = [records, await rowKeyOf(phone, captures[1])];
  records.getMany = (keys) =>
    keys.includes(unreadable) ? Promise.reject(new Error('I/O error')) : getMany(keys);

  await phone.launch();

  expect(captures.map((capture) => phone.now(capture).sha256)).toEqual(
    captures.map(({ sha256 }) => sha256),
  );
  expect(phone.account.recovery.getState()).toEqual([]);
});

test('a file with neither row nor record is adopted into Temporary', async ({ phone }) => {
  const neighbour = await phone.shoot();
  await writeFile(join(dirname(phone.fileOf(neighbour)), 'IMG_0001.jpg'), sample('photo.jpg'));
  await phone.launch();
  await phone.launch();

  expect(phone.account.library.list().filter(({ id }) => id !== neighbour.id)).toMatchObject([
    {
      state: 'held',
      type: 'photo',
      sha256: sha256Of(sample('photo.jpg')),
      interruptReason: 'found_without_record',
    },
  ]);
});

test('a failed capture in Temporary becomes held, and can be refiled', async ({
  phone,
  projectId,
  shows,
}) => {
  await phone.account.settings.setActiveProject(TEMPORARY_PROJECT_ID);
  const capture = await phone.shoot();
  await phone.quit();
  const failed = { ...capture, state: 'failed', lastError: 'refused', uploadAttempts: 3 };
  await phone.ports.records.set(
    await rowKeyOf(phone, capture),
    JSON.stringify({ version: 1, value: failed }),
  );

  await phone.launch();

  expect(phone.now(capture)).toMatchObject({ state: 'held', uploadAttempts: 0, lastError: null });
  await phone.account.actions.refile([capture.id], projectId);
  await shows(capture, { state: 'staged' });
});

test('a queued capture whose file has gone says so', async ({ phone }) => {
  phone.setOnline(false);
  const capture = await phone.shoot();
  await rm(phone.fileOf(capture));
  await phone.launch();
  expect(phone.now(capture)).toMatchObject({
    state: 'failed',
    lastError: 'file_missing',
    localFile: 'missing',
  });
});

test.for(['the screens are idle', 'a second has passed'])(
  'the library is first read once %s',
  async (moment, { phone }) => {
    const capture = await phone.shoot();
    await phone.quit();
    const waiting = new Map<string, () => void>();
    const { activity, clock, records } = phone.ports;
    const keys = vi.fn(records.keys);
    const core = createCore({
      ...phone.ports,
      records: { ...records, keys },
      activity: { ...activity, whenIdle: (run) => waiting.set('the screens are idle', run) },
      clock: {
        ...clock,
        after(delayMs, run) {
          if (delayMs !== 1000 || waiting.size > 0) return clock.after(delayMs, run);
          waiting.set('a second has passed', run);
          return () => {};
        },
      },
    });

    await core.start();
    const session = core.session.getState();
    if (session.status !== 'signed_in') throw new Error('The sign-in was not kept.');
    expect(keys).not.toHaveBeenCalled();
    waiting.get(moment)!();
    await session.account.launched;
    expect(session.account.library.get(capture.id)?.sha256).toBe(capture.sha256);
    await core.stop();
  },
);

test('the camera is ready without waiting for 10,000 captures', async ({ phone }) => {
  const { records } = phone.ports;
  phone.setOnline(false);
  const first = await phone.shoot();
  const key = await rowKeyOf(phone, first);
  await phone.quit();
  const old = { ...first, state: 'delivered', localFile: 'deleted' };
  const rows = new Map(
    Array.from({ length: 10_000 }, (_, index) => [
      `${key}-${index}`,
      JSON.stringify({ version: 1, value: { ...old, id: `${first.id}-${index}` } }),
    ]),
  );
  let finishReading = () => {};
  const reading = new Promise<void>((resolve) => (finishReading = resolve));
  const core = createCore({
    ...phone.ports,
    records: {
      ...records,
      keys: () => reading.then(async () => [...(await records.keys()), ...rows.keys()]),
      getMany: async (keys) =>
        (await records.getMany(keys)).map((value, index) => value ?? rows.get(keys[index]) ?? null),
    },
  });

  await core.start();
  const session = core.session.getState();
  if (session.status !== 'signed_in') throw new Error('The sign-in was not kept.');
  const { intake, library, launched } = session.account;
  await intake.takePhoto();
  expect(library.summary.getState().loaded).toBe(false);

  finishReading();
  await launched;
  expect(library.summary.getState()).toMatchObject({
    total: 10_002,
    byState: { queued: 2, delivered: 10_000 },
  });
  await core.stop();
});
