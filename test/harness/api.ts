import {
  type ApiParts,
  type BlobStore,
  createDiskStore,
  createLogger,
  type RunningApi,
  startApi,
} from '@sitecairn/api';
import { standInReceiptVerifiers } from '@sitecairn/dev/server/billing';
import { createShiftableClock } from '@sitecairn/dev/server/clock';
import { createApiSite, type TestAccount } from './api-site';

export type { TestAccount };
export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

export const DAY_MS = 86_400_000;

export interface TestApiOptions extends Partial<Omit<ApiParts, 'clock'>> {
  wrapBlobStore?(store: BlobStore): BlobStore;
}

/** The real API in this process, on loopback, with a database, storage folder and mailbox of its own. */
export async function startTestApi({
  wrapBlobStore = (store) => store,
  ...overrides
}: TestApiOptions = {}) {
  const site = await createApiSite();
  const clock = createShiftableClock();
  const parts: ApiParts = {
    databaseUrl: site.databaseUrl,
    blobStore: wrapBlobStore(createDiskStore(site.storageDir)),
    smtpUrl: site.mailbox.smtpUrl,
    mailFrom: 'Sitecairn <codes@example.com>',
    signingSecret: site.signingSecret,
    receiptVerifiers: standInReceiptVerifiers,
    logger: createLogger(process.env.API_LOG ? 'warn' : 'silent'),
    host: '127.0.0.1',
    port: 0,
    clock,
    ...overrides,
  };
  let running: RunningApi | null = await startApi(parts).catch(async (error) => {
    await site.close();
    throw error;
  });
  const { url } = running;

  async function stop() {
    const stopping = running;
    running = null;
    await stopping?.close(0);
  }

  return {
    ...site,
    url,
    clock,
    signIn: (email?: string) => site.signInAt(url, email),
    subscribe: ({ user, client }: Pick<TestAccount, 'user' | 'client'>, days = 30) =>
      client.verifySubscription({
        store: 'apple',
        receipt: JSON.stringify({
          purchaseId: `purchase-${user.id}`,
          userId: user.id,
          expiresAt: new Date(clock.now().getTime() + days * DAY_MS),
        }),
      }),
    purge: () => running!.purge(),
    /** Cuts every connection and forgets all that was in memory. */
    stop,
    /** Starts again at the same address. */
    async restart() {
      await stop();
      running = await startApi({ ...parts, port: Number(new URL(url).port) });
    },
    /** A second node on the same database and store. The caller closes it. */
    startNode: (changes: Partial<ApiParts> = {}) => startApi({ ...parts, port: 0, ...changes }),
    async close() {
      await stop();
      await site.close();
    },
  };
}
