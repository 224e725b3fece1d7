import type { Page } from '@playwright/test';
import { expect, test } from '../browser/harness/fixtures';
import { goBack, group, heading, libraryRow, openTab } from '../browser/harness/steps';
import { STAGED } from './situations';

interface Fiber {
  stateNode: unknown;
  memoizedProps: unknown;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

declare global {
  interface Window {
    redrawn: Set<string>;
  }
}

/** Listens as React's developer tools do, because a wasted redraw changes nothing in the page. */
const noteRedraws = (page: Page) =>
  page.addInitScript(() => {
    window.redrawn = new Set();
    function visit({ stateNode, memoizedProps, alternate, child }: Fiber) {
      if (stateNode instanceof Element && memoizedProps !== alternate?.memoizedProps) {
        const owner = stateNode.closest('[role="button"], [role="group"]');
        window.redrawn.add(owner?.ariaLabel?.split(',')[0] ?? `"${stateNode.textContent}"`);
      }
      if (child !== alternate?.child) for (let next = child; next; next = next.sibling) visit(next);
    }
    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_: number, root: { current: Fiber }) => visit(root.current),
      },
    });
  });

test('a progress tick redraws only its own row and the summary', async ({
  page,
  phone,
  projects,
}) => {
  const [project] = projects;
  await noteRedraws(page);
  await phone.open({ project, conditions: { slowLink: true } });
  await phone.seed({ count: 4, project, ageMs: 60_000, ...STAGED });
  const { id } = await phone.addLargeVideo();

  const redrawnByTicks = () =>
    phone.evaluate(async ({ account }, videoId) => {
      const { library } = account();
      const acknowledged = new Set<unknown>();
      window.redrawn.clear();
      await new Promise((ticked) =>
        library.watch(videoId, () => {
          if (acknowledged.add(library.get(videoId)?.uploadedBytes).size === 2) setTimeout(ticked);
        }),
      );
      return [...window.redrawn].sort();
    }, id);

  await openTab(page, 'Settings');
  for (const [tab, parts] of [
    ['Library', ['Video']],
    ['Transfers', ['Summary', 'Video']],
  ] as const) {
    await openTab(page, tab);
    await expect(libraryRow(page, 'Video', 'Uploading')).toBeVisible();
    await expect(libraryRow(page, 'Photo').first()).toBeVisible();
    // The first ticks may overlap the screen's own opening.
    await expect.poll(redrawnByTicks).toEqual(parts);
  }
});

test('a hidden screen is not redrawn, and is up to date when it returns', async ({
  page,
  phone,
  projects,
  desktop,
}) => {
  const [project] = projects;
  await noteRedraws(page);
  await phone.open({ project });
  await phone.seed({ project, type: 'audio' });
  await openTab(page, 'Library');
  await expect(libraryRow(page, 'Audio', 'Staged')).toBeVisible();
  await libraryRow(page, 'Audio').click();
  await expect(libraryRow(page, 'Audio')).toBeHidden();

  await page.evaluate(() => window.redrawn.clear());
  await desktop.receiveAll();
  await expect(group(page, 'State')).toContainText('Delivered');
  expect(await page.evaluate(() => [...window.redrawn])).not.toContain('Audio');

  await goBack(page);
  await expect(libraryRow(page, 'Audio', 'Delivered')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Delivered 1' })).toBeVisible();
});

test('reused rows show only their own pictures, and a filter starts from the top', async ({
  page,
  phone,
}) => {
  await phone.open();
  // A row shows its size, which here tells the captures apart.
  const ids = await phone.seed(
    ...Array.from({ length: 60 }, (_, n) => ({ sizeBytes: n + 1, ageMs: n * 60_000 })),
  );
  await openTab(page, 'Library');
  await expect(libraryRow(page, 'Photo').first().locator('img')).toBeVisible();

  const pairs = await page.evaluateHandle(() => {
    const seen = new Set<string>();
    new MutationObserver(() => {
      for (const picture of document.querySelectorAll<HTMLImageElement>('[role="button"] img')) {
        const size = picture.closest('[role="button"]')!.textContent.match(/· (\d+)\sB/)?.[1];
        if (picture.checkVisibility({ opacityProperty: true }))
          seen.add(`${size} ${picture.src.match(/([^/]+)\.thumb/)?.[1]}`);
      }
    }).observe(document, { subtree: true, childList: true, attributes: true });
    return seen;
  });
  const seenPairs = () => pairs.evaluate((seen) => [...seen]);
  const truePairs = ids.map((id, n) => `${n + 1} ${id}`);
  await page.mouse.move(200, 400);
  await expect
    .poll(() => page.mouse.wheel(0, 900).then(seenPairs), { intervals: [50] })
    .toContain(truePairs.at(-1));

  await page.getByRole('radio', { name: /^Held/ }).click();
  await expect(heading(page, 'Temporary project')).toBeInViewport();
  await expect(page.locator(`img[src*="${ids[0]}"]`)).toBeInViewport();
  expect((await seenPairs()).filter((pair) => !truePairs.includes(pair))).toEqual([]);
});
