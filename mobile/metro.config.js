const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A cached DOM component holds its absolute path, so two checkouts must not share cache entries.
config.cacheVersion = __dirname;

module.exports = config;
