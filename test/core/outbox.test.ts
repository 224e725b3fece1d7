import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { type Capture, expiresSoon, whyNotRefile } from '@sitecairn/capture-core';
import { describe, expect } from 'vitest';
import { DAY_MS } from '../harness/api';
import { isPart } from '../harness/link';
import { isCreate, KIB, MIB, serverDisk, test } from './fixtures';

const statesOf = ({ history }: Capture) => history.map(({ state }) => state);
const backoffOf = ({ nextAttemptAt, history }: Capture) =>
  Date.parse(nextAttemptAt!) - Date.parse(history.at(-1)!.at);

test('a capture passes through each state, and the relay ends empty', async ({
  api,
  phone,
  desktop,
  shows,
}) => {
  const capture = await phone.shoot(randomBytes(3 * MIB + 17));
  await shows(capture, {
    state: 'staged',
    uploadedBytes: capture.sizeBytes,
    relayKey: expect.any(String),
  });

  await desktop.receiveAll();

  await shows(capture, {
    state: 'delivered',
    deliveredAt: expect.any(String),
    relayKey: null,
    uploadAttempts: 1,
  });
  expect(statesOf(phone.now(capture))).toEqual(['queued', 'uploading', 'staged', 'delivered']);
  await expect.poll(api.storedBytes).toBe(0);
  expect(phone.awakeHolds.size).toBe(0);
});

test('parts and captures overlap, within the bounds on requests and bytes', async ({
  phone,
  link,
}) => {
  const mostOpen = { requests: 0, uploads: 0 };
  link.always(() => {
    const open = link.exchanges.filter(
      (exchange) =>
        exchange.open && exchange.replyBytes === 0 && exchange.path.startsWith('/uploads'),
    );
    mostOpen.requests = Math.max(mostOpen.requests, open.length);
    mostOpen.uploads = Math.max(
      mostOpen.uploads,
      new Set(open.filter(isPart).map(({ path }) => path.split('/')[2])).size,
    );
    return false;
  });
  phone.setOnline(false);
  await Promise.all(Array.from({ length: 12 }, () => phone.shoot(randomBytes(3 * MIB))));

  phone.setOnline(true);

  await expect
    .poll(() => phone.account.library.summary.getState())
    .toMatchObject({ byState: { staged: 12 }, outgoingBytes: 0 });
  expect(mostOpen.requests).toSatisfy((requests: number) => requests > 2 && requests <= 16);
  expect(mostOpen.uploads).toBeGreaterThan(1);
  expect(
    link.exchanges
      .filter(isPart)
      .every(({ sizeBytes }) => sizeBytes <= MIB && sizeBytes % (64 * KIB) === 0),
  ).toBe(true);
  expect(link.partBytes()).toBe(36 * MIB);
});

test('photos queued behind a large video are staged first, and the video still finishes', async ({
  phone,
  link,
  shows,
}) => {
  phone.setOnline(false);
  const video = await phone.record('video', randomBytes(60 * MIB));
  await Promise.all(Array.from({ length: 20 }, () => phone.shoot(randomBytes(100 * KIB))));
  link.limitTo(2 * MIB);

  phone.setOnline(true);

  await expect.poll(() => phone.account.library.summary.getState().byState.staged).toBe(20);
  expect(phone.now(video).state).toBe('uploading');
  link.limitTo(Infinity);
  await shows(video, { state: 'staged' });
});

describe('waiting', () => {
  test('Pause all keeps the bytes, survives a restart, and is no attempt', async ({
    phone,
    link,
    shows,
  }) => {
    link.limitTo(512 * KIB);
    const video = await phone.record('video', randomBytes(20 * MIB));
    await expect.poll(() => phone.now(video).uploadedBytes).toBeGreaterThan(0);

    await phone.account.settings.setPaused(true);
    await shows(video, { state: 'queued', lastError: null });
    const { uploadedBytes } = phone.now(video);
    const photo = await phone.shoot();
    await phone.launch();

    expect(phone.account.transfers.getState().obstacle).toBe('paused');
    expect([
      phone.now(video).uploadedBytes,
      whyNotRefile(phone.now(photo)),
      phone.awakeHolds.size,
    ]).toEqual([uploadedBytes, null, 0]);
    link.limitTo(Infinity);
    await phone.account.settings.setPaused(false);
    await Promise.all([shows(video, { state: 'staged' }), shows(photo, { state: 'staged' })]);
  });

  test('Wi-Fi only holds uploads on mobile data', async ({ phone, shows }) => {
    await phone.account.settings.setWifiOnly(true);
    phone.network.set({ online: true, wifi: false });
    const capture = await phone.shoot();
    await phone.launch();
    expect([
      phone.account.transfers.getState().obstacle,
      phone.now(capture).uploadAttempts,
    ]).toEqual(['needs_wifi', 0]);

    phone.network.set({ online: true, wifi: true });
    await shows(capture, { state: 'staged' });
  });

  test('failures back off 5 s, 30 s, 2 min, 10 min, then hourly, and signal ends the wait', async ({
    phone,
    link,
    shows,
  }) => {
    serverDisk.full = true;
    const capture = await phone.shoot();
    const delays = [];
    for (let attempt = 1; attempt <= 6; attempt += 1) {
      phone.clock.advance(delays.at(-1) ?? 0);
      await shows(capture, { state: 'failed', uploadAttempts: attempt });
      delays.push(backoffOf(phone.now(capture)));
    }
    serverDisk.full = false;
    expect(delays).toEqual([5_000, 30_000, 120_000, 600_000, 3_600_000, 3_600_000]);

    await phone.launch();
    expect([
      phone.now(capture).state,
      link.exchanges.filter(isCreate).length,
      phone.awakeHolds.size,
    ]).toEqual(['failed', 6, 0]);
    phone.setOnline(false);
    phone.setOnline(true);
    await shows(capture, { state: 'staged' });
  });

  test('a clock that is set back does not stretch a backoff', async ({ phone, shows }) => {
    serverDisk.full = true;
    const capture = await phone.shoot();
    await shows(capture, { state: 'failed' });
    serverDisk.full = false;

    phone.clock.set(phone.clock.now() - 365 * DAY_MS);
    phone.clock.advance(5000);

    await shows(capture, { state: 'staged' });
  });
});

