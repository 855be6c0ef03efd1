import { succeed } from '../../server/testing/index.js';
import { addModerator, report } from '../../server/testing/reports.js';
import {
  bubble,
  button,
  dialog,
  expect,
  field,
  longPress,
  openTab,
  shownText,
  signIn,
  test,
} from './support/index.js';

const named = (page, text) => page.getByRole('button', { name: text }).first();

async function submitReport(page, reason) {
  await dialog(page).getByRole('radio', { name: reason }).click();
  await button(dialog(page), 'Submit').click();
  await expect(shownText(dialog(page), 'Report received')).toBeVisible();
}

async function reportAndClose(page, reason) {
  await submitReport(page, reason);
  await button(dialog(page), 'Done').click();
}

async function openConsole(page) {
  await openTab(page, 'My');
  await button(page, 'Moderation Console').click();
}

const targetsIn = async (moderator) =>
  (await moderator.queue()).map(({ targetType, targetId }) => [targetType, targetId]);

test('a reported post leads to a suspension in the console, which is then undone', async ({
  page,
  server,
  openAs,
}) => {
  const [author, reporter] = await server.members(2);
  const photoIds = [(await author.upload('post')).id];
  const post = await author.publish({ text: 'Easy money', photoIds });
  await signIn(page, reporter);
  await openTab(page, 'Board');
  await named(page, 'Easy money').click();
  await button(page, 'Report').click();
  await button(dialog(page), 'Submit').click();
  await expect(shownText(page, 'Choose a reason.')).toBeVisible();
  await field(page, 'Note (optional)').fill('It is a scam');
  await button(dialog(page), 'Close').click();
  await button(dialog(page), 'Keep editing').click();
  await reportAndClose(page, 'Spam');

  const desk = await openAs(await addModerator(server));
  await openConsole(desk);
  const entry = desk.getByTestId('report');
  for (const text of ['Spam', author.nickname, 'It is a scam', 'Easy money', '1 report']) {
    await expect(entry).toContainText(text);
  }
  await expect(entry.locator('img')).toHaveJSProperty('naturalWidth', 60);
  await button(entry, 'Suspend').click();
  await button(dialog(desk), 'For 30 days').click();
  await expect(shownText(desk, 'No open reports')).toBeVisible();
  expect((await author.read('/me')).state).toBe('suspended');
  expect((await reporter.get(`/posts/${post.id}`)).status).toBe(404);

  await desk.getByRole('radio', { name: 'Decisions' }).click();
  await expect(desk.getByTestId('decision')).toContainText('Suspended for 30 days');
  await button(desk, 'Undo').click();
  await button(dialog(desk), 'Undo').click();
  await expect(desk.getByTestId('decision')).toContainText('Undone by');
  expect((await author.read('/me')).state).toBe('active');

  await desk.getByRole('radio', { name: 'Queue' }).click();
  await button(entry, 'Dismiss').click();
  await expect(shownText(desk, 'No open reports')).toBeVisible();
  expect((await reporter.get(`/posts/${post.id}`)).status).toBe(200);
});

test('the report that hides a profile still offers to block; its photo can be reported too', async ({
  page,
  server,
}) => {
  const [subject, reporter, ...others] = await server.members(4);
  const moderator = await addModerator(server);
  for (const other of others) await report(other, 'profile', subject.id);
  await signIn(page, reporter);
  await named(page, subject.nickname).click();

  await button(page, 'Photo 1 of 1').click();
  await button(dialog(page), 'Report photo').click();
  await reportAndClose(page, 'Sexual content');
  await button(page, 'Report').click();
  await submitReport(page, 'Other');
  expect((await subject.read('/me')).hidden).toBe(true);
  await button(dialog(page), `Block ${subject.nickname}`).click();
  await button(dialog(page), 'Block').click();

  await expect(page).toHaveURL(/\/profiles$/);
  expect((await reporter.read('/blocks')).items).toMatchObject([{ id: subject.id }]);
  expect(await targetsIn(moderator)).toEqual([
    ['photo', subject.photoIds[0]],
    ['profile', subject.id],
  ]);
});

