const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `functions/contract/` and the AI library get zod's CommonJS build, so the app's imports would bundle a second one.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'zod' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );

module.exports = config;
