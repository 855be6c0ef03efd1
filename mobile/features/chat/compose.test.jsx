import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { closeAllOverlays } from '../../components/overlays/OverlayHost';
import { Avatar } from '../../components/photos/Avatar';
import { reportTokenRefused, sessionToken } from '../../services/api';
import { i18n } from '../../services/i18n';
import { memberStorage } from '../../services/memberStorage';
import {
  navigate,
  openAppAs,
  press,
  signIn,
  startServer,
  type,
  waitForPath,
} from '../../testing/app';
import { makePicture, picker } from '../../testing/doubles/imagePicker';
import { network } from '../../testing/doubles/network';
import { useSession } from '../session/useSession';
import { currentChat } from './chatSession';

const SEND = 'Send for 50 points';
const QUOTE = /^50 points for the first message/;

async function minaWritesToJoon({ aboutPost = false } = {}) {
  const server = await startServer();
  const mina = await server.member({ points: 120 });
  const joon = await server.member({ nickname: 'Joon' });
  const post = aboutPost ? await joon.publish({ text: 'A walk by the river' }) : null;
  await openAppAs(mina, `/compose/${joon.id}${post ? `?postId=${post.id}` : ''}`);
  await type('Your message', 'Where is that?');
  return { server, mina, joon, post };
}

async function expectRoomOpenedFor50(mina) {
  await screen.findByLabelText(/^You: Where is that\?/);
  const { items } = await mina.read('/rooms');
  await waitForPath(`/room/${items[0].id}`);
  await waitFor(() => expect(useSession.getState().me.pointBalance).toBe(70));
  expect([items.length, await mina.balance()]).toEqual([1, 70]);
  return items[0];
}

test("a first message about a post quotes it and records it as the room's origin", async () => {
  const { mina, post } = await minaWritesToJoon({ aboutPost: true });
  await screen.findByText('A walk by the river');
  await press(SEND);
  const room = await expectRoomOpenedFor50(mina);
  expect([room.originType, room.originPostId]).toEqual(['post', post.id]);
});

test('when the post is deleted meanwhile, the message can still be sent without it', async () => {
  const { mina, joon, post } = await minaWritesToJoon({ aboutPost: true });
  await joon.delete(`/posts/${post.id}`);
  await press(SEND);
  await screen.findByText('No points were used.');
  await waitFor(() => expect(screen.queryByText('A walk by the river')).toBeNull());

  await press(SEND);
  expect((await expectRoomOpenedFor50(mina)).originType).toBe('profile');
});

test('when the response is lost, the room opens by itself and 50 are charged once', async () => {
  const { mina } = await minaWritesToJoon();
  network.intercept(async ({ path }, send) => {
    const response = await send();
    if (path === '/rooms/first') throw new Error('Lost on the way back');
    return response;
  });
  await press(SEND);
  await expectRoomOpenedFor50(mina);
});

test('nothing is charged when the recipient has blocked the sender meanwhile', async () => {
  const { mina, joon } = await minaWritesToJoon();
  await joon.put(`/blocks/${mina.id}`, {});
  await press(SEND);
  await screen.findByText('This member cannot be messaged');
  expect(await mina.balance()).toBe(120);
});

test('a member who is suspended while writing sees until when, and cannot send', async () => {
  const { server, mina } = await minaWritesToJoon();
  await server.suspend(mina, Date.parse('2099-03-15T12:00:00Z'));
  await screen.findByText(/suspended until March 1\d, 2099/);
  expect(screen.getByRole('button', { name: SEND })).toBeDisabled();
});

test('a draft left in Compose waits in the room that the recipient opens later', async () => {
  const { server, mina, joon } = await minaWritesToJoon();
  await press('Back');
  await server.grant(joon, 50);
  await navigate(`/room/${await joon.openRoom(mina, { text: 'Hello first' })}`);

  await screen.findByText('Hello first');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Where is that?');
  expect(await mina.balance()).toBe(120);
});

