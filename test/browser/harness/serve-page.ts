import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { pageConfig } from '@sitecairn/dev/host/page-config';
import { build, mergeConfig, preview } from 'vite';

/** Builds the test page for production, serves it at `PAGE_URL`, and gives back the way to stop. */
export default async function servePage() {
  const outDir = await mkdtemp(join(tmpdir(), 'sitecairn-page-'));
  const removeBuild = () => rm(outDir, { recursive: true });
  const root = fileURLToPath(new URL('../page', import.meta.url));
  const config = () => mergeConfig(pageConfig(root), { build: { outDir }, preview: { port: 0 } });

  await build(config()).catch((error) => removeBuild().then(() => Promise.reject(error)));
  const server = await preview(config());
  process.env.PAGE_URL = server.resolvedUrls!.local[0];
  return () => server.close().then(removeBuild);
}
