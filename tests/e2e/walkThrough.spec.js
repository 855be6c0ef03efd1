import { FIRST_MESSAGE_COST, FIRST_MESSAGE_REFUND_DAYS } from '../../contract/limits.js';
import { DAY } from '../../server/platform/limits.js';
import { makeJpeg, succeed } from '../../server/testing/index.js';
import { cardOf } from './support/grid.js';
import { bubble, chatRow, chatRows, expect, field, longPress, test } from './support/index.js';
import { createGuide } from './tour/guide.js';

const STORY = 'A walk by the sea';
const COST = { cost: FIRST_MESSAGE_COST };

async function addMembers(server) {
  server.clock.advance(-40 * DAY);
  const away = await server.member({ nickname: 'Sora' });
  server.clock.advance(40 * DAY);
  const mina = await server.member({ nickname: 'Mina', points: 120, statusMessage: 'Tea, please' });
  const joon = await server.member({ nickname: 'Joon', gender: 'male', regionCode: 'KR-26' });
  await joon.publish({ text: STORY });
  return { away, mina, joon };
}

async function say(phone, text) {
  await phone.type('room.composer.field', text);
  await phone.press('room.send');
}

for (const language of ['en', 'ko']) {
  test.describe(language, () => {
    test.use({ locale: language, permissions: ['clipboard-read', 'clipboard-write'] });

    test('a first message, from before paying to the refund', async ({
      page,
      server,
      browser,
      baseURL,
      watchForCrashes,
    }) => {
      const { away, mina, joon } = await addMembers(server);
      const otherDevice = await browser.newContext({ baseURL });
      watchForCrashes(otherDevice);
      const [payer, recipient] = [page, await otherDevice.newPage()].map((device) =>
        createGuide({ page: device, server, language, scene() {} }),
      );
      const { t } = payer;
      const bannerOf = (phone) => phone.page.getByTestId('message-banner');
      await Promise.all([payer.signIn(mina), recipient.signIn(joon)]);

      await test.step('Compose warns of someone away, and keeps its draft', async () => {
        await payer.choose('common.genders.female');
        await expect(cardOf(page, away)).toContainText(t('profiles.activity.earlier'));
        await payer.visit(`compose/${away.id}`);
        await payer.type('chat.compose.field', 'Still here?');
        await payer.signIn(mina);
        await expect(page.getByRole('radio', { name: t('common.genders.female') })).toBeChecked();
        await payer.pressRow(away.nickname);
        await payer.press('profiles.message');
        await payer.see('chat.compose.awayTitle');
        await payer.see('chat.compose.refund', { days: FIRST_MESSAGE_REFUND_DAYS });
        await expect(field(page, t('chat.compose.field'))).toHaveValue('Still here?');
      });

      await test.step('a paid chat is marked on the card and in Chats', async () => {
        await payer.press('chat.compose.send', COST);
        await expect(bubble(page, 'Still here?')).toBeVisible();
        await payer.visit('profiles');
        await expect(cardOf(page, away)).toContainText(t('profiles.hasChat'));
        await payer.tab('chats');
        await expect(chatRow(page, away)).toContainText(t('chat.waitingFor.partner'));
      });

      await test.step("from a profile's post, only the first message rings", async () => {
        await payer.visit(`profile/${joon.id}`);
        await payer.see('profiles.activity.today');
        await page.getByText(STORY).click();
        await payer.see('common.regions.KR-26');
        await payer.press('board.talk');
        await payer.type('chat.compose.field', 'Which beach?');
        await payer.press('chat.compose.send', COST);
        await expect(bannerOf(recipient)).toContainText('Which beach?');
        await payer.press('room.composer.photo');
        await payer.choosePhoto(await makeJpeg());
        await say(payer, 'This is mine');
        await expect(recipient.page.getByRole('tab').filter({ hasText: '3' })).toBeVisible();
        await expect(bannerOf(recipient).filter({ hasText: 'This is mine' })).toHaveCount(0);
      });

      await test.step('bubbles share a time, and "Sent" is written once', async () => {
        await expect(bubble(page, t('chat.status.sent'))).toHaveText([/^This is mine/]);
        await expect(bubble(page, /\d:\d\d/)).toHaveText([/^This is mine/]);
      });

      const [{ id: roomId }] = (await joon.read('/rooms')).items;
      const { photo } = (await joon.read(`/rooms/${roomId}/messages`)).items[1];
      const fetched = [];
      recipient.page.on('request', (request) => fetched.push(request.url()));

      await test.step('a request says who wrote and why, and covers its photo', async () => {
        await recipient.tab('chats');
        await recipient.choose('chat.chips.talking');
        await expect(chatRows(recipient.page)).toHaveCount(0);
        await recipient.choose('chat.chips.unread');
        await expect(chatRow(recipient.page, mina)).toContainText(t('chat.waitingFor.me'));
        await recipient.choose('chat.chips.new');
        await chatRow(recipient.page, mina).click();
        const intro = recipient.page.getByTestId('room-intro');
        await expect(intro).toBeInViewport({ ratio: 1 });
        await expect(intro).toHaveText(
          new RegExp(`^Mina.*${t('common.regions.KR-11')}Tea, please.*${STORY}$`),
        );
        await recipient.see('room.request.free');
        await recipient.see('room.covered.title');
      });

      await test.step('the ways out take one tap, and the photo is reported unseen', async () => {
        for (const action of ['blocks.block', 'reports.report', 'chat.actions.leave']) {
          await recipient.press(action);
          await recipient.overlay();
        }
        await recipient.press('reports.titles.photo');
        await recipient.choose('reports.reasons.spam');
        await recipient.press('reports.submit');
        await recipient.press('reports.done');
        expect((await server.rows('reports')).map(({ targetId }) => targetId)).toEqual([photo.id]);
        expect(fetched.join()).not.toContain(photo.id);
        await recipient.page.getByText(t('room.covered.hint')).click();
        await expect.poll(() => fetched.join()).toContain(photo.id);
      });

      await test.step('the answer ends the request, and its banner opens the room', async () => {
        await payer.type('room.composer.field', 'Half a thought');
        await payer.signIn(mina);
        await expect(cardOf(page, away)).toBeVisible();
        await say(recipient, 'Songjeong');
        await expect(recipient.page.getByTestId('request-bar')).toHaveCount(0);
        await bannerOf(payer).click();
        await expect(field(page, t('room.composer.field'))).toHaveValue('Half a thought');
        await expect(bubble(page, t('chat.status.read'))).toHaveText([/^This is mine/]);
        await longPress(page, bubble(page, 'Songjeong'));
        await payer.press('room.copy');
        await payer.see('room.copied');
        expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Songjeong');
      });

      await test.step('on a break the profile is out of view, and the chat goes on', async () => {
        await recipient.visit('my');
        await recipient.page.getByRole('switch', { name: t('settings.break.label') }).click();
        await expect(page.getByText(t('chat.viewProfile'))).toHaveCount(0);
        await payer.press('room.send');
        await expect(bannerOf(recipient)).toContainText('Half a thought');
        await recipient.tab('board');
        await recipient.press('board.write');
        await recipient.type('board.field', STORY);
        await recipient.press('board.publish');
        await recipient.see('settings.break.comeBackTitle');
      });

      await test.step('a suspension is told, and a removal returns the points', async () => {
        await server.suspend(joon, server.clock.now() + DAY);
        await payer.see('room.partnerSuspended');
        await server.suspend(joon);
        await expect(page.getByTestId('toast')).toContainText(String(FIRST_MESSAGE_COST));
        await payer.see('room.closed.removed');
        await payer.see('room.refunded', { points: FIRST_MESSAGE_COST });
        await expect(field(page, t('room.composer.field'))).toHaveCount(0);
      });

      await test.step('so does a deletion, and the history opens its room', async () => {
        await succeed((await server.signIn(away)).post('/me/delete', { confirmation: 'DELETE' }));
        await expect.poll(mina.balance).toBe(120);
        await payer.visit('shop');
        await payer.see('points.cause.recipient_removed');
        await page.getByText(t('points.cause.recipient_deleted')).click();
        await expect(bubble(page, 'Still here?')).toBeVisible();
      });
      await otherDevice.close();
    });
  });
}
