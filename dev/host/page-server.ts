import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';
import {
  createServer,
  type InlineConfig,
  mergeConfig,
  searchForWorkspaceRoot,
  type WebSocketServer,
} from 'vite';
import type { HostCommand, HostStatus } from '../protocol';
import type { Backstage, OnStop } from './backstage';
import { pageConfig } from './page-config';

const PAGE_ROOT = fileURLToPath(new URL('../browser', import.meta.url));
const LOOK_INTERVAL_MS = 200;

/** Tells each open page what happens backstage, and takes its commands, over Vite's own socket. */
function connectPages(pages: WebSocketServer, backstage: Backstage, onStop: OnStop): void {
  let told: HostStatus | null = null;
  let work = Promise.resolve();
  const inTurn = (task: () => Promise<void>): void =>
    void (work = work.then(task).catch(console.error));

  async function tell(): Promise<void> {
    const status = await backstage.look();
    if (!isDeepStrictEqual(status, told)) pages.send('host:status', (told = status));
  }

  pages.on('host:ask', () => {
    told = null;
    inTurn(tell);
  });
  pages.on('host:command', (command: HostCommand, page) =>
    inTurn(async () => {
      const failure = await backstage.commands[command]().then(() => null, String);
      await tell();
      page.send('host:outcome', { command, failure });
    }),
  );

  const timer = setInterval(() => inTurn(tell), LOOK_INTERVAL_MS);
  onStop(() => {
    clearInterval(timer);
    return work;
  });
}

/** Gives the page's address. */
export async function startPageServer(
  backstage: Backstage,
  dataFolder: string,
  port: number,
  onStop: OnStop,
): Promise<string> {
  // Vite follows the shell's NODE_ENV, and reloads edited screens only under this one.
  process.env.NODE_ENV = 'development';
  const additions: InlineConfig = {
    // Vite leaves libraries alone only under a folder of this name.
    cacheDir: join(dataFolder, 'node_modules', '.vite'),
    server: {
      port,
      strictPort: true,
      fs: { allow: [searchForWorkspaceRoot(PAGE_ROOT), dataFolder] },
    },
    plugins: [
      {
        name: 'page-setup',
        transformIndexHtml: () => [
          {
            tag: 'script',
            children: `window.pageSetup = ${JSON.stringify(backstage.pageSetup())}`,
          },
        ],
      },
    ],
  };
  const vite = await createServer(mergeConfig(pageConfig(PAGE_ROOT), additions));
  onStop(vite.close);
  connectPages(vite.ws, backstage, onStop);
  await vite.listen();
  return vite.resolvedUrls!.local[0]!;
}
