import { Refusal } from '../platform/errors.js';
import { emailKeyOf, findMemberByEmail, updateMember } from './members.js';
import { isEmailHeld } from './suspension.js';

// What PostgreSQL and SQLite call a write that a unique index refuses.
const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

/** A held email answers like a taken one, or anybody could learn who is suspended. */
export const emailTaken = () =>
  new Refusal('email_taken', 'This email is already in use.', { field: 'email' });

/** The columns of a member's row that follow from the address. */
export function emailColumns(ctx, email) {
  return { email, emailKey: emailKeyOf(ctx, email) };
}

export async function refuseUnlessFree(ctx, email) {
  if ((await findMemberByEmail(ctx, email)) || (await isEmailHeld(ctx, email))) throw emailTaken();
}

/** Call `lockWithHolders` first. */
export async function moveToEmail(tx, member, email) {
  const moved = await updateMember(tx, member.id, emailColumns(tx, email)).catch((error) => {
    throw UNIQUE_VIOLATIONS.includes(error.code) ? emailTaken() : error;
  });
  // After the write, which waits for a deletion that is giving up this address and may hold it.
  if (await isEmailHeld(tx, email)) throw emailTaken();
  await tx.runHook('onEmailChanged', member, moved);
}
