import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGET_TYPES, SUSPENSION_DAYS } from '../../contract/choices.js';
import { messageContent } from '../chat/shapes.js';
import { ageBand, personShape, photoShape } from '../members/shapes.js';
import { count, id, named, time } from '../platform/shapes.js';

const target = { targetType: z.enum(REPORT_TARGET_TYPES), targetId: id };

export const copiedMessageShape = named('CopiedMessage', messageContent);

export const reportShape = named('Report', {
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
    photos: z.array(photoShape),
    messages: z.array(copiedMessageShape),
    hasEarlierMessages: z.boolean(),
  }),
  createdAt: time,
});

export const decisionShape = named('Decision', {
  id,
  action: z.enum(['dismiss', 'hide', 'suspend']),
  days: z.literal(SUSPENSION_DAYS),
  ...target,
  reportCount: count,
  report: reportShape.nullable(),
  moderator: personShape,
  createdAt: time,
  undoneBy: personShape.nullable(),
  undoneAt: time.nullable(),
});
