/** Libraries that ship ES modules, TypeScript or Flow. */
const untranspiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@dr.pogodin',
  '@shopify',
  'lucide',
  'nitro',
  'standard-navigation',
  'uuid',
];
/** The parts of them that Node runs as they are. */
const prebuilt = ['/lib/commonjs/.*js$', '/Renderer/implementations/', '/expo/virtual/streams'];

function projectFor(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.jest.ts?(x)'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`, ...prebuilt],
    setupFilesAfterEnv: ['@sitecairn/test/doubles/native/install'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  testTimeout: 300_000,
};
