const workspaces = '^(apps|services|packages|dev|test)/';
const unitTests = '/__tests__/';

/** Which other workspaces each one may import. */
const allowed = {
  'packages/contracts': [],
  'packages/design-tokens': [],
  'packages/api-client': ['packages/contracts'],
  'packages/capture-core': ['packages/contracts', 'packages/api-client'],
  'services/api': ['packages/contracts'],
  'apps/desktop': ['packages/contracts', 'packages/api-client'],
  'apps/mobile': ['packages'],
};

const nativeOnlyLibraries = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/(geolocation|netinfo)',
  'expo-(media-library|video-thumbnails)',
  'react-native-(background-timer|device-info|get-random-values|incall-manager|keychain)',
  'react-native-(localize|nitro-image|nitro-modules|share|video|vision-camera)',
];

module.exports = {
  forbidden: [
    ...Object.entries(allowed).map(([workspace, others]) => ({
      name: `imports-of-${workspace.split('/')[1]}`,
      severity: 'error',
      from: { path: `^${workspace}/`, pathNot: unitTests },
      to: { path: workspaces, pathNot: [workspace, ...others].map((path) => `^${path}/`) },
    })),
    {
      name: 'phone-packages-run-anywhere',
      severity: 'error',
      from: { path: '^(packages|apps/mobile/src)/', pathNot: unitTests },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'packages-use-no-react',
      severity: 'error',
      from: { path: '^packages/', pathNot: unitTests },
      to: { path: 'node_modules/(react|expo)[^/]*/' },
    },
    {
      name: 'native-code-stays-behind-platform',
      severity: 'error',
      from: { path: '^apps/mobile/src/', pathNot: ['^apps/mobile/src/platform/', unitTests] },
      to: {
        path: [
          '^apps/mobile/(specs|src/platform)/',
          ...nativeOnlyLibraries.map((name) => `node_modules/${name}/`),
        ],
      },
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|services)/[^/]+/(dist|ios|android)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main'],
    },
  },
};
