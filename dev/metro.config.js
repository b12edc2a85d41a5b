const { getDefaultConfig } = require('expo/metro-config');
const { availableParallelism } = require('node:os');
const path = require('node:path');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = appConfig.resolver.resolveRequest;
// By default Metro watches only the workspaces, so edits to the app in the root would not refresh.
config.watchFolders = [path.dirname(__dirname)];
config.maxWorkers = availableParallelism();

module.exports = config;
