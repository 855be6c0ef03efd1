import { openApp } from '../../server/app.js';
import { deleteAccount } from '../../server/deletion/deletion.js';
import { readConfig } from '../../server/platform/config.js';

// A program: deletes an account, and kills itself between the commit and the journal's append.
const ctx = await openApp(readConfig('demo', process.env));
await ctx.transaction(async (tx) => {
  tx.afterCommit(() => process.kill(process.pid, 'SIGKILL'));
  await deleteAccount(tx, process.argv[2]);
});
