import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const BUILD_SCRIPT = fileURLToPath(new URL('../../apps/desktop/build.js', import.meta.url));

/** The companion as it ships, built into a folder of its own so that test files do not race. */
export async function buildCompanion() {
  const folder = await mkdtemp(join(tmpdir(), 'sitecairn-companion-'));
  const program = join(folder, 'main.mjs');
  await promisify(execFile)(process.execPath, [BUILD_SCRIPT, program]);

  /** Runs a command with these environment variables and no others. */
  function start(args: string[], env: Record<string, string>) {
    const child = spawn(process.execPath, [program, ...args], { cwd: folder, env });
    const output = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
    const exited = once(child, 'close').then(([code]) => ({
      code: code as number | null,
      ...output,
    }));
    function kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    }
    return { stdin: child.stdin, output, exited, kill };
  }

  return { start, remove: () => rm(folder, { recursive: true, force: true }) };
}
