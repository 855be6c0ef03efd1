import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { CODE_DIGITS } from '../../contract/credentials.js';
import { deleteRows, upsertRow } from '../platform/database/rows.js';
import { invalid } from '../platform/errors.js';
import { MAILED_CODE } from '../platform/limits.js';
import { mailerOf } from './mailer.js';
import { writeCodeMail } from './texts.js';

// A code's `scope` is `{ purpose, to, member }`: 'email' or 'password', the address that it is
// mailed to, and the member's row. With no member, it is stored like any other and never mailed.

const wrongCode = () => invalid('code', 'code: is wrong, used or expired', 'wrong_code');

/** A newer code replaces the older one of the same id. */
function idOf(ctx, { purpose, to, member }) {
  return ctx.sign('mailedCode', purpose, purpose === 'email' ? member.id : to);
}

// Keyed, because eight digits are quickly guessed from a plain hash. The password's hash is part
// of it, so a change of password ends every code.
function hashOf(ctx, { purpose, to, member }, code) {
  return ctx.sign('mailedCode', purpose, to, member?.passwordHash, code);
}

export async function mailCode(ctx, scope, language) {
  const { purpose, to, member } = scope;
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const row = {
    memberId: member?.id ?? null,
    codeHash: hashOf(ctx, scope, code),
    wrongTries: 0,
    expiresAt: ctx.clock.now() + MAILED_CODE.lifetimeMs,
  };
  await upsertRow(ctx, 'mailedCodes', { id: idOf(ctx, scope) }, row);
  if (!member) return;
  const mail = { memberId: member.id, to, ...writeCodeMail(language, purpose, code) };
  ctx.afterCommit(() => mailerOf(ctx).send(mail));
}

/**
 * Refuses a wrong code and counts the try, in one statement so that tries at once are all counted.
 * Call it outside a transaction, which the refusal would roll back.
 */
export async function tryCode(ctx, scope, code) {
  const codeHash = hashOf(ctx, scope, code);
  const stored = await ctx.db
    .updateTable('mailedCodes')
    .set({ wrongTries: sql`"wrongTries" + case when "codeHash" = ${codeHash} then 0 else 1 end` })
    .where('id', '=', idOf(ctx, scope))
    .where('wrongTries', '<', MAILED_CODE.wrongTries)
    .where('expiresAt', '>', ctx.clock.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (stored?.codeHash !== codeHash || !scope.member) throw wrongCode();
}

/** Uses up a code that has passed `tryCode`. The scope is built from the member's locked row. */
export async function spendCode(tx, scope, code) {
  const key = { id: idOf(tx, scope), codeHash: hashOf(tx, scope, code) };
  if ((await deleteRows(tx, 'mailedCodes', key)) === 0) throw wrongCode();
}

export async function endCodesOf(tx, memberId) {
  await deleteRows(tx, 'mailedCodes', { memberId });
}
