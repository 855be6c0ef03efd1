import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { GENDERS, REGION_CODES } from '../../contract/choices.js';
import { TEXT_RULES } from '../../contract/limits.js';
import { checkText } from '../../contract/text.js';
import { startTestServer, succeed } from '../testing/index.js';
import { describeAccounts } from './accounts.js';
import { ADULTS, EVERYONE, TEENS } from './people.js';
import { seedDemo } from './seed.js';
import { seedPosts } from './seedPosts.js';
import { seedReports } from './seedReports.js';
import { STORIES } from './stories.js';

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
  server = await startTestServer();
  await assert.rejects(seedDemo(dyingAfter(server.ctx, 40)), /died/);
  await seedDemo(server.ctx);
});
after(() => server.stop());

test('a seed that was cut short ends with every member once, and their points once', async () => {
  const members = await server.rows('members');
  assert.equal(members.filter((member) => member.listedAt).length, EVERYONE.length);
  const grants = (await server.rows('ledger')).filter(({ reason }) => reason === 'admin');
  assert.equal(grants.length, EVERYONE.length);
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
      items.map(({ text }) => text),
      STORIES.filter(([author]) => group.includes(author)).map(([, text]) => text),
    );
  }
  const { items } = await (await signIn('moderator@example.com')).read('/moderation/reports');
  assert.deepEqual(
    items.map(({ reason, reportCount, preview }) => [reason, reportCount, preview.messages.length]),
    [
      ['underage', 1, 0],
      ['spam', 2, 0],
      ['harassment', 1, 3],
    ],
  );
});

test('nicknames are distinct, and all words pass the rules that members face', () => {
  assert.equal(new Set(EVERYONE.map((person) => person.nickname)).size, EVERYONE.length);
  for (const person of EVERYONE) {
    for (const field of ['nickname', 'statusMessage']) {
      assert.equal(checkText(person[field], TEXT_RULES[field]).problem, null, person[field]);
    }
  }
});

test('a deleted sample member is not seeded or printed again', async () => {
  const { email } = ADULTS[0];
  await succeed((await signIn(email)).post('/me/delete', { confirmation: 'DELETE' }));
  await seedDemo(server.ctx);
  assert.equal((await server.rows('members')).length, EVERYONE.length);
  assert.ok(!(await describeAccounts(server.ctx)).includes(email));
});

test('a production database is never seeded', async (t) => {
  const production = await startTestServer({ mode: 'production' });
  t.after(production.stop);
  await assert.rejects(seedDemo(production.ctx), /Only a demo/);
  assert.deepEqual(await production.rows('members'), []);
});
