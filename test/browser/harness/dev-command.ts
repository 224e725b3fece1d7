import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { databaseNameFor } from '@sitecairn/dev/host/saved-state';
import { dropDatabase } from '@sitecairn/dev/server/database';
import { test as base, expect } from './fixtures';

const REPOSITORY = fileURLToPath(new URL('../../..', import.meta.url));

function runDev(settings: Record<string, string>) {
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: REPOSITORY,
    env: { ...process.env, FORCE_COLOR: undefined, DEV_PORT: '0', PORT: '0', ...settings },
    detached: true,
  });
  let output = '';
  let running = true;
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  // The pipes close only when the last process that shares them has ended.
  const ended = once(child, 'close').then(([code]) => {
    running = false;
    return { code, output };
  });

  return {
    ended,
    /** Waits for the pattern in the terminal, and gives its first group. */
    async printed(pattern: RegExp) {
      await expect.poll(() => output, { timeout: 60_000, intervals: [100] }).toMatch(pattern);
      return pattern.exec(output)![1];
    },
    /** To the whole process group, as a terminal does. */
    signal(name: NodeJS.Signals) {
      if (running) process.kill(-child.pid!, name);
      return ended;
    },
  };
}

export const test = base.extend<{
  startDev(settings?: Record<string, string>): ReturnType<typeof runDev>;
}>({
  async startDev({ context: _closedLater }, use) {
    const DEV_DATA_DIR = await realpath(await mkdtemp(join(tmpdir(), 'sitecairn-dev-')));
    const runs: ReturnType<typeof runDev>[] = [];
    await use((settings) => {
      runs.unshift(runDev({ DEV_DATA_DIR, ...settings }));
      return runs[0];
    });
    await Promise.all(runs.map((run) => run.signal('SIGKILL')));
    await dropDatabase(databaseNameFor(DEV_DATA_DIR));
    await rm(DEV_DATA_DIR, { recursive: true });
  },
});
