import { render, screen } from '@testing-library/react-native';
import { openAppAs, press, startServer, waitForPath } from '../../testing/app';
import { CopiedMessage } from './Evidence';

let server;
let subject;
let moderator;
let reportId;

beforeEach(async () => {
  server = await startServer();
  subject = await server.member();
  moderator = await server.member({ role: 'moderator' });
  const report = { targetType: 'profile', targetId: subject.id, reason: 'spam' };
  reportId = (await (await server.member()).post('/reports', report)).body.id;
});

test('a link to the console takes a member home', async () => {
  await openAppAs(subject, '/moderation');
  await waitForPath('/profiles');
  expect(screen.queryByText('Moderation Console')).toBeNull();
});

test('a moderator suspends a member for good', async () => {
  await openAppAs(moderator, '/moderation');
  await press('Suspend');
  await press('Permanently');

  await screen.findByText('No open reports');
  expect(await subject.read('/me')).toMatchObject({ state: 'suspended', suspendedUntil: null });
});

test('a report that another moderator has just decided says so, and changes nothing', async () => {
  const other = await server.member({ role: 'moderator' });
  await openAppAs(moderator, '/moderation');
  await screen.findByText('Spam');
  await other.post(`/moderation/reports/${reportId}/resolve`, { action: 'dismiss' });

  await press('Hide');
  await screen.findByText('This has already been decided.');
  await screen.findByText('No open reports');
  expect((await subject.read('/me')).hidden).toBe(false);
});

test('Dismiss leaves open a report that came after the card was loaded', async () => {
  await openAppAs(moderator, '/moderation');
  await screen.findByText('1 reporter is a new account');
  const late = { targetType: 'profile', targetId: subject.id, reason: 'underage' };
  await (await server.member()).post('/reports', late);

  await press('Dismiss');
  await screen.findByText('Underage');
  expect(screen.queryByText('Spam')).toBeNull();
  expect(screen.getByText(/^1 open case · the oldest has waited/)).toBeOnTheScreen();
});

test('seven days is not announced for a member who stays suspended for good', async () => {
  const reporter = await server.member({ points: 50 });
  await reporter.openRoom(subject);
  await moderator.post(`/moderation/reports/${reportId}/resolve`, {
    action: 'suspend',
    days: null,
  });
  await reporter.post('/reports', { targetType: 'profile', targetId: subject.id, reason: 'other' });
  await openAppAs(moderator, '/moderation');
  await screen.findByText('Under a permanent suspension');

  await press('Suspend');
  await press('For 7 days');
  await screen.findByText('7 days recorded; a longer suspension still runs');
});

test('a copied message of an unknown kind asks for a newer app', () => {
  const message = { senderId: subject.id, kind: 'voice', text: null, createdAt: Date.now() };
  render(<CopiedMessage message={message} subjectId={subject.id} />);
  expect(screen.getByText('Update the app to see this message')).toBeOnTheScreen();
});