test('a long press reports a message or a photo, and hiding it shows in the open room', async ({
  page,
  server,
}) => {
  const [sender, victim] = await server.members(2, { points: 50 });
  const moderator = await addModerator(server);
  const { room, message } = await succeed(sender.sendFirst(victim, { text: 'Rude words' }));
  const photo = await sender.upload('chat');
  await (await sender.connect()).say(room.id, { kind: 'photo', photoId: photo.id });
  await signIn(page, victim);
  await openTab(page, 'Chats');
  await named(page, sender.nickname).click();

  await longPress(page, bubble(page, 'Rude words'));
  await button(dialog(page), 'Report message').click();
  await reportAndClose(page, 'Harassment');
  await longPress(page, named(page, `${sender.nickname}: Photo`));
  await button(dialog(page), 'Report photo').click();
  await reportAndClose(page, 'Other');
  expect(await targetsIn(moderator)).toEqual([
    ['message', message.id],
    ['photo', photo.id],
  ]);

  for (const { id } of await moderator.queue()) await moderator.decide(id, 'hide');
  await expect(shownText(page.getByTestId('messages'), 'This message was hidden')).toBeVisible();
  await expect(shownText(page.getByTestId('messages'), 'Photo removed')).toBeVisible();
});

test('a deleted partner and a blocked one can be reported, and the moderator reads the chat', async ({
  page,
  server,
  openAs,
}) => {
  const [leaver, blocked, victim] = await server.members(3, { points: 50 });
  const roomId = await leaver.openRoom(victim, { text: 'The very first line' });
  const socket = await leaver.connect();
  for (const text of ['Two', 'Three', 'Four']) await socket.say(roomId, text);
  await succeed(leaver.post('/me/delete', { confirmation: 'DELETE' }));
  await succeed(victim.put(`/blocks/${blocked.id}`));
  await signIn(page, victim);

  await openTab(page, 'Chats');
  await named(page, 'Deleted user').click();
  await button(page, 'Chat menu').click();
  await button(dialog(page), 'Report').click();
  await submitReport(page, 'Harassment');
  await expect(named(dialog(page), 'Block')).toHaveCount(0);
  await button(dialog(page), 'Done').click();
  await button(page, 'Back').click();

  await openTab(page, 'My');
  await expect(button(page, 'Moderation Console')).toHaveCount(0);
  await button(page, 'Blocked members').click();
  await button(page, `Report ${blocked.nickname}`).click();
  await reportAndClose(page, 'Spam');

  const desk = await openAs(await addModerator(server));
  await openConsole(desk);
  await expect(desk.getByTestId('report')).toContainText(['Deleted user', blocked.nickname]);
  await button(desk, 'Related reports').first().click();
  await expect(desk).toHaveURL(/\/moderation\/target\//);
  await button(desk, 'Read the chat').click();
  await expect(shownText(desk, 'The very first line')).toBeVisible();
});

test('the console groups and filters cases, and a double tap decides only one', async ({
  page,
  server,
}) => {
  const [spammer, bully, reporter] = await server.members(3);
  for (const text of ['Advert one', 'Advert two', 'Advert three']) {
    await report(reporter, 'post', (await spammer.publish({ text })).id);
  }
  await report(reporter, 'profile', bully.id, { reason: 'harassment' });
  const moderator = await addModerator(server);
  await signIn(page, moderator);
  await openConsole(page);
  const cards = page.getByTestId('report');
  await expect(cards).toContainText([bully.nickname, '3 open cases']);

  await button(page, 'Reason: All reasons').click();
  await button(dialog(page), 'Spam').click();
  await expect(cards).toContainText(['Advert one', 'Advert two']);
  await named(page, spammer.nickname).click();
  await expect(page).toHaveURL(/\/moderation\/member\//);

  // The second tap comes once the next card has moved under the finger.
  const dismiss = button(page, 'Dismiss').first();
  await dismiss.hover();
  const { x, y, width, height } = await dismiss.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await Promise.all([page.waitForResponse(/resolve$/), tap()]);
  await tap();
  await expect(shownText(page, '2 open cases · Dismissed 1×').first()).toBeVisible();
  expect(await moderator.decisions()).toHaveLength(1);
});

test('Escape closes the sheet from inside its note, after asking about what was typed', async ({
  page,
  server,
}) => {
  const [subject, reporter] = await server.members(2);
  await signIn(page, reporter);
  await named(page, subject.nickname).click();
  await button(page, 'Report').click();
  await field(page, 'Note (optional)').fill('Half a thought');

  await page.keyboard.press('Escape');
  await button(dialog(page), 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
