const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// By default Metro watches only the workspaces, so edits to the app in the root would not refresh.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
