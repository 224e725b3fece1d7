import { truncate } from 'node:fs/promises';
import { STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import { lapseSubscription, nearlyFillStorage } from '@sitecairn/dev/server/accounts';
import { beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../harness/api';
import {
  digestOf,
  JPEG,
  newOwner,
  newSubscriber,
  type Owner,
  PART,
  refused,
  sha256,
  type Shot,
  useApi,
} from './support';

const api = useApi();
let owner: Owner;
beforeEach(async () => {
  owner = await newSubscriber(api);
  return () => owner.client.deleteUser();
});

const backUp = ({ record }: Shot) => owner.client.requestBackup(record.captureId, record);
const fileOf = ({ record }: Shot) => owner.client.getCloudFile(record.captureId);
const previewDigest = async (shot: Shot) => digestOf(await fetch((await fileOf(shot)).previewUrl));
const usedBytes = async () => (await owner.client.getUser()).storageUsedBytes;
const lapse = () => lapseSubscription(api.databaseUrl, owner.user.email!, api.clock.now());

async function stagedAndStored(shot = owner.shoot()) {
  const staged = await owner.stage(shot);
  expect(await backUp(shot)).toEqual({
    state: 'stored',
    backupKey: expect.any(String),
    upload: null,
  });
  return { ...shot, staged };
}

test('by default a subscriber leaves no bytes behind, and a non-subscriber cannot ask', async () => {
  await owner.deliver(owner.shoot());
  expect(await api.storedBytes()).toBe(0);
  const { client, shoot } = await newOwner(api);
  const { record } = shoot();
  await refused(client.requestBackup(record.captureId, record), 'subscription_required');
});

test('bytes travel once: a reservation is stored with the staging and outlives the receipt', async () => {
  const shot = owner.shoot(PART + 1);
  await owner.client.createUpload(shot.record);
  expect(await backUp(shot)).toEqual({ state: 'pending', backupKey: null, upload: null });
  await owner.client.requestBackup(shot.record.captureId);
  expect(await usedBytes()).toBe(PART + 1);
  await refused(fileOf(shot), 'not_found');

  const { relayKey, backupKey } = await owner.stage(shot);
  await owner.client.confirmReceipt(relayKey!, shot.record.sha256);
  await api.purge();
  expect(backupKey).not.toBeNull();
  expect(await owner.statusOf(shot)).toMatchObject({ state: 'delivered', backupKey });
  expect(await fileOf(shot)).toMatchObject({ capture: shot.record, delivered: true });
  expect(await previewDigest(shot)).toBe(shot.record.sha256);
  expect([await usedBytes(), await api.storedBytes()]).toEqual([PART + 1, PART + 1]);
});

test('a backup outlives expiry, and delivers again with no bytes sent', async () => {
  const shot = await stagedAndStored();
  api.clock.advance(31 * DAY_MS);
  await api.purge();
  expect(await owner.statusOf(shot)).toMatchObject({
    lastError: 'expired',
    backupKey: expect.any(String),
  });
  const { id, missing } = await owner.client.createUpload(shot.record);
  expect(missing).toEqual([]);
  expect(await digestOf(await owner.download(await owner.client.completeUpload(id)))).toBe(
    shot.record.sha256,
  );
});

test.each(['delivered', 'expired'])(
  'a capture that was %s is backed up without a second delivery',
  async (past) => {
    const shot = owner.shoot();
    await (past === 'delivered' ? owner.deliver(shot) : owner.stage(shot));
    api.clock.advance(31 * DAY_MS);
    await api.purge();
    await owner.client.removeProject(owner.project.id);
    const before = await owner.statusOf(shot);

    const { upload } = await backUp(shot);
    expect(upload).toMatchObject({ state: 'uploading', missing: [[0, 1000]], backupKey: null });
    await refused(owner.finish(upload!, { ...shot, bytes: Buffer.alloc(1000) }), 'integrity');
    expect(await owner.statusOf(shot)).toMatchObject({
      state: before!.state,
      lastError: before!.lastError,
      backupKey: null,
    });
    const { backupKey } = await owner.finish(upload!, shot);

    expect(await owner.client.completeUpload(upload!.id)).toMatchObject({
      backupKey,
      relayKey: null,
    });
    expect(await owner.statusOf(shot)).toEqual({ ...before, backupKey });
    expect((await owner.client.listRelay({})).items).toEqual([]);
    expect((await fileOf(shot)).capture).toEqual(shot.record);
    expect(await previewDigest(shot)).toBe(shot.record.sha256);
  },
);

test('racing backups fill the quota to the byte and no further, while delivery goes on', async () => {
  await nearlyFillStorage(api.databaseUrl, owner.user.email!, 5000);
  const shots = Array.from({ length: 12 }, () => owner.shoot());
  await Promise.all(shots.map(owner.stage));
  const results = await Promise.allSettled(shots.map(backUp));
  const refusals = results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  expect(refusals).toMatchObject(
    Array(7).fill({ code: 'storage_full', message: 'Cloud storage full' }),
  );
  expect(await usedBytes()).toBe(STORAGE_QUOTA_BYTES);
  await Promise.all(shots.map(owner.deliver));
  expect(await api.storedBytes()).toBe(5000);
});

test('releasing a reservation frees its space and never touches a stored backup or the upload', async () => {
  const [stored, pending] = [await stagedAndStored(), owner.shoot()];
  await owner.client.createUpload(pending.record);
  const { cursor } = await owner.client.getStatusChanges({});
  await backUp(pending);
  expect(await (await owner.request(`/captures?since=${cursor}`)).json()).toMatchObject({
    captures: [{ backupReserved: true }],
  });
  for (const { record } of [stored, pending, pending])
    await owner.client.cancelBackup(record.captureId);
  expect(await usedBytes()).toBe(1000);
  expect(await owner.stage(pending)).toMatchObject({ state: 'staged', backupKey: null });
  expect(await previewDigest(stored)).toBe(stored.record.sha256);
});

test('deleting a backup frees its space, tells the phone and leaves the delivery alone', async () => {
  const shot = await stagedAndStored();
  const { previewUrl } = await fileOf(shot);
  await owner.client.deleteBackup(shot.record.captureId);
  await owner.client.deleteBackup(shot.record.captureId);
  expect(await usedBytes()).toBe(0);
  expect((await fetch(previewUrl)).status).toBe(404);
  expect(await owner.statusOf(shot)).toMatchObject({
    state: 'staged',
    backupKey: null,
    backupDeleted: true,
  });
  expect(await digestOf(await owner.download(shot.staged))).toBe(shot.record.sha256);
  await owner.deliver(shot);
  expect(await api.storedBytes()).toBe(0);

  await backUp(shot);
  expect(await owner.statusOf(shot)).toMatchObject({ state: 'delivered', backupDeleted: false });
  expect((await owner.client.createUpload(shot.record)).state).toBe('delivered');
});

test('after a lapse backup stops, delivery goes on, and files can be viewed and deleted', async () => {
  const [stored, reserved, earlier] = [await stagedAndStored(), owner.shoot(), owner.shoot()];
  await owner.client.createUpload(reserved.record);
  await backUp(reserved);
  await owner.deliver(earlier);
  const { upload } = await backUp(earlier);
  await lapse();

  expect(await owner.stage(reserved)).toMatchObject({ state: 'staged', backupKey: null });
  await refused(owner.finish(upload!, earlier), 'subscription_required');
  await refused(backUp(reserved), 'subscription_required');
  expect([await usedBytes(), await api.storedBytes()]).toEqual([1000, 2000]);
  expect((await owner.client.listCloudFiles({})).files).toHaveLength(1);
  expect(await previewDigest(stored)).toBe(stored.record.sha256);
  await owner.client.deleteBackup(stored.record.captureId);
  expect(await usedBytes()).toBe(0);
});

test('a backup that the store loses is reported, and can be made again', async () => {
  const shot = await stagedAndStored();
  await owner.deliver(shot);
  await api.loseBlobs();
  await api.purge();
  expect(await owner.statusOf(shot)).toMatchObject({
    state: 'delivered',
    backupKey: null,
    backupDeleted: false,
  });
  await owner.finish((await backUp(shot)).upload!, shot);
  expect(await previewDigest(shot)).toBe(shot.record.sha256);
  await owner.client.deleteBackup(shot.record.captureId);
  expect(await api.storedBytes()).toBe(0);
});

test('a damaged backup may be the last copy, so what is left of it is kept', async () => {
  const shot = await stagedAndStored();
  await owner.deliver(shot);
  await truncate((await api.blobFiles())[0]!, 900);
  expect((await fetch((await fileOf(shot)).previewUrl)).status).toBe(404);
  await api.purge();
  expect(await owner.statusOf(shot)).toMatchObject({ backupKey: null, backupDeleted: false });
  expect(await api.storedBytes()).toBe(900);
});

test("files are filed under the capture's own day, also once the project is removed", async () => {
  const times = [
    '2027-07-01T01:23:00+10:00',
    '2027-07-01T22:00:00-08:00',
    '2027-06-30T23:00:00-08:00',
  ];
  for (const capturedAt of times) await stagedAndStored(owner.shoot(10, { capturedAt }));
  await owner.client.removeProject(owner.project.id);
  const folder = { projectId: owner.project.id, projectName: 'Harbour Depot' };
  expect(await owner.client.listCloudFolders()).toEqual([
    { ...folder, day: '2027-07-01', fileCount: 2, sizeBytes: 20 },
    { ...folder, day: '2027-06-30', fileCount: 1, sizeBytes: 10 },
  ]);
  const { files } = await owner.client.listCloudFiles({
    projectId: folder.projectId,
    day: '2027-07-01',
  });
  expect(files.map(({ capture }) => capture.capturedAt)).toEqual([times[1], times[0]]);
});

test('a preview seeks without a token, and an altered or expired link is refused', async () => {
  const [shot, other] = [await stagedAndStored(), await stagedAndStored()];
  const link = new URL((await fileOf(shot)).previewUrl);
  const part = await fetch(link, { headers: { Range: 'bytes=100-199' } });
  expect([part.status, await digestOf(part)]).toEqual([206, sha256(shot.bytes.subarray(100, 200))]);

  const altered = [
    link.href.replace('expires=', 'expires=9'),
    link.href.slice(0, -1),
    link.href.replace('/original', '/thumbnail'),
    link.origin + link.pathname,
    (await fileOf(other)).previewUrl.replace(/\?.*/, link.search),
  ];
  for (const url of altered) expect((await fetch(url)).status).toBe(403);
  api.clock.advance(2 * 3_600_000);
  expect(await (await fetch(link)).json()).toMatchObject({ error: 'invalid_link' });
});

test.each(['text/html', 'image/svg+xml'])(
  'a capture labelled %s is never served as a page',
  async (mimeType) => {
    const shot = await stagedAndStored(owner.shoot(50, { mimeType }));
    for (const reply of [
      await fetch((await fileOf(shot)).previewUrl),
      await owner.download(shot.staged),
    ]) {
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': expect.stringMatching(/^attachment; filename="\w+\.bin"$/),
        'content-security-policy': expect.stringContaining('sandbox'),
        'x-content-type-options': 'nosniff',
      });
    }
  },
);

test('a thumbnail is a JPEG of at most 64 KiB, and goes with its backup', async () => {
  const shot = await stagedAndStored();
  const put = (body: Buffer) => owner.client.putThumbnail(shot.record.captureId, body);
  await refused(put(Buffer.from('<svg/>')), 'invalid_request', 'JPEG');
  await refused(put(Buffer.concat([JPEG], PART + 1)), 'body_too_large', '64 KiB');
  expect((await fileOf(shot)).thumbnailUrl).toBeNull();
  await put(JPEG);
  expect(await digestOf(await fetch((await fileOf(shot)).thumbnailUrl!))).toBe(sha256(JPEG));
  await owner.client.deleteBackup(shot.record.captureId);
  await refused(put(JPEG), 'not_found');
  expect(await api.query('table thumbnails')).toEqual([]);
});

test('a deletion that arrives late spares a backup that was made again', async () => {
  const shot = await stagedAndStored();
  const { version } = await fileOf(shot);
  await owner.client.deleteBackup(shot.record.captureId, version);
  await refused(fileOf(shot), 'not_found');
  await backUp(shot);

  await owner.client.deleteBackup(shot.record.captureId, version);

  expect(await previewDigest(shot)).toBe(shot.record.sha256);
});
