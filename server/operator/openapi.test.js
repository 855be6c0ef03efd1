import assert from 'node:assert/strict';
import { test } from 'node:test';
import { errorShape } from '../platform/shapes.js';
import { buildCommunity } from '../testing/community.js';
import { makeJpeg } from '../testing/index.js';
import { sampleAccountCalls } from '../testing/mail.js';
import { serverFor } from '../testing/operating.js';
import { routesOf } from './openapi.js';

const jws = (payload) => `e30.${Buffer.from(JSON.stringify(payload)).toString('base64url')}.x`;

/** Parsing drops fields that a shape lacks, so the comparison also finds undocumented ones. */
const assertShape = (shape, body, name) => assert.deepEqual(shape.parse(body), body, name);

/** A call to each route with a JSON reply, as `[client, path, body]`; a plain GET needs none. */
async function sampleCalls(server, community) {
  const { member, partner, moderator, roomId, postId, photoId, reportId } = community;
  const credentials = { email: 'new@example.com', password: member.password };
  return {
    ...(await sampleAccountCalls(server)),
    'POST /auth/sign-up': [server.client(), '/auth/sign-up', credentials],
    'POST /auth/sign-in': [server.client(), '/auth/sign-in', member],
    'POST /auth/deleted': [
      server.client(),
      '/auth/deleted',
      { memberId: member.id, purchaseAccountId: 'another' },
    ],
    'PUT /me/birth-date': [member, '/me/birth-date', member],
    'PUT /me/profile': [member, '/me/profile', member.profile],
    'PATCH /me/settings': [member, '/me/settings', { pushOn: false }],
    'POST /photos': [member, '/photos?context=chat', await makeJpeg()],
    'GET /photos/:id': [member, `/photos/${photoId}`],
    'GET /profiles/:id': [member, `/profiles/${partner.id}`],
    'GET /posts/:id': [member, `/posts/${postId}`],
    'POST /posts': [member, '/posts', { clientId: 'post', text: 'Today' }],
    'POST /rooms/first': [
      member,
      '/rooms/first',
      { recipientId: moderator.id, clientId: 'first', text: 'Hello' },
    ],
    'GET /rooms/:id': [member, `/rooms/${roomId}`],
    'PATCH /rooms/:id': [member, `/rooms/${roomId}`, { favorite: false }],
    'GET /rooms/:id/messages': [member, `/rooms/${roomId}/messages`],
    'POST /points/verify': [
      member,
      '/points/verify',
      { store: 'local', sku: 'points_100', receipt: 'local:sample' },
    ],
    'POST /points/apple-notifications': [
      server.client(),
      '/points/apple-notifications',
      { signedPayload: jws({ notificationType: 'TEST' }) },
    ],
    'POST /reports': [
      partner,
      '/reports',
      { targetType: 'profile', targetId: member.id, reason: 'other' },
    ],
    'GET /moderation/targets/:id/reports': [moderator, `/moderation/targets/${postId}/reports`],
    'GET /moderation/reports/:id/messages': [moderator, `/moderation/reports/${reportId}/messages`],
  };
}

test('every route has its reply described, and real replies have exactly that shape', async (t) => {
  const server = await serverFor(t);
  const community = await buildCommunity(server);
  const samples = await sampleCalls(server, community);
  const answering = routesOf(server.ctx).filter((route) => route.status !== 204);

  for (const route of answering) {
    const name = `${route.method} ${route.url}`;
    assert.ok(route.reply, `${name} declares no reply`);
    if (typeof route.reply === 'string') continue;
    const usualCaller = route.access === 'moderator' ? community.moderator : community.member;
    const [client, path, sent] = samples[name] ?? [usualCaller, route.url];

    const { status, body } = await client.call(route.method, path, sent);

    const successes = [route.status ?? 200, ...(route.otherStatuses ?? [])];
    assert.ok(successes.includes(status), `${name}: ${JSON.stringify(body)}`);
    assertShape(route.reply, body, name);
    assert.notEqual(body.items?.length, 0, `${name} shows nothing of its items`);
  }

  await server.suspend(community.member);
  for (const post of [{}, { clientId: 'a' }, { clientId: 'b', text: 'Suspended' }]) {
    assertShape(errorShape, (await community.member.post('/posts', post)).body);
  }
});

test("the document gives each route's input, access and reply, with no loose reference", async (t) => {
  const server = await serverFor(t, { mode: 'production' });
  const { paths, components, ...document } = await server.client().read('/openapi.json');

  assert.equal(document.openapi, '3.1.0');
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routesOf(server.ctx).length);
  const first = paths['/rooms/first'].post;
  const schemaOf = ({ content }) => content['application/json'].schema;
  assert.deepEqual(schemaOf(first.requestBody).required, ['recipientId', 'clientId', 'text']);
  assert.deepEqual(schemaOf(first.responses[201]).properties.room, {
    $ref: '#/components/schemas/Room',
  });
  assert.deepEqual([first.security, paths['/health'].get.security], [[{ session: [] }], []]);
  assert.deepEqual(
    paths['/rooms/{id}/messages'].get.parameters.map(({ name, required }) => [name, required]),
    [
      ['id', true],
      ['before', false],
      ['after', false],
    ],
  );
  for (const [, target] of JSON.stringify([paths, components]).matchAll(/"\$ref":"(.*?)"/g)) {
    assert.ok(components.schemas[target.replace('#/components/schemas/', '')], target);
  }
});
