import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { test } from './harness/dev-command';
import { expect } from './harness/fixtures';
import {
  button,
  chooseProject,
  libraryRow,
  openTab,
  signIn,
  takePhoto,
  toggle,
} from './harness/steps';

test.use({ viewport: { width: 1280, height: 800 } });

test('npm run dev delivers a photo, stops at Ctrl-C, and carries on after a restart', async ({
  page,
  startDev,
}) => {
  test.slow();
  const first = startDev();
  const pageUrl = await first.printed(/running at (\S+)/);
  const apiUrl = await first.printed(/API +(\S+)/);
  const app = page.frameLocator('iframe');
  // Nobody answers the browser's question about the camera.
  await page.addInitScript(() => {
    if (isSecureContext) navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await page.goto(pageUrl);
  // The first visit waits while Vite prepares the libraries.
  await button(app, 'Sign in').waitFor({ timeout: 120_000 });

  const printedCode = () => first.printed(/Sign-in code for \S+ (\d{6})/);
  await signIn(app, await first.printed(/Test login +(\S+)/), printedCode);
  await expect(page.getByRole('region', { name: 'Mailbox' })).toContainText(await printedCode());
  await chooseProject(app, 'Millbrook substation');
  await takePhoto(app);
  const delivered = page.getByRole('list', { name: 'Delivered files' }).getByRole('link');
  await expect(delivered).toContainText(/_photo_.*Millbrook substation.*Site Media/);
  await expect(delivered.locator('img')).toHaveJSProperty('naturalWidth', 1200);

  const panel = await page.context().newPage();
  await panel.goto(await first.printed(/Panel alone +(\S+)/));
  await toggle(panel, 'Desktop is on').click();
  await expect(toggle(page, 'Desktop is on')).not.toBeChecked();
  await panel.close();
  await takePhoto(app);
  await openTab(app, 'Library');
  await expect(libraryRow(app, 'Photo', 'Staged')).toBeVisible();
  await button(page, '30 days pass').click();
  await expect(libraryRow(app, 'Photo', 'Failed')).toBeVisible();

  await page.goto('about:blank');
  expect((await first.signal('SIGINT')).output).not.toMatch(/error/i);
  for (const url of [pageUrl, apiUrl]) await expect(fetch(url)).rejects.toThrow();

  const second = startDev({ DEV_PORT: new URL(pageUrl).port });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(await second.printed(/running at (\S+)/));
  await takePhoto(page);
  await openTab(page, 'Library');
  await expect(libraryRow(page, 'Photo', 'Delivered')).toHaveCount(2);
  const [before, after] = await Promise.all(
    [first, second].map((run) => run.printed(/Site Media.([\d-]+)/)),
  );
  expect(Date.parse(after) - Date.parse(before)).toBeGreaterThanOrEqual(30 * 86_400_000);
});

test('npm run dev says in one line what to do about a taken port or an unreachable database', async ({
  startDev,
}) => {
  const squatter = createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  const port = String((squatter.address() as AddressInfo).port);
  const outcomes = await Promise.all(
    ['DEV_PORT', 'PORT'].map((name) => startDev({ [name]: port }).ended),
  );
  squatter.on('connection', (socket) => socket.destroy());
  outcomes.push(await startDev({ DATABASE_URL: `postgres://127.0.0.1:${port}/postgres` }).ended);
  squatter.close();

  expect(outcomes).toEqual(
    [
      /^Port \d+ is taken\..* set DEV_PORT .*\n$/,
      /^Port \d+ is taken\..* set PORT .*\n$/,
      /^Cannot use PostgreSQL .* set DATABASE_URL .*\n$/,
    ].map((line) => ({ code: 1, output: expect.stringMatching(line) })),
  );
});
