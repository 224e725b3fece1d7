import type { Session } from '@sitecairn/capture-core';
import { lapseSubscription, nearlyFillStorage } from '@sitecairn/dev/server/accounts';
import type { LiveSource } from '../../packages/capture-core/src/support/live';
import { expect, test } from '../browser/harness/fixtures';
import {
  button,
  chooseProject,
  dialog,
  expectVerdict,
  goBack,
  libraryRow,
  openTab,
  startRecording,
  stopRecording,
  takePhoto,
  toggle,
} from '../browser/harness/steps';
import { DAY_MS } from '../harness/api';
import { inspect, PROJECT_NAMES } from './inspect';
import {
  backUpEverything,
  confirm,
  DELIVERED,
  expectShown,
  inDays,
  openFromSettings,
  SENT,
  shown,
  STAGED,
} from './situations';

test.use({ projectNames: PROJECT_NAMES });

test('signing in', async ({ page, phone, api }) => {
  await phone.open({ signedIn: false, conditions: { airplaneMode: true } });
  await phone.evaluate(({ core }) =>
    (core().session as LiveSource<Session>).set({ status: 'unavailable' }),
  );
  await inspect(page, 'unavailable');
  await button(page, 'Retry').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await inspect(page, 'sign-in');
  await page.getByRole('textbox').fill('new.surveyor@example.com');
  await button(page, 'Sign in').click();
  await expectShown(page, 'could not be reached');
  await inspect(page, 'sign-in-offline');

  await phone.set({ airplaneMode: false });
  await button(page, 'Retry').click();
  const code = page.getByRole('textbox', { name: 'Sign-in code' });
  await code.fill('481');
  await inspect(page, 'sign-in-code');
  await code.fill(api.latestCode('new.surveyor@example.com'));

  await button(page, 'Project: Temporary project').click();
  await expectShown(page, 'No projects yet. Create one in the desktop app.');
  await inspect(page, 'picker-empty');
  await button(page, 'Close').click();
  await openTab(page, 'Library');
  await expectShown(page, 'Nothing captured yet');
  await inspect(page, 'library-empty');
  await openTab(page, 'Transfers');
  await inspect(page, 'transfers-empty');
});

test('capturing', async ({ page, phone, projects }) => {
  await phone.open({ project: projects[0] });
  await takePhoto(page);
  await inspect(page, 'capture-photo');
  await button(page, /^Project: /).click();
  await inspect(page, 'picker');
  await button(page, 'Close').click();
  await chooseProject(page, projects[1].name);

  await startRecording(page, 'Video');
  await inspect(page, 'capture-video');
  await phone.untilRecorded();
  await stopRecording(page, 'Video');

  await startRecording(page, 'Audio');
  await phone.untilRecorded();
  await inspect(page, 'capture-audio');
  await phone.incomingCall();
  await expectShown(page, 'Recording interrupted');
  await inspect(page, 'capture-interrupted');
  await button(page, 'Open last capture').click();
  await inspect(page, 'detail-audio');
});

test('trouble while capturing', async ({ page, phone, projects }) => {
  await phone.open({ conditions: { camera: 'denied', location: 'denied' } });
  await expectShown(page, 'Permissions are off');
  await inspect(page, 'capture-denied');

  await phone.evaluate(({ ports }) => void (ports.files.freeBytes = async () => 300 * 1024 ** 2));
  await phone.set({ camera: 'granted', location: 'granted', gps: 'weak' });
  await expectShown(page, 'Space is running low');
  await inspect(page, 'capture-low-space');
  await chooseProject(page, projects[1].name);
  await startRecording(page, 'Audio');
  await phone.untilRecorded();
  await phone.relaunch();
  await expect(dialog(page, 'Recovery report')).toBeVisible();
  await inspect(page, 'recovery');
  await confirm(page, 'Dismiss');

  await openTab(page, 'Capture');
  await startRecording(page, 'Audio');
  await openTab(page, 'Library');
  await phone.recordOnWatch();
  await expect(dialog(page, 'Watch recording received')).toBeVisible();
  await inspect(page, 'library-bulletins');
});

