import { expect, test } from '../browser/harness/fixtures';
import {
  button,
  dialog,
  group,
  libraryRow,
  openCapture,
  openTab,
  startRecording,
  stopRecording,
  takePhoto,
  toggle,
} from '../browser/harness/steps';
import { inspect } from './inspect';
import { confirm, DELIVERED, expectShown } from './situations';

test('twenty quick presses give twenty captures, even if the user leaves at once', async ({
  page,
  phone,
}) => {
  await phone.open();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await button(page, 'Take photo').evaluate((shutter: HTMLElement) => {
    for (let press = 0; press < 20; press += 1) shutter.click();
    document.querySelector<HTMLElement>('[role=tab][aria-label=Library]')!.click();
  });
  await expect(page.getByRole('radio', { name: 'All 20' })).toBeVisible();
  const whole = (await phone.captures()).filter(({ interrupted }) => !interrupted);
  expect(new Set(whole.map(({ sha256 }) => sha256)).size).toBe(20);
});

test('a photo that a full phone cannot store is reported, not confirmed', async ({
  page,
  phone,
}) => {
  await phone.open();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await phone.evaluate(({ ports }) => {
    ports.files.freeBytes = async () => 0;
    ports.files.appendText = () => Promise.reject(new Error('No space left on the device.'));
  });
  await button(page, 'Take photo').click();
  await expect(page.getByRole('status')).toHaveText(/not captured, because this phone is full/);
  await inspect(page, 'capture-full');
  expect(await phone.captures()).toEqual([]);
});

test('a nearly full phone offers to delete what was delivered, and only that', async ({
  page,
  phone,
  projects: [project],
}) => {
  await phone.open({ conditions: { airplaneMode: true } });
  const [deliveredId] = await phone.seed({ project, ...DELIVERED }, { project });
  await phone.evaluate(({ account, ports }, id) => {
    ports.files.freeBytes = async () =>
      (account().library.get(id)?.localFile === 'present' ? 10 : 300) * 1024 ** 2;
  }, deliveredId);
  await phone.revisit();
  await expectShown(page, 'This phone is full');
  await inspect(page, 'capture-free-up');

  await button(page, /^Free up \d/).click();
  await confirm(page, 'Delete');
  await expectShown(page, /300\sMB left. Delete other apps/);
  const deleted = (await phone.captures()).filter(({ localFile }) => localFile === 'deleted');
  expect(deleted).toMatchObject([{ id: deliveredId }]);
  await button(page, 'Dismiss').click();
  await expect(page.getByText('Space is running low')).toBeHidden();
});

test('torch, zoom and flip reach the camera, and a flip resets the other two', async ({
  page,
  phone,
}) => {
  await phone.open();
  await expect(button(page, 'Take photo')).toBeEnabled();
  const picture = () =>
    page.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
      const small = new OffscreenCanvas(8, 8).getContext('2d')!;
      small.imageSmoothingQuality = 'high';
      small.drawImage(canvas, 0, 0, 8, 8);
      return [...small.getImageData(0, 0, 8, 8).data];
    });
  // The painted scene sways a little by itself.
  const differsFrom = async (earlier: number[]) =>
    (await picture()).reduce((sum, value, at) => sum + Math.abs(value - earlier[at]), 0) >
    6 * earlier.length;

  const atStart = await picture();
  for (const control of [
    toggle(page, 'Torch'),
    button(page, 'Zoom, 1×'),
    button(page, 'Flip camera'),
  ]) {
    const before = await picture();
    await control.click();
    await expect.poll(() => differsFrom(before)).toBe(true);
  }
  expect(await differsFrom(atStart)).toBe(true);
  await button(page, 'Flip camera').click();
  await expect.poll(() => differsFrom(atStart)).toBe(false);
  await expect(toggle(page, 'Torch')).not.toBeChecked();
  await takePhoto(page);
});

