import { anyOf } from '../platform/database/queries.js';
import { insertNew, updateRows } from '../platform/database/rows.js';
import { newId } from '../platform/ids.js';
import { emailKeyOf, lockMembers } from './members.js';

// A member has at most one hold, in `heldEmails`. It covers one or more mailboxes.

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

const withoutTag = (email) => email.replace(/(?<=.)\+[^@]*/, '');

/**
 * One form for all the addresses that reach a mailbox. `email` is as `checkEmail` gives it.
 * Most providers ignore a "+tag", and Gmail also ignores dots.
 */
export function mailboxOf(email) {
  const [name, domain] = withoutTag(email).split('@');
  if (!GMAIL_DOMAINS.includes(domain)) return `${name}@${domain}`;
  return `${name.replaceAll('.', '')}@gmail.com`;
}

/**
 * Release 1.1.0 held the hash of an address as typed, and a hash cannot be made canonical. So the
 * likely spellings of a mailbox are all looked up, among them Gmail's with one dot in any place.
 */
function spellingsOf(email) {
  const mailbox = mailboxOf(email);
  const spellings = [mailbox, email, withoutTag(email)];
  if (!mailbox.endsWith('@gmail.com')) return spellings;
  for (let place = 1; place < mailbox.indexOf('@'); place += 1) {
    spellings.push(`${mailbox.slice(0, place)}.${mailbox.slice(place)}`);
  }
  return spellings;
}

/** Moves the end of the member's hold, if they have one. The member's row must be locked. */
export async function setHoldEnd(tx, memberId, expiresAt) {
  await updateRows(tx, 'heldEmails', { memberId }, { expiresAt });
}

/**
 * Adds a keyed hash of the member's mailbox to their hold, which then ends at `expiresAt`. A deleted
 * member has no email to add. The member's row must be locked.
 */
export async function holdMailbox(tx, { id: memberId, email }, expiresAt) {
  if (email === null) {
    await setHoldEnd(tx, memberId, expiresAt);
    return;
  }
  await tx.db
    .insertInto('heldEmails')
    .values({ id: newId(), memberId, expiresAt })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet({ expiresAt }))
    .execute();
  await insertNew(tx, 'heldMailboxes', [
    { memberId, mailboxKey: emailKeyOf(tx, mailboxOf(email)) },
  ]);
}

/** The members, deleted or not, for whom this address's mailbox is held. */
export function findMailboxHolders(ctx, email) {
  const keys = spellingsOf(email).map((spelling) => emailKeyOf(ctx, spelling));
  return ctx.db
    .selectFrom('heldMailboxes')
    .innerJoin('heldEmails', 'heldEmails.memberId', 'heldMailboxes.memberId')
    .innerJoin('members', 'members.id', 'heldMailboxes.memberId')
    .select(['members.id', 'members.suspendedUntil'])
    .where('heldMailboxes.mailboxKey', 'in', anyOf(ctx, keys))
    .where('heldEmails.expiresAt', '>', ctx.clock.now())
    .execute();
}

/** Locks a member together with those holders, since all members must be locked in one order. */
export async function lockWithHolders(tx, memberId, email) {
  const holders = await findMailboxHolders(tx, email);
  await lockMembers(tx, [memberId, ...holders.map(({ id }) => id)]);
}
