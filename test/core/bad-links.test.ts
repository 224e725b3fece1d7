import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';
import { isPart, LOST_REPLY } from '../harness/link';
import { isComplete, isCreate, KIB, launchCopyOf, MIB, test } from './fixtures';

const STALL = { request: { kind: 'stall', atByte: 1000 } } as const;
const calls = [
  ['create', isCreate],
  ['a part', isPart],
  ['complete', isComplete],
] as const;

test('a half-open part blocks nothing once the phone reconnects', async ({
  phone,
  link,
  desktop,
  shows,
}) => {
  const stalled = link.once(isPart, STALL);
  const capture = await phone.shoot(randomBytes(MIB));
  await stalled;

  phone.network.set({ online: true, wifi: false });

  await shows(capture, { state: 'staged', uploadAttempts: 2 });
  expect(phone.now(capture).history.map(({ state }) => state)).not.toContain('failed');
  expect(await desktop.receiveAll()).toHaveLength(1);
});

test('a request that the server stops reading is given up within a minute, and repeated', async ({
  phone,
  link,
  shows,
}) => {
  const stalled = link.once(isPart, STALL);
  const capture = await phone.shoot(randomBytes(40 * KIB));
  const request = await stalled;

  phone.clock.advance(50_000);

  await shows(capture, { state: 'staged' });
  expect(link.exchanges.filter(isPart).map(({ path }) => path)).toEqual([
    request.path,
    request.path,
  ]);
});

test('an upload that keeps stalling fails, and holds up no other', async ({
  phone,
  link,
  shows,
}) => {
  let stuckUpload: string | undefined;
  link.always(
    (exchange) =>
      isPart(exchange) &&
      (stuckUpload ??= exchange.path.split('/')[2]) === exchange.path.split('/')[2] &&
      STALL,
  );
  const stuck = await phone.shoot(randomBytes(5 * MIB));
  await expect.poll(() => stuckUpload).toBeDefined();

  await shows(await phone.shoot(randomBytes(MIB)), { state: 'staged' });

  await expect
    .poll(() => {
      phone.clock.advance(2000);
      return phone.now(stuck).lastError;
    })
    .toBe('stalled');
});

test('after a part is cut midway, only the missing bytes are sent again', async ({
  phone,
  link,
  desktop,
  shows,
}) => {
  const cut = link.once((exchange) => isPart(exchange) && exchange.sizeBytes >= 192 * KIB, {
    request: { kind: 'cut', atByte: 128 * KIB + 500 },
  });
  const shown: number[] = [];
  phone.account.library.watchAll(({ uploadedBytes }) => void shown.push(uploadedBytes));

  const capture = await phone.record('video', randomBytes(20 * MIB));
  await cut;

  await shows(capture, { state: 'staged', uploadAttempts: 1 });
  expect(link.partBytes() - capture.sizeBytes).toBeLessThanOrEqual(128 * KIB + 500);
  expect(shown).toEqual(shown.toSorted((a, b) => a - b));
  expect(await desktop.receiveAll()).toHaveLength(1);
});

test.for(calls)(
  'a lost reply to %s gives one file and no resend',
  async ([, matches], { phone, link, desktop, shows }) => {
    const lost = link.once(matches, LOST_REPLY);
    const capture = await phone.shoot(randomBytes(500 * KIB));
    await lost;

    await shows(capture, { state: 'staged', uploadAttempts: 1 });
    expect(link.partBytes()).toBe(capture.sizeBytes);
    expect(await desktop.receiveAll()).toHaveLength(1);
  },
);

test.for(calls)(
  'killed while waiting for the reply to %s, the first relaunch carries on',
  async ([, matches], { phone, link, desktop }) => {
    const waiting = link.once(matches, { reply: { kind: 'stall', atByte: 0 } });
    const capture = await phone.record('audio', randomBytes(40 * KIB));
    await waiting;
    expect(phone.now(capture).state).toBe('uploading');

    const relaunched = await launchCopyOf(phone);
    await phone.quit();
    expect(relaunched.now(capture)).toMatchObject({ state: 'queued', uploadAttempts: 1 });

    relaunched.setOnline(true);
    await expect.poll(() => relaunched.now(capture).state).toBe('staged');
    await relaunched.quit();
    expect(await desktop.receiveAll()).toHaveLength(1);
    await relaunched.launch();
    await expect.poll(() => relaunched.now(capture).state).toBe('delivered');
  },
);

test.for([
  ['answers 413 in HTML', { pageStatus: 413 }],
  ['hangs up', { request: { kind: 'cut', atByte: 0 } }],
] as const)(
  'behind a proxy that caps bodies at 256 KiB and %s, requests shrink',
  async ([, refusal], { phone, link, shows }) => {
    link.always(({ sizeBytes }) => sizeBytes > 256 * KIB && refusal);
    const capture = await phone.record('video', randomBytes(20 * MIB));

    await shows(capture, { state: 'staged', backupState: 'none' });
    expect(link.exchanges.some(({ sizeBytes }) => sizeBytes > 256 * KIB)).toBe(true);
    expect(phone.account.notices.getState()).toEqual([]);
  },
);

test.for([200, 401])(
  'a Wi-Fi login page that answers %i advances nothing and ends no sign-in',
  async (pageStatus, { phone, link, projectId, shows }) => {
    const passLogin = link.always(() => ({ pageStatus }));
    phone.setOnline(true);
    const capture = await phone.shoot();

    await shows(capture, { state: 'failed', lastError: 'blocked', uploadedBytes: 0 });
    await phone.launch();
    await expect(phone.account.projects.refresh()).rejects.toMatchObject({ code: 'foreign_reply' });
    await expect.poll(() => phone.account.transfers.getState().serverAnswers).toBe(false);
    expect(phone.account.projects.getState()).toMatchObject([{ id: projectId }]);

    passLogin();
    phone.clock.advance(5000);
    await shows(capture, { state: 'staged' });
  },
);

test('news that was overtaken on its way does not take Staged back', async ({
  phone,
  link,
  desktop,
  shows,
}) => {
  let deliverNews = () => {};
  const holdReply = new Promise<void>((resolve) => (deliverNews = resolve));
  const completing = link.once(isComplete, { request: { kind: 'stall', atByte: 0 } });
  phone.foreground.set(false);
  const capture = await phone.shoot();
  await completing;
  const asked = link.once(({ path }) => path.startsWith('/captures'), { holdReply });
  phone.foreground.set(true);
  await asked;
  await phone.account.profile.refresh();

  phone.clock.advance(50_000);
  await shows(capture, { state: 'staged' });
  deliverNews();
  await desktop.receiveAll();

  await shows(capture, { state: 'delivered' });
  expect(phone.now(capture).history.map(({ state }) => state)).toEqual([
    'queued',
    'uploading',
    'staged',
    'delivered',
  ]);
});
