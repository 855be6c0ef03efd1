import { closeApp, openApp } from '../app.js';
import { deleteAccount, purgeJob } from '../deletion/deletion.js';
import { readConfig } from '../platform/config.js';

// A program: deletes an account, and kills itself right after the given number of statements.
const [memberId, statements] = process.argv.slice(2);
let statementsLeft = Number(statements);

const ctx = await openApp(readConfig('demo', process.env));
ctx.db = ctx.db.withPlugin({
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    statementsLeft -= 1;
    if (statementsLeft === 0) process.kill(process.pid, 'SIGKILL');
    return result;
  },
});
await deleteAccount(ctx, memberId);
await ctx.jobs.run(purgeJob);
await closeApp(ctx);
