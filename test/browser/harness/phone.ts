import { expect, type Page } from '@playwright/test';
import type { Capture } from '@sitecairn/capture-core';
import type { Conditions } from '@sitecairn/dev/browser/world/conditions';
import type { TestAccount, TestApi } from '../../harness/api';
import type { StandIns } from '../page/main';
import type { Seed } from '../page/seed';

interface OpenOptions {
  signedIn?: boolean;
  /** The active project. Temporary, if left out. */
  project?: { id: string };
  conditions?: Partial<Conditions>;
  /** Another way to the API, such as a link's address. */
  serverUrl?: string;
  /** Records only when `recordFaster` is called. */
  fastMicrophone?: boolean;
  /** Leaves out the painting of a site, which a phone does not pay for. */
  blankViewfinder?: boolean;
}

export type Phone = ReturnType<typeof createPhone>;

/** Does to the app in a page what a user cannot do through its screens. */
export function createPhone(page: Page, api: TestApi, account: TestAccount) {
  let serverUrl = api.url;

  const publishSetup = () =>
    page.addInitScript((setup) => (window.pageSetup = setup), {
      serverUrl,
      clockOffsetMs: api.clock.offsetMs(),
    });

  /** Runs in the page, so `run` can use nothing from around it but `argument`. */
  async function evaluate<Result, Argument = undefined>(
    run: (standIns: StandIns, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ) {
    const standIns = await page.waitForFunction(() => window.standIns, null, { polling: 20 });
    return standIns.evaluate<Result, Argument>(run as never, argument as Argument);
  }

  const launched = () => evaluate(({ launched }) => launched());
  const set = (changes: Partial<Conditions>) =>
    evaluate(({ conditions }, next) => void conditions.setState(next), changes);
  const signal = (name: 'incomingCall' | 'revisit' | 'forceQuit') =>
    evaluate((standIns, which) => standIns.signal(which), name);

  const uriOf = ({ localPath }: Capture) =>
    evaluate(({ appFiles }, path) => appFiles.uriOf(path), localPath);

  async function relaunch() {
    await page.reload();
    await launched();
  }

  return {
    evaluate,
    set,
    relaunch,
    async open(options: OpenOptions = {}) {
      const {
        signedIn = true,
        project,
        conditions = {},
        fastMicrophone,
        blankViewfinder,
      } = options;
      const { token, user } = account;
      const pageUrl = process.env.PAGE_URL!;
      serverUrl = options.serverUrl ?? api.url;
      await publishSetup();
      await page.goto(`${pageUrl}?closed`);
      await set(conditions);
      if (signedIn) {
        const saved = {
          token,
          user,
          projects: await account.client.listProjects(),
          activeProjectId: project?.id,
        };
        await evaluate(({ seedSignIn }, signIn) => seedSignIn(signIn), saved);
      }
      const flags = [fastMicrophone && 'fast-microphone', blankViewfinder && 'blank-viewfinder'];
      await page.goto(`${pageUrl}?${flags.filter(Boolean).join('&')}`);
      await launched();
    },
    incomingCall: () => signal('incomingCall'),
    /** Leaves the app and comes back, which makes it fetch its account again. */
    revisit: () => signal('revisit'),
    /** Moves the phone's clock and the server's together. */
    async skipTime(ms: number) {
      api.clock.advance(ms);
      await publishSetup();
      await set({ clockOffsetMs: api.clock.offsetMs() });
    },
    captures: (): Promise<Capture[]> => evaluate(({ account }) => account().library.list()),
    photoLibrary: () => evaluate(({ listPhotoLibrary }) => listPhotoLibrary()),
    /** Stores captures behind the app's back, and relaunches it. Gives their ids. */
    async seed(...seeds: Seed[]) {
      const ids = await evaluate(({ seedLibrary }, [id, all]) => seedLibrary(id, all), [
        account.user.id,
        seeds,
      ] as const);
      await relaunch();
      return ids;
    },
    addLargeVideo: () =>
      evaluate(async ({ addLargeVideo, account }) => (await addLargeVideo(account()))!),
    /** Records on the watch until it has some sound, then stops. */
    recordOnWatch: () => evaluate(({ recordOnWatch }) => recordOnWatch()),
    watchRecordings: () => evaluate(({ pendingRecordings }) => pendingRecordings()),
    /** Waits until the running recording has this much playable media in its file. */
    untilRecorded: (ms = 500) =>
      expect
        .poll(() => evaluate(({ recordedMs }) => recordedMs()), { intervals: [200] })
        .toBeGreaterThanOrEqual(ms),
    uriOf,
    /** Decodes all of a capture's sound. */
    decode: async (capture: Capture) =>
      evaluate(({ decodeSound }, uri) => decodeSound(uri), await uriOf(capture)),
    /** By the browser's own SHA-256, which the app does not use. */
    async digestOf(uri: string) {
      const digest = await page.evaluate(async (from) => {
        const bytes = await (await fetch(from, { cache: 'no-store' })).arrayBuffer();
        return [...new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))];
      }, uri);
      return Buffer.from(digest).toString('hex');
    },
  };
}
