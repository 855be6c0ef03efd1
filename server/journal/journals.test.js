import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { findFaults } from '../operator/check.js';
import { updateInstallation } from '../platform/database/installation.js';
import { succeed } from '../testing/index.js';
import {
  assertCommandFails,
  folderFor,
  operate,
  serverFor,
  storageFor,
} from '../testing/operating.js';
import { backUpFor, restoreInto, restoredServerFor } from '../testing/restoring.js';
import { findJournal } from './journals.js';

const countBlocks = async (server) => (await server.rows('blocks')).length;

/** A server with its journal in a folder, and a backup from before one block. */
async function blockAfterBackup(t) {
  const disk = await folderFor(t);
  const place = path.join(disk, 'journal');
  const server = await serverFor(t, { env: { JOURNAL_DIR: place } });
  const [member, other] = await server.members(2);
  const folder = await backUpFor(t, server.settings);
  await succeed(member.put(`/blocks/${other.id}`));
  return { server, member, other, folder, place, elsewhere: path.join(disk, 'elsewhere') };
}

test('without its journal a restore refuses, until it is told what to do', async (t) => {
  const { folder, place, elsewhere } = await blockAfterBackup(t);
  await fs.rename(place, elsewhere);
  await fs.mkdir(place);
  const env = await storageFor(t);

  const warning =
    /not found at .*journal\. Without it, accounts that were deleted.*\n.*--without-journal/;
  await assertCommandFails(['restore', folder], env, warning);
  await assert.rejects(restoreInto(env, folder, { journal: [place] }), warning);
  assert.deepEqual(await fs.readdir(env.DATA_DIR), []);

  assert.match(await operate(['restore', folder, '--journal', elsewhere], env), /Replayed 1 later/);
  const printed = await operate(['restore', folder, '--without-journal'], await storageFor(t));
  assert.match(printed, /No journal was replayed/);
});

test("another database's journal is not taken for this one's", async (t) => {
  const { folder } = await blockAfterBackup(t);
  const stranger = await findJournal((await serverFor(t)).ctx);
  const restoring = restoreInto(await storageFor(t), folder, { journal: [stranger.store.place] });
  await assert.rejects(restoring, /was not found/);
});

test('a torn line is reported, and an entry that was written twice counts once', async (t) => {
  const { server, folder } = await blockAfterBackup(t);
  const { store } = await findJournal(server.ctx);
  const key = (await fs.readdir(store.place, { recursive: true })).find((name) =>
    name.endsWith('.jsonl'),
  );
  const line = String(await store.read(key));
  const torn = key.replace('.jsonl', '-torn.jsonl');
  await store.write(torn, line + line.slice(0, 30));

  const restored = await restoredServerFor(t, folder);

  assert.equal(restored.outcome.replayed, 1);
  assert.deepEqual(restored.outcome.journal.damagedFiles, [store.locate(torn)]);
  assert.equal(await countBlocks(restored), 1);
});

test('while the journal is not mounted, changes are taken and their entries wait', async (t) => {
  const { server, member, other, folder, place, elsewhere } = await blockAfterBackup(t);
  await fs.rename(place, elsewhere);
  await server.restart();

  await succeed(member.delete(`/blocks/${other.id}`));

  await assert.rejects(fs.access(place));
  assert.deepEqual(await findFaults(server.ctx), [
    { fault: 'A journal that is missing', subjects: [place] },
  ]);
  await fs.rename(elsewhere, place);
  await server.runJobs();
  assert.equal(await countBlocks(await restoredServerFor(t, folder)), 0);
});

test('a journal that is lost for good is begun again by a command', async (t) => {
  const { server, member, other, folder, place } = await blockAfterBackup(t);
  await fs.rm(place, { recursive: true });
  await succeed(other.put(`/blocks/${(await server.member()).id}`));
  await server.suspend(member);

  assert.match(await operate(['adopt', 'journal'], server.settings), /Began a journal/);
  await server.runJobs();

  assert.deepEqual(await findFaults(server.ctx), []);
  await assert.rejects(restoredServerFor(t, folder), /was not found/);
  const { outcome } = await restoredServerFor(t, folder, { journal: [place] });
  assert.deepEqual([outcome.replayed, outcome.journal.startsLate], [2, true]);
});

test("a command writes to the server's journal, without being told where it is", async (t) => {
  const { server, member, folder } = await blockAfterBackup(t);
  await server.pause();
  const { JOURNAL_DIR, ...settings } = server.settings;

  await operate(['moderator', 'add', member.email], settings);

  const restored = await restoredServerFor(t, folder);
  assert.equal((await (await restored.signIn(member)).read('/me')).role, 'moderator');
});

test('a second restore of one backup also replays what followed the first', async (t) => {
  const { member, other, folder, place } = await blockAfterBackup(t);
  const env = { ...(await storageFor(t)), JOURNAL_DIR: place };
  await restoreInto(env, folder);
  const first = await serverFor(t, { env });
  await succeed((await first.signIn(member)).delete(`/blocks/${other.id}`));

  const second = await restoredServerFor(t, folder);

  assert.deepEqual([second.outcome.replayed, await countBlocks(second)], [2, 0]);
});

test('a restore asks before it leaves out a journal that was carried on elsewhere', async (t) => {
  const { member, other, folder, place } = await blockAfterBackup(t);
  // A trial that changes nothing raises no question.
  await restoredServerFor(t, folder);
  const first = await restoredServerFor(t, folder);
  await succeed((await first.signIn(member)).delete(`/blocks/${other.id}`));
  const second = await restoredServerFor(t, await backUpFor(t, first.settings));
  await second.suspend(other);
  const later = [(await findJournal(first.ctx)).store, (await findJournal(second.ctx)).store];
  const flags = later.flatMap((store) => ['--journal', store.place]);
  const env = await storageFor(t);

  await assert.rejects(restoreInto(env, folder), ({ message }) =>
    message.includes(flags.join(' ')),
  );

  assert.match(await operate(['restore', folder, ...flags], env), /Replayed 3 later/);
  const { journal, replayed } = await restoreInto(await storageFor(t), folder, {
    journal: [place],
  });
  assert.deepEqual([replayed, journal.leftOut.length], [1, 2]);

  for await (const key of later[0].keys()) await later[0].remove(key);
  await assert.rejects(restoreInto(await storageFor(t), folder), /was carried on at/);
});

test('what a restore was told to leave out does not return with a later backup', async (t) => {
  const { folder, place } = await blockAfterBackup(t);
  const env = { ...(await storageFor(t)), JOURNAL_DIR: place };
  await restoreInto(env, folder, { withoutJournal: true });

  assert.equal(await countBlocks(await restoredServerFor(t, await backUpFor(t, env))), 0);
});

test('no server starts on a restore that was cut short, and running it again ends it', async (t) => {
  const { folder } = await blockAfterBackup(t);
  const restored = await restoredServerFor(t, folder, { withoutJournal: true });
  await updateInstallation(restored.ctx, { restoringFrom: restored.outcome.manifest.madeAt });

  await assert.rejects(restored.restart(), /did not finish\. Run it again/);
  await restoreInto(restored.settings, folder);

  await restored.resume();
  assert.equal(await countBlocks(restored), 1);
});
