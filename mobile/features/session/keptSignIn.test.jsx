import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { sessionToken, setApiSession } from '../../services/api';
import { currentPath, press, renderApp, signIn, startServer, waitForPath } from '../../testing/app';
import { network } from '../../testing/doubles/network';
import { notifications } from '../../testing/doubles/notifications';
import { keychain } from '../../testing/doubles/secureStore';
import { useSession } from './useSession';

let server, member;

beforeEach(async () => {
  server = await startServer();
  member = await server.member();
});

/** Signs in with the box ticked, and gives the device key. */
async function stayIn() {
  await signIn({ ...member, keepSignedIn: true });
  await waitFor(() => expect(keychain.size).toBe(1));
  return JSON.parse(keychain.get('deviceKey').value).deviceKey;
}

/** Memory is lost, and storage stays. */
function closeApp() {
  setApiSession(null);
  act(() => useSession.setState({ me: null }));
}

async function isAccepted(deviceKey) {
  return (await server.client().post('/auth/resume', { deviceKey })).status === 200;
}

test('the key is kept only in the keychain, and a reinstall drops it', async () => {
  const deviceKey = await stayIn();
  expect(keychain.get('deviceKey').options.keychainAccessible).toMatch(/this device only/);
  const plain = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plain).not.toContain(deviceKey);
  expect(plain + keychain.get('deviceKey').value).not.toContain(sessionToken());

  closeApp();
  await AsyncStorage.clear();
  await renderApp();
  await waitForPath('/welcome');
  expect(keychain.size).toBe(0);
});

test("an offline launch keeps the key, resumes by itself and opens a notification's room", async () => {
  const partner = await server.member({ points: 50 });
  const roomId = await partner.openRoom(member, { text: 'Knock knock' });
  await stayIn();
  closeApp();
  network.setConnected(false);
  notifications.tap({ type: 'message', roomId });

  await renderApp();
  await screen.findByText('Offline');
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  network.setConnected(true);

  await screen.findByText('Knock knock');
  expect(currentPath()).toBe(`/room/${roomId}`);
});

test('a refused key leads to Welcome, which says so, and is dropped', async () => {
  await stayIn();
  closeApp();
  await member.put('/me/password', { current: member.password, next: 'another password' });
  await renderApp();
  await screen.findByText('Your session has ended');
  await waitFor(() => expect(keychain.size).toBe(0));
});

test('signing out offline forgets the email, and the next launch ends the key', async () => {
  const deviceKey = await stayIn();
  closeApp();
  network.setConnected(false);
  await renderApp();
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await waitForPath('/welcome');
  expect(await AsyncStorage.getItem('rememberedEmail')).toBeNull();
  screen.unmount();
  expect(await isAccepted(deviceKey)).toBe(true);

  network.setConnected(true);
  await renderApp();
  await waitFor(() => expect(keychain.size).toBe(0));
  expect(await isAccepted(deviceKey)).toBe(false);
  expect(currentPath()).toBe('/welcome');
});

test('a link that arrives while signed out opens its room after signing in', async () => {
  const partner = await server.member({ points: 50 });
  const roomId = await partner.openRoom(member);
  const listeners = [];
  Linking.addEventListener.mockImplementation((_event, listener) => {
    listeners.push(listener);
    return { remove() {} };
  });
  await renderApp('/sign-in');
  listeners.forEach((listener) => listener({ url: `profilechat://room/${roomId}` }));

  await signIn(member);
  await screen.findByText('Hello');
  expect(currentPath()).toBe(`/room/${roomId}`);
  await press('Back');
  await waitForPath('/profiles');
});
