import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, configure } from '@testing-library/react-native/pure';
import { AppState } from 'react-native';
import { useSession } from '../features/session/useSession';
import { useConnectivity } from '../services/connectivity';
import { i18n } from '../services/i18n';
import { emptyStorage } from './doubles/fileSystem';
import { picker } from './doubles/imagePicker';
import { network } from './doubles/network';
import { notifications } from './doubles/notifications';
import { phoneWindow } from './doubles/screenCapture';
import { keychain } from './doubles/secureStore';
import { stopServers } from './server';

configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive when they will, so state changes outside act() by design.
const printError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act(')) printError(message, ...details);
};

beforeEach(async () => {
  AppState.currentState = 'active';
  emptyStorage();
  keychain.clear();
  notifications.reset();
  phoneWindow.reset();
  picker.willChoose();
  picker.setPermitted(true);
  network.intercept(null);
  network.setConnected(true);
  useConnectivity.setState({ serverReachable: true });
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

afterEach(async () => {
  jest.useRealTimers();
  await cleanupAsync();
  // Answered here, or the app would go on asking this test's server during the next test.
  network.intercept(async ({ path }) => {
    if (path !== '/auth/sign-out') throw new Error('The test has ended');
    return { status: 204, text: async () => '' };
  });
  network.setConnected(true);
  await act(async () => {
    useSession.getState().signOut();
    useSession.getState().dismissSignOutNotice();
  });
  // In the background and with no network, nothing is left polling for the server.
  AppState.currentState = 'background';
  network.setConnected(false);
  await stopServers();
});
