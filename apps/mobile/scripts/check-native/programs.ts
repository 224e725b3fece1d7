import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Gives the program's output. It rejects, with that output, unless the program succeeds. */
export function run(app: string, program: string, args: string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(program, args, { cwd: app, env, maxBuffer: Infinity }, (error, stdout) => {
      if (error === null) resolve(stdout);
      else if (error.code === 'ENOENT') reject(new Error(`${program} is not on the PATH.`));
      else reject(new Error(`${error.message}${stdout}`));
    });
  });
}

export function runNode(app: string, args: string[]): Promise<string> {
  return run(app, process.execPath, args);
}

export async function inScratchFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'sitecairn-native-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
