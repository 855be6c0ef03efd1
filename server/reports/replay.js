import { findMember } from '../members/members.js';
import { findRow } from '../platform/database/rows.js';
import { applyDecision, applyUndo } from './effects.js';
import { openReportsOn } from './reportRows.js';

/** An edit made after the backup is undone, and accepting it must not show the profile as it was. */
async function hasAcceptedEdit(tx, { endsHiding, targetId, revision }) {
  if (!endsHiding) return false;
  const newestShown = openReportsOn(tx, targetId).select('id').where('revision', '=', revision);
  return Boolean(await newestShown.executeTakeFirst());
}

/**
 * Brings restored data up to a decision's row, as `onDecisionChanged` gave it. The subject must be
 * locked. Its report and its target may be missing. Safe to repeat, and in either order with its undo.
 */
export async function replayDecision(tx, decision) {
  // No moderator decides their own case, so the subject's id can stand for one who is missing.
  const idOrSubject = async (id) => ((await findMember(tx, id)) ? id : decision.subjectId);
  const { undoneAt, undoneBy, ...made } = decision;

  const stored = await findRow(tx, 'decisions', { id: decision.id });
  if (!stored) {
    await applyDecision(tx, {
      ...made,
      moderatorId: await idOrSubject(made.moderatorId),
      endsHiding: Number(await hasAcceptedEdit(tx, made)),
    });
  }
  if (undoneAt && !stored?.undoneAt) {
    await applyUndo(tx, decision.id, { undoneAt, undoneBy: await idOrSubject(undoneBy) });
  }
}
