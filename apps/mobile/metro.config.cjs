const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// Every entry point shares this file, and Expo runs from the folder of the entry.
const entryFolder = process.cwd();

const config = getDefaultConfig(entryFolder);
config.resolver.assetExts.push('tflite');

module.exports = withUniwindConfig(config, {
  cssEntryFile: path.relative(entryFolder, path.join(__dirname, 'global.css')),
});
