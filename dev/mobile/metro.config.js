const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// By default Metro watches only the npm workspaces.
config.watchFolders.push(path.resolve(__dirname, '../device'));

module.exports = config;
