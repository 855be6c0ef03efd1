import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGET_TYPES, SUSPENSION_DAYS } from '../../contract/choices.js';
import { TEXT_RULES } from '../../contract/limits.js';
import { pageQuery, seqParam } from '../platform/paging.js';
import { id, idParams, optionalParam, text } from '../platform/schemas.js';
import { pageOf, runOf } from '../platform/shapes.js';
import { decide, undoDecision } from './decisions.js';
import { fileReport } from './filing.js';
import {
  listCopiedMessages,
  listDecisions,
  listOwnReports,
  listQueue,
  listReportsOn,
} from './lists.js';
import { summariseQueue } from './queue.js';
import { caseNumberOf } from './reportRows.js';
import {
  caseShape,
  copiedMessageShape,
  decisionShape,
  ownReportShape,
  receiptShape,
  reportShape,
  summaryShape,
} from './shapes.js';

const memberQuery = pageQuery.extend({ member: optionalParam(id) });

const queueQuery = memberQuery
  .extend({
    reason: optionalParam(z.enum(REPORT_REASONS)),
    group: optionalParam(z.literal('member').describe("Gives only each member's first case")),
  })
  .refine(({ group, member, reason }) => !group || !(member || reason), {
    path: ['group'],
    error: 'cannot be combined with a filter',
  });

const verdict = z
  .object({
    action: z.enum(['dismiss', 'hide', 'suspend']),
    days: z.literal(SUSPENSION_DAYS).optional(),
    lastReportId: id.nullish(),
    revision: z.int().min(0).nullish(),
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
    query: queueQuery,
    reply: pageOf(caseShape),
    handle: (ctx, { me, query }) => listQueue(ctx, me.id, query),
  },
  {
    method: 'GET',
    url: '/moderation/summary',
    summary: 'How many cases are open, and since when the oldest has waited',
    reply: summaryShape,
    handle: (ctx, { me }) => summariseQueue(ctx, me.id),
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
    summary: "Decide the open reports on this report's target, up to the last one that was shown",
    status: 204,
    params: idParams,
    body: verdict,
    handle: (ctx, { me, params, body: { action, days, ...shown } }) =>
      decide(ctx, me.id, params.id, { action, days: action === 'suspend' ? days : null }, shown),
  },
  {
    method: 'GET',
    url: '/moderation/decisions',
    summary: 'Past decisions, newest first',
    query: memberQuery,
    reply: pageOf(decisionShape),
    handle: (ctx, { me, query }) => listDecisions(ctx, me.id, query),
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
    reply: receiptShape,
    async handle(ctx, { me, body, request }) {
      const reportId = await fileReport(ctx, me, { ...body, address: request.ip });
      return { id: reportId, caseNumber: caseNumberOf(reportId) };
    },
  },
  {
    method: 'GET',
    url: '/me/reports',
    summary: "The caller's own reports with their outcomes, newest first",
    query: pageQuery,
    reply: pageOf(ownReportShape),
    handle: (ctx, { me, query }) => listOwnReports(ctx, me.id, query.cursor),
  },
  ...moderationRoutes.map((route) => ({ ...route, access: 'moderator' })),
];
