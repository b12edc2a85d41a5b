const { getDefaultConfig } = require('expo/metro-config');
const { availableParallelism } = require('node:os');
const path = require('node:path');

module.exports = {
  ...getDefaultConfig(__dirname),
  // By default Metro watches only the workspaces, so edits to the app in the root would not refresh.
  watchFolders: [path.dirname(__dirname)],
  maxWorkers: availableParallelism(),
};
