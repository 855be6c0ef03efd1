import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { manifestPath, tablePath } from '../operator/backupFolder.js';
import { PASSWORD } from '../testing/index.js';
import { operate, serverFor, storageFor } from '../testing/operating.js';

const FIXTURE = path.join(import.meta.dirname, '../testing/fixtures/1.0.0');

/** The stored data of 1.0.0, but it is the member who wrote to the one who was removed and left. */
async function backupWithLostPayment(t) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'profile-chat-upgrade-'));
  t.after(() => fs.rm(folder, { recursive: true }));
  await fs.cp(FIXTURE, folder, { recursive: true });
  const file = tablePath(folder, 'messages');
  const messages = (await fs.readFile(file, 'utf8')).trim().split('\n').map(JSON.parse);
  messages.at(-1).senderId = messages[0].senderId;
  await fs.writeFile(file, messages.map((message) => `${JSON.stringify(message)}\n`).join(''));
  return folder;
}

test('stored rooms learn whether they were answered, and earlier departures refund nothing', async (t) => {
  const folder = await backupWithLostPayment(t);
  const { madeAt } = JSON.parse(await fs.readFile(manifestPath(folder)));
  const env = await storageFor(t);
  await operate(['restore', folder], env);
  const server = await serverFor(t, { env, clock: { now: () => Date.parse(madeAt) } });
  await server.runJobs();
  const signIn = (name) => server.signIn({ email: `${name}@example.com`, password: PASSWORD });
  const member = await signIn('member');
  const answers = async () =>
    (await member.read('/rooms')).items.map((room) => [room.waitingFor, room.answeredSeq]);

  assert.deepEqual(await answers(), [
    [null, 2],
    ['partner', null],
  ]);
  assert.equal(await member.balance(), 70);

  await server.suspend(await (await signIn('partner')).read('/me'));
  await server.runJobs();
  assert.equal(await member.balance(), 120);
});
