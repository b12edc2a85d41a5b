const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app imports zod, while `functions/contract/` and the AI library require it, which would bundle both builds.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName.split('/')[0] === 'zod' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = config;
