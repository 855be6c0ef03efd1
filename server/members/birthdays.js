import { sql } from 'kysely';
import { ageGroupOf, ageOn, latestAdultBirthDate } from '../../contract/age.js';
import { inBatches } from '../platform/jobs.js';
import { anyOf, prepared } from '../platform/database/queries.js';
import { lockMembers, today } from './members.js';

const selectNewAdults = prepared(({ db, param }) =>
  db
    .selectFrom('members')
    .select('id')
    .where('ageGroup', '=', sql.lit('teen'))
    .where('birthDate', '<=', param('adultsBornBy'))
    .orderBy('birthDate')
    .limit(param('limit')),
);

export function ageGroupToday(ctx, member) {
  return member.birthDate && ageGroupOf(ageOn(member.birthDate, today(ctx)));
}

/**
 * The stored age group only lets a list use its index; who may see whom never depends on it.
 * A list calls this first, so that it misses nobody who came of age a moment ago.
 */
export function catchUpOnBirthdays(ctx) {
  const adultsBornBy = latestAdultBirthDate(today(ctx));
  return inBatches(ctx, async (limit) => {
    const ids = (await selectNewAdults(ctx, { adultsBornBy, limit })).map((row) => row.id);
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
