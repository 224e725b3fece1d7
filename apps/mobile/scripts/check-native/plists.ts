import { basename } from 'node:path';
import plist, { type PlistObject } from '@expo/plist';
import { captures, listFiles, readCode, readText } from './app-files';

/** A key, and a text that its value must hold. */
type Need = [key: string, text: string];

const RECORDING: Need[] = [
  ['NSMicrophoneUsageDescription', 'Sitecairn'],
  ['UIBackgroundModes', '"audio"'],
];

function phoneNeeds(app: string): Need[] {
  const settings = readCode(app, 'ios/Sitecairn/Modules/BuildSettings.swift');
  const fonts = listFiles(app, 'src/assets/fonts', /\.ttf$/);
  return [
    ...RECORDING,
    ['NSCameraUsageDescription', 'Sitecairn'],
    ['NSLocationWhenInUseUsageDescription', 'Sitecairn'],
    ['NSPhotoLibraryAddUsageDescription', 'Sitecairn'],
    // The App Store asks for it because the media library links calls that read photos.
    ['NSPhotoLibraryUsageDescription', 'Sitecairn'],
    ['NSAppTransportSecurity', '"NSAllowsArbitraryLoads":false'],
    ['UIApplicationSceneManifest', '"EXExpoAppSceneDelegate"'],
    ...captures(settings, /setting\("(\w+)"\)/g).map((key): Need => [key, '$(']),
    ...fonts.map((path): Need => ['UIAppFonts', basename(path)]),
  ];
}

export function checkPlists(app: string): string[] {
  const needsByFile: Record<string, Need[]> = {
    'ios/Sitecairn/Info.plist': phoneNeeds(app),
    'ios/SitecairnWatch/Info.plist': [
      ...RECORDING,
      ['WKApplication', 'true'],
      ['WKCompanionAppBundleIdentifier', '$(PHONE_BUNDLE_IDENTIFIER)'],
    ],
    'ios/Shared/PrivacyInfo.xcprivacy': [
      ['NSPrivacyTracking', 'false'],
      ['NSPrivacyAccessedAPITypes', 'CategoryDiskSpace'],
      ['NSPrivacyAccessedAPITypes', 'CategoryFileTimestamp'],
    ],
  };

  return Object.entries(needsByFile).flatMap(([path, needs]) => {
    const values = plist.parse(readText(app, path)) as PlistObject;
    return needs
      .filter(([key, text]) => !JSON.stringify(values[key] ?? '').includes(text))
      .map(([key, text]) => `${path} needs ${key}, with ${text} in it.`);
  });
}
