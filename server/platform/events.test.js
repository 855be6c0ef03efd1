import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { CLOSE_CODE } from '../../contract/events.js';
import { assertRefused, onPostgres, succeed } from '../testing/index.js';
import { afterTest, serverFor, storageFor } from '../testing/operating.js';
import { findFaults } from '../operator/check.js';
import { ATTEMPT_LIMITS } from './limits.js';

const skip = !onPostgres && 'several servers need PostgreSQL: set TEST_DATABASE_URL';

/** All start at the same moment, on an empty database. */
async function startServers(t, count, settings) {
  const env = { ...(await storageFor(t)), ...settings };
  return Promise.all(Array.from({ length: count }, () => serverFor(t, { env })));
}

async function pairOnTwoServers(t) {
  const [one, other] = await startServers(t, 2);
  const [here, there] = [await one.member({ points: 50 }), await other.member()];
  const roomId = await here.openRoom(there);
  return { one, other, here, there, roomId };
}

describe('several servers on one database', { skip }, () => {
  test('messages of any size reach the other server whole and in order', async (t) => {
    const { here, there, roomId } = await pairOnTwoServers(t);
    const [sending, receiving] = [await here.connect(), await there.connect()];
    const long = ['한'.repeat(2000), '👨‍👩‍👧‍👦'.repeat(2000), 'a'.repeat(2000)];
    const texts = Array.from({ length: 60 }, (_, n) => (n % 2 ? `Short ${n}` : long[n % 3]));

    await Promise.all(texts.map((text) => sending.say(roomId, text)));

    const received = [];
    while (received.length < texts.length) {
      const { message } = await receiving.next('message.new');
      if (message.seq > 1) received.push(message.text);
    }
    assert.deepEqual(received, texts);
  });

  test('receipts, blocks, suspensions, sign-outs and deletions reach the other', async (t) => {
    const { one, other, here, there, roomId } = await pairOnTwoServers(t);
    const [hereSocket, thereSocket] = [await here.connect(), await there.connect()];

    const { id: messageId } = await thereSocket.say(roomId, 'Read this');
    hereSocket.send({ type: 'receipt.read', roomId, messageId });
    assert.equal((await thereSocket.next('receipt.update')).lastReadMessageId, messageId);

    await succeed(here.put(`/blocks/${there.id}`));
    assert.equal((await thereSocket.next('room.blocked')).blocked, 'by_partner');
    assert.equal((await thereSocket.say(roomId, 'No')).error.code, 'blocked');

    await one.suspend(there);
    await thereSocket.next('me.changed');
    assert.equal((await thereSocket.say(roomId, 'No')).error.code, 'suspended');

    await succeed(one.client(there.token).post('/auth/sign-out'));
    assert.equal(await thereSocket.closed, CLOSE_CODE.sessionEnded);

    await succeed(other.client(here.token).post('/me/delete', { confirmation: 'DELETE' }));
    assert.equal(await hereSocket.closed, CLOSE_CODE.sessionEnded);
  });

  test('a lone server relays nothing, and a newcomer hears it from its first moment', async (t) => {
    const env = await storageFor(t);
    const lone = await serverFor(t, { env });
    const listener = new pg.Client(env.DATABASE_URL);
    await listener.connect();
    afterTest(t, () => listener.end());
    await listener.query('listen profile_chat');
    const firstNotice = once(listener, 'notification');
    const [sender, recipient] = await lone.members(2, { points: 50 });
    const roomId = await sender.openRoom(recipient);
    const sending = await sender.connect();

    const newcomer = await serverFor(t, { env });
    const receiving = await newcomer.client(recipient.token).connect();
    await sending.say(roomId, 'Welcome');

    assert.equal((await receiving.next('message.new')).message.text, 'Welcome');
    const [{ payload }] = await firstNotice;
    assert.deepEqual(JSON.parse(atob(payload.split(' ')[1])), { hello: true, wasAway: false });

    await newcomer.pause();
    assert.equal((await sending.say(roomId, 'Undisturbed')).type, 'message.ack');
  });

  test('after the event connection is lost, every socket is told to catch up', async (t) => {
    const { one, here, there } = await pairOnTwoServers(t);
    const sockets = [await here.connect(), await there.connect()];

    await sql`select pg_terminate_backend(min(pid)) from pg_stat_activity
      where application_name = 'profile-chat events' and datname = current_database()`.execute(
      one.ctx.db,
    );

    for (const { closed } of sockets) assert.equal(await closed, CLOSE_CODE.restart);
  });

  test('wrong passwords are counted together', async (t) => {
    const servers = await startServers(t, 2, { RATE_LIMITS: 'on' });
    const { email } = await servers[0].signUp();
    const guess = (n) => servers[n % 2].client().post('/auth/sign-in', { email, password: 'no' });
    const { attempts } = ATTEMPT_LIMITS.passwordByEmailAndAddress;

    const answers = await Promise.all(Array.from({ length: attempts + 6 }, (_, n) => guess(n)));

    assert.equal(answers.filter(({ status }) => status === 401).length, attempts);
    await assertRefused(guess(0), 429, 'rate_limited');
  });

  test('four that start together migrate once, and share their jobs without a fault', async (t) => {
    const servers = await startServers(t, 4);
    const members = await Promise.all(servers.map((server) => server.member({ points: 50 })));
    await Promise.all(members.map((member, index) => member.openRoom(members.at(index - 1))));

    await Promise.all(
      members.map((member) => succeed(member.post('/me/delete', { confirmation: 'DELETE' }))),
    );
    await Promise.all(servers.map((server) => server.runJobs()));

    for (const table of ['purges', 'photos', 'rooms', 'roomMembers']) {
      assert.deepEqual(await servers[0].rows(table), [], table);
    }
    assert.deepEqual(await findFaults(servers[0].ctx), []);
    const lines = servers.flatMap((server) => server.logLines);
    assert.deepEqual(
      lines.filter((line) => JSON.parse(line).level !== 'info'),
      [],
    );
  });
});
