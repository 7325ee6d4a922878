const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repository = path.join(__dirname, '..');
const config = { ...getDefaultConfig(__dirname), watchFolders: [repository] };

module.exports = withNativeWind(config, {
  input: path.join(repository, 'app/globals.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
