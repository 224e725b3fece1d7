import { readdir, stat } from 'node:fs/promises';
import { basename, join, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Deliveries } from '../protocol';

const SHOWN_FILES = 30;
const DELIVERED_MEDIA = /^([^/]+)\/Site Media\/([\d-]+)\/\d{6}_[^/]+$/;

/** Reads the folder itself, so the panel shows only what is really there. */
export async function listDeliveries(folder: string): Promise<Deliveries> {
  const paths = await readdir(folder, { recursive: true });
  const matches = paths
    .map((path) => DELIVERED_MEDIA.exec(path.split(sep).join('/')))
    .filter((match) => match !== null);
  const files = await Promise.all(
    matches.map(async ([inner, project = '', day = '']) => {
      const path = join(folder, inner);
      const { size, ctimeMs } = await stat(path);
      const url = `/@fs${pathToFileURL(path).pathname}`;
      return { project, day, name: basename(path), sizeBytes: size, url, ctimeMs };
    }),
  );
  files.sort((one, other) => other.ctimeMs - one.ctimeMs);
  return { folder, count: files.length, files: files.slice(0, SHOWN_FILES) };
}
