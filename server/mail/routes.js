import Negotiator from 'negotiator';
import { z } from 'zod';
import { CODE_DIGITS, checkCode } from '../../contract/credentials.js';
import { presentMe, presentSession } from '../members/me.js';
import { email, keepSignedIn, newEmail, newPassword, typedPassword } from '../members/schemas.js';
import { meShape, signInShape } from '../members/shapes.js';
import { checkedString } from '../platform/schemas.js';
import { askToChangeEmail, askToConfirmEmail, confirmEmail } from './emailConfirmation.js';
import { refuseWithoutMail } from './mailer.js';
import { askToResetPassword, resetPassword } from './passwordReset.js';
import { MAIL_LANGUAGES } from './texts.js';

const code = checkedString(checkCode, 'code', { not_a_code: `must be ${CODE_DIGITS} digits` });
const language = z.enum(MAIL_LANGUAGES).optional().describe('Accept-Language decides without it');

function readMailRequest(ctx, { body, request }) {
  refuseWithoutMail(ctx);
  const preferred = new Negotiator(request).language(MAIL_LANGUAGES) ?? 'en';
  return { ...body, address: request.ip, language: body.language ?? preferred };
}

export const routes = [
  {
    method: 'POST',
    url: '/me/email/code',
    summary: 'Mail a code to confirm the address, or with `email` and `password` to change it',
    access: 'session',
    status: 204,
    body: z
      .object({ email: newEmail.optional(), password: typedPassword.optional(), language })
      .refine((body) => body.email === undefined || body.password !== undefined, {
        path: ['password'],
        error: 'is needed to change the email',
      }),
    handle(ctx, call) {
      const ask = call.body.email ? askToChangeEmail : askToConfirmEmail;
      return ask(ctx, call.session, readMailRequest(ctx, call));
    },
  },
  {
    method: 'POST',
    url: '/me/email/confirm',
    summary: 'Enter the mailed code, which confirms or changes the address',
    access: 'session',
    body: z.object({ code }),
    reply: meShape,
    handle: async (ctx, { session, body }) =>
      presentMe(ctx, await confirmEmail(ctx, session, body.code)),
  },
  {
    method: 'POST',
    url: '/auth/password-code',
    summary: 'Mail a code to a confirmed address; the reply is the same for any other',
    access: 'public',
    status: 204,
    body: z.object({ email, language }),
    handle: (ctx, call) => askToResetPassword(ctx, readMailRequest(ctx, call)),
  },
  {
    method: 'POST',
    url: '/auth/password-reset',
    summary: 'Set a new password with a mailed code, end every session and start one',
    access: 'public',
    body: z.object({ email, code, password: newPassword, keepSignedIn }),
    reply: signInShape,
    handle: async (ctx, { body, request }) =>
      presentSession(ctx, await resetPassword(ctx, { ...body, address: request.ip })),
  },
];
