import { presentPerson } from '../members/members.js';
import { isSuspended } from '../members/suspension.js';
import { isoTime } from '../platform/clock.js';
import { anyOf, byKey } from '../platform/database/queries.js';
import { notFound } from '../platform/errors.js';
import { COPIED_MESSAGES } from '../platform/limits.js';
import { readPage } from '../platform/paging.js';
import { presentReports, readCopiedMessages } from './previews.js';
import { readCases, rowsShownTo } from './queue.js';
import { caseNumberOf, isUrgent, rankReasons } from './reportRows.js';
import { loadSubjectStates } from './subjectStates.js';

const NEWEST_FIRST = ['createdAt', 'id'];

const withIds = (ctx, query, ids) => query.selectAll().where('id', 'in', anyOf(ctx, ids)).execute();

/** The reports that these cases or decisions name, and their subjects' states, each by id. */
async function loadDetails(ctx, viewerId, rows) {
  const reportIds = rows.map(({ reportId }) => reportId);
  const subjectIds = rows.map(({ subjectId }) => subjectId);
  const reports = await withIds(ctx, rowsShownTo(ctx, viewerId, 'reports'), reportIds);
  return {
    reports: byKey(await presentReports(ctx, viewerId, reports)),
    states: await loadSubjectStates(ctx, subjectIds),
  };
}

/** One entry for each case: the most serious first, then by longest wait. */
export async function listQueue(ctx, viewerId, query) {
  const { rows, nextCursor } = await readCases(ctx, viewerId, query);
  const { reports, states } = await loadDetails(ctx, viewerId, rows);
  function presentCase(row) {
    const reasons = rankReasons(row.reasons.split(','));
    return {
      ...reports.get(row.reportId),
      reasons,
      urgent: reasons.some(isUrgent),
      reportCount: row.reportCount,
      newReporterCount: row.newReporterCount,
      lastReportId: row.lastReportId,
      revision: row.revision,
      hiddenBy: row.hiddenBy,
      subjectState: states.get(row.subjectId),
    };
  }
  // A report may have expired between the two reads.
  const items = rows.filter(({ reportId }) => reports.has(reportId)).map(presentCase);
  return { items, nextCursor };
}

export async function listReportsOn(ctx, viewerId, targetId, cursor) {
  const reports = rowsShownTo(ctx, viewerId, 'reports')
    .selectAll()
    .where('targetId', '=', targetId);
  const { rows, nextCursor } = await readPage(reports, NEWEST_FIRST, cursor);
  return { items: await presentReports(ctx, viewerId, rows), nextCursor };
}

export async function listCopiedMessages(ctx, viewerId, reportId, after) {
  const [report] = await withIds(ctx, rowsShownTo(ctx, viewerId, 'reports'), [reportId]);
  if (!report) throw notFound();
  return readCopiedMessages(ctx, viewerId, reportId, { after, limit: COPIED_MESSAGES });
}

function isOutlasted(ctx, decision, subject) {
  const isLonger = subject.suspendedUntil > decision.suspendedUntil;
  return decision.action === 'suspend' && isSuspended(ctx, subject) && isLonger;
}

/** A restore stores the subject's id in place of a moderator whom the backup did not have. */
function presentModerator(moderator, { subjectId }) {
  if (moderator.id !== subjectId) return presentPerson(moderator);
  return { id: moderator.id, nickname: null, photo: null, deleted: true };
}

export async function listDecisions(ctx, viewerId, { cursor, member }) {
  const decisions = rowsShownTo(ctx, viewerId, 'decisions')
    .selectAll()
    .$if(Boolean(member), (query) => query.where('subjectId', '=', member));
  const { rows, nextCursor } = await readPage(decisions, NEWEST_FIRST, cursor);
  const { reports, states } = await loadDetails(ctx, viewerId, rows);
  const memberIds = rows.flatMap((row) => [row.subjectId, row.moderatorId, row.undoneBy]);
  const members = byKey(
    await withIds(ctx, ctx.db.selectFrom('members'), memberIds.filter(Boolean)),
  );

  const items = rows.map((decision) => ({
    id: decision.id,
    action: decision.action,
    days: decision.days,
    outlasted: isOutlasted(ctx, decision, members.get(decision.subjectId)),
    targetType: decision.targetType,
    targetId: decision.targetId,
    reportCount: decision.reportCount,
    // Null once the report has gone, 90 days after either party's deletion.
    report: reports.get(decision.reportId) ?? null,
    subjectState: states.get(decision.subjectId),
    moderator: presentModerator(members.get(decision.moderatorId), decision),
    createdAt: isoTime(decision.createdAt),
    undoneBy: decision.undoneBy && presentModerator(members.get(decision.undoneBy), decision),
    undoneAt: decision.undoneAt && isoTime(decision.undoneAt),
  }));
  return { items, nextCursor };
}

/** A reporter learns whether something was done, and nothing of what or to whom. */
export async function listOwnReports(ctx, reporterId, cursor) {
  const reports = rowsShownTo(ctx, reporterId, 'reports')
    .select(['id', 'targetType', 'reason', 'status', 'createdAt'])
    .where('reporterId', '=', reporterId);
  const { rows, nextCursor } = await readPage(reports, NEWEST_FIRST, cursor);
  const items = rows.map(({ id, targetType, reason, status, createdAt }) => ({
    id,
    caseNumber: caseNumberOf(id),
    targetType,
    reason,
    status,
    createdAt: isoTime(createdAt),
  }));
  return { items, nextCursor };
}
