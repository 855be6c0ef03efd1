// Metro's resolver for the tour's own web build. That build draws what only a phone would: the
// capture covers and the explanations of refused permissions.
const path = require('node:path');

const inApp = (file) => path.join(__dirname, '../..', file);
const standIn = (file) => path.join(__dirname, file);

const BY_PACKAGE = {
  'expo-image-picker': standIn('refusedPicker.js'),
  'expo-screen-capture': standIn('screenCapture.js'),
};
const BY_FILE = {
  [inApp('components/capture/CaptureGuard.web.jsx')]: inApp('components/capture/CaptureGuard.jsx'),
  [inApp('services/capture/platformDefences.js')]: inApp(
    'services/capture/platformDefences.ios.js',
  ),
  [inApp('services/systemSettings.web.js')]: inApp('services/systemSettings.js'),
  [inApp('services/push.web.js')]: standIn('refusedPush.js'),
};

module.exports = function resolveRequest(context, name, platform) {
  const usual = context.resolveRequest(context, name, platform);
  const filePath = BY_PACKAGE[name] ?? BY_FILE[usual.filePath];
  // A stray setting must never take capture blocking out of a phone's bundle.
  if (!filePath || platform !== 'web') return usual;
  // A stand-in may build on the file that it replaces.
  return filePath === context.originModulePath ? usual : { type: 'sourceFile', filePath };
};
