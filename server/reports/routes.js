import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGET_TYPES, SUSPENSION_DAYS } from '../../contract/choices.js';
import { TEXT_RULES } from '../../contract/limits.js';
import { pageQuery, seqParam } from '../platform/paging.js';
import { id, idParams, text } from '../platform/schemas.js';
import { count, pageOf, runOf } from '../platform/shapes.js';
import { decide, undoDecision } from './decisions.js';
import { fileReport } from './filing.js';
import { listCopiedMessages, listDecisions, listQueue, listReportsOn } from './lists.js';
import { copiedMessageShape, decisionShape, reportShape } from './shapes.js';

const verdict = z
  .object({
    action: z.enum(['dismiss', 'hide', 'suspend']),
    days: z.literal(SUSPENSION_DAYS).optional(),
  })
  // A forgotten field must not suspend anybody for good.
  .refine(({ action, days }) => action !== 'suspend' || days !== undefined, {
    path: ['days'],
    error: 'must be 7, 30, or null for a permanent suspension',
  });

const moderationRoutes = [
  {
    method: 'GET',
    url: '/moderation/reports',
    summary: 'The queue: one entry for each reported target, urgent ones first, then the oldest',
    query: pageQuery,
    reply: pageOf(reportShape.extend({ reportCount: count })),
    handle: (ctx, { me, query }) => listQueue(ctx, me.id, query.cursor),
  },
  {
    method: 'GET',
    url: '/moderation/targets/:id/reports',
    summary: 'Every report on one target, open or closed, newest first',
    params: idParams,
    query: pageQuery,
    reply: pageOf(reportShape),
    handle: (ctx, { me, params, query }) => listReportsOn(ctx, me.id, params.id, query.cursor),
  },
  {
    method: 'GET',
    url: '/moderation/reports/:id/messages',
    summary: "The messages in a report's copy, from its start or after a seq",
    params: idParams,
    query: z.object({ after: seqParam }),
    reply: runOf(copiedMessageShape),
    handle: (ctx, { me, params, query }) =>
      listCopiedMessages(ctx, me.id, params.id, query.after ?? 0),
  },
  {
    method: 'POST',
    url: '/moderation/reports/:id/resolve',
    summary: "Decide every open report on this report's target",
    status: 204,
    params: idParams,
    body: verdict,
    handle: (ctx, { me, params, body: { action, days } }) =>
      decide(ctx, me.id, params.id, { action, days: action === 'suspend' ? days : null }),
  },
  {
    method: 'GET',
    url: '/moderation/decisions',
    summary: 'Past decisions, newest first',
    query: pageQuery,
    reply: pageOf(decisionShape),
    handle: (ctx, { me, query }) => listDecisions(ctx, me.id, query.cursor),
  },
  {
    method: 'POST',
    url: '/moderation/decisions/:id/undo',
    summary: 'Take back a decision and return its reports to the queue',
    status: 204,
    params: idParams,
    handle: (ctx, { me, params }) => undoDecision(ctx, me.id, params.id),
  },
];

export const routes = [
  {
    method: 'POST',
    url: '/reports',
    summary: 'Report a profile, post, photo or message; a repeat gives the same id',
    status: 201,
    rate: 'report',
    body: z.object({
      targetType: z.enum(REPORT_TARGET_TYPES),
      targetId: id,
      reason: z.enum(REPORT_REASONS),
      note: text(TEXT_RULES.reportNote).nullish(),
    }),
    reply: z.object({ id: z.string() }),
    handle: async (ctx, { me, body }) => ({ id: await fileReport(ctx, me, body) }),
  },
  ...moderationRoutes.map((route) => ({ ...route, access: 'moderator' })),
];
