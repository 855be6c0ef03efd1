import { z } from 'zod';
import { describeMail } from '../mail/mailer.js';
import { requireStoreForHealth } from '../photos/mark.js';
import { readInstallation } from '../platform/database/installation.js';
import { count } from '../platform/shapes.js';
import { deletionRoutes } from './deletionPage.js';
import { legalRoutes } from './legalPages.js';
import { attachMailPage } from './mailPage.js';
import { attachWebApp } from './webApp.js';

export const pages = {
  attach(ctx, http) {
    attachWebApp(ctx, http);
    attachMailPage(ctx, http);
  },
  routes: [
    {
      method: 'GET',
      url: '/health',
      summary: 'Whether the server can reach its database and has its photo store',
      access: 'public',
      reply: z.object({ status: z.literal('ok') }),
      async handle(ctx) {
        await readInstallation(ctx);
        await requireStoreForHealth(ctx);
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
        mail: z.boolean(),
        mailPage: z.string().nullable().describe('Where a demo shows the mail that it cannot send'),
      }),
      handle(ctx) {
        const { mode, minAge, contactEmail } = ctx.config;
        return { mode, minAge, contactEmail, ...describeMail(ctx) };
      },
    },
    ...legalRoutes,
    ...deletionRoutes,
  ],
};