test.describe('with captures in every state', () => {
  test.beforeEach(async ({ phone, projects: [harbour, long, chinese, arabic] }) => {
    await phone.open({ conditions: { airplaneMode: true } });
    await phone.seed(
      { project: harbour },
      { project: harbour, ageMs: 400_000, type: 'video', ...STAGED },
      { project: harbour, ageMs: 900_000, ...DELIVERED, backupState: 'stored' },
      { ageMs: DAY_MS, type: 'audio', interruptReason: 'call' },
      {
        project: long,
        ageMs: 2 * DAY_MS,
        ...SENT,
        state: 'failed',
        lastError: 'network',
        nextAttemptAt: inDays(0.02),
        uploadedBytes: 20_000,
      },
      { project: chinese, ageMs: 26 * DAY_MS, ...STAGED, expiresAt: inDays(4) },
      {
        project: arabic,
        ageMs: 40 * DAY_MS,
        type: 'audio',
        ...SENT,
        state: 'failed',
        lastError: 'expired',
      },
    );
  });

  test('the library and a capture', async ({ page }) => {
    await openTab(page, 'Library');
    await inspect(page, 'library');
    await inspect(page, 'library-end', libraryRow(page, 'Photo', 'Staged'));
    await button(page, 'Select').click();
    await page.getByRole('checkbox', { name: 'Select all: Harbour' }).click();
    await inspect(page, 'library-selecting');
    await button(page, 'Cancel').click();

    await libraryRow(page, 'Photo', 'Delivered').click();
    await expectVerdict(page, 'Match');
    await inspect(page, 'detail');
    await inspect(page, 'detail-end', button(page, 'Refile'));
    await button(page, 'View full screen').click();
    await inspect(page, 'photo-viewer');
    await button(page, 'Close').click();
    await button(page, 'Delete local copy').click();
    await inspect(page, 'detail-delete');
    await confirm(page, 'Delete');
    await inspect(page, 'detail-deleted', shown(page, 'Local copy deleted'));
  });

  test('transfers and settings', async ({ page }) => {
    await openTab(page, 'Transfers');
    await expectShown(page, 'Waiting for connection');
    await expect(libraryRow(page, 'Photo', 'Failed')).toContainText('when you are back online');
    await inspect(page, 'transfers-offline');
    await inspect(page, 'transfers-end', libraryRow(page, 'Video', 'Staged'));
    await libraryRow(page, 'Video').click();
    await inspect(page, 'detail-video');
    await goBack(page);
    await libraryRow(page, 'Audio', 'expired').click();
    await expectShown(page, 'The original is still on this phone');
    await inspect(page, 'detail-failed');
    await goBack(page);

    await openTab(page, 'Settings');
    await inspect(page, 'settings');
    await button(page, 'Sign out').click();
    await expectShown(page, '6 captures have not been delivered yet');
    await inspect(page, 'settings-sign-out');
    await confirm(page, 'Cancel');
    await button(page, 'Delete account').click();
    await inspect(page, 'delete-account');
  });
});

test('subscribing, the assistant and the calendar', async ({ page, phone, projects }) => {
  await phone.open({ conditions: { storeAvailable: false } });
  await phone.seed(
    ...projects.map((project, index) => ({ project, count: 2, ageMs: (index * DAY_MS) / 2 })),
  );
  await openFromSettings(page, 'Subscription');
  await expectShown(page, 'Not available in your region');
  await expect(button(page, 'Subscribe')).toBeDisabled();
  await inspect(page, 'subscription-unavailable');
  await goBack(page);

  await phone.set({ storeAvailable: true });
  await button(page, 'Assistant & calendar').click();
  await inspect(page, 'consent-locked');
  await button(page, 'See the plan').click();
  await expectShown(page, '$9.99');
  await inspect(page, 'subscription');
  await button(page, 'Subscribe').click();
  await expectShown(page, '745 of 745');
  await inspect(page, 'subscription-active');
  await goBack(page);

  await toggle(page, 'Assistant').click();
  await button(page, 'Open assistant').click();
  await inspect(page, 'assistant');
  await button(page, 'What is not delivered yet?').click();
  await expectShown(page, '199 credits left');
  await inspect(page, 'assistant-answer');
  await goBack(page);
  await toggle(page, 'Calendar').click();
  await button(page, 'Open calendar').click();
  await expect(button(page, 'Add to my calendar')).toBeVisible();
  await inspect(page, 'calendar');
});

test('uploading on a slow link', async ({ page, phone, projects: [project] }) => {
  await phone.open({ conditions: { airplaneMode: true, slowLink: true, wifi: false } });
  await phone.seed({ project, count: 40 });
  await openTab(page, 'Transfers');
  await phone.set({ airplaneMode: false });
  await expectShown(page, /\d\sKB\/s/);
  await expectShown(page, 'left at this speed');
  await inspect(page, 'transfers-uploading');
});

test('cloud files', async ({ page, phone, projects, api, account }) => {
  const email = account.user.email!;
  await api.subscribe(account);
  await phone.open({ project: projects[0] });
  await phone.seed(
    { project: projects[0], count: 3, everyMs: 1 },
    { project: projects[1], type: 'video', ageMs: 3 * DAY_MS },
  );
  await backUpEverything(page, phone);
  await nearlyFillStorage(api.databaseUrl, email);
  await openTab(page, 'Capture');
  await takePhoto(page);
  await expectShown(page, 'Cloud storage full');

  await inspect(page, 'capture-storage-full');
  await openTab(page, 'Settings');
  await button(page, 'Manage backups').click();
  await expectShown(page, '3 files');
  await inspect(page, 'cloud');
  await page.getByRole('button').filter({ hasText: '3 files' }).click();
  await expect(libraryRow(page, 'Photo')).toHaveCount(3);
  await inspect(page, 'cloud-day');
  await libraryRow(page, 'Photo').first().click();
  await expect(button(page, 'Delete backup')).toBeVisible();
  await inspect(page, 'cloud-preview');
  for (let depth = 3; depth > 0; depth -= 1) await goBack(page);

  await lapseSubscription(api.databaseUrl, email, api.clock.now());
  await phone.revisit();
  await expectShown(page, 'Stopped, because the subscription ended');
  await phone.set({ airplaneMode: true });
  await button(page, 'Cloud files').click();
  await expectShown(page, 'could not be reached');
  await inspect(page, 'cloud-offline');
  await phone.set({ airplaneMode: false });
  await expectShown(page, '3 files');
});
