import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { api, reportTokenRefused, sessionToken } from '../../services/api';
import { appEvents } from '../../services/appEvents';
import { useConnectivity } from '../../services/connectivity';
import { network } from '../../testing/doubles/network';
import { startServer } from '../../testing/server';
import { useSession } from './useSession';

const session = useSession.getState;
let server, member, signedOut, stopListening;

beforeEach(async () => {
  server = await startServer();
  member = await server.member();
  await session().signIn(member);
  signedOut = jest.fn();
  stopListening = appEvents.on('signedOut', signedOut);
});
afterEach(() => stopListening());

/** Holds back the reply to the next request. Resolves, once the server has answered, with its release. */
function holdNextReply() {
  return new Promise((answered) => {
    network.intercept(async (_request, send) => {
      network.intercept(null);
      const reply = await send();
      await new Promise(answered);
      return reply;
    });
  });
}

test('only the email is kept on the device, never the token', async () => {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored).toEqual([['rememberedEmail', member.email]]);
});

test('a refused token ends the session once, as expired', async () => {
  await member.put('/me/password', { current: member.password, next: 'another password' });
  await Promise.allSettled([api.get('/me'), api.get('/profiles')]);

  expect(session()).toMatchObject({ me: null, signOutNotice: 'expired' });
  expect(signedOut.mock.calls).toEqual([[{ memberId: member.id, reason: 'expired' }]]);
});

test('signing out ends the session on the server too', async () => {
  const sameToken = server.client(sessionToken());
  session().signOut();
  expect(sessionToken()).toBeNull();
  await waitFor(async () => expect((await sameToken.get('/me')).status).toBe(401));
});

test('a reply to an ended session never reaches the next one', async () => {
  const oldToken = sessionToken();
  const holding = holdNextReply();
  const lateRequest = api.get('/me');
  const release = await holding;

  const next = await server.member();
  session().signOut();
  await session().signIn(next);
  release();
  reportTokenRefused(oldToken);

  await expect(lateRequest).rejects.toMatchObject({ code: 'session_ended' });
  expect(session().me.id).toBe(next.id);
});

test('a slow reply does not undo a newer balance', async () => {
  const holding = holdNextReply();
  const refreshing = session().refreshMe();
  const release = await holding;

  await server.grant(member, 100);
  session().setBalance(100);
  release();
  await refreshing;
  expect(session().me.pointBalance).toBe(100);
});

test('a deletion ends as deleted even when the socket is refused before the reply', async () => {
  const holding = holdNextReply();
  const deleting = session().deleteAccount('DELETE');
  const release = await holding;
  reportTokenRefused(sessionToken());
  release();
  await deleting;

  expect(signedOut.mock.calls).toEqual([[{ memberId: member.id, reason: 'deleted' }]]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the app notices by itself that the server is back, and catches up', async () => {
  await server.grant(member, 30);
  await server.pause();
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline' });
  expect(useConnectivity.getState()).toEqual({ hasNetwork: true, serverReachable: false });

  await server.resume();
  await waitFor(() => expect(session().me.pointBalance).toBe(30));
  expect(useConnectivity.getState().serverReachable).toBe(true);
});

test.each([
  [200, 'offline'],
  [401, 'internal'],
  [413, 'too_large'],
  [502, 'offline'],
])("a proxy's own page with status %i is '%s', and ends no session", async (status, code) => {
  network.intercept(async () => ({ status, text: async () => '<html>Proxy</html>' }));
  await expect(api.get('/me')).rejects.toMatchObject({ code });
  expect(session().me.id).toBe(member.id);
});

test('an unchanged member stays the same object, so that no screen is drawn again', async () => {
  await session().refreshMe();
  const { me } = session();
  await session().refreshMe();
  expect(session().me).toBe(me);
});
