import { resolve } from 'node:path';
import { checkAndroidManifests } from './android-manifests';
import { checkAndroidModules } from './android-modules';
import { checkAndroidResources } from './android-resources';
import { checkAutolinking } from './autolinking';
import { checkBundle } from './bundle';
import { checkCodegen } from './codegen';
import { checkIosModules } from './ios-modules';
import { checkKotlinSyntax } from './kotlin-syntax';
import { checkPlists } from './plists';
import { checkSwiftSyntax } from './swift-syntax';
import { checkXcodeProject } from './xcode-project';

/** Takes the app's folder, and gives one sentence for each problem. */
type Check = (app: string) => string[] | Promise<string[]>;

const SOURCE_CHECKS: Record<string, Check> = {
  'Xcode project': checkXcodeProject,
  'Property lists': checkPlists,
  'Swift syntax': checkSwiftSyntax,
  'iOS modules': checkIosModules,
  'Android manifests': checkAndroidManifests,
  'Android resources': checkAndroidResources,
  'Kotlin syntax': checkKotlinSyntax,
  'Android modules': checkAndroidModules,
};

/** These take minutes, so they wait until the sources pass. */
const BUILD_CHECKS: Record<string, Check> = {
  Codegen: checkCodegen,
  Autolinking: checkAutolinking,
  'iOS bundle': (app) => checkBundle(app, 'ios'),
  'Android bundle': (app) => checkBundle(app, 'android'),
};

async function problemsOf(check: Check): Promise<string[]> {
  try {
    return await check(resolve(__dirname, '../..'));
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  }
}

async function report(checks: Record<string, Check>): Promise<void> {
  for (const [name, check] of Object.entries(checks)) {
    const problems = await problemsOf(check);
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.log(`     ${problem}`);
      process.exitCode = 1;
    }
  }
}

async function main(): Promise<void> {
  await report(SOURCE_CHECKS);
  if (!process.exitCode) await report(BUILD_CHECKS);
}

void main();
