import { execFileSync } from 'node:child_process';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildCompanion } from '../harness/companion';
import { expect, test } from './harness/fixtures';
import { chooseProject, expectHistory, openCapture, shownDigest, takePhoto } from './harness/steps';

test.use({ projectNames: [] });

test('the real companion files a photo in Site Media, where sha256sum accepts it', async ({
  page,
  phone,
  api,
  account,
}, testInfo) => {
  const email = account.user.email!;
  const folder = testInfo.outputPath('Café fit-out');
  await mkdir(folder);
  const companion = await buildCompanion();
  const desktop = (...args: string[]) =>
    companion.start(args, { SITECAIRN_HOME: testInfo.outputPath('home') });

  try {
    const mailCount = api.mailbox.list().length;
    const signIn = desktop('signin', '--server', api.url, '--email', email);
    await expect.poll(api.mailbox.list).toHaveLength(mailCount + 1);
    signIn.stdin.end(`${api.latestCode(email)}\n`);
    expect(await signIn.exited).toMatchObject({ code: 0 });
    expect(await desktop('add', folder).exited).toMatchObject({ code: 0 });

    await phone.open();
    await chooseProject(page, 'Café fit-out');
    await takePhoto(page);
    await openCapture(page, 'Photo', 'Staged');
    expect(await desktop('collect', '--once').exited).toMatchObject({ code: 0 });
  } finally {
    await companion.remove();
  }

  await expectHistory(page, ['Queued', 'Uploading', 'Staged', 'Delivered']);
  const [{ capturedAt }] = await phone.captures();
  const day = join(folder, 'Site Media', capturedAt.slice(0, 10));
  const checked = execFileSync('sha256sum', ['-c', '--strict', 'SHA256SUMS'], {
    cwd: day,
    encoding: 'utf8',
  });
  expect(checked.trim().split('\n')).toHaveLength(2);
  expect(await readFile(join(day, 'SHA256SUMS'), 'utf8')).toMatch(
    new RegExp(`^${await shownDigest(page)} .\\d{6}_photo_\\w+\\.jpg$`, 'm'),
  );
  await expect.poll(api.blobFiles).toEqual([]);
});
