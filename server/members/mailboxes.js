import { newId } from '../platform/ids.js';
import { emailKeyOf } from './members.js';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/**
 * One form for all the addresses that reach a mailbox. `email` is as `checkEmail` gives it.
 * Most providers ignore a "+tag", and Gmail also ignores dots.
 */
export function mailboxOf(email) {
  const [address, domain] = email.split('@');
  const name = address.replace(/(?<=.)\+.*/, '');
  if (!GMAIL_DOMAINS.includes(domain)) return `${name}@${domain}`;
  return `${name.replaceAll('.', '')}@gmail.com`;
}

/**
 * Keeps a keyed hash of the member's mailbox until `expiresAt`. A deleted member has no email, so
 * for them it only moves the end of a hold that is there. The member's row must be locked.
 */
export async function holdMailbox(tx, member, expiresAt) {
  if (member.email === null) {
    await tx.db
      .updateTable('heldEmails')
      .set({ expiresAt })
      .where('memberId', '=', member.id)
      .execute();
    return;
  }
  const hold = { mailboxKey: emailKeyOf(tx, mailboxOf(member.email)), expiresAt };
  await tx.db
    .insertInto('heldEmails')
    .values({ id: newId(), memberId: member.id, ...hold })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(hold))
    .execute();
}

/** The members, deleted or not, for whom this address's mailbox is held. */
export function findMailboxHolders(ctx, email) {
  // Release 1.1.0 kept the hash of the address as typed, and a hash cannot be made canonical.
  const keys = [mailboxOf(email), email].map((address) => emailKeyOf(ctx, address));
  return ctx.db
    .selectFrom('heldEmails')
    .innerJoin('members', 'members.id', 'heldEmails.memberId')
    .selectAll('members')
    .where('heldEmails.mailboxKey', 'in', keys)
    .where('heldEmails.expiresAt', '>', ctx.clock.now())
    .execute();
}