test('a denied camera shows a banner that opens the settings and clears on return', async ({
  page,
  phone,
}) => {
  await phone.open({ conditions: { camera: 'denied' } });
  const banner = page.getByRole('alert').filter({ hasText: 'Camera access is off' });
  await expect(button(page, 'Take photo')).toBeDisabled();
  await button(banner, 'Open settings').click();
  await dialog(page, 'System settings').getByRole('switch', { name: 'Camera' }).click();
  await button(page, 'Back to Sitecairn').click();
  await expect(banner).toBeHidden();
  await takePhoto(page);
});

test('without location or microphone, what can still be captured is', async ({ page, phone }) => {
  await phone.open();
  await expectShown(page, /^GPS ±/);
  await phone.set({ location: 'denied', microphone: 'denied' });
  await expectShown(page, 'Location access is off');
  await takePhoto(page);
  expect(await phone.captures()).toMatchObject([{ lat: null, lon: null, accuracyM: null }]);

  await openTab(page, 'Video');
  await expectShown(page, 'video is silent');
  await expect(button(page, 'Start recording')).toBeEnabled();
  await openTab(page, 'Audio');
  await expectShown(page, 'Audio needs the microphone');
  await expect(button(page, 'Start recording')).toBeDisabled();

  await openCapture(page, 'Photo');
  await expect(group(page, 'Coordinates')).toContainText('Location missing');
});

test('nothing leads away from a running video, and every screen leads back to running audio', async ({
  page,
  phone,
}) => {
  await phone.open();
  await startRecording(page, 'Video');
  await expect(page.getByRole('tablist', { name: 'Main' })).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Photo' })).toBeDisabled();
  await expect(button(page, /^Project: /)).toBeDisabled();
  await phone.untilRecorded();
  await stopRecording(page, 'Video');

  await startRecording(page, 'Audio');
  await openTab(page, 'Library');
  await libraryRow(page, 'Video').click();
  await button(page, 'Return to the recording').click();
  await phone.untilRecorded();
  await stopRecording(page, 'Audio');
  expect(await phone.captures()).toMatchObject([{ interrupted: false }, { interrupted: false }]);
});

test.describe('the project picker', () => {
  test.use({ projectNames: ['Café Müller fit-out', 'Cable depot'] });

  test('finds a name offline, in any case and without accents, and closes with a drag', async ({
    page,
    phone,
  }) => {
    await phone.open({ conditions: { airplaneMode: true } });
    await button(page, /^Project: /).click();
    await page.getByRole('searchbox').fill('nowhere');
    await expectShown(page, 'No project matches');
    await page.getByRole('searchbox').fill('  MULLER  cafe ');
    await expect(page.getByRole('radio')).toHaveCount(1);
    await page.getByRole('radio').click();
    await expect(button(page, 'Project: Café Müller fit-out')).toBeVisible();

    await button(page, /^Project: /).click();
    await page.getByRole('heading', { name: 'Choose a project' }).hover();
    await page.mouse.down();
    await page.mouse.move(200, 700, { steps: 6 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('a screen that breaks offers a way on, and loses no capture', async ({
  page,
  phone,
  pageErrors,
}) => {
  await phone.open();
  await takePhoto(page);
  await phone.evaluate(({ account }) => {
    const { library } = account();
    const { groups } = library;
    library.groups = () => {
      throw new Error('broken on purpose');
    };
    addEventListener('mend', () => (library.groups = groups));
  });
  await openTab(page, 'Library');
  await expectShown(page, 'This screen ran into a problem');
  await inspect(page, 'crashed');

  await page.evaluate(() => dispatchEvent(new Event('mend')));
  await button(page, 'Continue').click();
  await expect(libraryRow(page, 'Photo')).toBeVisible();
  expect(pageErrors.length).toBeGreaterThan(0);
  for (const error of pageErrors.splice(0)) expect(error).toContain('broken on purpose');
});
