import assert from 'node:assert/strict';
import { startServerProcess } from '../server/testing/index.js';
import { afterTest } from '../server/testing/operating.js';

/** A server process that ends with the test. The demo is the one that takes local receipts. */
export async function processFor(t, env, options = { command: 'demo' }) {
  const server = await startServerProcess(env, options);
  afterTest(t, server.kill);
  return server;
}

/** An exit status of 0 shows that it lived through whatever came before. */
export async function assertStopsCleanly(server) {
  assert.equal(await server.stop(), 0, server.lines.slice(-20).join('\n'));
  assert.deepEqual(
    server.lines.filter((line) => line.includes('unexpected fault')),
    [],
  );
}
