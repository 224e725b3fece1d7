import { expect, test } from '../browser/harness/fixtures';
import {
  button,
  expectVerdict,
  goBack,
  group,
  heading,
  libraryRow,
  openCapture,
  openTab,
  pickProject,
} from '../browser/harness/steps';
import { DAY_MS } from '../harness/api';
import { inspect } from './inspect';
import { confirm, DELIVERED, expectShown, openFromSettings, SENT, STAGED } from './situations';

const ANY_ROW = /^(Photo|Video|Audio), /;

test.beforeEach(({ phone, projects }) =>
  phone.open({ project: projects[0], conditions: { airplaneMode: true } }),
);

test('filters count and show one state, and a refile says what it could not move', async ({
  page,
  phone,
  projects: [harbour, northgate],
}) => {
  await phone.seed(
    { project: harbour, count: 2 },
    { project: harbour, ...STAGED },
    { type: 'audio', count: 2, ageMs: DAY_MS },
  );
  const filter = (name: string) => page.getByRole('radio', { name });
  await openTab(page, 'Library');
  await filter('Queued 2').click();
  await expect(button(page, ANY_ROW)).toHaveText([/Queued/, /Queued/]);
  await filter('Failed 0').click();
  await button(page, 'Show all').click();

  await libraryRow(page, 'Photo', 'Staged').hover();
  await page.mouse.down();
  await expectShown(page, '1 selected');
  await page.mouse.up();
  await page.getByRole('checkbox', { checked: true }).click();
  await expect(button(page, 'Refile')).toBeDisabled();
  await page.getByRole('checkbox', { name: `Select all: ${harbour.name}` }).click();
  await expectShown(page, '3 selected');
  await button(page, 'Refile').click();
  await pickProject(page, northgate.name);
  await expectShown(page, '2 captures moved. 1 could not be moved');

  await button(page, 'File all').click();
  await pickProject(page, northgate.name);
  await expect(filter('Queued 4')).toBeVisible();
  await expect(heading(page, 'Temporary project')).toBeHidden();
  const stayed = (await phone.captures()).filter(({ projectId }) => projectId !== northgate.id);
  expect(stayed).toMatchObject([{ state: 'staged', projectId: harbour.id }]);
});

test('a long refile shows how far it has got', async ({ page, phone, projects: [project] }) => {
  await phone.seed({ type: 'audio', count: 110 });
  await phone.evaluate(({ ports: { records } }) => {
    const { set } = records;
    const resumed = new Promise((resume) => addEventListener('resume-writing', resume));
    let written = 0;
    records.set = (...row) => (++written > 100 ? resumed.then(() => set(...row)) : set(...row));
  });
  await openTab(page, 'Library');
  await button(page, 'File all').click();
  await page.getByRole('radio', { name: project.name }).click();
  await expectShown(page, '100 of 110');
  await inspect(page, 'picker-moving');
  await page.evaluate(() => dispatchEvent(new Event('resume-writing')));
  await expectShown(page, '110 captures moved.');
});

