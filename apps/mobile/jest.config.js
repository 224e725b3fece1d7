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

function projectFor(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.jest.ts?(x)'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
    setupFilesAfterEnv: ['@sitecairn/test/doubles/native/install'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 300_000,
};
