// ESLint rules that keep the app's content inside its protected window and on the phone.
const OWN_WINDOW = 'It draws outside the window where captures are blocked: use showOverlay.';
const LEAVES_THE_APP = "The app offers no way to save or share members' photos, or a whole chat.";

const RESTRICTED_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['ActionSheetIOS', 'Alert', 'Modal', 'ToastAndroid'],
    message: OWN_WINDOW,
  },
  { name: 'react-native', importNames: ['Clipboard', 'Share'], message: LEAVES_THE_APP },
  { name: 'react-native-screens', importNames: ['FullWindowOverlay'], message: OWN_WINDOW },
  {
    name: '@expo/react-native-action-sheet',
    importNames: ['connectActionSheet', 'useActionSheet'],
    message: OWN_WINDOW,
  },
  ...['expo-media-library', 'expo-print', 'expo-sharing', 'react-native-view-shot'].map((name) => ({
    name,
    message: LEAVES_THE_APP,
  })),
  {
    name: 'expo-clipboard',
    allowImportNames: ['setStringAsync'],
    message:
      'The app may copy the text of one message. It copies no photo, and reads no clipboard.',
  },
  {
    name: 'expo-screen-capture',
    allowImportNames: [
      'addScreenshotListener',
      'enableAppSwitcherProtectionAsync',
      'preventScreenCaptureAsync',
    ],
    message: 'Capture blocking is never released, which the hook would do as it unmounts.',
  },
];

const RESTRICTED_SYNTAX = [
  {
    selector: 'JSXAttribute[name.name="maxLength"], Property[key.name="maxLength"]',
    message: 'It breaks a Hangul syllable that is being composed: give TextField a rule.',
  },
  {
    selector: 'Property[key.name="presentation"][value.value!="card"]',
    message: 'On iOS a native modal lies above the covers for recordings and the app switcher.',
  },
  {
    selector: 'Property[key.name="useModal"], JSXAttribute[name.name="useModal"]',
    message: OWN_WINDOW,
  },
  {
    selector:
      'JSXOpeningElement[name.name="ActionSheetProvider"]:not(:has([name.name="useCustomActionSheet"]))',
    message: OWN_WINDOW,
  },
  {
    selector: 'Identifier[name="getExpoPushTokenAsync"]',
    message: "It registers the phone with Expo's service: use getDevicePushTokenAsync.",
  },
];

const restrict = (names, message) => names.map((name) => ({ name, message }));
const DIALOG_GLOBALS = restrict(['alert', 'confirm', 'prompt'], OWN_WINDOW);
const NETWORK_GLOBALS = restrict(
  ['fetch', 'WebSocket', 'XMLHttpRequest'],
  'Only services/ reaches the network: use its API client.',
);

export function privacyRules(tests) {
  const files = ['mobile/**/*.{js,jsx}'];
  return [
    {
      files,
      ignores: tests,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: RESTRICTED_IMPORTS,
            patterns: [{ group: ['react-native/Libraries/*'], message: 'Import react-native.' }],
          },
        ],
        'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
        'no-restricted-globals': ['error', ...DIALOG_GLOBALS],
      },
    },
    {
      files,
      // A browser reads its own blob: addresses with fetch.
      ignores: [...tests, 'mobile/services/**', 'mobile/features/**/*.web.js'],
      rules: { 'no-restricted-globals': ['error', ...DIALOG_GLOBALS, ...NETWORK_GLOBALS] },
    },
  ];
}
