import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { elementsIn, readXml } from './app-files';

/** Some element with this tag must have this value for this attribute. */
type Need = [tag: string, attribute: string, value: string];

const permission = (name: string): Need => [
  'uses-permission',
  'name',
  `android.permission.${name}`,
];
const wearEvent = (name: string): Need => [
  'action',
  'name',
  `com.google.android.gms.wearable.${name}`,
];

const EITHER_APP: Need[] = [
  ['application', 'allowBackup', 'false'],
  ['application', 'dataExtractionRules', '@xml/data_extraction_rules'],
  ...['MESSAGE_RECEIVED', 'CHANNEL_EVENT', 'CAPABILITY_CHANGED'].map(wearEvent),
];

const NEEDS_BY_MODULE: Record<string, Need[]> = {
  app: [
    ...EITHER_APP,
    ...['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'].map(permission),
    ...['WAKE_LOCK', 'CAMERA'].map(permission),
    ...['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'WRITE_EXTERNAL_STORAGE'].map(permission),
    ['application', 'usesCleartextTraffic', '${usesCleartextTraffic}'],
  ],
  common: [
    ...['RECORD_AUDIO', 'POST_NOTIFICATIONS'].map(permission),
    ...['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE'].map(permission),
    ['service', 'foregroundServiceType', 'microphone'],
  ],
  wear: [...EITHER_APP, ['uses-feature', 'name', 'android.hardware.type.watch']],
};

export function checkAndroidManifests(app: string): string[] {
  return Object.entries(NEEDS_BY_MODULE).flatMap(([module, needs]) => {
    const main = `android/${module}/src/main`;
    const path = `${main}/AndroidManifest.xml`;
    const manifest = readXml(app, path);
    const valuesOf = (tag: string, attribute: string): string[] =>
      elementsIn(manifest, tag)
        .filter((element) => element.getAttribute('tools:node') !== 'remove')
        .flatMap((element) => element.getAttribute(`android:${attribute}`) || []);
    const sourceOf = (name: string): string =>
      join(app, main, 'java/com/sitecairn', module, `${name.replaceAll('.', '/')}.kt`);

    return [
      ...needs
        .filter(([tag, attribute, value]) => !valuesOf(tag, attribute).includes(value))
        .map(
          ([tag, attribute, value]) => `${path} needs <${tag} android:${attribute}="${value}">.`,
        ),
      ...['application', 'activity', 'service']
        .flatMap((tag) => valuesOf(tag, 'name'))
        .filter((name) => !existsSync(sourceOf(name)))
        .map((name) => `${path} names the class ${name}, which does not exist.`),
    ];
  });
}
