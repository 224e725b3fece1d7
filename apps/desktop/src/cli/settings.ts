import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { idSchema } from '@sitecairn/contracts';
import envPaths from 'env-paths';
import writeFileAtomic from 'write-file-atomic';
import * as z from 'zod';
import { ifPresent } from '../folder/disk';
import { lockFolder } from '../folder/lock';
import { Problem } from '../problems';
import { folderFrom } from './typed-input';

const VERSION = 1;

const sessionSchema = z.object({
  server: z.url(),
  token: z.string(),
  account: z.object({ id: idSchema, email: z.string().nullable() }),
});
export type Session = z.infer<typeof sessionSchema>;

const settingsSchema = z.object({
  version: z.literal(VERSION),
  session: sessionSchema.nullable(),
  projects: z.array(
    z.object({ id: idSchema, name: z.string(), folder: z.string(), accountId: idSchema }),
  ),
});
type Settings = z.infer<typeof settingsSchema>;

function settingsFolder(): string {
  const chosen = process.env.SITECAIRN_HOME;
  return chosen ? folderFrom(chosen) : envPaths('sitecairn', { suffix: '' }).config;
}

function settingsPath(): string {
  return join(settingsFolder(), 'settings.json');
}

export async function readSettings(): Promise<Settings> {
  const bytes = await ifPresent(readFile(settingsPath()));
  if (!bytes) return { version: VERSION, session: null, projects: [] };
  let advice = 'is damaged. Move it away, then sign in and link your projects again.';
  try {
    const stored = JSON.parse(new TextDecoder().decode(bytes)) as { version: number };
    if (stored.version > VERSION) advice = 'is from a newer Sitecairn. Update this companion.';
    return settingsSchema.parse(stored);
  } catch {
    throw new Problem('bad_input', `${settingsPath()} ${advice}`);
  }
}

/** Reads and writes under a lock, so that commands run side by side keep each other's changes. */
export async function changeSettings(
  change: (settings: Settings) => Partial<Settings>,
): Promise<void> {
  await mkdir(settingsFolder(), { recursive: true, mode: 0o700 });
  const lock = await lockFolder(settingsFolder());
  try {
    const settings = await readSettings();
    const text = JSON.stringify({ ...settings, ...change(settings) }, null, 2);
    await writeFileAtomic(settingsPath(), `${text}\n`, { mode: 0o600 });
  } finally {
    await lock.release();
  }
}
