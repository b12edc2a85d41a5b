const { expo } = require('../app.json');

// Asset paths in the root configuration are relative to the root, one level up.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
