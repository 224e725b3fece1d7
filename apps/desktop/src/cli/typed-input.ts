import { resolve } from 'node:path';
import { foldForSearch } from '@sitecairn/contracts';
import untildify from 'untildify';
import type { z } from 'zod';
import { Problem } from '../problems';

const LOOPBACK = /^(localhost|127\.[\d.]+|\[::1\])(:|\/|$)/i;

/** npm runs a script in the repository's root, and names in INIT_CWD where the user really was. */
export function folderFrom(typed: string): string {
  // Windows reads the `\"` that ends "D:\Site A\" as a quote, which no path there can hold.
  const path = process.platform === 'win32' ? typed.replace(/"$/, '') : typed;
  if (path.trim() === '') throw new Problem('bad_input', 'The folder must not be empty text.');
  return resolve(process.env.INIT_CWD ?? '', untildify(path));
}

export function serverFrom(typed: string): string {
  const text = typed.trim();
  const address = text.includes('://')
    ? text
    : `${LOOPBACK.test(text) ? 'http' : 'https'}://${text}`;
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new Problem('bad_input', `The server must look like https://host, not "${typed}".`);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** Applies the rule that the server has for this value, and names the value if it fails. */
export function checked<T>(label: string, schema: z.ZodType<T>, typed: string): T {
  const result = schema.safeParse(typed);
  if (result.success) return result.data;
  throw new Problem('bad_input', `${label} ${result.error.issues[0]?.message}.`);
}

/** By id, else by exact name, else by name in any case and with or without accents. */
export function projectFrom<Project extends { id: string; name: string; folder?: string }>(
  typed: string,
  projects: Project[],
): Project {
  const folded = foldForSearch(typed);
  const [match, ...others] =
    [
      projects.filter(({ id }) => id === folded),
      projects.filter(({ name }) => name.normalize() === typed.trim().normalize()),
      projects.filter(({ name }) => foldForSearch(name) === folded),
    ].find((matches) => matches.length > 0) ?? [];
  if (!match) {
    throw new Problem(
      'bad_input',
      `No project is called "${typed}". See them with: npm run desktop -- list`,
    );
  }
  if (others.length === 0) return match;
  const ids = [match, ...others].map(({ id, folder }) => (folder ? `${id} (${folder})` : id));
  throw new Problem(
    'bad_input',
    `${ids.length} projects are called "${typed}". Give one of their ids: ${ids.join(', ')}`,
  );
}
