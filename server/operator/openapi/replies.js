import { z } from 'zod';
import * as shape from './shapes.js';

const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });
const runOf = (item) => z.object({ items: z.array(item), hasMore: z.boolean() });
const session = z.object({ token: z.string(), me: shape.me });

export const nameOf = ({ method, url }) => `${method} ${url}`;

/** What each route gives on success: a JSON shape, or another media type. A 204 has no entry. */
export const REPLIES = {
  'GET /health': z.object({ status: z.literal('ok') }),
  'GET /about': z.object({
    mode: z.enum(['demo', 'production']),
    minAge: shape.count,
    contactEmail: z.string().nullable(),
  }),
  'GET /openapi.json': z.record(z.string(), z.unknown()),

  'POST /auth/sign-up': session,
  'POST /auth/sign-in': session,
  'POST /auth/deleted': z.object({ deleted: z.boolean() }),
  'GET /me': shape.me,
  'PUT /me/birth-date': shape.me,
  'PUT /me/profile': shape.me,
  'PATCH /me/settings': shape.me,
  'GET /blocks': pageOf(shape.person),

  'POST /photos': shape.photo,
  'GET /photos/:id': shape.photo,
  'GET /media/:id/:size': 'image/jpeg',

  'GET /profiles': pageOf(shape.card),
  'GET /profiles/:id': shape.profile,
  'GET /posts': pageOf(shape.post),
  'GET /posts/:id': shape.post,
  'POST /posts': shape.post,

  'POST /rooms/first': z.object({
    room: shape.room,
    message: shape.message,
    charged: shape.count,
    balance: shape.count,
  }),
  'GET /rooms': pageOf(shape.room),
  'GET /rooms/unread': z.object({ count: shape.count }),
  'GET /rooms/:id': shape.room,
  'PATCH /rooms/:id': shape.room,
  'GET /rooms/:id/messages': runOf(shape.message),

  'GET /points/products': pageOf(shape.product),
  'GET /points/history': pageOf(shape.ledgerEntry),
  'POST /points/verify': z.object({ credited: shape.count, balance: shape.count }),
  'POST /points/apple-notifications': z.object({}),

  'POST /reports': z.object({ id: z.string() }),
  'GET /moderation/reports': pageOf(shape.report.extend({ reportCount: shape.count })),
  'GET /moderation/targets/:id/reports': pageOf(shape.report),
  'GET /moderation/reports/:id/messages': runOf(shape.copiedMessage),
  'GET /moderation/decisions': pageOf(shape.decision),

  'GET /legal/terms': 'text/html',
  'GET /legal/privacy': 'text/html',
  'GET /legal/child-safety': 'text/html',
  'GET /delete-account': 'text/html',
  'POST /delete-account': 'text/html',
};

/** Successes beside the status that a route declares. */
export const OTHER_STATUSES = { 'POST /rooms/first': [201] };

/** Requests whose body is not JSON. */
export const BODY_TYPES = {
  'POST /photos': 'image/jpeg',
  'POST /delete-account': 'application/x-www-form-urlencoded',
};
