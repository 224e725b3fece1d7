import { randomUUID } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import { createApiClient } from '@sitecairn/api-client';
import { MAX_BODY_BYTES } from '@sitecairn/contracts';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../harness/api';
import { blobsOf, digestOf, newOwner, type Owner, PART, refused, sha256, useApi } from './support';

const api = useApi();

test('a receipt delivers the capture, deletes its bytes and forgets its place and device', async () => {
  const { client, shoot, stage, download, statusOf } = await newOwner(api);
  const shot = shoot();
  const staged = await stage(shot);
  const [item] = (await client.listRelay({})).items;
  expect(item).toMatchObject({
    key: staged.relayKey,
    capture: shot.record,
    expiresAt: staged.expiresAt,
  });
  expect(Date.parse(item!.expiresAt) - Date.parse(item!.createdAt)).toBe(30 * DAY_MS);

  await client.confirmReceipt(item!.key, await digestOf(await download(staged)));
  expect(await statusOf(shot)).toMatchObject({
    state: 'delivered',
    deliveredAt: expect.any(String),
    expiresAt: null,
  });
  expect((await download(staged)).status).toBe(404);
  expect(await api.blobFiles()).toEqual([]);
  expect(JSON.stringify(await api.query('table captures'))).not.toMatch(
    /33\.861234|151\.214321|Pixel|Android/,
  );
});

test('receipts sent together each count by themselves', async () => {
  const [owner, stranger] = [await newOwner(api), await newOwner(api)];
  async function receiptFrom({ shoot, stage }: Owner) {
    const shot = shoot();
    return { key: (await stage(shot)).relayKey!, sha256: shot.record.sha256 };
  }
  const waitingFor = async ({ client }: Owner) =>
    (await client.listRelay({})).items.map(({ key }) => key);
  const [first, second, third, foreign] = await Promise.all(
    [owner, owner, owner, stranger].map(receiptFrom),
  );
  const { confirmReceipts } = owner.client;

  await refused(confirmReceipts([foreign, { ...first, key: 'odd' }, first]), 'not_found');
  await refused(confirmReceipts([{ ...third, sha256: first.sha256 }, second]), 'integrity');
  expect(await waitingFor(owner)).toEqual([third.key]);
  expect(await waitingFor(stranger)).toEqual([foreign.key]);

  await confirmReceipts([first, third, third]);
  expect(
    await api.query('select undelivered_bytes::int from users where id = $1', [owner.user.id]),
  ).toEqual([{ undelivered_bytes: 0 }]);
});

test('requests that arrive together each get their own account and file', async () => {
  const owners = await Promise.all([1, 2, 3, 4].map(() => newOwner(api)));
  const shots = owners.map(({ shoot }) => shoot());
  const staged = await Promise.all(owners.map(({ stage }, n) => stage(shots[n])));
  const outcomes = await Promise.all(
    owners.flatMap(({ download }) =>
      staged.map((each) =>
        download(each).then((reply) => (reply.ok ? digestOf(reply) : reply.status)),
      ),
    ),
  );
  expect(outcomes).toEqual(
    owners.flatMap((_, own) => shots.map(({ record }, n) => (n === own ? record.sha256 : 404))),
  );
});

test('a download resumes at any byte, across segments', async () => {
  const { shoot, stage, download } = await newOwner(api);
  const size = 2 * MAX_BODY_BYTES + 77;
  const shot = shoot(size);
  const staged = await stage(shot);
  for (const [range, start, end] of [
    ['0-0', 0, 1],
    ['1048570-1048580', 1048570, 1048581],
    ['70000-', 70000, size],
    ['-100', size - 100, size],
    ['-99999999', 0, size],
    ['5-99999999', 5, size],
  ] as const) {
    const reply = await download(staged, { Range: `bytes=${range}` });
    expect([reply.status, reply.headers.get('Content-Range')]).toEqual([
      206,
      `bytes ${start}-${end - 1}/${size}`,
    ]);
    expect(await digestOf(reply)).toBe(sha256(shot.bytes.subarray(start, end)));
  }
  const past = await download(staged, { Range: `bytes=${size}-` });
  expect([past.status, past.headers.get('Content-Range')]).toEqual([416, `bytes */${size}`]);
});

test('a file of several hundred segments downloads whole', async () => {
  const { client, shoot, download } = await newOwner(api);
  const { record, bytes } = shoot(270 * PART);
  const { id } = await client.createUpload(record);
  const lanes = Array.from({ length: 9 }, async (_lane, first) => {
    for (let n = first; n < 270; n += 9)
      await client.putParts(id, n, bytes.subarray(n * PART, (n + 1) * PART));
  });
  await Promise.all(lanes);
  expect(await digestOf(await download(await client.completeUpload(id)))).toBe(record.sha256);
});

test('a wrong receipt leaves a good copy staged', async () => {
  const { client, shoot, stage, download } = await newOwner(api);
  const shot = shoot();
  const staged = await stage(shot);
  await refused(client.confirmReceipt(staged.relayKey!, 'b'.repeat(64)), 'integrity');
  expect(await digestOf(await download(staged))).toBe(shot.record.sha256);
});

