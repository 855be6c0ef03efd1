import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { runCommand } from '../../server/testing/commandLine.js';
import { furnishAccount, remainsOf } from '../../server/testing/remains.js';
import { serverForTest } from '../../server/testing/suite.js';

const DYING_PROGRAM = [process.execPath, path.join(import.meta.dirname, 'dieWhileDeleting.js')];
const MORE_STEPS_THAN_A_DELETION_HAS = 200;
// Each step starts a process, so several sites take the steps side by side.
const SITES = 4;

/** Gives whether the account is whole or gone, and whether the deletion ended before that step. */
async function killAtStep(server, step) {
  const account = await furnishAccount(server);
  await server.runJobs();
  const whole = await remainsOf(server, account);
  await server.pause();

  const args = [account.member.id, String(step)];
  const { status } = await runCommand(args, server.settings, { program: DYING_PROGRAM });
  await server.resume();
  await server.runJobs();

  const isWhole = (await account.member.get('/me')).status === 200;
  assert.deepEqual(await remainsOf(server, account), isWhole ? whole : [], `step ${step}`);
  return { ending: isWhole ? 'whole' : 'gone', hasFinished: status === 0 };
}

test('a kill at any step of a deletion leaves the account whole or, after a restart, gone', async (t) => {
  const servers = await Promise.all(Array.from({ length: SITES }, () => serverForTest(t)));
  const outcomes = [];

  while (!outcomes.some(({ hasFinished }) => hasFinished)) {
    assert.ok(outcomes.length < MORE_STEPS_THAN_A_DELETION_HAS);
    const kills = servers.map((server, index) => killAtStep(server, outcomes.length + index + 1));
    outcomes.push(...(await Promise.all(kills)));
  }

  const endings = outcomes.map(({ ending }) => ending);
  assert.match(endings.join(' '), /^(whole ){3,}(gone ){10,}gone$/);
});
