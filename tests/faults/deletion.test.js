import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { runCommand } from '../../server/testing/commandLine.js';
import { furnishAccount, remainsOf } from '../../server/testing/remains.js';
import { serverForTest } from '../../server/testing/suite.js';

const DYING_PROGRAM = [process.execPath, path.join(import.meta.dirname, 'dieWhileDeleting.js')];
const MORE_STEPS_THAN_A_DELETION_HAS = 200;

test('a kill at any step of a deletion leaves the account whole or, after a restart, gone', async (t) => {
  const server = await serverForTest(t);
  const endings = [];
  let status = null;

  for (let step = 1; status !== 0 && step < MORE_STEPS_THAN_A_DELETION_HAS; step += 1) {
    const account = await furnishAccount(server);
    await server.runJobs();
    const whole = await remainsOf(server, account);
    await server.pause();

    const args = [account.member.id, String(step)];
    ({ status } = await runCommand(args, server.settings, { program: DYING_PROGRAM }));
    await server.resume();
    await server.runJobs();

    const isWhole = (await account.member.get('/me')).status === 200;
    assert.deepEqual(await remainsOf(server, account), isWhole ? whole : [], `step ${step}`);
    endings.push(isWhole ? 'whole' : 'gone');
  }

  assert.equal(status, 0);
  assert.match(endings.join(' '), /^(whole ){3,}(gone ){10,}gone$/);
});
