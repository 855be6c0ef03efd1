import { z } from 'zod';
import { attachMetrics, countMessages, countShortfall } from './metrics.js';
import { describeApi } from './openapi.js';

export const operator = {
  routes: [
    {
      method: 'GET',
      url: '/openapi.json',
      summary: 'This API as an OpenAPI document',
      access: 'public',
      reply: z.record(z.string(), z.unknown()),
      handle: (ctx) => ctx.instance(describeApi),
    },
  ],
  attach: attachMetrics,
  onMessagesStored: countMessages,
  onRefundShortfall: countShortfall,
};
