import { findMemberByEmail } from '../members/members.js';
import { HOUR } from '../platform/limits.js';

// Each copy of the deletion form has a random id that only its browser knows. A row made from that
// id lets any server recognise the same form sent again, and tells nobody else whose it was.

const REMEMBERED_MS = HOUR;

const rowId = (ctx, formId, email) => ctx.sign('deletion form', formId, email);

export async function rememberSubmission(ctx, formId, email) {
  if (!formId) return;
  await ctx.db
    .insertInto('attempts')
    .values({ id: rowId(ctx, formId, email), count: 1, expiresAt: ctx.clock.now() + REMEMBERED_MS })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasDeletedAccount(ctx, formId, email) {
  const submission = await ctx.db
    .selectFrom('attempts')
    .select('id')
    .where('id', '=', rowId(ctx, formId, email))
    .executeTakeFirst();
  return Boolean(submission) && !(await findMemberByEmail(ctx, email));
}
