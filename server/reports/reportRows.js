import { sql } from 'kysely';
import { ageBandOf } from '../../contract/age.js';
import { ADULT_AGE } from '../../contract/limits.js';
import { ageBandOfMember } from '../members/members.js';
import { updateRow } from '../platform/database/rows.js';
import { newId } from '../platform/ids.js';

const SEVERITY = { underage: 2, sexual_content: 2, harassment: 1, spam: 0, other: 0 };
const TEEN_BAND = ageBandOf(ADULT_AGE - 1);

export const isUrgent = (reason) => SEVERITY[reason] === SEVERITY.underage;

/** Each reason once, the most serious first, and otherwise in the order given. */
export const rankReasons = (reasons) =>
  [...new Set(reasons)].sort((one, other) => SEVERITY[other] - SEVERITY[one]);

export const reasonsOf = ({ reason, otherReasons }) => [
  reason,
  ...(otherReasons?.split(',') ?? []),
];

/** The reason counts most. Between equal ones, a report by or about a teenager comes first. */
export function priorityOf({ reason, reporterAgeBand, subjectAgeBand }) {
  const involvesTeenager = [reporterAgeBand, subjectAgeBand].includes(TEEN_BAND);
  return SEVERITY[reason] * 2 + Number(involvesTeenager);
}

/** Nobody can report themselves, so the review of an edit is stored with its subject as reporter. */
export const isEditReview = ({ reporterId, subjectId }) => reporterId === subjectId;

/** The random end of the id, short enough to read out. */
export const caseNumberOf = (reportId) =>
  `${reportId.slice(-8, -4)}-${reportId.slice(-4)}`.toUpperCase();

// A literal, so that the planner can tell that the partial indexes apply.
export const IS_OPEN = sql`reports.status = 'open'`;

export function openReportsOn(ctx, targetId) {
  return ctx.db.selectFrom('reports').where('targetId', '=', targetId).where(IS_OPEN);
}

export function findOpenReport(ctx, reporterId, { targetType, targetId }) {
  return openReportsOn(ctx, targetId)
    .selectAll()
    .where('reporterId', '=', reporterId)
    .where('targetType', '=', targetType)
    .executeTakeFirst();
}

/** Selects this reporter's reports on this target with this status, inside a query on `reports`. */
export const otherReports = (status) =>
  sql`select 1 from reports as other where other."targetId" = reports."targetId"
    and other."reporterId" = reports."reporterId" and other.status = ${sql.lit(status)}`;

/** Lets a decision cover what its moderator was shown, and nothing later. Lock the subject first. */
async function nextRevision(tx, targetId) {
  const { highest } = await tx.db
    .selectFrom('reports')
    .select(sql`coalesce(max(revision), 0)`.as('highest'))
    .where('targetId', '=', targetId)
    .executeTakeFirstOrThrow();
  // The time keeps it rising when the newest report has expired, or was lost in a restore.
  return Math.max(highest + 1, tx.clock.now());
}

/** `fields` has at least the target and a reason. Both members must be locked. */
export async function insertReport(tx, reporter, subject, fields) {
  const report = {
    id: newId(),
    reporterId: reporter.id,
    reporterAgeBand: ageBandOfMember(tx, reporter),
    subjectId: subject.id,
    subjectNickname: subject.nickname,
    subjectAgeBand: ageBandOfMember(tx, subject),
    urgent: Number(isUrgent(fields.reason)),
    revision: await nextRevision(tx, fields.targetId),
    createdAt: tx.clock.now(),
    ...fields,
  };
  await tx.db.insertInto('reports').values(report).execute();
  return report;
}

export async function reviseReport(tx, report, changes) {
  const revision = await nextRevision(tx, report.targetId);
  return updateRow(tx, 'reports', { id: report.id }, { ...changes, revision });
}
