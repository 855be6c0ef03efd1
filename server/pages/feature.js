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
      handle: ({ config: { mode, minAge, contactEmail } }) => ({ mode, minAge, contactEmail }),
    },
    ...legalRoutes,
    ...deletionRoutes,
  ],
};
