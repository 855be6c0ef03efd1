import assert from 'node:assert/strict';
import path from 'node:path';
import { startServerProcess } from '../../server/testing/index.js';
import { afterTest } from '../../server/testing/operating.js';

const EMPTY_DEMO = [process.execPath, path.join(import.meta.dirname, 'emptyDemo.js')];

const faultsOf = (server) => server.lines.filter((line) => line.includes('unexpected fault'));

/** A server process that ends with the test. The demo is the one that takes local receipts. */
export async function processFor(t, env, options = { program: EMPTY_DEMO }) {
  const server = await startServerProcess(env, options);
  afterTest(t, async () => {
    await server.kill();
    faultsOf(server).forEach((line) => t.diagnostic(line));
  });
  return server;
}

/** An exit status of 0 shows that it lived through whatever came before. */
export async function assertStopsCleanly(server) {
  assert.equal(await server.stop(), 0, server.lines.slice(-20).join('\n'));
  assert.deepEqual(faultsOf(server), []);
}
