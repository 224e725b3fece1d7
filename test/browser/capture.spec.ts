import { expect, test } from './harness/fixtures';
import {
  button,
  dialog,
  expectVerdict,
  group,
  openCapture,
  openTab,
  startRecording,
  stopRecording,
  takePhoto,
  toggle,
} from './harness/steps';

test('twenty quick shutter presses give twenty captures, which survive a relaunch', async ({
  page,
  phone,
  projects: [project],
}) => {
  await phone.open({ project, conditions: { airplaneMode: true } });
  await button(page, 'Take photo').click({ clickCount: 20 });
  await expect.poll(phone.captures).toHaveLength(20);

  await phone.relaunch();
  await openTab(page, 'Library');
  await expect(page.getByRole('radio', { name: /^All/ })).toContainText('20');
  await expect(dialog(page, 'Recovery report')).toBeHidden();
  expect(new Set((await phone.captures()).map(({ sha256 }) => sha256)).size).toBe(20);
});

test('one changed byte makes Verify show Mismatch', async ({ page, phone }) => {
  await phone.open();
  await takePhoto(page);
  await openCapture(page, 'Photo');
  await expectVerdict(page, 'Match');

  await expect.poll(phone.captures).toMatchObject([{ hasThumbnail: true }]);
  await phone.evaluate(async ({ account, appFiles }) => {
    const [{ localPath, sizeBytes }] = account().library.list();
    const bytes = await appFiles.read(localPath, 0, sizeBytes);
    bytes[sizeBytes >> 1] ^= 1;
    await appFiles.write(localPath, new Blob([bytes]));
  });
  await expectVerdict(page, 'Mismatch');
});

test('a video gets a thumbnail, and plays to its end', async ({ page, phone }) => {
  await phone.open();
  await startRecording(page, 'Video');
  await phone.untilRecorded();
  await stopRecording(page, 'Video');
  await expect.poll(phone.captures).toMatchObject([{ hasThumbnail: true, interrupted: false }]);

  await openCapture(page, 'Video');
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 720);
  await page
    .locator('video')
    .evaluate((video) => (video.onended = () => (video.dataset.played = 'whole')));
  await button(page, 'Play').click();
  await expect(page.locator('video')).toHaveAttribute('data-played', 'whole');
});

test('a denied camera is allowed in system settings, and a denied location is recorded as missing', async ({
  page,
  phone,
}) => {
  await phone.open({ conditions: { camera: 'denied', location: 'denied' } });
  await expect(page.getByRole('alert')).toContainText('need the camera');
  await expect(button(page, 'Take photo')).toBeDisabled();

  await button(page, 'Open settings').click();
  await toggle(dialog(page, 'System settings'), 'Camera').check();
  await button(page, 'Back to Sitecairn').click();
  await expect(page.getByRole('alert')).toContainText('Location access is off');
  await takePhoto(page);
  await openCapture(page, 'Photo');
  await expect(group(page, 'Coordinates')).toContainText('Location missing');
});
