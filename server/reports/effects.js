import { sql } from 'kysely';
import { FOREVER } from '../members/suspension.js';
import { updateRow } from '../platform/database/rows.js';
import { updateTargets } from './moderationState.js';
import { IS_OPEN, otherReports } from './reportRows.js';
import { updateMailboxHold, updateSuspension } from './suspensions.js';

// What storing or undoing a decision does, for a moderator and for a restore alike. The subject's
// row must be locked.

function reportsAbout(tx, { subjectId }) {
  return tx.db
    .updateTable('reports')
    .where('subjectId', '=', subjectId)
    .returning(['targetType', 'targetId']);
}

async function updateSubject(tx, decision, changedReports) {
  const { action, subjectId } = decision;
  if (action === 'suspend') await updateSuspension(tx, subjectId);
  await updateTargets(tx, subjectId, [decision, ...changedReports]);
  await updateMailboxHold(tx, subjectId);
  await tx.runHook('onDecisionChanged', decision);
}

/** A permanent suspension leaves nothing to decide, so it closes all of the member's cases. */
export async function applyDecision(tx, values) {
  const decision = await tx.db
    .insertInto('decisions')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
  const status = decision.action === 'dismiss' ? 'dismissed' : 'actioned';
  const closed = await reportsAbout(tx, decision)
    .set({ status, decisionId: decision.id })
    .where(IS_OPEN)
    .$if(decision.suspendedUntil !== FOREVER, (reports) =>
      reports.where('targetId', '=', decision.targetId).where('revision', '<=', decision.revision),
    )
    .execute();
  await updateSubject(tx, decision, closed);
}

export async function applyUndo(tx, decisionId, { undoneAt, undoneBy }) {
  const decision = await updateRow(tx, 'decisions', { id: decisionId }, { undoneAt, undoneBy });
  // Whoever has reported the target again since keeps that one open report.
  const status = sql`case when exists (${otherReports('open')}) then 'superseded' else 'open' end`;
  const reopened = await reportsAbout(tx, decision)
    .set({ status })
    .where('decisionId', '=', decisionId)
    .execute();
  await updateSubject(tx, decision, reopened);
}