test('a screened first message names the part to change, stays as typed and costs nothing', async () => {
  const { mina } = await minaWritesToJoon();
  await type('Your message', '야 씨발 안녕');
  await press(SEND);
  await screen.findByText(/씨발.* cannot be used here/);
  expect(screen.getByText('No points were used.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('야 씨발 안녕');
  expect(await mina.balance()).toBe(120);

  await type('Your message', 'Where is that?');
  await press(SEND);
  await expectRoomOpenedFor50(mina);
});

test('on a break, Send and Message first offer to come back', async () => {
  const { mina, joon } = await minaWritesToJoon();
  await mina.patch('/me/settings', { paused: true });
  await waitFor(() => expect(useSession.getState().me.paused).toBe(true));
  await press(SEND);
  await press(i18n.t('settings.break.stay'));
  expect(await mina.balance()).toBe(120);

  await navigate(`/profile/${joon.id}`);
  await press('Message');
  await press(i18n.t('settings.break.comeBack'));
  await waitForPath(`/compose/${joon.id}`);
  await press(SEND);
  await expectRoomOpenedFor50(mina);
});

test('a draft outlasts an expired session for its member alone, and goes at sign-out', async () => {
  const { server, mina, joon } = await minaWritesToJoon();
  const draftText = () => currentChat().firstMessages.draftOf(joon.id).text;
  const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await stored()).toContain('Where is that?'));
  act(() => reportTokenRefused(sessionToken()));

  await signIn(await server.member());
  expect(draftText()).toBe('');
  await signIn(mina);
  await waitFor(() => expect(draftText()).toBe('Where is that?'));

  await act(async () => useSession.getState().signOut());
  await waitFor(async () => expect(await stored()).not.toContain('Where is that?'));
});

/** Holds a first message on its way to the server. Gives the function that lets it go on. */
function slowFirstMessage() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  network.intercept(({ path }, send) => (path === '/rooms/first' ? held.then(send) : send()));
  return () => act(async () => release());
}

async function backDuringFirstMessage() {
  const server = await startServer();
  const mina = await server.member({ points: 120 });
  const joon = await server.member({ nickname: 'Joon' });
  await openAppAs(mina, `/profile/${joon.id}`);
  await press('Message');
  await type('Your message', 'Slow');
  const release = slowFirstMessage();
  await press(SEND);
  await press('Back');
  await screen.findByText(QUOTE);
  return { mina, joon, release };
}

test('after Back during a slow first message, the charge is told and no longer quoted', async () => {
  const { joon, release } = await backDuringFirstMessage();
  await release();
  await screen.findByText(/^Sent to Joon for 50 points$/);
  await waitFor(() => expect(screen.queryByText(QUOTE)).toBeNull());
  await waitForPath(`/profile/${joon.id}`);
});

test('after Back during a slow first message, a failure is told', async () => {
  const { mina, joon, release } = await backDuringFirstMessage();
  await joon.put(`/blocks/${mina.id}`, {});
  await release();
  await screen.findByText(/^Not sent to Joon\. No points were used/);
  expect(await mina.balance()).toBe(120);
});

test("Chats shows a partner's new nickname and photo when they write", async () => {
  const server = await startServer();
  const mina = await server.member();
  const joon = await server.member({ nickname: 'Joon', points: 50 });
  const roomId = await joon.openRoom(mina);
  await openAppAs(mina, '/chats');
  await screen.findByLabelText(/^Joon, .*Hello/);

  const photo = await joon.upload('profile');
  await joon.put('/me/profile', { ...joon.profile, nickname: 'Junho', photoIds: [photo.id] });
  await (await joon.connect()).say(roomId, 'It is me');
  const row = await screen.findByLabelText(/^Junho, .*It is me/);
  expect(within(row).UNSAFE_getByType(Avatar.type).props.photo.id).toBe(photo.id);
});

test('a photo taken while Android had ended the app is sent to its room only on a yes', async () => {
  const server = await startServer();
  const mina = await server.member({ points: 100 });
  const [roomId, otherId] = [
    await mina.openRoom(await server.member()),
    await mina.openRoom(await server.member()),
  ];
  const photosSent = async () =>
    (await server.rows('messages')).filter(({ kind }) => kind === 'photo');
  await memberStorage(mina.id).write('openPicker', { purpose: `room:${roomId}`, source: 'camera' });
  picker.keepsPending(await makePicture());

  await openAppAs(mina, `/room/${otherId}`);
  await screen.findByLabelText(/^You: Hello/);
  expect(screen.queryByText('Send this photo?')).toBeNull();
  await navigate(`/room/${roomId}`);
  await screen.findByText('Send this photo?');
  act(closeAllOverlays);
  await press('Back');
  expect(await photosSent()).toEqual([]);

  await navigate(`/room/${roomId}`);
  await press('Send photo');
  await waitFor(async () => expect(await photosSent()).toMatchObject([{ roomId }]));
});
