import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { createLogger } from '@sitecairn/api';
import { createApiClient } from '@sitecairn/api-client';
import { expect, onTestFinished, test } from 'vitest';
import { digestOf, newOwner, ownerOf, PART, refused, useApi } from './support';

const api = useApi();

/** Stands between one node and this test's database, so that it can go away for that node alone. */
async function startDatabaseGate() {
  const url = new URL(api.databaseUrl);
  const target = { host: url.hostname || 'localhost', port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const server = createServer((client) => {
    const database = connect(target);
    for (const [from, to] of [
      [client, database],
      [database, client],
    ] as const) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  const open = (port = Number(url.port)) => once(server.listen(port, '127.0.0.1'), 'listening');
  await open(0);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  function shut() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  return { databaseUrl: url.href, open, shut };
}

test('it rides out PostgreSQL going away under load, and a waiting desktop misses nothing', async () => {
  const gate = await startDatabaseGate();
  const node = await api.startNode({ databaseUrl: gate.databaseUrl });
  onTestFinished(() => node.close(0).then(gate.shut));
  const owner = await newOwner(api);
  const client = createApiClient({
    baseUrl: node.url,
    token: owner.token,
    http: { timeout: 40_000 },
  });

  // More rounds than the pool has connections, so that leaking one a round would show.
  for (let round = 0; round < 12; round++) {
    const calls = Array.from({ length: 6 }, () =>
      client.createUpload(owner.shoot().record).then(
        () => 'done',
        ({ code }) => code,
      ),
    );
    await Promise.race(calls);
    gate.shut();
    for (const outcome of await Promise.all(calls)) expect(outcome).toMatch(/^(done|unavailable)$/);
    await refused(client.getUser(), 'unavailable', 'database');
    expect((await fetch(`${node.url}/health`)).status).toBe(503);
    await gate.open();
  }

  // The first is staged before the node listens again, and the second after.
  let after: string | undefined;
  for (const shot of [owner.shoot(), owner.shoot()]) {
    const waiting = client.listRelay({ after, wait: 55 }, { timeout: 40_000 });
    await owner.stage(shot);
    expect((await waiting).items).toMatchObject([{ capture: shot.record }]);
    after = (await waiting).next!;
  }
});

test('it carries on after PostgreSQL ends its connections, as a restart does', async () => {
  const { shoot, stage, request } = await newOwner(api);
  await api.query(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
     where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
  );
  await expect.poll(async () => (await request('/health')).status).toBe(200);
  expect((await stage(shoot())).state).toBe('staged');
});

test('a shutdown answers waiting polls and lets a part finish', async () => {
  const node = await api.startNode();
  const { client, token, shoot, startPut } = await newOwner(api);
  const { record, bytes } = shoot(2 * PART);
  const { id } = await client.createUpload(record);
  const before = await api.storedBytes();
  const waiting = createApiClient({ baseUrl: node.url, token }).listRelay(
    { wait: 55 },
    { timeout: 40_000 },
  );
  const socket = await startPut(id, 0, 2 * PART, bytes.subarray(0, PART), node.url);
  await expect.poll(api.storedBytes).toBe(before + PART);
  await expect.poll(client.listProjects).toMatchObject([{ desktopOnlineAt: expect.any(String) }]);

  const closing = node.close(50_000);
  expect(await waiting).toEqual({ items: [], next: null });
  socket.write(bytes.subarray(PART));
  expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 200/);
  await closing;
  expect((await client.completeUpload(id)).state).toBe('staged');
});

test('logs carry request ids, and no token, code, signed URL or coordinates, even when a query fails', async () => {
  const lines: string[] = [];
  const node = await api.startNode({
    logger: createLogger('info', { write: (line) => lines.push(line) }),
  });
  onTestFinished(() => node.close());
  const owner = await ownerOf(node.url, await api.signInAt(node.url));
  const { client, user } = owner;
  await api.subscribe(owner);
  await client.setConsent({ calendarConsent: true });
  const shot = owner.shoot();
  await owner.stage(shot);
  await client.requestBackup(shot.record.captureId);
  const links = [
    (await client.getCloudFile(shot.record.captureId)).previewUrl,
    (await client.getCalendar()).feedUrl,
  ];
  for (const link of links)
    await Promise.all([fetch(link).then(digestOf), fetch(link, { method: 'PUT' })]);
  await api.query('alter table captures add constraint breaks check (size_bytes <> 777)');
  await refused(client.createUpload(owner.shoot(777).record), 'internal');
  const requestId = (await owner.request('/me')).headers.get('X-Request-Id');

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ requestId, method: 'GET', route: '/me', status: 200 }),
  );
  expect(entries.find(({ msg }) => msg === 'internal').failure.message).toContain('breaks');
  const signatures = links.map((link) => /[0-9a-f]{64}/.exec(link)![0]);
  for (const secret of [
    owner.token,
    `"${api.latestCode(user.email!)}"`,
    user.email,
    ...signatures,
    '33.861234',
    '151.214321',
  ]) {
    expect(lines.join('')).not.toContain(secret);
  }
});
