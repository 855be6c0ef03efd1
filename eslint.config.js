import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import { privacyRules } from './scripts/privacy-rules.js';

/** A server feature imports only from the layers before its own. */
const SERVER_LAYERS = [
  ['platform'],
  ['screening'],
  ['members'],
  ['mail', 'photos', 'points'],
  ['profiles', 'board'],
  ['chat'],
  ['reports', 'deletion', 'push'],
  ['journal'],
  ['pages'],
  ['demo', 'operator'],
];
const APP_LAYERS = [['constants'], ['services'], ['hooks'], ['components'], ['features'], ['app']];
/** An app feature does the same. */
const APP_FEATURE_LAYERS = [
  ['session', 'about', 'crashes', 'photos'],
  ['auth', 'blocks', 'points'],
  ['reports'],
  ['chat'],
  ['board'],
  ['profiles'],
  ['push', 'moderation', 'deletion'],
  ['settings', 'onboarding'],
];
const TESTS = ['**/*.test.*', '**/testing/**'];

function layerZones(root, layers) {
  return layers.flatMap((layer, depth) =>
    layer.flatMap((folder) => {
      const outOfReach = layers
        .slice(depth)
        .flat()
        .filter((other) => other !== folder);
      return outOfReach.map((other) => ({ target: `${root}/${folder}`, from: `${root}/${other}` }));
    }),
  );
}

const zones = [
  ...layerZones('server', SERVER_LAYERS),
  ...layerZones('mobile', APP_LAYERS),
  ...layerZones('mobile/features', APP_FEATURE_LAYERS),
  { target: 'contract', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
];

export default [
  {
    ignores: [
      'data',
      'web-build',
      'test-results',
      'screenshots',
      'mobile/dist',
      '**/.expo',
      '**/.cache',
    ],
  },
  js.configs.recommended,
  ...expo.map((config) => ({ files: ['mobile/**/*.{js,jsx}'], ...config })),
  {
    ignores: ['mobile/**'],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
  },
  {
    files: ['**/*.{js,jsx}'],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{js,jsx}'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  ...privacyRules(TESTS),
  {
    files: ['mobile/**/*.test.*', 'mobile/**/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
