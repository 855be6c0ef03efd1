// What a member feels, and what a screen reader says, when something is done or fails.
import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { openAppAs, press, renderApp, startServer, type } from '../testing/app';
import { network } from '../testing/doubles/network';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const { announceForAccessibility } = AccessibilityInfo;
const felt = () =>
  [...Haptics.impactAsync.mock.calls, ...Haptics.notificationAsync.mock.calls].flat();
const expectSaid = (text) =>
  waitFor(() => expect(announceForAccessibility).toHaveBeenCalledWith(text));

function refuse(isRefused) {
  const refusal = { status: 500, text: async () => '{"error":{"code":"internal"}}' };
  network.intercept((request, send) => (isRefused(request) ? refusal : send()));
}

let server, mina, joon;

beforeEach(async () => {
  for (const mock of [Haptics.impactAsync, Haptics.notificationAsync, announceForAccessibility]) {
    mock.mockClear();
  }
  server = await startServer();
  [mina, joon] = await server.members(2, { points: 50 });
});

test('a first message and a reply are felt', async () => {
  await openAppAs(mina, `/compose/${joon.id}`);
  await type('Your message', 'Hello');
  await press('Send for 50 points');
  await waitFor(() => expect(felt()).toEqual(['success']));

  await type('Message', 'Are you there?');
  await press('Send');
  expect(felt()).toEqual(['light', 'success']);
});

test('a favorite is felt, and its failure is felt and said', async () => {
  const roomId = await mina.openRoom(joon);
  await openAppAs(mina, `/room/${roomId}`);
  refuse(({ method }) => method === 'PATCH');
  await press('Chat menu');
  await press('Favorite');

  await expectSaid('Something went wrong. Try again.');
  expect(felt()).toEqual(['light', 'error']);
});

test('a purchase is felt and said', async () => {
  await openAppAs(mina, '/shop');
  await press('Buy 100 points for ₩2,200');
  await press('Buy');

  await expectSaid('100 points added');
  expect(felt()).toEqual(['light', 'success']);
});

test('a fault in a form is felt and said', async () => {
  await renderApp('/sign-in');
  await type('Email', mina.email);
  await press('Sign in');

  await expectSaid('Enter your password.');
  expect(felt()).toEqual(['error']);
});

test('a refused first message is felt and said', async () => {
  await openAppAs(mina, `/compose/${joon.id}`);
  await type('Your message', 'Hello');
  refuse(({ path }) => path === '/rooms/first');
  await press('Send for 50 points');

  await expectSaid('We could not confirm that it was sent');
  await waitFor(() => expect(felt()).toEqual(['error']));
});

test('a list that fails to load says so', async () => {
  refuse(({ path }) => path === '/blocks');
  await openAppAs(mina, '/settings/blocked');
  await screen.findByRole('button', { name: 'Try again' });
  await expectSaid('Could not load this');
});
