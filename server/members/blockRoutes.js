import { z } from 'zod';
import { pageQuery } from '../platform/paging.js';
import { id } from '../platform/schemas.js';
import { pageOf, time } from '../platform/shapes.js';
import { blockMember, listBlocked, unblockMember } from './blocks.js';
import { personShape } from './shapes.js';

export const blockRoutes = [
  {
    method: 'GET',
    url: '/blocks',
    summary: 'The members whom the caller has blocked',
    query: pageQuery,
    reply: pageOf(personShape.extend({ blockedAt: time })),
    handle: (ctx, { me, query }) => listBlocked(ctx, me.id, query.cursor),
  },
  {
    method: 'PUT',
    url: '/blocks/:userId',
    summary: 'Block a member',
    status: 204,
    params: z.object({ userId: id }),
    body: z.object({ keepRoom: z.boolean().default(false) }),
    handle: (ctx, { me, params, body }) => blockMember(ctx, me.id, params.userId, body),
  },
  {
    method: 'DELETE',
    url: '/blocks/:userId',
    summary: 'Unblock a member',
    status: 204,
    params: z.object({ userId: id }),
    handle: (ctx, { me, params }) => unblockMember(ctx, me.id, params.userId),
  },
];
