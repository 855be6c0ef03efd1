import { z } from 'zod';
import { ageBand, personShape, photoShape, regionCode } from '../members/shapes.js';
import { count, id, named, time } from '../platform/shapes.js';

const kind = z.enum(['text', 'photo']);

export const roomShape = named('Room', {
  id,
  partner: personShape,
  partnerProfile: z.object({ ageBand, regionCode, statusMessage: z.string() }).nullable(),
  partnerRemoved: z.boolean(),
  partnerSuspended: z.boolean(),
  ageApart: z.boolean(),
  originType: z.enum(['profile', 'post']),
  originPostId: id.nullable(),
  originPost: z.object({ id, text: z.string(), photo: photoShape.nullable() }).nullable(),
  waitingFor: z.enum(['me', 'partner']).nullable(),
  answeredSeq: count.nullable(),
  refunded: z.boolean(),
  lastKind: kind.nullable(),
  lastPreview: z.string(),
  lastMessageAt: time,
  lastSeq: count,
  unreadCount: count,
  favorite: z.boolean(),
  left: z.boolean(),
  revision: count,
  blocked: z.enum(['by_me', 'by_partner']).nullable(),
  partnerLastReadMessageId: id.nullable(),
  partnerLastReadSeq: count.nullable(),
});

export const messageContent = {
  seq: count,
  senderId: id,
  kind,
  text: z.string().nullable(),
  photo: photoShape.nullable(),
  createdAt: time,
};

export const messageShape = named('Message', {
  id,
  roomId: id,
  clientId: z.string(),
  ...messageContent,
  hidden: z.boolean(),
});