test('a copy that rots on the server is asked for again', async () => {
  const { client, shoot, stage, download, statusOf } = await newOwner(api);
  const [rotten, shortened] = [shoot(), shoot()];
  const staged = await stage(rotten);
  await writeFile((await blobsOf(api, rotten))[0]!, Buffer.alloc(1000));
  await refused(
    client.confirmReceipt(staged.relayKey!, await digestOf(await download(staged))),
    'integrity',
  );
  const short = await stage(shortened);
  await truncate((await blobsOf(api, shortened))[0]!, 10);
  expect((await download(short)).status).toBe(404);

  for (const shot of [rotten, shortened]) {
    expect(await statusOf(shot)).toMatchObject({ state: 'failed', lastError: 'integrity' });
    expect(await digestOf(await download(await stage(shot)))).toBe(shot.record.sha256);
  }
});

test('a node that took the parts but did not complete them still checks the store afresh', async () => {
  const node = await api.startNode();
  onTestFinished(() => node.close());
  const { client, token, shoot, sendMissing, statusOf } = await newOwner(api);
  const shot = shoot();
  const upload = await client.createUpload(shot.record);
  await sendMissing(upload, shot);
  const { relayKey } = await createApiClient({ baseUrl: node.url, token }).completeUpload(
    upload.id,
  );
  await writeFile((await blobsOf(api, shot))[0]!, Buffer.alloc(1000));
  await refused(client.confirmReceipt(relayKey!, 'b'.repeat(64)), 'integrity');
  expect(await statusOf(shot)).toMatchObject({ state: 'failed', lastError: 'integrity' });
});

test('the list is in order of staging, by project, and marks those projects online', async () => {
  const { client, project, shoot, stage } = await newOwner(api);
  const [second, third] = [
    await client.saveProject(randomUUID(), 'Second'),
    await client.saveProject(randomUUID(), 'Third'),
  ];
  const [startedFirst, stagedFirst] = [shoot(), shoot(9, { projectId: second.id })];
  await client.createUpload(startedFirst.record);
  for (const shot of [stagedFirst, shoot(9, { projectId: third.id }), startedFirst])
    await stage(shot);

  const { items, next } = await client.listRelay({ projectId: [project.id, second.id] });
  expect(items.map(({ capture }) => capture)).toEqual([stagedFirst.record, startedFirst.record]);
  expect(
    (await client.listProjects()).map(({ desktopOnlineAt }) => desktopOnlineAt !== null),
  ).toEqual([true, true, false]);
  expect(await client.listRelay({ after: next! })).toEqual({ items: [], next: null });
});

test('a desktop waiting past an old item on one node wakes for a file staged on another', async () => {
  const node = await api.startNode();
  onTestFinished(() => node.close());
  const { client, token, shoot, stage } = await newOwner(api);
  const shot = shoot();
  await client.createUpload(shot.record);
  await stage(shoot());
  const { next } = await client.listRelay({});
  const [before] = await client.listProjects();

  const waiting = createApiClient({ baseUrl: node.url, token }).listRelay(
    { after: next!, wait: 55 },
    { timeout: 40_000 },
  );
  await expect.poll(() => client.listProjects()).not.toEqual([before]);
  await stage(shot);
  expect((await waiting).items).toMatchObject([{ capture: shot.record }]);
});

test('a reader that follows the feed through racing changes misses none', async () => {
  const { client, shoot, deliver } = await newOwner(api);
  const shots = Array.from({ length: 40 }, () => shoot());
  const writers = Promise.all(shots.map(deliver));
  const delivered: string[] = [];
  for (let since: string | undefined; delivered.length < shots.length;) {
    const page = await client.getStatusChanges({ since, wait: 55 }, { timeout: 40_000 });
    delivered.push(
      ...page.captures.filter(({ state }) => state === 'delivered').map(({ id }) => id),
    );
    since = page.cursor;
  }
  await writers;
  expect(delivered.sort()).toEqual(shots.map(({ record }) => record.captureId).sort());
});

test('a change that is slow to commit is not overtaken in the feed', async () => {
  const { client, shoot } = await newOwner(api);
  const [slow, quick] = [shoot(4242), shoot()];
  await api.query(`
    create function dawdle() returns trigger language plpgsql as 'begin perform pg_sleep(1); return null; end';
    create constraint trigger dawdle after insert on captures initially deferred
      for each row when (new.size_bytes = 4242) execute function dawdle()`);
  let settled = false;
  const slowStart = client.createUpload(slow.record).finally(() => (settled = true));
  const sleepers =
    "select from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()";
  await expect.poll(async () => settled || (await api.query(sleepers)).length > 0).toBe(true);

  await client.createUpload(quick.record);
  const first = await client.getStatusChanges({});
  await slowStart;
  const second = await client.getStatusChanges({ since: first.cursor });
  expect([...first.captures, ...second.captures].map(({ id }) => id)).toEqual([
    slow.record.captureId,
    quick.record.captureId,
  ]);
});

test('a cursor from before a database restore starts over', async () => {
  const { client, shoot, stage } = await newOwner(api);
  await stage(shoot());
  expect((await client.getStatusChanges({ since: '999' })).captures).toHaveLength(1);
  expect((await client.listRelay({ after: '999' })).items).toHaveLength(1);
  await refused(client.getStatusChanges({ since: 'soon' }), 'invalid_request', 'since');
});
