import { sql } from 'kysely';
import { z } from 'zod';
import { count } from '../platform/shapes.js';

// A literal, so that the planner can tell that the partial index applies.
const isUnseen = sql`unseen = 1`;

function readNotice(ctx, memberId) {
  return ctx.db
    .selectFrom('ledger')
    .select([
      sql`count(*)`.as('count'),
      sql`cast(coalesce(sum(delta), 0) as bigint)`.as('points'),
      sql`coalesce(max(position), 0)`.as('through'),
    ])
    .where('memberId', '=', memberId)
    .where(isUnseen)
    .executeTakeFirstOrThrow();
}

async function markSeen(ctx, memberId, through) {
  await ctx.db
    .updateTable('ledger')
    .set({ unseen: 0 })
    .where('memberId', '=', memberId)
    .where('position', '<=', through)
    .where(isUnseen)
    .execute();
}

export const refundNoticeRoutes = [
  {
    method: 'GET',
    url: '/points/refund-notice',
    summary: 'The refunds of first messages that the caller has not been told of',
    reply: z.object({ count, points: count, through: count }),
    handle: (ctx, { me }) => readNotice(ctx, me.id),
  },
  {
    method: 'POST',
    url: '/points/refund-notice/seen',
    summary: "Say that a notice was shown, by its 'through'; later refunds stay unseen",
    status: 204,
    body: z.object({ through: z.int32().min(0) }),
    handle: (ctx, { me, body }) => markSeen(ctx, me.id, body.through),
  },
];
