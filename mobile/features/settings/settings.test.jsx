import { act, screen, waitFor } from '@testing-library/react-native';
import { navigate, openAppAs, press, startServer, type, waitForPath } from '../../testing/app';
import { network } from '../../testing/doubles/network';
import { loseConnectionAfter } from '../../testing/lostReplies';
import { offerToComeBack } from '../session/offerToComeBack';
import { useSession } from '../session/useSession';

let server, member;

beforeEach(async () => {
  server = await startServer();
  member = await server.member({ points: 1200 });
});

const receiptsSwitch = () => screen.getByRole('switch', { name: /^Read receipts/ });

test('the read-receipts switch saves, and moves back when it cannot', async () => {
  await openAppAs(member, '/my');
  await press(/^Read receipts/, 'switch');
  expect(receiptsSwitch()).not.toBeChecked();
  await waitFor(async () => expect((await member.read('/me')).readReceiptsOn).toBe(false));

  network.setConnected(false);
  await press(/^Read receipts/, 'switch');
  await screen.findByText(/No connection/);
  await waitFor(() => expect(receiptsSwitch()).not.toBeChecked());
});

test('an older reply does not put another switch back, and a break can be ended', async () => {
  await openAppAs(member, '/my');
  let release;
  const answered = new Promise((resolve) => {
    network.intercept(async ({ path }, send) => {
      const reply = await send();
      if (path !== '/me/settings') return reply;
      network.intercept(null);
      resolve();
      await new Promise((resume) => (release = resume));
      return reply;
    });
  });
  await press(/^Read receipts/, 'switch');
  await answered;
  await press(/^Take a break/, 'switch');
  await waitFor(async () => expect((await member.read('/me')).paused).toBe(true));
  await act(async () => release());
  await member.read('/me');
  expect(receiptsSwitch()).not.toBeChecked();
  expect(screen.getByRole('switch', { name: /^Take a break/ })).toBeChecked();

  const cameBack = offerToComeBack();
  await press('Come back');
  expect(await cameBack).toBe(true);
  expect((await member.read('/me')).paused).toBe(false);
});

test('the language changes at once', async () => {
  await openAppAs(member, '/my');
  await press(/^Language/);
  await press('한국어');
  expect(await screen.findByRole('button', { name: /^포인트 충전·내역/ })).toHaveTextContent(
    /1,200/,
  );
});

test('changing the password needs the current one, outlasts a lost reply and stays signed in', async () => {
  await openAppAs(member, '/my');
  await press('Change password');
  await type('Current password', 'not the password');
  await type('New password', 'a newer password');
  await press('Change password');
  expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();

  await type('Current password', member.password);
  loseConnectionAfter('/me/password');
  await press('Change password');
  await screen.findByText(/may or may not have gone through/);

  network.intercept(null);
  await press('Change password');
  await screen.findByText('Password changed');
  await waitForPath('/my');
  expect((await member.get('/me')).status).toBe(401);
  expect((await server.signIn({ ...member, password: 'a newer password' })).token).toBeTruthy();
});

test('a suspended member sees the date, and cannot edit the profile', async () => {
  await server.suspend(member, new Date(2090, 2, 14, 12).getTime());
  await openAppAs(member, '/my');
  expect(await screen.findByText(/suspended until March 14, 2090/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit profile' })).toBeDisabled();
});

test('a suspension names its reason, and ends on the screen by itself', async () => {
  await openAppAs(member, '/my');
  const suspend = server.ctx.db.updateTable('members').where('id', '=', member.id);
  await suspend.set({ suspendedUntil: Date.now() + 1000, suspensionReason: 'spam' }).execute();
  // Held back, so that a slow machine cannot miss the suspension.
  server.clock.advance(-60_000);
  await act(useSession.getState().refreshMe);
  expect(screen.getByText(/Reason: Spam/)).toBeOnTheScreen();

  server.clock.advance(60_000);
  await waitFor(() => expect(screen.queryByText(/suspended until/)).toBeNull());
});

test('signing out asks first, and then shows Welcome', async () => {
  await openAppAs(member, '/my');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await waitForPath('/welcome');
  expect(screen.queryByText('Your session has ended')).toBeNull();
});

test('a member whose profile is hidden is told so', async () => {
  const hide = server.ctx.db.updateTable('members').set({ hiddenBy: 'moderator' });
  await hide.where('id', '=', member.id).execute();
  await openAppAs(member, '/my');
  expect(await screen.findByText('Your profile is hidden')).toBeOnTheScreen();
});

test('signing out warns of a message that has not been sent', async () => {
  const roomId = await member.openRoom(await server.member(), { text: 'The first one' });
  await openAppAs(member, `/room/${roomId}`);
  await screen.findByText('The first one');
  network.setConnected(false);
  await type('Message', 'Still waiting');
  await press('Send');

  await navigate('/my');
  await press('Sign out');
  expect(await screen.findByText(/1 message has not been sent yet/)).toBeOnTheScreen();
});
