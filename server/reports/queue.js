import { sql } from 'kysely';
import { isoTime } from '../platform/clock.js';
import { deleteRows } from '../platform/database/rows.js';
import { MAX_COUNTED_CASES } from '../platform/limits.js';
import { readPage } from '../platform/paging.js';
import { isEditReview, openReportsOn, priorityOf, rankReasons, reasonsOf } from './reportRows.js';

// A case is a target with open reports. Each has one row in `reportQueue`, so that a page of the
// queue is read in the order of an index, however long the queue is.

const ORDER = ['priority', 'seniority', 'reportId'];
// Pages run from high to low, so the longest wait is counted down from a time that is far off.
const FAR_OFF = 1e14;

/** `reports` are the open ones on one target, oldest first. */
function describeCase(reports) {
  const priority = Math.max(...reports.map(priorityOf));
  // Dismissing a case accepts the edit in it, so the card has to show that edit.
  const lead = reports.find(isEditReview) ?? reports.find((each) => priorityOf(each) === priority);
  const [latest] = reports.toSorted((one, other) => other.revision - one.revision);
  return {
    reportId: lead.id,
    lastReportId: latest.id,
    revision: latest.revision,
    reportCount: reports.filter((each) => !isEditReview(each)).length,
    newReporterCount: reports.filter((each) => each.reporterIsNew).length,
    reasons: rankReasons(reports.flatMap(reasonsOf)).join(),
    priority,
    seniority: FAR_OFF - reports[0].createdAt,
  };
}

export async function placeInQueue(tx, { subjectId, targetId, hiddenBy }) {
  await deleteRows(tx, 'reportQueue', { targetId });
  const reports = await openReportsOn(tx, targetId)
    .select(['id', 'reporterId', 'subjectId', 'reason', 'otherReasons', 'revision', 'createdAt'])
    .select(['reporterIsNew', 'reporterAgeBand', 'subjectAgeBand'])
    .orderBy('createdAt')
    .execute();
  if (reports.length === 0) return;
  const row = { targetId, subjectId, hiddenBy, ...describeCase(reports) };
  await tx.db.insertInto('reportQueue').values(row).execute();
}

const casesAbout = (ctx, subjectId) =>
  ctx.db.selectFrom('reportQueue').select('targetId').where('subjectId', '=', subjectId);

/** Marks the one case that stands for this member when the queue is grouped. */
export async function markLeadingCase(tx, subjectId) {
  const inOrder = ORDER.reduce((cases, by) => cases.orderBy(by, 'desc'), casesAbout(tx, subjectId));
  const leads = sql`case when "targetId" = ${inOrder.limit(1)} then 1 else 0 end`;
  await tx.db
    .updateTable('reportQueue')
    .set({ leadsMember: leads })
    .where('subjectId', '=', subjectId)
    .where('leadsMember', '!=', leads)
    .execute();
}

export async function hasOpenCase(ctx, subjectId) {
  return (await casesAbout(ctx, subjectId).limit(1).executeTakeFirst()) !== undefined;
}

/** A report gives its reporter away, so no moderator is shown a row about themselves. */
export function rowsShownTo(ctx, viewerId, table) {
  return ctx.db.selectFrom(table).where('subjectId', '!=', viewerId);
}

export function readCases(ctx, viewerId, { cursor, group, member, reason }) {
  const cases = rowsShownTo(ctx, viewerId, 'reportQueue')
    .selectAll()
    .$if(Boolean(group), (query) => query.where('leadsMember', '=', 1))
    .$if(Boolean(member), (query) => query.where('subjectId', '=', member))
    // A literal, since each reason has a partial index with this very condition.
    .$if(Boolean(reason), (query) => query.where(sql`reasons like ${sql.lit(`%${reason}%`)}`));
  return readPage(cases, ORDER, cursor);
}

export async function summariseQueue(ctx, viewerId) {
  const oldest = rowsShownTo(ctx, viewerId, 'reportQueue')
    .select('seniority')
    .orderBy('seniority', 'desc')
    .limit(MAX_COUNTED_CASES + 1);
  const { count, seniority } = await ctx.db
    .selectFrom(oldest.as('batch'))
    .select([sql`count(*)`.as('count'), sql`max(seniority)`.as('seniority')])
    .executeTakeFirstOrThrow();
  return {
    openCases: Math.min(count, MAX_COUNTED_CASES),
    hasMore: count > MAX_COUNTED_CASES,
    oldestAt: count === 0 ? null : isoTime(FAR_OFF - seniority),
  };
}
