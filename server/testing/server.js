import { listen, openApp } from '../app.js';
import { lockMembers, updateMember } from '../members/members.js';
import { FOREVER, setSuspension } from '../members/suspension.js';
import { readConfig } from '../platform/config.js';
import { grantPoints } from '../points/ledger.js';
import { createClient, join, signUp, succeed } from './clients.js';
import { createStorage } from './storage.js';

/** Runs with the real clock, and can be moved. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(ms) {
      offsetMs += ms;
    },
    set(isoTime) {
      offsetMs = Date.parse(isoTime) - Date.now();
    },
  };
}

/**
 * The real server on loopback, with empty storage of its own and rate limits off.
 * `env` adds settings; other options go to `openApp`.
 */
export async function startTestServer({ mode = 'demo', env, ...appOptions } = {}) {
  const storage = await createStorage();
  const settings = { PORT: '0', RATE_LIMITS: 'off', ...storage.env, ...env };
  const clock = createTestClock();
  const logLines = [];
  const logDestination = { write: (line) => logLines.push(line) };
  let running;

  const server = {
    clock,
    logLines,
    settings,

    /** Starts again after `pause`, on the same port and data. */
    async resume() {
      const config = readConfig(mode, settings);
      server.ctx = await openApp(config, { clock, logDestination, ...appOptions });
      running = await listen(server.ctx);
      server.url = running.url;
      settings.PORT = new URL(running.url).port;
    },
    async pause() {
      await running?.stop();
      running = null;
    },
    async restart() {
      await server.pause();
      await server.resume();
    },
    async stop() {
      await server.pause();
      await storage.remove();
    },

    client: (token) => createClient(server.url, token),
    signUp: (email) => signUp(server.url, email),

    /** A client for a new member with a finished profile. Takes `join`'s fields, `points` and `role`. */
    async member({ points = 0, role, ...fields } = {}) {
      // The role comes before the profile, since only moderators may take a staff nickname.
      const prepare = ({ id }) => role && updateMember(server.ctx, id, { role });
      const member = await join(server.url, { ...fields, prepare });
      if (points > 0) await server.grant(member, points);
      return member;
    },
    members: (count, fields) =>
      Promise.all(Array.from({ length: count }, () => server.member(fields))),

    /** The same member on another device. */
    async signIn({ id, email, password }) {
      const { token } = await succeed(server.client().post('/auth/sign-in', { email, password }));
      return { ...server.client(token), id, email, password };
    },

    grant: (member, points) => grantPoints(server.ctx, member.id, points, 'test'),
    suspend: (member, until = FOREVER) =>
      server.ctx.transaction(async (tx) => {
        await lockMembers(tx, [member.id]);
        await setSuspension(tx, member.id, until);
      }),
    runJobs: () => server.ctx.jobs.runAll(),
    rows: (table) => server.ctx.db.selectFrom(table).selectAll().execute(),
  };

  try {
    await server.resume();
  } catch (error) {
    await storage.remove();
    throw error;
  }
  return server;
}
