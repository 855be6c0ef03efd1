// Jest's global set-up. Compiles global.css for a phone as Metro does, once for the whole run.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const tailwind = require('tailwindcss');
const { NATIVEWIND_OPTIONS } = require('../nativewind.config');

const inApp = (file) => path.join(__dirname, '..', file);

module.exports = async function compileStyles() {
  // Without a platform, NativeWind's preset is the web's.
  process.env.NATIVEWIND_OS = 'android';
  const from = inApp(NATIVEWIND_OPTIONS.input);
  const compiler = postcss([tailwind(inApp('tailwind.config.js'))]);
  const { css } = await compiler.process(readFileSync(from), { from });
  const options = { ...cssToReactNativeRuntimeOptions, ...NATIVEWIND_OPTIONS };
  mkdirSync(inApp('dist'), { recursive: true });
  writeFileSync(inApp('dist/styles.json'), JSON.stringify(cssToReactNativeRuntime(css, options)));
};
