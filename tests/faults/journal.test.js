import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { describe, test } from 'node:test';
import {
  assertRefused,
  createClient,
  join,
  runCommand,
  succeed,
} from '../../server/testing/index.js';
import {
  assertCleanCheck,
  folderFor,
  operate,
  serverFor,
  storageFor,
} from '../../server/testing/operating.js';
import { SQLITE_ONLY, onPostgres } from '../../server/testing/storage.js';
import { processFor } from './servers.js';
import { CANNOT_MOUNT, mountSmallDisk } from './smallDisk.js';

const CRASH = [process.execPath, path.join(import.meta.dirname, 'journalCrash.js')];

const leave = (member) => succeed(member.post('/me/delete', { confirmation: 'DELETE' }));

function buy(member) {
  const receipt = `local:${randomUUID()}`;
  return succeed(member.post('/points/verify', { store: 'local', sku: 'points_100', receipt }));
}

async function backUp(t, env) {
  const folder = await folderFor(t);
  await operate(['backup', folder], env);
  return folder;
}

async function restore(t, folder) {
  const env = await storageFor(t);
  const printed = await operate(['restore', folder], env);
  await assertCleanCheck(env);
  return { printed, restored: await serverFor(t, { env }) };
}

function assertDeleted(server, { email, password }) {
  const signIn = server.client().post('/auth/sign-in', { email, password });
  return assertRefused(signIn, 401, 'wrong_credentials');
}

describe('the journal', { concurrency: true }, () => {
  test('what was answered survives a kill at once and the loss of the database', async (t) => {
    const env = { ...(await storageFor(t)), JOURNAL_DIR: await folderFor(t) };
    const servers = [await processFor(t, env)];
    if (onPostgres) servers.push(await processFor(t, env));
    const [buyer, blocked, leaver] = await Promise.all([1, 2, 3].map(() => join(servers[0].url)));
    const folder = await backUp(t, env);
    const newcomer = await join(servers[0].url);

    const buyerOn = (turn) => createClient(servers[turn % servers.length].url, buyer.token);
    await Promise.all([
      ...Array.from({ length: 20 }, (_, turn) => buy(buyerOn(turn))),
      succeed(buyerOn(1).put(`/blocks/${blocked.id}`)),
      leave(leaver),
      buy(newcomer),
    ]);
    await Promise.all(servers.map((server) => server.kill()));
    const { printed, restored } = await restore(t, folder);

    assert.match(printed, /Replayed 22 later changes/);
    assert.match(
      printed,
      RegExp(`not in the backup: 1\n  local .+ 100 points, member ${newcomer.id}`),
    );
    const again = await restored.signIn(buyer);
    assert.equal(await again.balance(), 2000);
    await assertRefused(again.get(`/profiles/${blocked.id}`), 404, 'not_found');
    await assertDeleted(restored, leaver);
  });

  test('a crash between commit and append is made good at a start', SQLITE_ONLY, async (t) => {
    const server = await serverFor(t);
    const leaver = await server.member();
    const folder = await backUp(t, server.settings);
    await server.pause();

    const { status, stderr } = await runCommand([leaver.id], server.settings, { program: CRASH });
    assert.equal(status, null, stderr);
    await server.resume();
    await server.runJobs();

    await assertDeleted((await restore(t, folder)).restored, leaver);
  });

  test('a full journal disk refuses no deletion, and gets it later', SQLITE_ONLY, async (t) => {
    const JOURNAL_DIR = await folderFor(t);
    const disk = mountSmallDisk(t, JOURNAL_DIR, 1);
    if (!disk) return t.skip(CANNOT_MOUNT);
    const server = await serverFor(t, { env: { JOURNAL_DIR } });
    const leaver = await server.member();
    const folder = await backUp(t, server.settings);
    await disk.fill();

    await leave(leaver);

    assert.equal((await server.rows('journalQueue')).length, 1);
    await disk.makeRoom();
    await server.runJobs();
    const { printed, restored } = await restore(t, folder);
    assert.doesNotMatch(printed, /Skipped/);
    await assertDeleted(restored, leaver);
  });
});
