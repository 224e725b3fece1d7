import { once } from 'node:events';
import { createServer } from 'node:net';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Its message is one line that says what to do. */
export class SettingError extends Error {}

interface Settings {
  pagePort: number;
  apiPort: number;
  dataFolder: string;
}

async function freePort(setting: string, usual: number): Promise<number> {
  const text = process.env[setting]?.trim() || String(usual);
  const port = Number(text);
  if (!/^\d+$/.test(text) || port > 65_535)
    throw new SettingError(`Set ${setting} to a port number, such as ${usual}.`);

  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new SettingError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what uses it, or set ${setting} to another port.`
        : `Port ${port} cannot be used (${code}). Set ${setting} to another port.`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}

/** The ports are tried first, so that a second start stops before it touches the first one's data. */
export async function readSettings(): Promise<Settings> {
  return {
    pagePort: await freePort('DEV_PORT', 5173),
    apiPort: await freePort('PORT', 8787),
    dataFolder: resolve(
      process.env.DEV_DATA_DIR || fileURLToPath(new URL('../../.dev-data', import.meta.url)),
    ),
  };
}
