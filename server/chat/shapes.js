import { z } from 'zod';
import { personShape, photoShape } from '../members/shapes.js';
import { count, id, named, time } from '../platform/shapes.js';

const kind = z.enum(['text', 'photo']);

export const roomShape = named('Room', {
  id,
  partner: personShape,
  originType: z.enum(['profile', 'post']),
  originPostId: id.nullable(),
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
