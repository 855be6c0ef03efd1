import { sql } from 'kysely';
import { setSuspension } from '../members/suspension.js';
import { REPORTERS_TO_HIDE } from '../platform/limits.js';
import { HIDE } from './hiding.js';

// Hiding, suspension and the queue are worked out afresh from the reports and decisions that stand,
// so decisions can be undone in any order. Every write here needs the subject's row locked.

const URGENT_REASONS = ['underage', 'sexual_content'];
// Pages run from high to low, so the longest wait is counted down from a time that is far off.
const FAR_OFF = 1e14;

export const isUrgent = (reason) => URGENT_REASONS.includes(reason);

export function openReportsOn(ctx, targetId) {
  return (
    ctx.db
      .selectFrom('reports')
      .where('targetId', '=', targetId)
      // A literal, so that the planner can tell that the partial indexes apply.
      .where('status', '=', sql.lit('open'))
  );
}

/** Whether this reporter has another report on this target, with this status. */
export const hasOtherReport = (status) =>
  sql`exists (select 1 from reports as other where other."targetId" = reports."targetId"
    and other."reporterId" = reports."reporterId" and other.status = ${sql.lit(status)})`;

async function hasEnoughReporters(tx, targetId) {
  const counted = await openReportsOn(tx, targetId)
    .select('id')
    .where(sql`not ${hasOtherReport('dismissed')}`)
    .limit(REPORTERS_TO_HIDE)
    .execute();
  return counted.length === REPORTERS_TO_HIDE;
}

async function whoHides(tx, targetId) {
  const decision = await tx.db
    .selectFrom('decisions')
    .select('id')
    .where('targetId', '=', targetId)
    .where('hides', '=', 1)
    .where('undoneAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (decision) return 'moderator';
  return (await hasEnoughReporters(tx, targetId)) ? 'reports' : null;
}

/** A target has one place in the queue, under the oldest of its most urgent reports. */
async function placeInQueue(tx, targetId) {
  await tx.db.deleteFrom('reportQueue').where('targetId', '=', targetId).execute();
  const open = openReportsOn(tx, targetId);
  const lead = await open
    .select(['id', 'urgent', 'createdAt'])
    .orderBy('urgent', 'desc')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!lead) return;
  await tx.db
    .insertInto('reportQueue')
    .values({
      targetId,
      reportId: lead.id,
      reportCount: open.select(sql`count(*)`.as('count')),
      urgent: lead.urgent,
      seniority: FAR_OFF - lead.createdAt,
    })
    .execute();
}

export async function updateTargetState(tx, { targetType, targetId }) {
  await HIDE[targetType](tx, targetId, await whoHides(tx, targetId));
  await placeInQueue(tx, targetId);
}

/** The longest suspension that stands is the one that runs. */
export async function updateSuspension(tx, subjectId) {
  const { until } = await tx.db
    .selectFrom('decisions')
    .select(sql`coalesce(max("suspendedUntil"), 0)`.as('until'))
    .where('subjectId', '=', subjectId)
    .where('undoneAt', 'is', null)
    .executeTakeFirstOrThrow();
  await setSuspension(tx, subjectId, until);
}

/** Changing a profile ends every moderator's hiding of it, though not that of newer reports. */
export async function endHidingOfProfile(tx, memberId) {
  await tx.db.updateTable('decisions').set({ hides: 0 }).where('targetId', '=', memberId).execute();
  await updateTargetState(tx, { targetType: 'profile', targetId: memberId });
}
