import { randomBytes } from 'node:crypto';
import { appendFile } from 'node:fs/promises';
import { cloudAccessOf, TEMPORARY_PROJECT_ID, whyNotRetry } from '@sitecairn/capture-core';
import { lapseSubscription, nearlyFillStorage } from '@sitecairn/dev/server/accounts';
import { expect } from 'vitest';
import { DAY_MS } from '../harness/api';
import { type Exchange, isPart, LOST_REPLY } from '../harness/link';
import { KIB, MIB, sha256Of, test as unsubscribed } from './fixtures';

const isBackupRequest = ({ method, path }: Exchange) =>
  method === 'POST' && path.startsWith('/backup/');

const test = unsubscribed.extend<{ subscribed: void }>({
  subscribed: [
    async ({ api, owner, phone }, use) => {
      await api.subscribe(owner);
      await phone.account.profile.refresh();
      await use();
    },
    { auto: true },
  ],
});

test('with default settings, a subscriber leaves no bytes on the server', async ({
  api,
  phone,
  link,
  desktop,
  shows,
}) => {
  const capture = await phone.shoot();
  await shows(capture, { state: 'staged' });
  await desktop.receiveAll();
  await shows(capture, { state: 'delivered', backupState: 'none' });
  await expect.poll(api.storedBytes).toBe(0);
  expect(link.exchanges.filter(isBackupRequest)).toEqual([]);
});

unsubscribed('the switch stays off without a subscription', async ({ phone }) => {
  await expect(phone.account.settings.setCloudBackup(true)).rejects.toMatchObject({
    code: 'subscription_required',
  });
  expect(phone.account.settings.getState().cloudBackup).toBe(false);
});

test('bytes travel once and are charged once, and the backup outlives receipt', async ({
  phone,
  link,
  desktop,
  shows,
}) => {
  const { cloud, profile, settings } = phone.account;
  await settings.setCloudBackup(true);
  void link.once(isBackupRequest, LOST_REPLY);

  const capture = await phone.shoot(randomBytes(MIB));
  await shows(capture, { state: 'staged' });
  await desktop.receiveAll();

  await shows(capture, { state: 'delivered', backupState: 'stored', backupHasThumbnail: true });
  expect(link.partBytes()).toBe(capture.sizeBytes);
  const file = await cloud.getFile(capture.id);
  expect(sha256Of(await (await fetch(file.previewUrl)).bytes())).toBe(capture.sha256);
  expect((await fetch(file.thumbnailUrl!)).ok).toBe(true);
  await expect.poll(() => profile.getState().storageUsedBytes).toBe(capture.sizeBytes);
});

test('turning it on backs up earlier captures with no second delivery, and never a held one', async ({
  phone,
  link,
  desktop,
  shows,
}) => {
  const delivered = await phone.shoot(randomBytes(300 * KIB));
  await shows(delivered, { state: 'staged' });
  await desktop.receiveAll();
  const staged = await phone.shoot();
  await Promise.all([shows(staged, { state: 'staged' }), shows(delivered, { state: 'delivered' })]);
  await phone.account.settings.setActiveProject(TEMPORARY_PROJECT_ID);
  const held = await phone.shoot();
  const { history } = phone.now(delivered);

  await phone.account.settings.setCloudBackup(true);

  await Promise.all([
    shows(staged, { backupState: 'stored' }),
    shows(delivered, { backupState: 'stored', history }),
  ]);
  expect(await desktop.listRelay()).toMatchObject([{ capture: { captureId: staged.id } }]);
  expect(link.partBytes()).toBe(2 * delivered.sizeBytes + staged.sizeBytes);
  expect(link.exchanges.filter(({ path }) => path.includes(held.id))).toEqual([]);
});

test('full storage is reported while delivery goes on, and making room resumes it', async ({
  api,
  owner,
  phone,
  shows,
}) => {
  const { cloud, notices, profile, settings } = phone.account;
  await settings.setCloudBackup(true);
  const first = await phone.shoot(randomBytes(300 * KIB));
  await shows(first, { backupState: 'stored' });
  await nearlyFillStorage(api.databaseUrl, owner.user.email!, 1000);

  const second = await phone.shoot(randomBytes(200 * KIB));

  await shows(second, { state: 'staged', backupState: 'storage_full' });
  expect(notices.getState()).toEqual([{ kind: 'storage_full' }]);

  await profile.refresh();
  await cloud.remove(first.id);
  await shows(second, { backupState: 'stored' });
  await phone.launch();
  expect(phone.now(first).backupState).toBe('declined');
  expect(
    (await owner.client.listCloudFiles({})).files.map(({ capture }) => capture.captureId),
  ).not.toContain(first.id);
});

