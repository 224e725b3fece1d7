import { randomUUID } from 'node:crypto';
import { createApiClient } from '@sitecairn/api-client';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../harness/api';
import { blobsOf, JPEG, newOwner, newSubscriber, refused, useApi } from './support';

const api = useApi();
const visitor = (baseUrl = api.url) => createApiClient({ baseUrl });
const newAddress = () => `${randomUUID()}@example.com`;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function mailedCode() {
  const email = newAddress();
  await visitor().requestCode(email);
  return { email, code: api.latestCode(email) };
}

test('an address and a code are taken as people type them', async () => {
  const first = await api.signIn('ana@example.com');
  await visitor().requestCode('  Ana@Example.COM ');
  const code = api.latestCode('ana@example.com');
  const { user } = await visitor().signIn(
    'ANA@example.com ',
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  );
  expect(user).toEqual(first.user);
  expect(user).toMatchObject({
    subscriptionActive: false,
    storageQuotaBytes: 0,
    calendarConsent: false,
  });
});

test('a code works once, even when two sign-ins race', async () => {
  const { email, code } = await mailedCode();
  const results = await Promise.allSettled([1, 2, 3].map(() => visitor().signIn(email, code)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await mailedCode(), await mailedCode()];
  api.clock.advance(8 * 60_000);
  await visitor().signIn(early.email, early.code);
  api.clock.advance(2 * 60_000);
  await refused(visitor().signIn(late.email, late.code), 'invalid_code');
});

test.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong tries the right code is %s', async (tries, status) => {
  const { email, code } = await mailedCode();
  await Promise.all(
    Array.from({ length: tries }, () =>
      refused(visitor().signIn(email, otherThan(code)), 'invalid_code'),
    ),
  );
  expect(await Promise.allSettled([visitor().signIn(email, code)])).toMatchObject([{ status }]);
});

test('an address gets five codes an hour, counted across nodes', async () => {
  const node = await api.startNode();
  onTestFinished(() => node.close());
  const email = newAddress();
  for (const url of [api.url, node.url, api.url, node.url, api.url])
    await visitor(url).requestCode(email);
  await expect(visitor(node.url).requestCode(email)).rejects.toMatchObject({
    code: 'rate_limited',
    retryAt: expect.any(String),
  });
  expect(api.mailbox.list().filter(({ to }) => to === email)).toHaveLength(5);
  api.clock.advance(3_600_000);
  await visitor().requestCode(email);
});

test('a client is limited by its real address, whatever it claims in X-Forwarded-For', async () => {
  const proxied = await api.startNode({ trustedProxies: 1 });
  onTestFinished(() => proxied.close());
  onTestFinished(() => api.clock.advance(3_600_000));
  const statusFrom = async (url: string, path: string, forwardedFor: string) => {
    const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor };
    const body = JSON.stringify({ email: newAddress(), code: '123456' });
    return (await fetch(url + path, { method: 'POST', headers, body })).status;
  };
  for (const [path, usual] of [
    ['/auth/code', 204],
    ['/auth/signin', 400],
  ] as const) {
    expect(await statusFrom(api.url, path, '192.0.2.1')).toBe(usual);
    expect(await statusFrom(proxied.url, path, '192.0.2.1')).toBe(usual);
    await api.query('update rate_limits set used = 1000');
    expect(await statusFrom(api.url, path, '192.0.2.2')).toBe(429);
    expect(await statusFrom(proxied.url, path, '192.0.2.2, 192.0.2.1')).toBe(429);
    expect(await statusFrom(proxied.url, path, '192.0.2.1, 192.0.2.3')).toBe(usual);
  }
});

test('an office of sixty signs in from one address', async () => {
  const accounts = await Promise.all(Array.from({ length: 60 }, () => api.signIn()));
  expect(new Set(accounts.map(({ user }) => user.id)).size).toBe(60);
});

test('a mail outage is named, costs none of the five codes and leaves the earlier one valid', async () => {
  const { email, code } = await mailedCode();
  api.mailbox.setAccepting(false);
  for (let i = 0; i < 6; i++) await refused(visitor().requestCode(email), 'mail_unavailable');
  api.mailbox.setAccepting(true);
  await visitor().signIn(email, code);
  await visitor().requestCode(email);
});

test('codes and tokens are stored hashed', async () => {
  const { token } = await api.signIn();
  const { code } = await mailedCode();
  const stored = JSON.stringify([
    await api.query('table sessions'),
    await api.query('table sign_in_codes'),
  ]);
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(`"${code}"`);
});

test('signing out revokes that token alone', async () => {
  const email = newAddress();
  const [phone, desktop] = [await api.signIn(email), await api.signIn(email)];
  await phone.client.signOut();
  await refused(phone.client.getUser(), 'unauthorized');
  expect(await desktop.client.getUser()).toEqual(desktop.user);
});

test('a sign-in lasts 90 days from its last use', async () => {
  const { client } = await api.signIn();
  for (const days of [89, 89]) {
    api.clock.advance(days * DAY_MS);
    await client.getUser();
  }
  api.clock.advance(90 * DAY_MS);
  await refused(client.getUser(), 'unauthorized');
});

test("deleting an account erases its rows and bytes, and nobody else's", async () => {
  const [leaver, stayer] = [await newSubscriber(api), await newOwner(api)];
  const [gone, kept] = [leaver.shoot(), stayer.shoot()];
  await Promise.all([leaver.stage(gone), stayer.stage(kept)]);
  await leaver.client.requestBackup(gone.record.captureId);
  await leaver.client.putThumbnail(gone.record.captureId, JPEG);
  const { previewUrl } = await leaver.client.getCloudFile(gone.record.captureId);

  await leaver.client.deleteUser();

  await refused(leaver.client.getUser(), 'unauthorized');
  expect((await fetch(previewUrl)).status).toBe(404);
  expect(await api.blobFiles()).toEqual(await blobsOf(api, kept));
  expect(await api.query('table thumbnails')).toEqual([]);
  for (const { tablename } of await api.query(
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    expect(JSON.stringify(await api.query(`table ${tablename}`))).not.toMatch(
      new RegExp(`${leaver.user.id}|${leaver.user.email}`),
    );
  }
  expect((await api.signIn(leaver.user.email!)).user.id).not.toBe(leaver.user.id);
});