test('a large library draws few rows, shown or hidden, and keeps its place', async ({
  page,
  phone,
  projects: [project],
}) => {
  const rowsOnly = { project, ...DELIVERED, localFile: 'deleted', hasThumbnail: false } as const;
  await phone.seed(
    { ...rowsOnly, count: 1000 },
    { ...rowsOnly, type: 'audio', ageMs: 90 * DAY_MS },
  );
  await openTab(page, 'Library');
  await button(page, ANY_ROW).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(libraryRow(page, 'Audio')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  const drawn = page.getByRole('button', { name: ANY_ROW, includeHidden: true });
  expect(await drawn.count()).toBeLessThan(60);

  await openFromSettings(page, 'Subscription');
  await expectShown(page, 'the price is not known');
  await goBack(page);
  expect(await drawn.count()).toBeLessThan(60);
  await openTab(page, 'Library');
  await expect(libraryRow(page, 'Audio')).toBeInViewport();
});

test('Verify shows Mismatch once one byte of the file has changed', async ({ page, phone }) => {
  await phone.seed({});
  await openCapture(page, 'Photo');
  await expectVerdict(page, 'Match');
  const [{ localPath }] = await phone.captures();
  await page.evaluate(async (path) => {
    const folders = `app/${path}`.split('/');
    const name = folders.pop()!;
    let folder = await navigator.storage.getDirectory();
    for (const inner of folders) folder = await folder.getDirectoryHandle(inner);
    const file = await (
      await folder.getFileHandle(name)
    ).createWritable({ keepExistingData: true });
    await file.write(new Uint8Array([0]));
    await file.close();
  }, localPath);
  await expectVerdict(page, 'Mismatch');
});

test('a held capture that has a backup or no file is not called the only copy', async ({
  page,
  phone,
}) => {
  await phone.seed({ backupState: 'stored' }, { type: 'audio', localFile: 'missing' });
  for (const kind of ['Photo', 'Audio'] as const) {
    await openCapture(page, kind);
    await expect(group(page, 'State')).toContainText('Not filed to a project');
    await goBack(page);
    await expect(libraryRow(page, kind)).not.toContainText('Only on this phone');
  }
});

test('a long project folds away, to reach the one under it', async ({
  page,
  phone,
  projects: [project],
}) => {
  await phone.seed({ count: 20, everyMs: 1 }, { project, count: 9, type: 'audio', ageMs: DAY_MS });
  await openTab(page, 'Library');
  const fold = button(page, 'Captures of Temporary project');
  await fold.click();
  await expect(fold).toHaveAttribute('aria-expanded', 'false');
  await expect(heading(page, project.name)).toBeInViewport();
  await inspect(page, 'library-folded');
  await fold.click();
  await expect(libraryRow(page, 'Photo').first()).toBeVisible();
  await expect(heading(page, project.name)).not.toBeInViewport();
});

test('a photo opens full screen and zooms', async ({ page, phone }) => {
  await phone.seed({});
  await openCapture(page, 'Photo');
  await button(page, 'View full screen').click();
  await button(page, 'Zoom in').click();
  const width = async () => (await page.getByRole('img', { name: 'Photo' }).boundingBox())?.width;
  await expect.poll(width).toBe(2 * page.viewportSize()!.width);
});

test('Free up space deletes delivered files only, and a staged one cannot be deleted', async ({
  page,
  phone,
  projects: [project],
}) => {
  await phone.seed(
    { project, count: 2, ...DELIVERED },
    { project, type: 'video', ...STAGED },
    { type: 'audio' },
  );
  await openFromSettings(page, 'Free up space');
  await expectShown(page, 'local copies of 2 captures');
  await confirm(page, 'Delete');
  await expectShown(page, /freed$/);
  const kept = (await phone.captures()).filter(({ localFile }) => localFile === 'present');
  expect(kept.map(({ state }) => state).sort()).toEqual(['held', 'staged']);

  await openCapture(page, 'Video');
  await expect(button(page, 'Delete local copy')).toBeDisabled();
  await expect(button(page, 'Delete local copy')).toContainText(
    'once it is delivered or backed up',
  );
});

test('Pause all holds the queue, also a retried capture, until Resume', async ({
  page,
  phone,
  projects: [project],
}) => {
  await phone.seed({ project, ...SENT, state: 'failed', lastError: 'expired' });
  await openTab(page, 'Transfers');
  await button(page, 'Pause all').click();
  await expectShown(page, 'Uploads are paused');
  await phone.set({ airplaneMode: false });
  await button(page, 'Retry all').click();
  await expect(libraryRow(page, 'Photo', 'Queued')).toContainText('Waiting for you to resume');
  await expect(group(page, 'Summary')).toContainText('Files left1');
  await inspect(page, 'transfers-paused');
  await button(page, 'Resume').click();
  await expect(libraryRow(page, 'Photo', 'Staged')).toContainText('Kept there until');
});
