import { join } from 'node:path';
import { createDiskStore, createLogger, startApi } from '@sitecairn/api';
import type { Deliveries, HostCommand, HostStatus, MailedCode, PageSetup } from '../protocol';
import { lapseSubscription, nearlyFillStorage } from '../server/accounts';
import { standInReceiptVerifiers } from '../server/billing';
import { createShiftableClock } from '../server/clock';
import { dropDatabase, ensureDatabase, query } from '../server/database';
import { startMailbox } from '../server/mailbox';
import { readCodes } from './codes';
import { listDeliveries } from './deliveries';
import { createDesktop } from './desktop';
import { databaseNameFor, hasSavedState, openSavedState } from './saved-state';
import { TEST_LOGIN } from './test-login';

const THIRTY_DAYS_MS = 30 * 86_400_000;
const SHOWN_CODES = 3;

/** Takes the way to stop a part that has just started. */
export type OnStop = (stop: () => Promise<void>) => void;

/** Everything but the phone: the database, the API, the mailbox and the desktop. */
export interface Backstage {
  desktopFolder: string;
  pageSetup(): PageSetup;
  /** Also prints the codes that have come since the last look. */
  look(): Promise<HostStatus>;
  commands: Record<HostCommand, () => Promise<unknown>>;
}

async function openDatabase(dataFolder: string): Promise<string> {
  const name = databaseNameFor(dataFolder);
  const url = await ensureDatabase(name);
  if (hasSavedState(dataFolder)) return url;
  // Deleting the data folder starts afresh, so no rows are left that point at its files.
  await dropDatabase(name);
  return ensureDatabase(name);
}

export async function startBackstage(
  dataFolder: string,
  port: number,
  onStop: OnStop,
): Promise<Backstage> {
  const databaseUrl = await openDatabase(dataFolder);
  const state = await openSavedState(dataFolder);
  const clock = createShiftableClock(state.values.clockOffsetMs);
  const mailbox = await startMailbox();
  onStop(mailbox.close);

  const api = await startApi({
    databaseUrl,
    blobStore: createDiskStore(join(dataFolder, 'relay')),
    smtpUrl: mailbox.smtpUrl,
    mailFrom: 'Sitecairn <codes@example.com>',
    signingSecret: state.values.signingSecret,
    receiptVerifiers: standInReceiptVerifiers,
    logger: createLogger('error'),
    host: '127.0.0.1',
    port,
    clock,
  });
  onStop(() => api.close(0));
  await api.purge();

  const codes = readCodes(mailbox);
  const desktopFolder = join(dataFolder, 'desktop');
  let latestCodes: MailedCode[] = [];
  let deliveries: Promise<Deliveries> | null = null;

  const desktop = createDesktop({
    baseUrl: api.url,
    folder: desktopFolder,
    codes,
    state,
    clock,
    onEvent(event) {
      if (event.type === 'problem') console.log(`Desktop: ${event.problem.message}`);
      if (event.type !== 'delivered') return;
      console.log(`Delivered ${event.path}`);
      deliveries = null;
    },
  });
  await desktop.start();
  onStop(desktop.stop);

  async function forEveryAccount(change: (email: string) => Promise<void>): Promise<void> {
    for (const { email } of await query<{ email: string }>(databaseUrl, 'select email from users'))
      await change(email);
  }

  return {
    desktopFolder,
    pageSetup: () => ({ serverUrl: api.url, clockOffsetMs: clock.offsetMs() }),
    async look() {
      for (const mailed of codes.takeNew()) {
        console.log(`Sign-in code for ${mailed.to}: ${mailed.code}`);
        latestCodes = [mailed, ...latestCodes.filter(({ to }) => to !== mailed.to)].slice(
          0,
          SHOWN_CODES,
        );
        // Each new browser profile signs in again, which would soon use up the hour's five codes.
        if (mailed.to === TEST_LOGIN) await query(databaseUrl, 'delete from rate_limits');
      }
      return {
        deliveries: await (deliveries ??= listDeliveries(desktopFolder)),
        testLogin: TEST_LOGIN,
        clockOffsetMs: clock.offsetMs(),
        codes: latestCodes,
        desktopOn: desktop.isOn(),
      };
    },
    commands: {
      startDesktop: desktop.start,
      stopDesktop: desktop.stop,
      async passThirtyDays() {
        await state.save({ clockOffsetMs: clock.offsetMs() + THIRTY_DAYS_MS });
        clock.advance(THIRTY_DAYS_MS);
        await api.purge();
      },
      lapseSubscription: () =>
        forEveryAccount((email) => lapseSubscription(databaseUrl, email, clock.now())),
      nearlyFillStorage: () => forEveryAccount((email) => nearlyFillStorage(databaseUrl, email)),
    },
  };
}
