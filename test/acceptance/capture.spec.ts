import { expect, test } from '../browser/harness/fixtures';
import {
  button,
  chooseProject,
  expectHistory,
  expectVerdict,
  goBack,
  group,
  heading,
  libraryRow,
  openCapture,
  openTab,
  pickProject,
  shownDigest,
  startRecording,
  stopRecording,
  takePhoto,
  toggle,
} from '../browser/harness/steps';

test('check 1: a photo taken offline is hashed, described and queued', async ({
  page,
  phone,
  projects: [project],
  link,
}) => {
  await phone.open({ project, serverUrl: link.url, conditions: { airplaneMode: true } });
  await expect(page.getByText('GPS ±4 m')).toBeVisible();
  await takePhoto(page);

  await openCapture(page, 'Photo');
  const [photo] = await phone.captures();
  expect(await shownDigest(page)).toBe(await phone.digestOf(await phone.uriOf(photo)));
  const facts = {
    State: 'Queued',
    Project: project.name,
    Time: /\d\d:\d\d:\d\d \(UTC\+10:00\)/,
    Coordinates: /53\.42\d+.*3\.00\d+/,
    Accuracy: '±4 m',
    Device: 'Browser phone',
    'OS version': /Chrome \d+/,
  };
  for (const [name, text] of Object.entries(facts))
    await expect(group(page, name)).toContainText(text);
  await expectVerdict(page, 'Match');
  expect(link.exchanges).toEqual([]);
});

test('check 5: audio in Temporary is held until it is refiled', async ({
  page,
  phone,
  api,
  desktop,
  projects: [project],
}) => {
  await phone.open({ project });
  await chooseProject(page, 'Temporary project');
  await startRecording(page, 'Audio');
  await phone.untilRecorded();
  await stopRecording(page, 'Audio');

  await openCapture(page, 'Audio', 'Held');
  await expect(group(page, 'State')).toContainText('Only on this phone');
  expect(await api.query('select 1 from captures')).toEqual([]);

  // Without a connection it stays Queued for long enough to be seen.
  await phone.set({ airplaneMode: true });
  await button(page, 'Refile').click();
  await pickProject(page, project.name);
  await expectHistory(page, ['Held', 'Queued']);
  await goBack(page);
  await expect(libraryRow(page, 'Audio', 'Queued')).toBeVisible();
  await expect(heading(page, project.name)).toBeVisible();
  await expect(heading(page, 'Temporary project')).toBeHidden();

  await phone.set({ airplaneMode: false });
  await expect(libraryRow(page, 'Audio', 'Staged')).toBeVisible();
  expect(await desktop.listRelay([project.id])).toHaveLength(1);
});

test('check 6: a call after two minutes saves the audio, with a notice', async ({
  page,
  phone,
  projects: [project],
}) => {
  await phone.open({ project, fastMicrophone: true, conditions: { airplaneMode: true } });
  await startRecording(page, 'Audio');
  await phone.evaluate(({ recordFaster }) => recordFaster(120_000));
  await phone.skipTime(120_000);
  await expect(page.getByRole('timer')).toHaveText(/2:\d\d/);

  await phone.incomingCall();
  await expect(page.getByRole('alert')).toContainText(/Recording interrupted.*call/);
  await expect(button(page, 'Start recording')).toBeVisible();
  await button(page, 'Dismiss').click();

  await openCapture(page, 'Audio');
  await expect(page.getByText('A call stopped the recording.')).toBeVisible();
  await expect(group(page, 'Duration')).toContainText(/1:5[89]|2:0[0-2]/);
  await expectVerdict(page, 'Match');
  const sound = await phone.decode((await phone.captures())[0]);
  expect(Math.abs(sound.durationMs - 120_000)).toBeLessThan(2000);
  expect(sound.peak).toBeGreaterThan(0.01);
});

test('check 10: a photo is copied to the photo library only with the switch on', async ({
  page,
  phone,
  projects: [project],
}) => {
  await phone.open({ project });
  await takePhoto(page);
  const [first] = await phone.captures();
  await openTab(page, 'Settings');
  const copying = toggle(page, 'Copy to photo library');
  await expect(copying).not.toBeChecked();
  expect(await phone.photoLibrary()).toEqual([]);

  await copying.click();
  await expect(copying).toBeChecked();
  await openTab(page, 'Capture');
  await takePhoto(page);
  await expect.poll(phone.captures).toHaveLength(2);
  const second = (await phone.captures()).find(({ id }) => id !== first.id)!;
  await expect
    .poll(async () => Promise.all((await phone.photoLibrary()).map(phone.digestOf)))
    .toEqual([second.sha256]);
  expect(second.sha256).not.toBe(first.sha256);
});
