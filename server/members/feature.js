import { deleteRows } from '../platform/database/rows.js';
import { deleteExpired } from '../platform/jobs.js';
import { MINUTE } from '../platform/limits.js';
import { eraseIdentity } from './accounts.js';
import { catchUpOnBirthdays } from './birthdays.js';
import { blockRoutes } from './blockRoutes.js';
import { routes } from './routes.js';

async function removeExpiredRows(ctx) {
  for (const table of ['sessions', 'attempts', 'heldEmails']) await deleteExpired(ctx, table);
}

export const members = {
  routes: [...routes, ...blockRoutes],
  jobs: [
    { name: 'birthdays', everyMs: MINUTE, run: catchUpOnBirthdays },
    { name: 'expired-rows', everyMs: 10 * MINUTE, run: removeExpiredRows },
  ],
  deletionPolicy: {
    // The row is emptied at once. Its id stays for messages and the ledger to refer to.
    members: { id: 'kept' },
    sessions: { memberId: 'removed' },
    attempts: {},
    // A keyed hash of the mailbox, while a report is open or a suspension runs.
    heldEmails: { memberId: 'kept' },
    heldMailboxes: { memberId: 'kept' },
    // Those who blocked the member can still report them.
    blocks: { blockerId: 'removed', blockedId: 'kept' },
  },
  erase: eraseIdentity,
  purge: (ctx, memberId) => deleteRows(ctx, 'blocks', { blockerId: memberId }),
};
