import { closeApp, openApp } from '../../server/app.js';
import { deleteAccount, purgeJob } from '../../server/deletion/deletion.js';
import { readConfig } from '../../server/platform/config.js';

// A program: deletes an account, and kills itself right after the given number of statements.
const [memberId, statements] = process.argv.slice(2);
let statementsLeft = Number(statements);

const ctx = await openApp(readConfig('demo', process.env));
const db = ctx.db.withPlugin({
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    statementsLeft -= 1;
    if (statementsLeft === 0) process.kill(process.pid, 'SIGKILL');
    return result;
  },
});
Object.defineProperty(ctx, 'db', { value: db });
await deleteAccount(ctx, memberId);
await ctx.jobs.run(purgeJob);
await closeApp(ctx);
