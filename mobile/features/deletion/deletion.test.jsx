import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createLocalBilling } from '../../services/billing/localBilling';
import { memberStorage } from '../../services/memberStorage';
import {
  openAppAs,
  press,
  renderApp,
  signIn,
  startServer,
  type,
  waitForPath,
} from '../../testing/app';
import { Directory, File, Paths } from '../../testing/doubles/fileSystem';
import { network } from '../../testing/doubles/network';
import { loseReplyTo } from '../../testing/lostReplies';
import { currentChat } from '../chat/chatSession';
import { createOutboxStorage } from '../chat/storage/outboxStorage';
import { useSession } from '../session/useSession';
import { wipeDeletedAccounts } from './deletedAccounts';

const DELETED_NOTICE = 'Your account has been deleted';
const WORD_FIELD = 'Type DELETE to confirm';
let server, member;

beforeEach(async () => {
  server = await startServer();
  member = await server.member({ points: 1200 });
});

function pickedPhoto(name) {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write('a photo');
  return { uri: file.uri };
}

/** An unsent photo message, a photo left in a form, a draft, and a purchase that was never finished. */
async function leaveTracesOf(owner) {
  const outbox = createOutboxStorage(owner.id);
  await outbox.keep({ clientId: 'unsent', localPhoto: outbox.adoptPhoto(pickedPhoto('a.jpg')) });
  pickedPhoto('b.jpg');
  await memberStorage(owner.id).write('drafts', { text: 'Unsent' });
  const { purchaseAccountId } = await owner.read('/me');
  const billing = createLocalBilling({ confirmPayment: () => true });
  await billing.purchase('points_100', purchaseAccountId);
}

const storedFiles = () =>
  readdirSync(globalThis.host.deviceFolder, { recursive: true }).filter((name) =>
    name.endsWith('.jpg'),
  );

const expectNothingKept = () =>
  waitFor(async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(storedFiles()).toEqual([]);
  });

async function confirmDeletion() {
  await type(WORD_FIELD, ' delete ');
  await press('Delete my account');
}

const deleteElsewhere = () => member.post('/me/delete', { confirmation: 'DELETE' });
const signOut = () => act(async () => useSession.getState().signOut());

test('the screen says what goes and what stays, and a wrong word deletes nothing', async () => {
  await openAppAs(member, '/my');
  await press('Delete account');
  await screen.findByText('Your 1,200 points, with no refund');
  expect(screen.getByText(/keep your text messages, under “Deleted user”/)).toBeTruthy();

  await type(WORD_FIELD, 'delet');
  await press('Delete my account');
  await screen.findByText('To delete your account, type DELETE.');
  expect((await member.get('/me')).status).toBe(200);

  await press('Keep my account');
  await waitForPath('/my');
});

test('a suspended member can delete, and is told that the email is held', async () => {
  await server.suspend(member);
  await openAppAs(member, '/settings/delete-account');
  await screen.findByText(/until your suspension ends/);
  await confirmDeletion();
  await screen.findByText(DELETED_NOTICE);
});

test('an account that stopped at the Age Gate can be deleted', async () => {
  const unfinished = await server.signUp();
  await openAppAs(unfinished);
  await press('Delete account');
  await confirmDeletion();
  await screen.findByText(DELETED_NOTICE);
  expect((await unfinished.get('/me')).status).toBe(401);
});

test('after a deletion the phone keeps nothing of the account', async () => {
  const roomId = await member.openRoom(await server.member());
  await openAppAs(member, '/settings/delete-account');
  await waitFor(() => expect(currentChat().rooms.roomOf(roomId)).toBeTruthy());
  await leaveTracesOf(member);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  clearDiskCache.mockClear();

  await confirmDeletion();

  await screen.findByText(DELETED_NOTICE);
  await expectNothingKept();
  expect(clearDiskCache).toHaveBeenCalled();
  expect(currentChat().rooms.store.getState().byId).toEqual({});
  expect((await member.get('/me')).status).toBe(401);
});

test('a deletion whose reply is lost still ends as a deletion', async () => {
  await openAppAs(member, '/settings/delete-account');
  await leaveTracesOf(member);
  loseReplyTo('/me/delete');

  await confirmDeletion();

  await screen.findByText(DELETED_NOTICE);
  await expectNothingKept();
});

test('with no answer at all the screen says so, and trying again works', async () => {
  await openAppAs(member, '/settings/delete-account');
  network.setConnected(false);
  await confirmDeletion();
  await screen.findByText(/your account may not have been deleted/);

  network.setConnected(true);
  await press('Delete my account');
  await screen.findByText(DELETED_NOTICE);
});

test('another phone that is signed in forgets the account at once', async () => {
  await openAppAs(member, '/my');
  await leaveTracesOf(member);

  await deleteElsewhere();

  await screen.findByText(DELETED_NOTICE);
  await expectNothingKept();
});

test('another phone forgets it at its next start, or as soon as it is online', async () => {
  await openAppAs(member, '/my');
  await signOut();
  screen.unmount();
  await leaveTracesOf(member);
  await deleteElsewhere();

  network.setConnected(false);
  await renderApp();
  expect(await createOutboxStorage(member.id).load()).toHaveLength(1);
  network.setConnected(true);

  await expectNothingKept();
});

test('a session that merely ended keeps its email and unsent messages', async () => {
  await openAppAs(member, '/my');
  await leaveTracesOf(member);

  await member.put('/me/password', { current: member.password, next: 'another password' });
  await screen.findByText('Your session has ended');
  await wipeDeletedAccounts();

  expect(await AsyncStorage.getItem('rememberedEmail')).toBe(member.email);
  expect(await createOutboxStorage(member.id).load()).toHaveLength(1);
});

test("on a shared phone, one member's deletion leaves the other's things alone", async () => {
  const other = await server.member();
  await signIn(member);
  await signIn(other);
  await signOut();
  await leaveTracesOf(member);
  await leaveTracesOf(other);
  await deleteElsewhere();

  await wipeDeletedAccounts();

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).not.toContain(member.id);
  expect(stored).toContain(other.id);
  expect(await createOutboxStorage(other.id).load()).toHaveLength(1);
  expect(await createLocalBilling({}).listUnfinished()).toHaveLength(1);
});
