import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  currentPath,
  openAppAs,
  press,
  renderApp,
  startServer,
  type,
  waitForPath,
} from '../../testing/app';
import { network } from '../../testing/doubles/network';
import { loseConnectionAfter, loseReplyTo } from '../../testing/lostReplies';
import { useSession } from '../session/useSession';

async function signInThroughForm({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

test('a wrong password or no connection keeps what was typed, and the right one opens Home', async () => {
  const member = await (await startServer()).member();
  await renderApp('/sign-in');

  await signInThroughForm({ email: member.email, password: 'not the password' });
  expect(await screen.findByText('The email or password is not right.')).toBeOnTheScreen();

  network.setConnected(false);
  await signInThroughForm(member);
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(member.password);

  network.setConnected(true);
  await press('Sign in');
  await waitForPath('/profiles');
});

test('signing up says beside each field what is wrong with it', async () => {
  const member = await (await startServer()).member();
  await renderApp('/sign-up');

  await type('Email', 'nobody');
  await type('Password', 'short');
  await press('Agree and continue');
  expect(screen.getByText(/Enter an email such as/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();

  await type('Email', 'ㅡㅑㅜ녀@naver.채ㅡ');
  await press('Agree and continue');
  expect(screen.getByText(/Switch the keyboard to English/)).toBeOnTheScreen();

  await type('Email', member.email.toUpperCase());
  await type('Password', 'long enough now');
  await press('Agree and continue');
  expect(await screen.findByText('This email already has an account.')).toBeOnTheScreen();
});

test("with no mail server, a forgotten password leads to the operator's email", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await startServer({ mode: 'production', env: { CONTACT_EMAIL: 'help@example.com' } });
  await renderApp('/sign-in');

  await press('Forgot password?');
  await press('Write an email');
  expect(openURL).toHaveBeenCalledWith('mailto:help@example.com');
  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
});

test('a sign-up whose reply is lost signs in at the next try', async () => {
  await startServer();
  await renderApp('/sign-up');
  await type('Email', 'new@example.com');
  await type('Password', 'long enough now');
  loseConnectionAfter('/auth/sign-up');
  await press('Agree and continue');
  await screen.findByText(/may or may not have gone through/);

  network.intercept(null);
  await press('Agree and continue');
  await waitForPath('/age-gate');
});

async function turnWheelsTo(date) {
  if (!screen.queryByTestId('date-picker')) await press(/^Birth date/);
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(`${date}T12:00:00Z`));
}

/** As people type it: with no leading zeros. */
function typeDate(date) {
  const parts = date.split('-').map(Number);
  ['Year', 'Month', 'Day'].forEach((label, index) =>
    fireEvent.changeText(screen.getByLabelText(label), String(parts[index])),
  );
}

async function pickBirthDate(date) {
  await Platform.select({ ios: turnWheelsTo, android: typeDate })(date);
  await press('Continue');
}

test('the birth date is checked, and saved only once it is confirmed', async () => {
  const account = await (await startServer()).signUp();
  await openAppAs(account);
  expect(currentPath()).toBe('/age-gate');

  await pickBirthDate('2999-01-01');
  expect(screen.getByText(/cannot be your birth date/)).toBeOnTheScreen();

  await pickBirthDate('1988-05-08');
  await press('Change date');
  expect((await account.read('/me')).birthDate).toBeNull();

  await press('Continue');
  await press('Yes, that is right');
  await waitForPath('/profile-setup');
  expect((await account.read('/me')).birthDate).toBe('1988-05-08');
});

test("the refusal names the server's own minimum age", async () => {
  const server = await startServer({ env: { MIN_AGE: '19' } });
  await openAppAs(await server.signUp());

  await pickBirthDate(`${new Date().getFullYear() - 17}-01-01`);
  await press('Yes, that is right');
  expect(await screen.findByText('You must be 19 or older to join')).toBeOnTheScreen();
  expect(useSession.getState().me).toBeNull();
});

test.each([
  ['its reply', loseReplyTo],
  ['the connection', loseConnectionAfter],
])('an under-age refusal is told as one after %s is lost', async (_, lose) => {
  const server = await startServer();
  await openAppAs(await server.signUp());
  await pickBirthDate(`${new Date().getFullYear() - 10}-01-01`);
  lose('/me/birth-date');
  await press('Yes, that is right');
  await screen.findByText(/No answer came|You must be 14/);

  network.intercept(null);
  expect(await screen.findByText('You must be 14 or older to join')).toBeOnTheScreen();
});
