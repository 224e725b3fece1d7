import { expect, type Page } from '@playwright/test';
import type { Phone } from '../browser/harness/phone';
import { button, openTab, toggle } from '../browser/harness/steps';

export const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();

/** A hidden screen may hold the same words. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const expectShown = (page: Page, text: string | RegExp) =>
  expect(shown(page, text)).toBeVisible();

export async function openFromSettings(page: Page, name: string) {
  await openTab(page, 'Settings');
  await button(page, name).click();
}

export const confirm = (page: Page, action: string) =>
  button(page.getByRole('dialog'), action).click();

export async function backUpEverything(page: Page, phone: Phone) {
  await openTab(page, 'Settings');
  await expectShown(page, /^Active until/);
  await toggle(page, 'Cloud backup').click();
  await expect
    .poll(async () =>
      (await phone.captures()).every(
        (capture) =>
          capture.backupState === 'stored' && capture.backupHasThumbnail === capture.hasThumbnail,
      ),
    )
    .toBe(true);
}

export const SENT = { uploadAttempts: 1 };
export const DELIVERED = { ...SENT, state: 'delivered', deliveredAt: inDays(0) } as const;
export const STAGED = { ...SENT, state: 'staged', expiresAt: inDays(29) } as const;
