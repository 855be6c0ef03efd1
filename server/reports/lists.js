import { presentPerson } from '../members/members.js';
import { isoTime } from '../platform/clock.js';
import { notFound } from '../platform/errors.js';
import { readPage } from '../platform/paging.js';
import { anyOf, byKey } from '../platform/database/queries.js';
import { presentReports, readCopiedMessages } from './previews.js';

/** A report gives its reporter away, so no moderator is shown a case about themselves. */
function casesShownTo(ctx, viewerId, table) {
  return ctx.db.selectFrom(table).selectAll().where('subjectId', '!=', viewerId);
}

const withIds = (ctx, query, ids) => query.where('id', 'in', anyOf(ctx, ids)).execute();

/** The reports that these queue entries or decisions name, by id. */
async function leadReportsOf(ctx, viewerId, rows) {
  const reportIds = rows.map(({ reportId }) => reportId);
  const reports = await withIds(ctx, casesShownTo(ctx, viewerId, 'reports'), reportIds);
  return byKey(await presentReports(ctx, viewerId, reports));
}

/** One entry for each target with open reports: urgent ones first, then by longest wait. */
export async function listQueue(ctx, viewerId, cursor) {
  const queue = ctx.db.selectFrom('reportQueue').select(['reportId', 'reportCount']);
  const { rows, nextCursor } = await readPage(queue, ['urgent', 'seniority', 'reportId'], cursor);
  const reports = await leadReportsOf(ctx, viewerId, rows);
  const items = rows
    .filter(({ reportId }) => reports.has(reportId))
    .map(({ reportId, reportCount }) => ({ ...reports.get(reportId), reportCount }));
  return { items, nextCursor };
}

export async function listReportsOn(ctx, viewerId, targetId, cursor) {
  const reports = casesShownTo(ctx, viewerId, 'reports').where('targetId', '=', targetId);
  const { rows, nextCursor } = await readPage(reports, ['createdAt', 'id'], cursor);
  return { items: await presentReports(ctx, viewerId, rows), nextCursor };
}

export async function listCopiedMessages(ctx, viewerId, reportId, after) {
  const [report] = await withIds(ctx, casesShownTo(ctx, viewerId, 'reports'), [reportId]);
  if (!report) throw notFound();
  return readCopiedMessages(ctx, viewerId, reportId, after);
}

export async function listDecisions(ctx, viewerId, cursor) {
  const decisions = casesShownTo(ctx, viewerId, 'decisions');
  const { rows, nextCursor } = await readPage(decisions, ['createdAt', 'id'], cursor);
  const reports = await leadReportsOf(ctx, viewerId, rows);
  const memberIds = rows.flatMap((row) => [row.moderatorId, row.undoneBy ?? row.moderatorId]);
  const moderators = byKey(await withIds(ctx, ctx.db.selectFrom('members').selectAll(), memberIds));

  const items = rows.map((decision) => ({
    id: decision.id,
    action: decision.action,
    days: decision.days,
    targetType: decision.targetType,
    targetId: decision.targetId,
    reportCount: decision.reportCount,
    // Null once the report has gone, 90 days after either party's deletion.
    report: reports.get(decision.reportId) ?? null,
    moderator: presentPerson(moderators.get(decision.moderatorId)),
    createdAt: isoTime(decision.createdAt),
    undoneBy: decision.undoneBy && presentPerson(moderators.get(decision.undoneBy)),
    undoneAt: decision.undoneAt && isoTime(decision.undoneAt),
  }));
  return { items, nextCursor };
}
