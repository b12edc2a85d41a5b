const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app imports zod and `functions/contract/` requires it, which would bundle and initialize both of its builds.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'zod' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = config;
