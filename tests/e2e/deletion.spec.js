import { button, expect, field, openTab, shownText, signIn, test } from './support/index.js';

const DELETED_NOTICE = 'Your account has been deleted';
const BROWSER_NOTICE = 'A browser cannot block screenshots';

const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

async function expectForgotten(page) {
  await expect(shownText(page, DELETED_NOTICE)).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual(['sawCaptureNotice']);
}

test('Acceptance check 12: Account deletion', async ({ server, openAs }) => {
  const leaver = await server.member({ nickname: 'Mina', points: 120 });
  const partner = await server.member({ nickname: 'Joon' });
  const roomId = await leaver.openRoom(partner, { text: 'It was nice to meet you' });
  const photo = await leaver.upload('chat');
  await (await leaver.connect()).say(roomId, { kind: 'photo', photoId: photo.id });

  const partnerPage = await openAs(partner);
  await expect(shownText(partnerPage, 'Mina')).toBeVisible();
  await openTab(partnerPage, 'Chats');
  await partnerPage.getByRole('button', { name: /^Mina.*unread/ }).click();
  await expect(field(partnerPage, 'Message')).toBeVisible();

  const [phone, tablet] = [await openAs(leaver), await openAs(leaver)];
  await openTab(phone, 'My');
  await button(phone, 'Delete account').click();
  await expect(shownText(phone, 'Your 70 points, with no refund')).toBeVisible();
  await field(phone, 'Type DELETE to confirm').fill('DELETE');
  await button(phone, 'Delete my account').click();

  await expectForgotten(phone);
  await expectForgotten(tablet);

  await expect(shownText(partnerPage, 'Deleted user').first()).toBeVisible();
  await expect(shownText(partnerPage, 'It was nice to meet you')).toBeVisible();
  await expect(shownText(partnerPage, 'Photo removed').first()).toBeVisible();
  await expect(shownText(partnerPage, 'no more messages can be sent')).toBeVisible();
  await expect(field(partnerPage, 'Message')).toHaveCount(0);

  await button(partnerPage, 'Back').click();
  await openTab(partnerPage, 'Profiles');
  await expect(shownText(partnerPage, 'No profiles match')).toBeVisible();
  await expect(shownText(partnerPage, 'Mina')).toHaveCount(0);
});

test('the public page deletes an account without JavaScript, and a closed app catches up', async ({
  server,
  browser,
  page,
}) => {
  const member = await server.member();
  await signIn(page, member);
  await page.goto('about:blank');

  const plain = await browser.newPage({ javaScriptEnabled: false, locale: 'ko-KR' });
  await plain.goto(`${server.url}/delete-account`);
  await field(plain, '이메일').fill(member.email);
  await field(plain, '비밀번호').fill(member.password);
  await plain.getByLabel('‘탈퇴’를 입력').fill('탈퇴');
  await button(plain, '탈퇴하기').click();
  await expect(plain.getByRole('heading', { name: '탈퇴가 완료되었습니다' })).toBeVisible();
  await plain.close();

  await page.goto('welcome');
  await expect.poll(() => storedKeys(page)).toEqual(['sawCaptureNotice']);
});

test('the web build says once that it cannot block screenshots', async ({ page }) => {
  await page.goto('welcome');
  await expect(shownText(page, BROWSER_NOTICE)).toBeVisible();
  await button(page, 'Got it').click();
  await expect(shownText(page, BROWSER_NOTICE)).toHaveCount(0);

  await page.reload();
  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toBeVisible();
  await expect(shownText(page, BROWSER_NOTICE)).toHaveCount(0);
});
