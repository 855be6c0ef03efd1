import { z } from 'zod';
import {
  GENDERS,
  REGION_CODES,
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
  SUSPENSION_DAYS,
} from '../../../contract/choices.js';
import { ERROR_STATUS } from '../../../contract/errors.js';

// What the server answers with. Tests hold real replies to these; a running server does not.

const named = (id, fields) => z.object(fields).meta({ id });

const id = z.string();
const time = z.iso.datetime();
const gender = z.enum(GENDERS);
const regionCode = z.enum(REGION_CODES);
const kind = z.enum(['text', 'photo']);
const ageBand = z.string().regex(/^\d\d(-\d\d|\+)$/);
export const count = z.int().min(0);

export const errorReply = named('Error', {
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS)),
    message: z.string(),
    field: z.string().optional(),
    reason: z.string().optional(),
    retryAfter: count.optional().describe('Seconds'),
    until: time.nullish().describe('The end of a suspension; null if it has none'),
  }),
});

export const photo = named('Photo', {
  id,
  url: z.string().describe("A signed link, relative to the server's address"),
  thumbUrl: z.string(),
  width: count,
  height: count,
  expiresAt: time,
});

export const me = named('Me', {
  id,
  email: z.string(),
  stage: z.enum(['age_gate', 'profile_setup', 'ready']),
  role: z.enum(['member', 'moderator']),
  state: z.enum(['active', 'suspended']),
  suspendedUntil: time.nullable(),
  birthDate: z.iso.date().nullable(),
  ageGroup: z.enum(['teen', 'adult']).nullable(),
  nickname: z.string().nullable(),
  gender: gender.nullable(),
  regionCode: regionCode.nullable(),
  statusMessage: z.string().nullable(),
  photos: z.array(photo),
  readReceiptsOn: z.boolean(),
  pushOn: z.boolean(),
  pointBalance: count,
  purchaseAccountId: z.uuid(),
  hidden: z.boolean(),
});

export const card = named('Card', {
  id,
  nickname: z.string(),
  gender,
  ageBand,
  regionCode,
  photo: photo.nullable(),
});

export const profile = named('Profile', {
  ...card.shape,
  statusMessage: z.string(),
  photos: z.array(photo),
  roomId: id.nullable(),
});

export const person = named('Person', {
  id,
  nickname: z.string().nullable(),
  photo: photo.nullable(),
  deleted: z.boolean(),
});

export const post = named('Post', {
  id,
  author: person,
  text: z.string(),
  photos: z.array(photo),
  createdAt: time,
});

export const room = named('Room', {
  id,
  partner: person,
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

export const copiedMessage = named('CopiedMessage', {
  seq: count,
  senderId: id,
  kind,
  text: z.string().nullable(),
  photo: photo.nullable(),
  createdAt: time,
});

export const message = named('Message', {
  id,
  roomId: id,
  clientId: z.string(),
  ...copiedMessage.shape,
  hidden: z.boolean(),
});

export const product = named('Product', {
  id,
  storeSku: z.string(),
  points: count,
  priceLabel: z.string(),
});

export const ledgerEntry = named('LedgerEntry', {
  id,
  delta: z.int(),
  reason: z.enum(['purchase', 'first_message', 'refund', 'admin']),
  createdAt: time,
});

const target = { targetType: z.enum(REPORT_TARGET_TYPES), targetId: id };

export const report = named('Report', {
  id,
  ...target,
  reason: z.enum(REPORT_REASONS),
  urgent: z.boolean(),
  note: z.string().nullable(),
  status: z.enum(['open', 'dismissed', 'actioned', 'superseded']),
  reporter: z.object({ ageBand }),
  subject: z.object({ id, nickname: z.string().nullable(), ageBand: ageBand.nullable() }),
  preview: z.object({
    text: z.string().nullable(),
    photos: z.array(photo),
    messages: z.array(copiedMessage),
    hasEarlierMessages: z.boolean(),
  }),
  createdAt: time,
});

export const decision = named('Decision', {
  id,
  action: z.enum(['dismiss', 'hide', 'suspend']),
  days: z.literal(SUSPENSION_DAYS),
  ...target,
  reportCount: count,
  report: report.nullable(),
  moderator: person,
  createdAt: time,
  undoneBy: person.nullable(),
  undoneAt: time.nullable(),
});
