import { randomBytes } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileNameOf } from '@sitecairn/contracts';
import { expect, test } from 'vitest';
import { expectDayToHold } from '../harness/companion-files';
import { isDownload, isListing, isReceipt, useOffices } from '../harness/companion-office';

const openOffice = useOffices();

test('a capture arrives with its record, row and checksums, and leaves the relay', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const storedBefore = await office.api.storedBytes();
  const capture = await project.stage({
    captureId: '7f3a9c21-0000-4000-8000-000000000001',
    sizeBytes: 3_000_000,
    lat: 53.54,
    lon: 9.98,
  });
  const [item] = await office.double.listRelay();

  const { code, stdout, stderr } = await office.run('collect', '--once');
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  expect(stdout).toContain(join('Site Media', '2027-03-14', '093512_photo_7f3a9c21.jpg'));
  expectDayToHold(project.dayFolder, [capture]);
  const recordFile = join(project.dayFolder, 'records', '093512_photo_7f3a9c21.jpg.json');
  expect(JSON.parse(readFileSync(recordFile, 'utf8'))).toEqual({
    version: 1,
    capture,
    account: office.account,
    project: { id: project.id, name: 'Harbour audit' },
    stagedAt: item?.createdAt,
    receivedAt: expect.stringMatching(/^\d{4}-.+Z$/),
  });
  expect((await office.client.getStatusChanges({})).captures).toMatchObject([
    { state: 'delivered' },
  ]);
  await expect.poll(office.api.storedBytes).toBe(storedBefore);
  expect(project.leftovers()).toEqual([]);

  expect(await office.run('verify', project.folder)).toMatchObject({ code: 0 });
  writeFileSync(join(project.dayFolder, fileNameOf(capture)), 'retouched');
  expect(await office.run('verify', project.folder)).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/changed +Site Media\/2027-03-14\/093512_photo_7f3a9c21.jpg/),
  });
});

test('a photo taken at 01:23 on 1 July in Sydney is filed under 1 July in any zone', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const capture = await project.stage({ capturedAt: '2027-07-01T01:23:00+10:00' });
  await office.start(['collect', '--once'], { TZ: 'America/Los_Angeles' }).exited;
  const dayFolder = join(project.folder, 'Site Media', '2027-07-01');
  expectDayToHold(dayFolder, [capture]);
  expect(readdirSync(dayFolder)[0]).toMatch(/^012300_photo_/);
});

test('two phones that shoot in the same second both keep their files, even with alike ids', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const sameScene = randomBytes(500);
  const captures = [
    await project.stage({ deviceModel: 'iPhone 17' }),
    await project.stage(),
    await project.stage({ captureId: 'aaaaaaaa-0000-4000-8000-000000000001' }),
    await project.stage({ captureId: 'aaaaaaaa-0000-4000-8000-000000000002' }, sameScene),
    await project.stage({ captureId: 'aaaaaaaa-0000-4000-8000-000000000003' }, sameScene),
  ];
  await office.run('collect', '--once');
  expectDayToHold(project.dayFolder, captures);
});

test('two projects that are both named Café are routed by id and never merged', async () => {
  const office = await openOffice();
  const [north, south] = [await office.addProject('Café'), await office.addProject('Café')];
  const [forNorth, forSouth] = [await north.stage(), await south.stage()];
  await office.run('collect', '--once');
  expectDayToHold(north.dayFolder, [forNorth]);
  expectDayToHold(south.dayFolder, [forSouth]);
});

test.each([
  ['is gone', false],
  ['leaves an empty mount point', true],
])('an unplugged drive that %s gets no receipt and no folder; others go on', async (_, isLeft) => {
  const office = await openOffice();
  const [external, internal] = [await office.addProject('USB'), await office.addProject()];
  const [stranded, other] = [await external.stage(), await internal.stage()];
  renameSync(external.folder, join(office.root, 'unplugged'));
  if (isLeft) mkdirSync(external.folder);

  const { code, stderr } = await office.run('collect', '--once');
  expect(code).toBe(1);
  expect(stderr).toContain(`USB: The project's folder is not at ${external.folder}. Connect its`);
  expect(existsSync(external.folder) && readdirSync(external.folder)).toEqual(isLeft && []);
  expect(await office.waitingIds()).toEqual([stranded.captureId]);
  expectDayToHold(internal.dayFolder, [other]);

  renameSync(join(office.root, 'unplugged'), external.folder);
  expect(await office.run('collect', '--once')).toMatchObject({ code: 0 });
  expectDayToHold(external.dayFolder, [stranded]);
});

test('a drive pulled out during a download gets no receipt and no folder', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  await project.stage();
  void office.link
    .once(isDownload, {})
    .then(() => renameSync(project.folder, join(office.root, 'unplugged')));
  const { uncollected, problems } = await office.collectHere();
  expect([uncollected, problems[0]]).toEqual([1, 'folder_missing']);
  expect(existsSync(project.folder)).toBe(false);
  expect(office.link.exchanges.filter(isReceipt)).toEqual([]);
});

