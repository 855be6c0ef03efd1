import { mailerOf } from '../mail/mailer.js';
import { succeed } from './clients.js';

export const codeIn = ({ text }) => text.match(/\b\d{8}\b/)[0];

/** The mail that a demo test server has sent to an address, newest first. */
export function mailsTo(server, email) {
  const mails = mailerOf(server.ctx).list();
  return mails.filter(({ to }) => to === email);
}

export const latestCode = (server, email) => codeIn(mailsTo(server, email)[0]);

/** Has the member ask for a code to confirm their address, or with `email` to move there. */
export async function askForEmailCode(server, member, email) {
  await succeed(member.post('/me/email/code', email ? { email, password: member.password } : {}));
  return latestCode(server, email ?? member.email);
}

export async function askForPasswordCode(server, { email }) {
  await succeed(server.client().post('/auth/password-code', { email }));
  return latestCode(server, email);
}

export async function confirmEmail(server, member) {
  await succeed(member.post('/me/email/confirm', { code: await askForEmailCode(server, member) }));
  return member;
}

/** Signs the member in on another device with the box ticked, and gives a client with the key. */
export async function keepSignedIn(server, { email, password }) {
  const body = { email, password, keepSignedIn: true };
  const { token, deviceKey } = await succeed(server.client().post('/auth/sign-in', body));
  return { ...server.client(token), deviceKey };
}

/** A call that succeeds for each route that needs a device key or a code, as `[client, path, body]`. */
export async function sampleAccountCalls(server) {
  const unconfirmed = await server.signUp();
  const forgetful = await confirmEmail(server, await server.signUp());
  const { deviceKey } = await keepSignedIn(server, unconfirmed);
  const emailCode = await askForEmailCode(server, unconfirmed);
  const reset = {
    email: forgetful.email,
    code: await askForPasswordCode(server, forgetful),
    password: 'another password',
  };
  return {
    'POST /auth/resume': [server.client(), '/auth/resume', { deviceKey }],
    'POST /me/email/confirm': [unconfirmed, '/me/email/confirm', { code: emailCode }],
    'POST /auth/password-reset': [server.client(), '/auth/password-reset', reset],
  };
}
