import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { GENDERS, REGION_CODES } from '../../contract/choices.js';
import { FIRST_MESSAGE_COST, TEXT_RULES } from '../../contract/limits.js';
import { checkText } from '../../contract/text.js';
import { closeApp, openApp } from '../app.js';
import { ACTIVITIES } from '../members/activity.js';
import { readConfig } from '../platform/config.js';
import { screenText } from '../screening/screenText.js';
import { startTestServer, succeed } from '../testing/index.js';
import { describeAccounts } from './accounts.js';
import { CHAT_MEMBERS, HOST, HOSTS_POST } from './chats.js';
import { ADULTS, EVERYONE, TEENS } from './people.js';
import { seedDemo } from './seed.js';
import { seedPosts } from './seedPosts.js';
import { seedReports } from './seedReports.js';
import { STORIES } from './stories.js';

const SAMPLES = [...EVERYONE, ...CHAT_MEMBERS];

let server;
const signIn = (email) => server.signIn({ email, password: 'demo-password' });
const nicknamesIn = (page) => page.items.map((card) => card.nickname);

/** A context whose transactions all fail from the given one on, as if the process had died. */
function dyingAfter(ctx, transactions) {
  let left = transactions;
  return {
    ...ctx,
    transaction: (work) => (left-- > 0 ? ctx.transaction(work) : Promise.reject(new Error('died'))),
  };
}

before(async () => {
  server = await startTestServer({ env: { RATE_LIMITS: 'on' } });
  await server.pause();
  // As the demo command does it: before the server listens.
  const logDestination = { write: (line) => server.logLines.push(line) };
  const ctx = await openApp(readConfig('demo', server.settings), { logDestination });
  await assert.rejects(seedDemo(dyingAfter(ctx, 40)), /died/);
  await seedDemo(ctx);
  await closeApp(ctx);
  await server.resume();
  await server.runJobs();
});
after(() => server.stop());

test('a seed that was cut short ends with every member once, and their points once', async () => {
  const members = await server.rows('members');
  const present = members.filter((member) => member.listedAt && member.emailConfirmedAt);
  assert.deepEqual([members.length, present.length], [SAMPLES.length, SAMPLES.length - 1]);
  const grants = (await server.rows('ledger')).filter(({ reason }) => reason === 'admin');
  const granted = grants.filter(({ memberId }) => present.some(({ id }) => id === memberId));
  assert.equal(granted.length, present.length);
});

test('the fixed member has 120 points and no rooms, and the moderator has the role', async () => {
  const member = await signIn('member@example.com');
  assert.equal(await member.balance(), 120);
  assert.deepEqual((await member.read('/rooms')).items, []);
  const moderator = await signIn('moderator@example.com');
  assert.equal((await moderator.read('/me')).role, 'moderator');
});

test('the printed accounts are the first cards in the grid', async () => {
  const member = await signIn('member@example.com');
  const printed = await describeAccounts(server.ctx);
  const firstCards = nicknamesIn(await member.read('/profiles')).slice(0, 4);
  firstCards.forEach((nickname, index) => {
    assert.match(printed, new RegExp(`member${index + 1}@example.com +${nickname},`));
  });
});

test('every region has women and men', async () => {
  const member = await signIn('member@example.com');
  for (const region of REGION_CODES) {
    for (const gender of GENDERS) {
      const { items } = await member.read(`/profiles?region=${region}&gender=${gender}`);
      assert.ok(items.length > 0, `${region} ${gender}`);
    }
  }
});

test('a teenager sees the other teenagers and nobody else', async () => {
  const teenager = await signIn(TEENS[0].email);
  const others = TEENS.slice(1).map((person) => person.nickname);
  assert.deepEqual(nicknamesIn(await teenager.read('/profiles')), others);
});

test('each age group has posts and the queue has reports, once even after a second run', async () => {
  await seedPosts(server.ctx);
  await seedReports(server.ctx);
  for (const group of [ADULTS, TEENS]) {
    const { items } = await (await signIn(group[0].email)).read('/posts');
    assert.deepEqual(
      items.map(({ text }) => text).filter((text) => text !== HOSTS_POST.text),
      STORIES.filter(([author]) => group.includes(author)).map(([, text]) => text),
    );
  }
  const { items } = await (await signIn('moderator@example.com')).read('/moderation/reports');
  assert.deepEqual(
    items.map(({ reason, reportCount, preview }) => [reason, reportCount, preview.messages.length]),
    [
      ['underage', 1, 0],
      ['harassment', 1, 3],
      ['spam', 2, 0],
    ],
  );
});

test('the first cards show every activity, and the first start logs no push', async () => {
  const { items } = await (await signIn('member@example.com')).read('/profiles');
  assert.deepEqual(new Set(items.map(({ activity }) => activity)), new Set(ACTIVITIES));
  assert.deepEqual(
    server.logLines.filter((line) => /push/i.test(line)),
    [],
  );
});

test('one account has a room of every kind, and two refunds', async () => {
  const host = await signIn(HOST.email);
  const { items } = await host.read('/rooms');
  const states = ['originPost', 'partnerSuspended', 'partnerRemoved', 'refunded', 'unreadCount'];
  const describe = (room) => [
    room.partner.nickname,
    room.waitingFor,
    ...states.filter((state) => room[state]),
  ];
  assert.deepEqual(items.map(describe), [
    ['Taeyang', 'me', 'originPost', 'unreadCount'],
    ['도현', null],
    ['보름달', 'me', 'unreadCount'],
    ['Haeun', null, 'unreadCount'],
    ['재민', 'partner'],
    ['Marco', 'partner', 'partnerSuspended'],
    ['코인박사', null, 'partnerRemoved', 'refunded'],
    [null, 'partner', 'refunded'],
  ]);
  const request = await host.read(`/rooms/${items[0].id}/messages`);
  assert.deepEqual(
    request.items.map(({ kind }) => kind),
    ['text', 'photo', 'text'],
  );
  assert.equal((await host.get(`/profiles/${items[3].partner.id}`)).status, 404);
  assert.equal(await host.balance(), HOST.points - 2 * FIRST_MESSAGE_COST);
});

test('nicknames are distinct, and all words pass the rules that members face', () => {
  assert.equal(new Set(SAMPLES.map((person) => person.nickname)).size, SAMPLES.length);
  const texts = [
    ...SAMPLES.flatMap((person) =>
      ['nickname', 'statusMessage'].map((field) => [field, person[field]]),
    ),
    ...[HOSTS_POST.text, ...STORIES.map(([, text]) => text)]
      .filter(Boolean)
      .map((text) => ['post', text]),
  ];
  for (const [field, text] of texts) {
    assert.equal(checkText(text, TEXT_RULES[field]).problem, null, text);
    assert.equal(screenText(field, text), null, text);
  }
});

test('a deleted sample member is not seeded or printed again', async () => {
  const { email } = ADULTS[0];
  await succeed((await signIn(email)).post('/me/delete', { confirmation: 'DELETE' }));
  await seedDemo(server.ctx);
  assert.equal((await server.rows('members')).length, SAMPLES.length);
  assert.ok(!(await describeAccounts(server.ctx)).includes(email));
});

test('a production database is never seeded', async (t) => {
  const production = await startTestServer({ mode: 'production' });
  t.after(production.stop);
  await assert.rejects(seedDemo(production.ctx), /Only a demo/);
  assert.deepEqual(await production.rows('members'), []);
});
