import { z } from 'zod';
import { dropDevice, saveDevice } from './devices.js';
import { attachGateway, callGateway } from './gateway.js';
import { noteDeliveries, pushJob } from './notifications.js';
import { DEFAULT_LANGUAGE, PUSH_TEXTS } from './texts.js';

const MAX_TOKEN_LENGTH = 1024;

const token = z
  .string()
  .max(MAX_TOKEN_LENGTH)
  .regex(/^[!-~]+$/, { error: 'is not a device token' });

const routes = [
  {
    method: 'PUT',
    url: '/me/device-token',
    summary: "Register this session's phone for push",
    access: 'session',
    status: 204,
    body: z.object({
      token,
      platform: z.enum(['ios', 'android']),
      language: z.enum(Object.keys(PUSH_TEXTS)).default(DEFAULT_LANGUAGE),
    }),
    async handle(ctx, { me, session, body }) {
      await saveDevice(ctx, session, body);
      callGateway(ctx, (gateway) => gateway.register({ userId: me.id, ...body }));
    },
  },
  {
    method: 'POST',
    url: '/push/stop',
    summary: 'Stop pushes to a phone that signed out with no connection; its token is the proof',
    access: 'public',
    status: 204,
    body: z.object({ token }),
    handle(ctx, { body, request }) {
      ctx.rateLimiter.spend('pushStop', request.ip);
      return dropDevice(ctx, body.token);
    },
  },
];

export const push = {
  routes,
  jobs: [pushJob],
  attach: attachGateway,
  deletionPolicy: { deviceTokens: { memberId: 'removed' } },
  onMessagesStored: (tx, deliveries) => tx.afterCommit(() => noteDeliveries(tx, deliveries)),
};
