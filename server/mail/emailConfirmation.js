import { checkNewEmail } from '../../contract/credentials.js';
import { FRAME } from '../../contract/events.js';
import { moveToEmail, refuseUnlessFree } from '../members/emails.js';
import { lockWithHolders } from '../members/mailboxes.js';
import { updateMember } from '../members/members.js';
import { checkCredentials } from '../members/passwords.js';
import { lockSession } from '../members/sessions.js';
import { refuseIfSuspended } from '../members/suspension.js';
import { invalid } from '../platform/errors.js';
import { endCodesOf, mailCode, spendCode, tryCode } from './codes.js';
import { countMail } from './mailer.js';

const scopeOf = (member) => ({ purpose: 'email', to: member.pendingEmail ?? member.email, member });

function storeAndMail(ctx, session, { pendingEmail, language }) {
  return ctx.transaction(async (tx) => {
    const { id } = await lockSession(tx, session);
    await mailCode(tx, scopeOf(await updateMember(tx, id, { pendingEmail })), language);
  });
}

export async function askToConfirmEmail(ctx, session, { address, language }) {
  const { id: memberId, email } = session.member;
  // Sign-up once took any address, and a mail server might read this one as somebody else's.
  if (checkNewEmail(email).problem) {
    throw invalid('email', 'email: cannot receive mail, so change it', 'not_an_email');
  }
  await countMail(ctx, { to: email, address, memberId });
  await storeAndMail(ctx, session, { pendingEmail: null, language });
}

export async function askToChangeEmail(ctx, session, { email, password, address, language }) {
  const { member } = session;
  refuseIfSuspended(ctx, member);
  await checkCredentials(ctx, { email: member.email, password, address });
  if (email === member.email) throw invalid('email', 'email: is the current one', 'same_email');
  await countMail(ctx, { to: email, address, memberId: member.id });
  await refuseUnlessFree(ctx, email);
  await storeAndMail(ctx, session, { pendingEmail: email, language });
}

/** Confirms the address that the member's latest code went to, and moves there if it is another. */
export async function confirmEmail(ctx, session, code) {
  const scope = scopeOf(session.member);
  await tryCode(ctx, scope, code);
  return ctx.transaction(async (tx) => {
    await lockWithHolders(tx, session.member.id, scope.to);
    const member = await lockSession(tx, session);
    await spendCode(tx, scopeOf(member), code);
    if (member.pendingEmail) {
      refuseIfSuspended(tx, member);
      await moveToEmail(tx, member, member.pendingEmail);
      await endCodesOf(tx, member.id);
    }
    tx.notify(member.id, { type: FRAME.meChanged });
    return updateMember(tx, member.id, { pendingEmail: null, emailConfirmedAt: tx.clock.now() });
  });
}
