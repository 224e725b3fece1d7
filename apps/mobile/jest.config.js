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
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    testMatch: ['**/*.jest.ts?(x)'],
    transform: { ...preset.transform, '\\.mjs$': [transformer, options] },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
    setupFilesAfterEnv: ['@sitecairn/test/doubles/native/install'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // With an empty cache, booting the app compiles every library first.
  testTimeout: 300_000,
};
