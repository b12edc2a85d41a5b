const { displayName, haste, moduleFileExtensions, transform } = require('jest-expo/android/jest-preset');

/** Starts the production entry under the Android preset. Every other test runs only under the iOS preset. */
module.exports = {
  ...require('./jest.config'),
  displayName,
  haste,
  moduleFileExtensions,
  transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
  testMatch: ['**/platform/__tests__/productionEntry.test.jsx'],
};
