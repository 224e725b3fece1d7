import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { Clock } from '@sitecairn/api';
import {
  collect,
  type CollectEvent,
  type CollectOptions,
  markProjectFolder,
} from '@sitecairn/desktop';
import { type LoginParts, prepareTestLogin, TEST_LOGIN } from './test-login';

interface DesktopParts extends LoginParts {
  /** Holds a folder for each project. */
  folder: string;
  clock: Clock;
  onEvent(event: CollectEvent): void;
}

/** The real desktop companion, signed in as the test login. */
export interface Desktop {
  isOn(): boolean;
  /** Resolves once the account and its projects exist. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createDesktop(parts: DesktopParts): Desktop {
  const { baseUrl, clock, onEvent } = parts;
  let running: { power: AbortController; ended: Promise<void> } | null = null;

  async function signIn(): Promise<CollectOptions> {
    const { token, user, projects } = await prepareTestLogin(parts);
    const folders = projects.map(({ id, name }) => ({
      id,
      name,
      folder: join(parts.folder, name),
    }));
    for (const project of folders) {
      await mkdir(project.folder, { recursive: true });
      await markProjectFolder(project);
    }
    return {
      connection: { baseUrl, token },
      account: { id: user.id, email: TEST_LOGIN },
      projects: () => folders,
      clock: {
        now: () => clock.now().getTime(),
        sleep: (ms, signal) => delay(ms, undefined, { signal }),
      },
      onEvent,
    };
  }

  async function keepCollecting(options: CollectOptions, signal: AbortSignal): Promise<void> {
    const { ended } = await collect({ ...options, signal });
    // The account was deleted from the phone. The test login comes back, empty.
    if (ended === 'signed_out') await keepCollecting(await signIn(), signal);
  }

  return {
    isOn: () => running !== null,
    async start() {
      if (running) return;
      const power = new AbortController();
      const ended = keepCollecting(await signIn(), power.signal)
        .catch(console.error)
        .finally(() => (running = null));
      running = { power, ended };
    },
    async stop() {
      running?.power.abort();
      await running?.ended;
    },
  };
}
