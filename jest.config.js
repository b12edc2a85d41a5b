const { watchPlugins, ...iosPreset } = require('jest-expo/ios/jest-preset');

/** Prefixes of the packages that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@firebase',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'firebase',
  'pretty-bytes',
  'quickselect',
  'rbush',
  'react-native',
  'standard-navigation',
];

module.exports = {
  ...iosPreset,
  testEnvironment: '<rootDir>/test/SkiaEnvironment.js',
  testMatch: ['**/__tests__/**/*.test.js?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/functions/'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    ...iosPreset.moduleNameMapper,
    // Metro uses this package's source; its CommonJS build does not load.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    // Its only CommonJS export is for the 'node' condition, which this preset lacks.
    '^mediabunny$': require.resolve('mediabunny'),
  },
  transform: { ...iosPreset.transform, '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
  setupFiles: [
    ...iosPreset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  // With a cold cache, the first test of a file also transforms the modules that load on first use.
  testTimeout: 180_000,
};
