import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { ME, ROOM, startChat } from '../testing/chatOnEchoSocket';
import { undeliveredReason } from '../wording';
import { createOutboxStorage } from './outboxStorage';

const TEXT = {
  roomId: ROOM,
  clientId: 't',
  queuedAt: 2,
  status: 'sending',
  kind: 'text',
  text: '안녕',
};
const PHOTO = { roomId: ROOM, clientId: 'p', queuedAt: 1, status: 'sending', kind: 'photo' };
const SIZE = { width: 3, height: 4 };

const contentOf = async ({ localPhoto }) => String(await new File(localPhoto.uri).bytes());

/** The keys, JSON and files of release 1.1.0. */
async function storeAs110(memberId) {
  const folder = new Directory(Paths.document, 'outbox', memberId);
  folder.create({ intermediates: true });
  new File(folder, 'picked.jpg').write(`Photo of ${memberId}`);
  const photo = { ...PHOTO, localPhoto: { uri: 'picked.jpg', ...SIZE } };
  await AsyncStorage.setItem(`outbox:${memberId}:p`, JSON.stringify(photo));
  await AsyncStorage.setItem(`outbox:${memberId}:t`, JSON.stringify(TEXT));
}

/** iOS backs up the documents, and either system may empty the cache. */
function expectOutOfBackupsAndEmptyCache() {
  if (Platform.OS === 'ios') expect(Paths.document.list()).toEqual([]);
  for (const entry of Paths.cache.list()) entry.delete();
}

test("every member's outbox from 1.1.0 opens whole, and its photos leave the backup", async () => {
  await Promise.all([storeAs110(ME), storeAs110('other')]);
  await createOutboxStorage(ME).load();
  expectOutOfBackupsAndEmptyCache();

  for (const memberId of [ME, 'other']) {
    const entries = await createOutboxStorage(memberId).load();
    expect(entries).toEqual([{ ...PHOTO, localPhoto: { uri: expect.any(String), ...SIZE } }, TEXT]);
    expect(await contentOf(entries[0])).toBe(`Photo of ${memberId}`);
  }
});

test('a migration that cannot write loses no photo', async () => {
  await storeAs110(ME);
  const { setItem } = AsyncStorage;
  AsyncStorage.setItem = () => Promise.reject(new Error('The disk is full'));
  const [photo] = await createOutboxStorage(ME).load();
  AsyncStorage.setItem = setItem;
  expect(await contentOf(photo)).toBe(`Photo of ${ME}`);
});

test('an unsent photo is in no backup, and outlives the cache', async () => {
  const storage = createOutboxStorage(ME);
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('A photo');
  await storage.keep({ ...PHOTO, localPhoto: storage.adoptPhoto({ uri: picked.uri, ...SIZE }) });
  expectOutOfBackupsAndEmptyCache();
  const [photo] = await storage.load();
  expect(await contentOf(photo)).toBe('A photo');
});

test('a photo that the app was closed on before its resizing says so, and holds nothing back', async () => {
  const storage = { ...createOutboxStorage(ME), read: async () => null };
  const closed = await startChat({ storage });
  closed.chat.outbox.reservePhoto(ROOM);
  closed.chat.outbox.sendText(ROOM, 'Look');
  closed.chat.stop();

  const { socket, queue } = await startChat({ storage });
  expect(queue().map(undeliveredReason)).toEqual([expect.stringMatching(/choose it again/)]);
  expect(socket.stored).toMatchObject([{ text: 'Look' }]);
});

test('entries that cannot be read hide no other', async () => {
  const damaged = ['{"roomId":', 'null', '7', '{}', JSON.stringify(PHOTO)];
  for (const [index, json] of damaged.entries()) {
    await AsyncStorage.setItem(`outbox:${ME}:${index}`, json);
  }
  await AsyncStorage.setItem(`outbox:${ME}:t`, JSON.stringify(TEXT));
  const storage = { ...createOutboxStorage(ME), read: async () => null };
  const { socket } = await startChat({ storage });
  expect(socket.stored).toMatchObject([{ text: '안녕' }]);
});
