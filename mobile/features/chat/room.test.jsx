import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { AccessibilityInfo, AppState } from 'react-native';
import { keepMembers } from '../../services/cache/records';
import { navigate, openAppAs, press, signIn, startServer, type } from '../../testing/app';
import { makePicture, picker } from '../../testing/doubles/imagePicker';
import { network } from '../../testing/doubles/network';
import { useSession } from '../session/useSession';
import { tellOfArrival } from './arrivals';
import { countUnsentMessages, currentChat } from './chatSession';
import { unsentPhotoFolder } from './storage/unsentPhotos';
import * as wording from './wording';

const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const setAppState = (state) => act(async () => appStateListeners.forEach((hear) => hear(state)));
const findBubble = (label) => screen.findByLabelText(label);
const keptKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => /^outbox/.test(key));

async function minaInRoom() {
  const server = await startServer();
  const mina = await server.member({ nickname: 'Mina' });
  const joon = await server.member({ nickname: 'Joon', points: 50 });
  const roomId = await joon.openRoom(mina);
  const joonsSocket = await joon.connect();
  await openAppAs(mina, `/room/${roomId}`);
  await joonsSocket.next('receipt.update');
  const stored = async () =>
    (await joon.read(`/rooms/${roomId}/messages`)).items.map(({ text, kind }) => text ?? kind);
  return { server, mina, joon, roomId, joonsSocket, stored };
}

async function say(text) {
  await type('Message', text);
  await press('Send');
}

async function sendPhoto() {
  picker.willChoose(await makePicture());
  await press('Add a photo');
  await press('Choose from gallery');
  await findBubble(/^You: Photo/);
}

test('typing redraws no bubbles, and a new message only the one that it joins', async () => {
  const { roomId, joonsSocket } = await minaInRoom();
  const second = await joonsSocket.say(roomId, 'Second');
  await findBubble(/^Joon: Second/);
  await joonsSocket.next('receipt.update');
  // Every drawing of a bubble asks for its time.
  const drawings = jest.spyOn(wording, 'clockTime');

  for (const text of ['안', '안녕', '안녕하']) await type('Message', text);
  expect(drawings).not.toHaveBeenCalled();

  const third = await joonsSocket.say(roomId, 'Third');
  await findBubble(/^Joon: Third/);
  const times = [second, third].map(({ createdAt }) => Date.parse(createdAt));
  expect(new Set(drawings.mock.calls.flat())).toEqual(new Set(times));
});

test('the last syllable does not return after Send', async () => {
  const { stored } = await minaInRoom();
  await type('Message', '안녕하세요');
  const stoppedClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const sendButton = screen.getByRole('button', { name: 'Send' });
  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  fireEvent.changeText(screen.getByLabelText('Message'), '요');
  stoppedClock.mockRestore();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await findBubble(/^You: 안녕하세요, .*Sent$/);
  expect(await stored()).toEqual(['Hello', '안녕하세요']);
});

