import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigate, openAppAs, press, startServer, type } from '../../testing/app';
import { network } from '../../testing/doubles/network';

let server;
let reporter;
let subject;

beforeEach(async () => {
  server = await startServer();
  [reporter, subject] = await server.members(2, { points: 50 });
});

test('a report that cannot be sent keeps its reason and note', async () => {
  await openAppAs(reporter, `/profile/${subject.id}`);
  await press('Report');
  await press('Underage', 'radio');
  await type('Note (optional)', '가'.repeat(301));
  await press('Submit');
  await screen.findByText('Use at most 300 characters.');

  let isDown = true;
  network.intercept(({ path }, send) =>
    isDown && path === '/reports' ? Promise.reject(new Error()) : send(),
  );
  await type('Note (optional)', 'Says they are 12');
  await press('Submit');
  await screen.findByText('No connection. Check your network and try again.');

  isDown = false;
  await press('Submit');
  await screen.findByText('Report received');
  expect(await server.rows('reports')).toMatchObject([
    { targetId: subject.id, reason: 'underage', note: 'Says they are 12' },
  ]);
});

test("a long press on a partner's message reports it, and gives a case number and hotlines", async () => {
  const { body } = await subject.sendFirst(reporter, { text: 'Rude words' });
  await openAppAs(reporter, `/room/${body.room.id}`);
  const bubble = await screen.findByTestId('bubble');
  await act(async () => {
    fireEvent(bubble, 'longPress');
  });
  await press('Report message');
  await press('Harassment', 'radio');
  expect(screen.getByText(/this message and of the ten before it/)).toBeOnTheScreen();
  await press('Submit');

  await screen.findByRole('button', { name: `Block ${subject.nickname}` });
  expect(await server.rows('reports')).toMatchObject([
    { targetType: 'message', targetId: body.message.id },
  ]);

  const [{ caseNumber }] = (await reporter.read('/me/reports')).items;
  expect(screen.getByText(`Case ${caseNumber}`)).toBeOnTheScreen();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce();
  await press('Call: Police 112');
  expect(openURL).toHaveBeenCalledWith('tel:112');

  await press('Done');
  await navigate('/settings/reports');
  await screen.findByText('Under review');
  expect(screen.getByText(new RegExp(caseNumber))).toBeOnTheScreen();
});

test('closing the sheet while the report is on its way asks nothing, and tells the outcome', async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  network.intercept(({ path }, send) => (path === '/reports' ? held.then(send) : send()));
  await openAppAs(reporter, `/profile/${subject.id}`);
  await press('Report');
  await press('Spam', 'radio');
  await type('Note (optional)', 'An advert');
  await press('Submit');
  await press('Close');
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();

  await act(async () => release());
  await screen.findByText('Report received');
  expect(screen.queryByText(/^Case /)).toBeNull();
});
