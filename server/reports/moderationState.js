import { sql } from 'kysely';
import { byKey } from '../platform/database/queries.js';
import { selectRows } from '../platform/database/rows.js';
import { REPORTERS_TO_HIDE } from '../platform/limits.js';
import { HIDE, lockRoomsOf } from './hiding.js';
import { markLeadingCase, placeInQueue } from './queue.js';
import { openReportsOn, otherReports } from './reportRows.js';

// Hiding and the queue are worked out afresh from the reports and the decisions in force, so
// decisions can be undone in any order. Every write here needs the subject's row locked.

/** A reporter who was dismissed does not count again, unless the content has changed since. */
async function hasEnoughReporters(tx, targetId) {
  const isSameContent = sql`other."profileContent" is not distinct from reports."profileContent"`;
  const counted = await openReportsOn(tx, targetId)
    .select('id')
    .whereRef('reporterId', '!=', 'subjectId')
    .where(sql`not exists (${otherReports('dismissed')} and ${isSameContent})`)
    .limit(REPORTERS_TO_HIDE)
    .execute();
  return counted.length === REPORTERS_TO_HIDE;
}

/** The decision that hides this target, unless a later one has accepted an edit to it. */
export async function findHidingDecision(tx, targetId) {
  const latest = await tx.db
    .selectFrom('decisions')
    .selectAll()
    .where('targetId', '=', targetId)
    .where('undoneAt', 'is', null)
    .where((is) => is.or([is('hides', '=', 1), is('endsHiding', '=', 1)]))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.hides ? latest : undefined;
}

/** A permanent suspension acts on all of a member's cases, though its decision names only one. */
function findActionedReport(tx, targetId) {
  return selectRows(tx, 'reports', { targetId, status: 'actioned' }).limit(1).executeTakeFirst();
}

async function whoHides(tx, { targetType, targetId }) {
  if (await findHidingDecision(tx, targetId)) return 'moderator';
  if (targetType !== 'profile' && (await findActionedReport(tx, targetId))) return 'moderator';
  return (await hasEnoughReporters(tx, targetId)) ? 'reports' : null;
}

/** Hides or shows each `{ targetType, targetId }` of one member, and updates its case. */
export async function updateTargets(tx, subjectId, targets) {
  const targetsById = byKey(targets, 'targetId');
  if (targetsById.size > 1) await lockRoomsOf(tx, [...targetsById.keys()]);
  for (const [targetId, target] of targetsById) {
    const hiddenBy = await whoHides(tx, target);
    await HIDE[target.targetType](tx, targetId, hiddenBy);
    await placeInQueue(tx, { subjectId, targetId, hiddenBy });
  }
  await markLeadingCase(tx, subjectId);
}
