const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((directory) => path.join(appRoot, directory));

module.exports = withNativeWind(config, {
  input: path.join(appRoot, 'src/theme/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
