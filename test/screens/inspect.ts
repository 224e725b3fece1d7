import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

declare const window: { axe: typeof axe };

const SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

export const PROJECT_NAMES = [
  'Harbour Road warehouse',
  'Northgate Distribution Centre year-end stocktake and fixed asset verification, including the cold store and bonded annex',
  '深圳宝安工厂设备验收',
  'مشروع ميناء جدة',
];

const twoFrames = () =>
  new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));

/** axe passes over a dialog that has yet to fade in, and finds one that is halfway too pale. */
function dialogHasFadedIn() {
  const isSolid = (element: Element | null): boolean =>
    element === null ||
    (getComputedStyle(element).opacity === '1' && isSolid(element.parentElement));
  return [...document.querySelectorAll('[role=dialog]')].every(isSolid);
}

/** Text and controls that pass the screen's sides, and controls too small for a thumb. */
function findMisfits() {
  const CONTROLS =
    'button, input, [role=tab], [role=switch], [role=radio], [role=checkbox], [role=slider]';
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  return [...document.querySelectorAll(`${CONTROLS}, [dir=auto]`)]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      const outside = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
      const small = element.matches(CONTROLS) && Math.min(width, height) < 44;
      return [...(outside ? [`outside: ${name}`] : []), ...(small ? [`small: ${name}`] : [])];
    });
}

async function findAccessFaults(page: Page) {
  // Once a page: parsing axe takes longer than running it.
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], preload: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

/** A control caught as it is released looks pale. The pause is far shorter than a toast's life. */
async function findLastingFaults(page: Page) {
  if ((await findAccessFaults(page)).length === 0) return [];
  await page.waitForTimeout(300);
  return findAccessFaults(page);
}

/** Checks what is on screen at the smallest and the largest phone size, and ends on the largest. */
export async function inspect(page: Page, name: string, scrollTo?: ReturnType<Page['locator']>) {
  await page.waitForFunction(dialogHasFadedIn);
  for (const size of SIZES) {
    const where = `${name} at ${size.width}`;
    await page.setViewportSize(size);
    await page.evaluate(twoFrames);
    await scrollTo?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect.poll(() => page.evaluate(findMisfits), where).toEqual([]);
    expect.soft(await findLastingFaults(page), where).toEqual([]);

    const folder = process.env.SCREENSHOTS_DIR;
    if (folder) await page.screenshot({ path: join(folder, `${size.width}`, `${name}.png`) });
  }
}
