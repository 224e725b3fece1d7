import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { colors, shadows } from '@sitecairn/design-tokens';
import { expect, test } from '../browser/harness/fixtures';
import { expectVerdict, goBack, libraryRow, openTab, takePhoto } from '../browser/harness/steps';
import { DAY_MS } from '../harness/api';
import { DELIVERED } from '../screens/situations';

const PICTURE = fileURLToPath(new URL('../../docs/images/screens.jpg', import.meta.url));
const ANIMATION_MS = 700;

async function shoot(page: Page) {
  await page.waitForTimeout(ANIMATION_MS);
  return (await page.screenshot()).toString('base64');
}

test('the picture in the README', async ({
  page,
  phone,
  desktop,
  projects: [harbour, northgate],
}) => {
  await phone.open({ project: harbour });
  await phone.seed(
    { ageMs: 3_600_000, type: 'audio' },
    { project: northgate, count: 4, ageMs: DAY_MS, ...DELIVERED },
  );
  await takePhoto(page);
  const capture = await shoot(page);
  await expect.poll(() => desktop.receiveAll()).toHaveLength(1);

  await takePhoto(page);
  await expect.poll(() => desktop.listRelay()).toHaveLength(1);
  await phone.set({ slowLink: true });
  await phone.addLargeVideo();
  await openTab(page, 'Library');
  await expect(libraryRow(page, 'Video', 'Uploading')).toBeVisible();
  const library = await shoot(page);

  await libraryRow(page, 'Photo', 'Delivered').first().click();
  await expectVerdict(page, 'Match');
  const detail = await shoot(page);

  await goBack(page);
  await openTab(page, 'Transfers');
  await phone.set({ slowLink: false });
  await expect
    .poll(
      async () => (await phone.captures()).find(({ type }) => type === 'video')?.uploadedBytes,
      { intervals: [100] },
    )
    .toBeGreaterThan(50_000_000);
  const transfers = await shoot(page);

  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: 1330, height: 709 });
  await sheet.setContent(`
    <style>
      body { margin: 30px; display: flex; justify-content: space-between; background: ${colors.track}; }
      img { width: 300px; border-radius: 24px; box-shadow: ${shadows.floating}; }
    </style>
    ${[capture, library, detail, transfers].map((png) => `<img src="data:image/png;base64,${png}">`).join('')}`);
  await sheet.screenshot({ path: PICTURE, quality: 88 });
});
