import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';

export const PROGRAM_NAMES = ['phone', 'api', 'desktop'] as const;
export type ProgramName = (typeof PROGRAM_NAMES)[number];

export type Bundles = Awaited<ReturnType<typeof bundlePrograms>>;

const source = (path: string) => join(import.meta.dirname, path);

/** Each program as one file, since thousands of starts are most of a long run's cost. */
export async function bundlePrograms() {
  const folder = await mkdtemp(join(tmpdir(), 'sitecairn-programs-'));
  await build({
    entryPoints: PROGRAM_NAMES.map((name) => source(`programs/${name}.ts`)),
    outdir: join(folder, 'bin'),
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: {
      js: "const require = (await import('node:module')).createRequire(import.meta.url), __filename = import.meta.filename;",
    },
  });
  // The programs look for these beside their own folder.
  await cp(source('../samples'), join(folder, 'samples'), { recursive: true });
  await cp(source('../../services/api/migrations'), join(folder, 'migrations'), {
    recursive: true,
  });

  return {
    fileOf: (name: ProgramName) => join(folder, 'bin', `${name}.mjs`),
    remove: () => rm(folder, { recursive: true, force: true }),
  };
}
