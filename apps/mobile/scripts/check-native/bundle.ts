import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { readText } from './app-files';
import { findApisMissingFromHermes } from './hermes-apis';
import { inScratchFolder, run, runNode } from './programs';

const ENTRY = 'apps/mobile/index.js';
const NOT_PRODUCT = /^(dev|test)\/|\/__tests__\//;

const HERMESC_BY_MACHINE: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Makes the release bundle as Xcode and Gradle do, and looks at what went into it. */
export function checkBundle(app: string, platform: 'ios' | 'android'): Promise<string[]> {
  const repository = join(app, '../..');

  return inScratchFolder(async (folder) => {
    const bundle = join(folder, 'main.js');
    await runNode(app, [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', join(repository, ENTRY), '--assets-dest', folder],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ]);
    await compile(app, bundle);

    const { sources } = JSON.parse(readText(folder, 'main.js.map')) as { sources: string[] };
    return checkBundledFiles(repository, sources);
  });
}

/** `sources` are as in Metro's source map: from the repository's root, with a leading slash. */
export function checkBundledFiles(repository: string, sources: string[]): string[] {
  const ours = sources
    .map((path) => path.slice(1))
    .filter((path) => !path.includes('node_modules/') && existsSync(join(repository, path)));
  if (!ours.includes(ENTRY)) return [`The bundle's source map does not list ${ENTRY}.`];

  return ours.flatMap((path) =>
    NOT_PRODUCT.test(path)
      ? [`${path} is not product code, and must stay out of the bundle.`]
      : findApisMissingFromHermes(path, readText(repository, path)),
  );
}

async function compile(app: string, bundle: string): Promise<void> {
  const machine = `${process.platform}-${process.arch}`;
  const hermesc = HERMESC_BY_MACHINE[machine];
  if (hermesc === undefined) {
    console.warn(`skip Hermes bytecode: hermes-compiler has no program for ${machine}`);
    return;
  }
  const program = join(
    dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    hermesc,
  );
  // Optimising takes far longer, and refuses no further source.
  await run(app, program, ['-w', '-O0', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
}
