import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { FIRST_MESSAGE_COST } from '../../contract/limits.js';
import { PASSWORD, createClient, makeJpeg } from '../../server/testing/index.js';
import { afterTest } from '../../server/testing/operating.js';

const TIMEOUT_MS = 120_000;
const POLL_MS = 25;
const MESSAGES_PER_ROOM = 40;
const PRODUCT = { sku: 'points_100', points: 100 };

const partnerStays = (conversation) => conversation % 3 > 0;

/** Calls `attempt` until it gives something, and gives that. */
export async function until(attempt) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await attempt();
    if (result) return result;
    await sleep(POLL_MS);
  }
  throw new Error(`Gave up waiting for ${attempt}`);
}

/**
 * Members who buy points, pay for first messages and chat, beside partners who sign up, read and
 * delete their accounts. Like the app, they repeat only what was not answered or was `unavailable`.
 * `pickUrl()` gives the address of a demo server to try.
 */
export function startLoad(t, pickUrl, senderCount = 4) {
  const seen = { acks: 0, rooms: 0, outages: 0 };
  let isRunning = true;
  let isAbandoned = false;

  function insist(attempt) {
    return until(async () => {
      assert.ok(!isAbandoned, 'The test has ended.');
      const answer = await attempt().catch(() => null);
      const error = answer?.body?.error ?? answer?.error;
      if (error?.code !== 'unavailable') return answer;
      assert.ok(error.retryAfter > 0);
      seen.outages += 1;
      return null;
    });
  }

  /** `repeatCode` is the refusal that means that an unanswered earlier try had worked. */
  async function call(token, method, path, body, repeatCode) {
    const answer = await insist(() => createClient(pickUrl(), token).call(method, path, body));
    const isRepeat = repeatCode && answer.body.error?.code === repeatCode;
    assert.ok(answer.status < 300 || isRepeat, `${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  async function upload(token, context) {
    return (await call(token, 'POST', `/photos?context=${context}`, await makeJpeg())).id;
  }

  async function newMember() {
    const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
    const signedUp = await call(null, 'POST', '/auth/sign-up', credentials, 'email_taken');
    const { token, me } = signedUp.token
      ? signedUp
      : await call(null, 'POST', '/auth/sign-in', credentials);
    await call(token, 'PUT', '/me/birth-date', { birthDate: '1996-05-17' });
    const photoIds = [await upload(token, 'profile')];
    const profile = { nickname: 'Busy', gender: 'male', regionCode: 'KR-11', photoIds };
    await call(token, 'PUT', '/me/profile', profile);
    return { id: me.id, token };
  }

  /** Runs `work` on a new socket, and fails if that closes first. */
  async function onSocket({ token }, work) {
    const socket = await createClient(pickUrl(), token).connect();
    const closed = socket.closed.then((code) => Promise.reject(new Error(`Closed: ${code}`)));
    return Promise.race([work(socket), closed]).finally(() => socket.socket.close());
  }

  /** Sends all the drafts at once, and gives their acks. */
  async function say(sender, roomId, drafts) {
    const acks = new Map();
    await insist(() =>
      onSocket(sender, async (socket) => {
        const unanswered = drafts.filter(({ clientId }) => !acks.has(clientId));
        const sending = unanswered.map(async (draft) => {
          const answer = await socket.say(roomId, draft);
          if (!answer.error) acks.set(draft.clientId, answer);
          return answer;
        });
        return (await Promise.all(sending)).find(({ error }) => error) ?? {};
      }),
    ).then(({ error }) => assert.equal(error, undefined));
    seen.acks += acks.size;
    return [...acks.values()];
  }

  async function meetSomeone(sender, staysAfter) {
    const partner = await newMember();
    const receipt = { store: 'local', sku: PRODUCT.sku, receipt: `local:${randomUUID()}` };
    await call(sender.token, 'POST', '/points/verify', receipt);
    const first = { recipientId: partner.id, clientId: randomUUID(), text: 'Hello' };
    const { room, message } = await call(sender.token, 'POST', '/rooms/first', first);

    const photo = { kind: 'photo', photoId: await upload(sender.token, 'chat') };
    const texts = Array.from({ length: MESSAGES_PER_ROOM }, () => ({ kind: 'text', text: '안녕' }));
    const drafts = [...texts, photo].map((draft) => ({ ...draft, clientId: randomUUID() }));
    const acks = await say(sender, room.id, drafts);
    await insist(() =>
      onSocket(partner, (socket) => {
        socket.send({ type: 'receipt.read', roomId: room.id, messageId: acks[0].id });
        return socket.received('error');
      }),
    );
    if (!staysAfter) {
      await call(partner.token, 'POST', '/me/delete', { confirmation: 'DELETE' }, 'unauthorized');
    }
    seen.rooms += 1;
    return [message, ...acks];
  }

  async function assertKept(sender, conversations) {
    const inOrder = (messages) =>
      messages
        .map(({ id, seq, clientId }) => ({ id, seq, clientId }))
        .sort((a, b) => a.seq - b.seq);
    for (const acknowledged of conversations) {
      const path = `/rooms/${acknowledged[0].roomId}/messages`;
      const { items } = await call(sender.token, 'GET', path);
      assert.deepEqual(inOrder(items), inOrder(acknowledged));
    }
    // Those who delete their accounts have not answered, so their first messages are refunded.
    const paidFor = conversations.filter((_, index) => partnerStays(index));
    const expected = conversations.length * PRODUCT.points - paidFor.length * FIRST_MESSAGE_COST;
    const balance = async () => (await call(sender.token, 'GET', '/me')).pointBalance;
    await until(async () => (await balance()) >= expected);
    assert.equal(await balance(), expected);
  }

  async function keepBusy() {
    const sender = await newMember();
    const conversations = [];
    while (isRunning)
      conversations.push(await meetSomeone(sender, partnerStays(conversations.length)));
    await assertKept(sender, conversations);
  }

  const work = Promise.all(Array.from({ length: senderCount }, keepBusy));
  // Whoever waits for the load next is given its failure.
  work.catch(() => {});
  afterTest(t, () => (isAbandoned = true));

  return {
    seen,
    /** Resolves when one of the counts in `seen` has risen. */
    async more(kind) {
      const before = seen[kind];
      await Promise.race([until(() => seen[kind] > before || isAbandoned), work]);
    },
    /** Finishes what is in hand, then asserts that nothing acknowledged was lost or doubled. */
    async finish() {
      isRunning = false;
      await work;
      t.diagnostic(JSON.stringify(seen));
    },
  };
}
