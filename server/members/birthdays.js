import { sql } from 'kysely';
import { ageGroupOf, ageOn, latestAdultBirthDate } from '../../contract/age.js';
import { inBatches } from '../platform/jobs.js';
import { anyOf, prepared } from '../platform/database/queries.js';
import { lockMembers, today } from './members.js';

// About a week of birthdays at a million members.
const MOST_NEW_ADULTS = 1000;

const selectNewAdults = prepared(({ db, param }) =>
  db
    .selectFrom('members')
    .select('id')
    .where('ageGroup', '=', sql.lit('teen'))
    .where('birthDate', '<=', param('adultsBornBy'))
    .orderBy('birthDate')
    .limit(param('limit')),
);

async function findNewAdults(ctx, limit) {
  const adultsBornBy = latestAdultBirthDate(today(ctx));
  return (await selectNewAdults(ctx, { adultsBornBy, limit })).map(({ id }) => id);
}

export function ageGroupToday(ctx, member) {
  return member.birthDate && ageGroupOf(ageOn(member.birthDate, today(ctx)));
}

/**
 * Conditions on `members` that between them find the viewer's age group, each by an index. The
 * stored group serves only that: who may see whom never depends on it. It lags until the job has
 * run, which a list does not wait for.
 */
export async function ageGroupConditions(ctx, viewer) {
  const ageGroup = ageGroupToday(ctx, viewer);
  const stored = sql`members."ageGroup" = ${ageGroup}`;
  const lateIds = ageGroup === 'adult' ? await findNewAdults(ctx, MOST_NEW_ADULTS) : [];
  return lateIds.length > 0 ? [stored, sql`members.id in ${anyOf(ctx, lateIds)}`] : [stored];
}

export function catchUpOnBirthdays(ctx) {
  return inBatches(ctx, async (limit) => {
    const ids = await findNewAdults(ctx, limit);
    if (ids.length > 0) await ctx.transaction((tx) => moveToAdults(tx, ids));
    return ids.length;
  });
}

async function moveToAdults(tx, ids) {
  await lockMembers(tx, ids);
  await tx.db
    .updateTable('members')
    .set({ ageGroup: 'adult' })
    .where('id', 'in', anyOf(tx, ids))
    .where('deletedAt', 'is', null)
    .execute();
  await tx.runHook('onCameOfAge', ids);
}
