import { findMember, lockMembers } from '../members/members.js';
import { deleteRows } from '../platform/database/rows.js';
import { inBatches } from '../platform/jobs.js';
import { REPORT_RETENTION_MS } from '../platform/limits.js';
import { anyOf } from '../platform/database/queries.js';
import { releaseCopies } from './copies.js';
import { updateTargets } from './moderationState.js';
import { updateMailboxHold } from './suspensions.js';

/** Gives the reports by and about a deleted member their expiry, unless they have an earlier one. */
export async function startRetention(ctx, memberId) {
  const expiresAt = (await findMember(ctx, memberId)).deletedAt + REPORT_RETENTION_MS;

  async function markSome(party, limit) {
    const reports = await ctx.db
      .selectFrom('reports')
      .select(['id', 'subjectId'])
      .where(party, '=', memberId)
      .where('expiresAt', 'is', null)
      .limit(limit)
      .execute();
    if (reports.length === 0) return 0;
    const reportIds = reports.map(({ id }) => id);
    const subjectIds = reports.map(({ subjectId }) => subjectId);
    await ctx.transaction(async (tx) => {
      await lockMembers(tx, subjectIds);
      await tx.db
        .updateTable('reports')
        .set({ expiresAt })
        .where('id', 'in', anyOf(tx, reportIds))
        .where('expiresAt', 'is', null)
        .execute();
    });
    return reports.length;
  }

  await inBatches(ctx, (limit) => markSome('reporterId', limit));
  await inBatches(ctx, (limit) => markSome('subjectId', limit));
}

function removeReport(ctx, report) {
  return ctx.transaction(async (tx) => {
    await lockMembers(tx, [report.reporterId, report.subjectId]);
    await deleteRows(tx, 'reportMessages', { reportId: report.id });
    await deleteRows(tx, 'reports', { id: report.id });
    await updateTargets(tx, report.subjectId, [report]);
    await updateMailboxHold(tx, report.subjectId);
    await releaseCopies(tx, report.id);
  });
}

export async function removeExpiredReports(ctx) {
  let removed = 0;
  await inBatches(ctx, async () => {
    const report = await ctx.db
      .selectFrom('reports')
      .selectAll()
      .where('expiresAt', '<=', ctx.clock.now())
      .limit(1)
      .executeTakeFirst();
    if (!report) return 0;
    await removeReport(ctx, report);
    removed += 1;
    return 1;
  });
  if (removed > 0) await ctx.dialect.scrubDeletedRows(ctx.db);
}
