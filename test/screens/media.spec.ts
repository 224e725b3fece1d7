import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { ownerOf, sha256 } from '../api/support';
import { expect, test } from '../browser/harness/fixtures';
import {
  button,
  goBack,
  libraryRow,
  openCapture,
  shownDigest,
  startRecording,
  stopRecording,
} from '../browser/harness/steps';
import { inspect } from './inspect';
import { backUpEverything, confirm, expectShown, openFromSettings } from './situations';

/** Seeks to the middle of a three-second file, and plays from there to its end. */
async function playSecondHalf(page: Page, source: RegExp) {
  const player = page.locator('video').last();
  await expect(player).toHaveAttribute('src', source);
  await expect(player).toHaveJSProperty('readyState', 4);
  await page.getByRole('slider').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:01');
  await button(page, 'Play').click();
  await expect
    .poll(() =>
      player.evaluate(
        ({ played }: HTMLVideoElement) => played.length > 0 && [played.start(0), played.end(0)],
      ),
    )
    .toEqual([expect.closeTo(1.5, 0), expect.closeTo(3, 0)]);
  await expect(button(page, 'Play')).toBeVisible();
}

async function expectSharedIntact(page: Page) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  expect(file.suggestedFilename()).toMatch(/_(audio_\w+\.aac|video_\w+\.mp4)$/);
  expect(sha256(await readFile(await file.path()))).toBe(await shownDigest(page));
}

test('recordings seek, play and share intact, from the phone and from the cloud', async ({
  page,
  phone,
  api,
  account,
  projects: [project],
}) => {
  await api.subscribe(account);
  await phone.open();
  await phone.seed({ project, type: 'audio' }, { project, type: 'video' });
  await backUpEverything(page, phone);

  for (const kind of ['Audio', 'Video'] as const) {
    await openCapture(page, kind);
    await playSecondHalf(page, new RegExp(`^${new URL(page.url()).origin}`));
    await expectSharedIntact(page);

    await button(page, 'Delete local copy').click();
    await confirm(page, 'Delete');
    await button(page, 'Open the cloud copy').click();
    await playSecondHalf(page, new RegExp(`^${api.url}`));
    await expectSharedIntact(page);
    await goBack(page);
    await goBack(page);
  }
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

test('nothing plays into a running recording', async ({ page, phone }) => {
  await phone.open();
  await phone.seed({ type: 'audio' });
  await startRecording(page, 'Audio');
  await openCapture(page, 'Audio');
  await expectShown(page, 'Playback is off while you record');
  await expect(button(page, 'Play')).toBeDisabled();
  await inspect(page, 'detail-while-recording');
});

test('a day of more than one page of cloud files lists them all', async ({
  page,
  phone,
  api,
  account,
}) => {
  await api.subscribe(account);
  const owner = await ownerOf(api.url, account);
  const backUp = async (time: string) => {
    const shot = owner.shoot(10, { capturedAt: `2026-03-02T${time}:00+10:00` });
    await owner.stage(shot);
    await owner.client.requestBackup(shot.record.captureId, shot.record);
  };
  await Promise.all(['08:00', ...Array<string>(101).fill('12:00'), '17:00'].map(backUp));

  await phone.open();
  await openFromSettings(page, 'Cloud files');
  await page.getByRole('button').filter({ hasText: '103 files' }).click();
  await expect(libraryRow(page, 'Photo', '17:00')).toBeVisible();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(libraryRow(page, 'Photo', '08:00')).toBeInViewport({ timeout: 200 });
  }).toPass();
});
