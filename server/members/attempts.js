import { sql } from 'kysely';
import { deleteRows } from '../platform/database/rows.js';
import { rateLimited } from '../platform/errors.js';
import { ATTEMPT_LIMITS } from '../platform/limits.js';

// Keyed hashes, so that the table holds no email or address.
const counterId = (ctx, [kind, ...subject]) => ctx.sign('attempts', kind, ...subject);

/** Counts `amount` under `[kind in ATTEMPT_LIMITS, ...who]`, and refuses it past the limit. */
export async function countAttempt(ctx, counter, amount = 1) {
  if (!ctx.config.rateLimitsOn) return;
  const { attempts, windowMs } = ATTEMPT_LIMITS[counter[0]];
  const now = ctx.clock.now();
  const unlessExpired = (running, fresh) =>
    sql`case when attempts."expiresAt" > ${now} then ${running} else ${fresh} end`;

  const { count, expiresAt } = await ctx.db
    .insertInto('attempts')
    .values({ id: counterId(ctx, counter), count: amount, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        count: unlessExpired(sql`attempts.count + excluded.count`, sql`excluded.count`),
        expiresAt: unlessExpired(sql`attempts."expiresAt"`, sql`excluded."expiresAt"`),
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count > attempts) throw rateLimited(expiresAt - now);
}

export async function forgetAttempts(ctx, counter) {
  if (!ctx.config.rateLimitsOn) return;
  await deleteRows(ctx, 'attempts', { id: counterId(ctx, counter) });
}
