import { z } from 'zod';
import { count } from '../platform/shapes.js';
import { deletionRoutes } from './deletionPage.js';
import { legalRoutes } from './legalPages.js';
import { attachWebApp } from './webApp.js';

export const pages = {
  attach: attachWebApp,
  routes: [
    {
      method: 'GET',
      url: '/health',
      summary: 'Whether the server can reach its database',
      access: 'public',
      reply: z.object({ status: z.literal('ok') }),
      async handle(ctx) {
        await ctx.db.selectFrom('installation').select('mode').where('id', '=', 1).execute();
        return { status: 'ok' };
      },
    },
    {
      method: 'GET',
      url: '/about',
      summary: 'What the app needs to know before anybody signs in',
      access: 'public',
      reply: z.object({
        mode: z.enum(['demo', 'production']),
        minAge: count,
        contactEmail: z.string().nullable(),
      }),
      handle: ({ config: { mode, minAge, contactEmail } }) => ({ mode, minAge, contactEmail }),
    },
    ...legalRoutes,
    ...deletionRoutes,
  ],
};
