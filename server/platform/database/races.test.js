import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { appendMessages } from '../../chat/append.js';
import { lockMemberships } from '../../chat/memberships.js';
import { endSessions } from '../../members/sessions.js';
import { startConversation, textsOf } from '../../testing/conversation.js';
import { assertRefused, onPostgres } from '../../testing/index.js';
import { raceBehind } from '../../testing/locks.js';
import { serverForTest } from '../../testing/suite.js';
import { deleteInBatches } from '../jobs.js';

const skip = !onPostgres && 'SQLite runs one transaction at a time: set TEST_DATABASE_URL';

describe('a transaction that has waited for another', { skip }, () => {
  test('acks a repeat of the message that another server was still storing', async (t) => {
    const server = await serverForTest(t);
    const { a, b, roomId } = await startConversation(server);
    const content = { clientId: 'twice', kind: 'text', text: 'Once' };
    const draft = { roomId, memberId: a.id, ...content };

    const answer = await raceBehind(
      server.ctx,
      async (tx) => appendMessages(tx, await lockMemberships(tx, [draft])),
      () => a.socket.say(roomId, content),
    );

    assert.deepEqual([answer.type, answer.seq], ['message.ack', 2]);
    assert.deepEqual(textsOf(await b.history()), ['Hello', 'Once']);
  });

  test('goes on deleting when another server has taken the same batch', async (t) => {
    const server = await serverForTest(t);
    const author = await server.member();
    const first = await author.publish({ clientId: 'a' });
    await author.publish({ clientId: 'b' });
    const inOrder = (posts) => posts.where('authorId', '=', author.id).orderBy('clientId');

    await raceBehind(
      server.ctx,
      (tx) => tx.db.deleteFrom('posts').where('id', '=', first.id).execute(),
      () => deleteInBatches(server.ctx, 'posts', inOrder, 1),
    );

    assert.deepEqual(await server.rows('posts'), []);
  });

  const lateRequests = {
    'registers no phone': (member) =>
      member.put('/me/device-token', { token: 'phone', platform: 'ios' }),
    'changes no password': (member) =>
      member.put('/me/password', { current: member.password, next: 'taken over again' }),
  };
  for (const [outcome, send] of Object.entries(lateRequests)) {
    test(`${outcome} for a session that has just ended`, async (t) => {
      const server = await serverForTest(t);
      const member = await server.signUp();
      const answer = raceBehind(
        server.ctx,
        (tx) => endSessions(tx, member.id),
        () => send(member),
      );
      await assertRefused(answer, 401, 'unauthorized');
      await server.signIn(member);
    });
  }
});

describe("two commits that hold one member's messages in opposite orders", { skip }, () => {
  const PAUSE_AT_EACH_ROW = sql`
    create function pause() returns trigger language plpgsql
      as 'begin perform pg_sleep(0.2); return new; end';
    create trigger pause before insert on messages for each row execute function pause();
    create trigger pause before update on photos for each row execute function pause()`;

  /** Gives every failure but a lost race, which a group commit tries again. */
  async function commitCrossed(t, makeContent) {
    const server = await serverForTest(t);
    const sender = await server.member({ points: 100 });
    const [one, other] = [
      await sender.openRoom(await server.member()),
      await sender.openRoom(await server.member()),
    ];
    const commit = (roomId, contents) =>
      server.ctx.transaction(async (tx) => {
        const drafts = contents.map((content) => ({ roomId, memberId: sender.id, ...content }));
        await appendMessages(tx, await lockMemberships(tx, drafts));
      });

    const contents = [await makeContent(sender), await makeContent(sender)];
    await PAUSE_AT_EACH_ROW.execute(server.ctx.db);
    const commits = [commit(one, contents), commit(other, contents.toReversed())];
    const failures = (await Promise.allSettled(commits)).flatMap(({ reason }) => reason ?? []);
    return failures.filter((error) => !server.ctx.dialect.lostRace(error));
  }

  test('do not deadlock on the photos', async (t) => {
    async function photo(sender) {
      return { clientId: randomUUID(), kind: 'photo', photoId: (await sender.upload('chat')).id };
    }
    assert.deepEqual(await commitCrossed(t, photo), []);
  });

  test('do not deadlock on the clientIds', async (t) => {
    const text = () => ({ clientId: randomUUID(), kind: 'text', text: 'Hi' });
    assert.deepEqual(await commitCrossed(t, text), []);
  });
});
