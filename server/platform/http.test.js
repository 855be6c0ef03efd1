import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { assertRefused, succeed } from '../testing/index.js';
import { serverForFile } from '../testing/suite.js';

const server = serverForFile();

test('a request that offers to upgrade to HTTP/2 is served as any other', async () => {
  const { id, email, password } = await server.signUp();
  const headers = { connection: 'Upgrade', upgrade: 'h2c', 'content-type': 'application/json' };
  const sent = request(`${server.url}/auth/sign-in`, { method: 'POST', headers, agent: false });

  const [response] = await once(sent.end(JSON.stringify({ email, password })), 'response');

  assert.equal(response.statusCode, 200);
  assert.equal((await json(response)).me.id, id);
});

test('an empty body may have any label, and any other must be JSON', async () => {
  const member = await server.signUp();
  const asForm = { 'content-type': 'application/x-www-form-urlencoded' };

  const error = await assertRefused(
    member.patch('/me/settings', { pushOn: false }, asForm),
    400,
    'invalid',
  );
  assert.match(error.message, /application\/json/);
  await succeed(member.post('/auth/sign-out', undefined, asForm));
});
