import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };
import type { ApiSite } from './api-site';

const SERVICE = fileURLToPath(new URL('../../services/api', import.meta.url));
const START_FLAGS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));

type Settings = Record<string, string | undefined>;
/** `dist/` needs `npm run build` first; `src/` runs through tsx. */
type Entry = `dist/${'main' | 'purge'}.js` | `src/${'main' | 'purge'}.ts`;
export type ApiProcess = Awaited<ReturnType<typeof startApiProcess>>;

export function settingsFor(site: ApiSite): Settings {
  return {
    DATABASE_URL: site.databaseUrl,
    SMTP_URL: site.mailbox.smtpUrl,
    MAIL_FROM: 'codes@example.com',
    PUBLIC_URL: 'http://127.0.0.1',
    SIGNING_SECRET: site.signingSecret,
    STORAGE_DIR: site.storageDir,
    PORT: '0',
  };
}

/** Runs a production entry with these settings and no others, PostgreSQL's own aside. */
export function spawnApi(entry: Entry, settings: Settings) {
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PG.*|HOME|PATH|TMPDIR)$/.test(name),
  );
  const child = spawn(
    process.execPath,
    entry.endsWith('.ts') ? ['--import', 'tsx', entry] : [...START_FLAGS, entry],
    {
      cwd: SERVICE,
      env: { ...Object.fromEntries(inherited), ...settings },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  let stderr = '';
  child.stderr.on('data', (text) => (stderr += text));
  return {
    child,
    log: createInterface(child.stdout),
    exited: once(child, 'close').then(([code]) => ({ code: code as number | null, stderr })),
  };
}

/** The production server as a process of its own, which can be killed. */
export async function startApiProcess(
  site: ApiSite,
  settings: Settings = {},
  entry: Entry = 'src/main.ts',
) {
  const { child, log, exited } = spawnApi(entry, { ...settingsFor(site), ...settings });
  const url = await new Promise<string>((resolve, reject) => {
    log.on('line', (line) => line.includes('"listening"') && resolve(JSON.parse(line).url));
    void exited.then(({ stderr }) => reject(new Error(`The API did not start: ${stderr}`)));
  });
  return {
    url,
    log,
    pid: child.pid!,
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}
