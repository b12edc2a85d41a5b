// The tests that need the emulators. `npm run test:server` starts them first.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/functions'],
  testEnvironment: 'node',
  testMatch: ['**/__tests__/*.test.js'],
  // jose ships only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!jose/dist/webapi/)'],
  testTimeout: 120_000,
};
