import { z } from 'zod';
import { changeSettings, replacePassword, setBirthDate, signIn, signUp } from './accounts.js';
import { resumeSession, revokeDeviceKey } from './deviceKeys.js';
import { presentMe, presentSession } from './me.js';
import { checkCredentials, samePassword } from './passwords.js';
import { email, keepSignedIn, newEmail, newPassword, typedPassword } from './schemas.js';
import { endSessions } from './sessions.js';
import { meShape, sessionShape, signInShape } from './shapes.js';

const enterBy =
  (enter) =>
  async (ctx, { body, request }) =>
    presentSession(ctx, await enter(ctx, { ...body, address: request.ip }));

export const routes = [
  {
    method: 'POST',
    url: '/auth/sign-up',
    summary: 'Make an account and start a session',
    access: 'public',
    status: 201,
    body: z.object({ email: newEmail, password: newPassword, keepSignedIn }),
    reply: signInShape,
    handle: enterBy(signUp),
  },
  {
    method: 'POST',
    url: '/auth/sign-in',
    summary: 'Start a session',
    access: 'public',
    body: z.object({ email, password: typedPassword, keepSignedIn }),
    reply: signInShape,
    handle: enterBy(signIn),
  },
  {
    method: 'POST',
    url: '/auth/resume',
    summary: 'Trade a device key for a token, which replaces the one before it',
    access: 'public',
    body: z.object({ deviceKey: z.string() }),
    reply: sessionShape,
    handle: enterBy(resumeSession),
  },
  {
    method: 'POST',
    url: '/auth/revoke-key',
    summary: "End a device key's session, if it has one",
    access: 'public',
    status: 204,
    body: z.object({ deviceKey: z.string() }),
    handle: (ctx, { body }) => revokeDeviceKey(ctx, body.deviceKey),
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
    summary:
      'Set the birth date, which may be repeated but not changed; an under-age account is erased',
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
      if (body.next === body.current) throw samePassword('next');
      await replacePassword(ctx, me.id, body.next, session);
    },
  },
];
