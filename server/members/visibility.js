import { sql } from 'kysely';
import { dateInSeoul, latestAdultBirthDate } from '../../contract/age.js';
import { selectRows } from '../platform/database/rows.js';
import { REPORT_GRACE_MS } from '../platform/limits.js';

/**
 * The viewer as reporting and blocking see them: a block or a break that has only just begun does
 * not count, so that neither is a way out. Nothing found for this viewer may be sent to them.
 */
export const withReportGrace = (viewer) => ({ ...viewer, hasReportGrace: true });

/** The values that the rule needs from the clock. */
export function visibilityMoment(ctx) {
  const now = ctx.clock.now();
  return { now, adultsBornBy: latestAdultBirthDate(dateInSeoul(now)) };
}

/**
 * The one rule of who sees whom, as a condition on the table `members`. Each argument is a value
 * or an SQL expression. Age groups come from the birth dates, so they are right from midnight on.
 * Members always see themselves. A block or a break begun after `graceFrom`, if given, is ignored.
 */
export function visibilityRule({ viewerId, viewerBirthDate, now, adultsBornBy, graceFrom }) {
  const counts = (begunAt) => (graceFrom ? sql`${begunAt} <= ${graceFrom}` : sql`true`);
  const isAdult = (birthDate) => sql`(cast(${birthDate} as text) <= cast(${adultsBornBy} as text))`;
  // A scalar subquery stays one index look-up, however many blocks the viewer has.
  const hasNotBlocked = (blockerId, blockedId) =>
    sql`(select 1 from blocks where "blockerId" = ${blockerId} and "blockedId" = ${blockedId}
      and ${counts(sql`blocks."createdAt"`)}) is null`;

  // PostgreSQL does not look inside a CASE. As plain conditions it would guess that almost nobody
  // passes them, and test and sort every member instead of reading one page in index order.
  return sql`(members."listedAt" is not null and case when members.id = ${viewerId} then true else
    members."hiddenBy" is null
    and members."suspendedUntil" <= ${now}
    and (members."pausedAt" is null or not (${counts(sql`members."pausedAt"`)}))
    and ${isAdult(sql`members."birthDate"`)} = ${isAdult(viewerBirthDate)}
    and ${hasNotBlocked(viewerId, sql`members.id`)}
    and ${hasNotBlocked(sql`members.id`, viewerId)}
  end)`;
}

/** The rule for a viewer who is joined as `table`, in a prepared query that takes `visibilityMoment`. */
export function visibleToJoined(table, param) {
  return visibilityRule({
    viewerId: sql.ref(`${table}.id`),
    viewerBirthDate: sql.ref(`${table}.birthDate`),
    now: param('now'),
    adultsBornBy: param('adultsBornBy'),
  });
}

/** The rule's arguments for one viewer. */
export function visibilityValues(ctx, viewer) {
  const moment = visibilityMoment(ctx);
  const graceFrom = viewer.hasReportGrace ? moment.now - REPORT_GRACE_MS : Number.MAX_SAFE_INTEGER;
  return { viewerId: viewer.id, viewerBirthDate: viewer.birthDate, graceFrom, ...moment };
}

export const visibleTo = (ctx, viewer) => visibilityRule(visibilityValues(ctx, viewer));

export function findVisibleMember(ctx, viewer, memberId) {
  return selectRows(ctx, 'members', { id: memberId })
    .where(visibleTo(ctx, viewer))
    .executeTakeFirst();
}
