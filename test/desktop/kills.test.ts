import { statSync } from 'node:fs';
import { fileNameOf } from '@sitecairn/contracts';
import { expect, test } from 'vitest';
import { DAY, expectDayToHold } from '../harness/companion-files';
import { isDownload, useOffices } from '../harness/companion-office';

const openOffice = useOffices();
const NODE_OPTIONS = `--import=${new URL('../doubles/desktop-kill-switch.js', import.meta.url)}`;

test('the receipt leaves only after the file is verified and everything is flushed', async () => {
  const office = await openOffice();
  const capture = await (await office.addProject()).stage();
  const { stderr } = await office.start(['collect', '--once'], { NODE_OPTIONS }).exited;
  const steps = [...stderr.matchAll(/^step: (.+)$/gm)].map(([, step]) => step);

  const inOrder = [
    'flush download',
    `read ${capture.captureId}.part`,
    `rename ${fileNameOf(capture)}`,
    `flush ${capture.captureId}.draft`,
    `rename ${fileNameOf(capture)}.json`,
    'flush index.csv',
    'flush SHA256SUMS',
    'send received',
  ];
  expect(steps.filter((step) => inOrder.includes(step))).toEqual(inOrder);
  const last = steps.slice(steps.indexOf('flush SHA256SUMS') + 1, steps.indexOf('send received'));
  expect(last.sort()).toEqual([DAY, 'Site Media', 'project 1', 'records'].map((n) => `flush ${n}`));
});

test('killed after any step, the next run leaves one file, row and line each', async () => {
  let kills = 0;
  for (let wasKilled = true; wasKilled; kills++) {
    const office = await openOffice();
    const project = await office.addProject();
    // Alike ids go one after the other: the first starts the day's lists, the second adds to them.
    const captures = [];
    for (const ending of ['a', 'b']) {
      const captureId = `aaaaaaaa-0000-4000-8000-${String(kills).padStart(11, '0')}${ending}`;
      captures.push(await project.stage({ captureId }));
    }
    const env = { NODE_OPTIONS, KILL_AFTER_STEP: String(kills + 1) };
    wasKilled = (await office.start(['collect', '--once'], env).exited).code === null;

    expect(await office.collectHere()).toMatchObject({ uncollected: 0, problems: [] });
    expectDayToHold(project.dayFolder, captures);
    expect(project.leftovers()).toEqual([]);
    expect(await office.waitingIds()).toEqual([]);
  }
  expect(kills).toBeGreaterThan(30);
}, 240_000);

test('killed in mid-download, it leaves nothing for verify to find, and resumes', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const photo = await project.stage();
  await office.collectHere();
  const video = await project.stage({ type: 'video', mimeType: 'video/mp4', sizeBytes: 3_000_000 });
  void office.link.once(isDownload, { reply: { kind: 'stall', atByte: 1_200_000 } });
  const collector = office.start(['collect']);
  await expect.poll(() => statSync(project.partOf(video)).size).toBe(1_200_000);
  await collector.kill();
  expect(await office.run('verify', project.folder)).toMatchObject({ code: 0 });

  // Waiting for the dead collector's lock would have been said on stderr.
  expect(await office.run('collect', '--once')).toMatchObject({ code: 0, stderr: '' });
  expect(office.link.exchanges.findLast(isDownload)?.replyBytes).toBe(1_800_000);
  expectDayToHold(project.dayFolder, [photo, video]);
  expect(project.leftovers()).toEqual([]);
});

test('three collectors at once deliver each capture once', async () => {
  const office = await openOffice();
  const project = await office.addProject();
  const captures = await Promise.all(Array.from({ length: 20 }, () => project.stage()));
  const collectors = [1, 2, 3].map(() => office.start(['collect']));
  for (const { output } of collectors) await expect.poll(() => output.stdout).not.toBe('');
  while (captures.length < 40) captures.push(await project.stage());

  await expect.poll(office.waitingIds).toEqual([]);
  for (const collector of collectors) expect((await collector.kill('SIGTERM')).code).toBe(0);
  expectDayToHold(project.dayFolder, captures);
  expect(project.leftovers()).toEqual([]);
});
