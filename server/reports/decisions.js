import { sql } from 'kysely';
import { lockCaller, lockMembers } from '../members/members.js';
import { FOREVER, refuseIfSuspended } from '../members/suspension.js';
import { Refusal, notFound } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { DAY } from '../platform/limits.js';
import { hasOtherReport, updateSuspension, updateTargetState } from './moderationState.js';

function findRow(tx, table, key, value) {
  return tx.db.selectFrom(table).selectAll().where(key, '=', value).executeTakeFirst();
}

/** Locks the moderator and the subject of a report or a decision, and gives it as it then is. */
async function lockCase(tx, moderatorId, table, id) {
  const found = await findRow(tx, table, 'id', id);
  if (!found) throw notFound();
  await lockMembers(tx, [moderatorId, found.subjectId]);
  refuseIfSuspended(tx, await lockCaller(tx, moderatorId));
  if (found.subjectId === moderatorId) {
    throw new Refusal('forbidden', 'A report about a moderator is for another one to decide.');
  }
  const current = await findRow(tx, table, 'id', id);
  if (!current) throw notFound();
  return current;
}

async function settle(tx, decision) {
  if (decision.action === 'suspend') await updateSuspension(tx, decision.subjectId);
  await updateTargetState(tx, decision);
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
  const made = await findRow(tx, 'decisions', 'id', report.decisionId);
  const isRetry =
    made.undoneAt === null &&
    made.moderatorId === moderatorId &&
    made.action === action &&
    made.days === days;
  if (!isRetry) throw notFound();
}

/** Closes every open report on this report's target. `verdict` is `{ action, days }`. */
export function decide(ctx, moderatorId, reportId, verdict) {
  return ctx.transaction(async (tx) => {
    const report = await lockCase(tx, moderatorId, 'reports', reportId);
    if (report.status !== 'open') {
      await refuseUnlessRetry(tx, report, moderatorId, verdict);
      return;
    }
    const { subjectId, targetType, targetId } = report;
    const { reportCount } = await findRow(tx, 'reportQueue', 'targetId', targetId);
    const now = tx.clock.now();
    const decision = {
      id: newId(),
      moderatorId,
      subjectId,
      targetType,
      targetId,
      reportId,
      reportCount,
      ...verdict,
      ...effectsOf(verdict, targetType, now),
      createdAt: now,
    };
    await tx.db.insertInto('decisions').values(decision).execute();
    await tx.db
      .updateTable('reports')
      .set({
        status: verdict.action === 'dismiss' ? 'dismissed' : 'actioned',
        decisionId: decision.id,
      })
      .where('targetId', '=', targetId)
      .where('status', '=', sql.lit('open'))
      .execute();
    await settle(tx, decision);
  });
}

/** Takes back what a decision did, and returns its reports to the queue. Safe to repeat. */
export function undoDecision(ctx, moderatorId, decisionId) {
  return ctx.transaction(async (tx) => {
    const decision = await lockCase(tx, moderatorId, 'decisions', decisionId);
    if (decision.undoneAt !== null) return;
    await tx.db
      .updateTable('decisions')
      .set({ undoneAt: tx.clock.now(), undoneBy: moderatorId })
      .where('id', '=', decisionId)
      .execute();
    await tx.db
      .updateTable('reports')
      // Whoever has reported the target again since keeps that one open report.
      .set({ status: sql`case when ${hasOtherReport('open')} then 'superseded' else 'open' end` })
      .where('targetId', '=', decision.targetId)
      .where('decisionId', '=', decisionId)
      .execute();
    await settle(tx, decision);
  });
}
