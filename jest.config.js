const { paths } = require('./tsconfig.json').compilerOptions;

// The device's time zone in every test, which is also that of the default place.
process.env.TZ = 'America/Chicago';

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
  '@bacons',
];

const aliases = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/dev'],
    testMatch,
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
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Only native adapters and `.platform.test` files cover code that differs between platforms.
    createProject('android', ['**/*.platform.test.ts?(x)', '**/Services/Native/*.test.ts?(x)']),
  ],
  // The first screen test of a run includes the transform of a cold cache.
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
};
