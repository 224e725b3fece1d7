import { createHash, randomUUID } from 'node:crypto';
import { cp, mkdtemp, readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Capture, Ports } from '@sitecairn/capture-core';
import { test as base, expect, onTestFinished } from 'vitest';
import { createDesktopDouble } from '../doubles/desktop';
import { startTestApi, type TestAccount, type TestApi } from '../harness/api';
import { type Exchange, type Link, startLink } from '../harness/link';
import { createPhone, type HeadlessPhone } from '../harness/phone';

export const KIB = 1024;
export const MIB = 1024 * KIB;

export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export const isCreate = ({ method, path }: Exchange) => method === 'POST' && path === '/uploads';
export const isComplete = ({ path }: Exchange) => path.endsWith('/complete');

export const serverDisk = { full: false };

export async function addProject(owner: TestAccount, name: string) {
  return (await owner.client.saveProject(randomUUID(), name)).id;
}

/** Every file in the accounts' folders. */
export async function libraryFiles({ root }: HeadlessPhone) {
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath.startsWith(join(root, 'accounts')))
    .map((entry) => entry.name)
    .sort();
}

/** The phone as it is on disk at this instant, launched offline from another folder. */
export async function launchCopyOf(phone: HeadlessPhone, prepare?: (ports: Ports) => void) {
  const home = await mkdtemp(join(tmpdir(), 'sitecairn-phone-'));
  await cp(phone.home, home, { recursive: true, filter: (path) => !path.endsWith('drafts') });
  const copy = createPhone({ home, baseUrl: phone.ports.server.baseUrl });
  onTestFinished(() => copy.close());
  copy.setOnline(false);
  prepare?.(copy.ports);
  await copy.launch();
  return copy;
}

interface Fixtures {
  api: TestApi;
  owner: TestAccount;
  projectId: string;
  link: Link;
  /** Signed in as the owner, online through the link, with the project active. */
  phone: HeadlessPhone;
  desktop: ReturnType<typeof createDesktopDouble>;
  /** Waits until the phone shows the capture with these fields. */
  shows(capture: Pick<Capture, 'id'>, fields: Partial<Capture>): Promise<void>;
}

export const test = base.extend<Fixtures>({
  api: [
    // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's needs from this pattern
    async ({}, use) => {
      const api = await startTestApi({
        wrapBlobStore: (store) => ({
          ...store,
          async put(key, source) {
            if (serverDisk.full)
              throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
            return store.put(key, source);
          },
        }),
      });
      await use(api);
      await api.close();
    },
    { scope: 'file' },
  ],
  owner: async ({ api }, use) => use(await api.signIn()),
  projectId: async ({ owner }, use) => use(await addProject(owner, 'Harbour survey')),
  link: async ({ api }, use) => {
    const link = await startLink(api.url);
    await use(link);
    await link.close();
  },
  phone: async ({ api, link, owner, projectId }, use) => {
    const phone = createPhone({ baseUrl: link.url });
    await phone.launch();
    await phone.signIn(owner.user.email!, api.latestCode);
    await phone.account.settings.setActiveProject(projectId);
    await use(phone);
    await phone.close();
    expect({
      errors: phone.errors,
      timers: phone.clock.pendingTimers(),
      holds: phone.awakeHolds.size,
    }).toEqual({ errors: [], timers: 0, holds: 0 });
  },
  desktop: async ({ api, owner }, use) =>
    use(createDesktopDouble({ baseUrl: api.url, token: owner.token })),
  shows: async ({ phone }, use) =>
    use(async (capture, fields) => {
      await expect.poll(() => phone.now(capture)).toMatchObject(fields);
    }),
});
