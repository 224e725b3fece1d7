import { randomBytes } from 'node:crypto';
import { wireRecordOf } from '@sitecairn/capture-core';
import { nearlyFillStorage } from '@sitecairn/dev/server/accounts';
import { describe, expect } from 'vitest';
import { DAY_MS } from '../harness/api';
import type { Exchange, Link } from '../harness/link';
import type { HeadlessPhone } from '../harness/phone';
import { isComplete, KIB, test as base } from './fixtures';

// Requests, replies and the status feed travel apart, so any of them can overtake another.

const test = base.extend<{ subscribed: void }>({
  subscribed: [
    async ({ api, owner, phone }, use) => {
      await api.subscribe(owner, 365).then(phone.account.profile.refresh);
      await use();
    },
    { auto: true },
  ],
});

/** Resolves once the server has answered, with the function that lets the reply through. */
function holdNextReply(link: Link, matches: (exchange: Exchange) => boolean) {
  return new Promise<() => void>((answered) => {
    void link.once(matches, { holdReply: () => new Promise<void>(answered) });
  });
}

/** Brings the app on screen, and waits until it has taken in the server's news. */
async function hearNews(phone: HeadlessPhone, link: Link) {
  const askedAgain = link.once(({ path }) => /^\/captures.*wait=[1-9]/.test(path), {});
  phone.foreground.set(true);
  await askedAgain;
}

describe('a reply that is out of date when it arrives', () => {
  test('does not leave an expired and reopened upload at Staged', async ({
    api,
    owner,
    phone,
    link,
    desktop,
  }) => {
    phone.foreground.set(false);
    const completed = holdNextReply(link, isComplete);
    const capture = await phone.shoot();
    const letThrough = await completed;
    api.clock.advance(31 * DAY_MS);
    await owner.client.createUpload(wireRecordOf(capture));

    await hearNews(phone, link);
    letThrough();

    await expect.poll(desktop.listRelay).toMatchObject([{ capture: { captureId: capture.id } }]);
  });

  test('does not call a lost backup stored', async ({
    api,
    owner,
    phone,
    link,
    desktop,
    shows,
  }) => {
    const capture = await phone.shoot();
    await shows(capture, { state: 'staged' });
    await desktop.receiveAll();
    await shows(capture, { state: 'delivered' });
    phone.foreground.set(false);
    const completed = holdNextReply(link, isComplete);
    await phone.account.settings.setCloudBackup(true);
    const letThrough = await completed;
    await api.loseBlobs();
    await api.purge();

    await hearNews(phone, link);
    letThrough();

    await expect
      .poll(() => owner.client.listCloudFiles({}))
      .toMatchObject({ files: [{ capture: { captureId: capture.id } }] });
  });
});

describe('space that a late request reserves is given back', () => {
  test('with backup switched off', async ({ owner, phone, desktop, shows }) => {
    const capture = await phone.shoot();
    await shows(capture, { state: 'staged' });
    await desktop.receiveAll();

    await owner.client.requestBackup(capture.id, wireRecordOf(capture));

    await expect.poll(owner.client.getUser).toMatchObject({ storageUsedBytes: 0 });
    await shows(capture, { state: 'delivered', backupState: 'none' });
  });

  test('after the user deleted that backup', async ({ owner, phone, desktop, shows }) => {
    await phone.account.settings.setCloudBackup(true);
    const capture = await phone.shoot();
    await shows(capture, { backupHasThumbnail: true });
    await desktop.receiveAll();
    await phone.account.cloud.remove(capture.id);

    await owner.client.requestBackup(capture.id, wireRecordOf(capture));

    await expect.poll(owner.client.getUser).toMatchObject({ storageUsedBytes: 0 });
    await shows(capture, { state: 'delivered', backupState: 'declined' });
  });
});

test('news of a deletion does not undo a later "back up again"', async ({ phone, link, shows }) => {
  await phone.account.settings.setCloudBackup(true);
  const capture = await phone.shoot();
  await shows(capture, { backupHasThumbnail: true });
  phone.foreground.set(false);
  await phone.account.settings.setPaused(true);
  await phone.account.cloud.remove(capture.id);
  await phone.account.cloud.backUpAgain(capture.id);
  await phone.launch();

  await hearNews(phone, link);
  await phone.account.settings.setPaused(false);

  await shows(capture, { backupState: 'stored' });
});

test('a refused backup goes again when room came and went unseen', async ({
  api,
  owner,
  phone,
  link,
  shows,
}) => {
  const { profile, settings } = phone.account;
  await settings.setCloudBackup(true);
  const { storageUsedBytes } = profile.getState();
  await nearlyFillStorage(api.databaseUrl, owner.user.email!);
  const refused = holdNextReply(link, ({ path }) => path.startsWith('/backup/'));
  const capture = await phone.shoot(randomBytes(10 * KIB));
  const letThrough = await refused;

  await api.query('update users set storage_used_bytes = $1 where id = $2', [
    storageUsedBytes,
    owner.user.id,
  ]);
  letThrough();

  await shows(capture, { backupState: 'stored' });
});
