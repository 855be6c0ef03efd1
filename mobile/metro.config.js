const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { NATIVEWIND_OPTIONS } = require('./nativewind.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['../contract', '../node_modules', '.'].map((folder) =>
  path.resolve(__dirname, folder),
);

if (process.env.PHONE_VIEWS) {
  config.resolver.resolveRequest = require('./testing/phoneViews/resolveRequest');
}

module.exports = withNativeWind(config, NATIVEWIND_OPTIONS);
