const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
config.resolver.assetExts = require('../metro.config').resolver.assetExts;

module.exports = config;