test('a deleted backup comes back when the user asks', async ({ phone, shows }) => {
  await phone.account.settings.setCloudBackup(true);
  const capture = await phone.shoot();
  await shows(capture, { backupHasThumbnail: true });
  await phone.account.cloud.remove(capture.id);

  await phone.account.cloud.backUpAgain(capture.id);

  await shows(capture, { backupState: 'stored' });
});

test('a backup request that hangs does not hold up delivery', async ({ phone, link, shows }) => {
  await phone.account.settings.setCloudBackup(true);
  link.always((exchange) => isBackupRequest(exchange) && { request: { kind: 'stall', atByte: 0 } });
  await shows(await phone.shoot(), { state: 'staged', backupKey: null });
});

test('switching it off mid-upload stores nothing', async ({ owner, phone, link, shows }) => {
  let finishPart = () => {};
  void link.once(isPart, { holdReply: new Promise<void>((resolve) => (finishPart = resolve)) });
  await phone.account.settings.setCloudBackup(true);
  const capture = await phone.shoot();
  await expect.poll(owner.client.getUser).toMatchObject({ storageUsedBytes: capture.sizeBytes });

  await phone.account.settings.setCloudBackup(false);
  finishPart();

  await shows(capture, { state: 'staged', backupState: 'none' });
  expect(await owner.client.getUser()).toMatchObject({ storageUsedBytes: 0 });
});

test('a file that has changed on the phone is not sent, and holds no space', async ({
  owner,
  phone,
  link,
  desktop,
  shows,
}) => {
  const capture = await phone.shoot();
  await shows(capture, { state: 'staged' });
  await desktop.receiveAll();
  await appendFile(phone.fileOf(capture), 'x');
  const asked = link.once(isBackupRequest, {});

  await phone.account.settings.setCloudBackup(true);

  await asked;
  await shows(capture, { backupState: 'none' });
  await expect.poll(owner.client.getUser).toMatchObject({ storageUsedBytes: 0 });
  expect(link.partBytes()).toBe(capture.sizeBytes);
});

test('on a lapse, backup stops and files stay viewable', async ({ api, owner, phone, shows }) => {
  const { cloud, profile, settings } = phone.account;
  await settings.setCloudBackup(true);
  const before = await phone.shoot();
  await shows(before, { backupState: 'stored' });

  await lapseSubscription(api.databaseUrl, owner.user.email!, api.clock.now());
  const after = await phone.shoot();

  await shows(after, { state: 'staged', backupState: 'none' });
  await expect.poll(() => cloudAccessOf(profile.getState(), settings.getState())).toBe('read_only');
  expect((await cloud.listFiles({})).files).toMatchObject([{ capture: { captureId: before.id } }]);
});

test('the local copy stays when another phone has just deleted the backup', async ({
  owner,
  phone,
  shows,
}) => {
  await phone.account.settings.setCloudBackup(true);
  const capture = await phone.shoot();
  await shows(capture, { state: 'staged', backupHasThumbnail: true });
  phone.foreground.set(false);
  await owner.client.deleteBackup(capture.id);

  await expect(phone.account.actions.deleteLocal(phone.now(capture))).rejects.toMatchObject({
    code: 'only_copy',
  });

  phone.foreground.set(true);
  await shows(capture, { backupState: 'declined', localFile: 'present' });
});

test('without its local copy, a staged capture is still delivered and an expired one ends', async ({
  api,
  owner,
  phone,
  desktop,
  shows,
}) => {
  const { actions, cloud, settings } = phone.account;
  await api.subscribe(owner, 60);
  await settings.setCloudBackup(true);
  const expired = await phone.shoot();
  await shows(expired, { state: 'staged' });
  api.clock.advance(30 * DAY_MS + 1000);
  await api.purge();
  const staged = await phone.shoot();
  await Promise.all([
    shows(expired, { lastError: 'expired', backupState: 'stored' }),
    shows(staged, { state: 'staged', backupState: 'stored' }),
  ]);

  await actions.deleteLocal(phone.now(expired));
  await actions.deleteLocal(phone.now(staged));
  await desktop.receiveAll();

  await shows(staged, { state: 'delivered', localFile: 'deleted' });
  expect(phone.now(expired)).toMatchObject({
    state: 'failed',
    lastError: 'local_deleted',
    nextAttemptAt: null,
  });
  expect(whyNotRetry(phone.now(expired))).toBe('no_local_file');
  expect([
    cloud.isLastCopy(await cloud.getFile(expired.id)),
    cloud.isLastCopy(await cloud.getFile(staged.id)),
  ]).toEqual([true, false]);
});
