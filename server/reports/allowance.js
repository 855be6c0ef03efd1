import { roomOfPair } from '../chat/pairs.js';
import { countAttempt } from '../members/attempts.js';
import { DAY, NEW_ACCOUNT_MS } from '../platform/limits.js';

export const isNewAccount = (ctx, member) => ctx.clock.now() - member.createdAt < NEW_ACCOUNT_MS;

export async function hasReported(ctx, reporterId, subjectId, { since = 0 } = {}) {
  const report = await ctx.db
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporterId)
    .where('subjectId', '=', subjectId)
    .where('createdAt', '>', since)
    .limit(1)
    .executeTakeFirst();
  return report !== undefined;
}

/**
 * Three reporters always hide a target, so the limit is on how many members one may report a day.
 * A room's partner can always be reported. A refusal rolls back the counts with the transaction.
 */
export async function countReportedMember(tx, reporter, subjectId, address) {
  if (await roomOfPair(tx, reporter.id, subjectId).executeTakeFirst()) return;
  if (await hasReported(tx, reporter.id, subjectId, { since: tx.clock.now() - DAY })) return;
  await countAttempt(tx, ['membersReported', reporter.id]);
  if (!isNewAccount(tx, reporter)) return;
  await countAttempt(tx, ['membersReportedByNewAccount', reporter.id]);
  await countAttempt(tx, ['membersReportedByNewAccountsAtAddress', address]);
}
