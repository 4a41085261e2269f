const { paths } = require('./tsconfig.json').compilerOptions;

const esmPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  '@gorhom',
  '@formatjs',
  '@bacons',
];

const aliases = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

function createProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/dev'],
    testMatch: [testPattern],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { ...aliases, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${esmPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // Tests that render (.tsx) run on both platforms; tests of plain functions (.ts) run once.
  projects: [createProject('ios', '**/*.test.ts?(x)'), createProject('android', '**/*.test.tsx')],
  // The first screen test of a run includes the transform of a cold cache.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
