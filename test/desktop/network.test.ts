import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { expectDayToHold } from '../harness/companion-files';
import { isDownload, isReceipt, useOffices } from '../harness/companion-office';
import { LOST_REPLY } from '../harness/link';

const openOffice = useOffices();

test('a download that is cut again and again fetches only what is missing', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const capture = await project.stage({ sizeBytes: 2_000_000 });
  office.link.always((each) => isDownload(each) && { reply: { kind: 'cut', atByte: 300_000 } });

  expect(await office.collectHere()).toMatchObject({ delivered: 1, uncollected: 0 });
  const crossed = office.link.exchanges.filter(isDownload).map((each) => each.replyBytes);
  // A cut may take the bytes that were still in the socket's buffer with it.
  expect(crossed.reduce((sum, bytes) => sum + bytes)).toBeLessThan(2 * capture.sizeBytes);
  expectDayToHold(project.dayFolder, [capture]);
});

test.each([0, 100_000])('a download that goes silent at byte %i is retried', async (atByte) => {
  const office = await openOffice();
  const project = await office.addProject();
  const capture = await project.stage({ sizeBytes: 500_000 });
  void office.link.once(isDownload, { reply: { kind: 'stall', atByte } });

  const stopper = new AbortController();
  await office.collectHere({
    once: false,
    stallMs: 1_500,
    signal: stopper.signal,
    onEvent: ({ type }) => type === 'delivered' && stopper.abort(),
  });
  expect(office.link.exchanges.filter(isDownload).length).toBeGreaterThan(1);
  expectDayToHold(project.dayFolder, [capture]);
});

test('a proxy that ignores Range restarts the file instead of adding to it', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const bytes = randomBytes(5_000);
  const capture = await project.stage({}, bytes);
  writeFileSync(project.partOf(capture), bytes.subarray(0, 1_000));
  office.link.always(({ headers }) => void delete headers.range);
  expect(await office.collectHere()).toMatchObject({ delivered: 1, problems: [] });
  expectDayToHold(project.dayFolder, [capture]);
});

test('a capture damaged on the way is not confirmed, and stops no other', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const [damaged, sound] = [await project.stage(), await project.stage()];
  const [{ key }] = await office.double.listRelay();
  const mend = office.link.always(
    ({ path }) => path.endsWith(key) && { reply: { kind: 'flip', atByte: 7 } },
  );

  expect(await office.collectHere()).toMatchObject({
    delivered: 1,
    uncollected: 1,
    problems: ['integrity', 'integrity', 'integrity', 'integrity'],
    pauses: [250, 1_000, 2_000],
  });
  expect(await office.waitingIds()).toEqual([damaged.captureId]);
  expectDayToHold(project.dayFolder, [sound]);

  mend();
  await office.collectHere();
  expectDayToHold(project.dayFolder, [damaged, sound]);
});

test("a capture damaged in the server's store is reported, so that the phone sends it again", async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const earlierBlobs = await office.api.blobFiles();
  const capture = await project.stage();
  const blob = (await office.api.blobFiles()).find((path) => !earlierBlobs.includes(path));
  writeFileSync(blob!, randomBytes(capture.sizeBytes));

  expect(await office.collectHere()).toMatchObject({ delivered: 0, problems: ['integrity'] });
  expect((await office.client.getStatusChanges({})).captures).toMatchObject([
    { state: 'failed', lastError: 'integrity' },
  ]);
  expect(existsSync(project.dayFolder)).toBe(false);
  expect(project.leftovers()).toEqual([]);
});

test('a lost reply to the receipt makes no second download, file or row', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const capture = await project.stage();
  void office.link.once(isReceipt, LOST_REPLY);
  expect(await office.collectHere()).toMatchObject({ delivered: 1, problems: ['connection'] });
  expect(office.link.exchanges.filter(isDownload)).toHaveLength(1);
  expectDayToHold(project.dayFolder, [capture]);
});

test('the refusal of one receipt in a shared call is put down to that capture alone', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const captures = await Promise.all(Array.from({ length: 12 }, () => project.stage()));
  const keys: string[] = [];
  void office.link.once(({ path }) => path === '/relay/received', {
    onBody(body) {
      keys.push(JSON.parse(String(body)).receipts[0].key);
      body.write('x', body.indexOf(keys[0]));
    },
  });
  void office.link.once(({ path }) => path === `/relay/${keys[0]}/received`, {
    path: '/relay/x/received',
  });

  const { events, ...outcome } = await office.collectHere();
  expect(events.filter(({ type }) => type === 'gone')).toMatchObject([{ item: { key: keys[0] } }]);
  // The next listing still has it.
  expect(outcome).toMatchObject({ delivered: 12, problems: [] });
  expect(await office.waitingIds()).toEqual([]);
  expectDayToHold(project.dayFolder, captures);
});

