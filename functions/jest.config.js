// The tests that need the emulators. `npm run test:server` starts them first.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/functions'],
  testEnvironment: 'node',
  testMatch: ['**/__tests__/*.test.js'],
  // jose ships only ES modules, and Expo's Babel preset reads `EXPO_PUBLIC_` variables through one.
  transformIgnorePatterns: ['/node_modules/(?!jose/dist/webapi/|expo/virtual/)'],
  testTimeout: 120_000,
};