test('a message is announced, and not marked read while the phone is locked', async () => {
  const { mina, roomId, joonsSocket } = await minaInRoom();
  await setAppState('background');
  await joonsSocket.say(roomId, 'Are you there?');
  await findBubble(/^Joon: Are you there/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('New message from Joon');
  // A receipt would have gone out on the same socket before this.
  await say('From the outbox');
  await findBubble(/^You: From the outbox, .*Sent$/);
  expect((await mina.read(`/rooms/${roomId}`)).unreadCount).toBe(1);

  await setAppState('active');
  expect((await joonsSocket.next('receipt.update')).lastReadSeq).toBe(3);
});

test('an unsent photo is in private storage until its ack', async () => {
  const { mina, stored } = await minaInRoom();
  const unsentFiles = () => unsentPhotoFolder(mina.id).list();
  act(() => network.setConnected(false));
  await sendPhoto();
  const looseFiles = () => Paths.cache.list().filter(({ name }) => name !== 'outbox');
  await waitFor(() => expect([unsentFiles().length, looseFiles().length]).toEqual([1, 0]));

  act(() => network.setConnected(true));
  await waitFor(() => expect(unsentFiles()).toEqual([]));
  expect([await stored(), await keptKeys()]).toEqual([['Hello', 'photo'], []]);
});

test('an expired session keeps the outbox for that member alone', async () => {
  const { server, mina } = await minaInRoom();
  act(() => network.setConnected(false));
  await sendPhoto();
  await say('Kept');
  server.clock.advance(31 * 24 * 60 * 60 * 1000);
  act(() => network.setConnected(true));
  await waitFor(() => expect(useSession.getState().signOutNotice).toBe('expired'));

  await signIn(await server.member());
  expect([(await keptKeys()).length, countUnsentMessages()]).toEqual([2, 0]);
  await signIn(mina);
  await waitFor(async () => expect(await keptKeys()).toEqual([]));
  const texts = (await server.rows('messages')).sort((one, other) => one.seq - other.seq);
  expect(texts.map(({ text, kind }) => text ?? kind)).toEqual(['Hello', 'photo', 'Kept']);
});

test('signing out counts the unsent messages and leaves none of them on the phone', async () => {
  const { mina } = await minaInRoom();
  act(() => network.setConnected(false));
  await sendPhoto();
  await say('Never sent');
  expect(countUnsentMessages()).toBe(2);

  await act(async () => useSession.getState().signOut());
  await waitFor(async () => expect(await keptKeys()).toEqual([]));
  expect(unsentPhotoFolder(mina.id).exists).toBe(false);
});

test('a suspension refuses the queued message and closes the composer, with its date', async () => {
  const { server, mina, stored } = await minaInRoom();
  act(() => network.setConnected(false));
  await say('Too late');
  await server.suspend(mina, Date.parse('2099-03-15T12:00:00Z'));
  act(() => network.setConnected(true));

  await findBubble(/^You: Too late, .*Not sent$/);
  await waitFor(() => expect(screen.getAllByText(/until March 1\d, 2099/)).toHaveLength(2));
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await press('Remove');
  expect([screen.queryByText('Too late'), await stored()]).toEqual([null, ['Hello']]);
});

test('the composer opens by itself when a suspension ends', async () => {
  const { server, mina } = await minaInRoom();
  await server.suspend(mina, server.clock.now() + 1500);
  await screen.findByText(/suspended until/);
  expect(screen.queryByLabelText('Message')).toBeNull();

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('a follow-up that is refused names the part to change, and goes back to the composer', async () => {
  const server = await startServer();
  const joon = await server.member({ points: 50 });
  await openAppAs(joon, `/room/${await joon.openRoom(await server.member())}`);
  await say('answer me, asshole');

  await findBubble(/^You: answer me, asshole, .*Not sent$/);
  expect(screen.getAllByText(/asshole/)).toHaveLength(2);
  await press('Edit');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('answer me, asshole');
  expect(screen.queryByLabelText(/Not sent$/)).toBeNull();
});

test('a room of an adult and a teenager is read-only, says why, and still blocks', async () => {
  const server = await startServer();
  server.clock.set('2030-03-01T03:00:00Z');
  const older = await server.member({ nickname: 'Joon', birthDate: '2011-03-03', points: 50 });
  const younger = await server.member({ birthDate: '2013-06-01' });
  const roomId = await older.openRoom(younger);
  server.clock.set('2030-03-04T03:00:00Z');
  await openAppAs(younger, `/room/${roomId}`);

  await findBubble(/^Joon: Hello/);
  expect(screen.getByText(/read-only until you are both 19/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.queryByText(/New chat request|Answering is free|View profile/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Report' })).toBeEnabled();
  await press('Block');
  await screen.findByText('Block Joon?');
});

test('a room that never loaded says so above what is written offline', async () => {
  const server = await startServer();
  const mina = await server.member({ points: 50 });
  const roomId = await mina.openRoom(await server.member({ nickname: 'Joon' }));
  await openAppAs(mina, '/chats');
  await screen.findByText('Joon');
  act(() => network.setConnected(false));
  await navigate(`/room/${roomId}`);
  await say('Still there?');
  await screen.findByText('Earlier messages will load when you are back online.');

  act(() => network.setConnected(true));
  await findBubble(/^You: Hello/);
  expect(screen.queryByText(/Earlier messages/)).toBeNull();
});

test('a message of a kind that the app does not know asks for a newer app', async () => {
  const { roomId, joon } = await minaInRoom();
  const message = { id: 'new', roomId, seq: 2, senderId: joon.id, kind: 'voice', text: null };
  const createdAt = new Date().toISOString();
  act(() => currentChat().histories.addMessage({ ...message, createdAt }));

  await findBubble(/^Joon: Update the app to see this message/);
});

test('the banner of a message of an unknown kind asks for a newer app', async () => {
  const { roomId, joon } = await minaInRoom();
  await navigate('/board');
  const message = { roomId, senderId: joon.id, kind: 'voice', text: null };
  act(() => tellOfArrival(message, { needsBanner: true }));

  await screen.findByLabelText(/Joon: Update the app to see this message$/);
  expect(screen.getByTestId('message-banner')).toHaveTextContent(/Update the app/);
});

test('the row in Chats for a message of an unknown kind asks for a newer app', async () => {
  const { roomId, joon } = await minaInRoom();
  await navigate('/chats');
  act(() => network.setConnected(false));
  const message = { roomId, seq: 2, senderId: joon.id, kind: 'voice', text: null };
  act(() => {
    currentChat().rooms.addMessage({ ...message, createdAt: new Date().toISOString() });
  });

  await screen.findByLabelText(/^Joon, .*Update the app to see this message/);
});

test("a room's menu names the partner as the cache knows them", async () => {
  const { joon } = await minaInRoom();
  act(() => network.setConnected(false));
  act(() => keepMembers([{ id: joon.id, nickname: 'Renamed' }]));
  await press('Chat menu');
  await press('Block');

  await screen.findByText(/^Block .?Renamed/);
});

test('a room is checked on return, and no longer quotes a post that has gone', async () => {
  const server = await startServer();
  const mina = await server.member({ nickname: 'Mina', points: 50 });
  const joon = await server.member({ nickname: 'Joon' });
  const post = await joon.publish({ text: 'Soon gone' });
  await openAppAs(mina, `/room/${await mina.openRoom(joon, { postId: post.id })}`);
  await press(/Soon gone/);
  await server.ctx.db.updateTable('posts').set({ hidden: 1 }).execute();
  await act(async () => router.back());

  await screen.findByTestId('room-intro');
  await waitFor(() => expect(screen.queryByText('Soon gone')).toBeNull());
});

test('a hidden message keeps its place and shows none of its text', async () => {
  const { server } = await minaInRoom();
  act(() => network.setConnected(false));
  await server.ctx.db.updateTable('messages').set({ hidden: 1 }).execute();
  await server.ctx.db.updateTable('rooms').set({ revision: 1 }).execute();
  act(() => network.setConnected(true));

  await screen.findByText('This message was hidden');
  expect(screen.queryByText('Hello')).toBeNull();
});
