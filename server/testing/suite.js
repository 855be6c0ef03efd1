import { after, before } from 'node:test';
import { startTestServer } from './server.js';

/** One server for all the tests of a file. It is usable inside them, not while they are declared. */
export function serverForFile(options) {
  let server;
  before(async () => {
    server = await startTestServer(options);
  });
  after(() => server.stop());
  return new Proxy({}, { get: (_target, name) => server[name] });
}

/** A server for one test. */
export async function serverForTest(t, options) {
  const server = await startTestServer(options);
  t.after(() => server.stop());
  return server;
}

/** Every item of a paged list. */
export async function readAll(client, path) {
  const url = new URL(path, 'http://server');
  const items = [];
  for (;;) {
    const page = await client.read(url.pathname + url.search);
    items.push(...page.items);
    if (page.nextCursor === null) return items;
    url.searchParams.set('cursor', page.nextCursor);
  }
}

export const idsOf = (items) => items.map((item) => item.id);