describe('a digest that does not match', () => {
  test('fails as "integrity", and the whole file is sent again', async ({
    phone,
    link,
    desktop,
    shows,
  }) => {
    void link.once(isPart, { request: { kind: 'flip', atByte: 10 } });
    const capture = await phone.shoot(randomBytes(300 * KIB));
    await shows(capture, { state: 'failed', lastError: 'integrity', uploadedBytes: 0 });
    expect(await desktop.listRelay()).toEqual([]);

    phone.clock.advance(5000);

    await shows(capture, { state: 'staged', lastError: null });
    expect(link.partBytes()).toBe(2 * capture.sizeBytes);
    expect(await desktop.receiveAll()).toHaveLength(1);
  });

  test('backs off further each time, though every try makes progress', async ({
    phone,
    link,
    shows,
  }) => {
    link.always((exchange) => isPart(exchange) && { request: { kind: 'flip', atByte: 10 } });
    const capture = await phone.shoot();
    await shows(capture, { state: 'failed', uploadAttempts: 1 });
    phone.clock.advance(5000);
    await shows(capture, { state: 'failed', uploadAttempts: 2 });
    expect(backoffOf(phone.now(capture))).toBe(30_000);
  });

  test('stops for good when the file on the phone has changed', async ({ phone, link, shows }) => {
    phone.setOnline(false);
    const capture = await phone.shoot();
    await writeFile(phone.fileOf(capture), randomBytes(capture.sizeBytes));
    phone.setOnline(true);
    await shows(capture, { lastError: 'integrity' });

    phone.clock.advance(5000);

    await shows(capture, {
      state: 'failed',
      lastError: 'file_changed',
      nextAttemptAt: null,
      sha256: capture.sha256,
    });
    expect(link.partBytes()).toBe(capture.sizeBytes);
  });
});

describe('the server', () => {
  test('with a full disk gives its reason, and keeps what it received', async ({
    phone,
    link,
    shows,
  }) => {
    link.limitTo(MIB);
    const capture = await phone.record('video', randomBytes(30 * MIB));
    await expect.poll(() => phone.now(capture).uploadedBytes).toBeGreaterThan(0);
    serverDisk.full = true;
    await shows(capture, { state: 'failed', lastError: 'server_disk_full' });
    const { uploadedBytes } = phone.now(capture);
    const requestsBefore = link.exchanges.length;

    serverDisk.full = false;
    link.limitTo(Infinity);
    await phone.account.actions.retry([capture.id]);

    await shows(capture, { state: 'staged' });
    const resent = link.exchanges.slice(requestsBefore).filter(isPart);
    expect(resent.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)).toBeLessThanOrEqual(
      capture.sizeBytes - uploadedBytes,
    );
  });

  test('loses a staged object, and the phone sends it again', async ({
    api,
    phone,
    desktop,
    shows,
  }) => {
    const capture = await phone.shoot();
    await shows(capture, { state: 'staged' });
    await api.loseBlobs();
    await expect(desktop.receiveAll()).rejects.toThrow();

    await shows(capture, { state: 'failed', lastError: 'vanished' });
    phone.clock.advance(5000);
    await shows(capture, { state: 'staged' });
    expect(await desktop.receiveAll()).toHaveLength(1);
  });

  test('expires a capture after 30 days, and only Retry sends it again', async ({
    api,
    phone,
    desktop,
    shows,
  }) => {
    const capture = await phone.shoot();
    await shows(capture, { state: 'staged' });
    expect(
      [22, 24].map((days) => expiresSoon(phone.now(capture), Date.now() + days * DAY_MS)),
    ).toEqual([false, true]);

    api.clock.advance(30 * DAY_MS + 1000);
    await api.purge();

    await shows(capture, {
      state: 'failed',
      lastError: 'expired',
      nextAttemptAt: null,
      uploadedBytes: 0,
    });
    phone.setOnline(true);
    await phone.launch();
    expect(phone.now(capture)).toMatchObject({ state: 'failed', uploadAttempts: 1 });

    await phone.account.actions.retry([capture.id]);
    await shows(capture, { state: 'staged' });
    expect(await desktop.receiveAll()).toHaveLength(1);
  });
});
