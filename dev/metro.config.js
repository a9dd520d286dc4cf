const config = require('expo/metro-config').getDefaultConfig(__dirname);

// Without this, edits to src/ never refresh.
config.watchFolders = [require('node:path').resolve(__dirname, '..')];

module.exports = config;
