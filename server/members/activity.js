import { LRUCache } from 'lru-cache';
import { dateInSeoul } from '../../contract/age.js';
import { DAY, MINUTE } from '../platform/limits.js';
import { lockMembers, stageOf } from './members.js';

/** Each label with the most days since the member was last seen. */
const DAYS_AWAY = { today: 0, this_week: 6, this_month: 30, earlier: Infinity };
export const ACTIVITIES = Object.keys(DAYS_AWAY);

const RETRY_MS = MINUTE;
const REMEMBERED_MEMBERS = 200_000;

// By member, the date that this process last tried to store, and when it may try again.
const createAttempts = () =>
  new LRUCache({ maxSize: REMEMBERED_MEMBERS, sizeCalculation: () => 1 });

/** Days since 1970 by Seoul's date. No finer time of a member's visit is stored. */
const dayNumber = (ctx) => Date.parse(dateInSeoul(ctx.clock.now())) / DAY;

export function activityOf(ctx, lastDay) {
  const daysAway = dayNumber(ctx) - (lastDay ?? 0);
  return ACTIVITIES.find((activity) => daysAway <= DAYS_AWAY[activity]);
}

/** Stores that the member was here today, unless that is known. Their row must be locked. */
export async function saveActivity(tx, memberId) {
  const lastDay = dayNumber(tx);
  await tx.db
    .insertInto('memberActivity')
    .values({ memberId, lastDay })
    .onConflict((conflict) =>
      conflict
        .column('memberId')
        .doUpdateSet({ lastDay })
        .where('memberActivity.lastDay', '<', lastDay),
    )
    .execute();
}

/** Notes a visit, with at most one write a day. It never rejects, and no request waits for it. */
export async function recordActivity(ctx, member) {
  if (stageOf(member) !== 'ready') return;
  const attempts = ctx.instance(createAttempts);
  const now = ctx.clock.now();
  const date = dateInSeoul(now);
  const last = attempts.get(member.id);
  if (last?.date === date && now < last.retryAt) return;

  const attempt = { date, retryAt: Infinity };
  attempts.set(member.id, attempt);
  try {
    await ctx.transaction(async (tx) => {
      const [current] = await lockMembers(tx, [member.id]);
      if (current.deletedAt === null) await saveActivity(tx, member.id);
    });
  } catch (error) {
    attempt.retryAt = ctx.clock.now() + RETRY_MS;
    ctx.log.warn({ err: error }, "could not store a member's activity");
  }
}
