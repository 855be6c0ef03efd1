import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, createClient } from '../testing/index.js';
import { serverFor } from '../testing/operating.js';

const logOf = (server) => server.logLines.map((line) => JSON.parse(line));

test('the log names routes by pattern, and holds no token, link, email or words', async (t) => {
  const server = await serverFor(t, { mode: 'production', env: { LOG_LEVEL: 'debug' } });
  const [sender, recipient] = await server.members(2, { points: 50 });
  const roomId = await sender.openRoom(recipient, { text: 'private-words' });
  await (await sender.connect()).say(roomId, 'private-words');
  const link = (await sender.read('/me')).photos[0].url;
  await sender.read(link);
  await sender.read('/rooms?search=private-words');
  await sender.get('/private-words');
  await sender.get('/%private-words');
  await server.pause();

  const requests = logOf(server).map(({ method, route, status }) => `${method} ${route} ${status}`);
  for (const expected of ['GET /media/:id/:size 200', 'POST /rooms/first 201', 'GET unknown 404']) {
    assert.ok(requests.includes(expected), expected);
  }
  const signature = link.split('signature=')[1];
  for (const secret of [sender.token, sender.email, sender.password, signature, 'private-words']) {
    assert.ok(!server.logLines.join('').includes(secret), secret);
  }
});

test('answers and refusals carry the security headers', async (t) => {
  const server = await serverFor(t, { mode: 'production' });
  for (const path of ['/health', '/me', '/nowhere']) {
    const { headers } = await server.client().get(path);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.match(headers.get('content-security-policy'), /default-src 'self'/);
    assert.match(headers.get('strict-transport-security'), /max-age=\d+/);
  }
});

test('metrics are served on their own port alone, and only when it is set', async (t) => {
  const portOf = (server) => logOf(server).find(({ msg }) => msg === 'serving metrics')?.port;
  assert.equal(portOf(await serverFor(t)), undefined);

  const server = await serverFor(t, { env: { METRICS_PORT: '0' } });
  const [sender, recipient] = await server.members(2, { points: 50 });
  const roomId = await sender.openRoom(recipient);
  await (await sender.connect()).say(roomId, 'Counted');
  await sender.read(`/rooms/${roomId}`);
  await assertRefused(sender.get('/metrics'), 404, 'not_found');

  const metrics = String(await createClient(`http://127.0.0.1:${portOf(server)}`).read('/metrics'));
  assert.match(metrics, /^profile_chat_messages_stored_total 2$/m);
  assert.match(metrics, /^profile_chat_open_sockets 1$/m);
  assert.match(metrics, /_count\{method="GET",route="\/rooms\/:id",status="200"\} 1$/m);
  assert.ok(!metrics.includes(roomId));
});
