import { countAttempt } from '../members/attempts.js';
import { mailboxOf } from '../members/mailboxes.js';
import { Refusal } from '../platform/errors.js';
import { createDemoInbox } from './demoInbox.js';
import { readSmtpSettings } from './settings.js';
import { createSmtpMailer } from './smtp.js';

function createMailer(ctx) {
  const settings = readSmtpSettings(ctx.config.env);
  if (settings) return createSmtpMailer(ctx, settings);
  return ctx.config.mode === 'demo' ? createDemoInbox() : null;
}

/**
 * Null when this server cannot send mail. Its `send({ memberId, to, subject, text })` returns at
 * once and never throws.
 */
export const mailerOf = (ctx) => ctx.instance(createMailer);

/** The fields of /about that tell the app what it can offer. */
export function describeMail(ctx) {
  const mailer = mailerOf(ctx);
  return { mail: mailer !== null, mailPage: mailer?.page ?? null };
}

export function refuseWithoutMail(ctx) {
  if (!mailerOf(ctx))
    throw new Refusal('forbidden', 'This server sends no mail. Ask its operator.');
}

/** The caller's counters come first, so a caller past a limit cannot use up a mailbox's share. */
export async function countMail(ctx, { to, address, memberId }) {
  await countAttempt(ctx, ['mailByAddress', address]);
  if (memberId) await countAttempt(ctx, ['mailByMember', memberId]);
  await countAttempt(ctx, ['mailByEmail', mailboxOf(to)]);
  await countAttempt(ctx, ['mailByEmailDaily', mailboxOf(to)]);
}
