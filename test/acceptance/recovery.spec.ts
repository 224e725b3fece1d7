import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type BrowserContext, chromium } from '@playwright/test';
import { chromiumOptions, PHONE_CONTEXT } from '../browser/harness/chromium';
import { collectErrors, expect, test } from '../browser/harness/fixtures';
import { createPhone } from '../browser/harness/phone';
import {
  button,
  dialog,
  expectVerdict,
  heading,
  libraryRow,
  startRecording,
} from '../browser/harness/steps';

/** Ends every process of this browser at once, so none can flush or close anything. */
async function kill(context: BrowserContext) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // Playwright starts a browser as the leader of a process group.
  process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
  await closed;
}

test('check 7: audio cut by a kill is in the Recovery report, and decodes', async ({
  api,
  account,
  pageErrors,
  projects: [project],
}) => {
  const profile = await mkdtemp(join(tmpdir(), 'sitecairn-profile-'));
  let context: BrowserContext | undefined;

  async function startBrowser() {
    context = await chromium.launchPersistentContext(profile, {
      ...chromiumOptions(),
      ...PHONE_CONTEXT,
    });
    collectErrors(context, pageErrors);
    const [page] = context.pages();
    return { page, phone: createPhone(page, api, account) };
  }

  try {
    const before = await startBrowser();
    await before.phone.open({ project });
    await startRecording(before.page, 'Audio');
    await before.phone.untilRecorded(2000);
    await kill(context!);

    const { page, phone } = await startBrowser();
    // The sign-in must have survived by itself.
    await phone.open({ signedIn: false });
    const report = dialog(page, 'Recovery report');
    await expect(report.getByRole('listitem')).toContainText(/Recovered|Partial/);
    await expect(report.getByRole('listitem')).toContainText(/\b0:\d\d/);

    const [audio] = await phone.captures();
    const sound = await phone.decode(audio);
    expect(sound.durationMs).toBeGreaterThanOrEqual(2000);
    expect(Math.abs(sound.durationMs - audio.durationMs!)).toBeLessThan(1000);
    expect(sound.peak).toBeGreaterThan(0.01);

    await button(report, 'Dismiss').click();
    await expect(heading(page, project.name)).toBeVisible();
    await libraryRow(page, 'Audio', 'Staged').click();
    await expectVerdict(page, 'Match');
  } finally {
    await context?.close();
    await rm(profile, { recursive: true, maxRetries: 5 });
  }
});
