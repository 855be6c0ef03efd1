import assert from 'node:assert/strict';
import { test } from 'node:test';
import { errorShape } from '../platform/shapes.js';
import { buildCommunity } from '../testing/community.js';
import { serverFor } from '../testing/operating.js';
import { callEveryRoute } from '../testing/sampleCalls.js';
import { routesOf } from './openapi.js';

/** Parsing drops fields that a shape lacks, so the comparison also finds undocumented ones. */
const assertShape = (shape, body, name) => assert.deepEqual(shape.parse(body), body, name);

test('every route has its reply described, and real replies have exactly that shape', async (t) => {
  const server = await serverFor(t);
  const community = await buildCommunity(server);

  for (const { route, name, body } of await callEveryRoute(server, community)) {
    assert.ok(route.reply, `${name} declares no reply`);
    if (typeof route.reply === 'string') continue;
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
