import { expect, test } from '../browser/harness/fixtures';
import {
  button,
  libraryRow,
  openCapture,
  openTab,
  signIn,
  startRecording,
  toggle,
} from '../browser/harness/steps';
import { inspect } from './inspect';
import { backUpEverything, confirm, DELIVERED, expectShown, openFromSettings } from './situations';

test('sign-in takes an address and a code as people type and paste them', async ({
  page,
  phone,
  api,
}) => {
  await phone.open({ signedIn: false });
  await page.getByRole('textbox').fill('surveyor@example');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Enter a full email address');
  await page.getByRole('textbox').fill('  Surveyor@Example.COM ');
  await page.keyboard.press('Enter');

  const field = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(field).toBeFocused();
  const code = api.latestCode('surveyor@example.com');
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(button(page, 'Take photo')).toBeVisible();
});

test('an ended sign-in says so, keeps the address, and loses no capture', async ({
  page,
  phone,
  api,
  account,
}) => {
  await phone.open();
  await startRecording(page, 'Audio');
  await phone.untilRecorded();
  await account.client.signOut();
  await phone.revisit();
  await expectShown(page, 'Your sign-in has ended');
  await expectShown(page, 'recording was stopped and saved');
  await expect(page.getByRole('textbox')).toHaveValue('surveyor@example.com');
  await inspect(page, 'sign-in-ended');
  await signIn(page, 'surveyor@example.com', () => api.latestCode('surveyor@example.com'));
  await openCapture(page, 'Audio', 'Held');
});

test('a cancelled, failed or pending purchase each says so, and a late approval subscribes', async ({
  page,
  phone,
  account,
}) => {
  await phone.open();
  await openFromSettings(page, 'Subscription');
  await button(page, 'Restore').click();
  await expectShown(page, 'Nothing to restore');
  for (const purchaseOutcome of ['cancelled', 'failed', 'pending'] as const) {
    await phone.set({ purchaseOutcome });
    await button(page, 'Subscribe').click();
    await expectShown(page, `Purchase ${purchaseOutcome}`);
  }
  expect((await account.client.getUser()).subscriptionActive).toBe(false);

  await phone.set({ purchaseOutcome: 'purchased' });
  await expectShown(page, 'You are subscribed');
  expect((await account.client.getUser()).subscriptionActive).toBe(true);
});

test('the assistant understands each suggestion, and says when used-up credits return', async ({
  page,
  phone,
  api,
  account,
}) => {
  await api.subscribe(account);
  await phone.open();
  await openTab(page, 'Settings');
  await expectShown(page, /^Active until/);
  await button(page, 'Assistant & calendar').click();
  await toggle(page, 'Assistant').click();
  await button(page, 'Open assistant').click();
  // A question that is not understood costs nothing.
  for (let asked = 1; asked <= 4; asked += 1) {
    await button(page, /\?$/)
      .nth(asked - 1)
      .click();
    await expectShown(page, `${200 - asked} credits left`);
    await expect(page.getByRole('log').getByText(/\?$/)).toHaveCount(asked);
  }

  for (let left = 196; left > 0; left -= 1) {
    await account.client.askAssistant({
      requestId: crypto.randomUUID(),
      text: 'storage',
      utcOffsetMinutes: 0,
    });
  }
  await page.getByRole('textbox').fill('What expires soon?');
  await button(page, 'Ask').click();
  await expect(page.getByRole('alert')).toContainText(/They return .* at \d/);
  await expect(page.getByRole('textbox')).toHaveValue('What expires soon?');
});

test('Add to my calendar opens a working feed, or copies its link if no app takes it', async ({
  page,
  phone,
  api,
  account,
}) => {
  await api.subscribe(account);
  await phone.open();
  await page.evaluate(() => {
    const { dataset } = document.body;
    navigator.clipboard.writeText = async (text) => void (dataset.copied = text);
    window.open = (url) => {
      if (dataset.opened) throw new Error('No app opens this link.');
      dataset.opened = String(url);
      return null;
    };
  });
  await openTab(page, 'Settings');
  await expectShown(page, 'Assistant off · Calendar off');
  await button(page, 'Assistant & calendar').click();
  await toggle(page, 'Calendar').click();
  await button(page, 'Open calendar').click();

  const body = page.locator('body');
  await button(page, 'Add to my calendar').click();
  await expect(body).toHaveAttribute('data-opened', /^webcal:/);
  await button(page, 'Add to my calendar').click();
  await expectShown(page, 'Link copied');
  const link = (await body.getAttribute('data-copied'))!;
  await expect(body).toHaveAttribute('data-opened', link.replace('http:', 'webcal:'));
  expect(await (await fetch(link)).text()).toMatch(/^BEGIN:VCALENDAR/);
});

test('deleting the last copy from the cloud warns that it is the last', async ({
  page,
  phone,
  api,
  account,
  projects: [project],
}) => {
  await api.subscribe(account);
  await phone.open();
  await phone.seed({ project });
  await backUpEverything(page, phone);
  await openCapture(page, 'Photo', 'Backed up');
  await button(page, 'Delete local copy').click();
  await confirm(page, 'Delete');
  await button(page, 'Open the cloud copy').click();
  await button(page, 'Delete backup').click();
  await expectShown(page, 'Delete the last copy?');
  await confirm(page, 'Delete for good');
  await expectShown(page, 'Backup deleted');
  expect((await account.client.getUser()).storageUsedBytes).toBe(0);
});

test('an account is deleted only once each undelivered capture is shared or discarded', async ({
  page,
  phone,
  account,
  projects: [project],
}) => {
  await phone.open();
  await phone.seed({}, { type: 'audio' }, { type: 'video', project, ...DELIVERED });
  await openFromSettings(page, 'Delete account');
  await expectShown(page, '2 captures were never delivered');
  await expect(libraryRow(page, 'Video')).toBeHidden();

  const download = page.waitForEvent('download');
  await libraryRow(page, 'Photo').click();
  expect((await download).suggestedFilename()).toMatch(/^\d{6}_photo_\w{8}\.jpg$/);
  await expect(libraryRow(page, 'Photo', 'Shared')).toBeVisible();
  await expect(button(page, 'Delete account')).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Discard 1 undelivered capture' }).click();
  await button(page, 'Delete account').click();
  await confirm(page, 'Delete for good');
  await expectShown(page, 'Your account was deleted');
  await expect(account.client.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a library that is still being read is never taken for an empty one', async ({
  page,
  phone,
  api,
  account,
}) => {
  await api.subscribe(account);
  await account.client.setConsent({ assistantConsent: true });
  await phone.open();
  await phone.seed({ type: 'audio', count: 2 });
  await page.addInitScript(() => {
    const resumed = new Promise((resume) => addEventListener('resume-reading', resume));
    Object.defineProperty(window, 'standIns', {
      configurable: true,
      set(value: Window['standIns']) {
        const { keys } = value.ports.records;
        value.ports.records.keys = () => resumed.then(keys);
        Object.defineProperty(window, 'standIns', { value });
      },
    });
  });
  await page.reload();

  await openTab(page, 'Settings');
  await expect(button(page, 'Free up space')).toContainText('Loading');
  await button(page, 'Sign out').click();
  await expectShown(page, 'Some captures may not have been delivered yet.');
  await inspect(page, 'settings-sign-out-uncounted');
  await confirm(page, 'Cancel');

  await button(page, 'Assistant & calendar').click();
  await button(page, 'Open assistant').click();
  await button(page, 'What is not delivered yet?').click();
  await page.evaluate(() => dispatchEvent(new Event('resume-reading')));
  await expect(page.getByRole('log')).toContainText('2 captures held');
});
