import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { assertRefused, succeed } from '../testing/index.js';
import { codeIn } from '../testing/mail.js';
import { smtpServerForTest } from '../testing/smtp.js';
import { serverForTest } from '../testing/suite.js';
import { readSmtpSettings } from './settings.js';

const MAIL_FROM = 'Profile Chat <help@example.com>';

const serveWithMail = (t, host, mode = 'production') =>
  serverForTest(t, { mode, env: { SMTP_URL: `smtp://${host}`, MAIL_FROM } });

async function waitForFailures(server, count) {
  const failures = () => server.logLines.filter((line) => line.includes('could not be sent'));
  while (failures().length < count) await pause(10);
  return failures().map((line) => JSON.parse(line));
}

test("codes go through the operator's mail server, in the member's language", async (t) => {
  const smtp = await smtpServerForTest(t, {
    authOptional: false,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: password === 'p@ss' && username }),
  });
  const server = await serveWithMail(t, `mailer:p%40ss@${smtp.host}`);
  const guest = server.client();
  const member = await server.signUp();
  const { email } = member;
  const { mail, mailPage } = await guest.read('/about');
  assert.deepEqual([mail, mailPage], [true, null]);

  const first = await smtp.mailAfter(() => succeed(member.post('/me/email/code', {})));
  assert.deepEqual([first.recipients, first.from.address], [[email], 'help@example.com']);
  assert.equal(first.subject, 'Confirm your email for Profile Chat');
  await succeed(member.post('/me/email/confirm', { code: codeIn(first) }));

  const korean = { 'accept-language': 'ko-KR,en;q=0.5' };
  const second = await smtp.mailAfter(() => guest.post('/auth/password-code', { email }, korean));
  assert.equal(second.subject, '[프로필챗] 비밀번호 재설정 코드');
  const reset = { email, code: codeIn(second), password: 'a newer password' };
  await succeed(guest.post('/auth/password-reset', reset));
});

test('a mail server that refuses or is down is logged, without the address', async (t) => {
  const smtp = await smtpServerForTest(t, {
    onRcptTo: ({ address }, _session, refuse) => refuse(new Error(`No such user: ${address}`)),
  });
  const server = await serveWithMail(t, smtp.host);
  const member = await server.signUp();

  await succeed(member.post('/me/email/code', {}));
  await waitForFailures(server, 1);
  await smtp.close();
  await succeed(member.post('/me/email/code', {}));

  const [refused, down] = await waitForFailures(server, 2);
  assert.deepEqual([refused.responseCode, down.originalCode], [550, 'ECONNREFUSED']);
  assert.ok(!server.logLines.join().includes(member.email));
});

test('a mail server that never answers holds up neither the reply nor a stop', async (t) => {
  let onConnect;
  const connected = new Promise((resolve) => (onConnect = resolve));
  const smtp = await smtpServerForTest(t, { onConnect });
  const server = await serveWithMail(t, smtp.host, 'demo');
  const member = await server.signUp();

  await succeed(member.post('/me/email/code', {}));
  await connected;
  await assertRefused(member.get('/demo/mail'), 404, 'not_found');
  await server.pause();

  const [failure] = await waitForFailures(server, 1);
  assert.match(failure.code, /ABORT/);
});

test('production with no mail server offers no codes and no mail page', async (t) => {
  const server = await serverForTest(t, { mode: 'production' });
  const member = await server.signUp();
  assert.equal((await member.read('/about')).mail, false);
  await assertRefused(member.post('/me/email/code', {}), 403, 'forbidden');
  await assertRefused(member.post('/auth/password-code', member), 403, 'forbidden');
  await assertRefused(member.get('/demo/mail'), 404, 'not_found');
});

test('a wrong mail setting is named', () => {
  const SMTP_URL = 'smtp://127.0.0.1:2525';
  assert.throws(() => readSmtpSettings({ SMTP_URL }), /MAIL_FROM must be set when SMTP_URL is/);
  assert.throws(() => readSmtpSettings({ SMTP_URL, MAIL_FROM: 'help' }), /MAIL_FROM must look/);
  assert.throws(() => readSmtpSettings({ SMTP_URL: 'mail.example.com', MAIL_FROM }), /SMTP_URL/);
});
