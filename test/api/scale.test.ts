import { randomUUID } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { DAY_MS, startTestApi } from '../harness/api';
import { seedCaptures, seedStrangers } from '../harness/api-seed';
import { JPEG, newOwner, newSubscriber, type Owner, PART, useApi } from './support';

const OWN_ROWS = 2000;
const seeded = useApi();
let owner: Owner;

beforeAll(async () => {
  owner = await newSubscriber(seeded);
  await owner.client.setConsent({ assistantConsent: true, calendarConsent: true });
  await seedCaptures(seeded, [owner.project.id], OWN_ROWS);
  await seedStrangers(seeded, 100, 300);
});

/** Counts rows, not time. PostgreSQL publishes a connection's counts for certain only when it ends. */
async function rowsRead(table: string, work: () => Promise<unknown>, api = seeded) {
  async function total() {
    await api.stop();
    const others =
      "select from pg_stat_activity where datname = current_database() and backend_type = 'client backend'";
    await expect.poll(() => api.query(others)).toHaveLength(1);
    const [row] = await api.query(
      'select seq_tup_read + idx_tup_fetch as rows from pg_stat_user_tables where relname = $1',
      [table],
    );
    await api.restart();
    return Number(row!.rows);
  }
  const before = await total();
  await work();
  return (await total()) - before;
}

test('the feed and the cloud files page through every row once', async () => {
  const changes = [];
  for (let page = { more: true, cursor: '' }; page.more;) {
    const next = await owner.client.getStatusChanges({ since: page.cursor });
    changes.push(...next.captures);
    page = next;
  }
  const files = [];
  for (let after: string | null = ''; after !== null;) {
    const page = await owner.client.listCloudFiles({ after });
    files.push(...page.files.map(({ capture }) => capture.captureId));
    after = page.next;
  }
  expect([changes.length, new Set(changes.map(({ id }) => id)).size]).toEqual([OWN_ROWS, OWN_ROWS]);
  expect(files.sort()).toEqual(
    changes
      .filter(({ backupKey }) => backupKey)
      .map(({ id }) => id)
      .sort(),
  );
});

test("a capture's whole life and the purge read only the rows that they are about", async () => {
  const { client, shoot } = owner;
  const read = await rowsRead('captures', async () => {
    const projectId = (await client.saveProject(randomUUID(), 'Short-lived')).id;
    const shot = shoot(9, { projectId });
    const { captureId } = shot.record;
    await owner.download(await owner.stage(shot));
    await client.listRelay({});
    await client.requestBackup(captureId);
    await client.putThumbnail(captureId, JPEG);
    await fetch((await client.getCloudFile(captureId)).previewUrl);
    await owner.deliver(shot);
    await client.getStatusChanges({ since: String(OWN_ROWS) });
    await client.deleteBackup(captureId);
    await client.removeProject(projectId);
    await owner.stage(shoot());
    seeded.clock.advance(31 * DAY_MS);
    expect((await seeded.purge()).expired).toBe(1);
  });
  expect(read).toBeGreaterThan(0);
  expect(read).toBeLessThan(200);
});

test("summaries read no other account's rows", async () => {
  const read = await rowsRead('captures', async () => {
    await owner.client.getCalendar();
    await owner.client.listCloudFolders();
    await owner.client.askAssistant({
      requestId: randomUUID(),
      text: 'photos',
      utcOffsetMinutes: 0,
    });
  });
  expect(read).toBeLessThan(3 * OWN_ROWS);
});

test('a part reads none of the segments before it', async () => {
  const { record, bytes } = owner.shoot(40 * PART);
  const read = await rowsRead('segments', async () => {
    const { id } = await owner.client.createUpload(record);
    for (let n = 0; n < 40; n++)
      await owner.client.putParts(id, n, bytes.subarray(n * PART, (n + 1) * PART));
  });
  expect(read).toBeLessThan(2);
});

test("completing a photo reads none of a long video's segments", async () => {
  const { id } = await owner.client.createUpload(owner.shoot(0, { sizeBytes: 2 ** 30 }).record);
  await seeded.query(
    `insert into segments
     select content_id, n * ${PART}, (n + 1) * ${PART}, n, n * ${PART}
     from captures, generate_series(0, 9999) n where upload_id = $1`,
    [id],
  );
  await seeded.query('analyze segments');
  expect(await rowsRead('segments', () => owner.stage(owner.shoot()))).toBeLessThan(10);
});

test.each([
  ['no statistics', 'select'],
  ['the statistics of one capture', 'analyze'],
])("with %s, a capture's way through reads no other's rows", async (_, gather) => {
  const fresh = await startTestApi();
  onTestFinished(fresh.close);
  const { download, deliver, shoot, stage } = await newOwner(fresh);
  await stage(shoot());
  await fresh.query(gather);
  const count = 40;
  async function sendMany() {
    for (const shot of Array.from({ length: count }, () => shoot())) {
      await download(await stage(shot));
      await deliver(shot);
    }
  }
  expect((await rowsRead('captures', sendMany, fresh)) / count).toBeLessThan(25);
});
