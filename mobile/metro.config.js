const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['../contract', '../node_modules', '.'].map((folder) =>
  path.resolve(__dirname, folder),
);

if (process.env.PHONE_VIEWS) {
  config.resolver.resolveRequest = require('./testing/phoneViews/resolveRequest');
}

// NativeWind's rem is 14 on phones and 16 on the web unless it is told.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
