import { dateInSeoul } from '../../contract/age.js';
import { makeJpeg, PASSWORD } from '../../server/testing/index.js';
import { confirmEmail, latestCode } from '../../server/testing/mail.js';
import {
  button,
  chooseFromGallery,
  dialog,
  expect,
  field,
  openTab,
  pressBrowserBack,
  shownText,
  signIn,
  test,
} from './support/index.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function bornYearsAgo(years) {
  // A few days early, so that 29 February never has to exist.
  const [year, month] = dateInSeoul(Date.now() - 3 * DAY_MS).split('-');
  return `${year - years}-${month}-01`;
}

async function signUp(page, email) {
  await page.goto('');
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Agree and continue').click();
}

async function giveBirthDate(page, birthDate) {
  await field(page, 'Birth date').fill(birthDate);
  await button(page, 'Continue').click();
  await button(page, 'Yes, that is right').click();
}

test('Acceptance check 1: Under-14 refusal', async ({ page, server }) => {
  await signUp(page, 'young@example.com');
  await giveBirthDate(page, bornYearsAgo(13));

  await expect(page.getByRole('alert')).toContainText('You must be 14 or older to join');
  await expect(page).toHaveURL(/\/welcome$/);
  const again = await server
    .client()
    .post('/auth/sign-in', { email: 'young@example.com', password: PASSWORD });
  expect(again.status).toBe(401);
  expect(JSON.stringify(await server.rows('members'))).not.toContain('young@example.com');

  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toHaveValue('');
});

test('a newcomer signs up, stops halfway, resumes and is seen by others', async ({
  page,
  server,
}) => {
  const neighbour = await server.member({ birthDate: bornYearsAgo(16), nickname: 'Neighbour' });
  await signUp(page, ' New@Example.com ');
  await giveBirthDate(page, bornYearsAgo(14));
  await expect(shownText(page, 'only members aged 14 to 18')).toBeVisible();

  await page.reload();
  await button(page, 'Sign in').click();
  await expect(field(page, 'Email')).toHaveValue('new@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');

  await button(page, 'Save and start').click();
  await expect(page.getByRole('alert')).toHaveCount(4);

  await button(page, 'Add photo').click();
  await chooseFromGallery(page, [await makeJpeg()]);
  await field(page, 'Nickname').fill('하늘');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await button(page, 'Region: Choose a region').click();
  await dialog(page).getByRole('radio', { name: 'Busan' }).click();
  await button(page, 'Save and start').click();

  await expect(shownText(page, 'Neighbour')).toBeVisible();
  expect((await neighbour.read('/profiles')).items).toMatchObject([
    { nickname: '하늘', gender: 'male', regionCode: 'KR-26', ageBand: '14-18' },
  ]);
});

test("Enter confirms the birth date, and the browser's Back asks before the profile is lost", async ({
  page,
}) => {
  await signUp(page, 'new@example.com');
  await field(page, 'Birth date').fill(bornYearsAgo(20));
  await page.keyboard.press('Enter');
  await button(page, 'Yes, that is right').click();
  await field(page, 'Nickname').fill('Nari');

  await pressBrowserBack(page);
  await expect(shownText(page, 'This step is not saved yet')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Nickname')).toHaveValue('Nari');
});

test('a refused token returns to Welcome, which says why', async ({ page, server }) => {
  const member = await server.member();
  await signIn(page, member);
  await openTab(page, 'My');
  await button(page, 'Edit profile').click();
  await field(page, 'Nickname').fill('Unsaved');

  await member.put('/me/password', { current: PASSWORD, next: 'changed on another device' });

  await expect(page.getByRole('alert')).toContainText('Your session has ended');
  await expect(page).toHaveURL(/\/welcome$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Welcome switches to Korean, and the choice outlasts a restart', async ({ page }) => {
  await page.goto('');
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(button(page, '회원가입')).toBeVisible();
  await page.reload();
  await button(page, '회원가입').click();

  const opening = page.waitForEvent('popup');
  await page.getByRole('link', { name: '이용약관' }).click();
  await expect(await opening).toHaveURL(/\/legal\/terms\?lang=ko$/);
});

test('a member who stays signed in gets to the cards in two requests, and to a linked room', async ({
  page,
  context,
  server,
}) => {
  const member = await server.member();
  const partner = await server.member({ nickname: 'Neighbour', points: 50 });
  const roomId = await partner.openRoom(member, { text: 'Knock knock' });
  const message = shownText(page, 'Knock knock').last();

  await page.goto(`room/${roomId}`);
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(member.email);
  await field(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: 'Keep me signed in', checked: false }).click();
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(new RegExp(`/room/${roomId}$`));

  await page.reload();
  await expect(message).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/profiles$/);

  const visited = [];
  page.on('framenavigated', (frame) => visited.push(frame.url()));
  const isLeftWaiting = ({ pathname }) => !/^\/(app\/|auth\/resume$|profiles$)/.test(pathname);
  await page.route(isLeftWaiting, () => {});
  await page.goto('');
  await expect(shownText(page, 'Neighbour')).toBeVisible();
  expect(visited.join()).not.toContain('welcome');

  const otherTab = await context.newPage();
  await otherTab.goto('');
  await expect(otherTab).toHaveURL(/\/welcome$/);
});

test('a forgotten password is reset with the code on the mail page, and the email is changed', async ({
  page,
  server,
}) => {
  const member = await confirmEmail(server, await server.member());
  await page.goto('sign-in');
  await field(page, 'Email').fill(member.email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();

  const opening = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Demo mail' }).click();
  const codeOnPage = (await opening).getByText(/^\d{8}$/).first();
  await field(page, 'Code').fill(await codeOnPage.textContent());
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toContainText('differs from your current one');
  await field(page, 'New password').fill('a newer password');
  await button(page, 'Save and sign in').click();

  await openTab(page, 'My');
  await expect(page.getByRole('button', { name: /^Help, Version \d+\.\d+/ })).toBeVisible();
  await button(page, `Email, ${member.email}`).click();
  await field(page, 'New email').fill('moved@example.com');
  await field(page, 'Current password').fill('a newer password');
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(latestCode(server, 'moved@example.com'));
  await button(page, 'Confirm').click();
  await expect(page.getByTestId('toast')).toContainText('Email changed');
});
