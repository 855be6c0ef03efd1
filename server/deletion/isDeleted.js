import { z } from 'zod';
import { findMember } from '../members/members.js';
import { id } from '../platform/schemas.js';

/**
 * Lets a phone with no session learn that it should forget an account. Other members know the id
 * but never the purchase account id, so nobody can use this to tell a deletion from a block.
 */
export const isDeletedRoute = {
  method: 'POST',
  url: '/auth/deleted',
  summary: 'Whether an account that once signed in on this phone has been deleted',
  access: 'public',
  body: z.object({ memberId: id, purchaseAccountId: id }),
  reply: z.object({ deleted: z.boolean() }),
  async handle(ctx, { body, request }) {
    ctx.rateLimiter.spend('deletionCheck', request.ip);
    const member = await findMember(ctx, body.memberId);
    const isOwn = member?.purchaseAccountId === body.purchaseAccountId;
    return { deleted: isOwn && member.deletedAt !== null };
  },
};
