import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { appendMessages } from '../chat/append.js';
import { takeSeats } from '../chat/seats.js';
import { endSessions } from '../members/sessions.js';
import { startConversation, textsOf } from '../testing/conversation.js';
import { assertRefused, onPostgres } from '../testing/index.js';
import { raceBehind } from '../testing/locks.js';
import { serverForTest } from '../testing/suite.js';
import { deleteInBatches } from './jobs.js';

const skip = !onPostgres && 'SQLite runs one transaction at a time: set TEST_DATABASE_URL';

describe('a transaction that has waited for another', { skip }, () => {
  test('acks a repeat of the message that another server was still storing', async (t) => {
    const server = await serverForTest(t);
    const { a, b, roomId } = await startConversation(server);
    const content = { clientId: 'twice', kind: 'text', text: 'Once' };
    const draft = { roomId, memberId: a.id, ...content };

    const answer = await raceBehind(
      server.ctx,
      async (tx) => appendMessages(tx, await takeSeats(tx, [draft])),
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
      () => deleteInBatches(server.ctx, 'posts', 'id', inOrder, 1),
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
  /** Gives the codes of all failures but a lost race, which a shared commit tries again. */
  async function commitCrossed(t, makeContents) {
    const server = await serverForTest(t);
    const sender = await server.member({ points: 100 });
    const [one, other] = [
      await sender.openRoom(await server.member()),
      await sender.openRoom(await server.member()),
    ];
    const commit = (roomId, contents) =>
      server.ctx.transaction(async (tx) => {
        const drafts = contents.map((content) => ({ roomId, memberId: sender.id, ...content }));
        await appendMessages(tx, await takeSeats(tx, drafts));
      });

    const codes = new Set();
    for (let round = 0; round < 5; round += 1) {
      const contents = await makeContents(sender);
      const commits = [commit(one, contents), commit(other, contents.toReversed())];
      await Promise.all(commits.map((each) => each.catch(({ code }) => codes.add(code))));
    }
    return [...codes].filter((code) => !server.ctx.dialect.lostRace({ code }));
  }

  test('do not deadlock on the photos', async (t) => {
    async function twoPhotos(sender) {
      const photos = [await sender.upload('chat'), await sender.upload('chat')];
      return photos.map(({ id }) => ({ clientId: randomUUID(), kind: 'photo', photoId: id }));
    }
    assert.deepEqual(await commitCrossed(t, twoPhotos), []);
  });

  test('do not deadlock on the clientIds', async (t) => {
    const text = () => ({ clientId: randomUUID(), kind: 'text', text: 'Hi' });
    assert.deepEqual(await commitCrossed(t, () => Array.from({ length: 500 }, text)), []);
  });
});
