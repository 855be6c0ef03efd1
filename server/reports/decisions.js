import { lockCaller } from '../members/members.js';
import { FOREVER, refuseIfSuspended } from '../members/suspension.js';
import { findRow } from '../platform/database/rows.js';
import { Refusal, invalid, notFound } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { DAY } from '../platform/limits.js';
import { applyDecision, applyUndo } from './effects.js';
import { isEditReview, openReportsOn } from './reportRows.js';
import { findSuccessorIds } from './suspensions.js';

/** Locks the moderator and the subject of a report or a decision, and gives it as it then is. */
async function lockCase(tx, moderatorId, table, id) {
  const found = await findRow(tx, table, { id });
  if (!found) throw notFound();
  const successorIds = await findSuccessorIds(tx, found.subjectId);
  refuseIfSuspended(tx, await lockCaller(tx, moderatorId, [found.subjectId, ...successorIds]));
  if (found.subjectId === moderatorId) {
    throw new Refusal('forbidden', 'A report about a moderator is for another one to decide.');
  }
  const current = await findRow(tx, table, { id });
  if (!current) throw notFound();
  return current;
}

function effectsOf({ action, days }, targetType, now) {
  if (action !== 'suspend') return { hides: Number(action === 'hide'), suspendedUntil: 0 };
  return {
    // A suspension keeps the profile out of sight by itself, and lets it back when it ends.
    hides: Number(targetType !== 'profile'),
    suspendedUntil: days === null ? FOREVER : now + days * DAY,
  };
}

/** The same verdict again from the same moderator is a retry after a lost response. */
async function refuseUnlessRetry(tx, report, moderatorId, { action, days }) {
  const made = await findRow(tx, 'decisions', { id: report.decisionId });
  const isRetry =
    made.undoneAt === null &&
    made.moderatorId === moderatorId &&
    made.action === action &&
    made.days === days;
  if (!isRetry) throw notFound();
}

/** A revision also tells apart a repeat of a report, which keeps the report's id. */
async function lastRevisionShown(tx, targetId, { revision, lastReportId }) {
  if (Number.isInteger(revision)) return revision;
  if (!lastReportId) return Infinity;
  const last = await findRow(tx, 'reports', { id: lastReportId });
  if (last?.targetId === targetId) return last.revision;
  throw invalid('lastReportId', 'lastReportId: is not a report on this target');
}

/** The open reports on the target that the moderator was shown, the most recently changed last. */
async function findShownReports(tx, targetId, shown) {
  const lastRevision = await lastRevisionShown(tx, targetId, shown);
  const open = await openReportsOn(tx, targetId)
    .select(['id', 'reporterId', 'subjectId', 'reason', 'revision'])
    .orderBy('revision')
    .execute();
  const reports = open.filter(({ revision }) => revision <= lastRevision);
  if (reports.length > 0) return reports;
  throw invalid('revision', 'This case has changed since it was shown.', 'outdated');
}

/**
 * Decides the case that this report is in. `verdict` is `{ action, days }`. `shown` may have the
 * case's `revision` or `lastReportId`; reports that came or changed after that stay open.
 */
export function decide(ctx, moderatorId, reportId, verdict, shown = {}) {
  return ctx.transaction(async (tx) => {
    const report = await lockCase(tx, moderatorId, 'reports', reportId);
    if (report.status !== 'open') {
      await refuseUnlessRetry(tx, report, moderatorId, verdict);
      return;
    }
    const { subjectId, targetType, targetId } = report;
    const reports = await findShownReports(tx, targetId, shown);
    const lead = reports.find(({ id }) => id === reportId) ?? reports[0];
    const now = tx.clock.now();
    await applyDecision(tx, {
      id: newId(),
      moderatorId,
      subjectId,
      targetType,
      targetId,
      reportId: lead.id,
      reason: lead.reason,
      reportCount: reports.filter((each) => !isEditReview(each)).length,
      revision: reports.at(-1).revision,
      endsHiding: Number(verdict.action === 'dismiss' && reports.some(isEditReview)),
      ...verdict,
      ...effectsOf(verdict, targetType, now),
      createdAt: now,
    });
  });
}

/** Takes back what a decision did, and returns its reports to the queue. Safe to repeat. */
export function undoDecision(ctx, moderatorId, decisionId) {
  return ctx.transaction(async (tx) => {
    const decision = await lockCase(tx, moderatorId, 'decisions', decisionId);
    if (decision.undoneAt !== null) return;
    await applyUndo(tx, decisionId, { undoneAt: tx.clock.now(), undoneBy: moderatorId });
  });
}
