import { randomUUID } from 'node:crypto';
import { cp, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createDiskStore } from '@sitecairn/api';
import { MAX_BODY_BYTES } from '@sitecairn/contracts';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { DAY_MS, startTestApi } from '../harness/api';
import { blobsOf, digestOf, newSubscriber, type Owner, PART, refused, useApi } from './support';

let deletesFail = false;
const api = useApi({
  wrapBlobStore: (disk) => ({
    ...disk,
    removeFolder: (path) =>
      deletesFail ? Promise.reject(new Error('I/O error')) : disk.removeFolder(path),
  }),
});

let owner: Owner;
beforeEach(async () => {
  owner = await newSubscriber(api);
  return () => owner.client.deleteUser();
});

test('a staged file expires at 30 days and can be sent again with its place intact', async () => {
  const shot = owner.shoot();
  const staged = await owner.stage(shot);
  api.clock.advance(30 * DAY_MS - 600_000);
  expect((await api.purge()).expired).toBe(0);
  api.clock.advance(600_000);
  expect((await owner.download(staged)).status).toBe(404);
  expect((await api.purge()).expired).toBe(1);
  expect(await owner.statusOf(shot)).toMatchObject({ state: 'failed', lastError: 'expired' });
  expect(await api.blobFiles()).toEqual([]);
  expect(await api.query('select lat, device_model from captures')).toEqual([
    { lat: null, device_model: null },
  ]);

  await owner.stage(shot);
  expect((await owner.client.listRelay({})).items).toMatchObject([{ capture: shot.record }]);
});

test('an upload and its reservation are abandoned 30 days after their last part', async () => {
  const { record, bytes } = owner.shoot(2 * PART);
  const { id } = await owner.client.createUpload(record);
  await owner.client.requestBackup(record.captureId);
  api.clock.advance(20 * DAY_MS);
  await owner.client.putParts(id, 0, bytes.subarray(0, PART));
  api.clock.advance(20 * DAY_MS);
  expect((await api.purge()).abandoned).toBe(0);
  api.clock.advance(10 * DAY_MS);
  expect((await api.purge()).abandoned).toBe(1);
  expect(await api.blobFiles()).toEqual([]);
  expect((await owner.client.getUser()).storageUsedBytes).toBe(0);
  expect((await owner.client.createUpload(record)).receivedBytes).toBe(0);
});

test('it finishes a deletion that was cut short, and clears what a crash left', async () => {
  deletesFail = true;
  await owner.deliver(owner.shoot()).finally(() => (deletesFail = false));
  const kept = owner.shoot();
  await owner.stage(kept);
  const [blob] = (await blobsOf(api, kept)) as [string];
  await writeFile(join(dirname(blob), '0-unrecorded'), 'x');
  await cp(dirname(blob), join(dirname(blob), '..', randomUUID()), { recursive: true });

  expect((await api.purge()).orphans).toBe(2);
  expect(await api.blobFiles()).toEqual([blob]);
});

test('it leaves alone a part that is still arriving', async () => {
  const shot = owner.shoot(2 * PART);
  const { id } = await owner.client.createUpload(shot.record);
  const socket = await owner.startPut(id, 0, 2 * PART, shot.bytes.subarray(0, PART));
  await expect.poll(() => api.blobFiles()).toHaveLength(1);
  await api.purge();
  socket.write(shot.bytes.subarray(PART));
  await expect.poll(async () => (await owner.client.getUpload(id)).missing).toEqual([]);
  socket.destroy();
  expect(await digestOf(await owner.download(await owner.client.completeUpload(id)))).toBe(
    shot.record.sha256,
  );
});

