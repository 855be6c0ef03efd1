import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { MAX_PHOTO_BYTES } from '../../contract/limits.js';
import { SLOW_UPLOAD_MS, UPLOAD_BYTES_IN_MEMORY } from '../platform/limits.js';
import { assertRefused, makeJpeg } from '../testing/index.js';
import { serverForTest } from '../testing/suite.js';

const { total, perMember } = UPLOAD_BYTES_IN_MEMORY;

/** Announces the largest photo, and sends none of it. */
function stallUpload(server, { token }) {
  const headers = { authorization: `Bearer ${token}`, 'content-length': MAX_PHOTO_BYTES };
  const request = http.request(`${server.url}/photos?context=chat`, { method: 'POST', headers });
  request.on('error', () => {}).flushHeaders();
  return request;
}

test('uploads that stall give way to a member who holds less', async (t) => {
  const server = await serverForTest(t);
  const [member, oneTooMany, ...stallers] = await server.members(2 + total / perMember);
  const stalled = stallers
    .flatMap((staller) => Array(perMember / MAX_PHOTO_BYTES).fill(staller))
    .concat(oneTooMany)
    .map((staller) => stallUpload(server, staller));
  async function nextRefusal() {
    const [response] = await Promise.any(stalled.map((request) => once(request, 'response')));
    return response.statusCode;
  }
  const firstRefusal = nextRefusal();
  const upload = async () => member.post('/photos?context=chat', await makeJpeg());

  try {
    assert.equal(await firstRefusal, 503);
    await assertRefused(upload(), 503, 'unavailable');

    server.clock.advance(SLOW_UPLOAD_MS);
    const displaced = nextRefusal();
    assert.equal((await upload()).status, 201);
    assert.equal(await displaced, 503);
  } finally {
    stalled.forEach((request) => request.destroy());
  }
});
