import { sql } from 'kysely';
import { isSuspended, suspensionEnd } from '../members/suspension.js';
import { anyOf } from '../platform/database/queries.js';

const countOf = (table, condition = sql`true`) =>
  sql`(select count(*) from ${sql.id(table)} where "subjectId" = members.id and ${condition})`;

const countDecisions = (action) =>
  countOf('decisions', sql`action = ${sql.lit(action)} and "undoneAt" is null`).as(action);

/** Maps each of these members to their state, their open cases and the decisions in force. */
export async function loadSubjectStates(ctx, memberIds) {
  const members = await ctx.db
    .selectFrom('members')
    .select(['id', 'deletedAt', 'suspendedUntil', countOf('reportQueue').as('openCases')])
    .select(['dismiss', 'hide', 'suspend'].map(countDecisions))
    .where('id', 'in', anyOf(ctx, memberIds))
    .execute();
  const stateOf = (member) => ({
    deleted: member.deletedAt !== null,
    suspended: isSuspended(ctx, member),
    suspendedUntil: suspensionEnd(ctx, member),
    openCases: member.openCases,
    decisions: { dismiss: member.dismiss, hide: member.hide, suspend: member.suspend },
  });
  return new Map(members.map((member) => [member.id, stateOf(member)]));
}
