// Metro settings for the dev entry point, whose source is in the parent directory.

const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const releaseConfig = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.dirname(__dirname));
config.cacheVersion = releaseConfig.cacheVersion;

module.exports = config;
