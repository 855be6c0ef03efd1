import { screen } from '@testing-library/react-native';
import { openAppAs, press, startServer, waitForPath } from '../../testing/app';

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
