import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readPackage } from './app-files';
import { runNode } from './programs';

/** Each dependency with native code is found by the commands that Gradle and CocoaPods run. */
export async function checkAutolinking(app: string): Promise<string[]> {
  const native = Object.keys(readPackage(app).dependencies).filter(hasNativeCode);
  const problems = await Promise.all(
    ['ios', 'android'].map(async (platform) => {
      const linked = await linkedPackages(app, platform);
      return native
        .filter((name) => !linked.includes(name))
        .map((name) => `${name} is not linked on ${platform}.`);
    }),
  );
  return problems.flat();
}

function hasNativeCode(name: string): boolean {
  const folders = require.resolve.paths(name) ?? [];
  return folders.some((folder) => existsSync(join(folder, name, 'android')));
}

async function linkedPackages(app: string, platform: string): Promise<string[]> {
  const program = require.resolve('expo/bin/autolinking');
  const ask = async <Answer>(command: string, system: string): Promise<Answer> =>
    JSON.parse(await runNode(app, [program, command, '--json', '--platform', system])) as Answer;

  const { dependencies } = await ask<{ dependencies: object }>('react-native-config', platform);
  const { modules } = await ask<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}
