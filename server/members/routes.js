import { z } from 'zod';
import { changeSettings, replacePassword, setBirthDate, signIn, signUp } from './accounts.js';
import { presentMe } from './me.js';
import { checkCredentials } from './passwords.js';
import { email, newPassword, typedPassword } from './schemas.js';
import { endSessions } from './sessions.js';
import { meShape, sessionShape } from './shapes.js';

const enterBy =
  (enter) =>
  async (ctx, { body, request }) => {
    const { member, token } = await enter(ctx, { ...body, address: request.ip });
    return { token, me: await presentMe(ctx, member) };
  };

export const routes = [
  {
    method: 'POST',
    url: '/auth/sign-up',
    summary: 'Make an account and start a session',
    access: 'public',
    status: 201,
    body: z.object({ email, password: newPassword }),
    reply: sessionShape,
    handle: enterBy(signUp),
  },
  {
    method: 'POST',
    url: '/auth/sign-in',
    summary: 'Start a session',
    access: 'public',
    body: z.object({ email, password: typedPassword }),
    reply: sessionShape,
    handle: enterBy(signIn),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this session',
    access: 'session',
    status: 204,
    handle: (ctx, { me, session }) => endSessions(ctx, me.id, { only: session.id }),
  },
  {
    method: 'GET',
    url: '/me',
    summary: "The caller's own account",
    access: 'session',
    reply: meShape,
    handle: (ctx, { me }) => presentMe(ctx, me),
  },
  {
    method: 'PUT',
    url: '/me/birth-date',
    summary: 'Set the birth date, once; an under-age account is erased',
    access: 'session',
    body: z.object({ birthDate: z.string().trim() }),
    reply: meShape,
    handle: async (ctx, { me, body }) =>
      presentMe(ctx, await setBirthDate(ctx, me.id, body.birthDate)),
  },
  {
    method: 'PATCH',
    url: '/me/settings',
    summary: 'Switch read receipts, push or a break',
    access: 'session',
    body: z.object({
      readReceiptsOn: z.boolean().optional(),
      pushOn: z.boolean().optional(),
      paused: z.boolean().optional(),
    }),
    reply: meShape,
    handle: async (ctx, { me, body }) => presentMe(ctx, await changeSettings(ctx, me.id, body)),
  },
  {
    method: 'PUT',
    url: '/me/password',
    summary: 'Change the password and end the other sessions',
    access: 'session',
    status: 204,
    body: z.object({ current: typedPassword, next: newPassword }),
    async handle(ctx, { me, session, body, request }) {
      await checkCredentials(ctx, { email: me.email, password: body.current, address: request.ip });
      await replacePassword(ctx, me.id, body.next, session);
    },
  },
];
