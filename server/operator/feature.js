import { attachMetrics, countMessages } from './metrics.js';
import { describeApi } from './openapi/document.js';

export const operator = {
  routes: [
    {
      method: 'GET',
      url: '/openapi.json',
      summary: 'This API as an OpenAPI document',
      access: 'public',
      handle: (ctx) => ctx.instance(describeApi),
    },
  ],
  attach: attachMetrics,
  onMessagesStored: countMessages,
};
