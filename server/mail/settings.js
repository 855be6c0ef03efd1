import { z } from 'zod';
import { checkNewEmail } from '../../contract/credentials.js';
import { readSettings } from '../platform/config.js';

const isSmtpUrl = (text) => /^smtps?:\/\/[^/?]/.test(text) && URL.canParse(text);

function isSender(text) {
  const address = text.match(/^[^<>\p{C}]*<(.*)>$/u)?.[1] ?? text;
  return !checkNewEmail(address).problem;
}

const SETTINGS = z
  .object({
    SMTP_URL: z
      .string()
      .refine(isSmtpUrl, { error: 'must be an smtp:// or smtps:// address' })
      .optional(),
    MAIL_FROM: z
      .string()
      .refine(isSender, { error: 'must look like help@example.com or Name <help@example.com>' })
      .optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  });

/** Gives `{ url, from }`, or null when the operator has named no mail server. */
export function readSmtpSettings(env) {
  const { SMTP_URL, MAIL_FROM } = readSettings(SETTINGS, env);
  return SMTP_URL ? { url: SMTP_URL, from: MAIL_FROM } : null;
}
