import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { sessionToken } from '../../services/api';
import { openAppAs, press, signIn, startServer, waitForPath } from '../../testing/app';
import { network } from '../../testing/doubles/network';
import { notifications } from '../../testing/doubles/notifications';
import { blockMember } from '../blocks/blockMember';
import { useSession } from './useSession';

let server, first, next;

beforeEach(async () => {
  server = await startServer();
  [first, next] = await server.members(2);
});

const signOut = () => act(async () => useSession.getState().signOut());

const expectPushesFor = (members) =>
  waitFor(async () => {
    const devices = await server.rows('deviceTokens');
    expect(devices.map(({ memberId }) => memberId)).toEqual(members.map(({ id }) => id));
  });

test('signing out offline ends the session and its pushes once the network is back', async () => {
  notifications.granted = true;
  await openAppAs(first);
  await expectPushesFor([first]);
  const sameToken = server.client(sessionToken());

  network.setConnected(false);
  await signOut();
  network.setConnected(true);
  await expectPushesFor([]);
  expect((await sameToken.get('/me')).status).toBe(401);
});

test('a member with push off still takes the phone over from one who only closed the app', async () => {
  notifications.granted = true;
  await first.put('/me/device-token', { token: notifications.token, platform: 'ios' });
  await next.patch('/me/settings', { pushOn: false });

  await openAppAs(next);
  await expectPushesFor([next]);
});

test("a switch that was waiting to be saved never changes the next member's settings", async () => {
  await openAppAs(first, '/my');
  const saves = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  network.intercept(async ({ path }, send) => {
    if (path === '/me/settings' && saves.push(path) === 1) await held;
    return send();
  });
  await press(/^Read receipts/, 'switch');
  await press(/^Read receipts/, 'switch');

  await signOut();
  await signIn(next);
  await waitForPath('/profiles');
  await act(async () => release());
  await screen.findByText(first.nickname);
  await next.read('/me');
  expect(saves).toHaveLength(1);
  expect(screen.queryByText(/signed out/)).toBeNull();
});

test('a question about blocking that is still loading is not put to whoever comes next', async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  // Without the list of rooms, blocking first asks the server whether the pair has one.
  network.intercept(async ({ path }, send) => {
    if (path === '/rooms' || path.startsWith('/profiles/')) await held;
    return send();
  });
  await openAppAs(first);
  const blocking = blockMember({ id: next.id, nickname: next.nickname });
  await screen.findByText(`Block ${next.nickname}?`);

  await signOut();
  await act(async () => release());
  expect(await blocking).toBe(false);
  expect(screen.queryByText(new RegExp(next.nickname))).toBeNull();
});

test('signing out removes the photos that a closed form left behind', async () => {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create();
  new File(folder, 'private.jpg').write('bytes');
  await openAppAs(first);

  await signOut();
  expect(folder.exists).toBe(false);
});