test('a shared call that fails is tried again after a pause, not at once for each receipt', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  await Promise.all(Array.from({ length: 12 }, () => project.stage()));
  void office.link.once(({ path }) => path === '/relay/received', { path: '/uploads' });

  const { delivered, problems, pauses } = await office.collectHere();
  expect([delivered, ...new Set(problems), ...new Set(pauses)]).toEqual([12, 'server', 250]);
});

test('a slow answer about a damaged download holds up no good receipt', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const damaged = await project.stage();
  const sound = await Promise.all(Array.from({ length: 20 }, () => project.stage()));
  const [{ key }] = await office.double.listRelay();
  const soundFirst = expect.poll(office.waitingIds).toEqual([damaged.captureId]);
  void office.link.once(({ path }) => path.endsWith(key), { reply: { kind: 'flip', atByte: 7 } });
  const reportedAlone = office.link.once(({ path }) => path === `/relay/${key}/received`, {
    holdReply: Promise.allSettled([soundFirst]),
  });

  const [outcome] = await Promise.all([office.collectHere(), soundFirst, reportedAlone]);
  expect(outcome).toMatchObject({ delivered: 21, problems: ['integrity'] });
  expectDayToHold(project.dayFolder, [damaged, ...sound]);
});

test('photos arrive while a long video is still downloading', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const video = await project.stage({ type: 'video', mimeType: 'video/mp4' });
  const photos = await Promise.all(Array.from({ length: 20 }, () => project.stage()));
  const [{ key }] = await office.double.listRelay();
  const photosFirst = expect.poll(office.waitingIds).toEqual([video.captureId]);
  const holdReply = Promise.allSettled([photosFirst]);
  void office.link.once(({ path }) => path.endsWith(key), { holdReply });

  await Promise.all([office.collectHere(), photosFirst]);
  expectDayToHold(project.dayFolder, [video, ...photos]);
});

test.each([
  ['every call', 200, () => true],
  ['downloads', 200, isDownload],
  ['downloads', 404, isDownload],
  ['every call', 401, () => true],
])('a Wi-Fi login page that answers %s with %i advances nothing', async (_, pageStatus, isHit) => {
  const office = await openOffice();
  const project = await office.addProject();
  const bytes = randomBytes(5_000);
  const capture = await project.stage({}, bytes);
  writeFileSync(project.partOf(capture), bytes.subarray(0, 1_000));
  office.link.always((each) => isHit(each) && { pageStatus });

  const { ended, delivered, problems } = await office.collectHere();
  expect(ended).not.toBe('signed_out');
  expect([delivered, ...new Set(problems)]).toEqual([0, 'connection']);
  expect(readFileSync(project.partOf(capture))).toEqual(bytes.subarray(0, 1_000));
  expect(existsSync(project.dayFolder)).toBe(false);
  expect(office.link.exchanges.filter(isReceipt)).toEqual([]);
});

test('a receipt that a login page swallows is not reported as delivered', async () => {
  const office = await openOffice();
  await (await office.addProject()).stage();
  office.link.always((each) => isReceipt(each) && { pageStatus: 200 });
  expect(await office.collectHere()).toMatchObject({ delivered: 0, uncollected: 1 });
});

test('with the server out of reach, --once fails and a running collector waits', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const capture = await project.stage();
  office.link.setDown(true);
  expect(await office.run('collect', '--once')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('The server could not be reached.'),
  });

  const collector = office.start(['collect']);
  await expect.poll(() => collector.output.stderr).toContain('could not be reached');
  office.link.setDown(false);
  await expect.poll(() => collector.output.stdout).toMatch(/Connected again\.\n.+delivered/);
  expectDayToHold(project.dayFolder, [capture]);
});

test('the unfinished download of a capture that has left the relay is cleared away', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  writeFileSync(project.partOf(await project.stage()), 'the first bytes');
  await office.double.receiveAll();
  await office.collectHere();
  expect(project.leftovers()).toEqual([]);
});
