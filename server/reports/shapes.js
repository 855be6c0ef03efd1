import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGET_TYPES, SUSPENSION_DAYS } from '../../contract/choices.js';
import { messageContent } from '../chat/shapes.js';
import { ageBand, personShape, photoShape } from '../members/shapes.js';
import { count, id, named, time } from '../platform/shapes.js';

const target = { targetType: z.enum(REPORT_TARGET_TYPES), targetId: id };

const reason = z.enum(REPORT_REASONS);
const status = z.enum(['open', 'dismissed', 'actioned', 'superseded']);
const caseNumber = z.string().describe('What the reporter quotes to the operator');

export const copiedMessageShape = named('CopiedMessage', messageContent);

export const receiptShape = z.object({ id, caseNumber });

export const ownReportShape = named('OwnReport', {
  id,
  caseNumber,
  targetType: target.targetType,
  reason,
  status,
  createdAt: time,
});

export const reportShape = named('Report', {
  id,
  caseNumber,
  ...target,
  reason,
  reasons: z.array(reason),
  urgent: z.boolean(),
  note: z.string().nullable(),
  status,
  afterEdit: z.boolean().describe('Opened by an edit to a hidden profile, with no reporter'),
  reporter: z.object({ ageBand: ageBand.nullable() }),
  subject: z.object({ id, nickname: z.string().nullable(), ageBand: ageBand.nullable() }),
  preview: z.object({
    text: z.string().nullable(),
    photos: z.array(photoShape),
    messages: z.array(copiedMessageShape),
    hasEarlierMessages: z.boolean(),
  }),
  createdAt: time,
});

const subjectStateShape = named('SubjectState', {
  deleted: z.boolean(),
  suspended: z.boolean(),
  suspendedUntil: time.nullable(),
  openCases: count,
  decisions: z.object({ dismiss: count, hide: count, suspend: count }),
});

export const caseShape = reportShape.extend({
  reportCount: count,
  newReporterCount: count,
  lastReportId: id,
  revision: count,
  hiddenBy: z.enum(['reports', 'moderator']).nullable(),
  subjectState: subjectStateShape,
});

export const summaryShape = z.object({
  openCases: count,
  hasMore: z.boolean().describe('More cases are open than are counted'),
  oldestAt: time.nullable(),
});

export const decisionShape = named('Decision', {
  id,
  action: z.enum(['dismiss', 'hide', 'suspend']),
  days: z.literal(SUSPENSION_DAYS),
  outlasted: z.boolean().describe('A suspension whose member is under a longer one'),
  ...target,
  reportCount: count,
  report: reportShape.nullable(),
  subjectState: subjectStateShape,
  moderator: personShape,
  createdAt: time,
  undoneBy: personShape.nullable(),
  undoneAt: time.nullable(),
});
