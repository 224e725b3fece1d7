import { inScratchFolder, runNode } from './programs';

/** The step that `pod install` runs, over our declarations and those of every library. */
export function checkCodegen(app: string): Promise<string[]> {
  const script = require.resolve('react-native/scripts/generate-codegen-artifacts.js');
  return inScratchFolder(async (output) => {
    await runNode(app, [script, '--path', app, '--targetPlatform', 'all', '--outputPath', output]);
    return [];
  });
}
