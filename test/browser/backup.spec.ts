import { expect, test } from './harness/fixtures';
import {
  button,
  goBack,
  heading,
  libraryRow,
  openCapture,
  openTab,
  shownDigest,
  takePhoto,
  toggle,
} from './harness/steps';

test('a subscriber backs a photo up, deletes it locally, and previews it with the desktop off', async ({
  page,
  phone,
  projects: [project],
}) => {
  await phone.open({ project });
  await openTab(page, 'Settings');
  await button(page, 'Subscription').click();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('You are subscribed')).toBeVisible();
  await goBack(page);
  await toggle(page, 'Cloud backup').click();
  await expect(toggle(page, 'Cloud backup')).toBeChecked();

  await openTab(page, 'Capture');
  await takePhoto(page);
  await openCapture(page, 'Photo', 'Staged');
  const [photo] = await phone.captures();
  const localFile = () =>
    phone.evaluate(({ ports }, path) => ports.files.stat(path), photo.localPath);
  await button(page, 'Delete local copy').click();
  await expect(page.getByText('It is backed up, but not delivered yet.')).toBeVisible();
  expect(await localFile()).not.toBeNull();
  await button(page, 'Delete').click();
  await expect(page.getByText('Local copy deleted')).toBeVisible();
  await expect.poll(localFile).toBeNull();

  await goBack(page);
  await openTab(page, 'Settings');
  await button(page, 'Cloud files').click();
  await expect(heading(page, project.name)).toBeVisible();
  await button(page, /^(Today|Yesterday)/).click();
  await libraryRow(page, 'Photo').click();
  await expect(heading(page, 'Cloud file')).toBeVisible();
  const preview = button(page, 'View full screen').locator('img');
  await expect(preview).toHaveJSProperty('naturalWidth', 1200);
  expect(await phone.digestOf((await preview.getAttribute('src'))!)).toBe(photo.sha256);
  expect(await shownDigest(page)).toBe(photo.sha256);
});
