import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useSession } from '../../features/session/useSession';
import { openAppAs, press, renderApp, type, waitForPath } from '../../testing/app';
import { moveAppTo } from '../../testing/appState';
import {
  mountedContent,
  openEveryOverlay,
  prepareTour,
  visitEveryRoute,
} from '../../testing/captureTour';
import { phoneWindow } from '../../testing/doubles/screenCapture';

const EXPLANATION = 'Screenshot protection is not on yet';
const TOUR_NAME = {
  android: 'Acceptance check 11: Screen capture prevented',
  ios: 'capture blocking is on first and stays on, on every route and under every overlay',
}[process.env.EXPO_OS];

function refuseBlocking() {
  phoneWindow.onBlock = () => Promise.reject(new Error('The window is not attached yet'));
}

function allowBlocking() {
  phoneWindow.onBlock = null;
}

test(TOUR_NAME, async () => {
  const tour = await prepareTour();
  let letBlockingStart;
  phoneWindow.onBlock = () => new Promise((resolve) => (letBlockingStart = resolve));

  await renderApp();
  expect(mountedContent()).toEqual([]);
  allowBlocking();
  await act(async () => letBlockingStart());

  await visitEveryRoute(tour);
  await openEveryOverlay(tour);

  await act(async () => useSession.getState().signOut());
  await waitForPath('/welcome');
  screen.unmount();
  expect(phoneWindow).toMatchObject({ isSecure: true, wasReleased: false });
});

test('while blocking fails no content is drawn, the reason is, and the app keeps trying', async () => {
  const { member } = await prepareTour();
  refuseBlocking();
  await openAppAs(member);

  await screen.findByText(EXPLANATION);
  expect(screen.queryByText('Bora', { includeHiddenElements: true })).toBeNull();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);

  allowBlocking();
  await screen.findByText('Bora');
  expect(screen.queryByText(EXPLANATION)).toBeNull();
});

test('a link that opens the app still leads to its screen once blocking holds', async () => {
  refuseBlocking();
  await renderApp('/sign-up');
  allowBlocking();
  await screen.findByLabelText('Email');
  await waitForPath('/sign-up');
});

test('a window that the system replaced is protected before it shows anything', async () => {
  await renderApp();
  screen.unmount();
  phoneWindow.replace();
  refuseBlocking();

  await renderApp();
  expect(mountedContent()).toEqual([]);

  allowBlocking();
  await waitFor(() => expect(mountedContent().length).toBeGreaterThan(0));
  expect(phoneWindow.isSecure).toBe(true);
});

test('a failure on returning to the app covers the room, and keeps what was typed', async () => {
  const { member, roomId } = await prepareTour();
  await openAppAs(member, `/room/${roomId}`);
  await screen.findByText('Only for you');
  await type('Message', 'Half a thought');

  refuseBlocking();
  await moveAppTo('background');
  await moveAppTo('active');
  expect(screen.queryByText('Only for you')).toBeNull();

  allowBlocking();
  await screen.findByText('Only for you');
  expect(screen.getByDisplayValue('Half a thought')).toBeTruthy();
});

test("a chat's photos stay off the disk, in the room and in the viewer", async () => {
  const { member, roomId } = await prepareTour();
  const { items } = await member.read(`/rooms/${roomId}/messages`);
  const cachePolicies = () =>
    screen
      .UNSAFE_getAllByType(Image)
      .filter(({ props }) => props.source.cacheKey?.startsWith(items.at(-1).photo.id))
      .map(({ props }) => props.cachePolicy);
  await openAppAs(member, `/room/${roomId}`);
  await press(/Covered photo/);
  await press(/^Bora.*Photo|^Photo/);

  await screen.findByLabelText('Photo viewer');
  expect(new Set(cachePolicies())).toEqual(new Set(['memory']));
});
