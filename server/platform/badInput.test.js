import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { FRAME } from '../../contract/events.js';
import { findFaults } from '../operator/check.js';
import { routesOf } from '../operator/openapi.js';
import { badBytes, badValue, spoiled } from '../testing/badInput.js';
import { buildCommunity } from '../testing/community.js';
import { makeJpeg, startTestServer } from '../testing/index.js';

const SEED = Number(process.env.FUZZ_SEED ?? 6);
const RUNS = Number(process.env.FUZZ_RUNS ?? 40);
const MEDIA_TYPES = ['application/json', 'application/x-www-form-urlencoded', 'image/jpeg', ';'];

let server;
let community;
before(async () => {
  server = await startTestServer();
  community = await buildCommunity(server);
});
after(() => server.stop());

const sample = (arbitrary, numRuns = RUNS) => fc.sample(arbitrary, { seed: SEED, numRuns });
const shortly = (input) => JSON.stringify(input).slice(0, 500);

/** Values that a field of this name takes. Ids of every kind go wherever an id is asked for. */
function goodValuesOf(name, jsonSchema = {}) {
  const { member, partner, blocked, moderator, ...things } = community;
  const ids = [member.id, partner.id, blocked.id, moderator.id, ...Object.values(things)];
  const byName = {
    email: [partner.email, 'new@example.com'],
    password: [member.password],
    current: [member.password],
    next: [member.password],
    birthDate: [member.birthDate],
    gender: ['male'],
    region: ['KR-11'],
    regionCode: ['KR-11'],
    photoIds: [member.photoIds, []],
    clientId: ['one', 'two', 'three'],
    sku: ['points_100'],
    receipt: ['local:generated'],
    cursor: [],
  };
  if (byName[name]) return byName[name];
  if (name === 'id' || name.endsWith('Id')) return [...ids, things[name] ?? partner.id];
  if (jsonSchema.type === 'boolean') return [true, false];
  return jsonSchema.enum ?? ['12'];
}

function fieldsFor(schema) {
  const { properties = {} } = schema ? z.toJSONSchema(schema, { io: 'input' }) : {};
  const entries = Object.entries(properties);
  return spoiled(Object.fromEntries(entries.map(([name, of]) => [name, goodValuesOf(name, of)])));
}

function addressOf(route, params, query) {
  const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  const path = route.url.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(String(asText(params[name])).toWellFormed()),
  );
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => [name, asText(value)]),
  );
  return `${path}?${new URLSearchParams(pairs)}`;
}

async function assertNoFault(route, { params, query, body, type }) {
  const caller = route.access === 'moderator' ? community.moderator : community.member;
  const address = addressOf(route, params, query);
  const sent = route.method === 'GET' ? undefined : body;
  const answer = await caller.call(route.method, address, sent, type && { 'content-type': type });
  assert.ok(
    answer.status < 500 || answer.body.error?.code === 'unavailable',
    shortly([route.method, address, sent]),
  );
  if (answer.body.error?.code === 'unauthorized') {
    community.member = { ...community.member, ...(await server.signIn(community.member)) };
  }
}

async function assertNothingBroke() {
  assert.deepEqual(
    server.logLines.filter((line) => /"level":"error"|storage is unavailable/.test(line)),
    [],
  );
  assert.deepEqual(await findFaults(server.ctx), []);
}

test('generated bad frames are answered, and the socket stays open', async () => {
  const socket = await community.member.connect();
  const fields = spoiled({
    type: [FRAME.messageSend, FRAME.messageSend, FRAME.receiptRead],
    roomId: [community.roomId],
    clientId: Array.from({ length: 1000 }, (_, n) => `frame${n}`),
    kind: ['text', 'photo'],
    photoId: goodValuesOf('photoId'),
    messageId: goodValuesOf('messageId'),
  });
  const frames = fc.tuple(fields, badValue).map(([frame, text]) => ({ ...frame, text }));

  sample(frames, RUNS * 20).forEach(socket.send);
  for (const bytes of sample(badBytes)) {
    socket.socket.send(bytes);
    socket.socket.send(bytes.toString());
  }

  assert.equal((await socket.say(community.roomId, 'Still open')).type, FRAME.messageAck);
  const codes = new Set(socket.frames.flatMap((frame) => frame.error?.code ?? []));
  assert.deepEqual(codes, new Set(['invalid', 'not_found']));
  await assertNothingBroke();
});

test('generated bad input on every declared route never gives a 500', async () => {
  // Reading comes first, while all that the community made is still in sight.
  const routes = routesOf(server.ctx).toSorted(
    (a, b) => (b.method === 'GET') - (a.method === 'GET'),
  );
  for (const route of routes) {
    const place = { params: fieldsFor(route.params), query: fieldsFor(route.query) };
    const wrongFields = fc.record({ ...place, body: fieldsFor(route.body) });
    const wrongBytes = fc.record({
      ...place,
      body: badBytes,
      type: fc.constantFrom(...MEDIA_TYPES),
    });
    const takesInput = route.params || route.query || route.body;
    const requests = [
      ...sample(wrongFields, takesInput ? RUNS : 1),
      ...(route.method === 'GET' ? [] : sample(wrongBytes, RUNS / 4)),
    ];
    for (const request of requests) await assertNoFault(route, request);
  }
  await assertNothingBroke();
});

test('a JPEG with generated damage is stored or refused', async () => {
  const jpeg = await makeJpeg();
  const damage = fc.array(fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255)), { minLength: 1 });
  const uploader = await server.member();
  for (const changes of sample(damage)) {
    const damaged = Buffer.from(jpeg);
    for (const [offset, byte] of changes) damaged[offset] = byte;
    const { status } = await uploader.post('/photos?context=chat', damaged);
    assert.ok([201, 413, 415].includes(status), shortly(changes));
  }
  await assertNothingBroke();
});
