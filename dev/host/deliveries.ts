import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { DeliveredFile, Deliveries } from '../protocol';
import { PROJECT_NAMES } from './test-login';

const SHOWN_FILES = 30;
const DAY_AND_NAME = /^([\d-]+)[\\/](\d{6}_.+)$/;

async function filesOf(
  folder: string,
  project: string,
): Promise<(DeliveredFile & { arrivedAt: number })[]> {
  const media = join(folder, project, 'Site Media');
  const files = [];
  // The folder appears with the first delivery, and anything in it may be deleted at any time.
  for (const inner of await readdir(media, { recursive: true }).catch(() => [])) {
    const [, day, name] = DAY_AND_NAME.exec(inner) ?? [];
    if (!day || !name) continue;
    const path = join(media, inner);
    const url = `/@fs${pathToFileURL(path).pathname}`;
    const facts = await stat(path).catch(() => null);
    if (facts) files.push({ project, day, name, url, arrivedAt: facts.ctimeMs });
  }
  return files;
}

/** Reads the folders themselves, so the panel shows only what really arrived. */
export async function listDeliveries(folder: string): Promise<Deliveries> {
  const files = (await Promise.all(PROJECT_NAMES.map((name) => filesOf(folder, name)))).flat();
  files.sort((one, other) => other.arrivedAt - one.arrivedAt);
  return { folder, count: files.length, files: files.slice(0, SHOWN_FILES) };
}
