import { makeJpeg, PASSWORD } from '../../server/testing/index.js';
import { addModerator, report } from '../../server/testing/reports.js';
import { cardOf } from './support/grid.js';
import { hurry } from './support/hurry.js';
import {
  bubble,
  button,
  composer,
  dialog,
  expect,
  field,
  openTab,
  shownText,
  signIn,
  test,
} from './support/index.js';

const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const valuesOf = async (server, table, column) =>
  (await server.rows(table)).map((row) => row[column]).sort();

test('a newcomer who double-taps gets the profile and the filter they meant', async ({
  page,
  server,
}) => {
  const neighbours = await server.members(6, { regionCode: 'KR-26' });
  const doubleTap = await hurry(page);
  await page.goto('');
  await doubleTap(button(page, 'Create account'));
  await field(page, 'Email').fill('hurried@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await doubleTap(button(page, 'Agree and continue'));

  await field(page, 'Birth date').fill('1996-05-17');
  await doubleTap(button(page, 'Continue'));
  await doubleTap(button(dialog(page), 'Yes, that is right'));

  await doubleTap(button(page, 'Add photo'));
  const choosing = page.waitForEvent('filechooser');
  await doubleTap(button(page, 'Choose from gallery'));
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await makeJpeg() };
  await (await choosing).setFiles([file, file, file]);
  await expect(button(page, 'Remove photo 3')).toBeVisible();
  await doubleTap(button(page, 'Remove photo 1'));
  await field(page, 'Nickname').fill('하늘');
  await doubleTap(radio(page, 'Male'));
  await doubleTap(button(page, 'Region: Choose a region'));
  await doubleTap(radio(dialog(page), 'Daegu'));
  await doubleTap(button(page, 'Save and start'));

  await expect(cardOf(page, neighbours.at(-1))).toBeVisible();
  await doubleTap(page.getByRole('button', { name: /^Region:/ }));
  await doubleTap(radio(dialog(page), 'Busan'));

  await expect(button(page, 'Region: Busan')).toBeVisible();
  await expect(page).toHaveURL(/\/profiles$/);
  const [card] = (await neighbours[0].read('/profiles')).items;
  expect(await neighbours[0].read(`/profiles/${card.id}`)).toMatchObject({
    nickname: '하늘',
    gender: 'male',
    regionCode: 'KR-27',
    photos: { length: 2 },
  });
  expect(await server.rows('members')).toHaveLength(7);
});

test('a member who double-taps buys, pays, sends, posts and reports once', async ({
  page,
  server,
}) => {
  const [member, other] = await server.members(2);
  const doubleTap = await hurry(page);
  await signIn(page, member);
  await doubleTap(cardOf(page, other));
  await doubleTap(button(page, 'Message'));
  await field(page, 'Your message').fill('Half a');

  await doubleTap(button(page, 'Go to Point Shop'));
  await doubleTap(page.getByRole('button', { name: /^Buy 300 points/ }));
  await doubleTap(button(dialog(page), 'Buy'));
  await expect(page.getByRole('heading', { name: '300 points', exact: true })).toBeVisible();
  await doubleTap(button(page, 'Back'));
  await expect(field(page, 'Your message')).toHaveValue('Half a');
  await doubleTap(button(page, 'Back'));

  // Send lies where Message was, and the kept draft can be paid for.
  await doubleTap(button(page, 'Message'));
  await field(page, 'Your message').fill('Half a thought, finished');
  await doubleTap(button(page, 'Send for 50 points'));
  for (const text of ['One', 'Two']) {
    await composer(page).fill(text);
    await doubleTap(button(page, 'Send'));
  }
  await expect(bubble(page, 'Two')).toContainText('Sent');
  await doubleTap(button(page, 'Back'));

  await doubleTap(button(page, 'Report'));
  await doubleTap(radio(dialog(page), 'Spam'));
  await doubleTap(button(dialog(page), 'Submit'));
  await doubleTap(button(dialog(page), 'Done'));
  await doubleTap(button(page, 'Back'));

  await doubleTap(page.getByRole('tab', { name: 'Board' }));
  await doubleTap(button(page, 'Write').first());
  await field(page, 'Your story').fill('In a hurry');
  await doubleTap(button(page, 'Publish'));
  await expect(shownText(page, 'Your post is published')).toBeVisible();

  await expect(page).toHaveURL(/\/board$/);
  const history = (await member.read('/points/history')).items;
  expect(history.map(({ delta }) => delta)).toEqual([-50, 300]);
  expect(await valuesOf(server, 'messages', 'text')).toEqual([
    'Half a thought, finished',
    'One',
    'Two',
  ]);
  expect(await valuesOf(server, 'posts', 'text')).toEqual(['In a hurry']);
  expect(await valuesOf(server, 'reports', 'reason')).toEqual(['spam']);
  expect(await server.rows('blocks')).toEqual([]);
});

test('a moderator who double-taps decides one report each time', async ({ page, server }) => {
  const moderator = await addModerator(server);
  const [reporter, ...authors] = await server.members(5);
  for (const author of authors) await report(reporter, 'post', (await author.publish()).id);
  const doubleTap = await hurry(page);
  await signIn(page, moderator);
  await openTab(page, 'My');
  await doubleTap(page.getByRole('button', { name: /^Moderation/ }));

  for (const [action, outcome] of [
    ['Dismiss', 'Report dismissed'],
    ['Hide', 'Content hidden'],
  ]) {
    await doubleTap(button(page, action).filter({ visible: true }).first());
    await expect(shownText(page, outcome)).toBeVisible();
  }

  await expect(page.getByTestId('report').filter({ visible: true })).toHaveCount(2);
  expect((await moderator.decisions()).map(({ action }) => action)).toEqual(['hide', 'dismiss']);
});
