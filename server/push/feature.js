import { z } from 'zod';
import { lockSession } from '../members/sessions.js';

const MAX_TOKEN_LENGTH = 1024;

/** Push is a courtesy: whatever the gateway does, the request or message has succeeded. */
async function callGateway(ctx, call) {
  try {
    await call(ctx.pushGateway);
  } catch (error) {
    ctx.log.warn({ err: error }, 'the push gateway failed');
  }
}

async function registerDevice(ctx, session, { token, platform }) {
  const memberId = session.member.id;
  await ctx.transaction(async (tx) => {
    await lockSession(tx, session);
    await tx.db.deleteFrom('deviceTokens').where('sessionId', '=', session.id).execute();
    const owner = { memberId, sessionId: session.id, platform, updatedAt: tx.clock.now() };
    // A phone belongs to whoever signed in on it last.
    await tx.db
      .insertInto('deviceTokens')
      .values({ token, ...owner })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
      .execute();
  });
  callGateway(ctx, (gateway) => gateway.register({ userId: memberId, token, platform }));
}

export const push = {
  routes: [
    {
      method: 'PUT',
      url: '/me/device-token',
      summary: "Register this session's phone for push",
      access: 'session',
      status: 204,
      body: z.object({
        token: z
          .string()
          .max(MAX_TOKEN_LENGTH)
          .regex(/^[!-~]+$/, { error: 'is not a device token' }),
        platform: z.enum(['ios', 'android']),
      }),
      handle: (ctx, { session, body }) => registerDevice(ctx, session, body),
    },
  ],
  deletionPolicy: { deviceTokens: { memberId: 'removed' } },
  onMessagesStored(tx, deliveries) {
    tx.afterCommit(() => {
      for (const { message, recipientId, wantsPush } of deliveries) {
        if (!wantsPush) continue;
        const payload = { type: 'message', roomId: message.roomId };
        callGateway(tx, (gateway) => gateway.send(recipientId, payload));
      }
    });
  },
};