test('two purges racing with receipts leave every confirmed file delivered and the counters at zero', async () => {
  const node = await api.startNode();
  onTestFinished(() => node.close());
  const shots = Array.from({ length: 20 }, () => owner.shoot());
  const staged = await Promise.all(shots.map(owner.stage));
  api.clock.advance(30 * DAY_MS);
  const receipts = shots
    .slice(0, 10)
    .map(({ record }, i) => owner.client.confirmReceipt(staged[i]!.relayKey!, record.sha256));
  await Promise.all([api.purge(), node.purge(), ...receipts]);

  const states = (await Promise.all(shots.map(owner.statusOf))).map((status) => status?.state);
  expect(states).toEqual([...Array(10).fill('delivered'), ...Array(10).fill('failed')]);
  expect(await api.blobFiles()).toEqual([]);
  expect(await api.query('select undelivered_bytes from users')).toEqual([
    { undelivered_bytes: '0' },
  ]);
});

test.each(['download', 'purge'])(
  'bytes that vanish are noticed by a %s and asked for again',
  async (noticer) => {
    const shot = owner.shoot();
    const staged = await owner.stage(shot);
    await owner.client.requestBackup(shot.record.captureId);
    await api.loseBlobs();
    if (noticer === 'purge') expect((await api.purge()).vanished).toBe(1);
    else expect((await owner.download(staged)).status).toBe(404);

    expect(await owner.statusOf(shot)).toMatchObject({
      state: 'failed',
      lastError: 'vanished',
      backupKey: null,
      backupDeleted: false,
    });
    expect((await owner.client.getUser()).storageUsedBytes).toBe(0);
    expect(await digestOf(await owner.download(await owner.stage(shot)))).toBe(shot.record.sha256);
  },
);

test('a blob lost from the middle cuts the download, and only its bytes are sent again', async () => {
  const shot = owner.shoot(3 * MAX_BODY_BYTES);
  const staged = await owner.stage(shot);
  await rm((await api.blobFiles()).find((path) => path.includes('/16-'))!);
  await expect(owner.download(staged).then(digestOf)).rejects.toThrow();
  const reopened = await owner.client.createUpload(shot.record);
  expect(reopened.missing).toEqual([[MAX_BODY_BYTES, 2 * MAX_BODY_BYTES]]);
  expect(await digestOf(await owner.download(await owner.finish(reopened, shot)))).toBe(
    shot.record.sha256,
  );
});

test('an upload whose bytes vanished before it was completed is not staged', async () => {
  const shot = owner.shoot();
  const upload = await owner.client.createUpload(shot.record);
  await owner.sendMissing(upload, shot);
  await api.loseBlobs();
  await refused(owner.client.completeUpload(upload.id), 'incomplete');
  // The hash of the first, correct bytes must not vouch for these.
  await refused(owner.finish(upload, { ...shot, bytes: Buffer.alloc(1000) }), 'integrity');
});

test('an unmounted store is an outage, never a loss', async () => {
  const shot = owner.shoot();
  const staged = await owner.stage(shot);
  await rename(api.storageDir, `${api.storageDir}-away`);
  await mkdir(api.storageDir);
  await api.restart();

  await refused(api.purge(), 'unavailable');
  await refused(owner.stage(owner.shoot()), 'unavailable');
  await refused(owner.client.confirmReceipt(staged.relayKey!, 'c'.repeat(64)), 'unavailable');
  expect((await owner.download(staged)).status).toBe(503);
  expect((await owner.request('/health')).status).toBe(503);
  expect(await readdir(api.storageDir)).toEqual([]);

  await rename(`${api.storageDir}-away`, api.storageDir);
  expect((await api.purge()).vanished).toBe(0);
  expect(await digestOf(await owner.download(staged))).toBe(shot.record.sha256);
});

test('files that a slow restore brings back are not deleted, and need not be sent again', async () => {
  const shot = owner.shoot();
  await owner.stage(shot);
  const [blob] = await api.blobFiles();
  await api.loseBlobs();
  await api.purge();
  await writeFile(blob!, shot.bytes);
  await api.purge();
  const reopened = await owner.client.createUpload(shot.record);
  expect((await owner.client.completeUpload(reopened.id)).state).toBe('staged');
});

test("a server pointed at the wrong database deletes none of the store's files", async () => {
  await owner.stage(owner.shoot());
  const stranger = await startTestApi({ blobStore: createDiskStore(api.storageDir) });
  onTestFinished(() => stranger.close());
  await stranger.purge();
  expect(await api.storedBytes()).toBe(1000);
});
