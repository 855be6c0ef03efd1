// Nothing here depends on the preset, so it runs under one of them.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import config from '../../app.config';
import { COLORS } from '../../constants/colors';
import { APP_ROOT } from '../../testing/sources';

const PNG_WITH_ALPHA = 6;
const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
const [, notifications] = config.plugins.find(([name]) => name === 'expo-notifications');

function headerOf(file) {
  const png = readFileSync(path.join(APP_ROOT, file));
  return {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    hasAlpha: png[25] === PNG_WITH_ALPHA,
  };
}

test.each([
  ['icon', config.icon, 1024, false],
  ['adaptive icon', config.android.adaptiveIcon.foregroundImage, 1024, true],
  ['notification icon', notifications.icon, 96, true],
  ['splash mark', splash.image, 512, true],
  ['favicon', config.web.favicon, 96, true],
])('the %s is a square of the size and opacity that its place needs', (_, file, size, hasAlpha) => {
  expect(headerOf(file)).toEqual({ width: size, height: size, hasAlpha });
});

test('the splash follows the scheme, in the colour of the page that replaces it', () => {
  expect(config.userInterfaceStyle).toBe('automatic');
  expect(splash.backgroundColor).toBe(COLORS.light.page);
  expect(splash.dark.backgroundColor).toBe(COLORS.dark.page);
});
