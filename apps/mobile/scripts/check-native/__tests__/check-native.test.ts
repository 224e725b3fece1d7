import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { checkAndroidManifests } from '../android-manifests';
import { checkAndroidModules } from '../android-modules';
import { checkAndroidResources } from '../android-resources';
import { checkBundledFiles } from '../bundle';
import { findApisMissingFromHermes } from '../hermes-apis';
import { checkIosModules } from '../ios-modules';
import { checkPlists } from '../plists';
import { checkSwiftSyntax } from '../swift-syntax';
import { checkXcodeProject } from '../xcode-project';

const APP = join(__dirname, '../../..');
const SWIFT = 'ios/Sitecairn/Modules';
const KOTLIN = 'android/app/src/main/java/com/sitecairn/app/modules';
const PROJECT = 'ios/Sitecairn.xcodeproj/project.pbxproj';

describe('a copy of the native projects', () => {
  let copy;

  beforeEach(() => {
    copy = mkdtempSync(join(tmpdir(), 'sitecairn-native-test-'));
    const filter = (path) => !/^(build|Pods|\..+)$/.test(basename(path));
    for (const path of ['ios', 'android', 'specs', 'src/assets', 'package.json']) {
      cpSync(join(APP, path), join(copy, path), { recursive: true, filter });
    }
  });

  afterEach(() => rmSync(copy, { recursive: true }));

  // prettier-ignore
  it.each([
    ['a Swift method', checkIosModules, `${SWIFT}/LibraryFiles.swift`, /@objc\(flush:reply:\)[\s\S]*?\n {2}}/, 'lacks +flush:reply:'],
    ['an Objective-C++ method', checkIosModules, `${SWIFT}/AudioRecorderModule.mm`, /- \(void\)stop[\s\S]*?\n}/, 'lacks - (void)stop:'],
    ['an iOS constant', checkIosModules, `${SWIFT}/SwiftModules.h`, /.*libraryRoot;/, 'lacks libraryRoot'],
    ['an iOS event', checkIosModules, `${SWIFT}/WatchLinkModule.mm`, '[weakSelf emitOnChange];', 'never calls emitOnChange'],
    ['an iOS registration', checkIosModules, 'package.json', /"NativeStoreBilling": .*/, 'does not register'],
    ['a Kotlin method', checkAndroidModules, `${KOTLIN}/StoreBillingModule.kt`, /override fun restore[\s\S]*?\n {2}}/, 'lacks restore(String, Promise)'],
    ['a Kotlin parameter', checkAndroidModules, `${KOTLIN}/LibraryFilesModule.kt`, 'sizeBytes: Double, ', 'lacks truncate(String, Double, Promise)'],
    ['an Android registration', checkAndroidModules, `${KOTLIN}/SitecairnPackage.kt`, /NativeWatchLinkSpec\.NAME.*/, 'WatchLinkModule.kt is not registered'],
    ['a usage description', checkPlists, 'ios/Sitecairn/Info.plist', /<key>NSCameraUsageDescription.*\n.*/, 'needs NSCameraUsageDescription'],
    ["the watch's usage description", checkPlists, 'ios/SitecairnWatch/Info.plist', /<key>NSMicrophone.*\n.*/, 'needs NSMicrophoneUsageDescription'],
    ['the audio background mode', checkPlists, 'ios/Sitecairn/Info.plist', '<string>audio</string>', 'needs UIBackgroundModes'],
    ["a target's file entry", checkXcodeProject, PROJECT, /.*WatchInbox\.swift in Sources \*\/,/, 'WatchInbox.swift is not a member'],
    ['the embedded watch app', checkXcodeProject, PROJECT, /.*in Embed Watch Content \*\/,/, 'SitecairnWatch.app is not a member'],
    ['a closing brace', checkSwiftSyntax, 'ios/Shared/Failure.swift', /}\n$/, 'is not valid Swift'],
    ['a permission', checkAndroidManifests, 'android/common/src/main/AndroidManifest.xml', /.*FOREGROUND_SERVICE_MICROPHONE.*/, 'FOREGROUND_SERVICE_MICROPHONE'],
    ['a string', checkAndroidResources, 'android/wear/src/main/res/values/strings.xml', /.*notice_lost.*/, 'uses string/notice_lost'],
  ])('passes, and fails without %s', (_what, check, path, part, problem) => {
    expect(check(copy)).toEqual([]);

    const file = join(copy, path);
    writeFileSync(file, readFileSync(file, 'utf8').replace(part, ''));

    expect(check(copy)).toEqual([expect.stringContaining(problem)]);
  });
});

describe('the bundle check', () => {
  const repository = join(APP, '../..');

  it('refuses files of dev/ and test/', () => {
    const sources = ['/apps/mobile/index.js', '/dev/package.json', '/test/package.json'];

    expect(checkBundledFiles(repository, sources)).toEqual([
      expect.stringContaining('dev/package.json is not product code'),
      expect.stringContaining('test/package.json is not product code'),
    ]);
  });

  it('refuses a source map in which it recognises nothing', () => {
    expect(checkBundledFiles(repository, ['index.js'])).toHaveLength(1);
  });

  it.each([
    'captures.toSorted(byTime)',
    'Object.groupBy(captures, dayOf)',
    'byId.values().map(nameOf)',
    'new Intl.RelativeTimeFormat()',
    'globalThis.crypto.randomUUID()',
    'signal?.throwIfAborted()',
    'localStorage.clear()',
  ])('refuses %s, which Hermes lacks', (source) => {
    expect(findApisMissingFromHermes('a.ts', `\n${source};`)).toEqual([
      expect.stringContaining('a.ts:2 uses'),
    ]);
  });

  it('lets those names through in comments and texts', () => {
    const source = `// captures.toSorted\nconst label = <Text>{'localStorage'}</Text>;`;

    expect(findApisMissingFromHermes('a.tsx', source)).toEqual([]);
  });
});

it.each([
  ['Release', '', 1],
  ['Release', 'http://api.example.com', 1],
  ['Release', 'https:', 1],
  ['Release', 'https://api.example.com/sitecairn', 0],
  ['Debug', 'http://localhost:8787', 0],
])('an Xcode %s build with the address "%s" ends with status %i', (name, address, status) => {
  const env = { ...process.env, CONFIGURATION: name, SITECAIRN_SERVER_URL: address };

  expect(spawnSync(join(APP, 'ios/Scripts/check-server-address.sh'), { env }).status).toBe(status);
});