test.runIf(existsSync('/dev/full')).each(['part', 'draft'])(
  'a drive that fills up while the %s is written gets no receipt; others go on',
  async (kind) => {
    const office = await openOffice();
    const [full, roomy] = [await office.addProject('USB'), await office.addProject()];
    const [stranded, other] = [await full.stage(), await roomy.stage()];
    const unwritable = full.partOf(stranded).replace(/part$/, kind);
    symlinkSync('/dev/full', unwritable);

    const { code, stderr } = await office.run('collect', '--once');
    expect(code).toBe(1);
    expect(stderr).toContain('USB: The drive is full.');
    expect(await office.waitingIds()).toEqual([stranded.captureId]);
    expectDayToHold(roomy.dayFolder, [other]);

    rmSync(unwritable);
    await office.run('collect', '--once');
    expectDayToHold(full.dayFolder, [stranded]);
  },
);

test.each(['before', 'during'])(
  "a file that takes the capture's name %s the download is left alone",
  async (when) => {
    const office = await openOffice();
    const project = await office.addProject();
    const capture = await project.stage();
    const ownFile = join(project.dayFolder, fileNameOf(capture));
    mkdirSync(project.dayFolder, { recursive: true });
    const save = () => writeFileSync(ownFile, 'x'.repeat(capture.sizeBytes));
    if (when === 'before') save();
    else void office.link.once(isDownload, {}).then(save);

    await office.collectHere();
    expect(readFileSync(ownFile, 'utf8')).toBe('x'.repeat(capture.sizeBytes));
    rmSync(ownFile);
    expectDayToHold(project.dayFolder, [capture]);
  },
);

test('delivery goes on after Site Media is moved to an archive', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  await project.stage();
  const collector = office.start(['collect']);
  await expect.poll(office.waitingIds).toEqual([]);
  await expect.poll(project.leftovers).toEqual([]);

  renameSync(dirname(project.dayFolder), join(office.root, 'archive'));
  const later = await project.stage();
  await expect.poll(office.waitingIds).toEqual([]);
  expect(await collector.kill('SIGINT')).toMatchObject({ code: 0 });
  expectDayToHold(project.dayFolder, [later]);
});

test('it waits past pages of captures that it cannot collect, and says so once', async () => {
  const office = await openOffice();
  const [absent, present] = [await office.addProject('USB'), await office.addProject()];
  await Promise.all(Array.from({ length: 105 }, () => absent.stage({ sizeBytes: 10 })));
  rmSync(absent.folder, { recursive: true });
  const collector = office.start(['collect']);
  const listings = () => office.link.exchanges.filter(isListing);
  await expect.poll(() => listings().at(-1)?.path).toMatch(/after=.+wait=25/);
  expect(listings()).toHaveLength(4);

  const capture = await present.stage();
  await expect.poll(() => collector.output.stdout).toContain('delivered');
  const { stderr } = await collector.kill('SIGTERM');
  expect(stderr.trim().split('\n')).toHaveLength(1);
  expectDayToHold(present.dayFolder, [capture]);
});

test('a running collector serves a project that is added later, and a drive that returns', async () => {
  const office = await openOffice();
  const stopper = new AbortController();
  const problems: string[] = [];
  const running = office.collectHere({
    once: false,
    clock: undefined,
    signal: stopper.signal,
    onEvent: (event) => event.type === 'problem' && problems.push(event.problem.code),
  });
  const project = await office.addProject();
  renameSync(project.folder, join(office.root, 'unplugged'));
  const capture = await project.stage();
  await expect.poll(() => problems).toContain('folder_missing');

  renameSync(join(office.root, 'unplugged'), project.folder);
  await expect.poll(office.waitingIds).toEqual([]);
  stopper.abort();
  expect(await running).toMatchObject({ ended: 'stopped' });
  expectDayToHold(project.dayFolder, [capture]);
});

test('lists that were edited while nothing ran are completed by the next run', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const captures = [await project.stage(), await project.stage()];
  await office.collectHere();
  for (const name of ['index.csv', 'SHA256SUMS']) {
    const path = join(project.dayFolder, name);
    writeFileSync(path, readFileSync(path, 'utf8').split(/\r?\n/).slice(0, 2).join('\r\n'));
  }
  expect(await office.run('collect', '--once')).toMatchObject({ code: 0 });
  expectDayToHold(project.dayFolder, captures);
});

test('the desktop double lists projects and confirms receipt', async () => {
  const { double, addProject, client } = await openOffice();
  const project = await addProject();
  const capture = await project.stage();
  expect(await double.listProjects()).toMatchObject([{ id: project.id }]);
  const [item] = await double.receiveAll();
  expect(item?.capture).toEqual(capture);
  expect((await client.getStatusChanges({})).captures).toMatchObject([{ state: 'delivered' }]);
  await expect(double.download(item!)).rejects.toMatchObject({ code: 'not_found' });
});
