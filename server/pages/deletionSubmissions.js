import { findMemberByEmail } from '../members/members.js';
import { findRow, insertNew } from '../platform/database/rows.js';
import { HOUR } from '../platform/limits.js';

// Each copy of the deletion form has a random id that only its browser knows. A row made from that
// id lets any server recognise the same form sent again, and tells nobody else whose it was.

const REMEMBERED_MS = HOUR;

const rowId = (ctx, formId, email) => ctx.sign('deletion form', formId, email);

export async function rememberSubmission(ctx, formId, email) {
  if (!formId) return;
  const expiresAt = ctx.clock.now() + REMEMBERED_MS;
  await insertNew(ctx, 'attempts', [{ id: rowId(ctx, formId, email), count: 1, expiresAt }]);
}

export async function hasDeletedAccount(ctx, formId, email) {
  const submission = await findRow(ctx, 'attempts', { id: rowId(ctx, formId, email) });
  return Boolean(submission) && !(await findMemberByEmail(ctx, email));
}
