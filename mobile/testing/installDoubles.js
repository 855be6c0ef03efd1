// Every native module that the app uses has its double here. A test file may still mock its own.
import 'react-native-gesture-handler/jestSetup';
import { installNetwork } from './doubles/network';

installNetwork();

// Node has these and Hermes does not, so a test must not pass by leaning on them.
for (const name of ['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => require('./doubles/datePicker'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(390, 80),
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('./doubles/fileSystem'));
jest.mock('expo-image-manipulator', () => require('./doubles/imageManipulator'));
jest.mock('expo-image-picker', () => require('./doubles/imagePicker'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `profilechat://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-network', () => require('./doubles/network').expoNetwork);
jest.mock('expo-notifications', () => require('./doubles/notifications').expoNotifications);
jest.mock(
  'expo-screen-capture/build/ExpoScreenCapture',
  () => require('./doubles/screenCapture').nativeScreenCapture,
);
jest.mock('expo-secure-store', () => require('./doubles/secureStore').expoSecureStore);
jest.mock('react-native-keyboard-controller', () => require('./doubles/keyboardController'));
jest.mock('react-native-pager-view', () => require('react-native').View);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
