import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { readConfig } from '../platform/config.js';
import { migrate } from '../platform/database/migrator.js';
import { connectDatabase } from '../platform/database/open.js';
import { DAY } from '../platform/limits.js';
import { createLog } from '../platform/log.js';
import { PASSWORD, assertRefused, succeed } from '../testing/index.js';
import { keepSignedIn } from '../testing/mail.js';
import { serverFor, storageFor } from '../testing/operating.js';
import { serverForFile } from '../testing/suite.js';

const server = serverForFile();

const resume = ({ deviceKey }) => server.client().post('/auth/resume', { deviceKey });
const assertEnded = (request) => assertRefused(request, 401, 'unauthorized');

async function rowsOf(table, member) {
  return (await server.rows(table)).filter(({ memberId }) => memberId === member.id);
}

test('a key is given only when asked for, and only its hash is stored', async () => {
  const signUp = (body) =>
    succeed(server.client().post('/auth/sign-up', { password: PASSWORD, ...body }));
  assert.equal((await signUp({ email: 'plain@example.com' })).deviceKey, null);

  const phone = await signUp({ email: 'kept@example.com', keepSignedIn: true });
  assert.equal((await succeed(resume(phone))).me.id, phone.me.id);
  assert.ok(!JSON.stringify(await server.rows('sessions')).includes(phone.deviceKey));
});

test('a key is no token, and a token is no key', async () => {
  const phone = await keepSignedIn(server, await server.signUp());
  await assertEnded(server.client(phone.deviceKey).get('/me'));
  await assertEnded(resume({ deviceKey: phone.token }));
});

test('resuming replaces the token, and keeps one session with its device token', async () => {
  const member = await server.signUp();
  const phone = await keepSignedIn(server, member);
  await succeed(member.post('/auth/sign-out'));
  await succeed(phone.put('/me/device-token', { token: 'phone', platform: 'ios' }));

  await succeed(resume(phone));
  const { token } = await succeed(resume(phone));

  await assertEnded(phone.get('/me'));
  await succeed(server.client(token).get('/me'));
  assert.equal((await rowsOf('sessions', member)).length, 1);
  assert.equal((await rowsOf('deviceTokens', member)).length, 1);
});

const changePassword = (client) =>
  client.put('/me/password', { current: PASSWORD, next: 'another password' });

const ENDINGS = {
  'signing out': ({ phone }) => phone.post('/auth/sign-out'),
  'revoking it': ({ phone }) => server.client().post('/auth/revoke-key', phone),
  'a password change elsewhere': ({ member }) => changePassword(member),
  deletion: ({ member }) => member.post('/me/delete', { confirmation: 'DELETE' }),
};
for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} ends a key and its token`, async () => {
    const member = await server.signUp();
    const phone = await keepSignedIn(server, member);
    await succeed(end({ member, phone }));
    await assertEnded(resume(phone));
    await assertEnded(phone.get('/me'));
  });
}

test('the phone that changes the password keeps its key', async () => {
  const phone = await keepSignedIn(server, await server.signUp());
  await succeed(changePassword(phone));
  await succeed(resume(phone));
});

test('a key and its pushes outlast the token, and end after 90 days unused', async () => {
  const member = await server.signUp();
  const phone = await keepSignedIn(server, member);
  await succeed(phone.put('/me/device-token', { token: 'idle', platform: 'ios' }));

  for (let round = 0; round < 2; round++) {
    server.clock.advance(89 * DAY);
    await server.runJobs();
    await assertEnded(phone.get('/me'));
    assert.equal((await rowsOf('deviceTokens', member)).length, 1);
    await succeed(resume(phone));
  }

  server.clock.advance(90 * DAY);
  await assertEnded(resume(phone));
  await server.runJobs();
  assert.deepEqual(await rowsOf('deviceTokens', member), []);
});

test('a token from before device keys still works, until its own end', async (t) => {
  const env = await storageFor(t);
  const config = readConfig('demo', env);
  const { db, dialect } = await connectDatabase(config, createLog(config));
  const session = { id: hash('sha256', 'old', 'base64url'), expiresAt: Date.now() + DAY };
  async function insertOldRows(old) {
    await old.insertInto('members').values({ id: 'member', createdAt: 0 }).execute();
    await old
      .insertInto('sessions')
      .values({ ...session, memberId: 'member' })
      .execute();
  }
  const afterEach = (name, old) => name === '004-reports' && insertOldRows(old);
  await migrate(db, dialect, afterEach).finally(() => db.destroy());

  const upgraded = await serverFor(t, { env });
  assert.equal((await upgraded.client('old').read('/me')).emailConfirmed, false);
  upgraded.clock.advance(DAY);
  await assertEnded(upgraded.client('old').get('/me'));
});
