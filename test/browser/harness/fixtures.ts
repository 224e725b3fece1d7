import { randomUUID } from 'node:crypto';
import { type BrowserContext, test as base, expect } from '@playwright/test';
import type { Project } from '@sitecairn/contracts';
import { createDesktopDouble } from '../../doubles/desktop';
import { startTestApi, type TestAccount, type TestApi } from '../../harness/api';
import { type Link, startLink } from '../../harness/link';
import { createPhone, type Phone } from './phone';

export { expect };

interface Fixtures {
  api: TestApi;
  account: TestAccount;
  projectNames: string[];
  projects: Project[];
  desktop: ReturnType<typeof createDesktopDouble>;
  /** A proxy to the API, for `phone.open({ serverUrl: link.url })`. */
  link: Link;
  phone: Phone;
  /** Any that is left at the end fails the test. A test takes out those that it expects. */
  pageErrors: string[];
}

/** Chromium logs each cut or refused request, and react-native-web each time that react-native-modal listens for Android's back button. */
const NOT_THE_APPS = /^(Failed to load resource|BackHandler is not supported on web)/;

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (event) => errors.push(event.error().stack || String(event.error())));
  context.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !NOT_THE_APPS.test(text)) errors.push(text);
  });
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async api({}, use) {
    const api = await startTestApi();
    await use(api);
    await api.close();
  },
  account: async ({ api }, use) => use(await api.signIn('surveyor@example.com')),
  projectNames: [['Harbour Road warehouse', 'Northgate stocktake'], { option: true }],
  async projects({ account, projectNames }, use) {
    await use(
      await Promise.all(projectNames.map((name) => account.client.saveProject(randomUUID(), name))),
    );
  },
  desktop: ({ api, account }, use) =>
    use(createDesktopDouble({ baseUrl: api.url, token: account.token })),
  async link({ api }, use) {
    const link = await startLink(api.url);
    await use(link);
    await link.close();
  },
  phone: ({ page, api, account, projects: _madeFirst }, use) =>
    use(createPhone(page, api, account)),
  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});
