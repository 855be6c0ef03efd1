import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused, runCommand, startTestServer, succeed } from '../testing/index.js';

const NO_KEY = import.meta.filename;

let server, member;

before(async () => {
  server = await startTestServer();
  member = await server.member();
});
after(() => server.stop());

const product = (...args) => runCommand(['product', ...args], server.settings);
const verify = (client, fields) =>
  client.post('/points/verify', { store: 'local', sku: 'points_100', ...fields });

test('the operator changes products and prices beside a running server', async () => {
  await product('set', 'points_50', '50', ' ₩1,200 ');
  const { stdout } = await product('retire', 'points_300');
  assert.match(stdout, /points_300\t300\t₩5,500\tretired/);
  const { items } = await member.read('/points/products');
  assert.deepEqual(items[0], {
    id: 'points_50',
    storeSku: 'points_50',
    points: 50,
    priceLabel: '₩1,200',
  });
  assert.deepEqual(
    items.map(({ points }) => points),
    [50, 100, 650, 1400],
  );
});

test('a mistaken product command names the mistake', async () => {
  const mistakes = [
    [['set', 'points_5', 'five', '₩100'], /POINTS must be a whole number/],
    [['retire', 'nothing'], /There is no product "nothing"/],
  ];
  for (const [args, message] of mistakes) {
    const { status, stderr } = await product(...args);
    assert.equal(status, 1);
    assert.match(stderr, message);
  }
});

test('the demo credits a local receipt once, to one member', async () => {
  const claim = { receipt: 'local:b25l+/=' };
  assert.deepEqual(await succeed(verify(member, claim)), { credited: 100, balance: 100 });
  assert.deepEqual(await succeed(verify(member, claim)), { credited: 0, balance: 100 });
  await assertRefused(verify(await server.member(), claim), 409, 'receipt_used');
});

test('the demo refuses what is no local receipt for a product', async () => {
  const claims = [
    { receipt: 'local:' },
    { receipt: 'local:2', sku: 'gold' },
    { receipt: '1', store: 'apple' },
  ];
  for (const claim of claims) await assertRefused(verify(member, claim), 422, 'receipt_invalid');
  await assertRefused(verify(member, { receipt: 'local:\u0000' }), 400, 'invalid');
});

test('a store that is not set up is unavailable, so that its receipts are kept', async (t) => {
  const production = await startTestServer({ mode: 'production' });
  t.after(production.stop);
  const claim = { store: 'google', receipt: 'token' };
  await assertRefused(verify(await production.member(), claim), 503, 'unavailable');
});

test('a bad store setting stops the start, and is named', async () => {
  const mistakes = [
    [{ APPLE_BUNDLE_ID: 'com.example.app' }, /APPLE_KEY_FILE must be set when APPLE_BUNDLE_ID is/],
    [{ APPLE_KEY_FILE: NO_KEY }, /APPLE_KEY_FILE must name a readable file/],
    [{ GOOGLE_KEY_FILE: `${NO_KEY}.missing` }, /GOOGLE_KEY_FILE must name a readable file/],
    [{ GOOGLE_API_URL: 'http://example.com' }, /GOOGLE_API_URL must be an https/],
    [{ SANDBOX_ACCOUNTS: 'tester' }, /SANDBOX_ACCOUNTS must be email addresses/],
  ];
  for (const [env, message] of mistakes) {
    await assert.rejects(startTestServer({ mode: 'production', env }), message);
  }
});
