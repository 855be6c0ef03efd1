import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  currentPath,
  navigate,
  openAppAs,
  press,
  renderApp,
  signIn,
  startServer,
  waitForPath,
} from '../../testing/app';
import { moveAppTo } from '../../testing/appState';
import { network } from '../../testing/doubles/network';
import { notifications } from '../../testing/doubles/notifications';
import { i18n } from '../../services/i18n';
import { useSession } from '../session/useSession';

let server, member, roomId;

beforeEach(async () => {
  server = await startServer();
  member = await server.member();
  roomId = await (await server.member({ points: 50 })).openRoom(member, { text: 'Knock knock' });
});

const expectTokens = (tokens) =>
  waitFor(async () => {
    const rows = await server.rows('deviceTokens');
    expect(rows.map(({ token, platform }) => [token, platform])).toEqual(
      tokens.map((token) => [token, process.env.EXPO_OS]),
    );
  });
const signOut = () => act(async () => useSession.getState().signOut());

test('permission is first asked for among chats, and the token lasts until sign-out', async () => {
  Object.assign(notifications, { canAskAgain: true, willAllow: true });
  await openAppAs(member);
  await screen.findByText('Filters are free');
  expect(notifications.prompts).toBe(0);

  await navigate('/chats');
  await expectTokens(['device-token']);
  notifications.changeToken('renewed-token');
  await expectTokens(['renewed-token']);

  await act(() => i18n.changeLanguage('ko'));
  await waitFor(async () => expect((await server.rows('deviceTokens'))[0].language).toBe('ko'));

  notifications.tray = ['New message'];
  expect(notifications.badge).toBe(1);
  await signOut();
  await expectTokens([]);
  expect([notifications.tray, notifications.badge]).toEqual([[], 0]);
});

test('after a sign-out that never reached the server, the next launch ends the pushes', async () => {
  notifications.granted = true;
  await openAppAs(member);
  await expectTokens(['device-token']);
  const refuse = (paths) =>
    network.intercept(({ path }, send) =>
      paths.includes(path) ? { status: 500, text: async () => '' } : send(),
    );
  refuse(['/auth/sign-out', '/push/stop']);
  await signOut();
  await cleanupAsync();
  await expectTokens(['device-token']);

  // The session's token went with the closed app, so nobody can ask for that sign-out again.
  refuse(['/auth/sign-out']);
  await renderApp();
  await expectTokens([]);
});

test('after a refusal chat works, and only a tap on My asks again', async () => {
  notifications.canAskAgain = true;
  await openAppAs(member, '/chats');
  await waitFor(() => expect(notifications.prompts).toBe(1));
  await navigate('/my');
  await navigate(`/room/${roomId}`);
  await screen.findByText('Knock knock');
  expect(notifications.prompts).toBe(1);

  notifications.willAllow = true;
  await navigate('/my');
  await press('Allow notifications');
  await expectTokens(['device-token']);
});

test("My leads to the phone's settings, and notices a permission given there", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openAppAs(member, '/my');
  await press('Open phone settings');
  expect(openSettings).toHaveBeenCalled();

  notifications.granted = true;
  await moveAppTo('active');
  await expectTokens(['device-token']);
  expect(screen.queryByText('Open phone settings')).toBeNull();
});

test('the switch on My is saved, and while it is off nothing is asked', async () => {
  notifications.canAskAgain = true;
  await openAppAs(member, '/my');
  await press('Notifications', 'switch');
  await waitFor(() => expect(useSession.getState().me.pushOn).toBe(false));
  expect((await member.read('/me')).pushOn).toBe(false);

  await navigate('/chats');
  await screen.findByText('Knock knock');
  expect(notifications.prompts).toBe(0);
});

test('a token that found no connection is registered when it returns', async () => {
  notifications.granted = true;
  await signIn(member);
  network.setConnected(false);
  await renderApp();
  await expectTokens([]);

  network.setConnected(true);
  await expectTokens(['device-token']);
});

test('a build where push is not set up still works', async () => {
  Object.assign(notifications, { granted: true, token: null });
  await openAppAs(member, `/room/${roomId}`);
  await screen.findByText('Knock knock');
  await expectTokens([]);
});

test('nothing is shown while the app is in the foreground', async () => {
  await renderApp();
  const behaviour = await notifications.handleInForeground();
  expect(new Set(Object.values(behaviour))).toEqual(new Set([false]));
});

test('a tapped notification opens its room after sign-in, and only once', async () => {
  notifications.tap({ type: 'message', roomId });
  await renderApp('/sign-in');

  await signIn(member);
  await screen.findByText('Knock knock');
  expect(currentPath()).toBe(`/room/${roomId}`);
  await press('Back');
  await waitForPath('/profiles');

  await signOut();
  await signIn(member);
  await screen.findByText('Filters are free');
  expect(currentPath()).toBe('/profiles');
});

test('while signed in, a tap opens the room at once and other payloads do nothing', async () => {
  await openAppAs(member, '/my');
  for (const payload of [undefined, { type: 'other', roomId }, { type: 'message' }]) {
    await act(async () => notifications.tap(payload));
  }
  expect(currentPath()).toBe('/my');

  await act(async () => notifications.tap({ type: 'message', roomId }));
  await waitForPath(`/room/${roomId}`);
});
