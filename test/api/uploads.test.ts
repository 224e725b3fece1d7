import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { MAX_BODY_BYTES, MAX_CAPTURE_BYTES, subtractRanges } from '@sitecairn/contracts';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { blobsOf, digestOf, newOwner, PART, refused, useApi } from './support';

const store = { full: false, reads: 0 };
const api = useApi({
  wrapBlobStore: (disk) => ({
    ...disk,
    get: (key) => (store.reads++, disk.get(key)),
    async put(key, source) {
      if (!store.full) return disk.put(key, source);
      await disk.put(key, Readable.from(source).take(1));
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    },
  }),
});

test('parts in any order, overlapping, repeated or at once, give the exact file', async () => {
  const { client, shoot, finish, download } = await newOwner(api);
  const put = fc.record({ part: fc.nat(11), parts: fc.integer({ min: 1, max: 6 }) });
  const waves = fc.array(fc.array(put, { maxLength: 4 }), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 12 * PART }), waves, async (size, plan) => {
      const shot = shoot(size);
      const upload = await client.createUpload(shot.record);
      let { missing } = upload;
      for (const wave of plan) {
        const ranges = wave
          .map(({ part, parts }): [number, number] => [
            part * PART,
            Math.min(size, (part + parts) * PART),
          ])
          .filter(([start]) => start < size);
        await Promise.all(
          ranges.map(([start, end]) =>
            client.putParts(upload.id, start / PART, shot.bytes.subarray(start, end)),
          ),
        );
        missing = subtractRanges(missing, ranges);
        expect((await client.getUpload(upload.id)).missing).toEqual(missing);
      }
      const staged = await finish({ ...upload, missing }, shot);
      expect(await digestOf(await download(staged))).toBe(shot.record.sha256);
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('each call can be repeated when its reply was lost', async () => {
  const { client, shoot } = await newOwner(api);
  const shot = shoot(PART + 5);
  const twice = <T>(call: () => Promise<T>) => Promise.all([call(), call()]);
  const [upload, again] = await twice(() => client.createUpload(shot.record));
  expect(again).toEqual(upload);
  expect(await twice(() => client.putParts(upload.id, 0, shot.bytes))).toMatchObject([
    { missing: [] },
    { missing: [] },
  ]);
  const [staged, stagedAgain] = await twice(() => client.completeUpload(upload.id));
  expect(stagedAgain).toEqual(staged);
  expect(await client.createUpload(shot.record)).toEqual(staged);
  expect(await blobsOf(api, shot)).toHaveLength(1);
  expect((await client.listRelay({})).items).toHaveLength(1);

  await twice(() => client.confirmReceipt(staged.relayKey!, shot.record.sha256));
  const late = [
    client.createUpload(shot.record),
    client.putParts(upload.id, 0, shot.bytes),
    client.completeUpload(upload.id),
  ];
  for (const reply of await Promise.all(late))
    expect(reply).toMatchObject({ state: 'delivered', missing: [] });
  expect(await blobsOf(api, shot)).toEqual([]);
});

test('an acknowledged byte is never rewritten', async () => {
  const { client, shoot, download } = await newOwner(api);
  const { record, bytes } = shoot(3 * PART);
  const { id } = await client.createUpload(record);
  await client.putParts(id, 1, bytes.subarray(PART, 2 * PART));
  await client.putParts(id, 0, Buffer.from(bytes).fill(0, PART, 2 * PART));
  expect(await digestOf(await download(await client.completeUpload(id)))).toBe(record.sha256);
});

test('the digest is that of the stored bytes, not of a later, correct body', async () => {
  const { client, shoot, stage } = await newOwner(api);
  const shot = shoot(3 * PART);
  const { id } = await client.createUpload(shot.record);
  await client.putParts(id, 1, Buffer.alloc(PART));
  await refused(client.completeUpload(id), 'incomplete');
  await client.putParts(id, 0, shot.bytes);
  const before = await api.storedBytes();
  await refused(client.completeUpload(id), 'integrity');
  expect(await client.getUpload(id)).toMatchObject({ receivedBytes: 0, missing: [[0, 3 * PART]] });
  expect(before - (await api.storedBytes())).toBe(4 * PART);
  expect(await stage(shot)).toMatchObject({ id, state: 'staged' });
});

test('parts that arrive in order are never read back, and a restart loses only the hash', async () => {
  const { client, shoot, stage, sendMissing } = await newOwner(api);
  store.reads = 0;
  await stage(shoot(3 * MAX_BODY_BYTES));
  expect(store.reads).toBe(0);

  const shot = shoot(3 * MAX_BODY_BYTES);
  const upload = await client.createUpload(shot.record);
  await sendMissing(upload, shot);
  await api.restart();
  expect(await client.completeUpload(upload.id)).toMatchObject({ state: 'staged' });
  expect(store.reads).toBe(3);
});

test.each([
  [PART - 1, 0],
  [PART, PART],
  [5 * PART + 100, 5 * PART],
])('of a body cut after %i bytes, %i are kept', async (sent, kept) => {
  const { client, shoot, stage, startPut, download } = await newOwner(api);
  const shot = shoot(8 * PART);
  const { id } = await client.createUpload(shot.record);
  await once(
    (await startPut(id, 0, 8 * PART, shot.bytes.subarray(0, sent))).end().resume(),
    'close',
  );
  await expect.poll(async () => (await client.getUpload(id)).receivedBytes).toBe(kept);
  expect(await digestOf(await download(await stage(shot)))).toBe(shot.record.sha256);
});

test('half-open requests block nothing, and damage nothing when they wake', async () => {
  const { client, shoot, stage, startPut, download } = await newOwner(api);
  const shot = shoot(2 * PART);
  const { id } = await client.createUpload(shot.record);
  // More of them than the API has database connections.
  const stale = await Promise.all(
    Array.from({ length: 15 }, () => startPut(id, 0, 2 * PART, Buffer.alloc(PART))),
  );
  await expect.poll(() => blobsOf(api, shot)).toHaveLength(15);

  const staged = await stage(shot);
  for (const socket of stale) socket.write(Buffer.alloc(PART));
  await Promise.all(stale.map((socket) => once(socket, 'data').then(() => socket.destroy())));
  expect(await digestOf(await download(staged))).toBe(shot.record.sha256);
  expect(await blobsOf(api, shot)).toHaveLength(1);
});

test('a silent request is dropped, and its whole parts are kept', async () => {
  const node = await api.startNode({ bodyIdleMs: 3000 });
  onTestFinished(() => node.close());
  const { client, shoot, startPut } = await newOwner(api);
  const { record, bytes } = shoot(3 * PART);
  const { id } = await client.createUpload(record);
  const socket = await startPut(id, 0, 3 * PART, bytes.subarray(0, PART + 9), node.url);
  await new Promise((resolve) => socket.resume().on('close', resolve));
  await expect.poll(async () => (await client.getUpload(id)).missing).toEqual([[PART, 3 * PART]]);
});

test('a full disk is named, and what was received is kept', async () => {
  const { client, shoot, stage } = await newOwner(api);
  const shot = shoot(PART + MAX_BODY_BYTES);
  const { id } = await client.createUpload(shot.record);
  await client.putParts(id, 0, shot.bytes.subarray(0, PART));
  store.full = true;
  await refused(client.putParts(id, 1, shot.bytes.subarray(PART)), 'server_disk_full').finally(
    () => (store.full = false),
  );
  expect((await client.getUpload(id)).receivedBytes).toBe(PART);
  expect(await blobsOf(api, shot)).toHaveLength(1);
  expect((await stage(shot)).state).toBe('staged');
});

test.each([
  ['half a part', 0, PART / 2, 'invalid_request'],
  ['no bytes', 0, 0, 'invalid_request'],
  ['bytes past the end', 39, 2 * PART, 'invalid_request'],
  ['a part past the end', 40, PART, 'invalid_request'],
  ['over 1 MiB', 0, MAX_BODY_BYTES + PART, 'body_too_large'],
])(
  '%s is refused and nothing is stored, with or without a length',
  async (_name, part, length, code) => {
    const { client, shoot } = await newOwner(api);
    const shot = shoot(40 * PART);
    const upload = await client.createUpload(shot.record);
    await refused(client.putParts(upload.id, part, Buffer.alloc(length)), code);
    await refused(client.putParts(upload.id, part, Readable.from([Buffer.alloc(length)])), code);
    expect(await client.getUpload(upload.id)).toEqual(upload);
    expect(await blobsOf(api, shot)).toEqual([]);
  },
);

test('each limit is named when it is passed', async () => {
  const { client, shoot } = await newOwner(api);
  const ofSize = (sizeBytes: number) => client.createUpload(shoot(1, { sizeBytes }).record);
  await refused(ofSize(MAX_CAPTURE_BYTES + 1), 'capture_too_large', '16 GiB');
  await refused(ofSize(0), 'invalid_request', 'sizeBytes');
  await refused(client.saveProject(randomUUID(), 'x'.repeat(201)), 'invalid_request', /name.*200/);
  await refused(client.saveProject(randomUUID(), 'x'.repeat(70_000)), 'body_too_large', '64 KiB');
  expect((await client.getStatusChanges({})).captures).toEqual([]);

  const racing = await Promise.allSettled(
    Array.from({ length: 10 }, () => ofSize(MAX_CAPTURE_BYTES)),
  );
  const started = racing.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  expect(started).toHaveLength(6);
  await refused(ofSize(MAX_CAPTURE_BYTES), 'relay_full', '100 GiB');
  await client.deleteUpload(started[0]!.id);
  await ofSize(MAX_CAPTURE_BYTES);
});

test('the same capture with another digest or size is a conflict', async () => {
  const { client, shoot } = await newOwner(api);
  const { record } = shoot();
  await client.createUpload(record);
  await refused(client.createUpload({ ...record, sha256: 'a'.repeat(64) }), 'digest_conflict');
  await refused(client.createUpload({ ...record, sizeBytes: 5 }), 'digest_conflict');
});

test('cancelling drops an unfinished upload and leaves a staged one', async () => {
  const { client, shoot, stage } = await newOwner(api);
  const shot = shoot(2 * PART);
  const before = await api.storedBytes();
  const { id } = await client.createUpload(shot.record);
  await client.putParts(id, 0, shot.bytes.subarray(0, PART));
  await client.deleteUpload(id);
  await client.deleteUpload(id);
  await refused(client.getUpload(id), 'not_found');
  expect(await api.storedBytes()).toBe(before);

  const staged = await stage(shot);
  await client.deleteUpload(id);
  expect(await client.getUpload(id)).toEqual(staged);
});
