const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

// The server installs and rebuilds its files while Metro is watching.
const serverDirectory = path.resolve(__dirname, '../server') + path.sep;
config.resolver.blockList.push(new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`));

module.exports = config;
