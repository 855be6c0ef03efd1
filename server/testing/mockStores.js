import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createClient, join, succeed } from './clients.js';
import { startServerProcess } from './commandLine.js';
import { startMockApple } from './mockApple.js';
import { startMockGoogle } from './mockGoogle.js';
import { startTestServer } from './server.js';
import { createStorage } from './storage.js';

/** `profile-chat serve`, with as much of a test server as can be had from outside its process. */
async function startServeCommand({ env }) {
  const storage = await createStorage();
  const { url, stop } = await startServerProcess({ ...storage.env, ...env });
  return {
    url,
    clock: Date,
    client: (token) => createClient(url, token),
    member: (fields) => join(url, fields),
    stop: () => stop().then(storage.remove),
  };
}

/** A production server that asks mock stores, which keep its time. `stop` ends all three. */
export async function startServerWithStores(env, { asCommand = false } = {}) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'profile-chat-stores-'));
  let clock = Date;
  const now = () => clock.now();
  const apple = await startMockApple({ directory, now });
  const google = await startMockGoogle({ directory, now });
  const start = asCommand ? startServeCommand : startTestServer;
  const server = await start({
    mode: 'production',
    env: { ...apple.env, ...google.env, ...env },
  });
  clock = server.clock;

  const notify = async (...what) =>
    server.client().post('/points/apple-notifications', await apple.notification(...what));

  return {
    server,
    apple,
    google,
    /** Posts one of Apple's notifications. Takes what `apple.notification` does. */
    notify,

    /** A member's client, with the `accountId` that the stores know them by. */
    async buyer(fields) {
      const member = await server.member(fields);
      const verify = (claim) => member.post('/points/verify', claim);
      return {
        ...member,
        accountId: (await member.read('/me')).purchaseAccountId,
        verify,
        redeem: (claim) => succeed(verify(claim)),
        /** The ledger's newest page as `[reason, delta]`, oldest first. */
        async entries() {
          const { items } = await member.read('/points/history');
          return items.map(({ reason, delta }) => [reason, delta]).reverse();
        },
      };
    },

    async stop() {
      await server.stop();
      await Promise.all([apple.stop(), google.stop()]);
      await fs.rm(directory, { recursive: true });
    },
  };
}
